_version: 2
hire_requests.received.title:
  en: "Hire request from %{name}"
  ur: "ہائر کی درخواست، %{name} کی طرف سے"
  hi: "%{name} की ओर से हायर अनुरोध"
hire_requests.received.body:
  en: "%{event} on %{date}, for %{fee}."
  ur: "%{date} کو %{event}، فیس %{fee}۔"
  hi: "%{date} को %{event}, फ़ीस %{fee}।"
hire_requests.accepted.title:
  en: "%{name} accepted your request"
  ur: "آپ کی درخواست %{name} نے قبول کر لی"
  hi: "%{name} ने आपका अनुरोध स्वीकार कर लिया"
hire_requests.accepted.body:
  en: "%{event} on %{date} is booked."
  ur: "%{date} کو %{event} کی بکنگ پکی ہو گئی۔"
  hi: "%{date} को %{event} की बुकिंग पक्की हो गई।"
hire_requests.declined.title:
  en: "%{name} declined your request"
  ur: "آپ کی درخواست پر %{name} نے معذرت کر لی"
  hi: "%{name} ने मना कर दिया"
hire_requests.declined.body:
  en: "See who else is free for %{event} on %{date}."
  ur: "دیکھیں %{date} کو %{event} کے لیے اور کون فارغ ہے۔"
  hi: "देखें %{date} को %{event} के लिए और कौन फ़्री है।"
hire_requests.cancelled.title:
  en: "%{name} cancelled a hire request"
  ur: "ہائر کی درخواست %{name} نے واپس لے لی"
  hi: "%{name} ने अनुरोध वापस ले लिया"
hire_requests.cancelled.body:
  en: "%{event} on %{date} no longer needs your answer."
  ur: "%{date} کو %{event} کے لیے اب آپ کے جواب کی ضرورت نہیں۔"
  hi: "%{date} को %{event} के लिए अब आपके जवाब की ज़रूरत नहीं।"
hire_requests.changed.title:
  en: "%{name} changed a hire request"
  ur: "ہائر کی درخواست میں %{name} نے تبدیلی کی"
  hi: "%{name} ने अनुरोध में बदलाव किया"
hire_requests.changed.body:
  en: "Check the new details of %{event} on %{date}."
  ur: "%{date} کو %{event} کی نئی تفصیل دیکھ لیں۔"
  hi: "%{date} को %{event} की नई जानकारी देख लें।"
hire_requests.expired.title:
  en: "Your hire request expired"
  ur: "آپ کی درخواست کی میعاد ختم ہو گئی"
  hi: "आपके अनुरोध का समय निकल गया"
hire_requests.expired.body:
  en: "%{name} did not reply about %{event} on %{date}."
  ur: "%{date} کو %{event} کے لیے %{name} نے جواب نہیں دیا۔"
  hi: "%{name} ने %{date} को %{event} के लिए जवाब नहीं दिया।"
