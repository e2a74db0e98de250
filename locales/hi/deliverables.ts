import type { deliverables as english } from "@/locales/en/deliverables";

export const deliverables: typeof english = {
  title: "डिलीवरी",
  create: "डिलीवरी जोड़ें",
  edit: "डिलीवरी बदलें",
  emptyTitle: "अभी कोई डिलीवरी नहीं",
  emptyMessage: "हर प्रोजेक्ट के एल्बम, फ़िल्म और एडिट पर सौंपने तक नज़र रखें।",
  due: "आख़िरी तारीख़: {{date}}",
  overdue_one: "{{count}} दिन की देरी",
  overdue_other: "{{count}} दिन की देरी",
  deleteTitle: "“{{title}}” हटाएँ?",
  groups: {
    overdue: "तारीख़ निकल चुकी",
    upcoming: "आने वाली",
    handedOver: "सौंपी जा चुकीं",
  },
  types: {
    album: "एल्बम",
    film: "फ़िल्म",
    edit: "एडिट",
    other: "अन्य",
  },
  statuses: {
    pending: "शुरू नहीं",
    in_progress: "काम जारी",
    review: "रिव्यू में",
    handed_over: "सौंप दिया",
  },
  form: {
    title: "क्या देना है",
    titleExample: "एल्बम, 40 पेज",
    type: "प्रकार",
    dueDate: "आख़िरी तारीख़",
    dueDateHint: "उस दिन सुबह रिमाइंडर मिलेगा।",
  },
  handover: {
    title: "अभी {{amount}} बाक़ी हैं",
    message: "{{name}} का पूरा भुगतान नहीं आया। चाहें तो सौंपने से पहले ले लें।",
    confirm: "फिर भी सौंपें",
  },
  errors: {},
};
