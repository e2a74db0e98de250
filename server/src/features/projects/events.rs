//! A project's events. Each has an owner-only booking, so it is in the calendar and the clash check.

use serde_json::json;
use uuid::Uuid;

use super::{
    errors::{EVENT_ID_TAKEN, TOO_MANY_EVENTS},
    queries::events as queries,
    templates::{build_shot_list, find_event_key},
    types::{NewProjectEvent, Project},
};
use crate::{
    domain::cities::parse_time_zone,
    error::{ApiError, ApiResult, ConstraintExt},
    features::{
        bookings::{self, CalendarEvent, Event, NewBooking},
        checklists::{self, types::NewChecklist},
        sync::Entity,
    },
    http::AuthenticatedUser,
    limits::MAX_EVENTS,
    write_transaction::WriteTransaction,
};

/// Adds the event with its booking, and with a shot list if it is a built-in event. Checks no clashes.
pub async fn add_event(
    transaction: &mut WriteTransaction,
    owner: &AuthenticatedUser,
    project: &Project,
    input: &NewProjectEvent,
) -> ApiResult<()> {
    if queries::list_event_ids(transaction, project.id).await?.len() >= MAX_EVENTS {
        return Err(TOO_MANY_EVENTS.with_details(json!({ "limit": MAX_EVENTS })));
    }
    let target = to_calendar_event(owner, input);
    let booking = NewBooking {
        project_id: Some(project.id),
        ..NewBooking::new(owner.id, &project.title, target, owner.currency)
    };
    let booking = bookings::service::create_booking(transaction, booking).await?;
    queries::insert_event(transaction, project.id, booking.id, input)
        .await
        .on_constraint("project_events_pkey", EVENT_ID_TAKEN)?;
    record_event_change(transaction, project.owner_id, project.id, input.id).await?;

    if let Some(key) = find_event_key(input.template_key.as_deref(), &input.event.name) {
        let template = build_shot_list(key, &input.event.name, owner.language);
        let shot_list = NewChecklist::from_template(template, project.id, Some(input.id));
        checklists::service::create_checklist(transaction, &shot_list).await?;
    }
    Ok(())
}

pub fn to_calendar_event<'a>(owner: &AuthenticatedUser, input: &'a NewProjectEvent) -> CalendarEvent<'a> {
    CalendarEvent {
        id: input.id,
        event: &input.event,
        time_zone: owner.time_zone,
    }
}

/// Moves the event with all its bookings. Only a new period is checked for clashes.
pub(super) async fn reschedule_event(
    transaction: &mut WriteTransaction,
    project: &Project,
    event_id: Uuid,
    event: &Event,
    save_anyway: bool,
) -> ApiResult<()> {
    let booking = bookings::service::find_project_event(transaction, project.owner_id, event_id)
        .await?
        .ok_or(ApiError::NotFound)?;
    let time_zone = parse_time_zone(&booking.time_zone)?;
    let target = CalendarEvent {
        id: event_id,
        event,
        time_zone,
    };
    if event.get_period(time_zone) != booking.event.get_period(time_zone) {
        bookings::service::check_clashes(transaction, project.owner_id, None, &[target], save_anyway).await?;
    }
    bookings::service::reschedule_event(transaction, project.owner_id, target, Some(&project.title)).await
}

/// Deletes the event with its checklists, and cancels its bookings that have not ended.
pub(super) async fn remove_event(
    transaction: &mut WriteTransaction,
    project: &Project,
    event_id: Uuid,
) -> ApiResult<()> {
    bookings::service::cancel_event(transaction, project.owner_id, event_id, "").await?;
    checklists::service::record_project_checklists(transaction, project.id, Some(event_id)).await?;
    record_event_change(transaction, project.owner_id, project.id, event_id).await?;
    Ok(queries::delete_event(transaction, event_id).await?)
}

/// Makes the owner pull the project, and the owner and the crew pull the event's call sheet.
pub(super) async fn record_event_change(
    transaction: &mut WriteTransaction,
    owner_id: Uuid,
    project_id: Uuid,
    event_id: Uuid,
) -> ApiResult<()> {
    transaction.record_change(owner_id, Entity::Project, project_id);
    transaction.record_change(owner_id, Entity::CallSheet, event_id);
    for crew_id in queries::list_crew_user_ids(transaction, event_id).await? {
        transaction.record_change(crew_id, Entity::CallSheet, event_id);
    }
    Ok(())
}
