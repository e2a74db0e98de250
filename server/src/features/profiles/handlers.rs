use axum::extract::State;

use super::{
    queries, service,
    types::{Account, PaymentDetails, PreferencesInput, ProfileInput},
};
use crate::{
    error::ApiResult,
    http::{AuthenticatedUser, Json},
    state::AppState,
};

#[utoipa::path(get, path = "/me", responses((status = OK, body = Account)))]
pub async fn get_account(State(state): State<AppState>, user: AuthenticatedUser) -> ApiResult<Json<Account>> {
    Ok(Json(queries::get_account(&state.pool, user.id).await?))
}

/// Sets up or replaces the profile. The role is chosen once.
#[utoipa::path(put, path = "/me/profile", responses((status = OK, body = Account)))]
pub async fn save_profile(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(input): Json<ProfileInput>,
) -> ApiResult<Json<Account>> {
    service::save_profile(&state, user.id, &input).await?;
    Ok(Json(queries::get_account(&state.pool, user.id).await?))
}

#[utoipa::path(patch, path = "/me/preferences", responses((status = OK, body = Account)))]
pub async fn update_preferences(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(input): Json<PreferencesInput>,
) -> ApiResult<Json<Account>> {
    queries::update_preferences(&state.pool, user.id, &input).await?;
    Ok(Json(queries::get_account(&state.pool, user.id).await?))
}

#[utoipa::path(put, path = "/me/payment-details", responses((status = OK, body = Account)))]
pub async fn save_payment_details(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(input): Json<PaymentDetails>,
) -> ApiResult<Json<Account>> {
    queries::update_payment_details(&state.pool, user.id, &input).await?;
    Ok(Json(queries::get_account(&state.pool, user.id).await?))
}
