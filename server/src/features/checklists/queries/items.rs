use chrono::{DateTime, Utc};
use sqlx::{PgConnection, types::Json};
use uuid::Uuid;

use crate::features::checklists::types::{ChecklistItemInput, ChecklistItemRecord};

pub async fn load_checklist_items(
    connection: &mut PgConnection,
    user_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<ChecklistItemRecord>> {
    sqlx::query_as!(
        ChecklistItemRecord,
        r#"SELECT item.id, checklist_id, section, text, is_must_have, position, is_done, ticked_at,
                  (SELECT name FROM users WHERE id = ticked_by AND id <> $1) AS ticked_by_name
           FROM checklist_items item
           WHERE item.id = ANY($2) AND EXISTS (
               SELECT FROM checklist_readers reader WHERE reader.checklist_id = item.checklist_id AND user_id = $1
           )"#,
        user_id,
        ids,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_checklist_item_ids(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM checklist_items
         WHERE checklist_id IN (SELECT checklist_id FROM checklist_readers WHERE user_id = $1)",
        user_id
    )
    .fetch_all(connection)
    .await
}

pub async fn list_item_ids(connection: &mut PgConnection, checklist_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM checklist_items WHERE checklist_id = $1",
        checklist_id
    )
    .fetch_all(connection)
    .await
}

pub async fn find_checklist_id(connection: &mut PgConnection, item_id: Uuid) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!("SELECT checklist_id FROM checklist_items WHERE id = $1", item_id)
        .fetch_optional(connection)
        .await
}

pub async fn insert_items(
    connection: &mut PgConnection,
    checklist_id: Uuid,
    items: &[ChecklistItemInput],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO checklist_items (id, checklist_id, section, text, is_must_have, position)
         SELECT gen_random_uuid(), $1, item ->> 'section', item ->> 'text', (item -> 'isMustHave')::boolean,
                position
         FROM jsonb_array_elements($2) WITH ORDINALITY AS input (item, position)",
        checklist_id,
        Json(items) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// A new item, or one that changes its section, goes last. Returns false if `id` is in another list.
pub async fn upsert_item(
    connection: &mut PgConnection,
    checklist_id: Uuid,
    id: Uuid,
    item: &ChecklistItemInput,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO checklist_items AS stored (id, checklist_id, section, text, is_must_have, position)
         SELECT $2, $1, $3, $4, $5, coalesce(max(position), 0) + 1 FROM checklist_items WHERE checklist_id = $1
         ON CONFLICT (id) DO UPDATE
         SET section = $3, text = $4, is_must_have = $5,
             position = CASE WHEN stored.section = $3 THEN stored.position ELSE excluded.position END
         WHERE stored.checklist_id = $1",
        checklist_id,
        id,
        item.section,
        item.text,
        item.is_must_have,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn delete_item(connection: &mut PgConnection, checklist_id: Uuid, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM checklist_items WHERE id = $2 AND checklist_id = $1",
        checklist_id,
        id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Items missing from `item_ids` follow the others. Returns the ids of the items that moved.
pub async fn update_positions(
    connection: &mut PgConnection,
    checklist_id: Uuid,
    item_ids: &[Uuid],
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "UPDATE checklist_items item SET position = ordered.position
         FROM (
             SELECT id, row_number() OVER (ORDER BY array_position($2, id), position) AS position
             FROM checklist_items WHERE checklist_id = $1
         ) ordered
         WHERE item.id = ordered.id AND item.position <> ordered.position
         RETURNING item.id",
        checklist_id,
        item_ids,
    )
    .fetch_all(connection)
    .await
}

/// Returns false if the item has a later tick. Of two equal times, the one applied last wins,
/// because the server clamps the times of one batch to the same instant.
pub async fn update_tick(
    connection: &mut PgConnection,
    id: Uuid,
    user_id: Uuid,
    is_done: bool,
    ticked_at: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE checklist_items SET is_done = $3, ticked_at = $4, ticked_by = $2
         WHERE id = $1 AND (ticked_at IS NULL OR ticked_at <= $4)",
        id,
        user_id,
        is_done,
        ticked_at,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}
