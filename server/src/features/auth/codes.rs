//! One-time codes, for the app's sign-in and for every other feature that confirms an identifier.

use chrono::TimeDelta;
use hmac::{Hmac, Mac};
use rand::RngExt;
use sha2::Sha256;

use super::{
    errors::{CODE_NOT_SENT, SMS_UNAVAILABLE, WRONG_OR_EXPIRED_CODE},
    queries,
    types::{CodePurpose, CodeReceipt},
};
use crate::{
    domain::{Identifier, Language},
    error::{ApiError, ApiResult},
    http::ClientAddress,
    rate_limit::RateLimit,
    state::AppState,
    text::{convert_digits_to_ascii, remove_spacing},
};

const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const MAX_ATTEMPTS: i32 = 5;
const RESEND_LIMIT: RateLimit = RateLimit {
    name: "code_resend",
    max_requests: 1,
    window: TimeDelta::seconds(30),
};
const HOURLY_LIMIT: RateLimit = RateLimit {
    name: "code_per_identifier",
    max_requests: 5,
    window: TimeDelta::hours(1),
};

/// Sends a new code to `identifier`, replacing its previous one for `purpose`.
pub async fn issue_code(
    state: &AppState,
    purpose: CodePurpose,
    identifier: &Identifier,
    language: Language,
    address: ClientAddress,
) -> ApiResult<CodeReceipt> {
    check_request_limits(state, purpose, identifier, address).await?;

    let code = format!("{:06}", rand::rng().random_range(0..1_000_000));
    let code_hash = hash_code(state, identifier, &code)?;
    let expires_at = state.now() + CODE_LIFETIME;
    queries::replace_code(&state.pool, purpose, identifier, &code_hash, expires_at).await?;
    send_code(state, purpose, identifier, language, &code).await?;

    Ok(CodeReceipt {
        identifier: identifier.as_str().to_owned(),
        resend_after_seconds: RESEND_LIMIT.window.num_seconds(),
    })
}

/// Consumes the code, or counts a failed attempt. Call it before opening a transaction.
pub async fn verify_code(
    state: &AppState,
    purpose: CodePurpose,
    identifier: &Identifier,
    code: &str,
) -> ApiResult<()> {
    let code_hash = hash_code(state, identifier, &convert_digits_to_ascii(&remove_spacing(code)))?;
    let is_match = queries::attempt_code(
        &state.pool,
        purpose,
        identifier,
        &code_hash,
        MAX_ATTEMPTS,
        state.now(),
    )
    .await?;
    if is_match {
        Ok(())
    } else {
        Err(WRONG_OR_EXPIRED_CODE.into())
    }
}

/// Counts a code request. A caller that sends no code to an unknown identifier calls this instead of
/// `issue_code`, so that its answers do not reveal which identifiers exist.
pub async fn check_request_limits(
    state: &AppState,
    purpose: CodePurpose,
    identifier: &Identifier,
    ClientAddress(address): ClientAddress,
) -> ApiResult<()> {
    let address_limit = RateLimit {
        name: "code_per_address",
        max_requests: state.settings.code_requests_per_address,
        window: TimeDelta::hours(1),
    };
    address_limit.check(state, address).await?;
    // Before the hourly limit, so that an early resend does not use it up.
    RESEND_LIMIT
        .check(state, format!("{}:{}", purpose.as_str(), identifier.as_str()))
        .await?;
    HOURLY_LIMIT.check(state, identifier.as_str()).await
}

fn hash_code(state: &AppState, identifier: &Identifier, code: &str) -> ApiResult<Vec<u8>> {
    let mut mac = Hmac::<Sha256>::new_from_slice(state.settings.secret_key.as_bytes())
        .map_err(|error| ApiError::internal(error.to_string()))?;
    mac.update(format!("code:{}:{code}", identifier.as_str()).as_bytes());
    Ok(mac.finalize().into_bytes().to_vec())
}

async fn send_code(
    state: &AppState,
    purpose: CodePurpose,
    identifier: &Identifier,
    language: Language,
    code: &str,
) -> ApiResult<()> {
    let text_key = match purpose {
        CodePurpose::DeleteAccount => "auth.deletion_code_text",
        _ => "auth.code_text",
    };
    let text = language.translate_with(text_key, &[("code", code)]);
    let result = match identifier {
        Identifier::Phone(phone) => {
            state
                .adapters
                .sms_sender
                .as_ref()
                .ok_or(SMS_UNAVAILABLE)?
                .send(phone, &text)
                .await
        }
        Identifier::Email(address) => {
            let subject = language.translate("auth.code_subject");
            state.adapters.mailer.send(address, &subject, &text).await
        }
    };
    result.map_err(|error| {
        tracing::error!(%error, "could not send a one-time code");
        CODE_NOT_SENT.into()
    })
}
