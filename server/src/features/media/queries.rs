use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::{processing::ProcessedImage, types::MediaPurpose};

pub struct MediaAccess {
    pub purpose: MediaPurpose,
    pub content_type: String,
    pub is_owner_or_reader: bool,
}

pub struct NewMedia<'a> {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub purpose: MediaPurpose,
    pub image: &'a ProcessedImage,
    pub is_attached: bool,
    pub created_at: DateTime<Utc>,
}

pub async fn insert_media(executor: impl PgExecutor<'_>, media: NewMedia<'_>) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO media (id, owner_id, purpose, content_type, width, height, is_attached, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)",
        media.id,
        media.owner_id,
        media.purpose as _,
        media.image.content_type,
        media.image.width as i32,
        media.image.height as i32,
        media.is_attached,
        media.created_at,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn find_media_access(
    executor: impl PgExecutor<'_>,
    media_id: Uuid,
    user_id: Option<Uuid>,
) -> sqlx::Result<Option<MediaAccess>> {
    sqlx::query_as!(
        MediaAccess,
        r#"SELECT purpose AS "purpose: _", content_type,
                  (owner_id = $2 OR EXISTS (SELECT FROM media_readers WHERE media_id = $1 AND user_id = $2))
                      IS TRUE AS "is_owner_or_reader!"
           FROM media WHERE id = $1"#,
        media_id,
        user_id,
    )
    .fetch_optional(executor)
    .await
}

/// Returns those of `media_ids` that have this owner and purpose.
pub async fn mark_attached(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    purpose: MediaPurpose,
    media_ids: &[Uuid],
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "UPDATE media SET is_attached = true WHERE id = ANY($3) AND owner_id = $1 AND purpose = $2 RETURNING id",
        owner_id,
        purpose as _,
        media_ids,
    )
    .fetch_all(executor)
    .await
}

/// Lets `user_ids` read a private image.
pub async fn grant_read_access(
    executor: impl PgExecutor<'_>,
    media_id: Uuid,
    user_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO media_readers (media_id, user_id) SELECT $1, unnest($2::uuid[]) ON CONFLICT DO NOTHING",
        media_id,
        user_ids,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Deletes the rows, which ends access at once. `purge_media` then removes the files.
pub async fn delete_media(executor: impl PgExecutor<'_>, media_ids: &[Uuid]) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM media WHERE id = ANY($1)", media_ids)
        .execute(executor)
        .await?;
    Ok(())
}

pub async fn delete_unattached_media(
    executor: impl PgExecutor<'_>,
    created_before: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM media WHERE NOT is_attached AND created_at < $1",
        created_before
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Removes up to `limit` ids from the deletion queue. A rollback returns them to it.
pub async fn claim_queued_deletions(executor: impl PgExecutor<'_>, limit: i64) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "DELETE FROM media_deletion_queue
         WHERE media_id IN (SELECT media_id FROM media_deletion_queue LIMIT $1 FOR UPDATE SKIP LOCKED)
         RETURNING media_id",
        limit,
    )
    .fetch_all(executor)
    .await
}
