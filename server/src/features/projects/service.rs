use uuid::Uuid;

use super::{
    errors::CLIENT_NOT_FOUND,
    events::{add_event, record_event_change, remove_event, reschedule_event, to_calendar_event},
    queries::{events, projects, records},
    templates::{DeliverablePreset, build_gear_checklist},
    types::{NewProject, Project, ProjectChanges},
};
use crate::{
    error::{ApiError, ApiResult, ConstraintExt},
    features::{
        bookings::{self, CalendarEvent},
        checklists::{self, types::NewChecklist},
        deliverables,
        sync::Entity,
    },
    http::AuthenticatedUser,
    write_transaction::WriteTransaction,
};

const CLIENT_CONSTRAINT: &str = "projects_client_fkey";

/// Locks a project of `owner_id`; any other is not found.
pub async fn lock_project(
    transaction: &mut WriteTransaction,
    owner_id: Uuid,
    id: Uuid,
) -> ApiResult<Project> {
    projects::lock_project(transaction, owner_id, id)
        .await?
        .ok_or(ApiError::NotFound)
}

/// Creates the project with its events, shot lists, gear checklist and deliverables, in the owner's
/// language. A repeat with the same id does nothing.
pub async fn create_project(
    transaction: &mut WriteTransaction,
    owner: &AuthenticatedUser,
    input: &NewProject,
) -> ApiResult<()> {
    let now = transaction.now();
    let is_inserted = projects::insert_project(transaction, owner, input, now)
        .await
        .on_constraint(CLIENT_CONSTRAINT, CLIENT_NOT_FOUND)?;
    let project = lock_project(transaction, owner.id, input.id).await?;
    if !is_inserted {
        return Ok(());
    }
    transaction.record_change(owner.id, Entity::Project, project.id);

    let targets: Vec<CalendarEvent> = (input.events.iter())
        .map(|event| to_calendar_event(owner, event))
        .collect();
    bookings::service::check_clashes(transaction, owner.id, None, &targets, input.save_anyway).await?;
    for event in &input.events {
        add_event(transaction, owner, &project, event).await?;
    }

    let gear_checklist = NewChecklist::from_template(build_gear_checklist(owner.language), project.id, None);
    checklists::service::create_checklist(transaction, &gear_checklist).await?;

    let last_date = input.events.iter().map(|input| input.event.date).max();
    let last_date = last_date.unwrap_or(owner.get_today(now));
    for preset in DeliverablePreset::ALL {
        if input.deliverables.contains(&preset) {
            let deliverable = preset.build_input(project.id, last_date, owner.language);
            deliverables::service::save_deliverable(transaction, &project, Uuid::now_v7(), &deliverable)
                .await?;
        }
    }
    Ok(())
}

pub(super) async fn update_project(
    transaction: &mut WriteTransaction,
    previous: Project,
    changes: &ProjectChanges,
) -> ApiResult<()> {
    projects::update_project(transaction, previous.id, changes)
        .await
        .on_constraint(CLIENT_CONSTRAINT, CLIENT_NOT_FOUND)?;
    transaction.record_change(previous.owner_id, Entity::Project, previous.id);
    if changes.title == previous.title {
        return Ok(());
    }

    // Bookings, call sheets, checklists and reminders all show the title.
    let project = Project {
        title: changes.title.clone(),
        ..previous
    };
    for row in records::list_events(transaction, &[project.id]).await? {
        reschedule_event(transaction, &project, row.id, &row.event, true).await?;
    }
    checklists::service::record_project_checklists(transaction, project.id, None).await?;
    deliverables::service::update_project_reminders(transaction, &project).await
}

/// Keeps the project's Khata entries and quotations.
pub(super) async fn delete_project(transaction: &mut WriteTransaction, project: &Project) -> ApiResult<()> {
    for event_id in events::list_event_ids(transaction, project.id).await? {
        remove_event(transaction, project, event_id).await?;
    }
    checklists::service::record_project_checklists(transaction, project.id, None).await?;
    deliverables::service::delete_project_deliverables(transaction, project).await?;
    transaction.record_change(project.owner_id, Entity::Project, project.id);
    Ok(projects::delete_project(transaction, project.id).await?)
}

pub async fn mark_project_delivered(transaction: &mut WriteTransaction, project: &Project) -> ApiResult<()> {
    transaction.record_change(project.owner_id, Entity::Project, project.id);
    Ok(projects::mark_delivered(transaction, project.id).await?)
}

/// Call it after every write to a booking. If the booking is for a project's event, it refreshes the
/// project and the call sheet, and `crew_id` gains or loses the call sheet and the checklists.
pub async fn handle_booking_change(
    transaction: &mut WriteTransaction,
    event_id: Uuid,
    crew_id: Option<Uuid>,
) -> ApiResult<()> {
    let Some(event) = events::lock_event(transaction, event_id).await? else {
        return Ok(());
    };
    record_event_change(transaction, event.owner_id, event.project_id, event_id).await?;
    if let Some(crew_id) = crew_id {
        transaction.record_change(crew_id, Entity::CallSheet, event_id);
        checklists::service::record_access_change(transaction, event.project_id, event_id, crew_id).await?;
    }
    Ok(())
}

/// Call it after every write to a hire request for `event_id`, because the project lists the unanswered ones.
pub async fn record_request_change(transaction: &mut WriteTransaction, event_id: Uuid) -> ApiResult<()> {
    if let Some(event) = events::find_event_owner(transaction, event_id).await? {
        transaction.record_change(event.owner_id, Entity::Project, event.project_id);
    }
    Ok(())
}
