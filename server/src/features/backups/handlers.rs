use axum::{
    body::{Body, HttpBody},
    extract::State,
    http::{StatusCode, header},
    response::{IntoResponse, Response},
};
use chrono::TimeDelta;
use futures_util::{StreamExt, stream};
use uuid::Uuid;

use super::{
    errors::BACKUP_TOO_LARGE,
    files, service,
    types::{RestorePreview, RestoreStatus},
};
use crate::{
    error::{ApiError, ApiResult},
    http::{Json, Path, ProfileUser},
    limits::MAX_BACKUP_BYTES,
    rate_limit::RateLimit,
    state::AppState,
};

const BACKUP_REQUESTS: RateLimit = RateLimit {
    name: "backup_requests",
    max_requests: 60,
    window: TimeDelta::hours(1),
};

#[utoipa::path(get, path = "/backup", responses((status = OK, content_type = "application/gzip")))]
pub async fn download_backup(
    State(state): State<AppState>,
    ProfileUser(user): ProfileUser,
) -> ApiResult<Response> {
    BACKUP_REQUESTS.check(&state, user.id).await?;
    let file = service::create_backup(&state, user.id).await?;
    let chunks = stream::iter(0..file.chunk_count).then(move |position| {
        let pool = state.pool.clone();
        async move { file.read_chunk(&pool, position).await }
    });
    let headers = [
        (header::CONTENT_TYPE, "application/gzip"),
        (header::CACHE_CONTROL, "no-store"),
    ];
    Ok((headers, Body::from_stream(chunks)).into_response())
}

#[utoipa::path(get, path = "/restore-status", responses((status = OK, body = RestoreStatus)))]
pub async fn get_restore_status(
    State(state): State<AppState>,
    ProfileUser(user): ProfileUser,
) -> ApiResult<Json<RestoreStatus>> {
    let undo = files::find_undo_snapshot(&state.pool, user.id, state.now()).await?;
    Ok(Json(RestoreStatus { undo }))
}

/// Stores and validates the backup in the request body. No record changes.
#[utoipa::path(
    post,
    path = "/restore-files",
    request_body(content_type = "application/gzip"),
    responses((status = OK, body = RestorePreview)),
)]
pub async fn upload_backup(
    State(state): State<AppState>,
    ProfileUser(user): ProfileUser,
    body: Body,
) -> ApiResult<Json<RestorePreview>> {
    if body.size_hint().lower() > MAX_BACKUP_BYTES as u64 {
        return Err(BACKUP_TOO_LARGE.into());
    }
    BACKUP_REQUESTS.check(&state, user.id).await?;
    let file_id = service::store_upload(&state, user.id, body).await?;
    Ok(Json(service::preview_restore(&state, user.id, file_id).await?))
}

#[utoipa::path(get, path = "/restore-files/{id}/preview", responses((status = OK, body = RestorePreview)))]
pub async fn preview_restore(
    State(state): State<AppState>,
    ProfileUser(user): ProfileUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<RestorePreview>> {
    BACKUP_REQUESTS.check(&state, user.id).await?;
    Ok(Json(service::preview_restore(&state, user.id, id).await?))
}

/// Restores an upload or the undo snapshot, and saves a new snapshot.
#[utoipa::path(post, path = "/restore-files/{id}/restore", responses((status = NO_CONTENT)))]
pub async fn restore_backup(
    State(state): State<AppState>,
    ProfileUser(user): ProfileUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    BACKUP_REQUESTS.check(&state, user.id).await?;
    // A task, so that a long restore finishes even if the client's request times out.
    let task = tokio::spawn(service::restore_backup(state, user.id, id));
    task.await.map_err(ApiError::internal)??;
    Ok(StatusCode::NO_CONTENT)
}
