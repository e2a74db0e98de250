use crate::error::Refusal;

pub const THREAD_CLOSED: Refusal = Refusal::forbidden(
    "thread_closed",
    "a member has blocked the other, or the recipient's account is not active",
);
