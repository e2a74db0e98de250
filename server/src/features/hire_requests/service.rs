use uuid::Uuid;

use super::{
    errors::{HIRE_REQUEST_CLOSED, HIRE_REQUEST_DUPLICATE, HIRE_REQUEST_EXPIRED, HIRE_SELF},
    queries,
    types::{HireRequest, HireRequestInput, HireRequestStatus},
};
use crate::{
    domain::{Money, UserRole, UserSummary, cities},
    error::{ApiError, ApiResult},
    features::{
        bookings::{self, Booking, BookingSource, BookingStatus, CalendarEvent, NewBooking, Period},
        notifications::{NewNotification, NotificationCategory, NotificationTarget},
        profiles::queries::find_visible_user,
        projects,
    },
    http::AuthenticatedUser,
    state::AppState,
    write_transaction::WriteTransaction,
};

/// Stores the request and notifies its recipient. A repeat with the same id returns the stored request.
pub async fn send_request(
    transaction: &mut WriteTransaction,
    sender: &AuthenticatedUser,
    input: &HireRequestInput,
) -> ApiResult<HireRequest> {
    let now = transaction.now();
    check_parties(transaction, sender, input.recipient_id).await?;
    let project_event = lock_project_event(transaction, sender.id, input.project_event_id).await?;
    let (event, time_zone) = match &project_event {
        Some(booking) => (&booking.event, cities::parse_time_zone(&booking.time_zone)?),
        None => (&input.event, sender.time_zone),
    };
    let day_end = Period::from_local_day(event.date, time_zone).ends_at;
    if day_end.min(event.get_period(time_zone).ends_at) <= now {
        return Err(ApiError::invalid_field("event.date", "past_date"));
    }

    let is_new = queries::insert_request(transaction, sender, input, event, time_zone.name(), now).await?;
    let request = queries::find_request(&mut **transaction, sender.id, input.id, now)
        .await?
        .filter(|request| request.sender.id == sender.id)
        .ok_or(HIRE_REQUEST_DUPLICATE)?;
    if is_new {
        notify_party(
            transaction,
            &request,
            "hire_requests.received",
            &request.recipient,
        )
        .await?;
    }
    Ok(request)
}

/// Creates the booking, unless it clashes in the recipient's calendar. A repeat does nothing.
pub(super) async fn accept_request(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
    id: Uuid,
    save_anyway: bool,
) -> ApiResult<()> {
    // The project's event is locked before the request, in the order that a change of the event takes.
    let request = load_request(transaction, user_id, id).await?;
    let project_event = match request.project_event_id {
        Some(event_id) => {
            bookings::service::find_project_event(transaction, request.sender.id, event_id).await?
        }
        None => None,
    };
    let Some(request) = lock_for_transition(transaction, user_id, id, HireRequestStatus::Accepted).await?
    else {
        return Ok(());
    };
    find_visible_user(&mut **transaction, user_id, request.sender.id)
        .await?
        .ok_or(ApiError::NotFound)?;

    let target = CalendarEvent {
        id: request.project_event_id.unwrap_or_else(Uuid::now_v7),
        event: &request.event,
        time_zone: cities::parse_time_zone(&request.time_zone)?,
    };
    bookings::service::check_clashes(transaction, user_id, None, &[target], save_anyway).await?;
    let title = project_event
        .as_ref()
        .map_or(&request.event.name, |booking| &booking.title);
    let booking = NewBooking {
        source: BookingSource::Hire,
        source_id: Some(id),
        crew_id: Some(user_id),
        role: Some(request.role),
        fee: Some(request.fee),
        ..NewBooking::new(request.sender.id, title, target, request.currency)
    };
    let booking = bookings::service::create_booking(transaction, booking).await?;
    queries::update_status(transaction, id, HireRequestStatus::Accepted, Some(booking.id)).await?;
    notify_party(transaction, &request, "hire_requests.accepted", &request.sender).await
}

pub(super) async fn decline_request(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
    id: Uuid,
) -> ApiResult<()> {
    let Some(request) = lock_for_transition(transaction, user_id, id, HireRequestStatus::Declined).await?
    else {
        return Ok(());
    };
    queries::update_status(transaction, id, HireRequestStatus::Declined, None).await?;
    notify_party(transaction, &request, "hire_requests.declined", &request.sender).await
}

/// Withdraws an unanswered request as its sender. A repeat does nothing.
pub async fn cancel_request(transaction: &mut WriteTransaction, user_id: Uuid, id: Uuid) -> ApiResult<()> {
    let Some(request) = lock_for_transition(transaction, user_id, id, HireRequestStatus::Cancelled).await?
    else {
        return Ok(());
    };
    queries::update_status(transaction, id, HireRequestStatus::Cancelled, None).await?;
    notify_party(
        transaction,
        &request,
        "hire_requests.cancelled",
        &request.recipient,
    )
    .await
}

/// Moves or cancels the unanswered requests for a project's event along with it.
pub async fn handle_booking_change(transaction: &mut WriteTransaction, booking: &Booking) -> ApiResult<()> {
    if !booking.is_project_event() {
        return Ok(());
    }
    let now = transaction.now();
    let ids = queries::lock_unanswered_event_request_ids(transaction, booking.event_id, now).await?;
    for mut request in queries::load_requests(&mut **transaction, &ids, now).await? {
        if booking.status == BookingStatus::Cancelled {
            cancel_request(transaction, request.sender.id, request.id).await?;
        } else if request.event != booking.event {
            queries::update_event(transaction, request.id, &booking.event).await?;
            request.event = booking.event.clone();
            notify_party(transaction, &request, "hire_requests.changed", &request.recipient).await?;
        }
    }
    Ok(())
}

pub(super) async fn expire_requests(state: AppState) -> ApiResult<()> {
    loop {
        let mut transaction = WriteTransaction::begin(&state).await?;
        let now = transaction.now();
        let Some(id) = queries::claim_expired_request_id(&mut transaction, now).await? else {
            return Ok(());
        };
        queries::update_status(&mut transaction, id, HireRequestStatus::Expired, None).await?;
        for request in queries::load_requests(&mut *transaction, &[id], now).await? {
            notify_party(
                &mut transaction,
                &request,
                "hire_requests.expired",
                &request.sender,
            )
            .await?;
        }
        transaction.commit().await?;
    }
}

pub(super) async fn load_request(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
    id: Uuid,
) -> ApiResult<HireRequest> {
    let now = transaction.now();
    queries::find_request(&mut **transaction, user_id, id, now)
        .await?
        .ok_or(ApiError::NotFound)
}

async fn check_parties(
    transaction: &mut WriteTransaction,
    sender: &AuthenticatedUser,
    recipient_id: Uuid,
) -> ApiResult<()> {
    if sender.role == UserRole::Client {
        return Err(ApiError::Forbidden);
    }
    if recipient_id == sender.id {
        return Err(HIRE_SELF.into());
    }
    find_visible_user(&mut **transaction, sender.id, recipient_id)
        .await?
        .filter(|recipient| recipient.role != UserRole::Client)
        .ok_or(ApiError::NotFound)?;
    Ok(())
}

async fn lock_project_event(
    transaction: &mut WriteTransaction,
    owner_id: Uuid,
    event_id: Option<Uuid>,
) -> ApiResult<Option<Booking>> {
    let Some(event_id) = event_id else {
        return Ok(None);
    };
    let booking = bookings::service::find_project_event(transaction, owner_id, event_id).await?;
    booking
        .map(Some)
        .ok_or_else(|| ApiError::invalid_field("projectEventId", "invalid"))
}

/// Locks a request that `user_id` may give `status`. Returns `None` if it already has that status.
async fn lock_for_transition(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
    id: Uuid,
    status: HireRequestStatus,
) -> ApiResult<Option<HireRequest>> {
    queries::lock_request(transaction, id).await?;
    let request = load_request(transaction, user_id, id).await?;
    let is_sender = request.sender.id == user_id;
    if is_sender != (status == HireRequestStatus::Cancelled) {
        return Err(ApiError::Forbidden);
    }
    match request.status {
        HireRequestStatus::Sent => Ok(Some(request)),
        current_status if current_status == status => Ok(None),
        HireRequestStatus::Expired => Err(HIRE_REQUEST_EXPIRED.into()),
        _ => Err(HIRE_REQUEST_CLOSED.into()),
    }
}

/// Notifies `addressee`, one side of the request, unless the other side is blocked or gone.
async fn notify_party(
    transaction: &mut WriteTransaction,
    request: &HireRequest,
    kind: &'static str,
    addressee: &UserSummary,
) -> ApiResult<()> {
    if let Some(event_id) = request.project_event_id {
        projects::service::record_request_change(transaction, event_id).await?;
    }
    let actor = if addressee.id == request.sender.id {
        &request.recipient
    } else {
        &request.sender
    };
    if find_visible_user(&mut **transaction, addressee.id, actor.id)
        .await?
        .is_some()
    {
        let target = NotificationTarget::HireRequest { id: request.id };
        let notification = NewNotification::new(NotificationCategory::Hire, kind, target)
            .with_text("name", &actor.name)
            .with_text("event", &request.event.name)
            .with_date("date", request.event.date)
            .with_text("fee", Money::new(request.fee, request.currency))
            .with_actor(actor.id);
        transaction.notify(addressee.id, notification);
    }
    Ok(())
}
