//! Writes to the columns that the server owns. Unless a function says otherwise, the caller holds the
//! row's lock from `lock_quotation`.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::features::quotations::types::QuotationStatus;

pub struct OwnedId {
    pub id: Uuid,
    pub owner_id: Uuid,
}

/// Gives the quotation a link, and makes a draft sent.
pub async fn store_token(
    connection: &mut PgConnection,
    id: Uuid,
    token: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE quotations
         SET public_token = $2, sent_at = coalesce(sent_at, $3),
             status = CASE status WHEN 'draft' THEN 'sent' ELSE status END
         WHERE id = $1",
        id,
        token,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn remove_token(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("UPDATE quotations SET public_token = NULL WHERE id = $1", id)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn start_revision(
    connection: &mut PgConnection,
    id: Uuid,
    status: QuotationStatus,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE quotations
         SET revision = revision + 1, status = $2,
             opened_at = NULL, change_requested_at = NULL, answered_at = NULL, client_message = NULL
         WHERE id = $1",
        id,
        status as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Needs no lock. Does nothing if `revision` is no longer current, or was opened before.
pub async fn mark_opened(
    connection: &mut PgConnection,
    id: Uuid,
    revision: i32,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE quotations SET opened_at = $3 WHERE id = $1 AND revision = $2 AND opened_at IS NULL",
        id,
        revision,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn mark_accepted(
    connection: &mut PgConnection,
    id: Uuid,
    accepted_by: Option<&str>,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE quotations
         SET status = 'accepted', answered_at = $3, accepted_by = $2, change_requested_at = NULL,
             client_message = NULL, issuer_name = (SELECT name FROM users WHERE users.id = owner_id)
         WHERE id = $1",
        id,
        accepted_by,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn mark_declined(
    connection: &mut PgConnection,
    id: Uuid,
    reason: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE quotations
         SET status = 'declined', answered_at = $3, change_requested_at = NULL, client_message = nullif($2, '')
         WHERE id = $1",
        id,
        reason,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn store_change_request(
    connection: &mut PgConnection,
    id: Uuid,
    message: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE quotations SET change_requested_at = $3, client_message = $2 WHERE id = $1",
        id,
        message,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Claims and expires up to `limit` quotations whose last day has ended in their owner's time zone.
pub async fn expire_quotations(
    connection: &mut PgConnection,
    now: DateTime<Utc>,
    limit: i64,
) -> sqlx::Result<Vec<OwnedId>> {
    // No time zone is more than a day ahead of UTC, so the first date condition only serves the index.
    sqlx::query_as!(
        OwnedId,
        "UPDATE quotations SET status = 'expired'
         WHERE id = ANY(ARRAY(
             SELECT quotation.id
             FROM quotations quotation JOIN users owner ON owner.id = quotation.owner_id
             WHERE quotation.status = 'sent' AND NOT quotation.is_imported
               AND quotation.valid_until <= ($1::timestamptz AT TIME ZONE 'UTC')::date
               AND quotation.valid_until < ($1::timestamptz AT TIME ZONE owner.time_zone)::date
             LIMIT $2
             FOR NO KEY UPDATE OF quotation SKIP LOCKED))
         RETURNING id, owner_id",
        now,
        limit,
    )
    .fetch_all(connection)
    .await
}
