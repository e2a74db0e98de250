use axum::{extract::State, http::StatusCode};

use super::{
    queries, service,
    types::{Verification, VerificationInput},
};
use crate::{
    error::ApiResult,
    http::{AuthenticatedUser, Json},
    state::AppState,
};

/// The user's latest request for each badge.
#[utoipa::path(get, path = "/me/verifications", responses((status = OK, body = Vec<Verification>)))]
pub async fn list_verifications(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<Vec<Verification>>> {
    Ok(Json(queries::list_verifications(&state.pool, user.id).await?))
}

/// Replaces the user's earlier request of that kind, so a retry is safe.
#[utoipa::path(post, path = "/me/verifications", responses((status = NO_CONTENT)))]
pub async fn submit_verification(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(input): Json<VerificationInput>,
) -> ApiResult<StatusCode> {
    service::submit_documents(&state, user.id, &input).await?;
    Ok(StatusCode::NO_CONTENT)
}
