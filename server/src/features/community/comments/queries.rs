use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::types::{NewPostComment, PostComment};
use crate::{domain::UserSummary, error::ApiResult};

pub(super) async fn list_comments(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    post_id: Uuid,
    cursor: Option<(DateTime<Utc>, Uuid)>,
    limit: i64,
) -> sqlx::Result<Vec<PostComment>> {
    let (before_time, before_id) = cursor.unzip();
    sqlx::query_as!(
        PostComment,
        r#"SELECT comment.id, to_user_summary(author) AS "author!: UserSummary", text, comment.created_at, edited_at
           FROM post_comments AS comment JOIN users AS author ON author.id = author_id
           WHERE post_id = $2 AND is_author_visible(author_id, $1)
             AND (SELECT is_author_visible(posts.author_id, $1) FROM posts WHERE posts.id = $2)
             AND (comment.created_at, comment.id) < (coalesce($3::timestamptz, 'infinity'), $4)
           ORDER BY comment.created_at DESC, comment.id DESC LIMIT $5"#,
        viewer_id,
        post_id,
        before_time,
        before_id,
        limit,
    )
    .fetch_all(executor)
    .await
}

/// Returns false if a comment with `input.id` is already stored.
pub(super) async fn insert_comment(
    connection: &mut PgConnection,
    author_id: Uuid,
    post_id: Uuid,
    input: &NewPostComment,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO post_comments (id, post_id, author_id, text, created_at) VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT DO NOTHING",
        input.id,
        post_id,
        author_id,
        input.text,
        now,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Returns false if the author has no such comment.
pub(super) async fn update_comment(
    executor: impl PgExecutor<'_>,
    author_id: Uuid,
    id: Uuid,
    text: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE post_comments SET text = $3, edited_at = CASE text WHEN $3 THEN edited_at ELSE $4 END
         WHERE id = $2 AND author_id = $1",
        author_id,
        id,
        text,
        now,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Returns whether the user wrote the comment or its post, or `None` if the comment does not exist.
pub(super) async fn can_delete_comment(
    connection: &mut PgConnection,
    user_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<bool>> {
    sqlx::query_scalar!(
        r#"SELECT $1 IN (comment.author_id, posts.author_id) AS "can_delete!"
           FROM post_comments AS comment JOIN posts ON posts.id = post_id WHERE comment.id = $2"#,
        user_id,
        id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn delete_comment(connection: &mut PgConnection, id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM post_comments WHERE id = $1", id)
        .execute(connection)
        .await?;
    Ok(())
}
