import type { notifications as english } from "@/locales/en/notifications";

export const notifications: typeof english = {
  earlier: "اس سے پہلے",
  unread: "نئی",
  markAllRead: "سب کو پڑھا ہوا کریں",
  emptyTitle: "کوئی نئی اطلاع نہیں",
  emptyMessage: "کام، ہائر کی درخواستوں، پیغامات اور یاد دہانیوں کی خبر یہاں آئے گی۔",
  chooseAlerts: "اطلاعات چنیں",
  errors: {},
};
