use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use uuid::Uuid;

use super::{
    errors::{HEADCOUNT_BELOW_BOOKED, JOB_TERMS_FIXED},
    types::{Job, JobEvent, JobRole, JobRoleInput, JobStatus},
};
use crate::{
    domain::{CrewRoles, cities::require_city},
    error::{ApiError, ApiResult},
    features::bookings::CalendarEvent,
};

impl JobEvent {
    pub fn new(target: CalendarEvent<'_>, is_project_event: bool) -> Self {
        let period = target.event.get_period(target.time_zone);
        Self {
            id: target.id,
            event: target.event.clone(),
            is_project_event,
            starts_at: period.starts_at,
            ends_at: period.ends_at,
        }
    }

    pub fn to_calendar_event(&self, time_zone: Tz) -> CalendarEvent<'_> {
        CalendarEvent {
            id: self.id,
            event: &self.event,
            time_zone,
        }
    }
}

impl Job {
    pub fn get_time_zone(&self) -> ApiResult<Tz> {
        Ok(require_city(&self.city_id)?.time_zone)
    }

    pub fn find_event(&self, event_id: Uuid) -> Option<&JobEvent> {
        self.events.iter().find(|event| event.id == event_id)
    }

    /// An event is in the future until it ends, so a studio can still hire on the day.
    pub fn list_future_events(&self, now: DateTime<Utc>) -> impl Iterator<Item = &JobEvent> {
        self.events.iter().filter(move |event| event.ends_at > now)
    }

    pub fn has_future_event(&self, now: DateTime<Utc>) -> bool {
        self.list_future_events(now).next().is_some()
    }

    pub fn get_open_roles(&self) -> CrewRoles {
        let open_roles = self
            .roles
            .iter()
            .filter(|role| role.filled_count < role.headcount);
        open_roles.map(|role| role.role).collect()
    }

    pub fn has_booked_crew(&self) -> bool {
        self.roles.iter().any(|role| role.filled_count > 0)
    }

    /// `open` and `filled` follow the openings; `closed` and `cancelled` are the studio's decisions.
    pub fn derive_status(&self) -> JobStatus {
        match self.status {
            JobStatus::Open | JobStatus::Filled if self.get_open_roles().is_empty() => JobStatus::Filled,
            JobStatus::Open | JobStatus::Filled => JobStatus::Open,
            decided_status => decided_status,
        }
    }
}

/// Carries the filled counts of `previous_roles` over to `inputs`.
pub fn build_roles(inputs: &[JobRoleInput], previous_roles: &[JobRole]) -> ApiResult<Vec<JobRole>> {
    let mut roles: Vec<JobRole> = Vec::new();
    for &JobRoleInput { role, headcount } in inputs {
        if roles.iter().any(|other| other.role == role) {
            return Err(ApiError::invalid_field("roles", "invalid"));
        }
        roles.push(JobRole {
            role,
            headcount,
            filled_count: 0,
        });
    }
    for previous in previous_roles.iter().filter(|previous| previous.filled_count > 0) {
        let role = roles.iter_mut().find(|role| role.role == previous.role);
        let role = role.filter(|role| role.headcount >= previous.filled_count);
        role.ok_or(HEADCOUNT_BELOW_BOOKED)?.filled_count = previous.filled_count;
    }
    Ok(roles)
}

/// Booked crew agreed to the pay, the city and the set of events.
pub fn check_agreed_terms(previous: &Job, edited: &Job) -> ApiResult<()> {
    let has_same_events = previous.events.len() == edited.events.len()
        && edited
            .events
            .iter()
            .all(|event| previous.find_event(event.id).is_some());
    let has_same_terms = has_same_events && previous.pay == edited.pay && previous.city_id == edited.city_id;
    if previous.has_booked_crew() && !has_same_terms {
        return Err(JOB_TERMS_FIXED.into());
    }
    Ok(())
}
