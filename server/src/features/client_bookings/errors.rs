use crate::error::Refusal;

pub const BOOKING_REQUEST_ANSWERED: Refusal = Refusal::conflict(
    "booking_request_answered",
    "the request already has the other answer",
);
pub const BOOKING_REQUEST_PAST: Refusal =
    Refusal::conflict("booking_request_past", "the requested date has passed");
pub const OWN_PROFILE: Refusal = Refusal::forbidden("own_profile", "a user cannot request their own booking");
