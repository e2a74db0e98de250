use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::types::CodePurpose;
use crate::domain::{Currency, Identifier, Language, UserRole};

pub struct SessionUser {
    pub id: Uuid,
    pub role: UserRole,
    pub time_zone: String,
    pub currency: Currency,
    pub language: Language,
}

pub struct UpsertedUser {
    pub id: Uuid,
    pub is_suspended: bool,
}

pub async fn replace_code(
    executor: impl PgExecutor<'_>,
    purpose: CodePurpose,
    identifier: &Identifier,
    code_hash: &[u8],
    expires_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO one_time_codes (purpose, identifier, code_hash, expires_at)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (purpose, identifier) DO UPDATE SET code_hash = $3, expires_at = $4, attempt_count = 0",
        purpose.as_str(),
        identifier.as_str(),
        code_hash,
        expires_at,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Counts one attempt and returns whether it matched. A match uses up all remaining attempts in the
/// same statement, so a code works once even under concurrent requests.
pub async fn attempt_code(
    executor: impl PgExecutor<'_>,
    purpose: CodePurpose,
    identifier: &Identifier,
    code_hash: &[u8],
    max_attempts: i32,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let is_match = sqlx::query_scalar!(
        r#"UPDATE one_time_codes
           SET attempt_count = CASE WHEN code_hash = $3 THEN $4 ELSE attempt_count + 1 END
           WHERE purpose = $1 AND identifier = $2 AND attempt_count < $4 AND expires_at > $5
           RETURNING code_hash = $3 AS "is_match!""#,
        purpose.as_str(),
        identifier.as_str(),
        code_hash,
        max_attempts,
        now,
    )
    .fetch_optional(executor)
    .await?;
    Ok(is_match.unwrap_or(false))
}

pub async fn delete_expired_codes(executor: impl PgExecutor<'_>, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM one_time_codes WHERE expires_at <= $1", now)
        .execute(executor)
        .await?;
    Ok(())
}

pub async fn upsert_user(
    executor: impl PgExecutor<'_>,
    identifier: &Identifier,
    language: Option<Language>,
    now: DateTime<Utc>,
) -> sqlx::Result<UpsertedUser> {
    sqlx::query_as!(
        UpsertedUser,
        r#"WITH existing AS (
               UPDATE users SET language = coalesce($4, language) WHERE phone = $2 OR email = $3
               RETURNING id, suspended_at
           ), created AS (
               INSERT INTO users (id, phone, email, language, created_at)
               SELECT $1, $2, $3, coalesce($4, 'en'), $5 WHERE NOT EXISTS (SELECT FROM existing)
               RETURNING id, suspended_at
           )
           SELECT id AS "id!", suspended_at IS NOT NULL AS "is_suspended!"
           FROM (TABLE existing UNION ALL TABLE created) account"#,
        Uuid::new_v4(),
        identifier.as_phone(),
        identifier.as_email(),
        language as _,
        now,
    )
    .fetch_one(executor)
    .await
}

/// Sets the user's phone number or e-mail address, whichever `identifier` is.
pub async fn update_contact(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    identifier: &Identifier,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET phone = coalesce($2, phone), email = coalesce($3, email) WHERE id = $1",
        user_id,
        identifier.as_phone(),
        identifier.as_email(),
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn insert_session(
    executor: impl PgExecutor<'_>,
    session_id: Uuid,
    user_id: Uuid,
    expires_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO sessions (id, user_id, expires_at) VALUES ($1, $2, $3)",
        session_id,
        user_id,
        expires_at,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn find_session_user(
    executor: impl PgExecutor<'_>,
    session_id: Uuid,
) -> sqlx::Result<Option<SessionUser>> {
    sqlx::query_as!(
        SessionUser,
        r#"SELECT users.id, role AS "role: _", time_zone, currency AS "currency: _", language AS "language: _"
           FROM sessions JOIN users ON users.id = sessions.user_id
           WHERE sessions.id = $1 AND suspended_at IS NULL AND deleted_at IS NULL"#,
        session_id,
    )
    .fetch_optional(executor)
    .await
}

pub async fn delete_sessions(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    only_id: Option<Uuid>,
    except_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sessions WHERE user_id = $1 AND id = coalesce($2, id) AND id IS DISTINCT FROM $3",
        user_id,
        only_id,
        except_id,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn delete_expired_sessions(executor: impl PgExecutor<'_>, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sessions WHERE expires_at <= $1", now)
        .execute(executor)
        .await?;
    Ok(())
}
