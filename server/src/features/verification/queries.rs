use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::types::{RejectionReason, Verification, VerificationInput, VerificationKind, VerificationStatus};

pub struct StoredRequest {
    pub status: VerificationStatus,
    pub document_ids: Vec<Uuid>,
}

pub async fn list_verifications(pool: &PgPool, user_id: Uuid) -> sqlx::Result<Vec<Verification>> {
    sqlx::query_as!(
        Verification,
        r#"SELECT kind AS "kind: _", status AS "status: _", rejection_reason AS "rejection_reason: _",
                  previous_name IS NOT NULL AS "is_rename!", submitted_at
           FROM verifications WHERE user_id = $1 ORDER BY kind"#,
        user_id,
    )
    .fetch_all(pool)
    .await
}

pub async fn find_request(
    connection: &mut PgConnection,
    user_id: Uuid,
    kind: VerificationKind,
) -> sqlx::Result<Option<StoredRequest>> {
    sqlx::query_as!(
        StoredRequest,
        r#"SELECT status AS "status: _", document_ids FROM verifications WHERE user_id = $1 AND kind = $2"#,
        user_id,
        kind as _,
    )
    .fetch_optional(connection)
    .await
}

pub async fn upsert_request(
    connection: &mut PgConnection,
    user_id: Uuid,
    input: &VerificationInput,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO verifications (id, user_id, kind, status, document_ids, submitted_at)
         VALUES (gen_random_uuid(), $1, $2, 'pending', $3, $4)
         ON CONFLICT (user_id, kind) DO UPDATE SET
             id = excluded.id, status = 'pending', rejection_reason = NULL, previous_name = NULL,
             document_ids = $3, documents_expire_at = NULL, submitted_at = $4",
        user_id,
        input.kind as _,
        &input.document_ids,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Without `rejection_reason` the request is verified. A badge granted without a request creates its row.
pub async fn upsert_decision(
    connection: &mut PgConnection,
    user_id: Uuid,
    kind: VerificationKind,
    rejection_reason: Option<RejectionReason>,
    now: DateTime<Utc>,
    documents_expire_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO verifications AS stored (id, user_id, kind, status, rejection_reason, submitted_at)
         VALUES (gen_random_uuid(), $1, $2, CASE WHEN $3::text IS NULL THEN 'verified' ELSE 'rejected' END, $3, $4)
         ON CONFLICT (user_id, kind) DO UPDATE SET
             status = excluded.status, rejection_reason = $3, previous_name = NULL,
             documents_expire_at = coalesce(stored.documents_expire_at, $5)",
        user_id,
        kind as _,
        rejection_reason as _,
        now,
        documents_expire_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn reopen_requests(
    connection: &mut PgConnection,
    user_id: Uuid,
    previous_name: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE verifications SET
             id = gen_random_uuid(), status = 'pending', submitted_at = $3,
             previous_name = CASE WHEN status = 'verified' THEN $2 ELSE previous_name END
         WHERE user_id = $1 AND status <> 'rejected'",
        user_id,
        previous_name,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Copies the requests' statuses to the user's row, from which every response reads its badges.
pub async fn update_badges(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET
             id_status = coalesce((SELECT status FROM verifications WHERE user_id = $1 AND kind = 'identity'), 'none'),
             has_studio_badge = EXISTS (
                 SELECT FROM verifications WHERE user_id = $1 AND kind = 'studio' AND status = 'verified'
             )
         WHERE id = $1",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_expired_documents(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH expired AS (
             SELECT id, document_ids FROM verifications WHERE documents_expire_at <= $1 FOR UPDATE SKIP LOCKED
         ), cleared AS (
             UPDATE verifications SET document_ids = '{}', documents_expire_at = NULL
             WHERE id IN (SELECT id FROM expired)
         )
         DELETE FROM media WHERE id IN (SELECT unnest(document_ids) FROM expired)",
        now,
    )
    .execute(pool)
    .await?;
    Ok(())
}
