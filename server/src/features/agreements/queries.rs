use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor, types::Json};
use uuid::Uuid;

use super::types::{AgreementInput, AgreementRow, AgreementStatus, AgreementSummary, HistoryEntry};
use crate::{domain::UserSummary, http::AuthenticatedUser};

pub struct LinkTarget {
    pub agreement_id: Uuid,
    pub owner: UserSummary,
}

pub struct StoredSignature<'a> {
    pub signer_name: &'a str,
    pub media_id: Uuid,
    pub signed_at: DateTime<Utc>,
    pub body_sha256: &'a str,
}

pub async fn list_agreements(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    status: Option<AgreementStatus>,
    before: Option<(DateTime<Utc>, Uuid)>,
    limit: i64,
) -> sqlx::Result<Vec<AgreementSummary>> {
    let (before_time, before_id) = before.unzip();
    sqlx::query_as!(
        AgreementSummary,
        r#"SELECT agreement.id, client.name AS client_name, title, status AS "status: _", is_imported, created_at
           FROM agreements agreement JOIN clients client ON client.id = client_id
           WHERE agreement.owner_id = $1 AND ($2::text IS NULL OR status = $2)
             AND (created_at, agreement.id) < (coalesce($3::timestamptz, 'infinity'), $4)
           ORDER BY created_at DESC, agreement.id DESC
           LIMIT $5"#,
        owner_id,
        status as _,
        before_time,
        before_id,
        limit,
    )
    .fetch_all(executor)
    .await
}

pub async fn find_agreement(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<AgreementRow>> {
    sqlx::query_as!(
        AgreementRow,
        r#"SELECT agreement.id, agreement.owner_id, client_id, client.name AS client_name, quotation_id,
                  agreement.language AS "language: _", title, template_body, field_values AS "field_values: _",
                  body, status AS "status: _", public_token, issuer_name, time_zone, history AS "history: _",
                  signer_name, signature_id, body_sha256, is_imported, agreement.updated_at
           FROM agreements agreement JOIN clients client ON client.id = client_id
           WHERE agreement.owner_id = $1 AND agreement.id = $2"#,
        owner_id,
        id,
    )
    .fetch_optional(executor)
    .await
}

pub async fn lock_agreement(
    connection: &mut PgConnection,
    owner_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<AgreementRow>> {
    sqlx::query!(
        "SELECT id FROM agreements WHERE owner_id = $1 AND id = $2 FOR UPDATE",
        owner_id,
        id
    )
    .fetch_optional(&mut *connection)
    .await?;
    find_agreement(connection, owner_id, id).await
}

/// A suspended owner's links open nothing, and a deleted owner's only what was signed.
pub async fn find_link_target(
    executor: impl PgExecutor<'_>,
    token: &str,
) -> sqlx::Result<Option<LinkTarget>> {
    sqlx::query_as!(
        LinkTarget,
        r#"SELECT agreement.id AS agreement_id, to_user_summary(owner) AS "owner!: UserSummary"
           FROM agreements agreement JOIN users owner ON owner.id = agreement.owner_id
           WHERE public_token = $1 AND owner.suspended_at IS NULL
             AND (owner.deleted_at IS NULL OR status = 'signed')"#,
        token,
    )
    .fetch_optional(executor)
    .await
}

/// Creates a draft whose history is `created`, or edits the user's draft. Returns false for any other row.
pub async fn upsert_draft(
    executor: impl PgExecutor<'_>,
    user: &AuthenticatedUser,
    id: Uuid,
    input: &AgreementInput,
    body: &str,
    created: HistoryEntry,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO agreements (id, owner_id, client_id, quotation_id, language, title, template_body,
                                 field_values, body, time_zone, history, created_at, updated_at)
         VALUES ($1, $2, $3, (SELECT id FROM quotations WHERE id = $4 AND owner_id = $2), $5, $6, $7,
                 $8, $9, $10, $11, $12, $12)
         ON CONFLICT (id) DO UPDATE
         SET client_id = $3, quotation_id = excluded.quotation_id, language = $5, title = $6, template_body = $7,
             field_values = $8, body = $9, time_zone = $10, updated_at = $12
         WHERE agreements.owner_id = $2 AND agreements.status = 'draft' AND NOT agreements.is_imported",
        id,
        user.id,
        input.client_id,
        input.quotation_id,
        input.language as _,
        input.title,
        input.template_body,
        Json(&input.field_values) as _,
        body,
        user.time_zone.name(),
        Json([created]) as _,
        created.occurred_at,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Also takes the owner's current name as the issuer's, unless the agreement is signed.
pub async fn update_link(
    executor: impl PgExecutor<'_>,
    id: Uuid,
    status: AgreementStatus,
    token: Option<&str>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE agreements
         SET status = $2, public_token = $3,
             issuer_name = CASE $2 WHEN 'signed' THEN issuer_name
                                   WHEN 'sent' THEN (SELECT name FROM users WHERE id = owner_id) END
         WHERE id = $1",
        id,
        status as _,
        token,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn store_signature(
    executor: impl PgExecutor<'_>,
    id: Uuid,
    signature: StoredSignature<'_>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE agreements
         SET status = 'signed', signer_name = $2, signature_id = $3, signed_at = $4, body_sha256 = $5,
             issuer_name = coalesce(issuer_name, (SELECT name FROM users WHERE id = owner_id))
         WHERE id = $1",
        id,
        signature.signer_name,
        signature.media_id,
        signature.signed_at,
        signature.body_sha256,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn append_history(
    executor: impl PgExecutor<'_>,
    id: Uuid,
    entry: HistoryEntry,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE agreements SET history = history || $2 WHERE id = $1",
        id,
        Json([entry]) as _
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn delete_agreement(executor: impl PgExecutor<'_>, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM agreements WHERE id = $1", id)
        .execute(executor)
        .await?;
    Ok(())
}
