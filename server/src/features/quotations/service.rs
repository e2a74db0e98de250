use uuid::Uuid;

use super::{
    errors::{EXPIRED, IMPORTED},
    queries::{read, status},
    rules::{format_number, get_unanswered_status},
    types::{QuotationRecord, QuotationStatus},
};
use crate::{
    error::{ApiError, ApiResult},
    features::{
        links,
        notifications::{NewNotification, NotificationCategory, NotificationTarget},
        reminders::{self, AutomaticReminder, ReminderKind},
        sync::Entity,
    },
    http::AuthenticatedUser,
    state::AppState,
    write_transaction::WriteTransaction,
};

const EXPIRY_BATCH_SIZE: i64 = 500;

/// Locks one of the owner's quotations for a change of status.
pub async fn lock_own_quotation(
    transaction: &mut WriteTransaction,
    owner_id: Uuid,
    id: Uuid,
) -> ApiResult<QuotationRecord> {
    match read::lock_quotation(transaction, owner_id, id).await? {
        None => Err(ApiError::NotFound),
        Some(quotation) if quotation.is_imported => Err(IMPORTED.into()),
        Some(quotation) => Ok(quotation),
    }
}

/// Returns the token of the quotation's link, and creates it if there is none. A draft becomes sent.
pub async fn send_quotation(
    transaction: &mut WriteTransaction,
    user: &AuthenticatedUser,
    id: Uuid,
) -> ApiResult<String> {
    let now = transaction.now();
    let quotation = lock_own_quotation(transaction, user.id, id).await?;
    if let Some(token) = quotation.public_token {
        return Ok(token);
    }
    let is_outdated =
        get_unanswered_status(quotation.valid_until, user.get_today(now)) == QuotationStatus::Expired;
    if quotation.status == QuotationStatus::Draft && is_outdated {
        return Err(EXPIRED.into());
    }
    let token = links::generate_token();
    status::store_token(transaction, id, &token, now).await?;
    publish_change(transaction, user.id, id).await?;
    Ok(token)
}

pub async fn revoke_link(transaction: &mut WriteTransaction, owner_id: Uuid, id: Uuid) -> ApiResult<()> {
    if let Some(token) = lock_own_quotation(transaction, owner_id, id).await?.public_token {
        links::revoke_token(&mut **transaction, &token).await?;
        status::remove_token(transaction, id).await?;
        transaction.record_change(owner_id, Entity::Quotation, id);
    }
    Ok(())
}

pub async fn mark_opened(state: &AppState, owner_id: Uuid, quotation: &QuotationRecord) -> ApiResult<()> {
    let mut transaction = WriteTransaction::begin(state).await?;
    status::mark_opened(&mut transaction, quotation.id, quotation.revision, state.now()).await?;
    transaction.record_change(owner_id, Entity::Quotation, quotation.id);
    transaction.commit().await
}

pub async fn expire_quotations(state: AppState) -> ApiResult<()> {
    loop {
        let mut transaction = WriteTransaction::begin(&state).await?;
        let expired = status::expire_quotations(&mut transaction, state.now(), EXPIRY_BATCH_SIZE).await?;
        if expired.is_empty() {
            return Ok(());
        }
        for quotation in expired {
            transaction.record_change(quotation.owner_id, Entity::Quotation, quotation.id);
        }
        transaction.commit().await?;
    }
}

/// Follows a change of status: syncs it, and keeps the reminder on `validUntil` only while it is sent.
pub async fn publish_change(transaction: &mut WriteTransaction, owner_id: Uuid, id: Uuid) -> ApiResult<()> {
    transaction.record_change(owner_id, Entity::Quotation, id);
    let quotation = read::find_quotation(transaction, owner_id, id).await?;
    let Some(quotation) = quotation.filter(|quotation| quotation.status == QuotationStatus::Sent) else {
        return cancel_expiry_reminder(transaction, owner_id, id).await;
    };
    let client_name = read::get_client_name(transaction, quotation.client_id).await?;
    let reminder = AutomaticReminder {
        owner_id,
        kind: ReminderKind::Quotation,
        source_id: id,
        date: quotation.valid_until,
        subject: &format!("{} · {client_name}", format_number(quotation.number)),
        target: NotificationTarget::Quotation { id },
    };
    reminders::service::schedule_reminder(transaction, reminder).await
}

pub async fn cancel_expiry_reminder(
    transaction: &mut WriteTransaction,
    owner_id: Uuid,
    id: Uuid,
) -> ApiResult<()> {
    reminders::service::cancel_reminder(transaction, owner_id, ReminderKind::Quotation, id).await
}

pub fn build_notification(kind: &'static str, id: Uuid, number: i32) -> NewNotification {
    NewNotification::new(
        NotificationCategory::Business,
        kind,
        NotificationTarget::Quotation { id },
    )
    .with_text("number", format_number(number))
}
