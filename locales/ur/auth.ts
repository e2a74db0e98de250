import type { auth as english } from "@/locales/en/auth";

export const auth: typeof english = {
  tagline: "ہر شادی کے لیے بہترین ٹیم۔",
  language: "زبان",
  signIn: "سائن اِن",
  phone: "فون نمبر",
  email: "ای میل",
  country: "ملک",
  usePhone: "فون نمبر استعمال کریں",
  useEmail: "ای میل استعمال کریں",
  sendCode: "کوڈ بھیجیں",
  legalNote: "آگے بڑھ کر آپ یہ قبول کرتے ہیں",
  terms: "شرائط",
  privacy: "پرائیویسی پالیسی",
  enterCode: "اپنا کوڈ لکھیں",
  codeSentTo: "کوڈ {{identifier}} پر بھیجا گیا ہے۔ یہ 10 منٹ تک چلے گا۔",
  code: "6 ہندسوں کا کوڈ",
  resend: "نیا کوڈ بھیجیں",
  resendIn: "نیا کوڈ {{seconds}} سیکنڈ بعد",
  codeResent: "نیا کوڈ بھیج دیا گیا ہے۔",
  neverShare: "یہ کوڈ کسی کو نہ بتائیں۔ لمحہ کبھی چیٹ یا کال پر کوڈ نہیں مانگتا۔",
  step: "3 میں سے مرحلہ {{number}}",
  roleQuestion: "آپ کیسے کام کرتے ہیں؟",
  cityQuestion: "آپ کہاں کام کرتے ہیں؟",
  roles: {
    freelancer: {
      title: "فری لانسر",
      description: "شادیوں کا کام ڈھونڈیں، فارغ دن دکھائیں اور اپنی فیس کا حساب رکھیں۔",
    },
    studio: {
      title: "اسٹوڈیو",
      description: "ٹیم ہائر کریں، کوٹیشن بھیجیں اور ہر شادی ایک ہی جگہ سے چلائیں۔",
    },
  },
  errors: {
    wrong_or_expired_code: "کوڈ غلط ہے یا اس کا وقت ختم ہو گیا ہے۔",
    incomplete_code: "پورے 6 ہندسے لکھیں۔",
    sms_unavailable: "ایس ایم ایس پر کوڈ دستیاب نہیں۔ اپنی ای میل استعمال کریں۔",
    code_not_sent: "کوڈ نہیں بھیجا جا سکا۔ دوبارہ کوشش کریں۔",
    account_suspended: "یہ اکاؤنٹ معطل ہے۔",
  },
};
