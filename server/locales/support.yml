_version: 2
support.answered.title:
  en: "Lamha support replied"
  ur: "لمحہ سپورٹ کا جواب آ گیا"
  hi: "लम्हा सपोर्ट का जवाब आ गया"
support.answered.body:
  en: "Your question: %{subject}"
  ur: "آپ کا سوال: %{subject}"
  hi: "आपका सवाल: %{subject}"
