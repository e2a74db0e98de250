_version: 2
market.sold.title:
  en: "Sold: %{title}"
  ur: "فروخت ہو گیا: %{title}"
  hi: "बिक गया: %{title}"
market.sold.body:
  en: "If you bought it, rate the seller."
  ur: "اگر آپ نے خریدا ہے تو بیچنے والے کو ریٹنگ دیں۔"
  hi: "अगर आपने ख़रीदा है तो विक्रेता को रेटिंग दें।"
market.reviewed.title:
  en: "A buyer rated you %{stars} out of 5"
  ur: "خریدار نے آپ کو 5 میں سے %{stars} ستارے دیے"
  hi: "ख़रीदार ने आपको 5 में से %{stars} स्टार दिए"
market.reviewed.body:
  en: "%{title}"
  ur: "%{title}"
  hi: "%{title}"
market.page.free:
  en: "Free"
  ur: "مفت"
  hi: "मुफ़्त"
market.page.per_day:
  en: "per day"
  ur: "فی دن"
  hi: "प्रति दिन"
market.page.per_week:
  en: "per week"
  ur: "فی ہفتہ"
  hi: "प्रति सप्ताह"
market.page.reserved:
  en: "Reserved"
  ur: "ریزرو"
  hi: "रिज़र्व"
market.page.sold:
  en: "Sold"
  ur: "فروخت شدہ"
  hi: "बिक गया"
market.page.conditions.new:
  en: "New"
  ur: "نیا"
  hi: "नया"
market.page.conditions.like_new:
  en: "Like new"
  ur: "نئے جیسا"
  hi: "नए जैसा"
market.page.conditions.good:
  en: "Good condition"
  ur: "اچھی حالت"
  hi: "अच्छी हालत"
market.page.conditions.fair:
  en: "Fair condition"
  ur: "مناسب حالت"
  hi: "ठीक-ठाक हालत"
market.page.seller:
  en: "Seller"
  ur: "بیچنے والا"
  hi: "विक्रेता"
market.page.verified:
  en: "Verified"
  ur: "تصدیق شدہ"
  hi: "सत्यापित"
market.page.preview:
  en: "Preview on %{host}"
  ur: "%{host} پر پری ویو دیکھیں"
  hi: "%{host} पर प्रीव्यू देखें"
market.page.open_app:
  en: "Chat with the seller in Lamha"
  ur: "لمحہ میں بیچنے والے سے بات کریں"
  hi: "लम्हा में विक्रेता से बात करें"
market.page.safety:
  en: "Lamha takes no payments. Check the item before you pay, and never share an OTP."
  ur: "لمحہ کوئی ادائیگی نہیں لیتا۔ پیسے دینے سے پہلے چیز دیکھ لیں، اور او ٹی پی کسی کو نہ بتائیں۔"
  hi: "लम्हा कोई भुगतान नहीं लेता। पैसे देने से पहले सामान जाँच लें, और OTP किसी को न बताएँ।"
