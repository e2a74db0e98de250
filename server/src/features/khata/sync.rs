use sqlx::Connection;
use uuid::Uuid;

use super::{
    due_reminders::refresh_due_reminders,
    errors::{ENTRY_ALREADY_REVERSED, ENTRY_DATE_IN_FUTURE, ENTRY_ID_TAKEN},
    queries::{clients, entries::NewEntry},
    service::{reverse_entry, store_entry},
};
pub use super::{
    queries::{
        clients::{list_client_ids, load_clients},
        entries::{list_ledger_entry_ids, load_ledger_entries},
    },
    types::{ClientPayload, ClientRecord, LedgerEntryPayload, LedgerEntryRecord},
};
use crate::{
    error::{ApiError, ApiResult},
    features::sync::{Effect, Entity, Operation, OperationKind},
    http::AuthenticatedUser,
    write_transaction::WriteTransaction,
};

pub async fn apply_client_operation(
    transaction: &mut WriteTransaction,
    user: &AuthenticatedUser,
    operation: &Operation,
) -> ApiResult<Effect> {
    let effect = match operation.op {
        OperationKind::Upsert => save_client(transaction, user.id, operation).await?,
        OperationKind::Delete => remove_client(transaction, user.id, operation).await?,
    };
    if effect == Effect::Applied {
        transaction.record_change(user.id, Entity::Client, operation.record_id);
    }
    Ok(effect)
}

async fn save_client(
    transaction: &mut WriteTransaction,
    owner_id: Uuid,
    operation: &Operation,
) -> ApiResult<Effect> {
    let (id, client) = (operation.record_id, operation.parse_payload()?);
    if clients::upsert_client(transaction, owner_id, id, &client, operation.updated_at).await? {
        // The reminders hold the name.
        refresh_due_reminders(transaction, owner_id, id).await?;
        return Ok(Effect::Applied);
    }
    let is_owned = !load_clients(transaction, owner_id, &[id]).await?.is_empty();
    if is_owned {
        Ok(Effect::Superseded)
    } else {
        Err(ApiError::NotFound)
    }
}

/// A client that an entry, quotation, project or agreement refers to stays, archived.
async fn remove_client(
    transaction: &mut WriteTransaction,
    owner_id: Uuid,
    operation: &Operation,
) -> ApiResult<Effect> {
    let id = operation.record_id;
    if !clients::archive_client(transaction, owner_id, id, operation.updated_at).await? {
        return Ok(Effect::Superseded);
    }
    let mut savepoint = transaction.begin().await?;
    match clients::delete_client(&mut savepoint, owner_id, id).await {
        Ok(()) => savepoint.commit().await?,
        Err(sqlx::Error::Database(error)) if error.is_foreign_key_violation() => savepoint.rollback().await?,
        Err(error) => return Err(error.into()),
    }
    Ok(Effect::Applied)
}

pub async fn apply_ledger_entry_operation(
    transaction: &mut WriteTransaction,
    user: &AuthenticatedUser,
    operation: &Operation,
) -> ApiResult<Effect> {
    if operation.op == OperationKind::Delete {
        return Err(ApiError::Forbidden);
    }
    let LedgerEntryPayload { entry, reversal } = operation.parse_payload()?;
    let (id, created_at) = (operation.record_id, operation.updated_at);
    // After a restore, the user can send again an operation that was applied before it.
    if !load_ledger_entries(transaction, user.id, &[id]).await?.is_empty() {
        return Ok(Effect::Superseded);
    }

    let is_reversed_already = match reversal {
        Some(reversal) => !reverse_entry(transaction, user.id, reversal, created_at).await?,
        None => false,
    };
    let input = match (&entry, reversal) {
        (Some(_), _) if is_reversed_already => return Err(ENTRY_ALREADY_REVERSED.into()),
        (Some(input), _) => input,
        (None, Some(_)) if is_reversed_already => return Ok(Effect::Superseded),
        (None, Some(_)) => return Ok(Effect::Applied),
        (None, None) => return Err(ApiError::invalid_field("entry", "required")),
    };
    if input.date > user.get_today(transaction.now()) {
        return Err(ENTRY_DATE_IN_FUTURE.into());
    }
    let entry = NewEntry {
        id,
        owner_id: user.id,
        input,
        booking_id: None,
        created_at,
    };
    if store_entry(transaction, entry).await? {
        Ok(Effect::Applied)
    } else {
        Err(ENTRY_ID_TAKEN.into())
    }
}
