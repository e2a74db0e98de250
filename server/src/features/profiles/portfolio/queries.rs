use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::types::{PortfolioItem, PortfolioItemInput};

/// Returns the user's portfolio, newest first.
pub async fn list_portfolio(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<Vec<PortfolioItem>> {
    sqlx::query_as!(
        PortfolioItem,
        "SELECT id, media_id, caption FROM portfolio_items WHERE user_id = $1 ORDER BY created_at DESC, id DESC",
        user_id,
    )
    .fetch_all(executor)
    .await
}

pub(super) async fn count_items(executor: impl PgExecutor<'_>, user_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM portfolio_items WHERE user_id = $1"#,
        user_id
    )
    .fetch_one(executor)
    .await
}

/// Returns `None` if `item_id` belongs to another user or has another photo.
pub(super) async fn upsert_item(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    item_id: Uuid,
    input: &PortfolioItemInput,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<PortfolioItem>> {
    sqlx::query_as!(
        PortfolioItem,
        "INSERT INTO portfolio_items AS stored (id, user_id, media_id, caption, created_at)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (id) DO UPDATE SET caption = $4 WHERE stored.user_id = $2 AND stored.media_id = $3
         RETURNING id, media_id, caption",
        item_id,
        user_id,
        input.media_id,
        input.caption,
        now,
    )
    .fetch_optional(executor)
    .await
}

/// Deletes the item's photo, which cascades to the item.
pub(super) async fn delete_item(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    item_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM media WHERE id = (SELECT media_id FROM portfolio_items WHERE id = $2 AND user_id = $1)",
        user_id,
        item_id,
    )
    .execute(executor)
    .await?;
    Ok(())
}
