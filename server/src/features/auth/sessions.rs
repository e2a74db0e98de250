use chrono::TimeDelta;
use uuid::Uuid;

use super::{errors::ACCOUNT_SUSPENDED, queries, types::SignInResult};
use crate::{
    domain::{Identifier, Language, cities::parse_time_zone},
    error::{ApiError, ApiResult},
    features::profiles,
    http::AuthenticatedUser,
    state::AppState,
};

const SESSION_LIFETIME: TimeDelta = TimeDelta::days(365);

/// Returns the id of the account that holds a verified `identifier`, creating a client account if none does.
pub async fn find_or_create_user(
    state: &AppState,
    identifier: &Identifier,
    language: Option<Language>,
) -> ApiResult<Uuid> {
    let user = queries::upsert_user(&state.pool, identifier, language, state.now()).await?;
    if user.is_suspended {
        return Err(ACCOUNT_SUSPENDED.into());
    }
    Ok(user.id)
}

pub async fn create_session(state: &AppState, user_id: Uuid) -> ApiResult<SignInResult> {
    let session_id = Uuid::new_v4();
    let expires_at = state.now() + SESSION_LIFETIME;
    queries::insert_session(&state.pool, session_id, user_id, expires_at).await?;
    Ok(SignInResult {
        token: state
            .token_keys
            .encode_token(session_id, expires_at)
            .map_err(ApiError::internal)?,
        user: profiles::queries::get_account(&state.pool, user_id).await?,
    })
}

/// Checks the token's signature and expiry, and that its session and account are still active.
pub async fn authenticate_token(state: &AppState, token: &str) -> ApiResult<AuthenticatedUser> {
    let session_id = state
        .token_keys
        .decode_session_id(token, state.now())
        .ok_or(ApiError::Unauthenticated)?;
    let user = queries::find_session_user(&state.pool, session_id)
        .await?
        .ok_or(ApiError::Unauthenticated)?;
    Ok(AuthenticatedUser {
        id: user.id,
        session_id,
        role: user.role,
        time_zone: parse_time_zone(&user.time_zone)?,
        currency: user.currency,
        language: user.language,
    })
}

#[derive(Clone, Copy, Debug)]
pub enum SessionScope {
    All,
    Only(Uuid),
    AllExcept(Uuid),
}

/// Ends the sessions of `user_id` that are in `scope`.
pub async fn revoke_sessions(state: &AppState, user_id: Uuid, scope: SessionScope) -> ApiResult<()> {
    let (only_id, except_id) = match scope {
        SessionScope::All => (None, None),
        SessionScope::Only(session_id) => (Some(session_id), None),
        SessionScope::AllExcept(session_id) => (None, Some(session_id)),
    };
    queries::delete_sessions(&state.pool, user_id, only_id, except_id).await?;
    Ok(())
}
