use crate::error::Refusal;

pub const CLIENT_NOT_FOUND: Refusal =
    Refusal::invalid("client_not_found", "clientId is not one of the owner's clients")
        .on_field("entry.clientId");
pub const ENTRY_DATE_IN_FUTURE: Refusal = Refusal::invalid(
    "entry_date_in_future",
    "date is after today in the owner's time zone",
)
.on_field("entry.date");
pub const ENTRY_ALREADY_REVERSED: Refusal = Refusal::conflict(
    "entry_already_reversed",
    "reversesId names an entry that has a reversal",
);
pub const ENTRY_NOT_FOUND: Refusal =
    Refusal::invalid("entry_not_found", "reversesId is not one of the owner's entries");
pub const ENTRY_ID_TAKEN: Refusal = Refusal::conflict("invalid_input", "another entry has this id");
