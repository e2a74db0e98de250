_version: 2
legal.terms.title:
  en: "Terms of use"
  ur: "استعمال کی شرائط"
  hi: "इस्तेमाल की शर्तें"
legal.privacy.title:
  en: "Privacy policy"
  ur: "رازداری کی پالیسی"
  hi: "निजता नीति"
legal.terms.service.heading:
  en: "What Lamha is"
  ur: "لمحہ کیا ہے"
  hi: "लम्हा क्या है"
legal.terms.service.text:
  en: "Lamha helps wedding studios and freelance crew find each other and keep their business records. We do not employ anyone listed here, and we are not a party to your bookings, sales or agreements. By signing in you accept these terms."
  ur: "لمحہ شادی کے اسٹوڈیوز اور فری لانس کریو کو ایک دوسرے سے ملاتا ہے اور کاروبار کا حساب رکھنے میں مدد دیتا ہے۔ یہاں موجود کوئی شخص ہمارا ملازم نہیں، اور ہم آپ کی بکنگ، سودے یا معاہدے میں فریق نہیں۔ سائن اِن کر کے آپ یہ شرائط قبول کرتے ہیں۔"
  hi: "लम्हा वेडिंग स्टूडियो और फ़्रीलांस क्रू को आपस में मिलाता है और कारोबार का हिसाब रखने में मदद करता है। यहाँ मौजूद कोई भी हमारा कर्मचारी नहीं है, और हम आपकी बुकिंग, सौदे या एग्रीमेंट में पक्ष नहीं हैं। साइन इन करके आप ये शर्तें मानते हैं।"
legal.terms.account.heading:
  en: "Your account"
  ur: "آپ کا اکاؤنٹ"
  hi: "आपका अकाउंट"
legal.terms.account.text:
  en: "You must be 18 or older and give true details. Keep your sign-in codes to yourself: Lamha's team never asks for one. A badge means that our team checked a document. It is not a guarantee of anyone's work."
  ur: "آپ کی عمر کم از کم 18 سال ہو اور آپ کی معلومات درست ہوں۔ سائن اِن کوڈ کسی کو نہ بتائیں، لمحہ کی ٹیم کبھی کوڈ نہیں مانگتی۔ بیج کا مطلب ہے کہ ہماری ٹیم نے دستاویز دیکھی ہے۔ یہ کسی کے کام کی ضمانت نہیں۔"
  hi: "आपकी उम्र कम से कम 18 साल हो और आपकी जानकारी सही हो। साइन इन कोड किसी को न बताएँ, लम्हा की टीम कभी कोड नहीं माँगती। बैज का मतलब है कि हमारी टीम ने दस्तावेज़ देखा है। यह किसी के काम की गारंटी नहीं है।"
legal.terms.payments.heading:
  en: "Payments"
  ur: "ادائیگیاں"
  hi: "भुगतान"
legal.terms.payments.text:
  en: "Lamha does not take, hold or refund money. You settle fees, rentals and sales directly with the other person, and you are responsible for your own taxes and permits. Check people and equipment before you pay."
  ur: "لمحہ نہ رقم لیتا ہے، نہ رکھتا ہے، نہ واپس کرتا ہے۔ فیس، کرایہ اور سودے آپ دوسرے فریق سے خود طے کرتے ہیں، اور ٹیکس اور اجازت ناموں کے ذمہ دار آپ ہیں۔ ادائیگی سے پہلے بندے اور سامان کی تسلی کر لیں۔"
  hi: "लम्हा न पैसे लेता है, न रखता है, न लौटाता है। फ़ीस, किराया और सौदे आप सामने वाले से ख़ुद तय करते हैं, और टैक्स व परमिट की ज़िम्मेदारी आपकी है। पैसे देने से पहले व्यक्ति और सामान की जाँच कर लें।"
legal.terms.content.heading:
  en: "Your photos and posts"
  ur: "آپ کی تصاویر اور پوسٹس"
  hi: "आपकी फ़ोटो और पोस्ट"
legal.terms.content.text:
  en: "Your work stays yours. You allow Lamha to store it and show it where you share it. Upload only what you have the right to share, and get the family's consent before showing wedding photos."
  ur: "آپ کا کام آپ ہی کا رہتا ہے۔ آپ لمحہ کو اسے محفوظ رکھنے اور وہاں دکھانے کی اجازت دیتے ہیں جہاں آپ اسے شیئر کریں۔ صرف وہی اپ لوڈ کریں جس کا آپ کو حق ہو، اور شادی کی تصاویر دکھانے سے پہلے گھر والوں کی اجازت لیں۔"
  hi: "आपका काम आपका ही रहता है। आप लम्हा को उसे सहेजने और वहाँ दिखाने की अनुमति देते हैं जहाँ आप उसे शेयर करें। वही अपलोड करें जिसका आपको अधिकार हो, और शादी की फ़ोटो दिखाने से पहले परिवार की सहमति लें।"
legal.terms.conduct.heading:
  en: "What is not allowed"
  ur: "کس چیز کی اجازت نہیں"
  hi: "क्या मना है"
legal.terms.conduct.text:
  en: "Fraud, harassment, false reviews, stolen equipment, pirated files and unlawful content are not allowed. You can block or report anyone. We may remove content and suspend accounts that break these terms."
  ur: "دھوکا، ہراسانی، جھوٹے ریویو، چوری کا سامان، چوری کی فائلیں اور غیر قانونی مواد منع ہے۔ آپ کسی کو بھی بلاک یا رپورٹ کر سکتے ہیں۔ خلاف ورزی پر ہم مواد ہٹا سکتے ہیں اور اکاؤنٹ معطل کر سکتے ہیں۔"
  hi: "धोखाधड़ी, उत्पीड़न, झूठे रिव्यू, चोरी का सामान, पाइरेटेड फ़ाइलें और ग़ैरक़ानूनी सामग्री मना है। आप किसी को भी ब्लॉक या रिपोर्ट कर सकते हैं। शर्तें तोड़ने पर हम सामग्री हटा सकते हैं और अकाउंट निलंबित कर सकते हैं।"
legal.terms.documents.heading:
  en: "Quotations and agreements"
  ur: "کوٹیشن اور معاہدے"
  hi: "कोटेशन और एग्रीमेंट"
legal.terms.documents.text:
  en: "Our templates are a starting point, not legal advice. Anyone who has a document's link can open and answer it, so send it only to your client."
  ur: "ہمارے نمونے صرف آغاز کے لیے ہیں، قانونی مشورہ نہیں۔ جس کے پاس دستاویز کا لنک ہو وہ اسے کھول کر جواب دے سکتا ہے، اس لیے لنک صرف اپنے گاہک کو بھیجیں۔"
  hi: "हमारे टेम्पलेट सिर्फ़ शुरुआत के लिए हैं, क़ानूनी सलाह नहीं। जिसके पास दस्तावेज़ का लिंक हो वह उसे खोलकर जवाब दे सकता है, इसलिए लिंक सिर्फ़ अपने ग्राहक को भेजें।"
legal.terms.ending.heading:
  en: "Availability and leaving"
  ur: "دستیابی اور اکاؤنٹ ختم کرنا"
  hi: "उपलब्धता और अकाउंट बंद करना"
legal.terms.ending.text:
  en: "We work to keep Lamha running but cannot promise that it never stops, so keep backups of your records. You can delete your account at any time in Settings. For questions, use Help and support in the app."
  ur: "ہم لمحہ کو چلتا رکھنے کی پوری کوشش کرتے ہیں مگر یہ وعدہ نہیں کر سکتے کہ یہ کبھی نہیں رکے گا، اس لیے اپنے ریکارڈ کا بیک اپ رکھیں۔ آپ سیٹنگز سے کبھی بھی اکاؤنٹ حذف کر سکتے ہیں۔ سوال ہو تو ایپ میں مدد سے رابطہ کریں۔"
  hi: "हम लम्हा को चालू रखने की पूरी कोशिश करते हैं, पर यह वादा नहीं कर सकते कि यह कभी नहीं रुकेगा, इसलिए अपने रिकॉर्ड का बैकअप रखें। आप सेटिंग्स से कभी भी अकाउंट हटा सकते हैं। सवाल हो तो ऐप में मदद से संपर्क करें।"
legal.privacy.collected.heading:
  en: "What we keep"
  ur: "ہم کیا محفوظ رکھتے ہیں"
  hi: "हम क्या सहेजते हैं"
legal.privacy.collected.text:
  en: "Your phone number or e-mail address, your profile, and what you create in Lamha: jobs, bookings, messages, listings, photos and business records. We use them only to run Lamha. We show no advertising and sell no data."
  ur: "آپ کا فون نمبر یا ای میل، آپ کی پروفائل، اور جو کچھ آپ لمحہ میں بناتے ہیں: کام، بکنگ، پیغامات، اشتہار، تصاویر اور کاروباری ریکارڈ۔ یہ سب صرف لمحہ چلانے کے لیے استعمال ہوتا ہے۔ ہم نہ تشہیر کرتے ہیں نہ ڈیٹا بیچتے ہیں۔"
  hi: "आपका फ़ोन नंबर या ई-मेल, आपकी प्रोफ़ाइल, और जो कुछ आप लम्हा में बनाते हैं: काम, बुकिंग, संदेश, लिस्टिंग, फ़ोटो और कारोबार के रिकॉर्ड। इनका इस्तेमाल सिर्फ़ लम्हा चलाने के लिए होता है। हम न विज्ञापन दिखाते हैं, न डेटा बेचते हैं।"
legal.privacy.visible.heading:
  en: "What others see"
  ur: "دوسرے کیا دیکھتے ہیں"
  hi: "दूसरे क्या देखते हैं"
legal.privacy.visible.text:
  en: "Your profile, portfolio, packages and reviews are public, and other users see your jobs, listings and posts. Your phone number is shown to the other side of a confirmed booking. Your Khata and gear list are private."
  ur: "آپ کی پروفائل، پورٹ فولیو، پیکیج اور ریویو سب دیکھ سکتے ہیں، اور دوسرے صارفین آپ کے کام، اشتہار اور پوسٹس دیکھتے ہیں۔ آپ کا فون نمبر پکی بکنگ کے دوسرے فریق کو دکھایا جاتا ہے۔ آپ کا کھاتہ اور سامان کی فہرست نجی ہیں۔"
  hi: "आपकी प्रोफ़ाइल, पोर्टफ़ोलियो, पैकेज और रिव्यू सार्वजनिक हैं, और दूसरे यूज़र आपके काम, लिस्टिंग और पोस्ट देखते हैं। आपका फ़ोन नंबर पक्की बुकिंग के दूसरे पक्ष को दिखता है। आपका खाता और सामान की सूची निजी हैं।"
legal.privacy.location.heading:
  en: "Location and photos"
  ur: "مقام اور تصاویر"
  hi: "लोकेशन और फ़ोटो"
legal.privacy.location.text:
  en: "Sharing your location is optional. We round your base location to about a kilometre before saving it, and others see only a distance. We remove location and camera details from every photo that you upload."
  ur: "مقام بتانا آپ کی مرضی ہے۔ ہم آپ کا مقام تقریباً ایک کلومیٹر کے اندازے سے محفوظ کرتے ہیں، اور دوسروں کو صرف فاصلہ نظر آتا ہے۔ ہر اپ لوڈ کی گئی تصویر سے مقام اور کیمرے کی تفصیل ہٹا دی جاتی ہے۔"
  hi: "लोकेशन बताना आपकी मर्ज़ी है। हम आपकी लोकेशन लगभग एक किलोमीटर के अंदाज़े से सहेजते हैं, और दूसरों को सिर्फ़ दूरी दिखती है। हर अपलोड की गई फ़ोटो से लोकेशन और कैमरे की जानकारी हटा दी जाती है।"
legal.privacy.staff.heading:
  en: "What our team sees"
  ur: "ہماری ٹیم کیا دیکھتی ہے"
  hi: "हमारी टीम क्या देखती है"
legal.privacy.staff.text:
  en: "Our team sees your account details, verification documents, support tickets and reported content. Each view of a document is logged. Messages are checked automatically for scam wording; the team reads one only if it is reported."
  ur: "ہماری ٹیم آپ کے اکاؤنٹ کی تفصیل، تصدیقی دستاویزات، مدد کی درخواستیں اور رپورٹ کیا گیا مواد دیکھتی ہے۔ دستاویز جب بھی دیکھی جائے اس کا اندراج ہوتا ہے۔ پیغامات میں دھوکے والے الفاظ خودکار طور پر جانچے جاتے ہیں، ٹیم پیغام صرف رپورٹ ہونے پر پڑھتی ہے۔"
  hi: "हमारी टीम आपके अकाउंट की जानकारी, सत्यापन के दस्तावेज़, सहायता टिकट और रिपोर्ट की गई सामग्री देखती है। दस्तावेज़ जब भी देखा जाए, वह दर्ज होता है। संदेशों में ठगी वाले शब्द अपने आप जाँचे जाते हैं; टीम संदेश तभी पढ़ती है जब उसकी रिपोर्ट हो।"
legal.privacy.processors.heading:
  en: "Who helps us deliver"
  ur: "پیغام پہنچانے والے ادارے"
  hi: "संदेश पहुँचाने वाली सेवाएँ"
legal.privacy.processors.text:
  en: "Codes and notifications pass through the e-mail, SMS and push providers that deliver them. We share data with authorities only when the law requires it."
  ur: "کوڈ اور اطلاعات ان ای میل، ایس ایم ایس اور پش سروسز سے گزرتی ہیں جو انہیں پہنچاتی ہیں۔ حکام کو معلومات صرف اس وقت دی جاتی ہیں جب قانون تقاضا کرے۔"
  hi: "कोड और सूचनाएँ उन ई-मेल, एसएमएस और पुश सेवाओं से होकर जाती हैं जो उन्हें पहुँचाती हैं। अधिकारियों को जानकारी तभी दी जाती है जब क़ानून इसकी माँग करे।"
legal.privacy.control.heading:
  en: "Your choices"
  ur: "آپ کا اختیار"
  hi: "आपके विकल्प"
legal.privacy.control.text:
  en: "In the app you can correct your profile, export or back up your records, switch off notifications and delete your account. For any other request, use Help and support."
  ur: "ایپ میں آپ پروفائل درست کر سکتے ہیں، ریکارڈ ایکسپورٹ یا بیک اپ کر سکتے ہیں، اطلاعات بند کر سکتے ہیں اور اکاؤنٹ حذف کر سکتے ہیں۔ کسی اور درخواست کے لیے مدد سے رابطہ کریں۔"
  hi: "ऐप में आप प्रोफ़ाइल सुधार सकते हैं, रिकॉर्ड एक्सपोर्ट या बैकअप कर सकते हैं, सूचनाएँ बंद कर सकते हैं और अकाउंट हटा सकते हैं। किसी और अनुरोध के लिए मदद से संपर्क करें।"
legal.privacy.retention.heading:
  en: "How long we keep it"
  ur: "کتنی دیر محفوظ رہتا ہے"
  hi: "कितने समय तक रखते हैं"
legal.privacy.retention.text:
  en: "Verification documents are deleted 30 days after the decision. Deleting your account erases your profile, records and photos. Your messages and reviews stay without your name, and others keep their own Khata and past bookings. Copies in reports, and your clients' accepted or signed documents, stay for 90 days."
  ur: "تصدیقی دستاویزات فیصلے کے 30 دن بعد حذف ہو جاتی ہیں۔ اکاؤنٹ حذف کرنے سے آپ کی پروفائل، ریکارڈ اور تصاویر مٹ جاتی ہیں۔ آپ کے پیغامات اور ریویو نام کے بغیر رہتے ہیں، اور دوسروں کا اپنا کھاتہ اور پرانی بکنگ باقی رہتی ہے۔ رپورٹس کی نقول اور گاہکوں کی منظور یا دستخط شدہ دستاویزات 90 دن تک رہتی ہیں۔"
  hi: "सत्यापन के दस्तावेज़ फ़ैसले के 30 दिन बाद हटा दिए जाते हैं। अकाउंट हटाने पर आपकी प्रोफ़ाइल, रिकॉर्ड और फ़ोटो मिट जाते हैं। आपके संदेश और रिव्यू बिना नाम के रहते हैं, और दूसरों का अपना खाता और पुरानी बुकिंग बनी रहती है। रिपोर्ट की प्रतियाँ और ग्राहकों के स्वीकृत या हस्ताक्षरित दस्तावेज़ 90 दिन तक रहते हैं।"
