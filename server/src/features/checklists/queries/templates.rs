use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use crate::features::checklists::types::ChecklistTemplate;

pub async fn list_templates(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
) -> sqlx::Result<Vec<ChecklistTemplate>> {
    sqlx::query_as!(
        ChecklistTemplate,
        r#"SELECT id AS "id?", kind AS "kind: _", title, items AS "items: _"
           FROM checklist_templates WHERE owner_id = $1 ORDER BY title"#,
        owner_id
    )
    .fetch_all(executor)
    .await
}

pub async fn count_templates(connection: &mut PgConnection, owner_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM checklist_templates WHERE owner_id = $1"#,
        owner_id
    )
    .fetch_one(connection)
    .await
}

/// Copies the checklist without its ticks, and replaces the owner's template of the same title.
pub async fn upsert_template(
    connection: &mut PgConnection,
    owner_id: Uuid,
    checklist_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO checklist_templates (id, owner_id, kind, title, items)
         SELECT $3, $1, kind, title, (
             SELECT coalesce(jsonb_agg(
                 jsonb_build_object('section', section, 'text', text, 'isMustHave', is_must_have)
                 ORDER BY position
             ), '[]')
             FROM checklist_items WHERE checklist_id = $2
         )
         FROM checklists WHERE id = $2
         ON CONFLICT (owner_id, title) DO UPDATE SET kind = excluded.kind, items = excluded.items",
        owner_id,
        checklist_id,
        Uuid::now_v7(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_template(executor: impl PgExecutor<'_>, owner_id: Uuid, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM checklist_templates WHERE id = $2 AND owner_id = $1",
        owner_id,
        id
    )
    .execute(executor)
    .await?;
    Ok(())
}
