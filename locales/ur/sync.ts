import type { sync as english } from "@/locales/en/sync";

export const sync: typeof english = {
  status: { pending: "سنک ہونا باقی ہے", rejected: "توجہ چاہیے" },
  download: {
    title: "آپ کا ریکارڈ آ رہا ہے",
    message: "یہ صرف ایک بار ہوتا ہے۔ پھر سب کچھ سگنل کے بغیر بھی کھلے گا۔",
    paused: "انٹرنیٹ آتے ہی یہ دوبارہ شروع ہو جائے گا۔",
  },
  issues: {
    title: "توجہ چاہیے",
    notice_one: "{{count}} تبدیلی آپ کے اکاؤنٹ میں محفوظ نہیں ہو سکی۔",
    notice_other: "{{count}} تبدیلیاں آپ کے اکاؤنٹ میں محفوظ نہیں ہو سکیں۔",
    review: "دیکھیں",
    introduction: "یہ تبدیلیاں صرف اس فون میں ہیں۔ ہر ایک کو درست کریں یا ہٹا دیں۔",
    emptyTitle: "سب ٹھیک ہے",
    emptyMessage: "جو تبدیلی اکاؤنٹ میں محفوظ نہ ہو سکے، وہ یہاں ملے گی۔",
    open: "کھولیں",
    sendAgain: "دوبارہ بھیجیں",
    discard: "ہٹا دیں",
    discardTitle: "یہ تبدیلی ہٹا دیں؟",
    discardMessage: "یہ اس فون سے مٹ جائے گی اور واپس نہیں آئے گی۔",
    entities: {
      client: "گاہک",
      ledgerEntry: "کھاتے کا اندراج",
      quotation: "کوٹیشن",
      checklistItem: "چیک لسٹ کا نشان",
    },
    deletion: "ڈیلیٹ",
    correction: "درستی",
  },
  signOut: {
    title_one: "{{count}} تبدیلی ابھی سنک نہیں ہوئی",
    title_other: "{{count}} تبدیلیاں ابھی سنک نہیں ہوئیں",
    message:
      "سائن آؤٹ کرنے سے وہ سب مٹ جائے گا جو صرف اس فون میں ہے۔ اسے بچانے کے لیے پہلے انٹرنیٹ چلا کر سنک ہونے دیں۔",
    confirm: "پھر بھی سائن آؤٹ کریں",
  },
  errors: {
    sync_epoch_changed: "اس تبدیلی کے سنک ہونے سے پہلے بیک اپ بحال کیا گیا۔ ضرورت ہو تو اسے دوبارہ بھیجیں۔",
  },
};
