use chrono::{DateTime, Utc};
use serde_json::Value;
use sqlx::{PgConnection, PgPool, types::Json};
use uuid::Uuid;

use super::{
    NotificationCategory, NotificationTarget,
    message::{Params, render_text},
    types::Notification,
};
use crate::domain::Language;

/// `rows` is a JSON array of objects keyed by column name. Deleted accounts receive nothing.
pub async fn insert_notifications(
    connection: &mut PgConnection,
    rows: Value,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO notifications (id, user_id, actor_id, category, kind, params, target, created_at)
         SELECT new.id, user_id, actor_id, category, kind, params, target, $2
         FROM jsonb_populate_recordset(NULL::notifications, $1) new
         JOIN users ON users.id = new.user_id AND users.deleted_at IS NULL
         ON CONFLICT DO NOTHING",
        rows,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_notifications(
    pool: &PgPool,
    user_id: Uuid,
    language: Language,
    before_id: Option<Uuid>,
    limit: i64,
) -> sqlx::Result<Vec<Notification>> {
    sqlx::query!(
        r#"SELECT id, category AS "category: NotificationCategory", kind, created_at, read_at,
                  params AS "params: Json<Params>", target AS "target: Json<NotificationTarget>"
           FROM notifications WHERE user_id = $1 AND id < $2 ORDER BY id DESC LIMIT $3"#,
        user_id,
        before_id.unwrap_or(Uuid::max()),
        limit,
    )
    .map(|row| {
        let (title, body) = render_text(&row.kind, &row.params, language);
        Notification {
            id: row.id,
            category: row.category,
            kind: row.kind,
            title,
            body,
            target: row.target.0,
            is_read: row.read_at.is_some(),
            created_at: row.created_at,
        }
    })
    .fetch_all(pool)
    .await
}

pub async fn count_unread(pool: &PgPool, user_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM notifications WHERE user_id = $1 AND read_at IS NULL"#,
        user_id,
    )
    .fetch_one(pool)
    .await
}

/// Marks the notification `only_id`, or all of the user's without it.
pub async fn mark_read(
    pool: &PgPool,
    user_id: Uuid,
    only_id: Option<Uuid>,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE notifications SET read_at = $3
         WHERE user_id = $1 AND read_at IS NULL AND ($2::uuid IS NULL OR id = $2)",
        user_id,
        only_id,
        now,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Returns `None` if the user has muted `category`, or the account is not active.
pub async fn find_push_language(
    pool: &PgPool,
    user_id: Uuid,
    category: NotificationCategory,
) -> sqlx::Result<Option<Language>> {
    sqlx::query_scalar!(
        r#"SELECT language AS "language: Language" FROM users
           WHERE id = $1 AND $2 <> ALL (muted_notification_kinds)
             AND suspended_at IS NULL AND deleted_at IS NULL"#,
        user_id,
        category as NotificationCategory,
    )
    .fetch_optional(pool)
    .await
}

pub async fn delete_notifications(pool: &PgPool, created_before: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM notifications WHERE created_at < $1", created_before)
        .execute(pool)
        .await?;
    Ok(())
}
