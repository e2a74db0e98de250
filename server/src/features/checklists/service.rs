use uuid::Uuid;

use super::{
    errors::EVENT_NOT_IN_PROJECT,
    queries::{items, lists},
    types::NewChecklist,
};
use crate::{
    error::{ApiError, ApiResult, ConstraintExt},
    features::sync::Entity,
    state::AppState,
    write_transaction::WriteTransaction,
};

/// Does nothing if the id exists already. The caller has checked that the project is the user's.
pub async fn create_checklist(transaction: &mut WriteTransaction, checklist: &NewChecklist) -> ApiResult<()> {
    let now = transaction.now();
    let is_inserted = lists::insert_checklist(transaction, checklist, now)
        .await
        .on_constraint("checklists_event_fkey", EVENT_NOT_IN_PROJECT)?;
    if is_inserted {
        items::insert_items(transaction, checklist.id, &checklist.items).await?;
        record_checklist_change(transaction, checklist.id).await?;
    }
    Ok(())
}

/// Makes every reader pull the project's checklists and their items, or only those of `event_id`.
pub async fn record_project_checklists(
    transaction: &mut WriteTransaction,
    project_id: Uuid,
    event_id: Option<Uuid>,
) -> ApiResult<()> {
    for list in lists::list_readerships(transaction, project_id, event_id).await? {
        record_for_user(transaction, list.user_id, list.checklist_id, &list.item_ids);
    }
    Ok(())
}

/// Makes `user_id`, who has gained or lost access to the event, pull its checklists and their items.
pub async fn record_access_change(
    transaction: &mut WriteTransaction,
    project_id: Uuid,
    event_id: Uuid,
    user_id: Uuid,
) -> ApiResult<()> {
    for list in lists::list_readerships(transaction, project_id, Some(event_id)).await? {
        record_for_user(transaction, user_id, list.checklist_id, &list.item_ids);
    }
    Ok(())
}

/// Begins a transaction that holds the lock on a checklist of `owner_id`.
pub(super) async fn begin_checklist_edit(
    state: &AppState,
    owner_id: Uuid,
    checklist_id: Uuid,
) -> ApiResult<WriteTransaction> {
    let mut transaction = WriteTransaction::begin(state).await?;
    if !lists::lock_checklist(&mut transaction, owner_id, checklist_id).await? {
        return Err(ApiError::NotFound);
    }
    Ok(transaction)
}

/// Makes the current readers pull the checklist and all its items.
pub(super) async fn record_checklist_change(
    transaction: &mut WriteTransaction,
    checklist_id: Uuid,
) -> ApiResult<()> {
    let item_ids = items::list_item_ids(transaction, checklist_id).await?;
    for user_id in lists::lock_readers(transaction, checklist_id).await? {
        record_for_user(transaction, user_id, checklist_id, &item_ids);
    }
    Ok(())
}

pub(super) async fn record_item_changes(
    transaction: &mut WriteTransaction,
    checklist_id: Uuid,
    item_ids: &[Uuid],
) -> ApiResult<()> {
    for user_id in lists::lock_readers(transaction, checklist_id).await? {
        for &item_id in item_ids {
            transaction.record_change(user_id, Entity::ChecklistItem, item_id);
        }
    }
    Ok(())
}

fn record_for_user(transaction: &mut WriteTransaction, user_id: Uuid, checklist_id: Uuid, item_ids: &[Uuid]) {
    transaction.record_change(user_id, Entity::Checklist, checklist_id);
    for &item_id in item_ids {
        transaction.record_change(user_id, Entity::ChecklistItem, item_id);
    }
}
