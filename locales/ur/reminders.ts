import type { reminders as english } from "@/locales/en/reminders";

export const reminders: typeof english = {
  title: "یاد دہانیاں",
  create: "نئی یاد دہانی",
  edit: "یاد دہانی میں ترمیم",
  open: "تفصیل کھولیں",
  deleteTitle: "یہ یاد دہانی حذف کریں؟",
  emptyTitle: "ابھی کوئی یاد دہانی نہیں",
  emptyMessage: "تقریب، ادائیگی اور ڈیلیوری کی یاد دہانی خود بن جاتی ہے۔ آپ اپنی بھی بنا سکتے ہیں۔",
  sentOn: "گزر چکی · {{date}}",
  kinds: {
    event: "تقریب {{date}} کو",
    deliverable: "ڈیلیوری {{date}} کو",
    payment: "ادائیگی {{date}} کو",
    quotation: "کوٹیشن {{date}} تک",
    manual: "آپ کی یاد دہانی",
  },
  form: {
    text: "کیا یاد دلانا ہے",
    textExample: "پریس سے البم لینا ہے",
    date: "تاریخ",
    time: "وقت",
    followsDate: "وہ تاریخ بدلی تو یہ یاد دہانی بھی ساتھ بدل جائے گی۔",
  },
  prompt: {
    message: "ہر تقریب سے ایک دن پہلے اور ادائیگی یا ڈیلیوری کے دن الرٹ پائیں، سگنل کے بغیر بھی۔",
    muted: "سیٹنگز میں یاد دہانی کے الرٹ بند ہیں۔",
    turnOn: "الرٹ چالو کریں",
  },
  errors: {
    reminder_in_past: "ایسا وقت چنیں جو ابھی گزرا نہ ہو۔",
  },
};
