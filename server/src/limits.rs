//! Input limits that several features share. Text lengths count characters.

const MEBIBYTE: usize = 1024 * 1024;

pub const MAX_JSON_BODY_BYTES: usize = MEBIBYTE;
pub const MAX_IMAGE_BYTES: usize = 10 * MEBIBYTE;
pub const MAX_IMAGE_PIXELS: u64 = 100_000_000;
pub const MAX_BACKUP_BYTES: usize = 200 * MEBIBYTE;
pub const MAX_SYNC_OPERATIONS: usize = 200;

/// A name or a title.
pub const MAX_NAME_LENGTH: usize = 120;
pub const MAX_MESSAGE_LENGTH: usize = 4_000;
pub const MAX_DESCRIPTION_LENGTH: usize = 5_000;
pub const MAX_AGREEMENT_LENGTH: usize = 50_000;

pub const MAX_QUOTATION_ITEMS: usize = 200;
pub const MAX_CHECKLIST_ITEMS: usize = 500;
pub const MAX_EVENTS: usize = 30;

/// An amount, subtotal or total, in whole currency units.
pub const MAX_AMOUNT: i64 = 1_000_000_000_000;
pub const MAX_QUANTITY: i64 = 100_000;

pub const DEFAULT_PAGE_SIZE: i64 = 20;
pub const MAX_PAGE_SIZE: i64 = 100;
