use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::types::{HireDirection, HireRequest, HireRequestInput, HireRequestStatus};
use crate::{domain::UserSummary, features::bookings::Event, http::AuthenticatedUser};

/// Returns the requests of `ids`, newest first, with their status at `now`.
pub async fn load_requests(
    executor: impl PgExecutor<'_>,
    ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<HireRequest>> {
    sqlx::query_as!(
        HireRequest,
        r#"SELECT request.id, to_user_summary(sender) AS "sender!: UserSummary",
                  to_user_summary(recipient) AS "recipient!: UserSummary",
                  ROW(event_name, event_date, start_time, end_time, venue)::event_details AS "event!: Event",
                  request.time_zone, project_event_id, request.role AS "role: _", fee,
                  request.currency AS "currency: _", message, booking_id, request.created_at,
                  CASE WHEN status = 'sent' AND expires_at <= $2 THEN 'expired' ELSE status END AS "status!: _"
           FROM hire_requests request
           JOIN users sender ON sender.id = sender_id
           JOIN users recipient ON recipient.id = recipient_id
           WHERE request.id = ANY ($1)
           ORDER BY request.created_at DESC, request.id DESC"#,
        ids,
        now,
    )
    .fetch_all(executor)
    .await
}

/// Returns `None` unless `user_id` sent or received the request.
pub async fn find_request(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<HireRequest>> {
    let request = load_requests(executor, &[id], now).await?.pop();
    Ok(request.filter(|request| [request.sender.id, request.recipient.id].contains(&user_id)))
}

pub async fn list_request_ids(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    direction: HireDirection,
    before: Option<(DateTime<Utc>, Uuid)>,
    limit: i64,
) -> sqlx::Result<Vec<Uuid>> {
    let (before_time, before_id) = before.unzip();
    sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM (
               SELECT true AS is_sent, sender_id AS user_id, recipient_id AS other_id, id, status, created_at
               FROM hire_requests
               UNION ALL
               SELECT false, recipient_id, sender_id, id, status, created_at FROM hire_requests
           ) request
           WHERE user_id = $1 AND is_sent = $2 AND (created_at, id) < (coalesce($3::timestamptz, 'infinity'), $4)
             AND (status = 'accepted' OR is_reachable($1, other_id))
           ORDER BY created_at DESC, id DESC
           LIMIT $5"#,
        user_id,
        direction == HireDirection::Sent,
        before_time,
        before_id,
        limit,
    )
    .fetch_all(executor)
    .await
}

pub async fn count_unanswered(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM hire_requests
           WHERE recipient_id = $1 AND status = 'sent' AND expires_at > $2 AND is_reachable($1, sender_id)"#,
        user_id,
        now,
    )
    .fetch_one(executor)
    .await
}

/// Returns false if the id is taken, or an unanswered request for the same person and event exists.
pub async fn insert_request(
    connection: &mut PgConnection,
    sender: &AuthenticatedUser,
    input: &HireRequestInput,
    event: &Event,
    time_zone: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO hire_requests (id, sender_id, recipient_id, project_event_id, event_name, event_date,
             start_time, end_time, venue, time_zone, role, fee, currency, message, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
         ON CONFLICT DO NOTHING",
        input.id,
        sender.id,
        input.recipient_id,
        input.project_event_id,
        event.name,
        event.date,
        event.start_time as _,
        event.end_time as _,
        event.venue,
        time_zone,
        input.role as _,
        input.fee,
        sender.currency as _,
        input.message,
        now,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn lock_request(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("SELECT id FROM hire_requests WHERE id = $1 FOR UPDATE", id)
        .fetch_optional(connection)
        .await?;
    Ok(())
}

pub async fn update_status(
    connection: &mut PgConnection,
    id: Uuid,
    status: HireRequestStatus,
    booking_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE hire_requests SET status = $2, booking_id = $3 WHERE id = $1",
        id,
        status as _,
        booking_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_event(connection: &mut PgConnection, id: Uuid, event: &Event) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE hire_requests SET event_name = $2, event_date = $3, start_time = $4, end_time = $5, venue = $6
         WHERE id = $1",
        id,
        event.name,
        event.date,
        event.start_time as _,
        event.end_time as _,
        event.venue,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn lock_unanswered_event_request_ids(
    connection: &mut PgConnection,
    project_event_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM hire_requests WHERE project_event_id = $1 AND status = 'sent' AND expires_at > $2
         ORDER BY id FOR UPDATE",
        project_event_id,
        now,
    )
    .fetch_all(connection)
    .await
}

pub async fn claim_expired_request_id(
    connection: &mut PgConnection,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM hire_requests WHERE status = 'sent' AND expires_at <= $1 LIMIT 1 FOR UPDATE SKIP LOCKED",
        now,
    )
    .fetch_optional(connection)
    .await
}
