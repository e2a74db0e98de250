_version: 2
forms.errors.required:
  en: "Please fill this in."
  ur: "یہ خانہ پُر کریں۔"
  hi: "इसे भरना ज़रूरी है।"
forms.errors.too_short:
  en: "Please fill this in."
  ur: "یہ خانہ پُر کریں۔"
  hi: "इसे भरना ज़रूरी है।"
forms.errors.too_long:
  en: "Use at most %{limit} characters."
  ur: "زیادہ سے زیادہ %{limit} حروف لکھیں۔"
  hi: "ज़्यादा से ज़्यादा %{limit} अक्षर लिखें।"
forms.errors.too_small:
  en: "Choose at least %{limit}."
  ur: "کم از کم %{limit} چنیں۔"
  hi: "कम से कम %{limit} चुनें।"
forms.errors.too_large:
  en: "Choose at most %{limit}."
  ur: "زیادہ سے زیادہ %{limit} چنیں۔"
  hi: "ज़्यादा से ज़्यादा %{limit} चुनें।"
forms.errors.invalid:
  en: "This doesn’t look right. Please check it."
  ur: "یہ درست نہیں لگ رہا۔ دوبارہ دیکھ لیں۔"
  hi: "यह सही नहीं लग रहा। दोबारा देख लें।"
forms.errors.invalid_input:
  en: "Something in the form doesn’t look right. Please check it."
  ur: "فارم میں کچھ درست نہیں۔ دوبارہ دیکھ لیں۔"
  hi: "फ़ॉर्म में कुछ सही नहीं है। दोबारा देख लें।"
forms.errors.date_in_past:
  en: "Choose today or a later date."
  ur: "آج یا بعد کی تاریخ چنیں۔"
  hi: "आज या बाद की तारीख़ चुनें।"
forms.errors.rate_limited:
  en: "Too many tries. Wait a little, then try again."
  ur: "بہت زیادہ کوششیں ہو گئیں۔ تھوڑی دیر بعد دوبارہ کوشش کریں۔"
  hi: "बहुत ज़्यादा कोशिशें हो गईं। थोड़ी देर बाद फिर कोशिश करें।"
forms.errors.wrong_or_expired_code:
  en: "Wrong or expired code."
  ur: "کوڈ غلط ہے یا اس کی مدت ختم ہو گئی ہے۔"
  hi: "कोड ग़लत है या उसका समय ख़त्म हो गया है।"
forms.errors.sms_unavailable:
  en: "Codes can’t be sent by SMS. Use an e-mail address."
  ur: "کوڈ SMS سے نہیں بھیجا جا سکتا۔ ای میل لکھیں۔"
  hi: "कोड SMS से नहीं भेजा जा सकता। ई-मेल लिखें।"
forms.errors.code_not_sent:
  en: "We couldn’t send the code. Try again in a minute."
  ur: "کوڈ نہیں بھیجا جا سکا۔ ایک منٹ بعد دوبارہ کوشش کریں۔"
  hi: "कोड नहीं भेजा जा सका। एक मिनट बाद फिर कोशिश करें।"
forms.errors.account_suspended:
  en: "This account is suspended."
  ur: "یہ اکاؤنٹ معطل ہے۔"
  hi: "यह खाता निलंबित है।"
forms.errors.empty_signature:
  en: "Draw your signature in the box."
  ur: "خانے میں اپنے دستخط کریں۔"
  hi: "बॉक्स में अपने हस्ताक्षर करें।"
forms.errors.own_profile:
  en: "This is your own page. Share it, and clients can send you requests."
  ur: "یہ آپ کا اپنا صفحہ ہے۔ اسے شیئر کریں تاکہ گاہک درخواست بھیج سکیں۔"
  hi: "यह आपका अपना पेज है। इसे शेयर करें ताकि ग्राहक अनुरोध भेज सकें।"
forms.errors.booking_not_reviewable:
  en: "You can write a review once the booking is completed."
  ur: "ریویو بکنگ مکمل ہونے کے بعد لکھا جا سکتا ہے۔"
  hi: "रिव्यू बुकिंग पूरी होने के बाद लिखा जा सकता है।"
forms.errors.booking_already_reviewed:
  en: "You have already reviewed this booking."
  ur: "آپ اس بکنگ کا ریویو لکھ چکے ہیں۔"
  hi: "आप इस बुकिंग का रिव्यू लिख चुके हैं।"
forms.errors.booking_not_confirmed:
  en: "This booking is already completed."
  ur: "یہ بکنگ مکمل ہو چکی ہے۔"
  hi: "यह बुकिंग पूरी हो चुकी है।"
forms.errors.booking_ended:
  en: "The event is over, so it can’t be cancelled."
  ur: "تقریب ہو چکی ہے، اس لیے منسوخ نہیں ہو سکتی۔"
  hi: "फ़ंक्शन हो चुका है, इसलिए रद्द नहीं हो सकता।"
