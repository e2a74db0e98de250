use chrono::{DateTime, NaiveDate, Utc};
use uuid::Uuid;

use super::{
    due_reminders::refresh_due_reminders,
    errors::{CLIENT_NOT_FOUND, ENTRY_NOT_FOUND},
    queries::{
        clients::{self, Account},
        entries::{self, NewEntry},
    },
    types::{BookingFee, ClientIdentity, ClientKind, LedgerEntryInput, LedgerEntryType, LedgerReversal},
};
use crate::{
    domain::cities::parse_time_zone,
    error::{ApiResult, ConstraintExt},
    features::sync::Entity,
    write_transaction::WriteTransaction,
};

/// Returns the id of the owner's client that matches `identity`, and creates one if none does.
pub async fn find_or_create_client(
    transaction: &mut WriteTransaction,
    owner_id: Uuid,
    identity: ClientIdentity<'_>,
) -> ApiResult<Uuid> {
    let now = transaction.now();
    let client_id = match clients::claim_matching_client(transaction, owner_id, identity).await? {
        Some(client_id) => client_id,
        None => clients::insert_client(transaction, owner_id, identity, now).await?,
    };
    transaction.record_change(owner_id, Entity::Client, client_id);
    Ok(client_id)
}

/// Appends an entry that the server makes for the owner. `input.amount` must be positive.
pub async fn append_entry(
    transaction: &mut WriteTransaction,
    owner_id: Uuid,
    input: &LedgerEntryInput,
) -> ApiResult<Uuid> {
    let id = Uuid::now_v7();
    let created_at = transaction.now();
    store_entry(
        transaction,
        NewEntry {
            id,
            owner_id,
            input,
            booking_id: None,
            created_at,
        },
    )
    .await?;
    Ok(id)
}

/// Posts the fee once to each side: under a crew record for the hirer, and a client record for the
/// person hired. Does nothing for a zero fee or a deleted account.
pub async fn post_booking_fee(transaction: &mut WriteTransaction, booking: BookingFee<'_>) -> ApiResult<()> {
    let hirer = clients::find_account(transaction, booking.hirer_id).await?;
    let crew = clients::find_account(transaction, booking.crew_id).await?;
    let (Some(hirer), Some(crew), 1..) = (hirer, crew, booking.fee.amount) else {
        return Ok(());
    };

    let sides = [
        (
            booking.hirer_id,
            &hirer,
            ClientKind::Crew,
            booking.crew_id,
            &crew,
            booking.project_id,
        ),
        (
            booking.crew_id,
            &crew,
            ClientKind::Client,
            booking.hirer_id,
            &hirer,
            None,
        ),
    ];
    for (owner_id, owner, kind, other_id, other, project_id) in sides {
        let identity = ClientIdentity {
            kind,
            name: &other.name,
            phone: other.phone.as_deref(),
            linked_user_id: Some(other_id),
        };
        let created_at = transaction.now();
        let input = LedgerEntryInput {
            client_id: find_or_create_client(transaction, owner_id, identity).await?,
            entry_type: LedgerEntryType::Charge,
            amount: booking.fee.amount,
            currency: booking.fee.currency,
            date: booking.date.min(get_local_date(owner, created_at)?),
            note: booking.title.to_owned(),
            method: None,
            due_date: None,
            project_id,
        };
        let booking_id = Some(booking.booking_id);
        let entry = NewEntry {
            id: Uuid::now_v7(),
            owner_id,
            input: &input,
            booking_id,
            created_at,
        };
        store_entry(transaction, entry).await?;
    }
    Ok(())
}

/// Returns false if the entry exists already.
pub(super) async fn store_entry(transaction: &mut WriteTransaction, entry: NewEntry<'_>) -> ApiResult<bool> {
    let is_inserted = entries::insert_entry(transaction, &entry)
        .await
        .on_constraint("ledger_entries_client_fkey", CLIENT_NOT_FOUND)?;
    if is_inserted {
        transaction.record_change(entry.owner_id, Entity::LedgerEntry, entry.id);
        refresh_due_reminders(transaction, entry.owner_id, entry.input.client_id).await?;
    }
    Ok(is_inserted)
}

/// Returns false if the entry is reversed already.
pub(super) async fn reverse_entry(
    transaction: &mut WriteTransaction,
    owner_id: Uuid,
    reversal: LedgerReversal,
    created_at: DateTime<Utc>,
) -> ApiResult<bool> {
    let reversed = entries::load_ledger_entries(transaction, owner_id, &[reversal.reverses_id])
        .await?
        .pop();
    let reversed = reversed
        .filter(|entry| entry.reverses_id.is_none())
        .ok_or(ENTRY_NOT_FOUND)?;

    let is_inserted = entries::insert_reversal(transaction, owner_id, reversal, created_at).await?;
    if is_inserted {
        transaction.record_change(owner_id, Entity::LedgerEntry, reversal.id);
        refresh_due_reminders(transaction, owner_id, reversed.client_id).await?;
    }
    Ok(is_inserted)
}

fn get_local_date(account: &Account, instant: DateTime<Utc>) -> ApiResult<NaiveDate> {
    Ok(instant
        .with_timezone(&parse_time_zone(&account.time_zone)?)
        .date_naive())
}
