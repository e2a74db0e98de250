import type { calendar as english } from "@/locales/en/calendar";

export const calendar: typeof english = {
  title: "कैलेंडर",
  month: "महीना",
  agenda: "सूची",
  overnight: "जारी",
  crewCount: "{{number}} साथी",
  bookingCount_one: "{{count}} बुकिंग",
  bookingCount_other: "{{count}} बुकिंग",
  emptyDay: "कोई बुकिंग नहीं",
  addOnThisDay: "इस दिन की बुकिंग जोड़ें",
  overlap: "ये {{start}} से {{end}} तक टकराती हैं।",
  overlapAllDay: "ये पूरे दिन टकराती हैं।",
  findFreeCrew: "फ़्री साथी खोजें",
  errors: {},
};
