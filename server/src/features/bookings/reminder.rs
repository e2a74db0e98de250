//! One reminder per person and calendar entry, however many bookings the entry has.

use sqlx::PgConnection;
use uuid::Uuid;

use super::Event;
use crate::{
    error::ApiResult,
    features::{
        notifications::NotificationTarget,
        reminders::{
            AutomaticReminder, ReminderKind,
            service::{cancel_reminder, schedule_reminder},
        },
    },
    write_transaction::WriteTransaction,
};

struct EntryBooking {
    id: Uuid,
    project_id: Option<Uuid>,
    title: String,
    event: Event,
}

/// Schedules the user's reminder for the entry, or cancels it if no confirmed booking is left.
pub(super) async fn update_event_reminder(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
    event_id: Uuid,
) -> ApiResult<()> {
    let Some(booking) = find_entry_booking(transaction, user_id, event_id).await? else {
        return cancel_reminder(transaction, user_id, ReminderKind::Event, event_id).await;
    };
    let reminder = AutomaticReminder {
        owner_id: user_id,
        kind: ReminderKind::Event,
        source_id: event_id,
        date: booking.event.date,
        subject: &booking.event.format_title(&booking.title),
        target: match booking.project_id {
            Some(_) => NotificationTarget::CallSheet { id: event_id },
            None => NotificationTarget::Booking { id: booking.id },
        },
    };
    schedule_reminder(transaction, reminder).await
}

/// Prefers the owner-only booking, whose title is the user's own.
async fn find_entry_booking(
    connection: &mut PgConnection,
    user_id: Uuid,
    event_id: Uuid,
) -> sqlx::Result<Option<EntryBooking>> {
    sqlx::query_as!(
        EntryBooking,
        r#"SELECT id, project_id, title,
                  ROW(event_name, event_date, start_time, end_time, venue)::event_details AS "event!: Event"
           FROM bookings WHERE event_id = $2 AND $1 IN (owner_id, crew_id) AND status = 'confirmed'
           ORDER BY source = 'manual' DESC, id LIMIT 1"#,
        user_id,
        event_id,
    )
    .fetch_optional(connection)
    .await
}
