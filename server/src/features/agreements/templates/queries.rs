use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::types::{AgreementTemplate, AgreementTemplateInput};

pub async fn list_templates(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
) -> sqlx::Result<Vec<AgreementTemplate>> {
    sqlx::query_as!(
        AgreementTemplate,
        r#"SELECT id, language AS "language: _", title, body
           FROM agreement_templates WHERE owner_id = $1 ORDER BY updated_at DESC, id"#,
        owner_id,
    )
    .fetch_all(executor)
    .await
}

pub async fn count_templates(executor: impl PgExecutor<'_>, owner_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM agreement_templates WHERE owner_id = $1"#,
        owner_id
    )
    .fetch_one(executor)
    .await
}

/// Returns `None` if `id` belongs to another user.
pub async fn upsert_template(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    id: Uuid,
    input: &AgreementTemplateInput,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<AgreementTemplate>> {
    sqlx::query_as!(
        AgreementTemplate,
        r#"INSERT INTO agreement_templates (id, owner_id, language, title, body, updated_at)
           VALUES ($1, $2, $3, $4, $5, $6)
           ON CONFLICT (id) DO UPDATE SET language = $3, title = $4, body = $5, updated_at = $6
           WHERE agreement_templates.owner_id = $2
           RETURNING id, language AS "language: _", title, body"#,
        id,
        owner_id,
        input.language as _,
        input.title,
        input.body,
        now,
    )
    .fetch_optional(executor)
    .await
}

pub async fn delete_template(executor: impl PgExecutor<'_>, owner_id: Uuid, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM agreement_templates WHERE owner_id = $1 AND id = $2",
        owner_id,
        id
    )
    .execute(executor)
    .await?;
    Ok(())
}
