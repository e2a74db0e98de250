use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::Event;
use crate::{
    domain::{CrewRole, Currency},
    limits::{MAX_AMOUNT, MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH},
};

const MAX_REASON_LENGTH: usize = 500;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum BookingSource {
    Job,
    Hire,
    Client,
    Manual,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum BookingStatus {
    Confirmed,
    Completed,
    Cancelled,
}

/// A stored booking, as the server's rules see it.
#[derive(Clone, Debug)]
pub struct Booking {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub crew_id: Option<Uuid>,
    pub client_user_id: Option<Uuid>,
    pub source: BookingSource,
    pub source_id: Option<Uuid>,
    pub project_id: Option<Uuid>,
    pub event_id: Uuid,
    pub title: String,
    pub event: Event,
    pub time_zone: String,
    pub starts_at: DateTime<Utc>,
    pub ends_at: DateTime<Utc>,
    pub role: Option<CrewRole>,
    pub fee: Option<i64>,
    pub currency: Currency,
    pub contact_name: String,
    pub status: BookingStatus,
}

impl Booking {
    /// Returns the users in whose calendar the booking is.
    pub fn list_calendar_user_ids(&self) -> impl Iterator<Item = Uuid> + use<> {
        std::iter::once(self.owner_id).chain(self.crew_id)
    }

    pub fn has_party(&self, user_id: Uuid) -> bool {
        [Some(self.owner_id), self.crew_id, self.client_user_id].contains(&Some(user_id))
    }

    /// Whether this is the owner's own entry for a project's event.
    pub fn is_project_event(&self) -> bool {
        self.source == BookingSource::Manual && self.project_id.is_some()
    }
}

/// An event with the calendar entry that it belongs to.
#[derive(Clone, Copy, Debug)]
pub struct CalendarEvent<'a> {
    /// Bookings that share it are one calendar entry.
    pub id: Uuid,
    pub event: &'a Event,
    pub time_zone: Tz,
}

#[derive(Clone, Copy, Debug)]
pub struct NewBooking<'a> {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub source: BookingSource,
    /// The id of the job, hire request or client request.
    pub source_id: Option<Uuid>,
    /// If `None`, the project of the owner's other bookings for the event.
    pub project_id: Option<Uuid>,
    pub title: &'a str,
    pub event: CalendarEvent<'a>,
    pub crew_id: Option<Uuid>,
    pub role: Option<CrewRole>,
    pub fee: Option<i64>,
    pub currency: Currency,
    pub client_user_id: Option<Uuid>,
    pub contact_name: &'a str,
    pub contact_phone: Option<&'a str>,
    pub note: &'a str,
}

impl<'a> NewBooking<'a> {
    /// An owner-only manual booking. Other sources set their fields with struct update syntax.
    pub fn new(owner_id: Uuid, title: &'a str, event: CalendarEvent<'a>, currency: Currency) -> Self {
        Self {
            id: Uuid::now_v7(),
            owner_id,
            source: BookingSource::Manual,
            source_id: None,
            project_id: None,
            title,
            event,
            crew_id: None,
            role: None,
            fee: None,
            currency,
            client_user_id: None,
            contact_name: "",
            contact_phone: None,
            note: "",
        }
    }
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ClashDetails {
    pub clashes: Vec<Clash>,
}

#[derive(Debug, PartialEq, Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum Clash {
    /// An entry in the caller's own calendar.
    Own { title: String, event: Event },
    /// The crew member is booked during the caller's event on `date`. That booking stays private.
    Crew { name: String, date: NaiveDate },
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ManualBookingInput {
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    pub title: String,
    #[garde(dive)]
    pub event: Event,
    #[garde(range(min = 0, max = MAX_AMOUNT))]
    pub fee: Option<i64>,
    #[garde(length(chars, max = MAX_DESCRIPTION_LENGTH))]
    pub note: String,
    #[garde(skip)]
    pub save_anyway: bool,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RescheduleInput {
    #[garde(dive)]
    pub event: Event,
    #[garde(skip)]
    pub save_anyway: bool,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
pub struct CancellationInput {
    /// Required if the booking has another party.
    #[garde(length(chars, max = MAX_REASON_LENGTH))]
    pub reason: String,
}
