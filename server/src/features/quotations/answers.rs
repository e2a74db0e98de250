//! The client's answers. Each is checked under the row's lock, so one of two racing writes sees the other.

use chrono::NaiveDate;
use uuid::Uuid;

use super::{
    errors::{EXPIRED, NOT_OPEN, STALE_REVISION},
    queries::{
        read::{self, LinkTarget},
        status,
    },
    service::{build_notification, lock_own_quotation, publish_change},
    types::{QuotationRecord, QuotationStatus},
};
use crate::{
    domain::Money,
    error::{ApiError, ApiResult, Refusal},
    http::AuthenticatedUser,
    state::AppState,
    write_transaction::WriteTransaction,
};

#[derive(Clone, Copy, Debug)]
pub enum Answer<'a> {
    Accept { name: &'a str },
    Decline { reason: &'a str },
    RequestChange { message: &'a str },
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum AnswerOutcome {
    Stored,
    /// The quotation is answered already, or expired.
    Closed,
    StaleRevision,
}

/// Stores an answer that was given on the link page to `revision`.
pub async fn answer_by_link(
    state: &AppState,
    token: &str,
    target: &LinkTarget,
    revision: i32,
    answer: Answer<'_>,
) -> ApiResult<AnswerOutcome> {
    let mut transaction = WriteTransaction::begin(state).await?;
    let (id, owner_id, now) = (target.quotation_id, target.owner.id, transaction.now());
    let quotation = read::lock_quotation(&mut transaction, owner_id, id)
        .await?
        .filter(|quotation| quotation.public_token.as_deref() == Some(token))
        .ok_or(ApiError::NotFound)?;
    if check_is_open(&quotation, target.get_local_date(now)?).is_err() {
        return Ok(AnswerOutcome::Closed);
    }
    if quotation.revision != revision {
        return Ok(AnswerOutcome::StaleRevision);
    }

    let kind = match answer {
        Answer::Accept { name } => {
            status::mark_accepted(&mut transaction, id, Some(name), now).await?;
            "quotations.accepted"
        }
        Answer::Decline { reason } => {
            status::mark_declined(&mut transaction, id, reason, now).await?;
            "quotations.declined"
        }
        Answer::RequestChange { message } => {
            status::store_change_request(&mut transaction, id, message, now).await?;
            "quotations.change_requested"
        }
    };
    let notification = build_notification(kind, id, quotation.number)
        .with_text("client", &target.client_name)
        .with_text("total", Money::new(quotation.total, quotation.currency));
    transaction.notify(owner_id, notification);
    publish_change(&mut transaction, owner_id, id).await?;
    transaction.commit().await?;
    Ok(AnswerOutcome::Stored)
}

/// Records an acceptance that the client gave by phone or in person. Repeating it changes nothing.
pub async fn record_acceptance(
    transaction: &mut WriteTransaction,
    user: &AuthenticatedUser,
    id: Uuid,
    revision: i32,
) -> ApiResult<()> {
    let now = transaction.now();
    let quotation = lock_own_quotation(transaction, user.id, id).await?;
    if quotation.revision != revision {
        return Err(STALE_REVISION.into());
    }
    if quotation.status == QuotationStatus::Accepted {
        return Ok(());
    }
    check_is_open(&quotation, user.get_today(now))?;
    status::mark_accepted(transaction, id, None, now).await?;
    publish_change(transaction, user.id, id).await
}

fn check_is_open(quotation: &QuotationRecord, today: NaiveDate) -> Result<(), Refusal> {
    match quotation.get_status(today) {
        QuotationStatus::Sent => Ok(()),
        QuotationStatus::Expired => Err(EXPIRED),
        _ => Err(NOT_OPEN),
    }
}
