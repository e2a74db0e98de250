use crate::error::Refusal;

pub const HIRE_SELF: Refusal = Refusal::invalid("hire_self", "recipientId is the sender's own id");
pub const HIRE_REQUEST_DUPLICATE: Refusal = Refusal::conflict(
    "hire_request_duplicate",
    "the recipient has an unanswered request from the sender for this event",
);
pub const HIRE_REQUEST_EXPIRED: Refusal =
    Refusal::conflict("hire_request_expired", "the event's date passed without a reply");
pub const HIRE_REQUEST_CLOSED: Refusal = Refusal::conflict(
    "hire_request_closed",
    "the request is already accepted, declined or cancelled",
);
