import type { chat as english } from "@/locales/en/chat";

export const chat: typeof english = {
  search: "चैट खोजें",
  noThreadsTitle: "अभी कोई चैट नहीं",
  noThreadsMessage: "किसी प्रोफ़ाइल, काम या विज्ञापन पर “मैसेज” दबाकर बात शुरू करें।",
  findCrew: "टीम खोजें",
  noMessagesTitle: "नमस्ते कहें",
  noMessagesMessage: "तारीख़, जगह और फ़ीस यहीं तय करें। OTP कभी किसी को न बताएँ।",
  messagePlaceholder: "मैसेज लिखें",
  send: "भेजें",
  sendPhoto: "फ़ोटो भेजें",
  photo: "फ़ोटो",
  photoRemoved: "यह फ़ोटो हटा दी गई है",
  tapToRetry: "नहीं गया। दोबारा भेजने के लिए दबाएँ",
  copyOrShare: "कॉपी या शेयर करें",
  loadEarlier: "पुराने मैसेज दिखाएँ",
  jumpToNewest: "सबसे नए मैसेज पर जाएँ",
  payPerEvent: "{{amount}} प्रति कार्यक्रम",
  youBlocked: "आपने इस खाते को ब्लॉक किया है।",
  safetyAlert: "सुरक्षा चेतावनी",
  peerRoles: {
    freelancer: "फ़्रीलांसर",
    studio: "स्टूडियो",
  },
  statuses: {
    pending: "भेजा जा रहा है",
    failed: "नहीं गया",
    sent: "भेज दिया",
    read: "पढ़ लिया",
  },
  safety: {
    advance_payment: {
      title: "एडवांस देने में सावधानी रखें",
      message: "पैसे सिर्फ़ जान-पहचान वाले को या सामान देखकर दें। असली काम के लिए फ़ीस नहीं माँगी जाती।",
    },
    code_request: {
      title: "कोड कभी न बताएँ",
      message: "आपके OTP से कोई भी आपके खाते पर कब्ज़ा कर सकता है।",
    },
  },
  errors: {
    thread_closed: "आप इस चैट में मैसेज नहीं भेज सकते।",
  },
};
