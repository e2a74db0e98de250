use chrono::{DateTime, NaiveDate, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::types::Availability;
use crate::http::AuthenticatedUser;

pub(super) async fn get_availability(
    executor: impl PgExecutor<'_>,
    user: &AuthenticatedUser,
    today: NaiveDate,
) -> sqlx::Result<Availability> {
    sqlx::query_as!(
        Availability,
        r#"SELECT
               ARRAY(SELECT day FROM availability WHERE user_id = $1 AND day >= $2 AND is_available ORDER BY day)
                   AS "available_dates!",
               ARRAY(SELECT day FROM availability WHERE user_id = $1 AND day >= $2 AND NOT is_available ORDER BY day)
                   AS "busy_dates!",
               ARRAY(SELECT DISTINCT day::date
                     FROM bookings, generate_series(
                         greatest(date_trunc('day', starts_at AT TIME ZONE $3), $2::date::timestamp),
                         ends_at AT TIME ZONE $3 - interval '1 microsecond',
                         interval '1 day') day
                     WHERE (owner_id = $1 OR crew_id = $1) AND status = 'confirmed'
                     ORDER BY 1) AS "booked_dates!""#,
        user.id,
        today,
        user.time_zone.name(),
    )
    .fetch_one(executor)
    .await
}

/// Returns the first day, from the user's today on, that is marked available and has no confirmed booking.
pub async fn find_next_free_date(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<NaiveDate>> {
    sqlx::query_scalar!(
        "SELECT day FROM availability JOIN users ON users.id = user_id
         WHERE user_id = $1 AND is_available AND day >= ($2::timestamptz AT TIME ZONE time_zone)::date
           AND NOT is_booked($1, day::timestamp AT TIME ZONE time_zone, (day + 1)::timestamp AT TIME ZONE time_zone)
         ORDER BY day LIMIT 1",
        user_id,
        now,
    )
    .fetch_optional(executor)
    .await
}

pub(super) async fn upsert_days(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    dates: &[NaiveDate],
    is_available: bool,
) -> sqlx::Result<()> {
    // The lock keeps a concurrent profile edit from changing the copied columns.
    sqlx::query!(
        "INSERT INTO availability (user_id, day, is_available, role_mask, city_id, lat, lng)
         SELECT id, day, $3, role_mask, city_id, lat, lng
         FROM (SELECT * FROM users WHERE id = $1 FOR KEY SHARE) profile,
              (SELECT DISTINCT unnest($2::date[]) AS day) days
         ORDER BY day
         ON CONFLICT (user_id, day) DO UPDATE SET is_available = $3",
        user_id,
        dates,
        is_available,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub(super) async fn delete_days(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    dates: &[NaiveDate],
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM availability WHERE user_id = $1 AND day = ANY ($2)",
        user_id,
        dates
    )
    .execute(executor)
    .await?;
    Ok(())
}
