use axum::{extract::State, http::StatusCode};

use super::{
    codes,
    errors::IDENTIFIER_IN_USE,
    queries,
    sessions::{self, SessionScope},
    types::{CodePurpose, CodeReceipt, CodeRequest, CodeVerification, SignInMethods, SignInResult},
};
use crate::{
    domain::Identifier,
    error::{ApiResult, ConstraintExt},
    features::profiles::{self, types::Account},
    http::{AuthenticatedUser, ClientAddress, Json},
    state::AppState,
};

#[utoipa::path(get, path = "/auth/methods", responses((status = OK, body = SignInMethods)))]
pub async fn get_sign_in_methods(State(state): State<AppState>) -> Json<SignInMethods> {
    Json(SignInMethods {
        is_sms_available: state.adapters.sms_sender.is_some(),
    })
}

/// Sends a sign-in code. The answer is the same whether or not an account exists.
#[utoipa::path(post, path = "/auth/request", responses((status = OK, body = CodeReceipt)))]
pub async fn request_sign_in_code(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(input): Json<CodeRequest>,
) -> ApiResult<Json<CodeReceipt>> {
    let identifier = Identifier::parse(&input.identifier, input.country)?;
    let language = input.language.unwrap_or_default();
    Ok(Json(
        codes::issue_code(&state, CodePurpose::SignIn, &identifier, language, address).await?,
    ))
}

/// Exchanges a code for a token, creating the account on its first sign-in.
#[utoipa::path(post, path = "/auth/verify", responses((status = OK, body = SignInResult)))]
pub async fn verify_sign_in_code(
    State(state): State<AppState>,
    Json(input): Json<CodeVerification>,
) -> ApiResult<Json<SignInResult>> {
    let identifier = Identifier::parse(&input.identifier, None)?;
    codes::verify_code(&state, CodePurpose::SignIn, &identifier, &input.code).await?;
    let user_id = sessions::find_or_create_user(&state, &identifier, input.language).await?;
    Ok(Json(sessions::create_session(&state, user_id).await?))
}

#[utoipa::path(post, path = "/auth/sign-out", responses((status = NO_CONTENT)))]
pub async fn sign_out(State(state): State<AppState>, user: AuthenticatedUser) -> ApiResult<StatusCode> {
    sessions::revoke_sessions(&state, user.id, SessionScope::Only(user.session_id)).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(post, path = "/auth/sign-out-others", responses((status = NO_CONTENT)))]
pub async fn sign_out_other_devices(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<StatusCode> {
    sessions::revoke_sessions(&state, user.id, SessionScope::AllExcept(user.session_id)).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Sends a code to a phone number or e-mail address that the user wants on the account.
#[utoipa::path(post, path = "/me/contacts/request", responses((status = OK, body = CodeReceipt)))]
pub async fn request_contact_code(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    address: ClientAddress,
    Json(input): Json<CodeRequest>,
) -> ApiResult<Json<CodeReceipt>> {
    let identifier = Identifier::parse(&input.identifier, input.country)?;
    let language = input.language.unwrap_or(user.language);
    Ok(Json(
        codes::issue_code(&state, CodePurpose::AddContact, &identifier, language, address).await?,
    ))
}

/// Adds the confirmed identifier to the account, replacing the previous one of its kind.
#[utoipa::path(post, path = "/me/contacts/verify", responses((status = OK, body = Account)))]
pub async fn verify_contact_code(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(input): Json<CodeVerification>,
) -> ApiResult<Json<Account>> {
    let identifier = Identifier::parse(&input.identifier, None)?;
    codes::verify_code(&state, CodePurpose::AddContact, &identifier, &input.code).await?;
    queries::update_contact(&state.pool, user.id, &identifier)
        .await
        .on_constraint("users_phone_unique", IDENTIFIER_IN_USE)
        .on_constraint("users_email_unique", IDENTIFIER_IN_USE)?;
    Ok(Json(profiles::queries::get_account(&state.pool, user.id).await?))
}
