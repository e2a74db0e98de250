import type { deliverables as english } from "@/locales/en/deliverables";

export const deliverables: typeof english = {
  title: "ڈیلیوریاں",
  create: "ڈیلیوری شامل کریں",
  edit: "ڈیلیوری میں ترمیم",
  emptyTitle: "ابھی کوئی ڈیلیوری نہیں",
  emptyMessage: "ہر پروجیکٹ کے البم، فلم اور ایڈٹ پر حوالے کرنے تک نظر رکھیں۔",
  due: "آخری تاریخ: {{date}}",
  overdue_one: "{{count}} دن کی تاخیر",
  overdue_other: "{{count}} دن کی تاخیر",
  deleteTitle: "”{{title}}“ حذف کریں؟",
  groups: {
    overdue: "تاریخ گزر چکی",
    upcoming: "آنے والی",
    handedOver: "حوالے ہو چکیں",
  },
  types: {
    album: "البم",
    film: "فلم",
    edit: "ایڈٹ",
    other: "دیگر",
  },
  statuses: {
    pending: "شروع نہیں",
    in_progress: "کام جاری",
    review: "جائزے میں",
    handed_over: "حوالے کر دیا",
  },
  form: {
    title: "کیا دینا ہے",
    titleExample: "البم، 40 صفحات",
    type: "قسم",
    dueDate: "آخری تاریخ",
    dueDateHint: "اس دن صبح یاد دہانی ملے گی۔",
  },
  handover: {
    title: "ابھی {{amount}} بقایا ہیں",
    message: "{{name}} کی پوری رقم نہیں آئی۔ چاہیں تو حوالے کرنے سے پہلے وصول کر لیں۔",
    confirm: "پھر بھی حوالے کریں",
  },
  errors: {},
};
