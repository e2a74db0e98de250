use chrono::{DateTime, NaiveDate, Utc};
use sqlx::{PgConnection, PgExecutor, types::Json};
use uuid::Uuid;

use super::types::{AutomaticReminder, LocalReminder, ReminderInput, ReminderKind, ReminderRecord};
use crate::{features::notifications::NotificationTarget, http::AuthenticatedUser};

/// The owner's time zone, and the stored reminder of a source if there is one.
pub(super) struct Schedule {
    pub time_zone: String,
    pub source_date: Option<NaiveDate>,
    pub fire_at: Option<DateTime<Utc>>,
}

pub(super) struct DueReminder {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub kind: ReminderKind,
    pub text: String,
    pub source_date: Option<NaiveDate>,
    pub target: Json<NotificationTarget>,
    pub is_scheduled_locally: bool,
}

pub async fn load_reminders(
    connection: &mut PgConnection,
    user_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<ReminderRecord>> {
    sqlx::query_as!(
        ReminderRecord,
        r#"SELECT id, kind AS "kind: _", coalesce(custom_text, subject) AS "text!", source_date,
                  target AS "target: _", fire_at, is_sent
           FROM reminders WHERE owner_id = $1 AND id = ANY($2) AND NOT is_deleted"#,
        user_id,
        ids,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_reminder_ids(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM reminders WHERE owner_id = $1 AND NOT is_deleted",
        user_id
    )
    .fetch_all(connection)
    .await
}

/// Returns `None` for a deleted account.
pub(super) async fn find_schedule(
    connection: &mut PgConnection,
    reminder: &AutomaticReminder<'_>,
) -> sqlx::Result<Option<Schedule>> {
    sqlx::query_as!(
        Schedule,
        r#"SELECT owner.time_zone, reminder.source_date AS "source_date?", reminder.fire_at AS "fire_at?"
           FROM users owner
           LEFT JOIN reminders reminder
             ON reminder.owner_id = owner.id AND reminder.kind = $2 AND reminder.source_id = $3
           WHERE owner.id = $1 AND owner.deleted_at IS NULL"#,
        reminder.owner_id,
        reminder.kind as _,
        reminder.source_id,
    )
    .fetch_optional(connection)
    .await
}

/// A changed `fire_at` makes the reminder unsent again, unless that time has passed.
pub(super) async fn upsert_automatic_reminder(
    connection: &mut PgConnection,
    reminder: &AutomaticReminder<'_>,
    fire_at: DateTime<Utc>,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO reminders AS stored (id, owner_id, kind, source_id, source_date, subject, target, fire_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         ON CONFLICT (owner_id, kind, source_id) DO UPDATE
         SET source_date = $5, subject = $6, target = $7, fire_at = $8,
             is_sent = CASE WHEN stored.fire_at = $8 THEN stored.is_sent ELSE $8 <= $9 END,
             scheduled_session_id = CASE WHEN stored.fire_at = $8 THEN stored.scheduled_session_id END
         RETURNING id",
        Uuid::now_v7(),
        reminder.owner_id,
        reminder.kind as _,
        reminder.source_id,
        reminder.date,
        reminder.subject,
        Json(reminder.target) as _,
        fire_at,
        now,
    )
    .fetch_one(connection)
    .await
}

pub(super) async fn delete_automatic_reminder(
    connection: &mut PgConnection,
    owner_id: Uuid,
    kind: ReminderKind,
    source_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "DELETE FROM reminders WHERE owner_id = $1 AND kind = $2 AND source_id = $3 AND NOT is_deleted
         RETURNING id",
        owner_id,
        kind as _,
        source_id,
    )
    .fetch_optional(connection)
    .await
}

/// Creates a manual reminder or edits any. Returns false if `id` is deleted or another user's.
pub(super) async fn upsert_reminder(
    connection: &mut PgConnection,
    owner_id: Uuid,
    id: Uuid,
    input: &ReminderInput,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO reminders AS stored (id, owner_id, kind, subject, target, fire_at)
         VALUES ($1, $2, 'manual', $3, $4, $5)
         ON CONFLICT (id) DO UPDATE
         SET custom_text = nullif($3, stored.subject), fire_at = $5, is_sent = false,
             scheduled_session_id = CASE WHEN stored.fire_at = $5 THEN stored.scheduled_session_id END
         WHERE stored.owner_id = $2 AND NOT stored.is_deleted",
        id,
        owner_id,
        input.text,
        Json(NotificationTarget::Reminders) as _,
        input.fire_at,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Returns false if the owner has no such reminder.
pub(super) async fn mark_reminder_deleted(
    connection: &mut PgConnection,
    owner_id: Uuid,
    id: Uuid,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE reminders SET is_deleted = true, subject = '', custom_text = NULL
         WHERE id = $2 AND owner_id = $1",
        owner_id,
        id,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Marks `reminders` as scheduled by the user's session, and releases the session's other future ones.
pub(super) async fn replace_local_reminders(
    executor: impl PgExecutor<'_>,
    user: &AuthenticatedUser,
    reminders: &[LocalReminder],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let (ids, fire_times): (Vec<Uuid>, Vec<DateTime<Utc>>) = reminders
        .iter()
        .map(|reminder| (reminder.id, reminder.fire_at))
        .unzip();
    sqlx::query!(
        "UPDATE reminders
         SET scheduled_session_id = CASE
             WHEN (id, fire_at) IN (SELECT * FROM unnest($3::uuid[], $4::timestamptz[])) THEN $2::uuid
         END
         WHERE owner_id = $1 AND fire_at > $5 AND (id = ANY($3) OR scheduled_session_id = $2)",
        user.id,
        user.session_id,
        &ids,
        &fire_times,
        now,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Marks up to `limit` due reminders as sent and returns them.
pub(super) async fn claim_due_reminders(
    connection: &mut PgConnection,
    now: DateTime<Utc>,
    limit: i64,
) -> sqlx::Result<Vec<DueReminder>> {
    sqlx::query_as!(
        DueReminder,
        r#"WITH due AS MATERIALIZED (
               SELECT id FROM reminders WHERE fire_at <= $1 AND NOT is_sent AND NOT is_deleted
               ORDER BY fire_at LIMIT $2 FOR UPDATE SKIP LOCKED
           )
           UPDATE reminders SET is_sent = true WHERE id IN (SELECT id FROM due)
           RETURNING id, owner_id, kind AS "kind: _", coalesce(custom_text, subject) AS "text!", source_date,
                     target AS "target: _", scheduled_session_id IS NOT NULL AS "is_scheduled_locally!""#,
        now,
        limit,
    )
    .fetch_all(connection)
    .await
}
