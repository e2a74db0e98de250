import type { reports as english } from "@/locales/en/reports";

export const reports: typeof english = {
  months: "{{monthCount}} مہینے",
  receivedSince: "{{date}} سے وصولی",
  pending: "آج {{amount}} باقی",
  bookings: "بکنگز",
  accepted: "منظور شدہ کوٹیشن",
  bookingsChart: "ماہانہ بکنگز",
  acceptedChart: "ماہانہ منظور شدہ کوٹیشن",
  export: "ایکسل یا اکاؤنٹنٹ کے لیے CSV فائل",
  preparing: "فائل بن رہی ہے…",
  entities: {
    clients: "کلائنٹ اور بقایا",
    khata: "کھاتے کے اندراج",
    quotations: "کوٹیشن",
    bookings: "بکنگز",
    projects: "پروجیکٹس",
    deliverables: "ڈیلیوری",
    agreements: "معاہدے",
    gear: "میرا سامان",
  },
  backup: "بیک اپ اور بحالی",
  backupDetail: "آپ کا سارا ریکارڈ ایک فائل میں",
  errors: {},
};
