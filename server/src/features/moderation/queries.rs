use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::{
    targets::TargetCopy,
    types::{BlockedUser, ReportInput},
};
use crate::domain::UserSummary;

pub async fn list_blocked_users(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    before: Option<(DateTime<Utc>, Uuid)>,
    limit: i64,
) -> sqlx::Result<Vec<BlockedUser>> {
    let (before_time, before_id) = before.unzip();
    sqlx::query_as!(
        BlockedUser,
        r#"SELECT to_user_summary(users) AS "user!: UserSummary", blocks.created_at AS blocked_at
           FROM blocks JOIN users ON users.id = blocked_id AND users.deleted_at IS NULL
           WHERE blocker_id = $1 AND ($2::timestamptz IS NULL OR (blocks.created_at, blocked_id) < ($2, $3))
           ORDER BY blocks.created_at DESC, blocked_id DESC LIMIT $4"#,
        user_id,
        before_time,
        before_id,
        limit,
    )
    .fetch_all(executor)
    .await
}

/// Returns false if `blocked_id` is not another user.
pub async fn insert_block(
    executor: impl PgExecutor<'_>,
    blocker_id: Uuid,
    blocked_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO blocks (blocker_id, blocked_id, created_at)
         SELECT $1, id, $3 FROM users WHERE id = $2 AND id <> $1
         ON CONFLICT (blocker_id, blocked_id) DO UPDATE SET created_at = blocks.created_at",
        blocker_id,
        blocked_id,
        now,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() > 0)
}

pub async fn delete_block(
    executor: impl PgExecutor<'_>,
    blocker_id: Uuid,
    blocked_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2",
        blocker_id,
        blocked_id
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Does nothing if the reporter has an open report on the target.
pub async fn insert_report(
    executor: impl PgExecutor<'_>,
    reporter_id: Uuid,
    input: &ReportInput,
    copy: &TargetCopy,
    thumbnails: &[Vec<u8>],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH report AS (
             INSERT INTO reports (id, reporter_id, target_type, target_id, target_author_id, copied_author_name,
                                  copied_text, reason, details, created_at)
             SELECT $1, $2, $3, $4, id, name, $6, $7, $8, $9 FROM users WHERE id = $5
             ON CONFLICT DO NOTHING
             RETURNING id
         )
         INSERT INTO report_images (report_id, position, jpeg)
         SELECT report.id, image.number - 1, image.jpeg
         FROM report, unnest($10::bytea[]) WITH ORDINALITY AS image (jpeg, number)",
        Uuid::now_v7(),
        reporter_id,
        input.target_type as _,
        input.target_id,
        copy.author_id,
        copy.text,
        input.reason as _,
        input.details,
        now,
        thumbnails,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn delete_reports_of_deleted_authors(
    executor: impl PgExecutor<'_>,
    deleted_before: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM reports USING users WHERE users.id = target_author_id AND users.deleted_at <= $1",
        deleted_before,
    )
    .execute(executor)
    .await?;
    Ok(())
}
