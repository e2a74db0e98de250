//! The reads behind the `project` and `callSheet` sync records.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, types::Json};
use uuid::Uuid;

use crate::{
    domain::{CrewRole, Currency},
    features::{
        bookings::Event,
        projects::{
            sync::{PendingCrewRequest, ProjectCrewMember},
            types::{CallSheetContact, ProjectStatus},
        },
    },
};

pub struct ProjectRow {
    pub id: Uuid,
    pub client_id: Option<Uuid>,
    pub title: String,
    pub status: ProjectStatus,
    pub notes: String,
    pub currency: Currency,
    pub created_at: DateTime<Utc>,
}

pub struct EventRow {
    pub id: Uuid,
    pub project_id: Uuid,
    pub event: Event,
    pub ends_at: DateTime<Utc>,
    pub needed_roles: Vec<CrewRole>,
}

pub struct CallSheetRow {
    pub id: Uuid,
    pub project_id: Uuid,
    pub owner_id: Uuid,
    pub owner_name: String,
    pub owner_phone: Option<String>,
    pub title: String,
    pub event: Event,
    pub notes: String,
    pub contacts: Json<Vec<CallSheetContact>>,
}

pub async fn list_project_ids(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!("SELECT id FROM projects WHERE owner_id = $1", user_id)
        .fetch_all(connection)
        .await
}

pub async fn list_call_sheet_ids(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT event.id AS "id!" FROM project_events event JOIN projects project ON project.id = project_id
           WHERE project.owner_id = $1
           UNION SELECT event_id FROM project_event_crew WHERE user_id = $1"#,
        user_id
    )
    .fetch_all(connection)
    .await
}

pub async fn list_projects(
    connection: &mut PgConnection,
    owner_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<ProjectRow>> {
    sqlx::query_as!(
        ProjectRow,
        r#"SELECT id, client_id, title, status AS "status: _", notes, currency AS "currency: _", created_at
           FROM projects WHERE owner_id = $1 AND id = ANY($2)"#,
        owner_id,
        ids,
    )
    .fetch_all(connection)
    .await
}

/// Returns the events in the order of their start.
pub async fn list_events(connection: &mut PgConnection, project_ids: &[Uuid]) -> sqlx::Result<Vec<EventRow>> {
    sqlx::query_as!(
        EventRow,
        r#"SELECT event.id, event.project_id, ends_at, needed_roles AS "needed_roles: Vec<CrewRole>",
                  ROW(event_name, event_date, start_time, end_time, venue)::event_details AS "event!: Event"
           FROM project_events event JOIN bookings booking ON booking.id = booking_id
           WHERE event.project_id = ANY($1) ORDER BY starts_at, event.id"#,
        project_ids,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_call_sheets(
    connection: &mut PgConnection,
    user_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<CallSheetRow>> {
    sqlx::query_as!(
        CallSheetRow,
        r#"SELECT event.id, event.project_id, project.owner_id, owner.name AS owner_name,
                  owner.phone AS owner_phone, project.title, event.notes, contacts AS "contacts: _",
                  ROW(event_name, event_date, start_time, end_time, venue)::event_details AS "event!: Event"
           FROM project_events event
           JOIN bookings booking ON booking.id = booking_id
           JOIN projects project ON project.id = event.project_id
           JOIN users owner ON owner.id = project.owner_id
           WHERE event.id = ANY($2) AND (
               project.owner_id = $1
               OR EXISTS (SELECT FROM project_event_crew WHERE event_id = event.id AND user_id = $1)
           )"#,
        user_id,
        ids,
    )
    .fetch_all(connection)
    .await
}

/// Returns the linked and named crew of each event, by name.
pub async fn list_crew_by_event(
    connection: &mut PgConnection,
    event_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, Vec<ProjectCrewMember>>> {
    let rows = sqlx::query!(
        r#"SELECT crew.event_id AS "event_id!", booking.id AS "id!", crew.user_id, account.name AS "name!",
                  account.logo_id, account.phone, booking.role AS "role: CrewRole", booking.fee,
                  booking.currency AS "currency!: Currency"
           FROM project_event_crew crew
           JOIN bookings booking ON booking.id = crew.booking_id
           JOIN users account ON account.id = crew.user_id
           WHERE crew.event_id = ANY($1)
           UNION ALL
           SELECT event_id, member.id, NULL, member.name, NULL, member.phone, member.role, member.fee,
                  project.currency
           FROM named_crew member
           JOIN project_events event ON event.id = event_id
           JOIN projects project ON project.id = event.project_id
           WHERE event_id = ANY($1)
           ORDER BY 4, 2"#,
        event_ids,
    )
    .fetch_all(connection)
    .await?;

    let mut crew_by_event: HashMap<Uuid, Vec<ProjectCrewMember>> = HashMap::new();
    for row in rows {
        crew_by_event
            .entry(row.event_id)
            .or_default()
            .push(ProjectCrewMember {
                id: row.id,
                user_id: row.user_id,
                name: row.name,
                logo_id: row.logo_id,
                phone: row.phone,
                role: row.role,
                fee: row.fee,
                currency: row.currency,
            });
    }
    Ok(crew_by_event)
}

pub async fn list_pending_requests(
    connection: &mut PgConnection,
    event_ids: &[Uuid],
) -> sqlx::Result<Vec<PendingCrewRequest>> {
    sqlx::query_as!(
        PendingCrewRequest,
        r#"SELECT request.id, project_event_id AS "event_id!", recipient.name, recipient.logo_id,
                  request.role AS "role: _"
           FROM hire_requests request JOIN users recipient ON recipient.id = recipient_id
           WHERE project_event_id = ANY($1) AND status = 'sent' ORDER BY request.created_at, request.id"#,
        event_ids,
    )
    .fetch_all(connection)
    .await
}
