import type { sync as english } from "@/locales/en/sync";

export const sync: typeof english = {
  status: { pending: "सिंक होना बाकी", rejected: "ध्यान दें" },
  download: {
    title: "आपके रिकॉर्ड आ रहे हैं",
    message: "यह सिर्फ़ एक बार होता है। फिर सब कुछ बिना सिग्नल के भी खुलेगा।",
    paused: "इंटरनेट आते ही यह आगे बढ़ेगा।",
  },
  issues: {
    title: "ध्यान दें",
    notice_one: "{{count}} बदलाव आपके अकाउंट में सेव नहीं हो सका।",
    notice_other: "{{count}} बदलाव आपके अकाउंट में सेव नहीं हो सके।",
    review: "देखें",
    introduction: "ये बदलाव सिर्फ़ इस फ़ोन में हैं। हर एक को ठीक करें या हटा दें।",
    emptyTitle: "सब ठीक है",
    emptyMessage: "जो बदलाव अकाउंट में सेव न हो सके, वह यहाँ मिलेगा।",
    open: "खोलें",
    sendAgain: "फिर से भेजें",
    discard: "हटा दें",
    discardTitle: "यह बदलाव हटा दें?",
    discardMessage: "यह इस फ़ोन से मिट जाएगा और वापस नहीं आएगा।",
    entities: {
      client: "ग्राहक",
      ledgerEntry: "खाते की एंट्री",
      quotation: "कोटेशन",
      checklistItem: "चेकलिस्ट का टिक",
    },
    deletion: "हटाना",
    correction: "सुधार",
  },
  signOut: {
    title_one: "{{count}} बदलाव अभी सिंक नहीं हुआ",
    title_other: "{{count}} बदलाव अभी सिंक नहीं हुए",
    message: "साइन आउट करने पर वह सब मिट जाएगा जो सिर्फ़ इस फ़ोन में है। उसे बचाने के लिए पहले इंटरनेट चालू करके सिंक होने दें।",
    confirm: "फिर भी साइन आउट करें",
  },
  errors: {
    sync_epoch_changed: "यह बदलाव सिंक होने से पहले बैकअप रीस्टोर किया गया। ज़रूरत हो तो इसे फिर से भेजें।",
  },
};
