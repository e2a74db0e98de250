use uuid::Uuid;

use super::{Entity, entities::list_visible_ids, queries};
use crate::{error::ApiResult, realtime::ServerEvent, write_transaction::WriteTransaction};

/// Records a change for every record that `user_id` can see, after a bulk write.
pub async fn record_all_changes(transaction: &mut WriteTransaction, user_id: Uuid) -> ApiResult<()> {
    for entity in Entity::ALL {
        for record_id in list_visible_ids(transaction, user_id, entity).await? {
            transaction.record_change(user_id, entity, record_id);
        }
    }
    Ok(())
}

/// Makes the user's devices download everything again and hold their unsent operations for review.
/// It locks the user's version counter, so call it just before the commit.
pub async fn start_new_epoch(transaction: &mut WriteTransaction, user_id: Uuid) -> ApiResult<()> {
    queries::replace_epoch(transaction, user_id).await?;
    record_all_changes(transaction, user_id).await?;
    transaction.publish(user_id, ServerEvent::SyncChanged);
    Ok(())
}
