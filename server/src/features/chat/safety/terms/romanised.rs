//! Urdu and Hindi in Latin letters, which share most words.

use super::{Concept::*, Table};

pub const TERMS: Table = &[
    (
        Other,
        "do din, do hafte, do ghante, do log, do baje, do camera, pehle din, pehle bhi, pahle bhi,
         pehle se, pahle se, pehle wala, pehle wali, pehle wale, pehle jaisa, aadha ghanta, aadhe ghante,
         aadha din, location ka pin, zyada advance, kafi advance, bohat advance, bahut advance, ek din,
         kam se kam, kam az kam",
    ),
    (Boundary, "phir, fir, phr, lekin, magar, kyunki, kyunke"),
    (Remainder, "baki, baqaya"),
    (
        Afterwards,
        "ke baad, k baad, baad me*, baad mai*, milne par, milne pe, delivery pe, delivery par, baad",
    ),
    (
        Send,
        "bhej*, bej, bejo, bhj*, bhaij*, bhijwa*, do, de, dein, den, dain, dena, deni, dene, dijiye,
         dijie, dijye, dedo, dedein, dedena, dedain, kar do, kr do, kardo, krdo, kar dein, kr dein,
         kar dain, kr dain, kar den, kr den, kardein, karo, kro, karein, karen, krein, krain, kijiye,
         karwa*, krwa*, kara do, kara dein, daal*, dalwa*, likh*, jama, karna, karni, karne honge, karoge,
         doge, bharo, bhariye, bharna, bharein, dalne, dalna",
    ),
    (
        Tell,
        "bata*, bta*, bolo, bol, boliye, suna do, sunao, padh*, parh*, kya, kia",
    ),
    (
        Need,
        "chahiye, chahie, chahye, chaiye, chiye, zaroori, jaruri, lazmi, zaroorat, jarurat, lagega,
         lagegi, lagenge, lage ga, lagta hai, lagti hai, hoga, hogi, honge, ho ga, ho gi, padega, padegi,
         padenge, parega, paregi, pare ga, lunga, lungi, loon ga, leta hun, leta hu, lete hain, lete hai",
    ),
    (
        Statement,
        "bhej diya, bhej dia, bhej di, bhej diye, bheja, bheji, de diya, de dia, de di, de diye, diya,
         kar diya, kr diya, kar dia, kr dia, kar di, kar diye, karwa diya, karwa di, daal diya, daal diye,
         bhej dunga, bhej dungi, bhej denge, bhej doon ga, de dunga, de dungi, de denge, de doon ga,
         kar dunga, kr dunga, kar dungi, kar denge, bhejunga, bhej raha, bhej rahi, bhejta, bata diya,
         bataya, mil gaya, mil gya, mil gayi, mil gai, mil gaye, mil gae, ho gaya, ho gya, ho gayi,
         ho chuki, ho chuka, milenge, milega, milegi, mil jayega, mil jayenge, kitna, kitni, kitne,
         courier kar diya, courier kar di, courier ho gaya",
    ),
    (
        Negation,
        "nahi, nahin, nhi, nai, mat, bina, baghair, bagair, bgair",
    ),
    (
        Condition,
        "warna, wrna, jab tak, nahi to, nhi to, nahi diya to, nahi bheja to, nahi aya to, kab, na mila to,
         nahi mila to, na diya to, mil jata, mil jaye, mil sakta, mil sakti, aate hi, aatay hi, milte hi,
         miltay hi, ho jaye to, ho jata to",
    ),
    (
        Advance,
        "edvans*, edvance, adwaans, edwance, peshgi, paishgi, peshgee, peshagi, pesgi, bayana, biyana,
         beyana, baiana, agrim, sai ke paise, token ke paise, token raqam, token rashi, booking ke paise,
         booking k paise, booking ki raqam, booking rashi, security ke paise, zar e zamanat,
         registration ki fees, registration ke paise, bayane, biyane, bayanay",
    ),
    (
        AdvanceRequest,
        "token bhej*, token de do, security jama, token dena, token de dein, token kar do, token karwa*,
         token daal*, token jama, token dijiye, token de dijiye, half pehle, aadha pehle",
    ),
    (
        InAdvance,
        "advance me, advance mein, advance main, advance mai, advance men, advance m",
    ),
    (
        Precondition,
        "pehle, pahle, pehlay, phle, pehly, pahile, pele, tabhi, tbhi, tab hi, tab ja ke, uske baad hi,
         ke baad hi, k baad hi, pakki karne, pakka karne, pakki karni, book karne, book karni,
         book karwane, block karne, confirm karne, hold karne, hold karna, reserve karne, rokne,
         booking ke liye, booking k liye, job ke liye, job k liye, registration ke liye,
         registration k liye, rakh lunga, rok lunga, pakki hogi, pakki ho jayegi, booking ke time,
         booking ke waqt, booking ke samay, booking k time, booking par, booking pe, hold karwa*, rokna,
         rokni, rukwa*, shamil hone, judne, booking k lye, booking ke lie, booking k liay, booking ke lye",
    ),
    (
        Inducement,
        "abhi, abi, aaj, foran, turant, jaldi, agar, hai to, ho to, chahiye to, tareekh, naukri, rok*,
         pakk*, kiraye ke liye, saman, sauda",
    ),
    (
        Debt,
        "pichl*, pichhl*, kal wale, kal wali, kal ke, kal ka, kal ki, abhi tak, deliver kiya, deliver kar,
         hisaab, wapis, wapas, udhar, aapki fees, aap ki fees, tankhwah",
    ),
    (Shipping, "tcs, kuriyar, bilty"),
    (Payment, "adaigi, adayegi, adaegi, bhugtan, bhugtaan"),
    (Pay, "ada"),
    (
        Money,
        "paise, paisa, paisay, pese, pesay, paisy, paison, raqam, rashi, rupay, rupaye, rupye, rupe,
         hazar, hajar, hzar, fisad, kiraya, kiraye, kharcha",
    ),
    (Quantity, "aadha, aadhi, aadhe, sau"),
    (
        NonMonetary,
        "tasveer*, foto, fotos, kaam, shukriya, shukria, dhanyavad, dhanyawad, mubarak*, eid, badhai,
         shubh*, ittila, ittela, itla, suchna, jankari, ijazat, mazrat, maafi, tayyari, log, mehman,
         aagah, intezam, khabar, salam",
    ),
    (
        OneTimeCode,
        "otipi, o ti pi, tasdeeqi code, tasdeeqi kod, tasdeeq code, satyapan code, satyapan kod,
         verification kod, verifcation kod",
    ),
    (
        Credential,
        "khufia code, gupt code, atm ka pin, card ka pin, card ke peeche, jo sms, wo sms, us sms,
         bank ka message, bank ka msg, bank ka sms, bank wala message, jazzcash ka pin, easypaisa ka pin,
         paytm ka pin, gpay ka pin, phonepe ka pin",
    ),
    (Code, "kod, koad, mobile ka code, phone ka code"),
    (AmbiguousSecret, "ka code, ka kod"),
    (
        HarmlessQualifier,
        "rang, darwaz*, darwaj*, taala, taale, ilaqe, ilake, daak, kapr*, kapd*, kamre, khane",
    ),
    (CodeLength, "chaar, panch, chhe, chhah, chay, chey, saat, aath"),
    (Digits, "hinds*, hindas*, ank, anko, ankon, adad, akshar"),
    (NumberWord, "nambar"),
    (
        Sms,
        "jo message, jo msg, jo mesej, jo number, jo no, message me jo, msg me jo, message mein jo,
         msg mein jo, message wala number, msg wala number",
    ),
    (Message, "mesej, paigham, sandesh"),
    (
        Arrived,
        "aaya, aayi, aaye, aya ho*, aayega, aega, aa gaya, aa gya, aa gayi, mila, mili, chala gaya,
         chala gya, gaya hoga, gaya hai",
    ),
];
