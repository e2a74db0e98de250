use chrono::{DateTime, NaiveDate, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::types::{
    BookingRequest, BookingRequestInput, BookingRequestStatus, ClientAgreement, ClientQuotation,
};
use crate::features::bookings::Event;

/// Which of an owner's requests to list. A field that is `None` matches all.
#[derive(Clone, Copy, Default)]
pub struct RequestSelection {
    pub id: Option<Uuid>,
    pub client_user_id: Option<Uuid>,
    pub status: Option<BookingRequestStatus>,
    pub before: Option<(DateTime<Utc>, Uuid)>,
}

pub enum Answer<'a> {
    Accepted { booking_id: Uuid, client_id: Uuid },
    Declined { reply: &'a str },
}

/// Newest first, without the unanswered requests of blocked or suspended users.
pub async fn list_requests(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    selection: RequestSelection,
    limit: i64,
) -> sqlx::Result<Vec<BookingRequest>> {
    let (before_time, before_id) = selection.before.unzip();
    sqlx::query_as!(
        BookingRequest,
        r#"SELECT request.id, request.client_user_id, client_name, request.phone, request.email,
                  request.language AS "language: _", package_title, message, request.status AS "status: _", reply,
                  CASE WHEN booking.id IS NULL
                      THEN ROW(request.event_name, request.event_date, request.start_time, request.end_time,
                               request.venue)::event_details
                      ELSE ROW(booking.event_name, booking.event_date, booking.start_time, booking.end_time,
                               booking.venue)::event_details
                  END AS "event!: Event",
                  booking_id, booking.status AS "booking_status?: _", client_id, request.created_at,
                  EXISTS (SELECT FROM reviews WHERE reviews.booking_id = booking.id AND author_id = sender.id)
                      AS "is_reviewed!"
           FROM booking_requests request
           JOIN users sender ON sender.id = request.client_user_id
           LEFT JOIN bookings booking ON booking.id = booking_id
           WHERE request.owner_id = $1 AND ($2::uuid IS NULL OR request.id = $2)
             AND ($3::uuid IS NULL OR sender.id = $3) AND ($4::text IS NULL OR request.status = $4)
             AND (request.status <> 'new' OR (sender.suspended_at IS NULL AND NOT is_blocked($1, sender.id)))
             AND (request.created_at, request.id) < (coalesce($5::timestamptz, 'infinity'), $6)
           ORDER BY request.created_at DESC, request.id DESC
           LIMIT $7"#,
        owner_id,
        selection.id,
        selection.client_user_id,
        selection.status as _,
        before_time,
        before_id,
        limit,
    )
    .fetch_all(executor)
    .await
}

pub async fn find_request(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<BookingRequest>> {
    let selection = RequestSelection {
        id: Some(id),
        ..RequestSelection::default()
    };
    Ok(list_requests(executor, owner_id, selection, 1).await?.pop())
}

pub async fn lock_request(
    connection: &mut PgConnection,
    owner_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<BookingRequest>> {
    sqlx::query!(
        "SELECT id FROM booking_requests WHERE owner_id = $1 AND id = $2 FOR UPDATE",
        owner_id,
        id
    )
    .fetch_optional(&mut *connection)
    .await?;
    find_request(connection, owner_id, id).await
}

pub async fn count_new_requests(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    today: NaiveDate,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!"
           FROM booking_requests JOIN users sender ON sender.id = client_user_id
           WHERE owner_id = $1 AND status = 'new' AND event_date >= $2
             AND sender.suspended_at IS NULL AND NOT is_blocked($1, sender.id)"#,
        owner_id,
        today,
    )
    .fetch_one(executor)
    .await
}

/// Copies the contact details from the sender's account. Returns false if `input.id` exists.
pub async fn insert_request(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    client_user_id: Uuid,
    input: &BookingRequestInput,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO booking_requests (id, owner_id, client_user_id, client_name, phone, email, language, event_name,
                                       event_date, start_time, end_time, venue, package_title, message, created_at)
         SELECT $1, $2, id, $4, phone, email, $5, $6, $7, $8, $9, $10, $11, $12, $13 FROM users WHERE id = $3
         ON CONFLICT (id) DO NOTHING",
        input.id,
        owner_id,
        client_user_id,
        input.name,
        input.language as _,
        input.event.name,
        input.event.date,
        input.event.start_time as _,
        input.event.end_time as _,
        input.event.venue,
        input.package,
        input.message,
        now,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Names a client account, whose reviews show that name. An account with a profile keeps its own.
pub async fn update_client_account(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    input: &BookingRequestInput,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET name = $2, language = $3 WHERE id = $1 AND role = 'client'",
        user_id,
        input.name,
        input.language as _,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn store_answer(
    executor: impl PgExecutor<'_>,
    id: Uuid,
    answer: Answer<'_>,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let (status, booking_id, client_id, reply) = match answer {
        Answer::Accepted {
            booking_id,
            client_id,
        } => (
            BookingRequestStatus::Accepted,
            Some(booking_id),
            Some(client_id),
            "",
        ),
        Answer::Declined { reply } => (BookingRequestStatus::Declined, None, None, reply),
    };
    sqlx::query!(
        "UPDATE booking_requests SET status = $2, booking_id = $3, client_id = $4, reply = $5, answered_at = $6
         WHERE id = $1",
        id,
        status as _,
        booking_id,
        client_id,
        reply,
        now,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Returns the owner's Khata records that stand for the user: linked ones, and unlinked ones with their phone.
pub async fn list_client_ids(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM clients
         WHERE owner_id = $1
           AND (linked_user_id = $2 OR (linked_user_id IS NULL AND phone = (SELECT phone FROM users WHERE id = $2)))",
        owner_id,
        user_id,
    )
    .fetch_all(executor)
    .await
}

pub async fn list_client_quotations(
    executor: impl PgExecutor<'_>,
    client_ids: &[Uuid],
) -> sqlx::Result<Vec<ClientQuotation>> {
    sqlx::query_as!(
        ClientQuotation,
        r#"SELECT public_token AS "token!", number, title, total, currency AS "currency: _", status AS "status: _",
                  valid_until
           FROM quotations WHERE client_id = ANY($1) AND public_token IS NOT NULL ORDER BY number DESC"#,
        client_ids,
    )
    .fetch_all(executor)
    .await
}

pub async fn list_client_agreements(
    executor: impl PgExecutor<'_>,
    client_ids: &[Uuid],
) -> sqlx::Result<Vec<ClientAgreement>> {
    sqlx::query_as!(
        ClientAgreement,
        r#"SELECT public_token AS "token!", title, status = 'signed' AS "is_signed!"
           FROM agreements WHERE client_id = ANY($1) AND public_token IS NOT NULL ORDER BY created_at DESC"#,
        client_ids,
    )
    .fetch_all(executor)
    .await
}
