_version: 2

bookings.moved.title:
  en: "Booking changed"
  ur: "بکنگ میں تبدیلی"
  hi: "बुकिंग में बदलाव"
bookings.moved.body:
  en: "%{name} changed the time or venue of %{event}. It is on %{date}."
  ur: "%{name} نے %{event} کا وقت یا جگہ بدل دی ہے۔ تقریب %{date} کو ہے۔"
  hi: "%{name} ने %{event} का समय या जगह बदल दी है। फ़ंक्शन %{date} को है।"
bookings.cancelled.title:
  en: "Booking cancelled"
  ur: "بکنگ منسوخ ہو گئی"
  hi: "बुकिंग रद्द हो गई"
bookings.cancelled.body:
  en: "%{name} cancelled %{event} on %{date}."
  ur: "%{name} نے %{date} کی %{event} کی بکنگ منسوخ کر دی۔"
  hi: "%{name} ने %{date} की %{event} की बुकिंग रद्द कर दी।"
bookings.completed.title:
  en: "How was working with %{name}?"
  ur: "%{name} کے ساتھ کام کیسا رہا؟"
  hi: "%{name} के साथ काम कैसा रहा?"
bookings.completed.body:
  en: "%{event} on %{date} is complete. Leave a review."
  ur: "%{date} کی %{event} کی بکنگ مکمل ہو گئی۔ اپنی رائے دیں۔"
  hi: "%{date} की %{event} की बुकिंग पूरी हो गई। अपना रिव्यू दें।"
