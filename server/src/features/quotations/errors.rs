use crate::error::Refusal;

pub const CLIENT_NOT_FOUND: Refusal =
    Refusal::invalid("client_not_found", "clientId is not one of the owner's clients").on_field("clientId");
pub const CLIENT_LOCKED: Refusal =
    Refusal::conflict("quotation_client_locked", "clientId cannot change after sending").on_field("clientId");
pub const INSTALMENTS_MISMATCH: Refusal = Refusal::invalid(
    "instalments_mismatch",
    "the sum of instalments differs from the total",
)
.on_field("instalments");
pub const IMPORTED: Refusal = Refusal::conflict("quotation_imported", "an imported quotation is read-only");
pub const EXPIRED: Refusal = Refusal::conflict(
    "quotation_expired",
    "validUntil has passed in the owner's time zone",
);
pub const NOT_OPEN: Refusal = Refusal::conflict("quotation_not_open", "the quotation's status is not sent");
pub const NOT_ACCEPTED: Refusal =
    Refusal::conflict("quotation_not_accepted", "the quotation's status is not accepted");
pub const STALE_REVISION: Refusal = Refusal::conflict(
    "quotation_revised",
    "revision is not the quotation's current revision",
);
