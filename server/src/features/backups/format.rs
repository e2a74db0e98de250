//! The lines of a backup file that are not table rows.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_json::value::RawValue;
use uuid::Uuid;

use super::{
    errors::{BACKUP_TOO_NEW, BACKUP_UNRECOGNIZED},
    types::RecordType,
};
use crate::{error::ApiResult, features::media::types::MediaPurpose, limits::MAX_NAME_LENGTH};

pub const FORMAT_NAME: &str = "lamha-backup";
pub const FORMAT_VERSION: u64 = 1;
pub const IMAGE_PURPOSES: [MediaPurpose; 3] =
    [MediaPurpose::Logo, MediaPurpose::Gear, MediaPurpose::Signature];

/// The part of the header that every version has.
#[derive(Serialize, Deserialize)]
pub struct Signature {
    pub format: String,
    pub version: u64,
}

#[derive(Serialize, Deserialize)]
pub struct Header {
    #[serde(flatten)]
    pub signature: Signature,
    pub account_id: Uuid,
    pub account_name: String,
    pub created_at: DateTime<Utc>,
}

#[derive(Serialize, Deserialize)]
pub struct Record<'a> {
    #[serde(rename = "type")]
    pub record_type: RecordType,
    #[serde(borrow)]
    pub data: &'a RawValue,
}

#[derive(Serialize, Deserialize)]
pub struct Image {
    pub id: Uuid,
    pub purpose: MediaPurpose,
    pub base64: String,
}

#[derive(Serialize, Deserialize)]
pub struct Logo {
    pub image_id: Uuid,
}

#[derive(Serialize, Deserialize)]
pub struct Trailer {
    /// The number of records between the header and the trailer.
    pub record_count: u64,
}

pub fn parse_header(line: &[u8]) -> ApiResult<Header> {
    const BYTE_ORDER_MARK: &[u8] = "\u{feff}".as_bytes();
    const MAX_HEADER_BYTES: usize = 64 * 1024;

    if line.len() > MAX_HEADER_BYTES {
        return Err(BACKUP_UNRECOGNIZED.into());
    }
    let line = line.strip_prefix(BYTE_ORDER_MARK).unwrap_or(line);
    let signature: Signature = serde_json::from_slice(line).map_err(|_| BACKUP_UNRECOGNIZED)?;
    if signature.format != FORMAT_NAME {
        return Err(BACKUP_UNRECOGNIZED.into());
    }
    if signature.version > FORMAT_VERSION {
        return Err(BACKUP_TOO_NEW.into());
    }
    let mut header: Header = serde_json::from_slice(line).map_err(|_| BACKUP_UNRECOGNIZED)?;
    header.account_name = header.account_name.chars().take(MAX_NAME_LENGTH).collect();
    Ok(header)
}
