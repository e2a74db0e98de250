use std::collections::BTreeMap;

use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{
    domain::Language,
    limits::{MAX_AGREEMENT_LENGTH, MAX_NAME_LENGTH},
};

/// The values of placeholders, by name.
pub type FieldValues = BTreeMap<String, String>;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum AgreementStatus {
    Draft,
    Sent,
    Signed,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum AgreementEventKind {
    Created,
    Sent,
    Opened,
    Revoked,
    Signed,
    SignedInPerson,
}

/// An element of the `history` column.
#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct HistoryEntry {
    pub kind: AgreementEventKind,
    pub occurred_at: DateTime<Utc>,
}

/// A history entry in the agreement's time zone.
#[derive(Debug, Serialize, ToSchema)]
pub struct AgreementEvent {
    pub kind: AgreementEventKind,
    pub date: NaiveDate,
    /// Such as `00:30 IST`.
    pub time: String,
}

/// A row of `agreements`, with its client's name.
#[derive(Debug)]
pub struct AgreementRow {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub client_id: Uuid,
    pub client_name: String,
    pub quotation_id: Option<Uuid>,
    pub language: Language,
    pub title: String,
    pub template_body: String,
    pub field_values: Json<FieldValues>,
    pub body: String,
    pub status: AgreementStatus,
    pub public_token: Option<String>,
    pub issuer_name: Option<String>,
    pub time_zone: String,
    pub history: Json<Vec<HistoryEntry>>,
    pub signer_name: Option<String>,
    pub signature_id: Option<Uuid>,
    pub body_sha256: Option<String>,
    pub is_imported: bool,
    pub updated_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Agreement {
    pub id: Uuid,
    pub client_id: Uuid,
    pub client_name: String,
    pub quotation_id: Option<Uuid>,
    pub language: Language,
    pub title: String,
    pub template_body: String,
    pub field_values: BTreeMap<String, String>,
    /// `templateBody` with its values. A placeholder without a value stays as it is.
    pub body: String,
    pub unfilled_placeholders: Vec<String>,
    pub status: AgreementStatus,
    pub link_url: Option<String>,
    /// Oldest first.
    pub history: Vec<AgreementEvent>,
    pub signer_name: Option<String>,
    /// The drawn signature as a data URL, which a PDF can embed.
    pub signature: Option<String>,
    pub body_sha256: Option<String>,
    pub is_imported: bool,
    /// The time of the last edit.
    pub updated_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AgreementSummary {
    pub id: Uuid,
    pub client_name: String,
    pub title: String,
    pub status: AgreementStatus,
    pub is_imported: bool,
    pub created_at: DateTime<Utc>,
}

#[derive(Debug, Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
pub struct AgreementFilter {
    pub status: Option<AgreementStatus>,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct AgreementInput {
    pub client_id: Uuid,
    /// Dropped unless it is the user's own.
    pub quotation_id: Option<Uuid>,
    pub language: Language,
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    pub title: String,
    #[garde(length(chars, min = 1, max = MAX_AGREEMENT_LENGTH))]
    pub template_body: String,
    pub field_values: BTreeMap<String, String>,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct InPersonSignature {
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    pub signer_name: String,
    /// A PNG data URL.
    pub signature: String,
    /// The `updatedAt` of the agreement that the signer read.
    pub updated_at: DateTime<Utc>,
}
