use super::queries::{items, lists};
pub use super::{
    queries::{
        items::{list_checklist_item_ids, load_checklist_items},
        lists::{list_checklist_ids, load_checklists},
    },
    types::{ChecklistItemPayload, ChecklistItemRecord, ChecklistRecord},
};
use crate::{
    error::{ApiError, ApiResult},
    features::sync::{Effect, Entity, Operation, OperationKind},
    http::AuthenticatedUser,
    write_transaction::WriteTransaction,
};

pub async fn apply_checklist_item_operation(
    transaction: &mut WriteTransaction,
    user: &AuthenticatedUser,
    operation: &Operation,
) -> ApiResult<Effect> {
    if operation.op == OperationKind::Delete {
        return Err(ApiError::Forbidden);
    }
    let ChecklistItemPayload { is_done } = operation.parse_payload()?;
    let item_id = operation.record_id;
    let reader_ids = match items::find_checklist_id(transaction, item_id).await? {
        Some(checklist_id) => lists::lock_readers(transaction, checklist_id).await?,
        None => Vec::new(),
    };
    // The item was deleted, or the user's booking was cancelled, while the device was offline.
    // The user has nothing to correct, so the tick is dropped instead of rejected.
    if !reader_ids.contains(&user.id) {
        return Ok(Effect::Superseded);
    }
    if !items::update_tick(transaction, item_id, user.id, is_done, operation.updated_at).await? {
        return Ok(Effect::Superseded);
    }
    for reader_id in reader_ids {
        transaction.record_change(reader_id, Entity::ChecklistItem, item_id);
    }
    Ok(Effect::Applied)
}
