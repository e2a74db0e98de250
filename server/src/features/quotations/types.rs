use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    domain::{Currency, Language},
    features::bookings::{Event, validate_year},
    limits::{MAX_AMOUNT, MAX_DESCRIPTION_LENGTH, MAX_EVENTS, MAX_NAME_LENGTH, MAX_QUOTATION_ITEMS},
};

const MAX_INSTALMENTS: usize = 12;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum QuotationStatus {
    Draft,
    Sent,
    Accepted,
    Declined,
    Expired,
}

/// `rules::compute_totals` checks `qty` and `unitPrice`.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct QuotationItem {
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    pub description: String,
    /// What the item includes.
    #[garde(length(chars, max = MAX_DESCRIPTION_LENGTH))]
    pub details: String,
    pub qty: i64,
    pub unit_price: i64,
}

/// When an instalment is due. It is an identifier, so that the client reads it in their own language.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum InstalmentMilestone {
    Booking,
    FirstEvent,
    LastEvent,
    Delivery,
    Date,
}

#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct Instalment {
    pub milestone: InstalmentMilestone,
    /// Required for the milestone `date`.
    #[garde(inner(custom(validate_year)))]
    pub due_date: Option<NaiveDate>,
    #[garde(range(min = 1, max = MAX_AMOUNT))]
    pub amount: i64,
}

/// What the owner edits. The server owns everything else.
#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct QuotationPayload {
    pub client_id: Uuid,
    /// Dropped unless it is one of the owner's projects.
    pub project_id: Option<Uuid>,
    /// The client booking that this answers. Dropped unless it is one of the owner's bookings.
    pub booking_id: Option<Uuid>,
    /// The language in which the link page opens.
    pub language: Language,
    /// Such as the couple's names. May be empty.
    #[garde(length(chars, max = MAX_NAME_LENGTH))]
    pub title: String,
    #[garde(length(max = MAX_EVENTS), dive)]
    pub events: Vec<Event>,
    #[garde(length(min = 1, max = MAX_QUOTATION_ITEMS), dive)]
    pub items: Vec<QuotationItem>,
    pub currency: Currency,
    pub discount: i64,
    /// Such as "GST". Empty means the word for tax in the reader's language.
    #[garde(length(chars, max = MAX_NAME_LENGTH))]
    pub tax_label: String,
    pub tax_basis_points: i32,
    #[garde(custom(validate_year))]
    pub valid_until: NaiveDate,
    /// Empty, or adding up to the total.
    #[garde(length(max = MAX_INSTALMENTS), dive)]
    pub instalments: Vec<Instalment>,
    #[garde(length(chars, max = MAX_DESCRIPTION_LENGTH))]
    pub terms: String,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QuotationRecord {
    pub id: Uuid,
    /// Null only on a device, until the first sync.
    #[schema(value_type = Option<i32>)]
    pub number: i32,
    pub client_id: Uuid,
    pub project_id: Option<Uuid>,
    pub booking_id: Option<Uuid>,
    pub language: Language,
    pub title: String,
    #[schema(value_type = Vec<Event>)]
    pub events: Json<Vec<Event>>,
    #[schema(value_type = Vec<QuotationItem>)]
    pub items: Json<Vec<QuotationItem>>,
    pub currency: Currency,
    pub discount: i64,
    pub tax_label: String,
    pub tax_basis_points: i32,
    pub total: i64,
    pub valid_until: NaiveDate,
    #[schema(value_type = Vec<Instalment>)]
    pub instalments: Json<Vec<Instalment>>,
    pub terms: String,
    pub revision: i32,
    pub status: QuotationStatus,
    pub public_token: Option<String>,
    pub sent_at: Option<DateTime<Utc>>,
    /// When the client first opened the current revision.
    pub opened_at: Option<DateTime<Utc>>,
    pub change_requested_at: Option<DateTime<Utc>>,
    /// When it was accepted or declined.
    pub answered_at: Option<DateTime<Utc>>,
    /// The requested change, or the reason for declining.
    pub client_message: Option<String>,
    /// The name typed on the link page. Null for an acceptance that the owner recorded.
    pub accepted_by: Option<String>,
    /// When the Khata charges were posted.
    pub charged_at: Option<DateTime<Utc>>,
    /// The accepted quotation whose late edit this draft holds.
    pub copied_from_id: Option<Uuid>,
    /// A read-only copy from a backup, without a link.
    pub is_imported: bool,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct QuotationLink {
    pub url: String,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct QuotationAcceptanceInput {
    /// The revision that the owner has on screen.
    pub revision: i32,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct QuotationProjectInput {
    /// Adds the events even if they clash with other bookings.
    pub save_anyway: bool,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QuotationProject {
    pub project_id: Uuid,
}
