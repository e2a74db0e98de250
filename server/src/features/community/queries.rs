use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::types::Post;
use crate::domain::UserSummary;

pub async fn list_feed_ids(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    cursor: Option<(DateTime<Utc>, Uuid)>,
    limit: i64,
) -> sqlx::Result<Vec<Uuid>> {
    let (before_time, before_id) = cursor.unzip();
    sqlx::query_scalar!(
        "SELECT id FROM posts
         WHERE (created_at, id) < (coalesce($2::timestamptz, 'infinity'), $3) AND is_author_visible(author_id, $1)
         ORDER BY created_at DESC, id DESC LIMIT $4",
        viewer_id,
        before_time,
        before_id,
        limit,
    )
    .fetch_all(executor)
    .await
}

/// Returns those of `ids` that the viewer can see, newest first.
pub async fn load_posts(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Post>> {
    sqlx::query_as!(
        Post,
        r#"SELECT posts.id, to_user_summary(author) AS "author!: UserSummary", text, like_count, comment_count,
                  posts.created_at, edited_at,
                  ARRAY(SELECT media_id FROM post_photos WHERE post_id = posts.id ORDER BY position) AS "photo_ids!",
                  (SELECT is_active FROM post_likes WHERE post_id = posts.id AND user_id = $1) IS TRUE AS "is_liked!"
           FROM posts JOIN users AS author ON author.id = author_id
           WHERE posts.id = ANY($2) AND is_author_visible(author_id, $1)
           ORDER BY posts.created_at DESC, posts.id DESC"#,
        viewer_id,
        ids,
    )
    .fetch_all(executor)
    .await
}

/// Returns the author's id, or `None` if the viewer cannot see the post.
pub async fn lock_post(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT author_id FROM posts WHERE id = $2 AND is_author_visible(author_id, $1) FOR NO KEY UPDATE",
        viewer_id,
        id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn get_user_name(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<String> {
    sqlx::query_scalar!("SELECT name FROM users WHERE id = $1", user_id)
        .fetch_one(connection)
        .await
}

/// Returns false if `id` belongs to another author.
pub async fn upsert_post(
    connection: &mut PgConnection,
    author_id: Uuid,
    id: Uuid,
    text: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO posts (id, author_id, text, created_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (id) DO UPDATE SET text = $3, edited_at = CASE posts.text WHEN $3 THEN posts.edited_at ELSE $4 END
         WHERE posts.author_id = $2",
        id,
        author_id,
        text,
        now,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Returns the media ids that the post had.
pub async fn detach_photos(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "DELETE FROM post_photos WHERE post_id = $1 RETURNING media_id",
        id
    )
    .fetch_all(connection)
    .await
}

pub async fn insert_photos(connection: &mut PgConnection, id: Uuid, media_ids: &[Uuid]) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO post_photos (post_id, media_id, position) SELECT $1, * FROM unnest($2::uuid[]) WITH ORDINALITY",
        id,
        media_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns whether the user has never liked the post before.
pub async fn insert_first_like(connection: &mut PgConnection, id: Uuid, user_id: Uuid) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO post_likes (post_id, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        id,
        user_id
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn update_like(
    connection: &mut PgConnection,
    id: Uuid,
    user_id: Uuid,
    is_active: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE post_likes SET is_active = $3 WHERE post_id = $1 AND user_id = $2 AND is_active <> $3",
        id,
        user_id,
        is_active,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn lock_author_posts(connection: &mut PgConnection, author_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!("SELECT id FROM posts WHERE author_id = $1 FOR UPDATE", author_id)
        .fetch_all(connection)
        .await
}

/// Returns the media ids of the deleted posts.
pub async fn delete_posts(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "WITH deleted AS (DELETE FROM posts WHERE id = ANY($1) RETURNING id)
         SELECT media_id FROM post_photos JOIN deleted ON deleted.id = post_id",
        ids,
    )
    .fetch_all(connection)
    .await
}

pub async fn delete_likes_and_comments(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH deleted_likes AS (DELETE FROM post_likes WHERE user_id = $1)
         DELETE FROM post_comments WHERE author_id = $1",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
