use chrono::{DateTime, Datelike, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    domain::{Currency, Language, Money},
    limits::{MAX_AMOUNT, MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH},
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ClientKind {
    Client,
    /// Someone whom the owner pays: a charge is their fee, and a received entry is a payment to them.
    Crew,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum LedgerEntryType {
    Charge,
    Received,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum PaymentMethod {
    Cash,
    Bank,
    Wallet,
    Other,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClientRecord {
    pub id: Uuid,
    pub kind: ClientKind,
    pub name: String,
    pub phone: Option<String>,
    pub notes: String,
    pub language: Option<Language>,
    pub linked_user_id: Option<Uuid>,
    pub is_archived: bool,
    pub updated_at: DateTime<Utc>,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct ClientPayload {
    /// Ignored for an existing client.
    pub kind: ClientKind,
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    pub name: String,
    /// In E.164 form.
    #[garde(inner(custom(validate_phone_format)))]
    pub phone: Option<String>,
    #[garde(length(chars, max = MAX_DESCRIPTION_LENGTH))]
    pub notes: String,
    /// The language of statements and reminders. Null means the owner's.
    pub language: Option<Language>,
    pub is_archived: bool,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LedgerEntryRecord {
    pub id: Uuid,
    pub client_id: Uuid,
    #[serde(rename = "type")]
    pub entry_type: LedgerEntryType,
    pub amount: i64,
    pub currency: Currency,
    pub date: NaiveDate,
    pub note: String,
    pub method: Option<PaymentMethod>,
    pub due_date: Option<NaiveDate>,
    pub project_id: Option<Uuid>,
    /// Set on a reversal, which repeats the type, amount and date of the entry that it cancels.
    pub reverses_id: Option<Uuid>,
    pub created_at: DateTime<Utc>,
}

#[derive(Clone, Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct LedgerEntryInput {
    pub client_id: Uuid,
    #[serde(rename = "type")]
    pub entry_type: LedgerEntryType,
    #[garde(range(min = 1, max = MAX_AMOUNT))]
    pub amount: i64,
    pub currency: Currency,
    #[garde(custom(validate_year))]
    pub date: NaiveDate,
    #[garde(length(chars, max = MAX_DESCRIPTION_LENGTH))]
    pub note: String,
    pub method: Option<PaymentMethod>,
    #[garde(inner(custom(validate_year)))]
    pub due_date: Option<NaiveDate>,
    pub project_id: Option<Uuid>,
}

/// An entry, a reversal, or both, which is a correction. The operation's `recordId` is the id of
/// the entry if there is one, and otherwise of the reversal.
#[derive(Debug, Deserialize, Validate, ToSchema)]
pub struct LedgerEntryPayload {
    #[garde(dive)]
    pub entry: Option<LedgerEntryInput>,
    #[garde(skip)]
    pub reversal: Option<LedgerReversal>,
}

#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LedgerReversal {
    pub id: Uuid,
    pub reverses_id: Uuid,
}

/// A person whom another feature needs in the owner's Khata.
#[derive(Clone, Copy, Debug)]
pub struct ClientIdentity<'a> {
    pub kind: ClientKind,
    pub name: &'a str,
    /// In E.164 form.
    pub phone: Option<&'a str>,
    pub linked_user_id: Option<Uuid>,
}

#[derive(Clone, Copy, Debug)]
pub struct BookingFee<'a> {
    pub booking_id: Uuid,
    pub hirer_id: Uuid,
    pub crew_id: Uuid,
    pub title: &'a str,
    pub fee: Money,
    pub date: NaiveDate,
    /// The hirer's project. The crew's entry does not name it.
    pub project_id: Option<Uuid>,
}

/// Checks only what the device can check offline, so that a mistyped number never holds back entries.
fn validate_phone_format(phone: &str, _context: &()) -> garde::Result {
    let digits = phone.strip_prefix('+').unwrap_or_default();
    let is_valid = (7..=15).contains(&digits.len()) && digits.bytes().all(|byte| byte.is_ascii_digit());
    if is_valid {
        Ok(())
    } else {
        Err(garde::Error::new("invalid"))
    }
}

/// Devices compare dates as text, which needs four-digit years.
fn validate_year(date: &NaiveDate, _context: &()) -> garde::Result {
    if (1900..=9998).contains(&date.year()) {
        Ok(())
    } else {
        Err(garde::Error::new("invalid"))
    }
}
