use crate::error::Refusal;

pub const AGREEMENT_FROZEN: Refusal = Refusal::conflict(
    "agreement_frozen",
    "only a draft that was not imported can be edited",
);
pub const AGREEMENT_SIGNED: Refusal =
    Refusal::conflict("agreement_signed", "the agreement is already signed");
pub const AGREEMENT_IMPORTED: Refusal =
    Refusal::conflict("agreement_imported", "an imported agreement is read-only");
pub const AGREEMENT_CHANGED: Refusal =
    Refusal::conflict("agreement_changed", "the agreement was edited after updatedAt");
pub const UNFILLED_PLACEHOLDERS: Refusal = Refusal::conflict(
    "unfilled_placeholders",
    "every placeholder needs a value in fieldValues",
);
pub const AGREEMENT_TOO_LONG: Refusal =
    Refusal::invalid("agreement_too_long", "the filled body exceeds 50,000 characters");
pub const UNKNOWN_PARTY: Refusal =
    Refusal::invalid("unknown_agreement_party", "clientId is not a client of the user").on_field("clientId");
pub const EMPTY_SIGNATURE: Refusal =
    Refusal::invalid("empty_signature", "signature has no stroke").on_field("signature");
pub const TOO_MANY_TEMPLATES: Refusal = Refusal::conflict(
    "too_many_templates",
    "a user can have at most 50 agreement templates",
);
