use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    features::projects::types::{NewProject, Project, ProjectChanges},
    http::AuthenticatedUser,
};

pub async fn lock_project(
    connection: &mut PgConnection,
    owner_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<Project>> {
    sqlx::query_as!(
        Project,
        "SELECT id, owner_id, title FROM projects WHERE id = $2 AND owner_id = $1 FOR NO KEY UPDATE",
        owner_id,
        id,
    )
    .fetch_optional(connection)
    .await
}

/// Returns false if the id exists already.
pub async fn insert_project(
    connection: &mut PgConnection,
    owner: &AuthenticatedUser,
    project: &NewProject,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO projects (id, owner_id, client_id, title, currency, created_at)
         VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING",
        project.id,
        owner.id,
        project.client_id,
        project.title,
        owner.currency as _,
        now,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn update_project(
    connection: &mut PgConnection,
    id: Uuid,
    changes: &ProjectChanges,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE projects SET title = $2, client_id = $3, status = $4, notes = $5 WHERE id = $1",
        id,
        changes.title,
        changes.client_id,
        changes.status as _,
        changes.notes,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Leaves a closed project as it is.
pub async fn mark_delivered(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE projects SET status = 'delivered' WHERE id = $1 AND status <> 'closed'",
        id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_project(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM projects WHERE id = $1", id)
        .execute(connection)
        .await?;
    Ok(())
}
