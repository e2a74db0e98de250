import type { notifications as english } from "@/locales/en/notifications";

export const notifications: typeof english = {
  earlier: "इससे पहले",
  unread: "नई",
  markAllRead: "सब को पढ़ा हुआ करें",
  emptyTitle: "कोई नई सूचना नहीं",
  emptyMessage: "काम, हायर अनुरोध, मैसेज और रिमाइंडर की ख़बर यहाँ आएगी।",
  chooseAlerts: "सूचनाएँ चुनें",
  errors: {},
};
