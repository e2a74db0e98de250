use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::{
    domain::UserSummary,
    features::chat::types::{Message, Thread, ThreadInput, ThreadStatus, ThreadSubject},
};

pub struct ReadPosition {
    pub peer_id: Uuid,
    pub sequence: i64,
}

/// Returns the user's threads among `thread_ids`, in that order.
pub async fn load_threads(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    thread_ids: &[Uuid],
) -> sqlx::Result<Vec<Thread>> {
    sqlx::query_as!(
        Thread,
        r#"SELECT member.thread_id AS "id!", to_user_summary(peer) AS "peer!: UserSummary",
                  CASE WHEN EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = peer.id) THEN 'blocked'
                       WHEN peer.suspended_at IS NOT NULL OR peer.deleted_at IS NOT NULL OR is_blocked($1, peer.id)
                       THEN 'closed' ELSE 'open' END AS "status!: ThreadStatus",
                  find_thread_subject(member.job_id, member.listing_id) AS "subject?: ThreadSubject",
                  (SELECT messages FROM messages WHERE thread_id = member.thread_id AND sequence = member.last_sequence)
                      AS "last_message?: Message",
                  (SELECT count(*) FROM messages
                   WHERE thread_id = member.thread_id AND sequence > member.read_sequence AND sender_id <> $1)
                      AS "unread_count!",
                  member.peer_read_sequence AS "peer_read_sequence!"
           FROM thread_members member JOIN users peer ON peer.id = member.peer_id
           WHERE member.user_id = $1 AND member.thread_id = ANY($2)
           ORDER BY array_position($2, member.thread_id)"#,
        user_id,
        thread_ids,
    )
    .fetch_all(executor)
    .await
}

/// Returns the sort keys of the user's threads that have messages, newest first.
pub async fn list_thread_keys(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    search_pattern: Option<String>,
    before: Option<(DateTime<Utc>, Uuid)>,
    limit: i64,
) -> sqlx::Result<Vec<(DateTime<Utc>, Uuid)>> {
    let (before_time, before_id) = before.unzip();
    sqlx::query!(
        r#"SELECT last_message_at AS "last_message_at!", thread_id AS "thread_id!" FROM thread_members
           WHERE user_id = $1 AND last_message_at IS NOT NULL
             AND ($2::text IS NULL OR (SELECT name FROM users WHERE id = peer_id) ILIKE $2
                  OR (find_thread_subject(job_id, listing_id)).title ILIKE $2)
             AND ($3::timestamptz IS NULL OR (last_message_at, thread_id) < ($3, $4))
           ORDER BY last_message_at DESC, thread_id DESC LIMIT $5"#,
        user_id,
        search_pattern,
        before_time,
        before_id,
        limit,
    )
    .map(|row| (row.last_message_at, row.thread_id))
    .fetch_all(executor)
    .await
}

pub async fn count_unread_threads(executor: impl PgExecutor<'_>, user_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM thread_members member
           WHERE user_id = $1 AND last_sequence > read_sequence
             AND EXISTS (SELECT FROM messages
                         WHERE thread_id = member.thread_id AND sequence > read_sequence AND sender_id <> $1)"#,
        user_id,
    )
    .fetch_one(executor)
    .await
}

/// Returns `None` if the user is not a member.
pub async fn find_last_sequence(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    thread_id: Uuid,
) -> sqlx::Result<Option<i64>> {
    sqlx::query_scalar!(
        "SELECT last_sequence FROM threads WHERE id = $2 AND $1 IN (first_user_id, second_user_id)",
        user_id,
        thread_id,
    )
    .fetch_optional(executor)
    .await
}

pub async fn find_thread_id(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    input: &ThreadInput,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM threads
         WHERE first_user_id = least($1::uuid, $2::uuid) AND second_user_id = greatest($1::uuid, $2::uuid)
           AND job_id IS NOT DISTINCT FROM $3 AND listing_id IS NOT DISTINCT FROM $4",
        user_id,
        input.user_id,
        input.job_id,
        input.listing_id,
    )
    .fetch_optional(executor)
    .await
}

/// Returns the id of the new thread, or of the one that a concurrent request created.
pub async fn insert_thread(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    input: &ThreadInput,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO threads (id, first_user_id, second_user_id, job_id, listing_id)
         VALUES ($5, least($1::uuid, $2::uuid), greatest($1::uuid, $2::uuid), $3, $4)
         ON CONFLICT ON CONSTRAINT threads_unique DO UPDATE SET last_sequence = threads.last_sequence
         RETURNING id",
        user_id,
        input.user_id,
        input.job_id,
        input.listing_id,
        Uuid::now_v7(),
    )
    .fetch_one(executor)
    .await
}

/// Moves the user's read position forward, at most to the newest message. Returns `None` if it did not move.
pub async fn advance_read_sequence(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    thread_id: Uuid,
    sequence: i64,
) -> sqlx::Result<Option<ReadPosition>> {
    sqlx::query_as!(
        ReadPosition,
        r#"UPDATE threads SET
               first_read_sequence = CASE WHEN first_user_id = $1 THEN least($3, last_sequence)
                                          ELSE first_read_sequence END,
               second_read_sequence = CASE WHEN second_user_id = $1 THEN least($3, last_sequence)
                                           ELSE second_read_sequence END
           WHERE id = $2 AND least($3, last_sequence) > CASE $1::uuid WHEN first_user_id THEN first_read_sequence
                                                                      WHEN second_user_id THEN second_read_sequence END
           RETURNING CASE WHEN first_user_id = $1 THEN second_user_id ELSE first_user_id END AS "peer_id!",
                     least($3, last_sequence) AS "sequence!""#,
        user_id,
        thread_id,
        sequence,
    )
    .fetch_optional(executor)
    .await
}

/// Returns the user who posted the job or the listing.
pub async fn find_subject_owner_id(
    executor: impl PgExecutor<'_>,
    input: &ThreadInput,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT (find_thread_subject($1, $2)).owner_id",
        input.job_id,
        input.listing_id,
    )
    .fetch_one(executor)
    .await
}
