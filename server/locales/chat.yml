_version: 2
chat.message.title:
  en: "%{name}"
  ur: "%{name}"
  hi: "%{name}"
chat.message.body:
  en: "%{text}"
  ur: "%{text}"
  hi: "%{text}"
chat.photo.title:
  en: "%{name}"
  ur: "%{name}"
  hi: "%{name}"
chat.photo.body:
  en: "Sent a photo"
  ur: "تصویر بھیجی ہے"
  hi: "फ़ोटो भेजी है"
chat.flagged_message.title:
  en: "%{name}"
  ur: "%{name}"
  hi: "%{name}"
chat.flagged_message.body:
  en: "Sent a message about money or a code. Read it with care."
  ur: "رقم یا کوڈ کے بارے میں پیغام بھیجا ہے۔ احتیاط سے پڑھیں۔"
  hi: "पैसे या कोड के बारे में मैसेज भेजा है। सावधानी से पढ़ें।"
