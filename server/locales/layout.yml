_version: 2
layout.brand:
  en: "Lamha"
  ur: "لمحہ"
  hi: "लम्हा"
layout.language:
  en: "Language"
  ur: "زبان"
  hi: "भाषा"
layout.errors.not_found.title:
  en: "This page is not available"
  ur: "یہ صفحہ دستیاب نہیں"
  hi: "यह पेज उपलब्ध नहीं है"
layout.errors.not_found.explanation:
  en: "The link may be incomplete or withdrawn. Ask the sender for a new one."
  ur: "ہو سکتا ہے لنک ادھورا ہو یا واپس لے لیا گیا ہو۔ بھیجنے والے سے نیا لنک مانگیں۔"
  hi: "हो सकता है लिंक अधूरा हो या वापस ले लिया गया हो। भेजने वाले से नया लिंक माँगें।"
layout.errors.rate_limited.title:
  en: "Too many tries"
  ur: "بہت زیادہ کوششیں"
  hi: "बहुत ज़्यादा कोशिशें"
layout.errors.rate_limited.explanation:
  en: "Wait a few minutes, then try again."
  ur: "چند منٹ رک کر دوبارہ کوشش کریں۔"
  hi: "कुछ मिनट रुककर फिर कोशिश करें।"
layout.errors.refused.title:
  en: "That did not work"
  ur: "یہ کام نہیں ہو سکا"
  hi: "यह काम नहीं हो सका"
layout.errors.refused.explanation:
  en: "Go back, reload the page and try again."
  ur: "واپس جائیں، صفحہ دوبارہ کھولیں اور پھر کوشش کریں۔"
  hi: "वापस जाएँ, पेज दोबारा खोलें और फिर कोशिश करें।"
layout.errors.failed.title:
  en: "Something went wrong"
  ur: "کچھ غلط ہو گیا"
  hi: "कुछ गड़बड़ हो गई"
layout.errors.failed.explanation:
  en: "The fault is on our side. Try again in a moment."
  ur: "خرابی ہماری طرف ہے۔ تھوڑی دیر میں دوبارہ کوشش کریں۔"
  hi: "गड़बड़ी हमारी तरफ़ है। थोड़ी देर में फिर कोशिश करें।"
