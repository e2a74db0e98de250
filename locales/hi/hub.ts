import type { hub as english } from "@/locales/en/hub";

export const hub: typeof english = {
  next: "अगला · {{when}}",
  now: "अभी चल रहा है",
  crewConfirmed_one: "{{count}} साथी पक्का",
  crewConfirmed_other: "{{count}} साथी पक्के",
  noEvent: {
    status: "कैलेंडर",
    title: "अभी कोई बुकिंग नहीं",
    detail: "अपना अगला शूट जोड़ें।",
  },
  toCollect: "लेना है",
  toPay: "टीम को देना है",
  clashes_one: "{{count}} टकराव",
  clashes_other: "{{count}} टकराव",
  overdue_one: "{{count}} लेट",
  overdue_other: "{{count}} लेट",
  sections: {
    work: "काम",
    money: "पैसे और काग़ज़ात",
    followUp: "नज़र रखें",
    records: "सामान और रिकॉर्ड",
  },
  rows: {
    Calendar: "कैलेंडर",
    Projects: "प्रोजेक्ट",
    BookingRequests: "बुकिंग अनुरोध",
    Khata: "खाता",
    Quotations: "कोटेशन",
    Agreements: "एग्रीमेंट",
    Checklists: "चेकलिस्ट और शॉट लिस्ट",
    Deliverables: "डिलीवरी",
    Reminders: "रिमाइंडर",
    MyGear: "मेरा सामान",
    Reports: "रिपोर्ट और बैकअप",
  },
  errors: {},
};
