import type { clientBookings as english } from "@/locales/en/clientBookings";

export const clientBookings: typeof english = {
  title: "بکنگ کی درخواستیں",
  singular: "بکنگ کی درخواست",
  emptyTitle: "ابھی کوئی درخواست نہیں",
  emptyMessage: "اپنا پروفائل شیئر کریں۔ گاہک وہاں ایپ کے بغیر تاریخ مانگ سکتے ہیں۔",
  shareProfile: "میرا پروفائل شیئر کریں",
  stages: {
    new: "نئی",
    accepted: "منظور",
    declined: "معذرت",
    missed: "تاریخ گزر گئی",
    cancelled: "منسوخ",
  },
  package: "مطلوبہ پیکیج",
  message: "ان کا پیغام",
  reply: "آپ کا جواب",
  contact: "رابطہ، کوڈ سے تصدیق شدہ",
  whatsApp: "واٹس ایپ",
  email: "ای میل",
  accept: "منظور کریں",
  acceptedToast: "کیلنڈر اور کھاتے میں شامل ہو گئی",
  makeQuotation: "کوٹیشن بنائیں",
  viewQuotation: "کوٹیشن دیکھیں",
  decline: {
    label: "معذرت کریں",
    title: "درخواست سے معذرت",
    replyHint: "گاہک کو یہ آپ کے جواب کے ساتھ نظر آئے گا۔",
  },
  errors: {
    booking_request_answered: "اس درخواست کا جواب دیا جا چکا ہے۔",
    booking_request_past: "اس درخواست کی تاریخ گزر چکی ہے۔",
    own_profile: "آپ خود کو درخواست نہیں بھیج سکتے۔",
  },
};
