import type { calendar as english } from "@/locales/en/calendar";

export const calendar: typeof english = {
  title: "کیلنڈر",
  month: "مہینہ",
  agenda: "فہرست",
  overnight: "جاری",
  crewCount: "{{number}} ساتھی",
  bookingCount_one: "{{count}} بکنگ",
  bookingCount_other: "{{count}} بکنگز",
  emptyDay: "کوئی بکنگ نہیں",
  addOnThisDay: "اس دن کی بکنگ شامل کریں",
  overlap: "یہ {{start}} سے {{end}} تک ٹکراتی ہیں۔",
  overlapAllDay: "یہ سارا دن ٹکراتی ہیں۔",
  findFreeCrew: "فارغ ساتھی تلاش کریں",
  errors: {},
};
