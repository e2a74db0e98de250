use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::types::{Package, PackageInput};
use crate::http::AuthenticatedUser;

/// Returns the user's packages, cheapest first.
pub async fn list_packages(executor: impl PgExecutor<'_>, user_id: Uuid) -> sqlx::Result<Vec<Package>> {
    sqlx::query_as!(
        Package,
        r#"SELECT id, title, price, currency AS "currency: _", items
           FROM packages WHERE user_id = $1 ORDER BY price, id"#,
        user_id,
    )
    .fetch_all(executor)
    .await
}

pub(super) async fn count_packages(executor: impl PgExecutor<'_>, user_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM packages WHERE user_id = $1"#,
        user_id
    )
    .fetch_one(executor)
    .await
}

/// Returns `None` if `package_id` belongs to another user.
pub(super) async fn upsert_package(
    executor: impl PgExecutor<'_>,
    user: &AuthenticatedUser,
    package_id: Uuid,
    input: &PackageInput,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<Package>> {
    sqlx::query_as!(
        Package,
        r#"INSERT INTO packages (id, user_id, title, price, items, currency, created_at)
           VALUES ($1, $2, $3, $4, $5, $6, $7)
           ON CONFLICT (id) DO UPDATE SET title = $3, price = $4, items = $5 WHERE packages.user_id = $2
           RETURNING id, title, price, currency AS "currency: _", items"#,
        package_id,
        user.id,
        input.title,
        input.price,
        &input.items,
        user.currency as _,
        now,
    )
    .fetch_optional(executor)
    .await
}

pub(super) async fn delete_package(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    package_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM packages WHERE id = $2 AND user_id = $1",
        user_id,
        package_id
    )
    .execute(executor)
    .await?;
    Ok(())
}
