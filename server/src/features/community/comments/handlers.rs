use axum::{extract::State, http::StatusCode};
use chrono::TimeDelta;
use uuid::Uuid;

use super::{
    queries,
    types::{NewPostComment, PostComment, PostCommentEdit},
};
use crate::{
    error::{ApiError, ApiResult},
    features::community::{errors::NOT_CONTENT_AUTHOR, queries::lock_post, service::build_notification},
    http::{AuthenticatedUser, Json, Page, PageQuery, Path, ProfileUser, Query},
    rate_limit::RateLimit,
    state::AppState,
    write_transaction::WriteTransaction,
};

const NEW_COMMENTS: RateLimit = RateLimit {
    name: "new_comments",
    max_requests: 120,
    window: TimeDelta::hours(1),
};

/// Lists a post's comments, newest first.
#[utoipa::path(
    get, path = "/posts/{id}/comments", params(PageQuery), responses((status = OK, body = Page<PostComment>))
)]
pub async fn list_comments(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<PostComment>>> {
    let cursor = page.decode_cursor()?;
    let comments = queries::list_comments(&state.pool, user.id, id, cursor, page.get_fetch_limit()).await?;
    Ok(Json(page.build_page(comments, |comment| {
        (comment.created_at, comment.id)
    })))
}

#[utoipa::path(post, path = "/posts/{id}/comments", responses((status = NO_CONTENT)))]
pub async fn create_comment(
    State(state): State<AppState>,
    ProfileUser(user): ProfileUser,
    Path(id): Path<Uuid>,
    Json(input): Json<NewPostComment>,
) -> ApiResult<StatusCode> {
    NEW_COMMENTS.check(&state, user.id).await?;
    let mut transaction = WriteTransaction::begin(&state).await?;
    let post_author_id = lock_post(&mut transaction, user.id, id)
        .await?
        .ok_or(ApiError::NotFound)?;
    let is_new = queries::insert_comment(&mut transaction, user.id, id, &input, state.now()).await?;
    if is_new && post_author_id != user.id {
        // The notification omits the text, which would otherwise outlive the comment's removal.
        let notification = build_notification(&mut transaction, "community.commented", id, user.id).await?;
        transaction.notify(post_author_id, notification);
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(put, path = "/comments/{id}", responses((status = NO_CONTENT)))]
pub async fn edit_comment(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(input): Json<PostCommentEdit>,
) -> ApiResult<StatusCode> {
    if !queries::update_comment(&state.pool, user.id, id, &input.text, state.now()).await? {
        return Err(ApiError::NotFound);
    }
    Ok(StatusCode::NO_CONTENT)
}

/// The comment's author and the post's author can delete it.
#[utoipa::path(delete, path = "/comments/{id}", responses((status = NO_CONTENT)))]
pub async fn delete_comment(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut connection = state.pool.acquire().await?;
    match queries::can_delete_comment(&mut connection, user.id, id).await? {
        Some(true) => queries::delete_comment(&mut connection, id).await?,
        Some(false) => return Err(NOT_CONTENT_AUTHOR.into()),
        None => {}
    }
    Ok(StatusCode::NO_CONTENT)
}
