use axum::{extract::State, http::StatusCode};
use chrono::TimeDelta;
use uuid::Uuid;

use super::{
    errors::NOT_CONTENT_AUTHOR,
    queries, service,
    types::{Post, PostInput, PostLikeInput},
};
use crate::{
    error::{ApiError, ApiResult},
    http::{AuthenticatedUser, Json, Page, PageQuery, Path, ProfileUser, Query},
    rate_limit::RateLimit,
    state::AppState,
};

const POST_SAVES: RateLimit = RateLimit {
    name: "post_saves",
    max_requests: 60,
    window: TimeDelta::hours(1),
};

/// Lists everyone's posts, newest first.
#[utoipa::path(get, path = "/posts", params(PageQuery), responses((status = OK, body = Page<Post>)))]
pub async fn list_posts(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Post>>> {
    let cursor = page.decode_cursor()?;
    let mut connection = state.pool.acquire().await?;
    let ids = queries::list_feed_ids(&mut *connection, user.id, cursor, page.get_fetch_limit()).await?;
    let posts = queries::load_posts(&mut *connection, user.id, &ids).await?;
    Ok(Json(page.build_page(posts, |post| (post.created_at, post.id))))
}

#[utoipa::path(get, path = "/posts/{id}", responses((status = OK, body = Post)))]
pub async fn get_post(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Post>> {
    let post = queries::load_posts(&state.pool, user.id, &[id]).await?.pop();
    Ok(Json(post.ok_or(ApiError::NotFound)?))
}

/// Creates or replaces a post. The client chooses the id, so a retry is safe.
#[utoipa::path(put, path = "/posts/{id}", responses((status = NO_CONTENT)))]
pub async fn save_post(
    State(state): State<AppState>,
    ProfileUser(user): ProfileUser,
    Path(id): Path<Uuid>,
    Json(input): Json<PostInput>,
) -> ApiResult<StatusCode> {
    POST_SAVES.check(&state, user.id).await?;
    service::save_post(&state, user.id, id, &input).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(delete, path = "/posts/{id}", responses((status = NO_CONTENT)))]
pub async fn delete_post(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    if let Some(author_id) = queries::lock_post(&mut transaction, user.id, id).await? {
        if author_id != user.id {
            return Err(NOT_CONTENT_AUTHOR.into());
        }
        service::delete_post(&mut transaction, id).await?;
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(put, path = "/posts/{id}/like", responses((status = NO_CONTENT)))]
pub async fn set_post_like(
    State(state): State<AppState>,
    ProfileUser(user): ProfileUser,
    Path(id): Path<Uuid>,
    Json(input): Json<PostLikeInput>,
) -> ApiResult<StatusCode> {
    service::set_like(&state, user.id, id, input.is_liked).await?;
    Ok(StatusCode::NO_CONTENT)
}
