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
    /// Makes a demand even of a negation or a question: "unless", "warna", "kab".
    Condition,

    /// Money paid before work: "advance", "token money", "bayana".
    Advance,
    /// A phrase that asks for an advance by itself: "token bhejo", "half now".
    AdvanceRequest,
    /// "In advance", which is about money only if money is named.
    InAdvance,
    /// Puts the payment before the work: "first", "pehle", "to reserve".
    Precondition,
    /// Pressure, or a deal that is still to come: "today", "slot", "lens".
    Inducement,
    /// Work that is already done: "pending", "last week", "pichle".
    Debt,
    /// Sending goods, which a fraudulent seller promises after payment: "courier".
    Shipping,
    /// The second word of "advance payment".
    Payment,
    /// A verb of paying or a payment service: "pay", "JazzCash".
    Pay,
    /// "Money", "rupees", "5k".
    Money,
    /// "5000" or "half", which is money only if something is sent or paid.
    Quantity,
    /// Something other than money that is sent, counted or given early: "photos", "notice".
    NonMonetary,

    /// Always flags: "OTP", "verification code".
    OneTimeCode,
    /// A secret whatever the context: "UPI PIN", "CVV".
    Credential,
    Code,
    /// "PIN" or "password", which is a secret only beside an account or a message.
    AmbiguousSecret,
    /// Makes a code or token harmless: "dress", "postal", "gate".
    HarmlessQualifier,
    /// A number from 4 to 8, the length of a secret code.
    CodeLength,
    Digits,
    /// The word "number".
    NumberWord,
    /// "Bank", "login".
    Account,
    /// The message that carries a code.
    Sms,
    /// A message that may also be an ordinary one.
    Message,
    /// "Received", "aaya".
    Arrived,
}
