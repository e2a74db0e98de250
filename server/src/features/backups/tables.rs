//! The tables in a backup. A column that is not listed is neither exported nor restorable.

use serde_json::Value;

use super::{
    context::RestoreContext,
    rows::{self, convert_row},
    types::RecordType,
};
use crate::error::ApiResult;

pub struct Table {
    pub record_type: RecordType,
    pub name: &'static str,
    /// The fields of the table's row type.
    pub columns: &'static str,
    /// Set to the restoring user. `None` for a table that is owned through its parent.
    pub owner_column: Option<&'static str>,
    /// The SQL condition for the user's own rows.
    pub owner_filter: &'static str,
    /// Validates a row of the file, and returns the JSON to stage.
    pub convert_row: fn(Value, &RestoreContext) -> ApiResult<String>,
}

const BY_OWNER: &str = "owner_id = get_backup_user_id()";
const BY_PROJECT: &str = "project_id IN (SELECT id FROM projects WHERE owner_id = get_backup_user_id())";

impl Table {
    const fn new<R: rows::Row>(record_type: RecordType, name: &'static str) -> Self {
        Self {
            record_type,
            name,
            columns: R::COLUMNS,
            owner_column: Some("owner_id"),
            owner_filter: BY_OWNER,
            convert_row: convert_row::<R>,
        }
    }

    const fn with_owner(self, owner_column: Option<&'static str>, owner_filter: &'static str) -> Self {
        Self {
            owner_column,
            owner_filter,
            ..self
        }
    }
}

/// Each table comes after those that its foreign keys reference.
pub static TABLES: [Table; 16] = [
    Table::new::<rows::Client>(RecordType::Client, "clients"),
    Table::new::<rows::LedgerEntry>(RecordType::LedgerEntry, "ledger_entries"),
    Table::new::<rows::Project>(RecordType::Project, "projects"),
    Table::new::<rows::Booking>(RecordType::Booking, "bookings").with_owner(
        Some("owner_id"),
        "owner_id = get_backup_user_id() AND source = 'manual' AND crew_id IS NULL AND client_user_id IS NULL",
    ),
    Table::new::<rows::ProjectEvent>(RecordType::ProjectEvent, "project_events").with_owner(None, BY_PROJECT),
    Table::new::<rows::NamedCrew>(RecordType::NamedCrew, "named_crew").with_owner(
        None,
        "event_id IN (SELECT event.id FROM project_events event JOIN projects ON projects.id = event.project_id
                      WHERE owner_id = get_backup_user_id())",
    ),
    Table::new::<rows::Checklist>(RecordType::Checklist, "checklists").with_owner(None, BY_PROJECT),
    Table::new::<rows::ChecklistItem>(RecordType::ChecklistItem, "checklist_items").with_owner(
        None,
        "checklist_id IN (SELECT list.id FROM checklists list JOIN projects ON projects.id = list.project_id
                          WHERE owner_id = get_backup_user_id())",
    ),
    Table::new::<rows::ChecklistTemplate>(RecordType::ChecklistTemplate, "checklist_templates"),
    Table::new::<rows::Deliverable>(RecordType::Deliverable, "deliverables").with_owner(None, BY_PROJECT),
    Table::new::<rows::Quotation>(RecordType::Quotation, "quotations"),
    Table::new::<rows::Agreement>(RecordType::Agreement, "agreements"),
    Table::new::<rows::AgreementTemplate>(RecordType::AgreementTemplate, "agreement_templates"),
    Table::new::<rows::Reminder>(RecordType::Reminder, "reminders"),
    Table::new::<rows::Gear>(RecordType::Gear, "gear"),
    Table::new::<rows::Package>(RecordType::Package, "packages")
        .with_owner(Some("user_id"), "user_id = get_backup_user_id()"),
];
