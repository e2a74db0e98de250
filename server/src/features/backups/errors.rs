use axum::http::StatusCode;

use crate::error::Refusal;

pub const BACKUP_UNRECOGNIZED: Refusal = Refusal::invalid(
    "backup_unrecognized",
    "the file does not start with a backup header",
);
pub const BACKUP_TOO_NEW: Refusal = Refusal::invalid(
    "backup_too_new",
    "the file's format version is newer than the server's",
);
pub const BACKUP_INCOMPLETE: Refusal =
    Refusal::invalid("backup_incomplete", "the file is truncated or corrupt");
pub const BACKUP_INVALID_RECORD: Refusal = Refusal::invalid(
    "backup_invalid_record",
    "a line of the file is not a valid record",
);
pub const BACKUP_INCONSISTENT: Refusal = Refusal::invalid(
    "backup_inconsistent",
    "the records have a duplicate, a broken reference or a count over its limit",
);
pub const BACKUP_TOO_LARGE: Refusal = Refusal::new(
    StatusCode::PAYLOAD_TOO_LARGE,
    "backup_too_large",
    "the backup exceeds 200 MiB, compressed or decompressed",
);
pub const BACKUP_EXPIRED: Refusal = Refusal::new(
    StatusCode::NOT_FOUND,
    "backup_expired",
    "the file has expired, was restored already, or is not the caller's",
);
pub const RESTORE_INTERRUPTED: Refusal = Refusal::conflict(
    "restore_interrupted",
    "a concurrent write changed the user's records",
);
