use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::types::{DeliverableInput, DeliverableRecord};

pub async fn load_deliverables(
    connection: &mut PgConnection,
    user_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<DeliverableRecord>> {
    sqlx::query_as!(
        DeliverableRecord,
        r#"SELECT deliverable.id, project_id, deliverable_type AS "deliverable_type: _", deliverable.title,
                  due_date, deliverable.status AS "status: _", handed_over_at
           FROM deliverables deliverable JOIN projects project ON project.id = project_id
           WHERE project.owner_id = $1 AND deliverable.id = ANY($2)"#,
        user_id,
        ids,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_deliverable_ids(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT deliverable.id FROM deliverables deliverable JOIN projects project ON project.id = project_id
         WHERE project.owner_id = $1",
        user_id
    )
    .fetch_all(connection)
    .await
}

pub(super) async fn list_project_deliverable_ids(
    connection: &mut PgConnection,
    project_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!("SELECT id FROM deliverables WHERE project_id = $1", project_id)
        .fetch_all(connection)
        .await
}

pub(super) async fn has_open_deliverable(
    connection: &mut PgConnection,
    project_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM deliverables WHERE project_id = $1 AND status <> 'handed_over') AS "exists!""#,
        project_id
    )
    .fetch_one(connection)
    .await
}

/// Returns false if `id` belongs to another project.
pub(super) async fn upsert_deliverable(
    connection: &mut PgConnection,
    id: Uuid,
    input: &DeliverableInput,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO deliverables AS stored
             (id, project_id, deliverable_type, title, due_date, status, handed_over_at)
         VALUES ($1, $2, $3, $4, $5, $6, CASE WHEN $6 = 'handed_over' THEN $7::timestamptz END)
         ON CONFLICT (id) DO UPDATE
         SET deliverable_type = $3, title = $4, due_date = $5, status = $6,
             handed_over_at = CASE WHEN $6 = 'handed_over' THEN coalesce(stored.handed_over_at, $7) END
         WHERE stored.project_id = $2",
        id,
        input.project_id,
        input.deliverable_type as _,
        input.title,
        input.due_date,
        input.status as _,
        now,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub(super) async fn delete_deliverable(
    connection: &mut PgConnection,
    owner_id: Uuid,
    id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM deliverables deliverable USING projects project
         WHERE deliverable.id = $2 AND project.id = project_id AND project.owner_id = $1",
        owner_id,
        id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
