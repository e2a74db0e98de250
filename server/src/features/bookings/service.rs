//! The writes that jobs, hire requests, projects and client requests share.

use chrono::TimeDelta;
use uuid::Uuid;

pub use super::clashes::check_clashes;
use super::{
    changes::{notify_party, publish_change},
    errors::{ALREADY_BOOKED, BOOKING_ENDED, BOOKING_IN_PROJECT, BOOKING_NOT_CONFIRMED, BOOKING_NOT_ENDED},
    queries,
    reminder::update_event_reminder,
    types::{Booking, BookingSource, BookingStatus, CalendarEvent, NewBooking},
};
use crate::{
    domain::Money,
    error::{ApiError, ApiResult, ConstraintExt},
    features::{
        jobs,
        khata::{self, types::BookingFee},
    },
    state::AppState,
    write_transaction::WriteTransaction,
};

const AUTOMATIC_COMPLETION_DELAY: TimeDelta = TimeDelta::hours(48);

/// Stores a confirmed booking. The caller runs `check_clashes` first, and notifies the other party.
pub async fn create_booking(
    transaction: &mut WriteTransaction,
    booking: NewBooking<'_>,
) -> ApiResult<Booking> {
    let now = transaction.now();
    queries::insert_booking(transaction, &booking, now)
        .await
        .on_constraint("bookings_crew_once_per_event", ALREADY_BOOKED)?;
    publish_change(transaction, booking.id).await
}

/// Returns the owner's own booking for a project's event, which holds that event's current details.
pub async fn find_project_event(
    transaction: &mut WriteTransaction,
    owner_id: Uuid,
    event_id: Uuid,
) -> ApiResult<Option<Booking>> {
    let bookings = lock_event_bookings(transaction, owner_id, event_id).await?;
    Ok(bookings.into_iter().find(Booking::is_project_event))
}

/// Gives `target`'s details to the owner's bookings for it, and notifies the crew of a new time or
/// venue. `title` replaces the title of the owner-only booking.
pub async fn reschedule_event(
    transaction: &mut WriteTransaction,
    owner_id: Uuid,
    target: CalendarEvent<'_>,
    title: Option<&str>,
) -> ApiResult<()> {
    let now = transaction.now();
    jobs::booking_changes::update_event(transaction, owner_id, target).await?;
    for previous in lock_event_bookings(transaction, owner_id, target.id).await? {
        let is_manual = previous.source == BookingSource::Manual;
        if !is_manual && previous.status != BookingStatus::Confirmed {
            continue;
        }
        let title = title.filter(|_| is_manual).unwrap_or(&previous.title);
        queries::update_event(transaction, previous.id, title, target, now).await?;
        let booking = publish_change(transaction, previous.id).await?;

        let is_moved = (booking.starts_at, booking.ends_at, &booking.event.venue)
            != (previous.starts_at, previous.ends_at, &previous.event.venue);
        if let Some(crew_id) = booking.crew_id.filter(|_| is_moved) {
            notify_party(transaction, &booking, "bookings.moved", owner_id, crew_id).await?;
        }
    }
    Ok(())
}

/// Cancels the owner-only booking of the event and its shared bookings that have not ended.
pub async fn cancel_event(
    transaction: &mut WriteTransaction,
    owner_id: Uuid,
    event_id: Uuid,
    reason: &str,
) -> ApiResult<()> {
    for booking in lock_event_bookings(transaction, owner_id, event_id).await? {
        if booking.source == BookingSource::Manual || booking.ends_at > transaction.now() {
            store_cancellation(transaction, booking.id, owner_id, reason).await?;
        }
    }
    Ok(())
}

/// Moves a client's booking into the calendar entry of a project's event.
pub async fn attach_to_event(
    transaction: &mut WriteTransaction,
    owner_id: Uuid,
    booking_id: Uuid,
    event_id: Uuid,
    project_id: Uuid,
) -> ApiResult<()> {
    let booking = lock_booking(transaction, owner_id, booking_id).await?;
    queries::update_entry(transaction, booking.id, event_id, project_id).await?;
    publish_change(transaction, booking.id).await?;
    update_event_reminder(transaction, owner_id, booking.event_id).await
}

/// Cancels one booking as `user_id`, who is its owner, crew member or client. A repeat does nothing.
pub async fn cancel_booking(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
    booking_id: Uuid,
    reason: &str,
) -> ApiResult<()> {
    let booking = lock_booking(transaction, user_id, booking_id).await?;
    let is_shared = booking.source != BookingSource::Manual;
    match booking.status {
        BookingStatus::Cancelled => Ok(()),
        _ if booking.is_project_event() => Err(BOOKING_IN_PROJECT.into()),
        BookingStatus::Completed if is_shared => Err(BOOKING_NOT_CONFIRMED.into()),
        _ if is_shared && booking.ends_at <= transaction.now() => Err(BOOKING_ENDED.into()),
        _ if is_shared && reason.is_empty() => Err(ApiError::invalid_field("reason", "required")),
        _ => store_cancellation(transaction, booking_id, user_id, reason).await,
    }
}

/// Cancels every booking of the user that has not ended, for account deletion.
pub async fn cancel_future_bookings(transaction: &mut WriteTransaction, user_id: Uuid) -> ApiResult<()> {
    let now = transaction.now();
    let ids = queries::list_future_booking_ids(transaction, user_id, now).await?;
    cancel_bookings(transaction, user_id, &ids, "").await
}

/// Cancels those of `ids` that are still confirmed. The caller has checked that `user_id` may.
pub async fn cancel_bookings(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
    ids: &[Uuid],
    reason: &str,
) -> ApiResult<()> {
    for booking in lock_bookings(transaction, ids).await? {
        if booking.status == BookingStatus::Confirmed {
            store_cancellation(transaction, booking.id, user_id, reason).await?;
        }
    }
    Ok(())
}

/// Completes one booking as `user_id`, who is its owner, crew member or client. A repeat does nothing.
pub async fn complete_booking(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
    booking_id: Uuid,
) -> ApiResult<()> {
    let booking = lock_booking(transaction, user_id, booking_id).await?;
    match booking.status {
        BookingStatus::Completed => Ok(()),
        BookingStatus::Cancelled => Err(BOOKING_NOT_CONFIRMED.into()),
        BookingStatus::Confirmed if booking.ends_at > transaction.now() => Err(BOOKING_NOT_ENDED.into()),
        BookingStatus::Confirmed => store_completion(transaction, booking_id).await,
    }
}

pub(super) async fn complete_ended_bookings(state: AppState) -> ApiResult<()> {
    loop {
        let mut transaction = WriteTransaction::begin(&state).await?;
        let ended_by = transaction.now() - AUTOMATIC_COMPLETION_DELAY;
        let Some(booking_id) = queries::claim_ended_booking_id(&mut transaction, ended_by).await? else {
            return Ok(());
        };
        store_completion(&mut transaction, booking_id).await?;
        transaction.commit().await?;
    }
}

/// Locks a booking in which `user_id` is a party; any other is not found.
pub async fn lock_booking(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
    booking_id: Uuid,
) -> ApiResult<Booking> {
    let booking = lock_bookings(transaction, &[booking_id]).await?.pop();
    booking
        .filter(|booking| booking.has_party(user_id))
        .ok_or(ApiError::NotFound)
}

async fn lock_bookings(transaction: &mut WriteTransaction, ids: &[Uuid]) -> sqlx::Result<Vec<Booking>> {
    jobs::booking_changes::lock_jobs_of_bookings(transaction, ids).await?;
    queries::lock_bookings(transaction, ids).await
}

async fn lock_event_bookings(
    transaction: &mut WriteTransaction,
    owner_id: Uuid,
    event_id: Uuid,
) -> ApiResult<Vec<Booking>> {
    let ids = queries::list_event_booking_ids(transaction, owner_id, event_id).await?;
    let mut bookings = lock_bookings(transaction, &ids).await?;
    // Another transaction can cancel one while this one waits for its lock.
    bookings.retain(|booking| booking.status != BookingStatus::Cancelled);
    Ok(bookings)
}

async fn store_cancellation(
    transaction: &mut WriteTransaction,
    booking_id: Uuid,
    user_id: Uuid,
    reason: &str,
) -> ApiResult<()> {
    queries::update_status(
        transaction,
        booking_id,
        BookingStatus::Cancelled,
        Some(user_id),
        reason,
    )
    .await?;
    let booking = publish_change(transaction, booking_id).await?;
    for recipient_id in booking.list_calendar_user_ids().filter(|&id| id != user_id) {
        notify_party(transaction, &booking, "bookings.cancelled", user_id, recipient_id).await?;
    }
    jobs::booking_changes::release_opening(transaction, &booking, user_id).await
}

async fn store_completion(transaction: &mut WriteTransaction, booking_id: Uuid) -> ApiResult<()> {
    queries::update_status(transaction, booking_id, BookingStatus::Completed, None, "").await?;
    let booking = publish_change(transaction, booking_id).await?;
    let Some(crew_id) = booking.crew_id else {
        return Ok(());
    };
    let fee = BookingFee {
        booking_id,
        hirer_id: booking.owner_id,
        crew_id,
        title: &booking.event.format_title(&booking.title),
        fee: Money::new(booking.fee.unwrap_or(0), booking.currency),
        date: booking.event.date,
        project_id: booking.project_id,
    };
    khata::service::post_booking_fee(transaction, fee).await?;
    notify_party(
        transaction,
        &booking,
        "bookings.completed",
        booking.owner_id,
        crew_id,
    )
    .await?;
    notify_party(
        transaction,
        &booking,
        "bookings.completed",
        crew_id,
        booking.owner_id,
    )
    .await
}
