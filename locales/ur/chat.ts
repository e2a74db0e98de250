import type { chat as english } from "@/locales/en/chat";

export const chat: typeof english = {
  search: "چیٹ تلاش کریں",
  noThreadsTitle: "ابھی کوئی چیٹ نہیں",
  noThreadsMessage: "کسی پروفائل، کام یا اشتہار پر ”پیغام“ دبا کر بات شروع کریں۔",
  findCrew: "ٹیم تلاش کریں",
  noMessagesTitle: "سلام کریں",
  noMessagesMessage: "تاریخ، جگہ اور معاوضہ یہیں طے کریں۔ او ٹی پی کبھی کسی کو نہ بتائیں۔",
  messagePlaceholder: "پیغام لکھیں",
  send: "بھیجیں",
  sendPhoto: "تصویر بھیجیں",
  photo: "تصویر",
  photoRemoved: "یہ تصویر ہٹا دی گئی ہے",
  tapToRetry: "نہیں گیا۔ دوبارہ بھیجنے کے لیے دبائیں",
  copyOrShare: "کاپی یا شیئر کریں",
  loadEarlier: "پرانے پیغام دکھائیں",
  jumpToNewest: "تازہ ترین پیغام پر جائیں",
  payPerEvent: "فی تقریب {{amount}}",
  youBlocked: "آپ نے اس اکاؤنٹ کو بلاک کیا ہے۔",
  safetyAlert: "حفاظتی انتباہ",
  peerRoles: {
    freelancer: "فری لانسر",
    studio: "اسٹوڈیو",
  },
  statuses: {
    pending: "بھیجا جا رہا ہے",
    failed: "نہیں گیا",
    sent: "بھیج دیا",
    read: "پڑھ لیا",
  },
  safety: {
    advance_payment: {
      title: "ایڈوانس دینے میں احتیاط کریں",
      message: "رقم صرف جاننے والے کو یا سامان دیکھ کر دیں۔ اصلی کام کے لیے فیس نہیں مانگی جاتی۔",
    },
    code_request: {
      title: "کوڈ کبھی نہ بتائیں",
      message: "آپ کے او ٹی پی سے کوئی بھی آپ کے اکاؤنٹ پر قبضہ کر سکتا ہے۔",
    },
  },
  errors: {
    thread_closed: "آپ اس چیٹ میں پیغام نہیں بھیج سکتے۔",
  },
};
