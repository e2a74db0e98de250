import type { hub as english } from "@/locales/en/hub";

export const hub: typeof english = {
  next: "اگلا · {{when}}",
  now: "ابھی جاری ہے",
  crewConfirmed_one: "{{count}} ساتھی کنفرم",
  crewConfirmed_other: "{{count}} ساتھی کنفرم",
  noEvent: {
    status: "کیلنڈر",
    title: "ابھی کوئی بکنگ نہیں",
    detail: "اپنا اگلا شوٹ شامل کریں۔",
  },
  toCollect: "وصول کرنا ہے",
  toPay: "ٹیم کو دینا ہے",
  clashes_one: "{{count}} ٹکراؤ",
  clashes_other: "{{count}} ٹکراؤ",
  overdue_one: "{{count}} لیٹ",
  overdue_other: "{{count}} لیٹ",
  sections: {
    work: "کام",
    money: "رقم اور کاغذات",
    followUp: "نظر رکھیں",
    records: "سامان اور ریکارڈ",
  },
  rows: {
    Calendar: "کیلنڈر",
    Projects: "پروجیکٹس",
    BookingRequests: "بکنگ کی درخواستیں",
    Khata: "کھاتہ",
    Quotations: "کوٹیشن",
    Agreements: "معاہدے",
    Checklists: "چیک لسٹ اور شاٹ لسٹ",
    Deliverables: "ڈیلیوری",
    Reminders: "یاد دہانیاں",
    MyGear: "میرا سامان",
    Reports: "رپورٹس اور بیک اپ",
  },
  errors: {},
};
