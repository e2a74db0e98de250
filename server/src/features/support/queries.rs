use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::types::{Ticket, TicketInput, TicketMessage, TicketMessageInput, TicketStatus};

pub(super) async fn list_tickets(
    pool: &PgPool,
    user_id: Uuid,
    before: Option<(DateTime<Utc>, Uuid)>,
    limit: i64,
) -> sqlx::Result<Vec<Ticket>> {
    let (before_time, before_id) = before.unzip();
    sqlx::query_as!(
        Ticket,
        r#"SELECT id, user_id, subject, status AS "status: _", updated_at FROM tickets
           WHERE user_id = $1 AND ($2::timestamptz IS NULL OR (updated_at, id) < ($2, $3))
           ORDER BY updated_at DESC, id DESC LIMIT $4"#,
        user_id,
        before_time,
        before_id,
        limit,
    )
    .fetch_all(pool)
    .await
}

/// Staff pass no `owner_id`.
pub async fn find_ticket(
    executor: impl PgExecutor<'_>,
    id: Uuid,
    owner_id: Option<Uuid>,
) -> sqlx::Result<Option<Ticket>> {
    sqlx::query_as!(
        Ticket,
        r#"SELECT id, user_id, subject, status AS "status: _", updated_at FROM tickets
           WHERE id = $1 AND user_id = coalesce($2, user_id)"#,
        id,
        owner_id,
    )
    .fetch_optional(executor)
    .await
}

pub async fn list_messages(pool: &PgPool, ticket_id: Uuid) -> sqlx::Result<Vec<TicketMessage>> {
    sqlx::query_as!(
        TicketMessage,
        r#"SELECT id, staff_id IS NOT NULL AS "is_from_staff!", body, created_at
           FROM ticket_messages WHERE ticket_id = $1 ORDER BY position"#,
        ticket_id,
    )
    .fetch_all(pool)
    .await
}

/// Does nothing if the id exists. The first message has the ticket's id.
pub(super) async fn insert_ticket(
    pool: &PgPool,
    user_id: Uuid,
    input: &TicketInput,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH ticket AS (
             INSERT INTO tickets (id, user_id, subject, status, updated_at)
             SELECT $1, $2, $3, 'open', $5 WHERE NOT EXISTS (SELECT FROM ticket_messages WHERE id = $1)
             ON CONFLICT DO NOTHING RETURNING id
         )
         INSERT INTO ticket_messages (id, ticket_id, body, created_at) SELECT id, id, $4, $5 FROM ticket",
        input.id,
        user_id,
        input.subject,
        input.body,
        now,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Returns false if the message's id exists.
pub(super) async fn insert_message(
    connection: &mut PgConnection,
    ticket_id: Uuid,
    staff_id: Option<Uuid>,
    input: &TicketMessageInput,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO ticket_messages (id, ticket_id, staff_id, body, created_at) VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT DO NOTHING",
        input.id,
        ticket_id,
        staff_id,
        input.body,
        now,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn update_status(
    executor: impl PgExecutor<'_>,
    id: Uuid,
    status: TicketStatus,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE tickets SET status = $2, updated_at = $3 WHERE id = $1",
        id,
        status as _,
        now
    )
    .execute(executor)
    .await?;
    Ok(())
}
