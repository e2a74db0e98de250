_version: 2
verification.identity_verified.title:
  en: "Your identity is verified"
  ur: "آپ کی شناخت کی تصدیق ہو گئی"
  hi: "आपकी पहचान वेरिफ़ाई हो गई"
verification.identity_verified.body:
  en: "The badge now appears beside your name."
  ur: "اب آپ کے نام کے ساتھ بیج نظر آئے گا۔"
  hi: "अब आपके नाम के साथ बैज दिखेगा।"
verification.studio_verified.title:
  en: "You are a Verified Studio"
  ur: "آپ کا اسٹوڈیو تصدیق شدہ ہے"
  hi: "आपका स्टूडियो वेरिफ़ाइड है"
verification.studio_verified.body:
  en: "Crew and clients now see the badge beside your studio's name."
  ur: "اب ٹیم اور گاہکوں کو آپ کے اسٹوڈیو کے نام کے ساتھ بیج نظر آئے گا۔"
  hi: "अब टीम और ग्राहकों को आपके स्टूडियो के नाम के साथ बैज दिखेगा।"
verification.rejected.title:
  en: "Your verification needs attention"
  ur: "آپ کی تصدیق مکمل نہیں ہو سکی"
  hi: "आपका वेरिफ़िकेशन पूरा नहीं हो सका"
verification.rejected.body:
  en: "See the reason, and send your documents again."
  ur: "وجہ دیکھیں اور کاغذات دوبارہ بھیجیں۔"
  hi: "वजह देखें और दस्तावेज़ फिर से भेजें।"
