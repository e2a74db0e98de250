import type { gear as english } from "@/locales/en/gear";

export const gear: typeof english = {
  title: "मेरा गियर",
  add: "गियर जोड़ें",
  edit: "गियर बदलें",
  totalValue: "कुल क़ीमत",
  itemCount_one: "{{count}} चीज़",
  itemCount_other: "{{count}} चीज़ें",
  private: "सिर्फ़ आपको दिखता है",
  emptyTitle: "अभी कोई गियर नहीं",
  emptyMessage: "अपने कैमरे, लेंस और लाइटें सीरियल नंबर और क़ीमत के साथ एक जगह रखें।",
  photo: "फ़ोटो",
  name: "नाम",
  value: "क़ीमत",
  serial: "सीरियल नंबर",
  serialHint: "बीमा या चोरी की रिपोर्ट में काम आता है। सिर्फ़ आपको दिखता है।",
  purchaseDate: "ख़रीद की तारीख़",
  listingPrivacy: "लिस्टिंग में सिर्फ़ नाम और फ़ोटो जाती है, सीरियल नंबर या क़ीमत नहीं।",
  deleteTitle: "यह चीज़ हटाएँ?",
  deleteMessage: "इससे बनी लिस्टिंग मार्केट में बनी रहेंगी।",
  errors: {
    gear_inventory_full: "आप अधिकतम {{limit}} चीज़ें रख सकते हैं।",
    gear_photo_in_use: "यह फ़ोटो किसी और चीज़ की है। इसे हटाकर फिर जोड़ें।",
    purchase_date_in_future: "आज या उससे पहले की तारीख़ चुनें।",
  },
};
