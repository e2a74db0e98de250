import type { clientBookings as english } from "@/locales/en/clientBookings";

export const clientBookings: typeof english = {
  title: "बुकिंग अनुरोध",
  singular: "बुकिंग का अनुरोध",
  emptyTitle: "अभी कोई अनुरोध नहीं",
  emptyMessage: "अपना प्रोफ़ाइल पेज शेयर करें। परिवार वहाँ बिना ऐप के तारीख़ माँग सकते हैं।",
  shareProfile: "मेरी प्रोफ़ाइल शेयर करें",
  stages: {
    new: "नया",
    accepted: "स्वीकार",
    declined: "अस्वीकार",
    missed: "तारीख़ निकल गई",
    cancelled: "रद्द",
  },
  package: "माँगा गया पैकेज",
  message: "उनका मैसेज",
  reply: "आपका जवाब",
  contact: "संपर्क, कोड से पुष्टि हुई",
  whatsApp: "व्हाट्सऐप",
  email: "ई-मेल",
  accept: "स्वीकार करें",
  acceptedToast: "कैलेंडर और खाते में जुड़ गया",
  makeQuotation: "कोटेशन बनाएँ",
  viewQuotation: "कोटेशन देखें",
  decline: {
    label: "मना करें",
    title: "अनुरोध मना करें",
    replyHint: "ग्राहक को यह आपके जवाब के साथ दिखेगा।",
  },
  errors: {
    booking_request_answered: "इस अनुरोध का जवाब दिया जा चुका है।",
    booking_request_past: "इस अनुरोध की तारीख़ निकल चुकी है।",
    own_profile: "आप ख़ुद को अनुरोध नहीं भेज सकते।",
  },
};
