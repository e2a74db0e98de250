use axum::extract::State;

use super::{
    pull::pull_changes,
    push::push_operations,
    queries,
    types::{SyncRequest, SyncResponse},
};
use crate::{
    error::ApiResult,
    http::{AuthenticatedUser, Json},
    state::AppState,
};

/// Applies the operations in order, then returns one page of the changes after the cursor.
#[utoipa::path(post, path = "/sync", responses((status = OK, body = SyncResponse)))]
pub async fn sync_device(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(request): Json<SyncRequest>,
) -> ApiResult<Json<SyncResponse>> {
    let epoch = queries::find_or_create_epoch(&state.pool, user.id).await?;
    let is_stale = request.epoch.is_some_and(|device_epoch| device_epoch != epoch);
    let (operations, cursor) = if is_stale {
        (Vec::new(), 0)
    } else {
        (request.operations, request.cursor)
    };

    let results = push_operations(&state, &user, operations).await?;
    let page = pull_changes(&mut *state.pool.acquire().await?, user.id, cursor).await?;
    Ok(Json(SyncResponse {
        epoch,
        results,
        records: page.records,
        tombstones: page.tombstones,
        cursor: page.cursor,
        remaining_count: page.remaining_count,
        server_time: state.now(),
    }))
}
