use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::types::{
    Applicant, Application, ApplicationInput, ApplicationStatus, OfferedPackage, SentApplication,
};
use crate::{
    domain::{CrewRole, CrewRoles, UserSummary},
    features::jobs::{
        lists::Cursor,
        types::{JobAvailability, JobCard},
    },
};

/// Whether the application is decided, then its `created_at` and `id`.
pub type ApplicantCursor = (bool, DateTime<Utc>, Uuid);

pub struct StoredApplication {
    pub job_id: Uuid,
    pub user_id: Uuid,
    pub role: CrewRole,
    pub status: ApplicationStatus,
}

pub async fn find_application(
    connection: &mut PgConnection,
    id: Uuid,
) -> sqlx::Result<Option<StoredApplication>> {
    sqlx::query_as!(
        StoredApplication,
        r#"SELECT job_id, user_id, role AS "role: _", status AS "status: _" FROM applications WHERE id = $1"#,
        id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn find_package(
    connection: &mut PgConnection,
    user_id: Uuid,
    package_id: Uuid,
) -> sqlx::Result<Option<OfferedPackage>> {
    sqlx::query_as!(
        OfferedPackage,
        r#"SELECT title, price, currency AS "currency: _", items FROM packages WHERE id = $2 AND user_id = $1"#,
        user_id,
        package_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn insert_application(
    connection: &mut PgConnection,
    job_id: Uuid,
    user_id: Uuid,
    input: &ApplicationInput,
    package: Option<OfferedPackage>,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO applications (id, job_id, user_id, role, note, package, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)",
        input.id,
        job_id,
        user_id,
        input.role as _,
        input.note,
        package as _,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_status(
    connection: &mut PgConnection,
    job_id: Uuid,
    user_id: Uuid,
    status: ApplicationStatus,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE applications SET status = $3 WHERE job_id = $1 AND user_id = $2",
        job_id,
        user_id,
        status as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Rejects the pending applications for any role outside `kept_roles`, and returns their users.
pub async fn reject_pending(
    connection: &mut PgConnection,
    job_id: Uuid,
    kept_roles: CrewRoles,
) -> sqlx::Result<Vec<Uuid>> {
    let kept_role_names: Vec<&str> = kept_roles.iter().map(CrewRole::as_str).collect();
    sqlx::query_scalar!(
        "UPDATE applications SET status = 'rejected'
         WHERE job_id = $1 AND status = 'pending' AND role <> ALL($2) RETURNING user_id",
        job_id,
        &kept_role_names as _,
    )
    .fetch_all(connection)
    .await
}

/// Returns the role of each accepted application.
pub async fn list_accepted_roles(connection: &mut PgConnection, job_id: Uuid) -> sqlx::Result<Vec<CrewRole>> {
    sqlx::query_scalar!(
        r#"SELECT role AS "role: CrewRole" FROM applications WHERE job_id = $1 AND status = 'accepted'"#,
        job_id,
    )
    .fetch_all(connection)
    .await
}

/// Returns pending applications first, each group oldest first.
pub async fn list_applicants(
    executor: impl PgExecutor<'_>,
    studio_id: Uuid,
    job_id: Uuid,
    now: DateTime<Utc>,
    cursor: Option<ApplicantCursor>,
    limit: i64,
) -> sqlx::Result<Vec<Applicant>> {
    let (is_decided, created_after, last_id) = cursor.unwrap_or_default();
    sqlx::query_as!(
        Applicant,
        r#"SELECT to_application_details(application) AS "application!: Application",
                  to_user_summary(applicant) AS "user!: UserSummary",
                  crew_rating_sum::float8 / nullif(crew_rating_count, 0) AS rating_average,
                  crew_rating_count AS "rating_count!",
                  (SELECT availability FROM get_schedule(applicant.id, $3),
                       get_job_availability(job.events, $3, free_days, busy_days, booked_periods))
                      AS "availability: JobAvailability"
           FROM jobs job
           JOIN visible_applications visible ON visible.job_id = job.id
           JOIN applications application ON application.id = visible.id
           JOIN users applicant ON applicant.id = application.user_id
           WHERE job.id = $2 AND job.studio_id = $1
             AND (application.status <> 'pending', application.created_at, application.id) > ($4, $5, $6)
           ORDER BY application.status <> 'pending', application.created_at, application.id LIMIT $7"#,
        studio_id,
        job_id,
        now,
        is_decided,
        created_after,
        last_id,
        limit,
    )
    .fetch_all(executor)
    .await
}

pub async fn list_sent_applications(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    cursor: Cursor,
    limit: i64,
) -> sqlx::Result<Vec<SentApplication>> {
    let (created_before, last_id) = cursor.unzip();
    sqlx::query_as!(
        SentApplication,
        r#"SELECT to_application_details(application) AS "application!: Application",
                  to_job_card(job, studio) AS "job!: JobCard"
           FROM applications application
           JOIN jobs job ON job.id = application.job_id
           JOIN users studio ON studio.id = job.studio_id
           WHERE application.user_id = $1
             AND (application.created_at, application.id) < (coalesce($2, 'infinity'::timestamptz), $3)
             AND studio.suspended_at IS NULL AND studio.deleted_at IS NULL AND NOT is_blocked($1, studio.id)
           ORDER BY application.created_at DESC, application.id DESC LIMIT $4"#,
        user_id,
        created_before,
        last_id.unwrap_or_default(),
        limit,
    )
    .fetch_all(executor)
    .await
}
