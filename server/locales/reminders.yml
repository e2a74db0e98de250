_version: 2
reminders.event.title:
  en: "%{text}"
  ur: "%{text}"
  hi: "%{text}"
reminders.event.body:
  en: "The event is on %{date}. Charge the batteries and clear the cards."
  ur: "تقریب %{date} کو ہے۔ بیٹریاں چارج اور کارڈ خالی کر لیں۔"
  hi: "फ़ंक्शन %{date} को है। बैटरियाँ चार्ज और कार्ड खाली कर लें।"
reminders.deliverable.title:
  en: "%{text}"
  ur: "%{text}"
  hi: "%{text}"
reminders.deliverable.body:
  en: "Delivery is due on %{date}."
  ur: "ڈیلیوری %{date} کو دینی ہے۔"
  hi: "डिलीवरी %{date} को देनी है।"
reminders.payment.title:
  en: "%{text}"
  ur: "%{text}"
  hi: "%{text}"
reminders.payment.body:
  en: "A payment is due on %{date}."
  ur: "ادائیگی کی تاریخ %{date} ہے۔"
  hi: "पेमेंट की तारीख़ %{date} है।"
reminders.quotation.title:
  en: "%{text}"
  ur: "%{text}"
  hi: "%{text}"
reminders.quotation.body:
  en: "The quotation is valid until %{date} and has no answer yet."
  ur: "کوٹیشن %{date} تک کارآمد ہے اور ابھی جواب نہیں آیا۔"
  hi: "कोटेशन %{date} तक मान्य है और अभी जवाब नहीं आया।"
reminders.manual.title:
  en: "%{text}"
  ur: "%{text}"
  hi: "%{text}"
reminders.manual.body:
  en: "Your reminder"
  ur: "آپ کی یاد دہانی"
  hi: "आपका रिमाइंडर"
