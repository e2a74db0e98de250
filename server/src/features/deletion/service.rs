use chrono::TimeDelta;
use uuid::Uuid;

use super::{
    client_notices::{list_client_notices, send_client_notices},
    erasure, queries,
};
use crate::{error::ApiResult, features::bookings, state::AppState, write_transaction::WriteTransaction};

/// How long clients can still open what they accepted or signed.
const DOCUMENT_RETENTION: TimeDelta = TimeDelta::days(90);

/// Anonymises the user and erases their data in one transaction. The caller has verified a code.
pub async fn delete_account(state: &AppState, user_id: Uuid) -> ApiResult<()> {
    let mut transaction = WriteTransaction::begin(state).await?;
    let now = transaction.now();
    bookings::queries::lock_calendars(&mut transaction, &[user_id]).await?;
    let notices = list_client_notices(&mut transaction, user_id, now).await?;
    for record in queries::list_shared_records(&mut transaction, user_id).await? {
        transaction.record_change(record.user_id, record.entity, record.record_id);
    }

    // Before the cancellations, so that their notifications copy no name.
    erasure::anonymise_user(&mut transaction, user_id, now).await?;
    bookings::service::cancel_future_bookings(&mut transaction, user_id).await?;
    erasure::erase_records(&mut transaction, user_id).await?;
    transaction.commit().await?;

    send_client_notices(state, notices).await;
    Ok(())
}

pub(super) async fn erase_retained_documents(state: AppState) -> ApiResult<()> {
    let deleted_by = state.now() - DOCUMENT_RETENTION;
    for user_id in queries::list_users_with_retained_rows(&state.pool, deleted_by).await? {
        let mut transaction = state.pool.begin().await?;
        erasure::erase_retained_rows(&mut transaction, user_id).await?;
        transaction.commit().await?;
    }
    Ok(())
}
