/// What a word or phrase means to the rules.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Concept {
    /// A word outside the tables, or a phrase that hides a misleading word: "thanks in advance".
    Other,
    /// Punctuation or a conjunction that ends a clause.
    Boundary,
    /// "The rest", "baqi". It also ends a clause.
    Remainder,
    /// "After", "on delivery". A remainder paid afterwards implies a part paid before.
    Afterwards,

    /// Asks the reader to hand something over: "send", "bhejo".
    Send,
    /// Asks the reader to say something: "tell", "what", "batao".
    Tell,
    /// "Need", "required", "chahiye".
    Need,
    /// A report, promise or enquiry instead of a request: "paid", "bhej dunga", "how much".
    Statement,
    Negation,
    /// Turns a negation into a demand: "unless", "warna".
    Condition,

    /// Money paid before work: "advance", "token money", "bayana".
    Advance,
    /// "In advance", which is about money only if money is named.
    InAdvance,
    /// Puts the payment before the work: "first", "pehle", "to reserve".
    Precondition,
    /// Sending goods, which a fraudulent seller promises after payment: "courier".
    Shipping,
    /// The second word of "advance payment".
    Payment,
    /// A verb of paying or a payment service: "transfer", "JazzCash".
    Pay,
    /// "Money", "rupees", "5k", "half".
    Money,
    /// Something other than money that is sent, counted or given early: "photos", "notice".
    NonMonetary,

    /// Always flags: "OTP", "verification code".
    OneTimeCode,
    /// A secret whatever the context: "UPI PIN", "CVV".
    Credential,
    Code,
    /// "PIN" or "password", which is a secret only beside an `Account` or `Sms` term.
    AmbiguousSecret,
    /// Makes a code harmless: "dress", "postal", "gate".
    HarmlessQualifier,
    /// A number from 4 to 8, the length of a secret code.
    CodeLength,
    Digits,
    /// "Bank", "login".
    Account,
    /// The message that carries a code.
    Sms,
    /// "Received", "aaya".
    Arrived,
}
