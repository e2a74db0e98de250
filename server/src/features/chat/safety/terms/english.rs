use super::{Concept::*, Table};

pub const TERMS: Table = &[
    (
        Other,
        "thanks in advance, thank you in advance, thanx in advance, thx in advance, thnx in advance,
         tnx in advance, advance thanks, advance the, do you, do u, i do, we do, to do, will do, can do,
         do the, do it, first time, first day, first dance, first look, first class, first floor,
         first cut, first draft, day before, night before, before and after, half day, half an hour,
         second half, first half, file transfer, we transfer, data transfer, pay attention, pay a visit,
         cash on delivery, give me a call, let me know, what time, as before, like before",
    ),
    (
        Boundary,
        "then, but, rest, remaining, balance, because",
    ),
    (
        Send,
        "send, snd, share, give, gimme, forward, fwd, provide, submit, put, arrange, make, clear, release,
         drop, text me, message me, whatsapp me, dm, paste, type, enter, screenshot",
    ),
    (
        Tell,
        "tell, read, reply, confirm, what, whats, say, repeat, let me know the, can i have, can i get,
         may i have, may i know",
    ),
    (
        Need,
        "need, needs, needed, require*, compulsory, mandatory, must, necessary, want, expect, have to,
         has to, i take, we take, i charge, we charge, payable, due, waiting for, awaiting, to be paid,
         be sent, be paid, applies, applicable",
    ),
    (
        Statement,
        "paid, sent, transferred, deposited, credited, refunded, returned, adjusted, deducted, cleared,
         will pay, ill pay, well pay, will send, ill send, will transfer, ill transfer, will give,
         ill give, will refund, will return, can pay you, i can pay, we pay, i pay, already, thanks for,
         thank you for",
    ),
    (
        Negation,
        "no, not, never, dont, do not, doesnt, cant, cannot, wont, without, zero",
    ),
    (
        Condition,
        "unless, until, till, otherwise, or else, if you dont, if you do not, only after, once you",
    ),
    (
        Advance,
        "advance, advances, adv, advnc*, advans*, advace, advanc, adavance, advence, addvance, avance,
         advanced payment, advanced amount, upfront, up front, prepay*, pre pay*, prepaid, down payment,
         downpayment, a deposit, the deposit, % deposit, deposit of, deposit is, deposit amount,
         deposit required, small deposit, security deposit, refundable deposit, booking deposit,
         security amount, security money, security fee*, caution money, earnest money, retainer,
         token money, token amount, token amt, token payment, token of rs, a token of, as token,
         small token, booking amount, booking amt, booking fee*, booking money, booking charge*,
         registration fee*, registration charge*, registration amount, joining fee*, joining charge*,
         processing fee*, processing charge*, membership fee*, verification fee*, verification charge*,
         application fee*, activation fee*, confirmation fee*, reservation fee*, holding fee*,
         blocking amount, insurance fee*, insurance charge*, clearance fee*, customs fee*, gate pass fee*,
         card fee*, audition fee*, signing amount",
    ),
    (
        InAdvance,
        "in advance, in adv, beforehand, ahead of time",
    ),
    (
        Precondition,
        "first, 1 st, before, prior to, only then, then only, to reserve, to hold, to block, to lock,
         to book, to confirm, to secure, to register, to join, to get the job, to get this job,
         to get selected, to start, to begin, for booking, for registration, for confirmation, ill hold,
         will hold, can hold, ill reserve, will reserve, ill block, will block, can block, ill keep,
         will keep",
    ),
    (
        Shipping,
        "courier, ship, shipping, dispatch, parcel, delivery charge*, delivery fee*",
    ),
    (
        Payment,
        "payment, payments, paymnt, pymt, paymet, pement",
    ),
    (
        Pay,
        "pay, transfer, trnsfr, deposit, remit, wire, gpay, google pay, phonepe, phone pe kar*, paytm,
         upi, jazzcash, jazz cash, easypaisa, easy paisa, sadapay, nayapay, raast, imps, neft, paypal,
         western union",
    ),
    (
        Money,
        "money, amount, amt, cash, fee, fees, charges, price, cost, rs, inr, pkr, rupees, rupee, ₹, $, £,
         %, percent, half, thousand, lakh, lac, fare, rent, funds",
    ),
    (
        NonMonetary,
        "photo, photos, pic, pics, picture*, image*, video, videos, clip*, file*, footage, raw, data,
         frames, shots, shot list, sample*, teaser, reel*, album, link, list, schedule, itinerary,
         location, address, details, notice, intimation, information, info, copy, booking, bookings,
         level, course, editing, retouching, grading, features, version, settings, planning, ticket*,
         team, party, happy, wishes, congrat*, greetings, guests, people, prints, cards, gb, mb, mah, px,
         fps",
    ),
    (
        OneTimeCode,
        "otp, otps, o t p, 0 tp, verification code*, verifcation code, verfication code,
         varification code, verificaton code, verifiction code, verification cod, verify code,
         one time password*, one time passcode, one time code, one time pin, onetime password",
    ),
    (
        Credential,
        "cvv, cvc, upi pin, atm pin, card pin, mpin, m pin, bank pin, secret pin, login code,
         security code, secret code, sms code, confirmation code, authentication code, auth code,
         activation code, whatsapp code, reset code, 2 fa, verification number, verification pin",
    ),
    (
        Code,
        "code, codes, passcode",
    ),
    (
        AmbiguousSecret,
        "pin, password, pasword, pwd",
    ),
    (
        HarmlessQualifier,
        "dress, post, postal, zip, pin code, pincode, area, country, std, dialling, city, colour, color,
         hex, #, qr, scan, bar, promo, coupon, discount, voucher, referral, invite, ifsc, swift, branch,
         hsn, sac, gst, gate, door, lock, locker, lift, room, entry, parking, wifi, wi fi, hotspot,
         gallery, drive, folder, download, zoom, meeting, time code, error, product, model, item, serial,
         tracking, source, html, embed, website, conduct, map, maps, venue, licence, license, preset,
         flight, pnr",
    ),
    (
        CodeLength,
        "four, five, six, seven, eight",
    ),
    (
        Digits,
        "digit, digits, dgt, numbers",
    ),
    (
        Account,
        "bank, account, acc, login, log in, atm, card, wallet, gmail, email, instagram, insta, facebook",
    ),
    (
        Sms,
        "sms, the text, a text, the number you, the number that, the numbers, the digits,
         number in the message",
    ),
    (
        Arrived,
        "received, receive, recieved, recvd, got, get, came, arrived",
    ),
];
