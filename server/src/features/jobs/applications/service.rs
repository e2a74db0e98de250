use uuid::Uuid;

use super::{
    queries::{self, StoredApplication},
    types::{ApplicationInput, ApplicationStatus},
};
use crate::{
    domain::CrewRoles,
    error::{ApiError, ApiResult, ConstraintExt},
    features::{
        bookings::{self, BookingSource, CalendarEvent, NewBooking, queries::get_user_name},
        jobs::{
            errors::{ALREADY_APPLIED, APPLICATION_NOT_PENDING, JOB_ENDED, JOB_NOT_OPEN, ROLE_FILLED},
            queries::lock_job,
            service::store_job,
            types::{Job, JobStatus},
        },
        notifications::{NewNotification, NotificationCategory, NotificationTarget},
        profiles::queries::find_visible_user,
    },
    write_transaction::WriteTransaction,
};

pub async fn apply_to_job(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
    job_id: Uuid,
    input: &ApplicationInput,
) -> ApiResult<()> {
    let now = transaction.now();
    let job = lock_job(transaction, job_id)
        .await?
        .filter(|job| job.studio_id != user_id);
    let job = job.ok_or(ApiError::NotFound)?;
    require_visible_user(transaction, user_id, job.studio_id).await?;
    if let Some(existing) = queries::find_application(transaction, input.id).await? {
        let is_retry = (existing.job_id, existing.user_id) == (job_id, user_id);
        return is_retry
            .then_some(())
            .ok_or_else(|| ApiError::invalid_field("id", "invalid"));
    }
    if job.status != JobStatus::Open || !job.has_future_event(now) {
        return Err(JOB_NOT_OPEN.into());
    }
    if !job.get_open_roles().contains(input.role) {
        return Err(ROLE_FILLED.on_field("role").into());
    }

    let package = match input.package_id {
        Some(package_id) => {
            let package = queries::find_package(transaction, user_id, package_id).await?;
            Some(package.ok_or_else(|| ApiError::invalid_field("packageId", "invalid"))?)
        }
        None => None,
    };
    queries::insert_application(transaction, job_id, user_id, input, package, now)
        .await
        .on_constraint("applications_once_per_job", ALREADY_APPLIED)?;
    let notification = build_notification(transaction, &job, "jobs.applied", user_id).await?;
    transaction.notify(job.studio_id, notification);
    Ok(())
}

/// Books the applicant for each future event. A repeat does nothing.
pub async fn accept_application(
    transaction: &mut WriteTransaction,
    studio_id: Uuid,
    id: Uuid,
    save_anyway: bool,
) -> ApiResult<()> {
    let crew_id = get_application(transaction, id).await?.user_id;
    bookings::queries::lock_calendars(transaction, &[studio_id, crew_id]).await?;
    let Some((job, application)) =
        decide_application(transaction, studio_id, id, ApplicationStatus::Accepted).await?
    else {
        return Ok(());
    };
    require_visible_user(transaction, studio_id, crew_id).await?;
    if !job.get_open_roles().contains(application.role) {
        return Err(ROLE_FILLED.into());
    }
    let time_zone = job.get_time_zone()?;
    let events: Vec<CalendarEvent> = job
        .list_future_events(transaction.now())
        .map(|event| event.to_calendar_event(time_zone))
        .collect();
    if events.is_empty() {
        return Err(JOB_ENDED.into());
    }
    bookings::service::check_clashes(transaction, studio_id, Some(crew_id), &events, save_anyway).await?;

    for event in events {
        let booking = NewBooking {
            source: BookingSource::Job,
            source_id: Some(job.id),
            crew_id: Some(crew_id),
            role: Some(application.role),
            fee: Some(job.pay),
            ..NewBooking::new(studio_id, &job.title, event, job.currency)
        };
        bookings::service::create_booking(transaction, booking).await?;
    }
    let notification = build_notification(transaction, &job, "jobs.accepted", studio_id).await?;
    transaction.notify(crew_id, notification);
    recount_openings(transaction, job).await
}

pub async fn reject_application(
    transaction: &mut WriteTransaction,
    studio_id: Uuid,
    id: Uuid,
) -> ApiResult<()> {
    if let Some((job, application)) =
        decide_application(transaction, studio_id, id, ApplicationStatus::Rejected).await?
    {
        let notification = build_notification(transaction, &job, "jobs.rejected", studio_id).await?;
        transaction.notify(application.user_id, notification);
    }
    Ok(())
}

pub async fn withdraw_application(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
    id: Uuid,
) -> ApiResult<()> {
    if let Some((job, _)) = decide_application(transaction, user_id, id, ApplicationStatus::Withdrawn).await?
    {
        let notification = build_notification(transaction, &job, "jobs.withdrawn", user_id).await?;
        transaction.notify(job.studio_id, notification.without_push());
    }
    Ok(())
}

/// Rejects the pending applications for any role outside `kept_roles`, with a notification of `kind`.
pub async fn reject_pending_applications(
    transaction: &mut WriteTransaction,
    job: &Job,
    kept_roles: CrewRoles,
    kind: &'static str,
) -> ApiResult<()> {
    for user_id in queries::reject_pending(transaction, job.id, kept_roles).await? {
        let notification = build_notification(transaction, job, kind, job.studio_id).await?;
        transaction.notify(user_id, notification);
    }
    Ok(())
}

pub async fn recount_openings(transaction: &mut WriteTransaction, mut job: Job) -> ApiResult<()> {
    let accepted_roles = queries::list_accepted_roles(transaction, job.id).await?;
    for role in &mut job.roles {
        role.filled_count = accepted_roles
            .iter()
            .filter(|&&accepted| accepted == role.role)
            .count() as i32;
    }
    store_job(transaction, &job).await
}

/// Locks the job, and moves a pending application to `status`: the applicant withdraws, and the studio
/// accepts or rejects. Returns `None` if the application has that status already.
async fn decide_application(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
    id: Uuid,
    status: ApplicationStatus,
) -> ApiResult<Option<(Job, StoredApplication)>> {
    let job_id = get_application(transaction, id).await?.job_id;
    let job = lock_job(transaction, job_id).await?.ok_or(ApiError::NotFound)?;
    // Read again, because it can change while this transaction waits for the lock.
    let application = get_application(transaction, id).await?;

    let decider_id = if status == ApplicationStatus::Withdrawn {
        application.user_id
    } else {
        job.studio_id
    };
    if user_id != decider_id {
        return Err(ApiError::NotFound);
    }
    if application.status == status {
        return Ok(None);
    }
    if application.status != ApplicationStatus::Pending {
        return Err(APPLICATION_NOT_PENDING.into());
    }
    queries::update_status(transaction, job_id, application.user_id, status).await?;
    Ok(Some((job, application)))
}

async fn get_application(transaction: &mut WriteTransaction, id: Uuid) -> ApiResult<StoredApplication> {
    queries::find_application(transaction, id)
        .await?
        .ok_or(ApiError::NotFound)
}

async fn require_visible_user(
    transaction: &mut WriteTransaction,
    viewer_id: Uuid,
    user_id: Uuid,
) -> ApiResult<()> {
    let user = find_visible_user(&mut **transaction, viewer_id, user_id).await?;
    user.map(drop).ok_or(ApiError::NotFound)
}

/// An applicant's action opens the list of applicants, and the studio's opens the job.
async fn build_notification(
    transaction: &mut WriteTransaction,
    job: &Job,
    kind: &'static str,
    actor_id: Uuid,
) -> ApiResult<NewNotification> {
    let target = if actor_id == job.studio_id {
        NotificationTarget::Job { id: job.id }
    } else {
        NotificationTarget::Applicants { id: job.id }
    };
    Ok(NewNotification::new(NotificationCategory::Jobs, kind, target)
        .with_text("name", get_user_name(transaction, actor_id).await?)
        .with_text("title", &job.title)
        .with_actor(actor_id))
}
