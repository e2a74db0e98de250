_version: 2

jobs.applied.title:
  en: "New applicant"
  ur: "نئی درخواست"
  hi: "नया आवेदन"
jobs.applied.body:
  en: "%{name} applied to “%{title}”."
  ur: "%{name} نے ”%{title}“ کے لیے درخواست دی ہے۔"
  hi: "%{name} ने “%{title}” के लिए आवेदन किया है।"
jobs.withdrawn.title:
  en: "Application withdrawn"
  ur: "درخواست واپس لے لی گئی"
  hi: "आवेदन वापस लिया गया"
jobs.withdrawn.body:
  en: "%{name} withdrew from “%{title}”."
  ur: "%{name} نے ”%{title}“ کی درخواست واپس لے لی۔"
  hi: "%{name} ने “%{title}” का आवेदन वापस ले लिया।"
jobs.accepted.title:
  en: "You’re booked"
  ur: "آپ کی بکنگ ہو گئی"
  hi: "आपकी बुकिंग पक्की हुई"
jobs.accepted.body:
  en: "%{name} booked you for “%{title}”."
  ur: "%{name} نے آپ کو ”%{title}“ کے لیے بک کر لیا ہے۔"
  hi: "%{name} ने आपको “%{title}” के लिए बुक कर लिया है।"
jobs.rejected.title:
  en: "Not selected this time"
  ur: "اس بار انتخاب نہیں ہوا"
  hi: "इस बार चयन नहीं हुआ"
jobs.rejected.body:
  en: "%{name} did not select you for “%{title}”."
  ur: "%{name} نے ”%{title}“ کے لیے آپ کا انتخاب نہیں کیا۔"
  hi: "%{name} ने “%{title}” के लिए आपको नहीं चुना।"
jobs.cancelled.title:
  en: "Job cancelled"
  ur: "کام منسوخ ہو گیا"
  hi: "काम रद्द हो गया"
jobs.cancelled.body:
  en: "%{name} cancelled “%{title}”."
  ur: "%{name} نے ”%{title}“ منسوخ کر دیا۔"
  hi: "%{name} ने “%{title}” रद्द कर दिया।"
