use chrono::{DateTime, Utc};
use sqlx::{PgConnection, types::Json};
use uuid::Uuid;

use crate::features::quotations::types::QuotationPayload;

/// A validated change from one of the owner's devices.
pub struct Edit {
    pub owner_id: Uuid,
    pub payload: QuotationPayload,
    pub total: i64,
    pub updated_at: DateTime<Utc>,
}

/// Also skips the numbers of restored quotations, which the counter has not seen.
pub async fn allocate_number(connection: &mut PgConnection, owner_id: Uuid) -> sqlx::Result<i32> {
    sqlx::query_scalar!(
        "INSERT INTO quotation_counters AS counter (owner_id, last_number)
         SELECT $1, coalesce(max(number), 0) + 1 FROM quotations WHERE owner_id = $1
         ON CONFLICT (owner_id) DO UPDATE
         SET last_number = greatest(counter.last_number + 1, excluded.last_number)
         RETURNING last_number",
        owner_id,
    )
    .fetch_one(connection)
    .await
}

/// Stores what the owner edits; `number` and `copied_from_id` apply only to a new row.
/// Returns false if `id` belongs to another owner.
pub async fn upsert_quotation(
    connection: &mut PgConnection,
    id: Uuid,
    number: i32,
    copied_from_id: Option<Uuid>,
    edit: &Edit,
) -> sqlx::Result<bool> {
    let payload = &edit.payload;
    let result = sqlx::query!(
        "INSERT INTO quotations AS stored (
             id, owner_id, number, copied_from_id, client_id, project_id, booking_id, language, title, events,
             items, currency, discount, tax_label, tax_basis_points, total, valid_until, instalments, terms,
             created_at, updated_at)
         VALUES (
             $1, $2, $3, $4, $5,
             (SELECT id FROM projects WHERE id = $6 AND owner_id = $2),
             (SELECT id FROM bookings WHERE id = $7 AND owner_id = $2),
             $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $20)
         ON CONFLICT (id) DO UPDATE SET
             client_id = excluded.client_id, project_id = excluded.project_id, booking_id = excluded.booking_id,
             language = excluded.language, title = excluded.title, events = excluded.events,
             items = excluded.items, currency = excluded.currency, discount = excluded.discount,
             tax_label = excluded.tax_label, tax_basis_points = excluded.tax_basis_points,
             total = excluded.total, valid_until = excluded.valid_until, instalments = excluded.instalments,
             terms = excluded.terms, updated_at = excluded.updated_at
         WHERE stored.owner_id = excluded.owner_id",
        id,
        edit.owner_id,
        number,
        copied_from_id,
        payload.client_id,
        payload.project_id,
        payload.booking_id,
        payload.language as _,
        payload.title,
        Json(&payload.events) as _,
        Json(&payload.items) as _,
        payload.currency as _,
        payload.discount,
        payload.tax_label,
        payload.tax_basis_points,
        edit.total,
        payload.valid_until,
        Json(&payload.instalments) as _,
        payload.terms,
        edit.updated_at,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn delete_quotation(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM quotations WHERE id = $1", id)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn attach_project(
    connection: &mut PgConnection,
    id: Uuid,
    project_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE quotations SET project_id = $2, charged_at = coalesce(charged_at, $3) WHERE id = $1",
        id,
        project_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}
