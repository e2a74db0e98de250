_version: 2
auth.code_subject:
  en: "Your Lamha code"
  ur: "آپ کا لمحہ کوڈ"
  hi: "आपका लम्हा कोड"
auth.code_text:
  en: "%{code} is your Lamha code. It works for 10 minutes. Never share it with anyone."
  ur: "%{code} آپ کا لمحہ کوڈ ہے۔ یہ 10 منٹ تک چلے گا۔ کسی کو نہ بتائیں۔"
  hi: "%{code} आपका लम्हा कोड है। यह 10 मिनट तक चलेगा। किसी को न बताएँ।"
auth.deletion_code_text:
  en: "%{code} is the code to permanently delete your Lamha account. It works for 10 minutes. Never share it with anyone."
  ur: "%{code} آپ کا لمحہ اکاؤنٹ ہمیشہ کے لیے حذف کرنے کا کوڈ ہے۔ یہ 10 منٹ تک چلے گا۔ کسی کو نہ بتائیں۔"
  hi: "%{code} आपका लम्हा अकाउंट हमेशा के लिए हटाने का कोड है। यह 10 मिनट तक चलेगा। किसी को न बताएँ।"
