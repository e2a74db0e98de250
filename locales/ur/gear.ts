import type { gear as english } from "@/locales/en/gear";

export const gear: typeof english = {
  title: "میرا سامان",
  add: "سامان شامل کریں",
  edit: "سامان میں ترمیم",
  totalValue: "کل مالیت",
  itemCount_one: "{{count}} چیز",
  itemCount_other: "{{count}} چیزیں",
  private: "صرف آپ دیکھ سکتے ہیں",
  emptyTitle: "ابھی کوئی سامان نہیں",
  emptyMessage: "اپنے کیمرے، لینز اور لائٹیں سیریل نمبر اور مالیت کے ساتھ ایک جگہ رکھیں۔",
  photo: "تصویر",
  name: "نام",
  value: "مالیت",
  serial: "سیریل نمبر",
  serialHint: "انشورنس یا چوری کی رپورٹ میں کام آتا ہے۔ صرف آپ دیکھ سکتے ہیں۔",
  purchaseDate: "خریداری کی تاریخ",
  listingPrivacy: "اشتہار میں صرف نام اور تصویر جاتی ہے، سیریل نمبر یا مالیت نہیں۔",
  deleteTitle: "یہ چیز ڈیلیٹ کریں؟",
  deleteMessage: "اس سے بنے اشتہار مارکیٹ میں رہیں گے۔",
  errors: {
    gear_inventory_full: "آپ زیادہ سے زیادہ {{limit}} چیزیں رکھ سکتے ہیں۔",
    gear_photo_in_use: "یہ تصویر کسی اور چیز کی ہے۔ اسے ہٹا کر دوبارہ لگائیں۔",
    purchase_date_in_future: "آج یا اس سے پہلے کی تاریخ چنیں۔",
  },
};
