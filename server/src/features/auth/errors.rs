use axum::http::StatusCode;

use crate::error::Refusal;

pub const WRONG_OR_EXPIRED_CODE: Refusal = Refusal::invalid(
    "wrong_or_expired_code",
    "the code is wrong, expired or already used",
);
pub const SMS_UNAVAILABLE: Refusal =
    Refusal::invalid("sms_unavailable", "this server has no SMS gateway").on_field("identifier");
pub const CODE_NOT_SENT: Refusal = Refusal::new(
    StatusCode::SERVICE_UNAVAILABLE,
    "code_not_sent",
    "the mail server or SMS gateway did not accept the code",
);
pub const ACCOUNT_SUSPENDED: Refusal = Refusal::forbidden("account_suspended", "the account is suspended");
pub const IDENTIFIER_IN_USE: Refusal = Refusal::conflict(
    "identifier_in_use",
    "another account has this phone number or e-mail address",
);
