use chrono_tz::Tz;
use uuid::Uuid;

use super::{
    applications::service::reject_pending_applications,
    errors::{JOB_CANCELLED, JOB_ENDED},
    queries, rules,
    types::{Job, JobEvent, JobEventInput, JobInput, JobStatus},
};
use crate::{
    domain::{CrewRoles, cities::require_city},
    error::{ApiError, ApiResult},
    features::bookings::{self, CalendarEvent},
    state::AppState,
    write_transaction::WriteTransaction,
};

pub async fn save_job(
    transaction: &mut WriteTransaction,
    studio_id: Uuid,
    id: Uuid,
    input: JobInput,
) -> ApiResult<()> {
    let city = require_city(&input.city_id)?;
    bookings::queries::lock_calendars(transaction, &[studio_id]).await?;
    let previous = match queries::lock_job(transaction, id).await? {
        Some(job) if job.studio_id != studio_id => return Err(ApiError::NotFound),
        Some(job) if job.status == JobStatus::Cancelled => return Err(JOB_CANCELLED.into()),
        previous => previous,
    };
    let previous = previous.as_ref();

    let job = Job {
        id,
        studio_id,
        events: build_events(transaction, studio_id, &input.events, previous, city.time_zone).await?,
        roles: rules::build_roles(&input.roles, previous.map_or(&[], |job| &job.roles))?,
        title: input.title,
        description: input.description,
        city_id: input.city_id,
        pay: input.pay,
        currency: city.country.get_currency(),
        status: previous.map_or(JobStatus::Open, |job| job.status),
    };
    if let Some(previous) = previous {
        rules::check_agreed_terms(previous, &job)?;
        move_booked_events(transaction, previous, &job, input.save_anyway).await?;
        let kept_roles = job.roles.iter().map(|role| role.role).collect();
        reject_pending_applications(transaction, &job, kept_roles, "jobs.rejected").await?;
    }
    store_job(transaction, &job).await
}

pub async fn set_status(state: &AppState, studio_id: Uuid, id: Uuid, status: JobStatus) -> ApiResult<()> {
    let mut transaction = WriteTransaction::begin(state).await?;
    let job = lock_own_job(&mut transaction, studio_id, id).await?;
    if job.status == JobStatus::Cancelled {
        return Err(JOB_CANCELLED.into());
    }
    if status == JobStatus::Open && !job.has_future_event(transaction.now()) {
        return Err(JOB_ENDED.into());
    }
    store_job(&mut transaction, &Job { status, ..job }).await?;
    transaction.commit().await
}

pub async fn cancel_job(
    transaction: &mut WriteTransaction,
    studio_id: Uuid,
    id: Uuid,
    reason: &str,
) -> ApiResult<()> {
    let now = transaction.now();
    let job = Job {
        status: JobStatus::Cancelled,
        ..lock_own_job(transaction, studio_id, id).await?
    };
    let booking_ids = queries::list_future_booking_ids(transaction, id, None, now).await?;
    if !booking_ids.is_empty() && reason.is_empty() {
        return Err(ApiError::invalid_field("reason", "required"));
    }
    store_job(transaction, &job).await?;
    bookings::service::cancel_bookings(transaction, studio_id, &booking_ids, reason).await?;
    reject_pending_applications(transaction, &job, CrewRoles::default(), "jobs.cancelled").await
}

/// Keeps the feed's index to current jobs. Reads and applications check the time themselves.
pub async fn close_ended_jobs(state: AppState) -> ApiResult<()> {
    Ok(queries::close_ended_jobs(&state.pool, state.now()).await?)
}

pub async fn lock_own_job(transaction: &mut WriteTransaction, studio_id: Uuid, id: Uuid) -> ApiResult<Job> {
    let job = queries::lock_job(transaction, id).await?;
    job.filter(|job| job.studio_id == studio_id)
        .ok_or(ApiError::NotFound)
}

pub async fn store_job(transaction: &mut WriteTransaction, job: &Job) -> ApiResult<()> {
    let now = transaction.now();
    let is_stored = queries::upsert_job(transaction, job, now).await?;
    is_stored.then_some(()).ok_or(ApiError::NotFound)
}

/// The server assigns new event ids, because a booking's `event_id` gives access to a call sheet.
async fn build_events(
    transaction: &mut WriteTransaction,
    studio_id: Uuid,
    inputs: &[JobEventInput],
    previous_job: Option<&Job>,
    time_zone: Tz,
) -> ApiResult<Vec<JobEvent>> {
    let mut events: Vec<JobEvent> = Vec::new();
    for (index, input) in inputs.iter().enumerate() {
        let id = input.id.unwrap_or_else(Uuid::now_v7);
        let previous = previous_job.and_then(|job| job.find_event(id));
        let project_event = bookings::service::find_project_event(transaction, studio_id, id).await?;

        let is_unknown = input.id.is_some() && previous.is_none() && project_event.is_none();
        if is_unknown || events.iter().any(|other| other.id == id) {
            return Err(ApiError::invalid_field(format!("events.{index}.id"), "invalid"));
        }
        let details = project_event
            .as_ref()
            .map_or(&input.event, |booking| &booking.event);
        let event = JobEvent::new(
            CalendarEvent {
                id,
                event: details,
                time_zone,
            },
            project_event.is_some(),
        );
        let is_unmoved = previous.is_some_and(|previous| previous.ends_at == event.ends_at);
        if event.ends_at <= transaction.now() && !is_unmoved {
            return Err(ApiError::invalid_field(
                format!("events.{index}.event.date"),
                "job_event_ended",
            ));
        }
        events.push(event);
    }
    Ok(events)
}

async fn move_booked_events(
    transaction: &mut WriteTransaction,
    previous: &Job,
    edited: &Job,
    save_anyway: bool,
) -> ApiResult<()> {
    if !previous.has_booked_crew() {
        return Ok(());
    }
    let time_zone = edited.get_time_zone()?;
    let moved_events: Vec<CalendarEvent> = edited
        .events
        .iter()
        .filter(|item| {
            previous
                .find_event(item.id)
                .is_some_and(|old| old.event != item.event)
        })
        .map(|item| item.to_calendar_event(time_zone))
        .collect();
    bookings::service::check_clashes(transaction, edited.studio_id, None, &moved_events, save_anyway).await?;
    for target in moved_events {
        bookings::service::reschedule_event(transaction, edited.studio_id, target, None).await?;
    }
    Ok(())
}
