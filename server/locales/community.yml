_version: 2
community.liked.title:
  en: "New like"
  ur: "نیا لائک"
  hi: "नया लाइक"
community.liked.body:
  en: "%{name} liked your post."
  ur: "%{name} نے آپ کی پوسٹ پسند کی۔"
  hi: "%{name} ने आपकी पोस्ट पसंद की।"
community.commented.title:
  en: "New comment"
  ur: "نیا تبصرہ"
  hi: "नया कमेंट"
community.commented.body:
  en: "%{name} commented on your post."
  ur: "%{name} نے آپ کی پوسٹ پر تبصرہ کیا۔"
  hi: "%{name} ने आपकी पोस्ट पर कमेंट किया।"
