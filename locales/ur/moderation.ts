import type { moderation as english } from "@/locales/en/moderation";

export const moderation: typeof english = {
  block: "بلاک کریں",
  unblock: "بلاک ہٹائیں",
  report: "شکایت کریں",
  blockQuestion: "{{name}} کو بلاک کریں؟",
  blockEffect:
    "بلاک کیا گیا اکاؤنٹ آپ کو پیغام یا کام کی درخواست نہیں بھیج سکتا، اور آپ ایک دوسرے کو تلاش یا فیڈ میں نظر نہیں آتے۔ انہیں اطلاع نہیں دی جاتی۔",
  blocked: "{{name}} کو بلاک کر دیا",
  unblocked: "{{name}} سے بلاک ہٹا دیا",
  blockedUsers: "بلاک کیے گئے اکاؤنٹ",
  noBlockedUsersTitle: "کوئی بلاک نہیں",
  noBlockedUsersMessage: "کسی کو بلاک کرنے کے لیے ان کی چیٹ یا پروفائل کا مینو کھولیں۔",
  reportTitles: {
    profile: "اکاؤنٹ کی شکایت",
    message: "پیغام کی شکایت",
    job: "کام کی شکایت",
    listing: "اشتہار کی شکایت",
    post: "پوسٹ کی شکایت",
    comment: "تبصرے کی شکایت",
    review: "ریویو کی شکایت",
    listing_review: "ریویو کی شکایت",
  },
  reportPrivacy: "لمحہ کی ٹیم کو اس کی نقل ملے گی۔ دوسرے شخص کو پتا نہیں چلے گا کہ شکایت کس نے کی۔",
  reason: "مسئلہ کیا ہے؟",
  reasons: {
    scam: "دھوکا یا فراڈ",
    harassment: "گالی یا دھمکی",
    inappropriate: "نامناسب مواد",
    stolen_work: "چوری کا کام یا سامان",
    spam: "اسپیم",
    other: "کچھ اور",
  },
  details: "کیا ہوا",
  alsoBlock: "اس اکاؤنٹ کو بلاک بھی کریں",
  sendReport: "شکایت بھیجیں",
  reportSent: "شکایت بھیج دی۔ شکریہ۔",
  errors: {
    own_content: "آپ اپنی ہی چیز کی شکایت نہیں کر سکتے۔",
  },
};
