_version: 2
# The built-in wedding templates. In a list, each line is one item and a leading "!" marks a must-have.
wedding.shot_list_title:
  en: "%{event} shots"
  ur: "%{event} کے شاٹس"
  hi: "%{event} के शॉट्स"
wedding.traditions.muslim:
  en: "Muslim"
  ur: "مسلم"
  hi: "मुस्लिम"
wedding.traditions.hindu_north:
  en: "North Indian Hindu"
  ur: "شمالی ہند کی ہندو"
  hi: "उत्तर भारतीय हिंदू"
wedding.traditions.hindu_south:
  en: "South Indian Hindu"
  ur: "جنوبی ہند کی ہندو"
  hi: "दक्षिण भारतीय हिंदू"
wedding.traditions.sikh:
  en: "Sikh"
  ur: "سکھ"
  hi: "सिख"
wedding.traditions.christian:
  en: "Christian"
  ur: "مسیحی"
  hi: "ईसाई"
wedding.deliverables.photos:
  en: "Edited photos"
  ur: "ایڈٹ شدہ تصاویر"
  hi: "एडिट की हुई फ़ोटो"
wedding.deliverables.teaser:
  en: "Teaser"
  ur: "ٹیزر"
  hi: "टीज़र"
wedding.deliverables.film:
  en: "Wedding film"
  ur: "شادی کی فلم"
  hi: "शादी की फ़िल्म"
wedding.deliverables.album:
  en: "Album"
  ur: "البم"
  hi: "एल्बम"
wedding.rituals:
  en: "Rituals"
  ur: "رسمیں"
  hi: "रस्में"
wedding.gear_title:
  en: "Gear and backups"
  ur: "سامان اور بیک اپ"
  hi: "सामान और बैकअप"
wedding.sections.family.name:
  en: "Portraits and family"
  ur: "پورٹریٹ اور گھر والے"
  hi: "पोर्ट्रेट और परिवार"
wedding.sections.family.items:
  en: |-
    !Bride’s portraits
    Groom’s portraits
    !With parents
    !With grandparents
    Siblings, cousins and friends
  ur: |-
    !دلہن کے پورٹریٹ
    دولہا کے پورٹریٹ
    !والدین کے ساتھ
    !دادا دادی اور نانا نانی کے ساتھ
    بہن بھائی، کزن اور دوست
  hi: |-
    !दुल्हन के पोर्ट्रेट
    दूल्हे के पोर्ट्रेट
    !माता-पिता के साथ
    !दादा-दादी और नाना-नानी के साथ
    भाई-बहन, कज़िन और दोस्त
wedding.sections.details.name:
  en: "Details"
  ur: "سجاوٹ اور لباس"
  hi: "सजावट और पोशाक"
wedding.sections.details.items:
  en: |-
    Venue and decor before the guests come
    Outfits and jewellery
  ur: |-
    مہمانوں سے پہلے ہال اور سجاوٹ
    لباس اور زیور
  hi: |-
    मेहमानों से पहले वेन्यू और सजावट
    पोशाक और गहने
wedding.sections.before.name:
  en: "Before leaving"
  ur: "نکلنے سے پہلے"
  hi: "निकलने से पहले"
wedding.sections.before.items:
  en: |-
    !Batteries charged, with spares
    !Cards copied and formatted
    Camera clocks set to the same time
    Lights, stands and extension leads
    Venue and drone permits
  ur: |-
    !بیٹریاں چارج، اضافی بھی ساتھ
    !کارڈ کاپی اور فارمیٹ ہو گئے
    سب کیمروں کا وقت ایک جیسا
    لائٹس، اسٹینڈ اور ایکسٹینشن
    ہال اور ڈرون کی اجازت
  hi: |-
    !बैटरियाँ चार्ज, एक्स्ट्रा भी साथ
    !कार्ड कॉपी और फ़ॉर्मैट हो गए
    सभी कैमरों का समय एक जैसा
    लाइट, स्टैंड और एक्सटेंशन
    वेन्यू और ड्रोन की परमिशन
wedding.sections.after.name:
  en: "After the event"
  ur: "تقریب کے بعد"
  hi: "फ़ंक्शन के बाद"
wedding.sections.after.items:
  en: |-
    !Cards collected from every camera
    !First backup
    !Second backup, kept elsewhere
  ur: |-
    !ہر کیمرے کے کارڈ لے لیے
    !پہلا بیک اپ
    !دوسرا بیک اپ، الگ جگہ پر
  hi: |-
    !हर कैमरे के कार्ड ले लिए
    !पहला बैकअप
    !दूसरा बैकअप, अलग जगह पर
wedding.events.dholki.name:
  en: "Dholki"
  ur: "ڈھولکی"
  hi: "ढोलकी"
wedding.events.dholki.items:
  en: |-
    !Singing around the dholak
    Hands on the dholak, close-up
    Elders singing tappay
    Dance rehearsals
  ur: |-
    !ڈھولک کے گرد گیت
    ڈھولک پر تھاپ، کلوز اپ
    بزرگوں کے ٹپے
    ڈانس کی ریہرسل
  hi: |-
    !ढोलक के इर्द-गिर्द गीत
    ढोलक पर थाप, क्लोज़-अप
    बुज़ुर्गों के टप्पे
    डांस की रिहर्सल
wedding.events.mayun.name:
  en: "Mayun"
  ur: "مایوں"
  hi: "मायूँ"
wedding.events.mayun.items:
  en: |-
    !Bride’s entrance under the dupatta
    !Oil and ubtan
    Gajray and bangles
    Sweets from the elders
  ur: |-
    !دوپٹے کے سائے میں دلہن کی آمد
    !تیل اور ابٹن کی رسم
    گجرے اور چوڑیاں
    بزرگوں کا منہ میٹھا کرانا
  hi: |-
    !दुपट्टे की छाँव में दुल्हन की एंट्री
    !तेल और उबटन की रस्म
    गजरे और चूड़ियाँ
    बड़ों का मुँह मीठा कराना
wedding.events.mehndi.name:
  en: "Mehndi"
  ur: "مہندی"
  hi: "मेहंदी"
wedding.events.mehndi.items:
  en: |-
    !Bride’s entrance
    !Henna close-up, both hands
    !Mother applies the first henna
    Henna trays and candles
    Sweets for the couple
    Cousins’ dance
  ur: |-
    !دلہن کی آمد
    !دونوں ہاتھوں کی مہندی، کلوز اپ
    !ماں کا پہلی مہندی لگانا
    مہندی کے تھال اور موم بتیاں
    جوڑے کا منہ میٹھا کرانا
    کزنز کا ڈانس
  hi: |-
    !दुल्हन की एंट्री
    !दोनों हाथों की मेहंदी, क्लोज़-अप
    !माँ का पहली मेहंदी लगाना
    मेहंदी के थाल और मोमबत्तियाँ
    जोड़े का मुँह मीठा कराना
    कज़िन्स का डांस
wedding.events.nikah.name:
  en: "Nikah"
  ur: "نکاح"
  hi: "निकाह"
wedding.events.nikah.items:
  en: |-
    !Bride’s consent
    !Groom’s consent
    !Both signatures on the nikahnama
    The witnesses sign
    !Dua
    Embraces and bidh
  ur: |-
    !دلہن کا ایجاب و قبول
    !دولہا کا ایجاب و قبول
    !نکاح نامے پر دونوں کے دستخط
    گواہوں کے دستخط
    !دعا
    مبارکباد اور بِد
  hi: |-
    !दुल्हन का क़ुबूल
    !दूल्हे का क़ुबूल
    !निकाहनामे पर दोनों के दस्तख़त
    गवाहों के दस्तख़त
    !दुआ
    मुबारकबाद और छुहारे
wedding.events.baraat.name:
  en: "Baraat"
  ur: "بارات"
  hi: "बारात"
wedding.events.baraat.items:
  en: |-
    !Groom’s arrival
    Welcome with rose petals
    !Bride’s entrance
    Doodh pilai
    Joota chupai
    !Rukhsati
  ur: |-
    !دولہا کی آمد
    پھولوں سے استقبال
    !دلہن کی آمد
    دودھ پلائی
    جوتا چھپائی
    !رخصتی
  hi: |-
    !दूल्हे का आगमन
    फूलों से स्वागत
    !दुल्हन की एंट्री
    दूध पिलाई
    जूता छुपाई
    !रुख़सती
wedding.events.walima.name:
  en: "Walima"
  ur: "ولیمہ"
  hi: "वलीमा"
wedding.events.walima.items:
  en: |-
    !Couple’s entrance
    !Both families on the stage
    Greeting the guests
    Dinner, before it is served
  ur: |-
    !جوڑے کی آمد
    !اسٹیج پر دونوں خاندان
    مہمانوں سے ملاقات
    کھانا کھلنے سے پہلے
  hi: |-
    !जोड़े की एंट्री
    !स्टेज पर दोनों परिवार
    मेहमानों से मुलाक़ात
    खाना शुरू होने से पहले
wedding.events.sagai.name:
  en: "Sagai"
  ur: "سگائی"
  hi: "सगाई"
wedding.events.sagai.items:
  en: |-
    !Exchange of rings
    Rings, close-up
    Tilak and shagun
    !Elders’ blessings
  ur: |-
    !انگوٹھیاں پہنانا
    انگوٹھیاں، کلوز اپ
    تلک اور شگن
    !بزرگوں کا آشیرواد
  hi: |-
    !अंगूठी पहनाना
    अंगूठियाँ, क्लोज़-अप
    तिलक और शगुन
    !बड़ों का आशीर्वाद
wedding.events.haldi.name:
  en: "Haldi"
  ur: "ہلدی"
  hi: "हल्दी"
wedding.events.haldi.items:
  en: |-
    !Parents apply the first haldi
    Haldi bowls and flower jewellery
    !Shower of marigold petals
    Friends join in
  ur: |-
    !والدین کا پہلی ہلدی لگانا
    ہلدی کے پیالے اور پھولوں کا زیور
    !گیندے کی پتیوں کی بارش
    دوستوں کی مستی
  hi: |-
    !माता-पिता का पहली हल्दी लगाना
    हल्दी की कटोरियाँ और फूलों के गहने
    !गेंदे की पंखुड़ियों की बौछार
    दोस्तों की मस्ती
wedding.events.sangeet.name:
  en: "Sangeet"
  ur: "سنگیت"
  hi: "संगीत"
wedding.events.sangeet.items:
  en: |-
    !Couple’s entrance
    !Couple’s performance
    !Parents’ performances
    Reactions in the audience
    Open dance floor
  ur: |-
    !جوڑے کی آمد
    !جوڑے کی پرفارمنس
    !والدین کی پرفارمنس
    مہمانوں کے تاثرات
    ڈانس فلور
  hi: |-
    !जोड़े की एंट्री
    !जोड़े की परफ़ॉर्मेंस
    !माता-पिता की परफ़ॉर्मेंस
    मेहमानों के रिएक्शन
    डांस फ़्लोर
wedding.events.wedding.name:
  en: "Wedding"
  ur: "شادی"
  hi: "शादी"
wedding.events.wedding.items:
  en: |-
    Sehra bandi
    !Baraat arrives
    !Bride’s entrance
    !Jaimala
    !Kanyadaan
    !Pheras
    !Sindoor
    Mangalsutra
    !Vidaai
  ur: |-
    سہرا بندی
    !بارات کی آمد
    !دلہن کی آمد
    !جے مالا
    !کنیا دان
    !پھیرے
    !سندور
    منگل سوتر
    !ودائی
  hi: |-
    सेहरा बंदी
    !बारात का आगमन
    !दुल्हन की एंट्री
    !जयमाला
    !कन्यादान
    !फेरे
    !सिंदूर
    मंगलसूत्र
    !विदाई
wedding.events.reception.name:
  en: "Reception"
  ur: "استقبالیہ"
  hi: "रिसेप्शन"
wedding.events.reception.items:
  en: |-
    !Couple’s entrance
    !Both families on the stage
    Toasts and speeches
    Cutting the cake
    First dance
  ur: |-
    !جوڑے کی آمد
    !اسٹیج پر دونوں خاندان
    تقریریں
    کیک کاٹنا
    پہلا ڈانس
  hi: |-
    !जोड़े की एंट्री
    !स्टेज पर दोनों परिवार
    टोस्ट और स्पीच
    केक काटना
    पहला डांस
wedding.events.nischitartham.name:
  en: "Nischitartham"
  ur: "نشچتارتھم"
  hi: "निश्चितार्थम"
wedding.events.nischitartham.items:
  en: |-
    !Reading of the lagna patrika
    !Families exchange the trays
    Exchange of rings
    Elders’ blessings
  ur: |-
    !لگن پتریکا پڑھنا
    !خاندانوں میں تھالوں کا تبادلہ
    انگوٹھیاں پہنانا
    بزرگوں کا آشیرواد
  hi: |-
    !लग्न पत्रिका पढ़ना
    !परिवारों में थालों का आदान-प्रदान
    अंगूठी पहनाना
    बड़ों का आशीर्वाद
wedding.events.pellikuturu.name:
  en: "Pellikuturu"
  ur: "پیلی کوتورو"
  hi: "पेल्लिकूतुरु"
wedding.events.pellikuturu.items:
  en: |-
    !Turmeric and oil
    !Mangala snanam
    Bangles and the new sari
    Aarti
  ur: |-
    !ہلدی اور تیل
    !منگل اسنانم
    چوڑیاں اور نئی ساڑھی
    آرتی
  hi: |-
    !हल्दी और तेल
    !मंगल स्नानम
    चूड़ियाँ और नई साड़ी
    आरती
wedding.events.muhurtham.name:
  en: "Muhurtham"
  ur: "مہورتم"
  hi: "मुहूर्तम"
wedding.events.muhurtham.items:
  en: |-
    Kashi yatra
    !Exchange of garlands
    Oonjal
    !Kanyadaanam
    !Tying the thaali
    Talambralu
    !Saptapadi
  ur: |-
    کاشی یاترا
    !مالائیں پہنانا
    اونجل
    !کنیا دانم
    !تھالی باندھنا
    تلمبرالو
    !سپت پدی
  hi: |-
    काशी यात्रा
    !माला पहनाना
    ऊंजल
    !कन्यादानम
    !थाली बाँधना
    तलंबरालु
    !सप्तपदी
wedding.events.choora.name:
  en: "Choora"
  ur: "چوڑا"
  hi: "चूड़ा"
wedding.events.choora.items:
  en: |-
    Choora washed in milk
    !Mama puts on the choora
    !Tying the kalire
    Shaking the kalire over friends
  ur: |-
    دودھ میں چوڑا دھونا
    !ماموں کا چوڑا پہنانا
    !کلیرے باندھنا
    سہیلیوں پر کلیرے جھٹکنا
  hi: |-
    दूध में चूड़ा धोना
    !मामा का चूड़ा पहनाना
    !कलीरे बाँधना
    सहेलियों पर कलीरे झटकना
wedding.events.jaggo.name:
  en: "Jaggo"
  ur: "جاگو"
  hi: "जागो"
wedding.events.jaggo.items:
  en: |-
    !Jaggo carried on the head
    Nanke arrive
    !Boliyan and giddha
    Dhol and bhangra
  ur: |-
    !سر پر جاگو اٹھانا
    ننھیال کی آمد
    !بولیاں اور گدا
    ڈھول اور بھنگڑا
  hi: |-
    !सिर पर जागो उठाना
    ननिहाल का आगमन
    !बोलियाँ और गिद्दा
    ढोल और भांगड़ा
wedding.events.anand_karaj.name:
  en: "Anand Karaj"
  ur: "آنند کارج"
  hi: "आनंद कारज"
wedding.events.anand_karaj.items:
  en: |-
    !Crew cover their heads and remove shoes
    Baraat arrives
    Ardas
    !Milni
    !Palla
    !All four laavan
    !Doli
  ur: |-
    !ٹیم سر ڈھانپے اور جوتے اتارے
    بارات کی آمد
    ارداس
    !ملنی
    !پلّا
    !چاروں لاواں
    !ڈولی
  hi: |-
    !टीम सिर ढके और जूते उतारे
    बारात का आगमन
    अरदास
    !मिलनी
    !पल्ला
    !चारों लावां
    !डोली
wedding.events.roce.name:
  en: "Roce"
  ur: "روس"
  hi: "रोस"
wedding.events.roce.items:
  en: |-
    Opening prayer
    !Parents anoint with coconut milk
    !Elders’ blessings
    Songs and games
  ur: |-
    ابتدائی دعا
    !والدین کا ناریل کا دودھ لگانا
    !بزرگوں کی دعائیں
    گیت اور کھیل
  hi: |-
    शुरुआती प्रार्थना
    !माता-पिता का नारियल का दूध लगाना
    !बड़ों का आशीर्वाद
    गीत और खेल
wedding.events.church.name:
  en: "Church service"
  ur: "چرچ کی تقریب"
  hi: "चर्च की रस्म"
wedding.events.church.items:
  en: |-
    Procession
    !Bride walks down the aisle
    Readings
    !Vows
    !Exchange of rings
    !Signing the register
    Leaving the church
  ur: |-
    جلوس
    !دلہن کی چرچ میں آمد
    کلام کی تلاوت
    !عہد
    !انگوٹھیاں پہنانا
    !رجسٹر پر دستخط
    چرچ سے روانگی
  hi: |-
    प्रोसेशन
    !दुल्हन का चर्च में प्रवेश
    बाइबल पाठ
    !वचन
    !अंगूठी पहनाना
    !रजिस्टर पर हस्ताक्षर
    चर्च से विदाई
