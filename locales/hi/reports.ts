import type { reports as english } from "@/locales/en/reports";

export const reports: typeof english = {
  months: "{{monthCount}} महीने",
  receivedSince: "{{date}} से वसूली",
  pending: "आज {{amount}} बाक़ी",
  bookings: "बुकिंग",
  accepted: "मंज़ूर कोटेशन",
  bookingsChart: "हर महीने की बुकिंग",
  acceptedChart: "हर महीने के मंज़ूर कोटेशन",
  export: "Excel या अकाउंटेंट के लिए CSV फ़ाइल",
  preparing: "फ़ाइल बन रही है…",
  entities: {
    clients: "क्लाइंट और बकाया",
    khata: "खाते की एंट्री",
    quotations: "कोटेशन",
    bookings: "बुकिंग",
    projects: "प्रोजेक्ट",
    deliverables: "डिलीवरी",
    agreements: "एग्रीमेंट",
    gear: "मेरा सामान",
  },
  backup: "बैकअप और रीस्टोर",
  backupDetail: "आपके सारे रिकॉर्ड एक फ़ाइल में",
  errors: {},
};
