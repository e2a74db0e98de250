use sqlx::{PgConnection, types::Json};
use uuid::Uuid;

use crate::{
    domain::CrewRole,
    features::projects::types::{CallSheetInput, NamedCrewInput, NewProjectEvent},
};

pub struct EventOwner {
    pub project_id: Uuid,
    pub owner_id: Uuid,
}

/// The lock waits for writes to the event's checklists, and holds back later ones until the commit.
pub async fn lock_event(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<Option<EventOwner>> {
    sqlx::query_as!(
        EventOwner,
        "SELECT project_id, owner_id FROM project_events event JOIN projects project ON project.id = project_id
         WHERE event.id = $1 FOR UPDATE OF event",
        id
    )
    .fetch_optional(connection)
    .await
}

pub async fn find_event_owner(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<Option<EventOwner>> {
    sqlx::query_as!(
        EventOwner,
        "SELECT project_id, owner_id FROM project_events event JOIN projects project ON project.id = project_id
         WHERE event.id = $1",
        id
    )
    .fetch_optional(connection)
    .await
}

pub async fn list_event_ids(connection: &mut PgConnection, project_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM project_events WHERE project_id = $1 ORDER BY id",
        project_id
    )
    .fetch_all(connection)
    .await
}

pub async fn list_crew_user_ids(connection: &mut PgConnection, event_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT user_id AS "user_id!" FROM project_event_crew WHERE event_id = $1"#,
        event_id
    )
    .fetch_all(connection)
    .await
}

pub async fn insert_event(
    connection: &mut PgConnection,
    project_id: Uuid,
    booking_id: Uuid,
    event: &NewProjectEvent,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO project_events (id, project_id, booking_id, needed_roles) VALUES ($1, $2, $3, $4)",
        event.id,
        project_id,
        booking_id,
        &event.needed_roles as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_needed_roles(
    connection: &mut PgConnection,
    id: Uuid,
    roles: &[CrewRole],
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE project_events SET needed_roles = $2 WHERE id = $1",
        id,
        roles as _
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_call_sheet(
    connection: &mut PgConnection,
    id: Uuid,
    input: &CallSheetInput,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE project_events SET notes = $2, contacts = $3 WHERE id = $1",
        id,
        input.notes,
        Json(&input.contacts) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_event(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM project_events WHERE id = $1", id)
        .execute(connection)
        .await?;
    Ok(())
}

/// Returns false if `id` belongs to another event.
pub async fn upsert_named_crew(
    connection: &mut PgConnection,
    event_id: Uuid,
    id: Uuid,
    member: &NamedCrewInput,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO named_crew (id, event_id, name, role, phone, fee) VALUES ($2, $1, $3, $4, $5, $6)
         ON CONFLICT (id) DO UPDATE SET name = $3, role = $4, phone = $5, fee = $6
         WHERE named_crew.event_id = $1",
        event_id,
        id,
        member.name,
        member.role as _,
        member.phone,
        member.fee,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn count_named_crew(connection: &mut PgConnection, event_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM named_crew WHERE event_id = $1"#,
        event_id
    )
    .fetch_one(connection)
    .await
}

pub async fn delete_named_crew(connection: &mut PgConnection, event_id: Uuid, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM named_crew WHERE id = $2 AND event_id = $1",
        event_id,
        id
    )
    .execute(connection)
    .await?;
    Ok(())
}
