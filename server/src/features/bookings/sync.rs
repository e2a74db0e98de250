use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Event,
    types::{BookingSource, BookingStatus},
};
use crate::domain::{CrewRole, Currency, UserSummary};

/// A booking as one of its two calendars shows it.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BookingRecord {
    pub id: Uuid,
    /// Bookings that share it are one calendar entry.
    pub event_id: Uuid,
    pub project_id: Option<Uuid>,
    pub source: BookingSource,
    /// The job, hire request or client request.
    pub source_id: Option<Uuid>,
    pub status: BookingStatus,
    /// False for the crew member.
    pub is_owner: bool,
    pub title: String,
    pub event: Event,
    pub starts_at: DateTime<Utc>,
    pub ends_at: DateTime<Utc>,
    pub role: Option<CrewRole>,
    pub fee: Option<i64>,
    pub currency: Currency,
    /// The crew member for the owner, and the owner for the crew member.
    pub counterpart: Option<UserSummary>,
    /// The client's name in a client booking, and otherwise empty.
    pub contact_name: String,
    /// The counterpart's or the client's, unless the booking is cancelled.
    pub phone: Option<String>,
    pub note: String,
    pub is_cancelled_by_me: bool,
    pub cancel_reason: String,
}

pub async fn load_bookings(
    connection: &mut PgConnection,
    user_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<BookingRecord>> {
    sqlx::query_as!(
        BookingRecord,
        r#"SELECT booking.id AS "id!", event_id AS "event_id!", project_id, source AS "source!: _", source_id,
                  status AS "status!: _", owner_id = $1 AS "is_owner!", title AS "title!",
                  ROW(event_name, event_date, start_time, end_time, venue)::event_details AS "event!: Event",
                  starts_at AS "starts_at!", ends_at AS "ends_at!", booking.role AS "role: _", fee,
                  booking.currency AS "currency!: _",
                  to_user_summary(counterpart) AS "counterpart: UserSummary", contact_name AS "contact_name!",
                  CASE WHEN status <> 'cancelled' THEN coalesce(counterpart.phone, contact_phone) END AS phone,
                  note AS "note!", cancelled_by_id IS NOT DISTINCT FROM $1 AS "is_cancelled_by_me!",
                  cancel_reason AS "cancel_reason!"
           FROM bookings booking
           LEFT JOIN users counterpart ON counterpart.id = CASE WHEN owner_id = $1 THEN crew_id ELSE owner_id END
           WHERE booking.id = ANY($2) AND $1 IN (owner_id, crew_id)"#,
        user_id,
        ids,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_booking_ids(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM bookings WHERE owner_id = $1 OR crew_id = $1",
        user_id
    )
    .fetch_all(connection)
    .await
}
