_version: 2
client_bookings.requested.title:
  en: "Booking request from %{name}"
  ur: "%{name} کی طرف سے بکنگ کی درخواست"
  hi: "%{name} से बुकिंग का अनुरोध"
client_bookings.requested.body:
  en: "%{event} on %{date}"
  ur: "%{event}، %{date}"
  hi: "%{event}, %{date}"
client_bookings.answer_subject:
  en: "The answer to your booking request"
  ur: "آپ کی بکنگ کی درخواست کا جواب"
  hi: "आपके बुकिंग अनुरोध का जवाब"
client_bookings.accepted_text:
  en: "%{name} confirmed your booking for %{date}. %{url}"
  ur: "%{name} نے %{date} کے لیے آپ کی بکنگ پکی کر دی ہے۔ %{url}"
  hi: "%{name} ने %{date} के लिए आपकी बुकिंग पक्की कर दी है। %{url}"
client_bookings.declined_text:
  en: "%{name} can’t take your booking for %{date}. %{url}"
  ur: "%{name} کے لیے %{date} کی بکنگ لینا ممکن نہیں۔ %{url}"
  hi: "%{name} के लिए %{date} की बुकिंग लेना संभव नहीं है। %{url}"
client_bookings.back_to_profile:
  en: "Back to the profile"
  ur: "پروفائل پر واپس جائیں"
  hi: "प्रोफ़ाइल पर वापस जाएँ"
client_bookings.roles.photographer:
  en: "Photographer"
  ur: "فوٹوگرافر"
  hi: "फ़ोटोग्राफ़र"
client_bookings.roles.cinematographer:
  en: "Cinematographer"
  ur: "سینماٹوگرافر"
  hi: "सिनेमैटोग्राफ़र"
client_bookings.roles.videographer:
  en: "Videographer"
  ur: "ویڈیوگرافر"
  hi: "वीडियोग्राफ़र"
client_bookings.roles.photo_editor:
  en: "Photo editor"
  ur: "فوٹو ایڈیٹر"
  hi: "फ़ोटो एडिटर"
client_bookings.roles.video_editor:
  en: "Video editor"
  ur: "ویڈیو ایڈیٹر"
  hi: "वीडियो एडिटर"
client_bookings.roles.drone_operator:
  en: "Drone operator"
  ur: "ڈرون آپریٹر"
  hi: "ड्रोन ऑपरेटर"
client_bookings.roles.album_designer:
  en: "Album designer"
  ur: "البم ڈیزائنر"
  hi: "एल्बम डिज़ाइनर"
client_bookings.roles.event_crew:
  en: "Event crew"
  ur: "ایونٹ عملہ"
  hi: "इवेंट क्रू"
client_bookings.profile.preview:
  en: "See our work and packages, and request a booking."
  ur: "ہمارا کام اور پیکیج دیکھیں، اور بکنگ کی درخواست بھیجیں۔"
  hi: "हमारा काम और पैकेज देखें, और बुकिंग का अनुरोध भेजें।"
client_bookings.profile.review_count:
  en: "Reviews: %{count}"
  ur: "ریویوز: %{count}"
  hi: "रिव्यू: %{count}"
client_bookings.profile.events_done:
  en: "Events done"
  ur: "مکمل تقریبات"
  hi: "पूरे फ़ंक्शन"
client_bookings.profile.day_rate:
  en: "Day rate"
  ur: "یومیہ ریٹ"
  hi: "एक दिन का रेट"
client_bookings.profile.about:
  en: "About"
  ur: "تعارف"
  hi: "परिचय"
client_bookings.profile.portfolio:
  en: "Portfolio"
  ur: "پورٹ فولیو"
  hi: "पोर्टफ़ोलियो"
client_bookings.profile.photo:
  en: "Photo %{number}"
  ur: "تصویر %{number}"
  hi: "फ़ोटो %{number}"
client_bookings.profile.packages:
  en: "Packages"
  ur: "پیکیج"
  hi: "पैकेज"
client_bookings.profile.choose_package:
  en: "Ask for this package"
  ur: "یہ پیکیج چنیں"
  hi: "यह पैकेज चुनें"
client_bookings.profile.reviews:
  en: "Reviews"
  ur: "ریویوز"
  hi: "रिव्यू"
client_bookings.profile.no_reviews:
  en: "No reviews yet. They come only from completed bookings."
  ur: "ابھی کوئی ریویو نہیں۔ ریویو صرف مکمل بکنگ کے بعد لکھے جاتے ہیں۔"
  hi: "अभी कोई रिव्यू नहीं। रिव्यू सिर्फ़ पूरी हुई बुकिंग के बाद लिखे जाते हैं।"
client_bookings.profile.older_reviews:
  en: "Older reviews"
  ur: "پرانے ریویوز"
  hi: "पुराने रिव्यू"
client_bookings.profile.former_member:
  en: "Former member"
  ur: "سابق رکن"
  hi: "पूर्व सदस्य"
client_bookings.request.title:
  en: "Request a booking"
  ur: "بکنگ کی درخواست"
  hi: "बुकिंग का अनुरोध"
client_bookings.request.explanation:
  en: "Tell us about your event. There is nothing to pay now."
  ur: "اپنی تقریب کے بارے میں بتائیں۔ ابھی کوئی ادائیگی نہیں کرنی۔"
  hi: "अपने फ़ंक्शन के बारे में बताएँ। अभी कोई भुगतान नहीं करना है।"
client_bookings.request.event:
  en: "Event"
  ur: "تقریب"
  hi: "फ़ंक्शन"
client_bookings.request.event_names:
  en: "Wedding,Engagement,Haldi,Mehndi,Sangeet,Nikah,Baraat,Walima,Reception"
  ur: "شادی,منگنی,مایوں,مہندی,ڈھولکی,نکاح,بارات,ولیمہ"
  hi: "शादी,सगाई,हल्दी,मेहंदी,संगीत,निकाह,बारात,रिसेप्शन"
client_bookings.request.date:
  en: "Date"
  ur: "تاریخ"
  hi: "तारीख़"
client_bookings.request.start_time:
  en: "Starts (optional)"
  ur: "آغاز (اختیاری)"
  hi: "शुरू (वैकल्पिक)"
client_bookings.request.end_time:
  en: "Ends (optional)"
  ur: "اختتام (اختیاری)"
  hi: "ख़त्म (वैकल्पिक)"
client_bookings.request.venue:
  en: "Venue (optional)"
  ur: "مقام (اختیاری)"
  hi: "जगह (वैकल्पिक)"
client_bookings.request.package:
  en: "Package"
  ur: "پیکیج"
  hi: "पैकेज"
client_bookings.request.no_package:
  en: "Not decided yet"
  ur: "ابھی طے نہیں"
  hi: "अभी तय नहीं"
client_bookings.request.message:
  en: "Message (optional)"
  ur: "پیغام (اختیاری)"
  hi: "मैसेज (वैकल्पिक)"
client_bookings.request.name:
  en: "Your name"
  ur: "آپ کا نام"
  hi: "आपका नाम"
client_bookings.request.code_hint:
  en: "We send a code to confirm that it is you."
  ur: "تصدیق کے لیے ہم آپ کو ایک کوڈ بھیجیں گے۔"
  hi: "पुष्टि के लिए हम आपको एक कोड भेजेंगे।"
client_bookings.request.submit:
  en: "Send request"
  ur: "درخواست بھیجیں"
  hi: "अनुरोध भेजें"
client_bookings.sign_in.explanation:
  en: "Sign in with a code to see your requests, quotations and agreements."
  ur: "اپنی درخواستیں، کوٹیشن اور معاہدے دیکھنے کے لیے کوڈ سے سائن اِن کریں۔"
  hi: "अपने अनुरोध, कोटेशन और एग्रीमेंट देखने के लिए कोड से साइन इन करें।"
client_bookings.sign_in.phone_or_email:
  en: "Phone number or e-mail"
  ur: "فون نمبر یا ای میل"
  hi: "फ़ोन नंबर या ई-मेल"
client_bookings.sign_in.email:
  en: "E-mail"
  ur: "ای میل"
  hi: "ई-मेल"
client_bookings.sign_in.terms:
  en: "By continuing you accept the terms and the privacy policy below."
  ur: "آگے بڑھ کر آپ نیچے دی گئی شرائط اور پرائیویسی پالیسی قبول کرتے ہیں۔"
  hi: "आगे बढ़कर आप नीचे दी गई शर्तें और प्राइवेसी पॉलिसी स्वीकार करते हैं।"
client_bookings.sign_in.send_code:
  en: "Send code"
  ur: "کوڈ بھیجیں"
  hi: "कोड भेजें"
client_bookings.sign_in.code_title:
  en: "Enter your code"
  ur: "اپنا کوڈ لکھیں"
  hi: "अपना कोड डालें"
client_bookings.sign_in.code_sent:
  en: "We sent a 6-digit code to"
  ur: "6 ہندسوں کا کوڈ یہاں بھیجا گیا ہے:"
  hi: "6 अंकों का कोड यहाँ भेजा गया है:"
client_bookings.sign_in.code:
  en: "Code"
  ur: "کوڈ"
  hi: "कोड"
client_bookings.sign_in.confirm:
  en: "Confirm"
  ur: "تصدیق کریں"
  hi: "पुष्टि करें"
client_bookings.sign_in.resend:
  en: "Send a new code"
  ur: "نیا کوڈ بھیجیں"
  hi: "नया कोड भेजें"
client_bookings.sign_in.edit:
  en: "Change details"
  ur: "تفصیل بدلیں"
  hi: "जानकारी बदलें"
client_bookings.account.title:
  en: "My bookings"
  ur: "میری بکنگز"
  hi: "मेरी बुकिंग"
client_bookings.account.no_requests:
  en: "You haven’t sent a request here yet."
  ur: "آپ نے یہاں ابھی کوئی درخواست نہیں بھیجی۔"
  hi: "आपने यहाँ अभी कोई अनुरोध नहीं भेजा है।"
client_bookings.account.request_sent:
  en: "Your request is sent. We will message you when there is an answer."
  ur: "آپ کی درخواست بھیج دی گئی ہے۔ جواب آنے پر ہم آپ کو پیغام بھیجیں گے۔"
  hi: "आपका अनुरोध भेज दिया गया है। जवाब आने पर हम आपको मैसेज भेजेंगे।"
client_bookings.account.documents:
  en: "Quotations and agreements"
  ur: "کوٹیشن اور معاہدے"
  hi: "कोटेशन और एग्रीमेंट"
client_bookings.account.quotation:
  en: "Quotation %{number}"
  ur: "کوٹیشن %{number}"
  hi: "कोटेशन %{number}"
client_bookings.account.sign_out:
  en: "Sign out"
  ur: "سائن آؤٹ"
  hi: "साइन आउट"
client_bookings.status.waiting:
  en: "Waiting for an answer"
  ur: "جواب کا انتظار"
  hi: "जवाब का इंतज़ार"
client_bookings.status.unanswered:
  en: "Not answered"
  ur: "جواب نہیں آیا"
  hi: "जवाब नहीं आया"
client_bookings.status.declined:
  en: "Declined"
  ur: "منظور نہیں ہوئی"
  hi: "अस्वीकार"
client_bookings.status.confirmed:
  en: "Confirmed"
  ur: "پکی"
  hi: "पक्की"
client_bookings.status.completed:
  en: "Completed"
  ur: "مکمل"
  hi: "पूरी हुई"
client_bookings.status.cancelled:
  en: "Cancelled"
  ur: "منسوخ"
  hi: "रद्द"
client_bookings.status.to_answer:
  en: "To answer"
  ur: "جواب باقی"
  hi: "जवाब बाक़ी"
client_bookings.status.accepted:
  en: "Accepted"
  ur: "منظور"
  hi: "स्वीकार"
client_bookings.status.expired:
  en: "Expired"
  ur: "مدت ختم"
  hi: "समय ख़त्म"
client_bookings.status.to_sign:
  en: "To sign"
  ur: "دستخط باقی"
  hi: "हस्ताक्षर बाक़ी"
client_bookings.status.signed:
  en: "Signed"
  ur: "دستخط شدہ"
  hi: "हस्ताक्षरित"
client_bookings.review.title:
  en: "Write a review"
  ur: "ریویو لکھیں"
  hi: "रिव्यू लिखें"
client_bookings.review.question:
  en: "How was your experience?"
  ur: "آپ کا تجربہ کیسا رہا؟"
  hi: "आपका अनुभव कैसा रहा?"
client_bookings.review.star_count:
  en: "%{count} of 5 stars"
  ur: "5 میں سے %{count} ستارے"
  hi: "5 में से %{count} स्टार"
client_bookings.review.text:
  en: "Your review (optional)"
  ur: "آپ کا ریویو (اختیاری)"
  hi: "आपका रिव्यू (वैकल्पिक)"
client_bookings.review.public:
  en: "Your name and review appear on the profile."
  ur: "آپ کا نام اور ریویو پروفائل پر نظر آئیں گے۔"
  hi: "आपका नाम और रिव्यू प्रोफ़ाइल पर दिखेंगे।"
client_bookings.review.submit:
  en: "Post review"
  ur: "ریویو بھیجیں"
  hi: "रिव्यू भेजें"
client_bookings.review.thanks:
  en: "Thank you for your review."
  ur: "ریویو کا شکریہ۔"
  hi: "रिव्यू के लिए धन्यवाद।"
client_bookings.cancel.title:
  en: "Cancel this booking"
  ur: "یہ بکنگ منسوخ کریں"
  hi: "यह बुकिंग रद्द करें"
client_bookings.cancel.reason:
  en: "Reason"
  ur: "وجہ"
  hi: "कारण"
