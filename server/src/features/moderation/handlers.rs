use axum::{extract::State, http::StatusCode};
use uuid::Uuid;

use super::{
    queries, service,
    types::{BlockedUser, ReportInput},
};
use crate::{
    error::{ApiError, ApiResult},
    http::{AuthenticatedUser, Json, Page, PageQuery, Path, Query},
    state::AppState,
};

#[utoipa::path(get, path = "/me/blocks", params(PageQuery), responses((status = OK, body = Page<BlockedUser>)))]
pub async fn list_blocked_users(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<BlockedUser>>> {
    let rows = queries::list_blocked_users(
        &state.pool,
        user.id,
        page.decode_cursor()?,
        page.get_fetch_limit(),
    )
    .await?;
    Ok(Json(page.build_page(rows, |row| (row.blocked_at, row.user.id))))
}

#[utoipa::path(put, path = "/me/blocks/{id}", responses((status = NO_CONTENT)))]
pub async fn block_user(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let is_blocked = queries::insert_block(&state.pool, user.id, id, state.now()).await?;
    is_blocked
        .then_some(StatusCode::NO_CONTENT)
        .ok_or(ApiError::NotFound)
}

#[utoipa::path(delete, path = "/me/blocks/{id}", responses((status = NO_CONTENT)))]
pub async fn unblock_user(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    queries::delete_block(&state.pool, user.id, id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// A user has one open report per target, so a retry is safe.
#[utoipa::path(post, path = "/reports", responses((status = NO_CONTENT)))]
pub async fn create_report(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(input): Json<ReportInput>,
) -> ApiResult<StatusCode> {
    service::create_report(&state, user.id, &input).await?;
    Ok(StatusCode::NO_CONTENT)
}
