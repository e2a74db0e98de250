use crate::error::Refusal;

/// Its details are a `ClashDetails`.
pub const BOOKING_CLASH: Refusal = Refusal::conflict(
    "booking_clash",
    "an event overlaps another booking; repeat the request with saveAnyway to override",
);
pub const ALREADY_BOOKED: Refusal = Refusal::conflict(
    "already_booked",
    "the crew member has a booking for this event already",
);
pub const BOOKING_NOT_CONFIRMED: Refusal =
    Refusal::conflict("booking_not_confirmed", "the booking is completed or cancelled");
pub const BOOKING_ENDED: Refusal = Refusal::conflict(
    "booking_ended",
    "a shared booking cannot be cancelled after its end",
);
pub const BOOKING_NOT_ENDED: Refusal = Refusal::conflict(
    "booking_not_ended",
    "a booking cannot be completed before its end",
);
pub const BOOKING_IN_PROJECT: Refusal = Refusal::conflict(
    "booking_in_project",
    "a project's event is changed through its project",
);
