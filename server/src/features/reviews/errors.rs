use crate::error::Refusal;

pub const BOOKING_NOT_REVIEWABLE: Refusal = Refusal::conflict(
    "booking_not_reviewable",
    "only a completed booking with another party can be reviewed",
);
pub const BOOKING_ALREADY_REVIEWED: Refusal = Refusal::conflict(
    "booking_already_reviewed",
    "the user has already reviewed this booking",
);
