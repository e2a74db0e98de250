_version: 2
agreements.opened.title:
  en: "%{name} opened the agreement"
  ur: "%{name} نے معاہدہ کھولا"
  hi: "%{name} ने एग्रीमेंट खोला"
agreements.opened.body:
  en: "%{title}"
  ur: "%{title}"
  hi: "%{title}"
agreements.signed.title:
  en: "%{name} signed the agreement"
  ur: "%{name} نے معاہدے پر دستخط کر دیے"
  hi: "%{name} ने एग्रीमेंट पर हस्ताक्षर कर दिए"
agreements.signed.body:
  en: "%{title}"
  ur: "%{title}"
  hi: "%{title}"
agreements.page.title:
  en: "Agreement"
  ur: "معاہدہ"
  hi: "एग्रीमेंट"
agreements.page.preview:
  en: "Open to read and sign."
  ur: "پڑھنے اور دستخط کرنے کے لیے کھولیں۔"
  hi: "पढ़ने और हस्ताक्षर करने के लिए खोलें।"
agreements.page.recipient:
  en: "With %{name}"
  ur: "%{name} کے ساتھ"
  hi: "%{name} के साथ"
agreements.page.awaiting:
  en: "Please read, then sign below"
  ur: "پڑھ کر نیچے دستخط کریں"
  hi: "पढ़कर नीचे हस्ताक्षर करें"
agreements.page.signed_copy:
  en: "Signed copy"
  ur: "دستخط شدہ کاپی"
  hi: "हस्ताक्षरित कॉपी"
agreements.page.signed_title:
  en: "This agreement is signed"
  ur: "اس معاہدے پر دستخط ہو چکے ہیں"
  hi: "इस एग्रीमेंट पर हस्ताक्षर हो चुके हैं"
agreements.page.signed_text:
  en: "Print it or save it as a PDF to keep your own copy."
  ur: "اپنی کاپی کے لیے اسے پرنٹ کریں یا PDF محفوظ کر لیں۔"
  hi: "अपनी कॉपी के लिए इसे प्रिंट करें या PDF सेव कर लें।"
agreements.page.signature:
  en: "Signature"
  ur: "دستخط"
  hi: "हस्ताक्षर"
agreements.page.history:
  en: "History"
  ur: "ریکارڈ"
  hi: "रिकॉर्ड"
agreements.page.fingerprint:
  en: "SHA-256 of the signed text"
  ur: "دستخط شدہ متن کا SHA-256"
  hi: "हस्ताक्षरित टेक्स्ट का SHA-256"
agreements.history.created:
  en: "Created"
  ur: "تیار کیا گیا"
  hi: "बनाया गया"
agreements.history.sent:
  en: "Link sent"
  ur: "لنک بھیجا گیا"
  hi: "लिंक भेजा गया"
agreements.history.opened:
  en: "Opened"
  ur: "کھولا گیا"
  hi: "खोला गया"
agreements.history.revoked:
  en: "Link withdrawn"
  ur: "لنک واپس لیا گیا"
  hi: "लिंक वापस लिया गया"
agreements.history.signed:
  en: "Signed by link"
  ur: "لنک سے دستخط ہوئے"
  hi: "लिंक से हस्ताक्षर हुए"
agreements.history.signed_in_person:
  en: "Signed in person"
  ur: "روبرو دستخط ہوئے"
  hi: "आमने-सामने हस्ताक्षर हुए"
agreements.form.title:
  en: "Sign this agreement"
  ur: "معاہدے پر دستخط کریں"
  hi: "एग्रीमेंट पर हस्ताक्षर करें"
agreements.form.name:
  en: "Your full name"
  ur: "آپ کا پورا نام"
  hi: "आपका पूरा नाम"
agreements.form.signature:
  en: "Draw your signature"
  ur: "اپنے دستخط کریں"
  hi: "अपने हस्ताक्षर करें"
agreements.form.clear:
  en: "Clear"
  ur: "مٹائیں"
  hi: "मिटाएँ"
agreements.form.needs_script:
  en: "Drawing needs JavaScript. Switch it on, or open this link in another browser."
  ur: "دستخط کے لیے JavaScript ضروری ہے۔ اسے آن کریں یا یہ لنک کسی اور براؤزر میں کھولیں۔"
  hi: "हस्ताक्षर के लिए JavaScript ज़रूरी है। उसे चालू करें या यह लिंक दूसरे ब्राउज़र में खोलें।"
agreements.form.consent:
  en: "By signing you agree to the text above. Your name, signature and the time are saved with it."
  ur: "دستخط کر کے آپ اوپر کی تحریر سے اتفاق کرتے ہیں۔ آپ کا نام، دستخط اور وقت اس کے ساتھ محفوظ ہوں گے۔"
  hi: "हस्ताक्षर करके आप ऊपर लिखी बातों से सहमत होते हैं। आपका नाम, हस्ताक्षर और समय इसके साथ सेव होंगे।"
agreements.form.submit:
  en: "Agree and sign"
  ur: "منظور کر کے دستخط کریں"
  hi: "सहमत होकर हस्ताक्षर करें"
