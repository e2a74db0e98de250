_version: 2
quotations.accepted.title:
  en: "%{client} accepted %{number}"
  ur: "گاہک %{client} نے %{number} منظور کر لی"
  hi: "%{client} ने %{number} मंज़ूर किया"
quotations.accepted.body:
  en: "Agreed at %{total}. Set up the project and Khata next."
  ur: "بات %{total} میں طے ہوئی۔ اب پروجیکٹ اور کھاتہ بنا لیں۔"
  hi: "%{total} तय हुए। अब प्रोजेक्ट और खाता बना लें।"
quotations.declined.title:
  en: "%{client} declined %{number}"
  ur: "گاہک %{client} نے %{number} سے معذرت کر لی"
  hi: "%{client} ने %{number} के लिए मना किया"
quotations.declined.body:
  en: "You can edit it and offer it again at the same link."
  ur: "آپ اسے بدل کر اسی لنک پر دوبارہ پیش کر سکتے ہیں۔"
  hi: "आप इसे बदलकर उसी लिंक पर दोबारा भेज सकते हैं।"
quotations.change_requested.title:
  en: "%{client} asked for a change"
  ur: "گاہک %{client} نے تبدیلی مانگی ہے"
  hi: "%{client} ने बदलाव माँगा है"
quotations.change_requested.body:
  en: "Open %{number} to read their message."
  ur: "ان کا پیغام پڑھنے کے لیے %{number} کھولیں۔"
  hi: "उनका मैसेज पढ़ने के लिए %{number} खोलें।"
quotations.copied.title:
  en: "%{original} was already accepted"
  ur: "کوٹیشن %{original} پہلے ہی منظور ہو چکی تھی"
  hi: "%{original} पहले ही मंज़ूर हो चुका था"
quotations.copied.body:
  en: "It stays as accepted. Your changes are saved as the draft %{number}."
  ur: "وہ ویسی ہی رہے گی۔ آپ کی تبدیلیاں ڈرافٹ %{number} میں محفوظ ہیں۔"
  hi: "वह वैसा ही रहेगा। आपके बदलाव ड्राफ़्ट %{number} में सेव हैं।"
quotations.milestones.booking:
  en: "On booking"
  ur: "بکنگ پر"
  hi: "बुकिंग पर"
quotations.milestones.first_event:
  en: "On the first event"
  ur: "پہلی تقریب پر"
  hi: "पहले फ़ंक्शन पर"
quotations.milestones.last_event:
  en: "On the last event"
  ur: "آخری تقریب پر"
  hi: "आख़िरी फ़ंक्शन पर"
quotations.milestones.delivery:
  en: "On delivery"
  ur: "ڈیلیوری پر"
  hi: "डिलीवरी पर"
quotations.milestones.date:
  en: "By %{date}"
  ur: "%{date} تک"
  hi: "%{date} तक"
quotations.page.title:
  en: "Quotation %{number}"
  ur: "کوٹیشن %{number}"
  hi: "कोटेशन %{number}"
quotations.page.revision:
  en: "Revision %{revision}"
  ur: "ورژن %{revision}"
  hi: "वर्ज़न %{revision}"
quotations.page.preview:
  en: "Open to read your quotation and reply. No app needed."
  ur: "اپنی کوٹیشن پڑھنے اور جواب دینے کے لیے کھولیں۔ ایپ کی ضرورت نہیں۔"
  hi: "अपना कोटेशन पढ़ने और जवाब देने के लिए खोलें। ऐप की ज़रूरत नहीं।"
quotations.page.prepared_for:
  en: "For %{name}"
  ur: "برائے %{name}"
  hi: "%{name} के लिए"
quotations.page.valid_until:
  en: "Valid until %{date}"
  ur: "%{date} تک کارآمد"
  hi: "%{date} तक मान्य"
quotations.page.events:
  en: "Events"
  ur: "تقریبات"
  hi: "फ़ंक्शन"
quotations.page.items:
  en: "What’s included"
  ur: "کیا شامل ہے"
  hi: "क्या शामिल है"
quotations.page.subtotal:
  en: "Subtotal"
  ur: "میزان"
  hi: "सबटोटल"
quotations.page.discount:
  en: "Discount"
  ur: "رعایت"
  hi: "छूट"
quotations.page.tax:
  en: "Tax"
  ur: "ٹیکس"
  hi: "टैक्स"
quotations.page.total:
  en: "Total"
  ur: "کل رقم"
  hi: "कुल रकम"
quotations.page.payments:
  en: "Payments"
  ur: "ادائیگیاں"
  hi: "भुगतान"
quotations.page.terms:
  en: "Terms"
  ur: "شرائط"
  hi: "शर्तें"
quotations.page.tax_number:
  en: "Tax number"
  ur: "ٹیکس نمبر"
  hi: "टैक्स नंबर"
quotations.page.not_an_invoice:
  en: "A quotation is not a tax invoice."
  ur: "کوٹیشن ٹیکس انوائس نہیں ہے۔"
  hi: "कोटेशन टैक्स इनवॉइस नहीं है।"
quotations.payment.title:
  en: "How to pay"
  ur: "ادائیگی کا طریقہ"
  hi: "भुगतान कैसे करें"
quotations.payment.account_title:
  en: "Account name"
  ur: "اکاؤنٹ کا نام"
  hi: "खाते का नाम"
quotations.payment.upi_id:
  en: "UPI ID"
  ur: "UPI آئی ڈی"
  hi: "UPI आईडी"
quotations.payment.iban:
  en: "IBAN"
  ur: "IBAN"
  hi: "IBAN"
quotations.payment.wallet_number:
  en: "Wallet number"
  ur: "والٹ نمبر"
  hi: "वॉलेट नंबर"
quotations.payment.pay_by_upi:
  en: "Pay %{amount} by UPI"
  ur: "UPI سے %{amount} ادا کریں"
  hi: "UPI से %{amount} भेजें"
quotations.payment.caution:
  en: "You pay them directly, never through Lamha. Check the account name before you send money."
  ur: "رقم سیدھی انہیں جاتی ہے، لمحہ کے ذریعے نہیں۔ بھیجنے سے پہلے اکاؤنٹ کا نام دیکھ لیں۔"
  hi: "पैसा सीधे उन्हें जाता है, लम्हा के ज़रिए नहीं। भेजने से पहले खाते का नाम जाँच लें।"
quotations.form.name:
  en: "Your name"
  ur: "آپ کا نام"
  hi: "आपका नाम"
quotations.form.accept:
  en: "Accept quotation"
  ur: "کوٹیشن منظور کریں"
  hi: "कोटेशन मंज़ूर करें"
quotations.form.change:
  en: "Ask for a change"
  ur: "تبدیلی مانگیں"
  hi: "बदलाव माँगें"
quotations.form.change_message:
  en: "What would you like changed?"
  ur: "آپ کیا بدلوانا چاہتے ہیں؟"
  hi: "आप क्या बदलवाना चाहते हैं?"
quotations.form.change_submit:
  en: "Send request"
  ur: "درخواست بھیجیں"
  hi: "अनुरोध भेजें"
quotations.form.decline:
  en: "Decline"
  ur: "معذرت کریں"
  hi: "मना करें"
quotations.form.decline_message:
  en: "Would you like to say why? (optional)"
  ur: "وجہ بتانا چاہیں گے؟ (اختیاری)"
  hi: "वजह बताना चाहेंगे? (वैकल्पिक)"
quotations.form.decline_submit:
  en: "Decline quotation"
  ur: "کوٹیشن سے معذرت کریں"
  hi: "कोटेशन के लिए मना करें"
quotations.form.back:
  en: "Back to the quotation"
  ur: "کوٹیشن پر واپس جائیں"
  hi: "कोटेशन पर वापस जाएँ"
quotations.form.name_required:
  en: "Enter your name to accept."
  ur: "منظور کرنے کے لیے اپنا نام لکھیں۔"
  hi: "मंज़ूर करने के लिए अपना नाम लिखें।"
quotations.form.message_required:
  en: "Write what you would like changed."
  ur: "لکھیں کہ کیا بدلوانا ہے۔"
  hi: "लिखें कि क्या बदलवाना है।"
quotations.form.too_long:
  en: "Use at most %{limit} characters."
  ur: "زیادہ سے زیادہ %{limit} حروف لکھیں۔"
  hi: "ज़्यादा से ज़्यादा %{limit} अक्षर लिखें।"
quotations.notices.accepted.title:
  en: "Quotation accepted"
  ur: "کوٹیشن منظور ہو گئی"
  hi: "कोटेशन मंज़ूर हो गया"
quotations.notices.accepted.text:
  en: "Accepted by %{name} on %{date}."
  ur: "%{name} نے %{date} کو منظور کی۔"
  hi: "%{name} ने %{date} को मंज़ूर किया।"
quotations.notices.recorded.title:
  en: "Quotation accepted"
  ur: "کوٹیشن منظور ہو گئی"
  hi: "कोटेशन मंज़ूर हो गया"
quotations.notices.recorded.text:
  en: "%{issuer} recorded your acceptance on %{date}."
  ur: "%{issuer} نے %{date} کو آپ کی منظوری درج کی۔"
  hi: "%{issuer} ने %{date} को आपकी मंज़ूरी दर्ज की।"
quotations.notices.declined.title:
  en: "You declined this quotation"
  ur: "آپ نے اس کوٹیشن سے معذرت کر لی"
  hi: "आपने इस कोटेशन के लिए मना किया"
quotations.notices.declined.text:
  en: "%{issuer} was told on %{date}. If you change your mind, ask them to offer it again."
  ur: "%{issuer} کو %{date} کو بتا دیا گیا۔ ارادہ بدلے تو ان سے دوبارہ بھیجنے کو کہیں۔"
  hi: "%{issuer} को %{date} को बता दिया गया। मन बदले तो उनसे दोबारा भेजने को कहें।"
quotations.notices.expired.title:
  en: "This quotation has expired"
  ur: "اس کوٹیشن کی مدت ختم ہو گئی"
  hi: "इस कोटेशन की अवधि ख़त्म हो गई"
quotations.notices.expired.text:
  en: "It was valid until %{date}. Ask %{issuer} to renew it; this link will then work again."
  ur: "یہ %{date} تک کارآمد تھی۔ %{issuer} سے مدت بڑھانے کو کہیں، پھر یہی لنک کام کرے گا۔"
  hi: "यह %{date} तक मान्य था। %{issuer} से अवधि बढ़ाने को कहें, फिर यही लिंक काम करेगा।"
quotations.notices.change_requested.title:
  en: "Your request was sent"
  ur: "آپ کی درخواست بھیج دی گئی"
  hi: "आपका अनुरोध भेज दिया गया"
quotations.notices.change_requested.text:
  en: "Any change from %{issuer} will appear at this link. You can still accept it as it is."
  ur: "%{issuer} کی ہر تبدیلی اسی لنک پر نظر آئے گی۔ آپ اسے اب بھی ایسے ہی منظور کر سکتے ہیں۔"
  hi: "%{issuer} का हर बदलाव इसी लिंक पर दिखेगा। आप इसे अब भी ऐसे ही मंज़ूर कर सकते हैं।"
quotations.notices.revised.title:
  en: "This quotation has just changed"
  ur: "یہ کوٹیشن ابھی بدلی گئی ہے"
  hi: "यह कोटेशन अभी बदला गया है"
quotations.notices.revised.text:
  en: "Your answer was not sent. The total is now %{total}. Please read it again before you answer."
  ur: "آپ کا جواب نہیں بھیجا گیا۔ کل رقم اب %{total} ہے۔ جواب دینے سے پہلے دوبارہ پڑھ لیں۔"
  hi: "आपका जवाब नहीं भेजा गया। कुल रकम अब %{total} है। जवाब देने से पहले दोबारा पढ़ लें।"
