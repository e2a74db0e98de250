use axum::{extract::State, http::StatusCode};
use uuid::Uuid;

use super::{
    queries,
    types::{Notification, UnreadNotificationCount},
};
use crate::{
    error::ApiResult,
    http::{AuthenticatedUser, Json, Page, PageQuery, Path, Query},
    state::AppState,
};

/// Newest first.
#[utoipa::path(get, path = "/notifications", params(PageQuery), responses((status = OK, body = Page<Notification>)))]
pub async fn list_notifications(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Notification>>> {
    let (before_id, limit) = (page.decode_cursor()?, page.get_fetch_limit());
    let rows = queries::list_notifications(&state.pool, user.id, user.language, before_id, limit).await?;
    Ok(Json(page.build_page(rows, |notification| notification.id)))
}

#[utoipa::path(get, path = "/notifications/unread-count", responses((status = OK, body = UnreadNotificationCount)))]
pub async fn count_unread_notifications(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<UnreadNotificationCount>> {
    Ok(Json(UnreadNotificationCount {
        count: queries::count_unread(&state.pool, user.id).await?,
    }))
}

#[utoipa::path(post, path = "/notifications/read", responses((status = NO_CONTENT)))]
pub async fn mark_all_read(State(state): State<AppState>, user: AuthenticatedUser) -> ApiResult<StatusCode> {
    queries::mark_read(&state.pool, user.id, None, state.now()).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(post, path = "/notifications/{id}/read", responses((status = NO_CONTENT)))]
pub async fn mark_read(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    queries::mark_read(&state.pool, user.id, Some(id), state.now()).await?;
    Ok(StatusCode::NO_CONTENT)
}
