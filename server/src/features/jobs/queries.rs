use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::types::{Job, JobEvent, JobRole};

/// Every change to a job or its applications holds this lock.
pub async fn lock_job(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<Option<Job>> {
    sqlx::query_as!(
        Job,
        r#"SELECT id, studio_id, title, description, city_id, pay, currency AS "currency: _",
                  events AS "events: Vec<JobEvent>", roles AS "roles: Vec<JobRole>", status AS "status: _"
           FROM jobs WHERE id = $1 FOR NO KEY UPDATE"#,
        id,
    )
    .fetch_optional(connection)
    .await
}

/// Writes the job with the columns that derive from its events and roles. Returns false if the id is
/// another studio's.
pub async fn upsert_job(connection: &mut PgConnection, job: &Job, now: DateTime<Utc>) -> sqlx::Result<bool> {
    let mut events = job.events.clone();
    events.sort_by_key(|event| event.starts_at);
    let result = sqlx::query!(
        "INSERT INTO jobs (id, studio_id, title, description, city_id, pay, currency, events, roles, ends_at,
             open_role_mask, status, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
         ON CONFLICT (id) DO UPDATE
         SET title = $3, description = $4, city_id = $5, pay = $6, currency = $7, events = $8, roles = $9,
             ends_at = $10, open_role_mask = $11, status = $12
         WHERE jobs.studio_id = $2",
        job.id,
        job.studio_id,
        job.title,
        job.description,
        job.city_id,
        job.pay,
        job.currency as _,
        &events as _,
        &job.roles as _,
        events.iter().map(|event| event.ends_at).max(),
        job.get_open_roles().to_mask(),
        job.derive_status() as _,
        now,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn list_job_ids_with_event(
    connection: &mut PgConnection,
    studio_id: Uuid,
    event_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM jobs
         WHERE studio_id = $1 AND status <> 'cancelled' AND $2 IN (SELECT item.id FROM unnest(events) item)
         ORDER BY id",
        studio_id,
        event_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn lock_jobs_of_bookings(connection: &mut PgConnection, booking_ids: &[Uuid]) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT FROM jobs WHERE id IN (SELECT source_id FROM bookings WHERE id = ANY($1) AND source = 'job')
         ORDER BY id FOR NO KEY UPDATE",
        booking_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the job's confirmed bookings that end after `now`, of one crew member or of all.
pub async fn list_future_booking_ids(
    connection: &mut PgConnection,
    job_id: Uuid,
    crew_id: Option<Uuid>,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM bookings
         WHERE source = 'job' AND source_id = $1 AND crew_id = coalesce($2, crew_id)
           AND status = 'confirmed' AND ends_at > $3",
        job_id,
        crew_id,
        now,
    )
    .fetch_all(connection)
    .await
}

pub async fn close_ended_jobs(executor: impl PgExecutor<'_>, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE jobs SET status = 'closed'
         WHERE id IN (SELECT id FROM jobs WHERE status = 'open' AND ends_at <= $1 FOR NO KEY UPDATE SKIP LOCKED)",
        now,
    )
    .execute(executor)
    .await?;
    Ok(())
}
