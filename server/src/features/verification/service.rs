//! Every change to a request first locks its user's row, which orders submissions, renames and decisions.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    queries,
    types::{Decision, VerificationInput, VerificationKind, VerificationStatus},
};
use crate::{
    domain::UserRole,
    error::{ApiError, ApiResult, Refusal},
    features::{
        media::{self, types::MediaPurpose},
        notifications::{NewNotification, NotificationCategory, NotificationTarget},
        profiles::queries::lock_profile,
    },
    state::AppState,
    write_transaction::WriteTransaction,
};

const DOCUMENT_RETENTION: TimeDelta = TimeDelta::days(30);
const ALREADY_VERIFIED: Refusal = Refusal::conflict("already_verified", "the user already has this badge");

pub(super) async fn submit_documents(
    state: &AppState,
    user_id: Uuid,
    input: &VerificationInput,
) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    lock_eligible_user(&mut transaction, user_id, input.kind).await?;
    if let Some(mut previous) = queries::find_request(&mut transaction, user_id, input.kind).await? {
        if previous.status == VerificationStatus::Verified {
            return Err(ALREADY_VERIFIED.into());
        }
        previous
            .document_ids
            .retain(|id| !input.document_ids.contains(id));
        media::service::delete_media(&mut *transaction, &previous.document_ids).await?;
    }
    let purpose = MediaPurpose::Verification;
    media::service::attach_media(
        &mut *transaction,
        user_id,
        purpose,
        &input.document_ids,
        "documentIds",
    )
    .await?;
    queries::upsert_request(&mut transaction, user_id, input, state.now()).await?;
    queries::update_badges(&mut transaction, user_id).await?;
    Ok(transaction.commit().await?)
}

/// Grants or removes a badge, and tells the user.
pub async fn decide_verification(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
    kind: VerificationKind,
    decision: Decision,
) -> ApiResult<()> {
    lock_eligible_user(transaction, user_id, kind).await?;
    let (rejection_reason, notification_kind) = match (decision, kind) {
        (Decision::Approve, VerificationKind::Identity) => (None, "verification.identity_verified"),
        (Decision::Approve, VerificationKind::Studio) => (None, "verification.studio_verified"),
        (Decision::Reject(reason), _) => (Some(reason), "verification.rejected"),
    };
    let now = transaction.now();
    queries::upsert_decision(
        transaction,
        user_id,
        kind,
        rejection_reason,
        now,
        now + DOCUMENT_RETENTION,
    )
    .await?;
    queries::update_badges(transaction, user_id).await?;

    let target = NotificationTarget::Verification;
    transaction.notify(
        user_id,
        NewNotification::new(NotificationCategory::Business, notification_kind, target),
    );
    Ok(())
}

/// Hides the badges of a renamed user until staff have seen the new name. The caller holds the user's lock.
pub async fn reopen_after_rename(
    connection: &mut PgConnection,
    user_id: Uuid,
    previous_name: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    queries::reopen_requests(connection, user_id, previous_name, now).await?;
    queries::update_badges(connection, user_id).await
}

pub(super) async fn delete_expired_documents(state: AppState) -> ApiResult<()> {
    Ok(queries::delete_expired_documents(&state.pool, state.now()).await?)
}

async fn lock_eligible_user(
    connection: &mut PgConnection,
    user_id: Uuid,
    kind: VerificationKind,
) -> ApiResult<()> {
    match (lock_profile(connection, user_id).await?.role, kind) {
        (UserRole::Studio, _) | (UserRole::Freelancer, VerificationKind::Identity) => Ok(()),
        _ => Err(ApiError::Forbidden),
    }
}
