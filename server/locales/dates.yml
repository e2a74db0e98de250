_version: 2

dates.months:
  en: "January,February,March,April,May,June,July,August,September,October,November,December"
  ur: "جنوری,فروری,مارچ,اپریل,مئی,جون,جولائی,اگست,ستمبر,اکتوبر,نومبر,دسمبر"
  hi: "जनवरी,फ़रवरी,मार्च,अप्रैल,मई,जून,जुलाई,अगस्त,सितंबर,अक्टूबर,नवंबर,दिसंबर"
dates.times.early_night:
  en: "%{clock} am"
  ur: "رات %{clock} بجے"
  hi: "रात %{clock} बजे"
dates.times.morning:
  en: "%{clock} am"
  ur: "صبح %{clock} بجے"
  hi: "सुबह %{clock} बजे"
dates.times.afternoon:
  en: "%{clock} pm"
  ur: "دوپہر %{clock} بجے"
  hi: "दोपहर %{clock} बजे"
dates.times.evening:
  en: "%{clock} pm"
  ur: "شام %{clock} بجے"
  hi: "शाम %{clock} बजे"
dates.times.night:
  en: "%{clock} pm"
  ur: "رات %{clock} بجے"
  hi: "रात %{clock} बजे"
