use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::types::{Gear, GearInput};
use crate::http::AuthenticatedUser;

pub struct GearPhoto {
    pub id: Uuid,
    pub width: i32,
    pub height: i32,
}

/// Returns the owner's gear, most valuable first.
pub async fn list_gear(executor: impl PgExecutor<'_>, owner_id: Uuid) -> sqlx::Result<Vec<Gear>> {
    sqlx::query_as!(
        Gear,
        r#"SELECT id, category AS "category: _", name, serial, purchase_date, value, currency AS "currency: _", photo_id
           FROM gear WHERE owner_id = $1 ORDER BY value DESC, id"#,
        owner_id,
    )
    .fetch_all(executor)
    .await
}

pub async fn count_gear(connection: &mut PgConnection, owner_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM gear WHERE owner_id = $1"#,
        owner_id
    )
    .fetch_one(connection)
    .await
}

pub async fn find_photo_id(
    connection: &mut PgConnection,
    owner_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    let photo_id = sqlx::query_scalar!(
        "SELECT photo_id FROM gear WHERE id = $2 AND owner_id = $1",
        owner_id,
        id
    )
    .fetch_optional(connection)
    .await?;
    Ok(photo_id.flatten())
}

/// Returns those of `media_ids` that are photos of the owner's gear.
pub async fn list_photos(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    media_ids: &[Uuid],
) -> sqlx::Result<Vec<GearPhoto>> {
    sqlx::query_as!(
        GearPhoto,
        "SELECT id, width, height FROM media WHERE id = ANY($2) AND owner_id = $1 AND purpose = 'gear'",
        owner_id,
        media_ids,
    )
    .fetch_all(executor)
    .await
}

/// Returns `None` if `id` belongs to another user. An existing item keeps its currency.
pub async fn upsert_gear(
    connection: &mut PgConnection,
    owner: &AuthenticatedUser,
    id: Uuid,
    input: &GearInput,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<Gear>> {
    sqlx::query_as!(
        Gear,
        r#"INSERT INTO gear (id, owner_id, category, name, serial, purchase_date, value, photo_id, currency, created_at)
           VALUES ($1, $2, $3, $4, nullif($5, ''), $6, $7, $8, $9, $10)
           ON CONFLICT (id) DO UPDATE
               SET category = $3, name = $4, serial = excluded.serial, purchase_date = $6, value = $7, photo_id = $8
               WHERE gear.owner_id = $2
           RETURNING id, category AS "category: _", name, serial, purchase_date, value, currency AS "currency: _",
                     photo_id"#,
        id,
        owner.id,
        input.category as _,
        input.name,
        input.serial,
        input.purchase_date,
        input.value,
        input.photo_id,
        owner.currency as _,
        now,
    )
    .fetch_optional(connection)
    .await
}

/// Returns the deleted item's photo.
pub async fn delete_gear(
    connection: &mut PgConnection,
    owner_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    let photo_id = sqlx::query_scalar!(
        "DELETE FROM gear WHERE id = $2 AND owner_id = $1 RETURNING photo_id",
        owner_id,
        id
    )
    .fetch_optional(connection)
    .await?;
    Ok(photo_id.flatten())
}
