use axum::{extract::State, http::StatusCode};
use uuid::Uuid;

use super::{
    Event,
    errors::{BOOKING_IN_PROJECT, BOOKING_NOT_CONFIRMED},
    queries, service,
    types::{
        Booking, BookingSource, BookingStatus, CalendarEvent, CancellationInput, ManualBookingInput,
        NewBooking, RescheduleInput,
    },
};
use crate::{
    domain::cities::parse_time_zone,
    error::{ApiError, ApiResult},
    http::{AuthenticatedUser, Json, Path},
    state::AppState,
    write_transaction::WriteTransaction,
};

/// Creates or replaces a manual booking. The client chooses the id, so a retry is safe.
#[utoipa::path(put, path = "/bookings/{id}", responses((status = NO_CONTENT)))]
pub async fn save_booking(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(input): Json<ManualBookingInput>,
) -> ApiResult<StatusCode> {
    let mut transaction = WriteTransaction::begin(&state).await?;
    queries::lock_calendars(&mut transaction, &[user.id]).await?;
    if let Some(booking) = queries::lock_bookings(&mut transaction, &[id]).await?.pop() {
        if booking.owner_id != user.id || booking.source != BookingSource::Manual {
            return Err(ApiError::NotFound);
        }
        queries::update_fee_and_note(&mut transaction, id, &input).await?;
        move_booking(
            &mut transaction,
            &booking,
            &input.event,
            Some(&input.title),
            input.save_anyway,
        )
        .await?;
    } else {
        let event = CalendarEvent {
            id: Uuid::now_v7(),
            event: &input.event,
            time_zone: user.time_zone,
        };
        service::check_clashes(&mut transaction, user.id, None, &[event], input.save_anyway).await?;
        let booking = NewBooking {
            id,
            fee: input.fee,
            note: &input.note,
            ..NewBooking::new(user.id, &input.title, event, user.currency)
        };
        service::create_booking(&mut transaction, booking).await?;
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Changes the event of the caller's booking, for everyone who is booked for it.
#[utoipa::path(put, path = "/bookings/{id}/event", responses((status = NO_CONTENT)))]
pub async fn reschedule_booking(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(input): Json<RescheduleInput>,
) -> ApiResult<StatusCode> {
    let mut transaction = WriteTransaction::begin(&state).await?;
    queries::lock_calendars(&mut transaction, &[user.id]).await?;
    let booking = service::lock_booking(&mut transaction, user.id, id).await?;
    if booking.owner_id != user.id {
        return Err(ApiError::Forbidden);
    }
    if booking.status != BookingStatus::Confirmed {
        return Err(BOOKING_NOT_CONFIRMED.into());
    }
    move_booking(&mut transaction, &booking, &input.event, None, input.save_anyway).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(post, path = "/bookings/{id}/cancel", responses((status = NO_CONTENT)))]
pub async fn cancel_booking(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(input): Json<CancellationInput>,
) -> ApiResult<StatusCode> {
    let mut transaction = WriteTransaction::begin(&state).await?;
    service::cancel_booking(&mut transaction, user.id, id, &input.reason).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(post, path = "/bookings/{id}/complete", responses((status = NO_CONTENT)))]
pub async fn complete_booking(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = WriteTransaction::begin(&state).await?;
    service::complete_booking(&mut transaction, user.id, id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn move_booking(
    transaction: &mut WriteTransaction,
    booking: &Booking,
    event: &Event,
    title: Option<&str>,
    save_anyway: bool,
) -> ApiResult<()> {
    if booking.project_id.is_some() {
        return Err(BOOKING_IN_PROJECT.into());
    }
    if booking.status == BookingStatus::Cancelled {
        return Err(BOOKING_NOT_CONFIRMED.into());
    }
    let target = CalendarEvent {
        id: booking.event_id,
        event,
        time_zone: parse_time_zone(&booking.time_zone)?,
    };
    service::check_clashes(transaction, booking.owner_id, None, &[target], save_anyway).await?;
    service::reschedule_event(transaction, booking.owner_id, target, title).await
}
