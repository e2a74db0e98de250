use chrono::TimeDelta;
use uuid::Uuid;

use super::{
    errors::{BOOKING_REQUEST_ANSWERED, BOOKING_REQUEST_PAST, OWN_PROFILE},
    queries::{self, Answer},
    types::{BookingRequest, BookingRequestInput, BookingRequestStatus},
};
use crate::{
    domain::date_format::format_long_date,
    error::{ApiError, ApiResult},
    features::{
        bookings::{self, BookingSource, CalendarEvent, NewBooking},
        khata::{
            self,
            types::{ClientIdentity, ClientKind},
        },
        notifications::{NewNotification, NotificationCategory, NotificationTarget},
        profiles::queries::{find_visible_user, get_account},
    },
    http::AuthenticatedUser,
    rate_limit::RateLimit,
    state::AppState,
    write_transaction::WriteTransaction,
};

const REQUESTS_PER_CLIENT: RateLimit = RateLimit {
    name: "booking_requests",
    max_requests: 20,
    window: TimeDelta::days(1),
};

/// Stores a request and notifies the owner. A repeat with the same id does neither.
pub async fn send_request(
    state: &AppState,
    owner_id: Uuid,
    client_user_id: Uuid,
    input: &BookingRequestInput,
) -> ApiResult<()> {
    if owner_id == client_user_id {
        return Err(OWN_PROFILE.into());
    }
    find_visible_user(&state.pool, client_user_id, owner_id)
        .await?
        .ok_or(ApiError::NotFound)?;
    REQUESTS_PER_CLIENT.check(state, client_user_id).await?;

    let mut transaction = WriteTransaction::begin(state).await?;
    if !queries::insert_request(&mut *transaction, owner_id, client_user_id, input, state.now()).await? {
        return Ok(());
    }
    queries::update_client_account(&mut *transaction, client_user_id, input).await?;
    let target = NotificationTarget::BookingRequest { id: input.id };
    let notification = NewNotification::new(
        NotificationCategory::Bookings,
        "client_bookings.requested",
        target,
    )
    .with_text("name", &input.name)
    .with_text("event", &input.event.name)
    .with_date("date", input.event.date)
    .with_actor(client_user_id);
    transaction.notify(owner_id, notification);
    transaction.commit().await
}

/// Creates the Khata client and the booking. A repeat changes nothing.
pub async fn accept_request(
    state: &AppState,
    owner: &AuthenticatedUser,
    id: Uuid,
    save_anyway: bool,
) -> ApiResult<()> {
    let mut transaction = WriteTransaction::begin(state).await?;
    let Some(request) =
        lock_unanswered(&mut transaction, owner.id, id, BookingRequestStatus::Accepted).await?
    else {
        return Ok(());
    };
    if request.event.date < owner.get_today(state.now()) {
        return Err(BOOKING_REQUEST_PAST.into());
    }
    let event = CalendarEvent {
        id: Uuid::now_v7(),
        event: &request.event,
        time_zone: owner.time_zone,
    };
    bookings::service::check_clashes(&mut transaction, owner.id, None, &[event], save_anyway).await?;

    let identity = ClientIdentity {
        kind: ClientKind::Client,
        name: &request.client_name,
        phone: request.phone.as_deref(),
        linked_user_id: Some(request.client_user_id),
    };
    let client_id = khata::service::find_or_create_client(&mut transaction, owner.id, identity).await?;
    let new_booking = NewBooking {
        source: BookingSource::Client,
        source_id: Some(id),
        client_user_id: Some(request.client_user_id),
        contact_name: &request.client_name,
        contact_phone: request.phone.as_deref(),
        ..NewBooking::new(owner.id, &request.client_name, event, owner.currency)
    };
    let booking_id = bookings::service::create_booking(&mut transaction, new_booking)
        .await?
        .id;
    queries::store_answer(
        &mut *transaction,
        id,
        Answer::Accepted {
            booking_id,
            client_id,
        },
        state.now(),
    )
    .await?;
    transaction.commit().await?;
    announce_answer(state, owner.id, request, "client_bookings.accepted_text").await
}

/// A repeat changes nothing.
pub async fn decline_request(state: &AppState, owner_id: Uuid, id: Uuid, reply: &str) -> ApiResult<()> {
    let mut transaction = WriteTransaction::begin(state).await?;
    let Some(request) =
        lock_unanswered(&mut transaction, owner_id, id, BookingRequestStatus::Declined).await?
    else {
        return Ok(());
    };
    queries::store_answer(&mut *transaction, id, Answer::Declined { reply }, state.now()).await?;
    transaction.commit().await?;
    announce_answer(state, owner_id, request, "client_bookings.declined_text").await
}

/// Returns `None` if the request already has `new_status`, and an error if it has the other answer.
async fn lock_unanswered(
    transaction: &mut WriteTransaction,
    owner_id: Uuid,
    id: Uuid,
    new_status: BookingRequestStatus,
) -> ApiResult<Option<BookingRequest>> {
    let request = queries::lock_request(transaction, owner_id, id)
        .await?
        .ok_or(ApiError::NotFound)?;
    match request.status {
        BookingRequestStatus::New => Ok(Some(request)),
        status if status == new_status => Ok(None),
        _ => Err(BOOKING_REQUEST_ANSWERED.into()),
    }
}

/// A client has no app, so the answer goes by SMS or e-mail, in the background. A failure is only logged.
async fn announce_answer(
    state: &AppState,
    owner_id: Uuid,
    request: BookingRequest,
    text_key: &str,
) -> ApiResult<()> {
    let language = request.language;
    let owner_name = get_account(&state.pool, owner_id).await?.name;
    let date = format_long_date(request.event.date, language);
    let url = state
        .settings
        .build_url(&format!("/p/{owner_id}/me?lang={}", language.as_str()));
    let text = language.translate_with(text_key, &[("name", &owner_name), ("date", &date), ("url", &url)]);
    let state = state.clone();
    tokio::spawn(async move {
        let result = match (&state.adapters.sms_sender, &request.phone, &request.email) {
            (Some(sms_sender), Some(phone), _) => sms_sender.send(phone, &text).await,
            (_, _, Some(address)) => {
                let subject = language.translate("client_bookings.answer_subject");
                state.adapters.mailer.send(address, &subject, &text).await
            }
            _ => Ok(()),
        };
        if let Err(error) = result {
            tracing::error!(%error, "could not send the answer to a booking request");
        }
    });
    Ok(())
}
