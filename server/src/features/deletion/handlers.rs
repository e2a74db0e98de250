use axum::{extract::State, http::StatusCode};

use super::{queries, service};
use crate::{
    domain::Identifier,
    error::{ApiError, ApiResult},
    features::auth::{
        codes,
        types::{CodePurpose, CodeReceipt, CodeRequest, CodeVerification},
    },
    http::{AuthenticatedUser, ClientAddress, Json},
    state::AppState,
};

/// Sends a deletion code to the account's own phone number or e-mail address.
#[utoipa::path(post, path = "/me/deletion/request", responses((status = OK, body = CodeReceipt)))]
pub async fn request_deletion_code(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    address: ClientAddress,
    Json(input): Json<CodeRequest>,
) -> ApiResult<Json<CodeReceipt>> {
    let identifier = parse_own_identifier(&state, &user, &input.identifier).await?;
    let language = input.language.unwrap_or(user.language);
    Ok(Json(
        codes::issue_code(&state, CodePurpose::DeleteAccount, &identifier, language, address).await?,
    ))
}

/// Deletes the account permanently.
#[utoipa::path(post, path = "/me/deletion/confirm", responses((status = NO_CONTENT)))]
pub async fn confirm_account_deletion(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(input): Json<CodeVerification>,
) -> ApiResult<StatusCode> {
    let identifier = parse_own_identifier(&state, &user, &input.identifier).await?;
    codes::verify_code(&state, CodePurpose::DeleteAccount, &identifier, &input.code).await?;
    service::delete_account(&state, user.id).await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn parse_own_identifier(
    state: &AppState,
    user: &AuthenticatedUser,
    input: &str,
) -> ApiResult<Identifier> {
    let identifier = Identifier::parse(input, None)?;
    if queries::find_user_id(&state.pool, &identifier).await? == Some(user.id) {
        Ok(identifier)
    } else {
        Err(ApiError::invalid_field("identifier", "invalid"))
    }
}
