use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::features::checklists::types::{ChecklistChanges, ChecklistRecord, NewChecklist};

/// A checklist with its items, and a user who can read it.
pub struct Readership {
    pub user_id: Uuid,
    pub checklist_id: Uuid,
    pub item_ids: Vec<Uuid>,
}

pub async fn load_checklists(
    connection: &mut PgConnection,
    user_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<ChecklistRecord>> {
    sqlx::query_as!(
        ChecklistRecord,
        r#"SELECT checklist.id, project.owner_id, project_id, project.title AS project_title, event_id,
                  kind AS "kind: _", checklist.title, checklist.created_at
           FROM checklists checklist JOIN projects project ON project.id = project_id
           WHERE checklist.id = ANY($2)
             AND EXISTS (SELECT FROM checklist_readers WHERE checklist_id = checklist.id AND user_id = $1)"#,
        user_id,
        ids,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_checklist_ids(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT DISTINCT checklist_id AS "id!" FROM checklist_readers WHERE user_id = $1"#,
        user_id
    )
    .fetch_all(connection)
    .await
}

/// Returns false unless the checklist belongs to `owner_id`.
pub async fn lock_checklist(connection: &mut PgConnection, owner_id: Uuid, id: Uuid) -> sqlx::Result<bool> {
    let row = sqlx::query!(
        "SELECT checklist.id FROM checklists checklist JOIN projects project ON project.id = project_id
         WHERE checklist.id = $2 AND project.owner_id = $1 FOR NO KEY UPDATE OF checklist",
        owner_id,
        id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(row.is_some())
}

/// Returns the users who can read the checklist. The lock on its event delays a change of the
/// event's crew until the commit, so that no new reader misses this transaction's changes.
pub async fn lock_readers(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query!(
        "SELECT event.id FROM project_events event JOIN checklists checklist ON checklist.event_id = event.id
         WHERE checklist.id = $1 FOR KEY SHARE OF event",
        id
    )
    .fetch_optional(&mut *connection)
    .await?;
    sqlx::query_scalar!(
        r#"SELECT user_id AS "user_id!" FROM checklist_readers WHERE checklist_id = $1"#,
        id
    )
    .fetch_all(connection)
    .await
}

/// Lists the readers of the project's checklists, or only of those of `event_id`.
pub async fn list_readerships(
    connection: &mut PgConnection,
    project_id: Uuid,
    event_id: Option<Uuid>,
) -> sqlx::Result<Vec<Readership>> {
    sqlx::query_as!(
        Readership,
        r#"SELECT reader.user_id AS "user_id!", checklist.id AS checklist_id,
                  array(SELECT id FROM checklist_items WHERE checklist_id = checklist.id) AS "item_ids!"
           FROM checklists checklist JOIN checklist_readers reader ON reader.checklist_id = checklist.id
           WHERE checklist.project_id = $1 AND ($2::uuid IS NULL OR checklist.event_id = $2)"#,
        project_id,
        event_id,
    )
    .fetch_all(connection)
    .await
}

/// Returns false if the id exists already.
pub async fn insert_checklist(
    connection: &mut PgConnection,
    checklist: &NewChecklist,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO checklists (id, project_id, event_id, kind, title, created_at)
         VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (id) DO NOTHING",
        checklist.id,
        checklist.project_id,
        checklist.event_id,
        checklist.kind as _,
        checklist.title,
        now,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn update_checklist(
    connection: &mut PgConnection,
    id: Uuid,
    changes: &ChecklistChanges,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE checklists SET event_id = $2, kind = $3, title = $4 WHERE id = $1",
        id,
        changes.event_id,
        changes.kind as _,
        changes.title,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_checklist(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM checklists WHERE id = $1", id)
        .execute(connection)
        .await?;
    Ok(())
}
