import type { moderation as english } from "@/locales/en/moderation";

export const moderation: typeof english = {
  block: "ब्लॉक करें",
  unblock: "ब्लॉक हटाएँ",
  report: "शिकायत करें",
  blockQuestion: "{{name}} को ब्लॉक करें?",
  blockEffect:
    "ब्लॉक किया गया खाता आपको मैसेज या काम का अनुरोध नहीं भेज सकता, और आप एक-दूसरे को खोज या फ़ीड में नहीं दिखते। उन्हें बताया नहीं जाता।",
  blocked: "{{name}} को ब्लॉक कर दिया",
  unblocked: "{{name}} से ब्लॉक हटा दिया",
  blockedUsers: "ब्लॉक किए गए खाते",
  noBlockedUsersTitle: "कोई ब्लॉक नहीं है",
  noBlockedUsersMessage: "किसी को ब्लॉक करने के लिए उनकी चैट या प्रोफ़ाइल का मेन्यू खोलें।",
  reportTitles: {
    profile: "खाते की शिकायत",
    message: "मैसेज की शिकायत",
    job: "काम की शिकायत",
    listing: "विज्ञापन की शिकायत",
    post: "पोस्ट की शिकायत",
    comment: "कमेंट की शिकायत",
    review: "रिव्यू की शिकायत",
    listing_review: "रिव्यू की शिकायत",
  },
  reportPrivacy: "लम्हा की टीम को इसकी कॉपी मिलेगी। दूसरे व्यक्ति को पता नहीं चलेगा कि शिकायत किसने की।",
  reason: "दिक्कत क्या है?",
  reasons: {
    scam: "धोखा या ठगी",
    harassment: "गाली या धमकी",
    inappropriate: "अश्लील सामग्री",
    stolen_work: "चोरी का काम या सामान",
    spam: "स्पैम",
    other: "कुछ और",
  },
  details: "क्या हुआ",
  alsoBlock: "इस खाते को ब्लॉक भी करें",
  sendReport: "शिकायत भेजें",
  reportSent: "शिकायत भेज दी। धन्यवाद।",
  errors: {
    own_content: "आप अपनी ही चीज़ की शिकायत नहीं कर सकते।",
  },
};
