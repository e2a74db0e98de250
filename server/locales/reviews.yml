_version: 2
reviews.received.title:
  en: "You have a new review"
  ur: "آپ کو نیا ریویو ملا ہے"
  hi: "आपको नया रिव्यू मिला है"
reviews.received.body:
  en: "%{name} rated you %{stars} out of 5."
  ur: "آپ کو %{name} نے 5 میں سے %{stars} ستارے دیے۔"
  hi: "%{name} ने आपको 5 में से %{stars} स्टार दिए।"
