use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::FieldError;

/// The `type` of a line after the header.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = BackupRecordType)]
pub enum RecordType {
    Image,
    Logo,
    Client,
    LedgerEntry,
    Project,
    Booking,
    ProjectEvent,
    NamedCrew,
    Checklist,
    ChecklistItem,
    ChecklistTemplate,
    Deliverable,
    Quotation,
    Agreement,
    AgreementTemplate,
    Reminder,
    Gear,
    Package,
    End,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RestorePreview {
    pub file_id: Uuid,
    pub created_at: DateTime<Utc>,
    /// The name of the account that made the backup.
    pub account_name: String,
    pub is_from_another_account: bool,
    pub changes: Vec<RestoreChange>,
}

/// What a restore does to the records of one type.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RestoreChange {
    pub record_type: RecordType,
    pub added_count: i64,
    pub changed_count: i64,
    pub removed_count: i64,
    /// Left alone because another person is party to them.
    pub kept_count: i64,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct RestoreStatus {
    /// Restoring this file undoes the last restore.
    pub undo: Option<UndoSnapshot>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UndoSnapshot {
    pub file_id: Uuid,
    pub created_at: DateTime<Utc>,
    pub expires_at: DateTime<Utc>,
}

/// The `details` of `backup_invalid_record`.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InvalidBackupLine {
    /// One-based, in the decompressed file.
    pub line_number: u64,
    pub fields: Vec<FieldError>,
}
