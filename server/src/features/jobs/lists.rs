//! The reads of jobs. Each is one statement.

use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::{
    applications::types::{Application, ApplicationStatus},
    types::{FeedJob, JobAvailability, JobCard, JobDetail, JobEvent, JobFilter, PostedJob},
};
use crate::domain::CrewRole;

/// `created_at` and `id` of the previous page's last row.
pub type Cursor = Option<(DateTime<Utc>, Uuid)>;

const ALL_ROLES_MASK: i32 = -1;

/// Returns the city's open jobs, newest first. The benchmark runs the same file through pgbench.
pub async fn list_feed_jobs(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    filter: &JobFilter,
    now: DateTime<Utc>,
    cursor: Cursor,
    limit: i64,
) -> sqlx::Result<Vec<FeedJob>> {
    let (created_before, last_id) = cursor.unzip();
    sqlx::query_file_as!(
        FeedJob,
        "src/features/jobs/feed.sql",
        viewer_id,
        filter.city_id,
        filter.role.map_or(ALL_ROLES_MASK, CrewRole::to_mask),
        now,
        created_before,
        last_id.unwrap_or_default(),
        limit,
    )
    .fetch_all(executor)
    .await
}

pub async fn list_posted_jobs(
    executor: impl PgExecutor<'_>,
    studio_id: Uuid,
    cursor: Cursor,
    limit: i64,
) -> sqlx::Result<Vec<PostedJob>> {
    let (created_before, last_id) = cursor.unzip();
    sqlx::query_as!(
        PostedJob,
        r#"SELECT to_job_card(job, studio) AS "job!: JobCard",
                  (SELECT count(*) FROM visible_applications WHERE job_id = job.id AND status = 'pending')
                      AS "pending_count!"
           FROM jobs job JOIN users studio ON studio.id = job.studio_id
           WHERE job.studio_id = $1 AND (job.created_at, job.id) < (coalesce($2, 'infinity'::timestamptz), $3)
           ORDER BY job.created_at DESC, job.id DESC LIMIT $4"#,
        studio_id,
        created_before,
        last_id.unwrap_or_default(),
        limit,
    )
    .fetch_all(executor)
    .await
}

pub async fn find_job_detail(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    job_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<JobDetail>> {
    sqlx::query_as!(
        JobDetail,
        r#"SELECT to_job_card(job, studio) AS "job!: JobCard", job.description,
                  job.events AS "events: Vec<JobEvent>", job.ends_at > $3 AS "has_future_event!",
                  (SELECT availability FROM get_schedule($1, $3),
                       get_job_availability(job.events, $3, free_days, busy_days, booked_periods))
                      AS "availability: JobAvailability",
                  (SELECT to_application_details(applications) FROM applications
                   WHERE job_id = job.id AND user_id = $1) AS "application: Application",
                  CASE WHEN job.studio_id = $1 THEN
                      (SELECT count(*) FROM visible_applications WHERE job_id = job.id AND status = 'pending')
                  END AS pending_count
           FROM jobs job JOIN users studio ON studio.id = job.studio_id
           WHERE job.id = $2 AND studio.suspended_at IS NULL AND studio.deleted_at IS NULL
             AND NOT is_blocked($1, studio.id)"#,
        viewer_id,
        job_id,
        now,
    )
    .fetch_optional(executor)
    .await
}
