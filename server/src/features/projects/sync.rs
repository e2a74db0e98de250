//! The owner receives the project, with its fees. Crew receive only the call sheets of their events.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

pub use super::queries::records::{list_call_sheet_ids, list_project_ids};
use super::{
    queries::records,
    types::{CallSheetContact, ProjectStatus},
};
use crate::{
    domain::{CrewRole, Currency},
    features::bookings::Event,
};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProjectRecord {
    pub id: Uuid,
    pub client_id: Option<Uuid>,
    pub title: String,
    pub status: ProjectStatus,
    pub notes: String,
    pub currency: Currency,
    pub created_at: DateTime<Utc>,
    /// In the order of their start.
    pub events: Vec<ProjectEvent>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProjectEvent {
    /// Also the id of its call sheet, and the `eventId` of its bookings.
    pub id: Uuid,
    pub event: Event,
    pub ends_at: DateTime<Utc>,
    /// One entry per person, whether or not `crew` fills it.
    pub needed_roles: Vec<CrewRole>,
    pub crew: Vec<ProjectCrewMember>,
    pub requests: Vec<PendingCrewRequest>,
}

/// A hire request for the event that has no answer yet.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PendingCrewRequest {
    pub id: Uuid,
    #[serde(skip)]
    pub event_id: Uuid,
    pub name: String,
    pub logo_id: Option<Uuid>,
    pub role: CrewRole,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProjectCrewMember {
    /// For a linked user, the id of the booking.
    pub id: Uuid,
    /// Null for a name without an account.
    pub user_id: Option<Uuid>,
    pub name: String,
    pub logo_id: Option<Uuid>,
    pub phone: Option<String>,
    pub role: Option<CrewRole>,
    pub fee: Option<i64>,
    pub currency: Currency,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CallSheetRecord {
    /// The event's id.
    pub id: Uuid,
    pub project_id: Uuid,
    pub owner_id: Uuid,
    pub owner_name: String,
    pub owner_phone: Option<String>,
    /// The project's title.
    pub title: String,
    pub event: Event,
    pub notes: String,
    pub contacts: Vec<CallSheetContact>,
    pub crew: Vec<CallSheetCrewMember>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CallSheetCrewMember {
    pub name: String,
    pub logo_id: Option<Uuid>,
    pub role: Option<CrewRole>,
    /// Only for the owner.
    pub phone: Option<String>,
}

pub async fn load_projects(
    connection: &mut PgConnection,
    user_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<ProjectRecord>> {
    let projects = records::list_projects(connection, user_id, ids).await?;
    let project_ids: Vec<Uuid> = projects.iter().map(|project| project.id).collect();
    let mut events_by_project = list_events_by_project(connection, &project_ids).await?;
    let records = projects.into_iter().map(|project| ProjectRecord {
        id: project.id,
        client_id: project.client_id,
        title: project.title,
        status: project.status,
        notes: project.notes,
        currency: project.currency,
        created_at: project.created_at,
        events: events_by_project.remove(&project.id).unwrap_or_default(),
    });
    Ok(records.collect())
}

pub async fn load_call_sheets(
    connection: &mut PgConnection,
    user_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<CallSheetRecord>> {
    let sheets = records::list_call_sheets(connection, user_id, ids).await?;
    let mut crew_by_event = records::list_crew_by_event(connection, ids).await?;
    let records = sheets.into_iter().map(|sheet| {
        let members = crew_by_event.remove(&sheet.id).unwrap_or_default();
        let crew = members.into_iter().map(|member| CallSheetCrewMember {
            name: member.name,
            logo_id: member.logo_id,
            role: member.role,
            phone: member.phone.filter(|_| sheet.owner_id == user_id),
        });
        CallSheetRecord {
            id: sheet.id,
            project_id: sheet.project_id,
            owner_id: sheet.owner_id,
            crew: crew.collect(),
            owner_name: sheet.owner_name,
            owner_phone: sheet.owner_phone,
            title: sheet.title,
            event: sheet.event,
            notes: sheet.notes,
            contacts: sheet.contacts.0,
        }
    });
    Ok(records.collect())
}

async fn list_events_by_project(
    connection: &mut PgConnection,
    project_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, Vec<ProjectEvent>>> {
    let rows = records::list_events(connection, project_ids).await?;
    let event_ids: Vec<Uuid> = rows.iter().map(|row| row.id).collect();
    let mut crew_by_event = records::list_crew_by_event(connection, &event_ids).await?;
    let mut requests = records::list_pending_requests(connection, &event_ids).await?;
    let mut events_by_project: HashMap<Uuid, Vec<ProjectEvent>> = HashMap::new();
    for row in rows {
        events_by_project
            .entry(row.project_id)
            .or_default()
            .push(ProjectEvent {
                id: row.id,
                event: row.event,
                ends_at: row.ends_at,
                needed_roles: row.needed_roles,
                crew: crew_by_event.remove(&row.id).unwrap_or_default(),
                requests: requests
                    .extract_if(.., |request| request.event_id == row.id)
                    .collect(),
            });
    }
    Ok(events_by_project)
}
