use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::features::chat::types::{FlagReason, Message, NewMessage};

pub struct InsertedMessage {
    pub message: Message,
    pub recipient_id: Uuid,
}

/// Checks access, takes the next sequence and stores the message in one statement. The thread's row
/// lock makes sequences commit in order. Returns `None` if the sender may not write in the thread.
pub async fn insert_message(
    executor: impl PgExecutor<'_>,
    sender_id: Uuid,
    input: &NewMessage,
    flag_reason: Option<FlagReason>,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<InsertedMessage>> {
    sqlx::query_as!(
        InsertedMessage,
        r#"WITH thread AS (
               UPDATE threads SET
                   last_sequence = last_sequence + 1,
                   last_message_at = $7,
                   -- A sender who had read everything still has.
                   first_read_sequence = first_read_sequence
                       + (first_user_id = $3 AND first_read_sequence = last_sequence)::integer,
                   second_read_sequence = second_read_sequence
                       + (second_user_id = $3 AND second_read_sequence = last_sequence)::integer
               FROM users recipient
               WHERE threads.id = $2 AND $3 IN (first_user_id, second_user_id)
                 AND recipient.id = CASE WHEN first_user_id = $3 THEN second_user_id ELSE first_user_id END
                 AND recipient.suspended_at IS NULL AND recipient.deleted_at IS NULL
                 AND NOT is_blocked(first_user_id, second_user_id)
               RETURNING last_sequence, recipient.id AS recipient_id
           )
           INSERT INTO messages (id, thread_id, sequence, sender_id, text, photo_id, flag_reason, sent_at)
           SELECT $1, $2, last_sequence, $3, $4, $5, $6, $7 FROM thread
           RETURNING messages AS "message!: Message", (SELECT recipient_id FROM thread) AS "recipient_id!""#,
        input.id,
        input.thread_id,
        sender_id,
        input.text,
        input.photo_id,
        flag_reason as _,
        now,
    )
    .fetch_optional(executor)
    .await
}

/// Has no access check. The result is in sequence order.
pub async fn load_messages(executor: impl PgExecutor<'_>, ids: &[Uuid]) -> sqlx::Result<Vec<Message>> {
    sqlx::query_scalar!(
        r#"SELECT messages AS "message!: Message" FROM messages WHERE id = ANY($1) ORDER BY sequence"#,
        ids,
    )
    .fetch_all(executor)
    .await
}

/// Returns the messages from `first_sequence` to `last_sequence`, both included.
pub async fn list_messages(
    executor: impl PgExecutor<'_>,
    thread_id: Uuid,
    first_sequence: i64,
    last_sequence: i64,
) -> sqlx::Result<Vec<Message>> {
    sqlx::query_scalar!(
        r#"SELECT messages AS "message!: Message" FROM messages
           WHERE thread_id = $1 AND sequence BETWEEN $2 AND $3 ORDER BY sequence"#,
        thread_id,
        first_sequence,
        last_sequence,
    )
    .fetch_all(executor)
    .await
}
