use uuid::Uuid;

use super::{queries, reminder::update_event_reminder, types::Booking};
use crate::{
    error::{ApiError, ApiResult},
    features::{
        hire_requests,
        notifications::{NewNotification, NotificationCategory, NotificationTarget},
        projects,
        sync::Entity,
    },
    write_transaction::WriteTransaction,
};

/// Every write to a booking ends here, so that what depends on bookings follows it. Returns the
/// booking as it now is.
pub(super) async fn publish_change(transaction: &mut WriteTransaction, id: Uuid) -> ApiResult<Booking> {
    let booking = queries::lock_bookings(transaction, &[id])
        .await?
        .pop()
        .ok_or(ApiError::NotFound)?;
    for user_id in booking.list_calendar_user_ids() {
        transaction.record_change(user_id, Entity::Booking, id);
        update_event_reminder(transaction, user_id, booking.event_id).await?;
    }
    projects::service::handle_booking_change(transaction, booking.event_id, booking.crew_id).await?;
    hire_requests::service::handle_booking_change(transaction, &booking).await?;
    Ok(booking)
}

/// Notifies `recipient_id` of `kind`, whose text names `actor_id`, the event and its date.
pub(super) async fn notify_party(
    transaction: &mut WriteTransaction,
    booking: &Booking,
    kind: &'static str,
    actor_id: Uuid,
    recipient_id: Uuid,
) -> ApiResult<()> {
    let actor_name = if booking.client_user_id == Some(actor_id) {
        booking.contact_name.clone()
    } else {
        queries::get_user_name(transaction, actor_id).await?
    };
    let target = NotificationTarget::Booking { id: booking.id };
    let notification = NewNotification::new(NotificationCategory::Bookings, kind, target)
        .with_text("event", &booking.event.name)
        .with_date("date", booking.event.date)
        .with_actor(actor_id);
    let notification = if actor_name.is_empty() {
        notification.with_translation("name", "deletion.deleted_user")
    } else {
        notification.with_text("name", actor_name)
    };
    transaction.notify(recipient_id, notification);
    Ok(())
}
