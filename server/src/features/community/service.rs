//! Writes to posts. The `delete_` functions check no permission and accept a missing record; triggers
//! correct the counts.

use sqlx::PgConnection;
use uuid::Uuid;

pub use super::comments::queries::delete_comment;
use super::{
    errors::{NOT_CONTENT_AUTHOR, POST_EMPTY, POST_PHOTO_IN_USE},
    queries,
    types::PostInput,
};
use crate::{
    error::{ApiError, ApiResult, ConstraintExt},
    features::{
        media::{
            service::{attach_media, delete_media},
            types::MediaPurpose,
        },
        notifications::{NewNotification, NotificationCategory, NotificationTarget},
    },
    state::AppState,
    write_transaction::WriteTransaction,
};

/// Deletes the post with its photos, likes and comments.
pub async fn delete_post(connection: &mut PgConnection, id: Uuid) -> ApiResult<()> {
    let photo_ids = queries::delete_posts(connection, &[id]).await?;
    Ok(delete_media(connection, &photo_ids).await?)
}

/// Deletes the user's posts, likes and comments.
pub async fn delete_user_content(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    let ids = queries::lock_author_posts(connection, user_id).await?;
    let photo_ids = queries::delete_posts(connection, &ids).await?;
    queries::delete_likes_and_comments(connection, user_id).await?;
    Ok(delete_media(connection, &photo_ids).await?)
}

pub(super) async fn save_post(
    state: &AppState,
    author_id: Uuid,
    id: Uuid,
    input: &PostInput,
) -> ApiResult<()> {
    if input.text.is_empty() && input.photo_ids.is_empty() {
        return Err(POST_EMPTY.into());
    }
    let mut transaction = state.pool.begin().await?;
    if !queries::upsert_post(&mut transaction, author_id, id, &input.text, state.now()).await? {
        return Err(NOT_CONTENT_AUTHOR.into());
    }
    attach_media(
        &mut *transaction,
        author_id,
        MediaPurpose::Post,
        &input.photo_ids,
        "photoIds",
    )
    .await?;
    let mut removed_ids = queries::detach_photos(&mut transaction, id).await?;
    removed_ids.retain(|media_id| !input.photo_ids.contains(media_id));
    queries::insert_photos(&mut transaction, id, &input.photo_ids)
        .await
        .on_constraint("post_photos_media_unique", POST_PHOTO_IN_USE)?;
    delete_media(&mut *transaction, &removed_ids).await?;
    Ok(transaction.commit().await?)
}

/// A user's first like of a post notifies its author, without a push.
pub(super) async fn set_like(state: &AppState, user_id: Uuid, id: Uuid, is_liked: bool) -> ApiResult<()> {
    let mut transaction = WriteTransaction::begin(state).await?;
    let author_id = queries::lock_post(&mut transaction, user_id, id)
        .await?
        .ok_or(ApiError::NotFound)?;
    let is_first_like = is_liked && queries::insert_first_like(&mut transaction, id, user_id).await?;
    if !is_first_like {
        queries::update_like(&mut transaction, id, user_id, is_liked).await?;
    } else if author_id != user_id {
        let notification = build_notification(&mut transaction, "community.liked", id, user_id).await?;
        transaction.notify(author_id, notification.without_push());
    }
    transaction.commit().await
}

pub(super) async fn build_notification(
    connection: &mut PgConnection,
    kind: &'static str,
    post_id: Uuid,
    actor_id: Uuid,
) -> ApiResult<NewNotification> {
    let name = queries::get_user_name(connection, actor_id).await?;
    let target = NotificationTarget::Post { id: post_id };
    Ok(
        NewNotification::new(NotificationCategory::Community, kind, target)
            .with_text("name", name)
            .with_actor(actor_id),
    )
}
