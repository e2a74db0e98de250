//! Keeps jobs in step with their bookings. Locks are taken in the order calendars, jobs, bookings.

use uuid::Uuid;

pub use super::queries::lock_jobs_of_bookings;
use super::{
    applications::{self, types::ApplicationStatus},
    queries,
    service::{lock_own_job, store_job},
    types::{JobEvent, JobStatus},
};
use crate::{
    error::ApiResult,
    features::bookings::{Booking, BookingSource, CalendarEvent},
    write_transaction::WriteTransaction,
};

/// Copies an event's new details to the studio's jobs that list it.
pub async fn update_event(
    transaction: &mut WriteTransaction,
    studio_id: Uuid,
    target: CalendarEvent<'_>,
) -> ApiResult<()> {
    for job_id in queries::list_job_ids_with_event(transaction, studio_id, target.id).await? {
        let mut job = lock_own_job(transaction, studio_id, job_id).await?;
        for event in job.events.iter_mut().filter(|event| event.id == target.id) {
            *event = JobEvent::new(target, event.is_project_event);
        }
        store_job(transaction, &job).await?;
    }
    Ok(())
}

/// Returns the crew member's opening once `cancelled` leaves them no future booking in its job.
pub async fn release_opening(
    transaction: &mut WriteTransaction,
    cancelled: &Booking,
    cancelled_by_id: Uuid,
) -> ApiResult<()> {
    let (BookingSource::Job, Some(job_id), Some(crew_id)) =
        (cancelled.source, cancelled.source_id, cancelled.crew_id)
    else {
        return Ok(());
    };
    let now = transaction.now();
    let job = queries::lock_job(transaction, job_id).await?;
    let Some(job) = job.filter(|job| job.status != JobStatus::Cancelled) else {
        return Ok(());
    };
    if !queries::list_future_booking_ids(transaction, job_id, Some(crew_id), now)
        .await?
        .is_empty()
    {
        return Ok(());
    }
    let status = if cancelled_by_id == crew_id {
        ApplicationStatus::Withdrawn
    } else {
        ApplicationStatus::Rejected
    };
    applications::queries::update_status(transaction, job_id, crew_id, status).await?;
    applications::service::recount_openings(transaction, job).await
}
