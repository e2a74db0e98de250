//! The registry of synced entities. Each feature implements its entities in its own `sync.rs`.

use std::collections::HashSet;

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::operation::{Effect, Operation};
use crate::error::{ApiError, ApiResult};
use crate::features::{bookings, checklists, deliverables, khata, projects, quotations, reminders};
use crate::http::AuthenticatedUser;
use crate::write_transaction::WriteTransaction;

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "text", rename_all = "camelCase")]
#[schema(as = SyncEntity)]
pub enum Entity {
    Client,
    LedgerEntry,
    Booking,
    Project,
    CallSheet,
    Checklist,
    ChecklistItem,
    Deliverable,
    Reminder,
    Quotation,
}

impl Entity {
    pub const ALL: [Self; 10] = [
        Self::Client,
        Self::LedgerEntry,
        Self::Booking,
        Self::Project,
        Self::CallSheet,
        Self::Checklist,
        Self::ChecklistItem,
        Self::Deliverable,
        Self::Reminder,
        Self::Quotation,
    ];
}

/// Pulled records, by entity.
#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SyncRecords {
    client: Vec<khata::sync::ClientRecord>,
    ledger_entry: Vec<khata::sync::LedgerEntryRecord>,
    booking: Vec<bookings::sync::BookingRecord>,
    project: Vec<projects::sync::ProjectRecord>,
    call_sheet: Vec<projects::sync::CallSheetRecord>,
    checklist: Vec<checklists::sync::ChecklistRecord>,
    checklist_item: Vec<checklists::sync::ChecklistItemRecord>,
    deliverable: Vec<deliverables::sync::DeliverableRecord>,
    reminder: Vec<reminders::sync::ReminderRecord>,
    quotation: Vec<quotations::sync::QuotationRecord>,
}

/// The payload type of each entity that the outbox takes. It only describes `Operation::payload`.
#[derive(ToSchema)]
#[schema(rename_all = "camelCase")]
#[expect(dead_code, reason = "only its schema is used")]
pub struct SyncPayloads {
    pub client: khata::sync::ClientPayload,
    pub ledger_entry: khata::sync::LedgerEntryPayload,
    pub checklist_item: checklists::sync::ChecklistItemPayload,
    pub quotation: quotations::sync::QuotationPayload,
}

/// Puts the records among `ids` that `user_id` can see into `records`, and returns their ids.
pub async fn load_records(
    connection: &mut PgConnection,
    user_id: Uuid,
    entity: Entity,
    ids: &[Uuid],
    records: &mut SyncRecords,
) -> ApiResult<HashSet<Uuid>> {
    macro_rules! load_into {
        ($field:ident, $load:path) => {{
            records.$field = $load(connection, user_id, ids).await?;
            records.$field.iter().map(|record| record.id).collect()
        }};
    }
    Ok(match entity {
        Entity::Client => load_into!(client, khata::sync::load_clients),
        Entity::LedgerEntry => load_into!(ledger_entry, khata::sync::load_ledger_entries),
        Entity::Booking => load_into!(booking, bookings::sync::load_bookings),
        Entity::Project => load_into!(project, projects::sync::load_projects),
        Entity::CallSheet => load_into!(call_sheet, projects::sync::load_call_sheets),
        Entity::Checklist => load_into!(checklist, checklists::sync::load_checklists),
        Entity::ChecklistItem => load_into!(checklist_item, checklists::sync::load_checklist_items),
        Entity::Deliverable => load_into!(deliverable, deliverables::sync::load_deliverables),
        Entity::Reminder => load_into!(reminder, reminders::sync::load_reminders),
        Entity::Quotation => load_into!(quotation, quotations::sync::load_quotations),
    })
}

/// Lists the id of every record of `entity` that `user_id` can see.
pub async fn list_visible_ids(
    connection: &mut PgConnection,
    user_id: Uuid,
    entity: Entity,
) -> ApiResult<Vec<Uuid>> {
    Ok(match entity {
        Entity::Client => khata::sync::list_client_ids(connection, user_id).await?,
        Entity::LedgerEntry => khata::sync::list_ledger_entry_ids(connection, user_id).await?,
        Entity::Booking => bookings::sync::list_booking_ids(connection, user_id).await?,
        Entity::Project => projects::sync::list_project_ids(connection, user_id).await?,
        Entity::CallSheet => projects::sync::list_call_sheet_ids(connection, user_id).await?,
        Entity::Checklist => checklists::sync::list_checklist_ids(connection, user_id).await?,
        Entity::ChecklistItem => checklists::sync::list_checklist_item_ids(connection, user_id).await?,
        Entity::Deliverable => deliverables::sync::list_deliverable_ids(connection, user_id).await?,
        Entity::Reminder => reminders::sync::list_reminder_ids(connection, user_id).await?,
        Entity::Quotation => quotations::sync::list_quotation_ids(connection, user_id).await?,
    })
}

pub async fn apply_operation(
    transaction: &mut WriteTransaction,
    user: &AuthenticatedUser,
    operation: &Operation,
) -> ApiResult<Effect> {
    match operation.entity {
        Entity::Client => khata::sync::apply_client_operation(transaction, user, operation).await,
        Entity::LedgerEntry => khata::sync::apply_ledger_entry_operation(transaction, user, operation).await,
        Entity::ChecklistItem => {
            checklists::sync::apply_checklist_item_operation(transaction, user, operation).await
        }
        Entity::Quotation => quotations::sync::apply_quotation_operation(transaction, user, operation).await,
        _ => Err(ApiError::Forbidden),
    }
}
