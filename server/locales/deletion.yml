_version: 2
deletion.title:
  en: "Delete your account"
  ur: "اپنا اکاؤنٹ ختم کریں"
  hi: "अपना अकाउंट हटाएँ"
deletion.warning:
  en: "This cannot be undone. To keep your records, first make a backup in the app, under Reports & Backup."
  ur: "یہ واپس نہیں ہو سکتا۔ ریکارڈ رکھنا ہو تو پہلے ایپ میں ”رپورٹس اور بیک اپ“ سے بیک اپ بنا لیں۔"
  hi: "यह वापस नहीं हो सकता। रिकॉर्ड रखने हों तो पहले ऐप में “रिपोर्ट और बैकअप” से बैकअप बना लें।"
deletion.erased.heading:
  en: "What is deleted"
  ur: "کیا ختم ہو گا"
  hi: "क्या हटेगा"
deletion.erased.text:
  en: "Your profile, contact details, photos, jobs, listings and posts, and your Khata, projects, quotations and agreements. Your links stop working. Upcoming bookings are cancelled, and the other side is told."
  ur: "آپ کی پروفائل، رابطے کی تفصیل، تصویریں، جابز، اشتہار اور پوسٹس، اور آپ کا کھاتہ، پروجیکٹس، کوٹیشن اور معاہدے۔ آپ کے لنک بند ہو جائیں گے۔ آنے والی بکنگز منسوخ ہوں گی اور دوسرے فریق کو بتا دیا جائے گا۔"
  hi: "आपकी प्रोफ़ाइल, संपर्क की जानकारी, फ़ोटो, जॉब, लिस्टिंग और पोस्ट, और आपका खाता, प्रोजेक्ट, कोटेशन और एग्रीमेंट। आपके लिंक बंद हो जाएँगे। आने वाली बुकिंग रद्द होंगी और दूसरे पक्ष को बता दिया जाएगा।"
deletion.retained.heading:
  en: "What remains"
  ur: "کیا باقی رہے گا"
  hi: "क्या बाक़ी रहेगा"
deletion.retained.text:
  en: "Your messages and reviews, without your name. Other people keep their own Khata, documents and past bookings. For 90 days, clients can open what they accepted or signed, and our staff can see copies of reported content."
  ur: "آپ کے پیغامات اور ریویو، آپ کے نام کے بغیر۔ دوسروں کا اپنا کھاتہ، کاغذات اور پرانی بکنگز ان کے پاس رہیں گی۔ 90 دن تک کلائنٹ منظور یا دستخط کیے ہوئے کاغذات کھول سکیں گے، اور ہمارا عملہ رپورٹ شدہ مواد کی نقل دیکھ سکے گا۔"
  hi: "आपके मैसेज और रिव्यू, आपके नाम के बिना। दूसरों का अपना खाता, काग़ज़ात और पुरानी बुकिंग उनके पास रहेंगी। 90 दिन तक क्लाइंट मंज़ूर या साइन किए काग़ज़ात खोल सकेंगे, और हमारा स्टाफ़ रिपोर्ट हुई सामग्री की कॉपी देख सकेगा।"
deletion.identifier:
  en: "Your account's phone number or e-mail address"
  ur: "اکاؤنٹ کا فون نمبر یا ای میل"
  hi: "अकाउंट का फ़ोन नंबर या ई-मेल"
deletion.send_code:
  en: "Send code"
  ur: "کوڈ بھیجیں"
  hi: "कोड भेजें"
deletion.code_sent:
  en: "If this belongs to a Lamha account, a code is on its way:"
  ur: "اگر اس پر لمحہ اکاؤنٹ ہے تو کوڈ بھیج دیا گیا ہے:"
  hi: "अगर इस पर लम्हा अकाउंट है तो कोड भेज दिया गया है:"
deletion.code:
  en: "6-digit code"
  ur: "6 ہندسوں کا کوڈ"
  hi: "6 अंकों का कोड"
deletion.confirm:
  en: "Delete my account forever"
  ur: "میرا اکاؤنٹ ہمیشہ کے لیے ختم کریں"
  hi: "मेरा अकाउंट हमेशा के लिए हटाएँ"
deletion.back:
  en: "Back"
  ur: "واپس"
  hi: "वापस"
deletion.deleted.title:
  en: "Your account is deleted"
  ur: "آپ کا اکاؤنٹ ختم ہو گیا"
  hi: "आपका अकाउंट हट गया"
deletion.deleted.text:
  en: "Uninstall the app to remove what it saved on your phone."
  ur: "فون میں محفوظ ریکارڈ ہٹانے کے لیے ایپ ان انسٹال کر دیں۔"
  hi: "फ़ोन में सेव रिकॉर्ड हटाने के लिए ऐप अनइंस्टॉल कर दें।"
deletion.errors.invalid_identifier:
  en: "Enter an e-mail address, or a phone number that starts with + and its country code."
  ur: "ای میل لکھیں، یا فون نمبر جو + اور ملک کے کوڈ سے شروع ہو۔"
  hi: "ई-मेल लिखें, या फ़ोन नंबर जो + और देश के कोड से शुरू हो।"
deletion.errors.sms_unavailable:
  en: "We cannot send an SMS. Use your e-mail address."
  ur: "ہم ایس ایم ایس نہیں بھیج سکتے۔ اپنی ای میل استعمال کریں۔"
  hi: "हम SMS नहीं भेज सकते। अपना ई-मेल इस्तेमाल करें।"
deletion.errors.rate_limited:
  en: "A code was requested a short while ago. Use that one, or wait and ask again."
  ur: "کوڈ کچھ دیر پہلے مانگا گیا تھا۔ وہی استعمال کریں، یا ٹھہر کر دوبارہ مانگیں۔"
  hi: "कोड कुछ देर पहले माँगा गया था। वही इस्तेमाल करें, या रुककर दोबारा माँगें।"
deletion.errors.wrong_code:
  en: "Wrong or expired code."
  ur: "کوڈ غلط ہے یا اس کا وقت ختم ہو گیا۔"
  hi: "कोड ग़लत है या उसका समय ख़त्म हो गया।"
deletion.deleted_user:
  en: "A deleted account"
  ur: "ایک ختم شدہ اکاؤنٹ"
  hi: "एक हटाए गए अकाउंट"
deletion.client_notice:
  en: "%{name} has left Lamha, so your booking for %{date} is cancelled. Please contact them directly."
  ur: "%{name} نے لمحہ چھوڑ دیا ہے، اس لیے آپ کی %{date} کی بکنگ منسوخ ہو گئی ہے۔ ان سے خود رابطہ کریں۔"
  hi: "%{name} ने लम्हा छोड़ दिया है, इसलिए आपकी %{date} की बुकिंग रद्द हो गई है। उनसे सीधे संपर्क करें।"
