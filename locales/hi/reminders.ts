import type { reminders as english } from "@/locales/en/reminders";

export const reminders: typeof english = {
  title: "रिमाइंडर",
  create: "नया रिमाइंडर",
  edit: "रिमाइंडर बदलें",
  open: "जानकारी खोलें",
  deleteTitle: "यह रिमाइंडर हटाएँ?",
  emptyTitle: "अभी कोई रिमाइंडर नहीं",
  emptyMessage: "फ़ंक्शन, पेमेंट और डिलीवरी का रिमाइंडर अपने आप बनता है। आप अपना भी जोड़ सकते हैं।",
  sentOn: "बीत चुका · {{date}}",
  kinds: {
    event: "फ़ंक्शन {{date}} को",
    deliverable: "डिलीवरी {{date}} को",
    payment: "पेमेंट {{date}} को",
    quotation: "कोटेशन {{date}} तक",
    manual: "आपका रिमाइंडर",
  },
  form: {
    text: "क्या याद दिलाना है",
    textExample: "प्रेस से एल्बम लेना है",
    date: "तारीख़",
    time: "समय",
    followsDate: "वह तारीख़ बदली तो यह रिमाइंडर भी साथ बदल जाएगा।",
  },
  prompt: {
    message: "हर फ़ंक्शन से एक दिन पहले और पेमेंट या डिलीवरी के दिन अलर्ट पाएँ, बिना सिग्नल भी।",
    muted: "सेटिंग में रिमाइंडर के अलर्ट बंद हैं।",
    turnOn: "अलर्ट चालू करें",
  },
  errors: {
    reminder_in_past: "ऐसा समय चुनें जो अभी बीता न हो।",
  },
};
