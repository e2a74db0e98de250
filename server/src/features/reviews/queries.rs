use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::types::{Review, ReviewInput, ReviewParties};
use crate::domain::UserSummary;

pub(super) struct BookingSide {
    pub counterpart: Option<UserSummary>,
    pub is_reviewable: bool,
}

/// Returns `None` unless `user_id` is a side of the booking.
pub(super) async fn find_booking_side(
    executor: impl PgExecutor<'_>,
    booking_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<Option<BookingSide>> {
    sqlx::query_as!(
        BookingSide,
        r#"SELECT to_user_summary(counterpart) AS "counterpart?: UserSummary",
                  status = 'completed' AND source <> 'manual' AND counterpart.deleted_at IS NULL AS "is_reviewable!"
           FROM bookings
           LEFT JOIN users counterpart ON counterpart.id = CASE WHEN owner_id = $2 THEN crew_id ELSE owner_id END
           WHERE bookings.id = $1 AND $2 IN (owner_id, crew_id)"#,
        booking_id,
        user_id,
    )
    .fetch_optional(executor)
    .await
}

pub async fn list_booking_reviews(
    executor: impl PgExecutor<'_>,
    booking_id: Uuid,
) -> sqlx::Result<Vec<Review>> {
    sqlx::query_as!(
        Review,
        r#"SELECT reviews.id, to_user_summary(author) AS "author!: UserSummary", stars, text, reviews.created_at
           FROM reviews JOIN users author ON author.id = author_id
           WHERE booking_id = $1"#,
        booking_id,
    )
    .fetch_all(executor)
    .await
}

/// Lists the reviews that `subject_id` has received, newest first.
pub async fn list_received_reviews(
    executor: impl PgExecutor<'_>,
    subject_id: Uuid,
    before: Option<(DateTime<Utc>, Uuid)>,
    limit: i64,
) -> sqlx::Result<Vec<Review>> {
    let (before_time, before_id) = before.unzip();
    sqlx::query_as!(
        Review,
        r#"SELECT reviews.id, to_user_summary(author) AS "author!: UserSummary", stars, text, reviews.created_at
           FROM reviews JOIN users author ON author.id = author_id
           WHERE subject_id = $1 AND (reviews.created_at, reviews.id) < (coalesce($2::timestamptz, 'infinity'), $3)
           ORDER BY reviews.created_at DESC, reviews.id DESC
           LIMIT $4"#,
        subject_id,
        before_time,
        before_id,
        limit,
    )
    .fetch_all(executor)
    .await
}

/// Returns false if the id is taken or the author has already reviewed the booking.
pub(super) async fn insert_review(
    executor: impl PgExecutor<'_>,
    parties: ReviewParties,
    input: &ReviewInput,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO reviews (id, booking_id, author_id, subject_id, stars, text, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING",
        input.id,
        parties.booking_id,
        parties.author_id,
        parties.subject_id,
        input.stars,
        input.text,
        now,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}
