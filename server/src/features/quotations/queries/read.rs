use chrono::{DateTime, NaiveDate, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    domain::{UserSummary, cities::parse_time_zone},
    error::ApiResult,
    features::{profiles::types::PaymentDetails, quotations::types::QuotationRecord},
};

/// The quotation that a token opens, and the two parties to it.
pub struct LinkTarget {
    pub quotation_id: Uuid,
    pub owner: UserSummary,
    pub time_zone: String,
    pub payment_details: PaymentDetails,
    pub client_name: String,
}

impl LinkTarget {
    /// Returns the calendar date at `instant` in the owner's city.
    pub fn get_local_date(&self, instant: DateTime<Utc>) -> ApiResult<NaiveDate> {
        Ok(instant
            .with_timezone(&parse_time_zone(&self.time_zone)?)
            .date_naive())
    }
}

pub async fn load_quotations(
    connection: &mut PgConnection,
    owner_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<QuotationRecord>> {
    sqlx::query_as!(
        QuotationRecord,
        r#"SELECT id, number, client_id, project_id, booking_id, language AS "language: _", title,
                  events AS "events: _", items AS "items: _", currency AS "currency: _", discount, tax_label,
                  tax_basis_points, total, valid_until, instalments AS "instalments: _", terms, revision,
                  status AS "status: _", public_token, sent_at, opened_at, change_requested_at, answered_at,
                  client_message, accepted_by, charged_at, copied_from_id, is_imported, created_at, updated_at
           FROM quotations WHERE owner_id = $1 AND id = ANY($2)"#,
        owner_id,
        ids,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_quotation_ids(connection: &mut PgConnection, owner_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!("SELECT id FROM quotations WHERE owner_id = $1", owner_id)
        .fetch_all(connection)
        .await
}

pub async fn find_quotation(
    connection: &mut PgConnection,
    owner_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<QuotationRecord>> {
    Ok(load_quotations(connection, owner_id, &[id]).await?.pop())
}

/// Serialises edits, answers and project set-up of one quotation until the transaction ends.
pub async fn lock_quotation(
    connection: &mut PgConnection,
    owner_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<QuotationRecord>> {
    sqlx::query_scalar!(
        "SELECT id FROM quotations WHERE owner_id = $1 AND id = $2 FOR NO KEY UPDATE",
        owner_id,
        id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    find_quotation(connection, owner_id, id).await
}

/// Returns the draft that holds the late edits of the accepted quotation `original_id`.
pub async fn find_draft_copy_id(
    connection: &mut PgConnection,
    original_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM quotations WHERE copied_from_id = $1 AND status = 'draft' LIMIT 1 FOR NO KEY UPDATE",
        original_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn get_client_name(connection: &mut PgConnection, client_id: Uuid) -> sqlx::Result<String> {
    sqlx::query_scalar!("SELECT name FROM clients WHERE id = $1", client_id)
        .fetch_one(connection)
        .await
}

/// A suspended owner's links open nothing, and a deleted owner's open only what the client accepted.
pub async fn find_link_target(
    connection: &mut PgConnection,
    token: &str,
) -> sqlx::Result<Option<LinkTarget>> {
    let row = sqlx::query!(
        r#"SELECT quotation.id, quotation.issuer_name, to_user_summary(owner) AS "owner!: UserSummary",
                  owner.time_zone, owner.upi_id, owner.iban, owner.wallet_number, owner.account_title,
                  owner.tax_number, client.name AS client_name
           FROM quotations quotation
           JOIN users owner ON owner.id = quotation.owner_id
           JOIN clients client ON client.id = quotation.client_id
           WHERE quotation.public_token = $1 AND owner.suspended_at IS NULL
             AND (owner.deleted_at IS NULL OR quotation.status = 'accepted')"#,
        token,
    )
    .fetch_optional(connection)
    .await?;
    Ok(row.map(|row| LinkTarget {
        quotation_id: row.id,
        owner: UserSummary {
            name: row.issuer_name.unwrap_or(row.owner.name),
            ..row.owner
        },
        time_zone: row.time_zone,
        payment_details: PaymentDetails {
            upi_id: row.upi_id,
            iban: row.iban,
            wallet_number: row.wallet_number,
            account_title: row.account_title,
            tax_number: row.tax_number,
        },
        client_name: row.client_name,
    }))
}
