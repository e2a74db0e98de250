use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    Event, Period,
    types::{Booking, BookingStatus, CalendarEvent, ManualBookingInput, NewBooking},
};

pub(super) struct OverlappingEntry {
    pub event_id: Uuid,
    pub title: String,
    pub event: Event,
}

/// Locks the bookings in id order and returns them.
pub(super) async fn lock_bookings(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<Vec<Booking>> {
    sqlx::query_as!(
        Booking,
        r#"SELECT id, owner_id, crew_id, client_user_id, source AS "source: _", source_id, project_id,
                  event_id, title,
                  ROW(event_name, event_date, start_time, end_time, venue)::event_details AS "event!: Event",
                  time_zone, starts_at, ends_at, role AS "role: _", fee, currency AS "currency: _",
                  contact_name, status AS "status: _"
           FROM bookings WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE"#,
        ids,
    )
    .fetch_all(connection)
    .await
}

/// Serialises the transactions that add to these users' calendars.
pub async fn lock_calendars(connection: &mut PgConnection, user_ids: &[Uuid]) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT FROM (SELECT id FROM unnest($1::uuid[]) id ORDER BY id) sorted,
                     pg_advisory_xact_lock(hashtextextended('calendar:' || sorted.id, 0))",
        user_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub(super) async fn list_event_booking_ids(
    connection: &mut PgConnection,
    owner_id: Uuid,
    event_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM bookings WHERE event_id = $2 AND owner_id = $1 AND status <> 'cancelled'",
        owner_id,
        event_id,
    )
    .fetch_all(connection)
    .await
}

/// Returns the confirmed bookings that end after `now` and in which the user is any party.
pub(super) async fn list_future_booking_ids(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM bookings
         WHERE (owner_id = $1 OR crew_id = $1 OR client_user_id = $1) AND status = 'confirmed' AND ends_at > $2",
        user_id,
        now,
    )
    .fetch_all(connection)
    .await
}

pub(super) async fn claim_ended_booking_id(
    connection: &mut PgConnection,
    ended_by: DateTime<Utc>,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM bookings WHERE status = 'confirmed' AND ends_at <= $1
         ORDER BY ends_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED",
        ended_by,
    )
    .fetch_optional(connection)
    .await
}

/// Returns the user's other calendar entries that overlap `period`. Returns none if the entry
/// `event_id` is in that calendar with this period already, because the user has accepted those.
pub(super) async fn list_overlapping_entries(
    connection: &mut PgConnection,
    user_id: Uuid,
    event_id: Uuid,
    period: Period,
) -> sqlx::Result<Vec<OverlappingEntry>> {
    sqlx::query_as!(
        OverlappingEntry,
        r#"WITH overlapping AS (
               SELECT * FROM bookings
               WHERE (owner_id = $1 OR crew_id = $1) AND status <> 'cancelled' AND starts_at < $4 AND ends_at > $3
           )
           SELECT DISTINCT ON (event_id) event_id, title,
                  ROW(event_name, event_date, start_time, end_time, venue)::event_details AS "event!: Event"
           FROM overlapping
           WHERE event_id <> $2
             AND NOT EXISTS (SELECT FROM overlapping WHERE event_id = $2 AND starts_at = $3 AND ends_at = $4)
           ORDER BY event_id, source <> 'manual', id"#,
        user_id,
        event_id,
        period.starts_at,
        period.ends_at,
    )
    .fetch_all(connection)
    .await
}

pub async fn get_user_name(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<String> {
    sqlx::query_scalar!("SELECT name FROM users WHERE id = $1", user_id)
        .fetch_one(connection)
        .await
}

pub(super) async fn insert_booking(
    connection: &mut PgConnection,
    booking: &NewBooking<'_>,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let CalendarEvent { id, event, time_zone } = booking.event;
    let period = event.get_period(time_zone);
    sqlx::query!(
        "INSERT INTO bookings (id, owner_id, crew_id, client_user_id, source, source_id, event_id, project_id,
             title, event_name, event_date, start_time, end_time, venue, time_zone, starts_at, ends_at,
             role, fee, currency, contact_name, contact_phone, note, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7,
             coalesce($8, (SELECT project_id FROM bookings
                           WHERE event_id = $7 AND owner_id = $2 AND status <> 'cancelled'
                           ORDER BY project_id LIMIT 1)),
             $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21, $22, $23, $24)",
        booking.id,
        booking.owner_id,
        booking.crew_id,
        booking.client_user_id,
        booking.source as _,
        booking.source_id,
        id,
        booking.project_id,
        booking.title,
        event.name,
        event.date,
        event.start_time as _,
        event.end_time as _,
        event.venue,
        time_zone.name(),
        period.starts_at,
        period.ends_at,
        booking.role as _,
        booking.fee,
        booking.currency as _,
        booking.contact_name,
        booking.contact_phone,
        booking.note,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// A completed booking that moves to a period ending after `now` is confirmed again.
pub(super) async fn update_event(
    connection: &mut PgConnection,
    id: Uuid,
    title: &str,
    target: CalendarEvent<'_>,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let CalendarEvent { event, time_zone, .. } = target;
    let period = event.get_period(time_zone);
    sqlx::query!(
        "UPDATE bookings
         SET title = $2, event_name = $3, event_date = $4, start_time = $5, end_time = $6, venue = $7,
             time_zone = $8, starts_at = $9, ends_at = $10,
             status = CASE WHEN $10::timestamptz > $11 THEN 'confirmed' ELSE status END
         WHERE id = $1",
        id,
        title,
        event.name,
        event.date,
        event.start_time as _,
        event.end_time as _,
        event.venue,
        time_zone.name(),
        period.starts_at,
        period.ends_at,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub(super) async fn update_fee_and_note(
    connection: &mut PgConnection,
    id: Uuid,
    input: &ManualBookingInput,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE bookings SET fee = $2, note = $3 WHERE id = $1",
        id,
        input.fee,
        input.note
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub(super) async fn update_entry(
    connection: &mut PgConnection,
    id: Uuid,
    event_id: Uuid,
    project_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE bookings SET event_id = $2, project_id = $3 WHERE id = $1",
        id,
        event_id,
        project_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub(super) async fn update_status(
    connection: &mut PgConnection,
    id: Uuid,
    status: BookingStatus,
    cancelled_by_id: Option<Uuid>,
    cancel_reason: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE bookings SET status = $2, cancelled_by_id = $3, cancel_reason = $4 WHERE id = $1",
        id,
        status as _,
        cancelled_by_id,
        cancel_reason,
    )
    .execute(connection)
    .await?;
    Ok(())
}
