use chrono::{DateTime, NaiveDate, NaiveTime, Utc};
use chrono_tz::Tz;
use garde::Validate;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::{RestoreContext, Row};
use crate::{
    domain::{CrewRole, Currency},
    error::ApiResult,
    features::{
        bookings::{BookingSource, BookingStatus, Event, LocalTime, types::ManualBookingInput},
        deliverables::types::{DeliverableInput, DeliverableStatus, DeliverableType},
        projects::types::{
            CallSheetContact, CallSheetInput, MAX_CREW_PER_EVENT, NamedCrewInput, ProjectChanges,
            ProjectStatus,
        },
    },
    http::validation::validate_input,
    limits::{MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH},
};

#[derive(Serialize, Deserialize, Validate)]
#[garde(allow_unvalidated)]
pub struct Project {
    id: Uuid,
    client_id: Option<Uuid>,
    title: String,
    status: ProjectStatus,
    notes: String,
    currency: Currency,
    created_at: DateTime<Utc>,
}

impl Row for Project {
    const COLUMNS: &'static str = "id, client_id, title, status, notes, currency, created_at";

    fn prepare(&mut self, context: &RestoreContext) -> ApiResult<()> {
        context.map_ids([&mut self.id]);
        context.map_ids(&mut self.client_id);
        validate_input(&ProjectChanges {
            client_id: self.client_id,
            status: self.status,
            title: self.title.clone(),
            notes: self.notes.clone(),
        })
    }
}

#[derive(Serialize, Deserialize, Validate)]
#[garde(allow_unvalidated)]
pub struct Booking {
    id: Uuid,
    source: BookingSource,
    project_id: Option<Uuid>,
    event_id: Uuid,
    title: String,
    event_name: String,
    event_date: NaiveDate,
    start_time: Option<NaiveTime>,
    end_time: Option<NaiveTime>,
    venue: String,
    time_zone: Tz,
    starts_at: DateTime<Utc>,
    ends_at: DateTime<Utc>,
    fee: Option<i64>,
    currency: Currency,
    #[garde(length(chars, max = MAX_NAME_LENGTH))]
    contact_name: String,
    note: String,
    status: BookingStatus,
    cancelled_by_id: Option<Uuid>,
    #[garde(length(chars, max = MAX_DESCRIPTION_LENGTH))]
    cancel_reason: String,
    created_at: DateTime<Utc>,
}

impl Row for Booking {
    const COLUMNS: &'static str = "id, source, project_id, event_id, title, event_name, event_date, \
        start_time, end_time, venue, time_zone, starts_at, ends_at, fee, currency, \
        contact_name, note, status, cancelled_by_id, cancel_reason, created_at";

    fn prepare(&mut self, context: &RestoreContext) -> ApiResult<()> {
        let event = Event {
            name: self.event_name.clone(),
            date: self.event_date,
            start_time: self.start_time.map(LocalTime),
            end_time: self.end_time.map(LocalTime),
            venue: self.venue.clone(),
        };
        validate_input(&ManualBookingInput {
            fee: self.fee,
            title: self.title.clone(),
            note: self.note.clone(),
            event: event.clone(),
            save_anyway: true,
        })?;
        let period = event.get_period(self.time_zone);
        (self.starts_at, self.ends_at) = (period.starts_at, period.ends_at);
        self.source = BookingSource::Manual;
        self.cancelled_by_id = context.map_author(self.cancelled_by_id);
        context.map_ids([&mut self.id, &mut self.event_id]);
        context.map_ids(&mut self.project_id);
        Ok(())
    }
}

#[derive(Serialize, Deserialize, Validate)]
#[garde(allow_unvalidated)]
pub struct ProjectEvent {
    id: Uuid,
    project_id: Uuid,
    booking_id: Uuid,
    #[garde(length(max = MAX_CREW_PER_EVENT))]
    needed_roles: Vec<CrewRole>,
    notes: String,
    contacts: Vec<CallSheetContact>,
}

impl Row for ProjectEvent {
    const COLUMNS: &'static str = "id, project_id, booking_id, needed_roles, notes, contacts";

    fn prepare(&mut self, context: &RestoreContext) -> ApiResult<()> {
        context.map_ids([&mut self.id, &mut self.project_id, &mut self.booking_id]);
        validate_input(&CallSheetInput {
            notes: self.notes.clone(),
            contacts: self.contacts.clone(),
        })
    }
}

#[derive(Serialize, Deserialize, Validate)]
#[garde(allow_unvalidated)]
pub struct NamedCrew {
    id: Uuid,
    event_id: Uuid,
    name: String,
    role: CrewRole,
    phone: Option<String>,
    fee: Option<i64>,
}

impl Row for NamedCrew {
    const COLUMNS: &'static str = "id, event_id, name, role, phone, fee";

    fn prepare(&mut self, context: &RestoreContext) -> ApiResult<()> {
        context.map_ids([&mut self.id, &mut self.event_id]);
        validate_input(&NamedCrewInput {
            role: self.role,
            fee: self.fee,
            name: self.name.clone(),
            phone: self.phone.clone(),
        })
    }
}

#[derive(Serialize, Deserialize, Validate)]
#[garde(allow_unvalidated)]
pub struct Deliverable {
    id: Uuid,
    project_id: Uuid,
    deliverable_type: DeliverableType,
    title: String,
    due_date: NaiveDate,
    status: DeliverableStatus,
    handed_over_at: Option<DateTime<Utc>>,
}

impl Row for Deliverable {
    const COLUMNS: &'static str = "id, project_id, deliverable_type, title, due_date, status, handed_over_at";

    fn prepare(&mut self, context: &RestoreContext) -> ApiResult<()> {
        context.map_ids([&mut self.id, &mut self.project_id]);
        validate_input(&DeliverableInput {
            project_id: self.project_id,
            deliverable_type: self.deliverable_type,
            due_date: self.due_date,
            status: self.status,
            title: self.title.clone(),
        })
    }
}
