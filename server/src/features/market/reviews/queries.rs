use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::types::{ListingReview, ListingReviewInput};
use crate::{domain::UserSummary, error::ApiResult};

/// Includes reviews by blocked users, so that the list agrees with the rating.
pub(super) async fn list_reviews(
    executor: impl PgExecutor<'_>,
    seller_id: Uuid,
    cursor: Option<(DateTime<Utc>, Uuid)>,
    limit: i64,
) -> sqlx::Result<Vec<ListingReview>> {
    let (before_time, before_id) = cursor.unzip();
    sqlx::query_as!(
        ListingReview,
        r#"SELECT review.id, listing_title, to_user_summary(author) AS "author!: UserSummary", stars, text,
                  review.created_at
           FROM listing_reviews AS review JOIN users AS author ON author.id = author_id
           WHERE seller_id = $1 AND is_author_visible($1, NULL)
             AND (review.created_at, review.id) < (coalesce($2::timestamptz, 'infinity'), $3)
           ORDER BY review.created_at DESC, review.id DESC LIMIT $4"#,
        seller_id,
        before_time,
        before_id,
        limit,
    )
    .fetch_all(executor)
    .await
}

pub(super) async fn has_discussed_listing(
    connection: &mut PgConnection,
    listing_id: Uuid,
    buyer_id: Uuid,
    seller_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT has_discussed_listing($1, $2, $3) AS "is_discussed!""#,
        listing_id,
        buyer_id,
        seller_id
    )
    .fetch_one(connection)
    .await
}

/// Returns false if a review with `input.id` is already stored.
pub(super) async fn insert_review(
    connection: &mut PgConnection,
    listing_id: Uuid,
    author_id: Uuid,
    input: &ListingReviewInput,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO listing_reviews (id, listing_id, listing_title, seller_id, author_id, stars, text, created_at)
         SELECT $1, id, title, seller_id, $3, $4, $5, $6 FROM listings WHERE id = $2
         ON CONFLICT (id) DO NOTHING",
        input.id,
        listing_id,
        author_id,
        input.stars,
        input.text,
        now,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// A trigger removes the review from the seller's rating.
pub async fn delete_listing_review(connection: &mut PgConnection, id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM listing_reviews WHERE id = $1", id)
        .execute(connection)
        .await?;
    Ok(())
}
