_version: 2
staff.removed:
  en: "Removed by Lamha after a report"
  ur: "رپورٹ کے بعد لمحہ نے ہٹا دیا"
  hi: "रिपोर्ट के बाद लम्हा ने हटा दिया"
