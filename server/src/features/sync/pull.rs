use std::collections::BTreeMap;

use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    Entity,
    entities::{SyncRecords, load_records},
    queries,
    types::Tombstone,
};
use crate::error::ApiResult;

const PAGE_SIZE: i64 = 1_000;

#[derive(Default)]
pub struct PulledPage {
    pub records: SyncRecords,
    pub tombstones: Vec<Tombstone>,
    pub cursor: i64,
    pub remaining_count: i64,
}

/// Loads the current state of the records that changed after `cursor`. A record that changes again
/// meanwhile has a later version, so the next pull repeats it.
pub async fn pull_changes(
    connection: &mut PgConnection,
    user_id: Uuid,
    cursor: i64,
) -> ApiResult<PulledPage> {
    let changes = queries::list_changes(connection, user_id, cursor, PAGE_SIZE).await?;
    let cursor = changes.last().map_or(cursor, |change| change.version);
    let mut page = PulledPage {
        cursor,
        ..PulledPage::default()
    };
    if changes.len() as i64 == PAGE_SIZE {
        page.remaining_count = queries::count_changes(connection, user_id, cursor).await?;
    }

    let mut ids_by_entity: BTreeMap<Entity, Vec<Uuid>> = BTreeMap::new();
    for change in changes {
        ids_by_entity
            .entry(change.entity)
            .or_default()
            .push(change.record_id);
    }
    for (entity, ids) in ids_by_entity {
        let loaded_ids = load_records(connection, user_id, entity, &ids, &mut page.records).await?;
        let missing_ids = ids.into_iter().filter(|id| !loaded_ids.contains(id));
        page.tombstones
            .extend(missing_ids.map(|id| Tombstone { entity, id }));
    }
    Ok(page)
}
