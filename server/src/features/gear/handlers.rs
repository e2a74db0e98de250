use axum::{extract::State, http::StatusCode};
use uuid::Uuid;

use super::{
    queries, service,
    types::{Gear, GearInput},
};
use crate::{
    error::ApiResult,
    http::{AuthenticatedUser, Json, Path},
    state::AppState,
};

#[utoipa::path(get, path = "/me/gear", responses((status = OK, body = Vec<Gear>)))]
pub async fn list_gear(State(state): State<AppState>, user: AuthenticatedUser) -> ApiResult<Json<Vec<Gear>>> {
    Ok(Json(queries::list_gear(&state.pool, user.id).await?))
}

/// Creates or replaces an item. The client chooses the id, so a retry is safe.
#[utoipa::path(put, path = "/me/gear/{id}", responses((status = OK, body = Gear)))]
pub async fn save_gear(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(input): Json<GearInput>,
) -> ApiResult<Json<Gear>> {
    Ok(Json(service::save_gear(&state, &user, id, &input).await?))
}

#[utoipa::path(delete, path = "/me/gear/{id}", responses((status = NO_CONTENT)))]
pub async fn delete_gear(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    service::delete_gear(&state, user.id, id).await?;
    Ok(StatusCode::NO_CONTENT)
}
