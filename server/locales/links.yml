_version: 2
links.verified_studio:
  en: "Verified Studio"
  ur: "تصدیق شدہ اسٹوڈیو"
  hi: "वेरिफ़ाइड स्टूडियो"
links.id_verified:
  en: "Identity verified"
  ur: "شناخت کی تصدیق شدہ"
  hi: "पहचान वेरिफ़ाइड"
links.print:
  en: "Print or save as PDF"
  ur: "پرنٹ کریں یا PDF محفوظ کریں"
  hi: "प्रिंट करें या PDF सेव करें"
links.copy:
  en: "Copy"
  ur: "کاپی"
  hi: "कॉपी"
links.copied:
  en: "Copied"
  ur: "کاپی ہو گیا"
  hi: "कॉपी हो गया"
links.revoked.title:
  en: "This link was withdrawn"
  ur: "یہ لنک واپس لے لیا گیا ہے"
  hi: "यह लिंक वापस ले लिया गया है"
links.revoked.explanation:
  en: "The sender has switched it off. Ask them for a new link."
  ur: "بھیجنے والے نے اسے بند کر دیا ہے۔ ان سے نیا لنک مانگیں۔"
  hi: "भेजने वाले ने इसे बंद कर दिया है। उनसे नया लिंक माँगें।"
links.not_found.title:
  en: "We can’t find this link"
  ur: "یہ لنک نہیں ملا"
  hi: "यह लिंक नहीं मिला"
links.not_found.explanation:
  en: "Part of it may be missing. Open it again from the message, or ask the sender for a new one."
  ur: "ہو سکتا ہے لنک ادھورا ہو۔ اسے پیغام سے دوبارہ کھولیں، یا بھیجنے والے سے نیا لنک مانگیں۔"
  hi: "हो सकता है लिंक अधूरा हो। इसे मैसेज से दोबारा खोलें, या भेजने वाले से नया लिंक माँगें।"
