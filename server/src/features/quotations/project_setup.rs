//! Turns an accepted quotation into a project, its events and Khata charges.

use uuid::Uuid;

use super::{
    errors::NOT_ACCEPTED,
    queries::{read, write},
    rules::format_number,
    service::lock_own_quotation,
    types::{InstalmentMilestone, QuotationRecord, QuotationStatus},
};
use crate::{
    error::ApiResult,
    features::{
        bookings::{self, Booking, BookingSource, BookingStatus, CalendarEvent, Event},
        khata::{
            self,
            types::{LedgerEntryInput, LedgerEntryType},
        },
        projects::{
            self,
            types::{NewProject, NewProjectEvent},
        },
        sync::Entity,
    },
    http::AuthenticatedUser,
    write_transaction::WriteTransaction,
};

/// Returns the project's id. A repeat changes nothing; after the project's deletion it creates a new
/// one, and never charges twice.
pub async fn set_up_project(
    transaction: &mut WriteTransaction,
    user: &AuthenticatedUser,
    id: Uuid,
    save_anyway: bool,
) -> ApiResult<Uuid> {
    let quotation = lock_own_quotation(transaction, user.id, id).await?;
    if quotation.status != QuotationStatus::Accepted {
        return Err(NOT_ACCEPTED.into());
    }
    if let (Some(project_id), Some(_)) = (quotation.project_id, quotation.charged_at) {
        return Ok(project_id);
    }

    let project_id = match quotation.project_id {
        Some(project_id) => project_id,
        None => create_project(transaction, user, &quotation).await?,
    };
    add_events(transaction, user, &quotation, project_id, save_anyway).await?;
    if quotation.charged_at.is_none() {
        post_charges(transaction, user, &quotation, project_id).await?;
    }
    let now = transaction.now();
    write::attach_project(transaction, id, project_id, now).await?;
    transaction.record_change(user.id, Entity::Quotation, id);
    Ok(project_id)
}

async fn create_project(
    transaction: &mut WriteTransaction,
    user: &AuthenticatedUser,
    quotation: &QuotationRecord,
) -> ApiResult<Uuid> {
    let title = match quotation.title.as_str() {
        "" => read::get_client_name(transaction, quotation.client_id).await?,
        title => title.to_owned(),
    };
    let project = NewProject {
        id: Uuid::now_v7(),
        title,
        client_id: Some(quotation.client_id),
        events: vec![],
        deliverables: vec![],
        save_anyway: false,
    };
    projects::service::create_project(transaction, user, &project).await?;
    Ok(project.id)
}

/// Adds the quotation's events that the project lacks. The client's booking joins the event on its date
/// before the clash check, so that the wedding does not clash with itself.
async fn add_events(
    transaction: &mut WriteTransaction,
    user: &AuthenticatedUser,
    quotation: &QuotationRecord,
    project_id: Uuid,
    save_anyway: bool,
) -> ApiResult<()> {
    let project = projects::service::lock_project(transaction, user.id, project_id).await?;
    let stored_rows = projects::queries::records::list_events(transaction, &[project_id]).await?;
    let stored_count = stored_rows.len();
    let mut events: Vec<NewProjectEvent> = (stored_rows.into_iter())
        .map(|row| NewProjectEvent::new(row.id, row.event))
        .collect();
    for event in quotation.events.iter() {
        if !events[..stored_count]
            .iter()
            .any(|stored| is_same_event(&stored.event, event))
        {
            events.push(NewProjectEvent::new(Uuid::now_v7(), event.clone()));
        }
    }

    if let Some(booking) = lock_unattached_booking(transaction, user.id, quotation.booking_id).await? {
        let same_day_index = events
            .iter()
            .position(|input| input.event.date == booking.event.date);
        let index = same_day_index.unwrap_or_else(|| {
            events.push(NewProjectEvent::new(Uuid::now_v7(), booking.event.clone()));
            events.len() - 1
        });
        let target = projects::events::to_calendar_event(user, &events[index]);
        bookings::service::attach_to_event(transaction, user.id, booking.id, target.id, project_id).await?;
        // An all-day booking takes the event's times, or it would overlap the day's other events.
        bookings::service::reschedule_event(transaction, user.id, target, None).await?;
    }

    let new_events = &events[stored_count..];
    let targets: Vec<CalendarEvent> = (new_events.iter())
        .map(|input| projects::events::to_calendar_event(user, input))
        .collect();
    bookings::service::check_clashes(transaction, user.id, None, &targets, save_anyway).await?;
    for input in new_events {
        projects::events::add_event(transaction, user, &project, input).await?;
    }
    Ok(())
}

fn is_same_event(first: &Event, second: &Event) -> bool {
    first.date == second.date && first.name.to_lowercase() == second.name.to_lowercase()
}

/// Returns the client's booking unless it is cancelled or belongs to a project already.
async fn lock_unattached_booking(
    transaction: &mut WriteTransaction,
    owner_id: Uuid,
    booking_id: Option<Uuid>,
) -> ApiResult<Option<Booking>> {
    let Some(booking_id) = booking_id else {
        return Ok(None);
    };
    let booking = bookings::service::lock_booking(transaction, owner_id, booking_id).await?;
    let is_unattached = booking.source == BookingSource::Client && booking.project_id.is_none();
    Ok((is_unattached && booking.status != BookingStatus::Cancelled).then_some(booking))
}

/// Posts one charge per instalment, or else one for the total.
async fn post_charges(
    transaction: &mut WriteTransaction,
    user: &AuthenticatedUser,
    quotation: &QuotationRecord,
    project_id: Uuid,
) -> ApiResult<()> {
    let today = user.get_today(transaction.now());
    let number = format_number(quotation.number);
    let total_charge = LedgerEntryInput {
        client_id: quotation.client_id,
        entry_type: LedgerEntryType::Charge,
        amount: quotation.total,
        currency: quotation.currency,
        date: today,
        note: user
            .language
            .translate_with("quotations.page.title", &[("number", &number)]),
        method: None,
        due_date: None,
        project_id: Some(project_id),
    };
    if quotation.instalments.is_empty() && quotation.total > 0 {
        khata::service::append_entry(transaction, user.id, &total_charge).await?;
    }
    for instalment in quotation.instalments.iter() {
        let booking_date = (instalment.milestone == InstalmentMilestone::Booking).then_some(today);
        let due_date = instalment.find_due_date(&quotation.events).or(booking_date);
        let charge = LedgerEntryInput {
            amount: instalment.amount,
            note: format!("{number} · {}", instalment.format_milestone(user.language)),
            due_date: due_date.map(|date| date.max(today)),
            ..total_charge.clone()
        };
        khata::service::append_entry(transaction, user.id, &charge).await?;
    }
    Ok(())
}
