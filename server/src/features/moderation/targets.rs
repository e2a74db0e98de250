//! Copies what a report is about.

use sqlx::PgPool;
use uuid::Uuid;

use super::types::ReportTargetType;

pub struct TargetCopy {
    pub author_id: Uuid,
    pub text: String,
    pub media_ids: Vec<Uuid>,
}

/// Returns `None` if the target does not exist, or is a message in another user's thread.
pub async fn copy_target(
    pool: &PgPool,
    reporter_id: Uuid,
    target_type: ReportTargetType,
    id: Uuid,
) -> sqlx::Result<Option<TargetCopy>> {
    match target_type {
        ReportTargetType::Profile => copy_profile(pool, id).await,
        ReportTargetType::Message => copy_message(pool, reporter_id, id).await,
        ReportTargetType::Listing => copy_listing(pool, id).await,
        ReportTargetType::Post => copy_post(pool, id).await,
        ReportTargetType::Comment => copy_comment(pool, id).await,
        ReportTargetType::ListingReview => copy_listing_review(pool, id).await,
        ReportTargetType::Job => copy_job(pool, id).await,
        ReportTargetType::Review => copy_review(pool, id).await,
    }
}

async fn copy_profile(pool: &PgPool, id: Uuid) -> sqlx::Result<Option<TargetCopy>> {
    sqlx::query_as!(
        TargetCopy,
        r#"SELECT id AS author_id, concat_ws(E'\n', name, nullif(bio, '')) AS "text!",
                  array_remove(logo_id || ARRAY(SELECT media_id FROM portfolio_items WHERE user_id = $1
                                                ORDER BY created_at DESC), NULL) AS "media_ids!"
           FROM users WHERE id = $1 AND deleted_at IS NULL"#,
        id,
    )
    .fetch_optional(pool)
    .await
}

async fn copy_message(pool: &PgPool, reporter_id: Uuid, id: Uuid) -> sqlx::Result<Option<TargetCopy>> {
    sqlx::query_as!(
        TargetCopy,
        r#"SELECT sender_id AS author_id, text, array_remove(ARRAY[photo_id], NULL) AS "media_ids!"
           FROM messages JOIN threads ON threads.id = thread_id
           WHERE messages.id = $2 AND $1 IN (first_user_id, second_user_id)"#,
        reporter_id,
        id,
    )
    .fetch_optional(pool)
    .await
}

async fn copy_listing(pool: &PgPool, id: Uuid) -> sqlx::Result<Option<TargetCopy>> {
    sqlx::query_as!(
        TargetCopy,
        r#"SELECT seller_id AS author_id,
                  concat_ws(E'\n', title, price || ' ' || currency, nullif(description, ''), preview_url) AS "text!",
                  ARRAY(SELECT media_id FROM listing_photos WHERE listing_id = $1 ORDER BY position) AS "media_ids!"
           FROM listings WHERE id = $1"#,
        id,
    )
    .fetch_optional(pool)
    .await
}

async fn copy_post(pool: &PgPool, id: Uuid) -> sqlx::Result<Option<TargetCopy>> {
    sqlx::query_as!(
        TargetCopy,
        r#"SELECT author_id, text,
                  ARRAY(SELECT media_id FROM post_photos WHERE post_id = $1 ORDER BY position) AS "media_ids!"
           FROM posts WHERE id = $1"#,
        id,
    )
    .fetch_optional(pool)
    .await
}

async fn copy_comment(pool: &PgPool, id: Uuid) -> sqlx::Result<Option<TargetCopy>> {
    sqlx::query_as!(
        TargetCopy,
        r#"SELECT author_id, text, ARRAY[]::uuid[] AS "media_ids!" FROM post_comments WHERE id = $1"#,
        id,
    )
    .fetch_optional(pool)
    .await
}

async fn copy_listing_review(pool: &PgPool, id: Uuid) -> sqlx::Result<Option<TargetCopy>> {
    sqlx::query_as!(
        TargetCopy,
        r#"SELECT author_id, concat_ws(E'\n', listing_title, stars || '/5', text) AS "text!",
                  ARRAY[]::uuid[] AS "media_ids!"
           FROM listing_reviews WHERE id = $1"#,
        id,
    )
    .fetch_optional(pool)
    .await
}

async fn copy_job(pool: &PgPool, id: Uuid) -> sqlx::Result<Option<TargetCopy>> {
    sqlx::query_as!(
        TargetCopy,
        r#"SELECT studio_id AS author_id,
                  concat_ws(E'\n', title, pay || ' ' || currency, nullif(description, '')) AS "text!",
                  ARRAY[]::uuid[] AS "media_ids!"
           FROM jobs WHERE id = $1"#,
        id,
    )
    .fetch_optional(pool)
    .await
}

async fn copy_review(pool: &PgPool, id: Uuid) -> sqlx::Result<Option<TargetCopy>> {
    sqlx::query_as!(
        TargetCopy,
        r#"SELECT author_id, concat_ws(E'\n', stars || '/5', text) AS "text!", ARRAY[]::uuid[] AS "media_ids!"
           FROM reviews WHERE id = $1"#,
        id,
    )
    .fetch_optional(pool)
    .await
}
