use chrono::TimeDelta;
use uuid::Uuid;

use super::{
    errors::THREAD_CLOSED,
    queries::{
        messages::{self, InsertedMessage},
        threads,
    },
    safety::find_flag_reason,
    types::{Message, NewMessage, ThreadInput},
};
use crate::{
    domain::UserRole,
    error::{ApiError, ApiResult},
    features::{
        media::{self, types::MediaPurpose},
        notifications::{
            NewNotification, NotificationCategory, NotificationTarget, service::deliver_notification,
        },
        profiles::queries::find_visible_user,
    },
    http::validation::validate_input,
    rate_limit::RateLimit,
    realtime::{ServerEvent, SocketId},
    state::AppState,
    text::clean_text,
};

const PUSH_PREVIEW_LENGTH: usize = 140;
const NEW_THREAD_LIMIT: RateLimit = RateLimit {
    name: "new_thread",
    max_requests: 100,
    window: TimeDelta::hours(1),
};

pub async fn find_or_create_thread(state: &AppState, user_id: Uuid, input: &ThreadInput) -> ApiResult<Uuid> {
    if let Some(thread_id) = threads::find_thread_id(&state.pool, user_id, input).await? {
        return Ok(thread_id);
    }
    // A client account has no app, and so no chat.
    find_visible_user(&state.pool, user_id, input.user_id)
        .await?
        .filter(|peer| peer.id != user_id && peer.role != UserRole::Client)
        .ok_or(ApiError::NotFound)?;
    check_subject(state, user_id, input).await?;
    NEW_THREAD_LIMIT.check(state, user_id).await?;
    Ok(threads::insert_thread(&state.pool, user_id, input).await?)
}

/// Stores and delivers a message, or returns the stored one if the sender has used its id before.
/// `origin` is the socket that it came from, which gets an acknowledgement instead of `message:new`.
pub async fn send_message(
    state: &AppState,
    sender_id: Uuid,
    mut input: NewMessage,
    origin: Option<SocketId>,
) -> ApiResult<Message> {
    input.text = clean_text(&input.text);
    validate_input(&input)?;
    match store_message(state, sender_id, &input).await {
        Ok(Some(InsertedMessage {
            message,
            recipient_id,
        })) => {
            state.realtime.publish_message(&message, recipient_id, origin);
            if !state.realtime.is_connected(recipient_id) && state.adapters.push_sender.is_some() {
                tokio::spawn(push_message(state.clone(), message.clone(), recipient_id));
            }
            Ok(message)
        }
        Ok(None) => find_resent_message(state, sender_id, &input).await,
        Err(ApiError::Database(sqlx::Error::Database(error))) if error.is_unique_violation() => {
            find_resent_message(state, sender_id, &input).await
        }
        Err(error) => Err(error),
    }
}

/// Records that the user has read the thread up to `sequence`, and tells both members' devices.
pub async fn mark_read(state: &AppState, user_id: Uuid, thread_id: Uuid, sequence: i64) -> ApiResult<()> {
    if let Some(position) = threads::advance_read_sequence(&state.pool, user_id, thread_id, sequence).await? {
        let event = ServerEvent::ThreadRead {
            thread_id,
            user_id,
            sequence: position.sequence,
        };
        state.realtime.publish(position.peer_id, event.clone());
        state.realtime.publish(user_id, event);
    }
    Ok(())
}

async fn check_subject(state: &AppState, user_id: Uuid, input: &ThreadInput) -> ApiResult<()> {
    match (input.job_id, input.listing_id) {
        (None, None) => Ok(()),
        (Some(_), Some(_)) => Err(ApiError::invalid_field("listingId", "invalid")),
        _ => match threads::find_subject_owner_id(&state.pool, input).await? {
            Some(owner_id) if [user_id, input.user_id].contains(&owner_id) => Ok(()),
            _ => Err(ApiError::NotFound),
        },
    }
}

/// A text costs one statement. Only a photo needs a transaction, to share it with the recipient.
async fn store_message(
    state: &AppState,
    sender_id: Uuid,
    input: &NewMessage,
) -> ApiResult<Option<InsertedMessage>> {
    let (flag_reason, now) = (find_flag_reason(&input.text), state.now());
    let Some(photo_id) = input.photo_id else {
        return Ok(messages::insert_message(&state.pool, sender_id, input, flag_reason, now).await?);
    };
    let mut transaction = state.pool.begin().await?;
    media::service::attach_media(
        &mut *transaction,
        sender_id,
        MediaPurpose::Chat,
        &[photo_id],
        "photoId",
    )
    .await?;
    let Some(inserted) =
        messages::insert_message(&mut *transaction, sender_id, input, flag_reason, now).await?
    else {
        return Ok(None);
    };
    media::service::grant_read_access(&mut *transaction, photo_id, &[inserted.recipient_id]).await?;
    transaction.commit().await?;
    Ok(Some(inserted))
}

/// Explains why nothing was stored: the message already exists, or the sender may not write.
async fn find_resent_message(state: &AppState, sender_id: Uuid, input: &NewMessage) -> ApiResult<Message> {
    match messages::load_messages(&state.pool, &[input.id]).await?.pop() {
        Some(stored) if (stored.sender_id, stored.thread_id) == (sender_id, input.thread_id) => Ok(stored),
        Some(_) => Err(ApiError::invalid_field("id", "invalid")),
        None => match threads::find_last_sequence(&state.pool, sender_id, input.thread_id).await? {
            Some(_) => Err(THREAD_CLOSED.into()),
            None => Err(ApiError::NotFound),
        },
    }
}

async fn push_message(state: AppState, message: Message, recipient_id: Uuid) {
    let sender = match find_visible_user(&state.pool, recipient_id, message.sender_id).await {
        Ok(Some(sender)) => sender,
        Ok(None) => return,
        Err(error) => return tracing::warn!(%error, message_id = %message.id, "push failed"),
    };
    // A push cannot carry the safety banner, so it does not carry a flagged text either.
    let kind = match (message.flagged, message.text.is_empty()) {
        (true, _) => "chat.flagged_message",
        (false, true) => "chat.photo",
        (false, false) => "chat.message",
    };
    let target = NotificationTarget::Thread {
        id: message.thread_id,
    };
    let notification = NewNotification::new(NotificationCategory::Messages, kind, target)
        .with_text("name", sender.name)
        .with_text(
            "text",
            message.text.chars().take(PUSH_PREVIEW_LENGTH).collect::<String>(),
        )
        .without_listing();
    deliver_notification(&state, recipient_id, notification);
}
