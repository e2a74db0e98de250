use axum::extract::State;
use uuid::Uuid;

use super::{
    queries::{messages, threads},
    service,
    types::{MessagePage, MessageRange, Thread, ThreadFilter, ThreadInput, UnreadThreadCount},
};
use crate::{
    error::{ApiError, ApiResult},
    http::{AuthenticatedUser, Json, Page, PageQuery, Path, Query},
    limits::DEFAULT_PAGE_SIZE,
    state::AppState,
    text::build_contains_pattern,
};

/// Lists the threads that have messages, newest first.
#[utoipa::path(
    get, path = "/threads", params(ThreadFilter, PageQuery), responses((status = OK, body = Page<Thread>))
)]
pub async fn list_threads(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Query(filter): Query<ThreadFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Thread>>> {
    let pattern = filter.search.as_deref().map(build_contains_pattern);
    let keys = threads::list_thread_keys(
        &state.pool,
        user.id,
        pattern,
        page.decode_cursor()?,
        page.get_fetch_limit(),
    )
    .await?;
    let id_page = page.build_page(keys, |&key| key).map(|(_, id)| id);
    Ok(Json(Page {
        items: threads::load_threads(&state.pool, user.id, &id_page.items).await?,
        next_cursor: id_page.next_cursor,
    }))
}

/// Returns the thread with that user about that subject, and creates it if there is none.
#[utoipa::path(post, path = "/threads", responses((status = OK, body = Thread)))]
pub async fn open_thread(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(input): Json<ThreadInput>,
) -> ApiResult<Json<Thread>> {
    let thread_id = service::find_or_create_thread(&state, user.id, &input).await?;
    get_thread(State(state), user, Path(thread_id)).await
}

#[utoipa::path(get, path = "/threads/{id}", responses((status = OK, body = Thread)))]
pub async fn get_thread(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Thread>> {
    let thread = threads::load_threads(&state.pool, user.id, &[id]).await?.pop();
    thread.map(Json).ok_or(ApiError::NotFound)
}

#[utoipa::path(get, path = "/threads/unread-count", responses((status = OK, body = UnreadThreadCount)))]
pub async fn count_unread_threads(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<UnreadThreadCount>> {
    let count = threads::count_unread_threads(&state.pool, user.id).await?;
    Ok(Json(UnreadThreadCount { count }))
}

#[utoipa::path(
    get, path = "/threads/{id}/messages", params(MessageRange), responses((status = OK, body = MessagePage))
)]
pub async fn list_messages(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Query(range): Query<MessageRange>,
) -> ApiResult<Json<MessagePage>> {
    let last_sequence = threads::find_last_sequence(&state.pool, user.id, id)
        .await?
        .ok_or(ApiError::NotFound)?;

    // Sequences have no gaps, so a page is a range of them and costs the same in a thread of any length.
    let limit = range.limit.unwrap_or(DEFAULT_PAGE_SIZE);
    let newest = range
        .before
        .map_or(last_sequence, |before| before.clamp(1, last_sequence + 1) - 1);
    let after = range.after.unwrap_or(newest - limit).clamp(0, last_sequence);
    let items = messages::list_messages(&state.pool, id, after + 1, newest.min(after + limit)).await?;
    Ok(Json(MessagePage { items, last_sequence }))
}
