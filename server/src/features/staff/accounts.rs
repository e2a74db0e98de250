//! Staff accounts, which only the server's commands create and remove.

use sqlx::PgPool;
use uuid::Uuid;

use crate::{domain::Identifier, error::BoxError};

/// Creates the account, or renames and reactivates the one with that `email`. Returns its id.
pub async fn add_staff(pool: &PgPool, email: &str, name: &str) -> Result<Uuid, BoxError> {
    let id = sqlx::query_scalar!(
        "INSERT INTO staff (id, email, name) VALUES (gen_random_uuid(), $1, $2)
         ON CONFLICT (email) DO UPDATE SET name = $2, is_active = true RETURNING id",
        normalize_email(email)?,
        name,
    )
    .fetch_one(pool)
    .await?;
    Ok(id)
}

/// Ends the account's sessions at once, and keeps its audit rows.
pub async fn remove_staff(pool: &PgPool, email: &str) -> Result<(), BoxError> {
    let id = sqlx::query_scalar!(
        "UPDATE staff SET is_active = false WHERE email = $1 RETURNING id",
        normalize_email(email)?
    )
    .fetch_optional(pool)
    .await?
    .ok_or_else(|| format!("no staff account has the address {email:?}"))?;
    sqlx::query!("DELETE FROM staff_sessions WHERE staff_id = $1", id)
        .execute(pool)
        .await?;
    Ok(())
}

pub(super) async fn find_active_staff_id(pool: &PgPool, email: &str) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!("SELECT id FROM staff WHERE email = $1 AND is_active", email)
        .fetch_optional(pool)
        .await
}

fn normalize_email(email: &str) -> Result<String, BoxError> {
    match Identifier::parse(email, None) {
        Ok(Identifier::Email(address)) => Ok(address),
        _ => Err(format!("{email:?} is not an e-mail address").into()),
    }
}
