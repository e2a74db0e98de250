use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    domain::Currency,
    features::khata::{
        rules::EffectiveEntry,
        types::{LedgerEntryInput, LedgerEntryRecord, LedgerEntryType, LedgerReversal, PaymentMethod},
    },
};

pub struct NewEntry<'a> {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub input: &'a LedgerEntryInput,
    pub booking_id: Option<Uuid>,
    pub created_at: DateTime<Utc>,
}

pub struct DatedCharge {
    pub id: Uuid,
    pub currency: Currency,
    pub client_name: String,
}

pub async fn load_ledger_entries(
    connection: &mut PgConnection,
    owner_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<LedgerEntryRecord>> {
    sqlx::query_as!(
        LedgerEntryRecord,
        r#"SELECT id, client_id, entry_type AS "entry_type: LedgerEntryType", amount,
                  currency AS "currency: Currency", date, note, method AS "method: PaymentMethod",
                  due_date, project_id, reverses_id, created_at
           FROM ledger_entries WHERE owner_id = $1 AND id = ANY($2)"#,
        owner_id,
        ids,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_ledger_entry_ids(connection: &mut PgConnection, owner_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!("SELECT id FROM ledger_entries WHERE owner_id = $1", owner_id)
        .fetch_all(connection)
        .await
}

/// Returns false if the id, or the owner's fee for the booking, exists already.
pub async fn insert_entry(connection: &mut PgConnection, entry: &NewEntry<'_>) -> sqlx::Result<bool> {
    let input = entry.input;
    let is_charge = input.entry_type == LedgerEntryType::Charge;
    let result = sqlx::query!(
        "INSERT INTO ledger_entries (id, owner_id, client_id, entry_type, amount, currency, date, note,
                                     method, due_date, project_id, booking_id, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
         ON CONFLICT DO NOTHING",
        entry.id,
        entry.owner_id,
        input.client_id,
        input.entry_type as LedgerEntryType,
        input.amount,
        input.currency as Currency,
        input.date,
        input.note,
        input.method.filter(|_| !is_charge) as Option<PaymentMethod>,
        input.due_date.filter(|_| is_charge),
        input.project_id,
        entry.booking_id,
        entry.created_at,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Returns false if the reversal's id exists, or its entry is reversed already.
pub async fn insert_reversal(
    connection: &mut PgConnection,
    owner_id: Uuid,
    reversal: LedgerReversal,
    created_at: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO ledger_entries (id, owner_id, client_id, entry_type, amount, currency, date, note,
                                     method, project_id, reverses_id, created_at)
         SELECT $3, owner_id, client_id, entry_type, amount, currency, date, note, method, project_id, id, $4
         FROM ledger_entries WHERE owner_id = $1 AND id = $2
         ON CONFLICT DO NOTHING",
        owner_id,
        reversal.reverses_id,
        reversal.id,
        created_at,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Includes reversed charges.
pub async fn list_charges_with_due_date(
    connection: &mut PgConnection,
    owner_id: Uuid,
    client_id: Uuid,
) -> sqlx::Result<Vec<DatedCharge>> {
    sqlx::query_as!(
        DatedCharge,
        r#"SELECT entry.id, entry.currency AS "currency: Currency", clients.name AS client_name
           FROM ledger_entries entry JOIN clients ON clients.id = entry.client_id
           WHERE entry.owner_id = $1 AND entry.client_id = $2 AND entry.due_date IS NOT NULL
           ORDER BY entry.id"#,
        owner_id,
        client_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_effective_entries(
    connection: &mut PgConnection,
    owner_id: Uuid,
    client_id: Uuid,
) -> sqlx::Result<Vec<EffectiveEntry>> {
    sqlx::query_as!(
        EffectiveEntry,
        r#"SELECT id AS "id!", entry_type AS "entry_type!: LedgerEntryType", amount AS "amount!",
                  currency AS "currency!: Currency", date AS "date!", due_date
           FROM effective_ledger_entries WHERE owner_id = $1 AND client_id = $2"#,
        owner_id,
        client_id,
    )
    .fetch_all(connection)
    .await
}
