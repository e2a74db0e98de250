use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use garde::Validate;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::{MAX_COUNTER, RestoreContext, Row};
use crate::{
    domain::{Currency, Language},
    error::{ApiError, ApiResult},
    features::{
        agreements::{
            rules::{fill_placeholders, hash_body},
            types::{AgreementEventKind, AgreementInput, AgreementStatus, FieldValues, HistoryEntry},
        },
        bookings::Event,
        media::types::MediaPurpose,
        quotations::{
            rules::{check_instalments, compute_totals},
            types::{Instalment, QuotationItem, QuotationPayload, QuotationStatus},
        },
    },
    http::validation::validate_input,
    limits::{MAX_AGREEMENT_LENGTH, MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH},
};

#[derive(Serialize, Deserialize, Validate)]
#[garde(allow_unvalidated)]
pub struct Quotation {
    id: Uuid,
    #[garde(range(min = 1, max = MAX_COUNTER))]
    number: i32,
    client_id: Uuid,
    project_id: Option<Uuid>,
    booking_id: Option<Uuid>,
    language: Language,
    title: String,
    events: Vec<Event>,
    items: Vec<QuotationItem>,
    currency: Currency,
    discount: i64,
    tax_label: String,
    tax_basis_points: i32,
    total: i64,
    valid_until: NaiveDate,
    instalments: Vec<Instalment>,
    terms: String,
    #[garde(range(min = 1, max = MAX_COUNTER))]
    revision: i32,
    status: QuotationStatus,
    sent_at: Option<DateTime<Utc>>,
    opened_at: Option<DateTime<Utc>>,
    change_requested_at: Option<DateTime<Utc>>,
    answered_at: Option<DateTime<Utc>>,
    #[garde(length(chars, max = MAX_DESCRIPTION_LENGTH))]
    client_message: Option<String>,
    #[garde(length(chars, max = MAX_NAME_LENGTH))]
    accepted_by: Option<String>,
    #[garde(length(chars, max = MAX_NAME_LENGTH))]
    issuer_name: Option<String>,
    charged_at: Option<DateTime<Utc>>,
    copied_from_id: Option<Uuid>,
    is_imported: bool,
    created_at: DateTime<Utc>,
    updated_at: DateTime<Utc>,
}

impl Row for Quotation {
    const COLUMNS: &'static str = "id, number, client_id, project_id, booking_id, language, title, events, \
        items, currency, discount, tax_label, tax_basis_points, total, \
        valid_until, instalments, terms, revision, status, sent_at, opened_at, \
        change_requested_at, answered_at, client_message, accepted_by, \
        issuer_name, charged_at, copied_from_id, is_imported, created_at, \
        updated_at";

    fn prepare(&mut self, context: &RestoreContext) -> ApiResult<()> {
        validate_input(&QuotationPayload {
            client_id: self.client_id,
            project_id: self.project_id,
            booking_id: self.booking_id,
            language: self.language,
            currency: self.currency,
            discount: self.discount,
            tax_basis_points: self.tax_basis_points,
            valid_until: self.valid_until,
            title: self.title.clone(),
            events: self.events.clone(),
            items: self.items.clone(),
            tax_label: self.tax_label.clone(),
            instalments: self.instalments.clone(),
            terms: self.terms.clone(),
        })?;
        self.total = compute_totals(&self.items, self.discount, self.tax_basis_points)?.total;
        check_instalments(&self.instalments, self.total)?;
        self.is_imported = self.status != QuotationStatus::Draft;
        if !self.is_imported {
            // A draft can be sent later, so it must not bring a client's answer with it.
            (self.opened_at, self.change_requested_at, self.answered_at) = (None, None, None);
            (self.client_message, self.accepted_by, self.issuer_name) = (None, None, None);
        }
        self.updated_at = self.updated_at.min(context.now);
        context.map_ids([&mut self.id, &mut self.client_id]);
        context.map_ids(
            [
                &mut self.project_id,
                &mut self.booking_id,
                &mut self.copied_from_id,
            ]
            .into_iter()
            .flatten(),
        );
        Ok(())
    }
}

#[derive(Serialize, Deserialize, Validate)]
#[garde(allow_unvalidated)]
pub struct Agreement {
    id: Uuid,
    client_id: Uuid,
    quotation_id: Option<Uuid>,
    language: Language,
    title: String,
    template_body: String,
    field_values: FieldValues,
    #[garde(length(chars, max = MAX_AGREEMENT_LENGTH))]
    body: String,
    status: AgreementStatus,
    #[garde(length(chars, max = MAX_NAME_LENGTH))]
    issuer_name: Option<String>,
    time_zone: Tz,
    history: Vec<HistoryEntry>,
    #[garde(length(chars, max = MAX_NAME_LENGTH))]
    signer_name: Option<String>,
    signature_id: Option<Uuid>,
    signed_at: Option<DateTime<Utc>>,
    body_sha256: Option<String>,
    is_imported: bool,
    created_at: DateTime<Utc>,
    updated_at: DateTime<Utc>,
}

impl Row for Agreement {
    const COLUMNS: &'static str = "id, client_id, quotation_id, language, title, template_body, field_values, \
        body, status, issuer_name, time_zone, history, signer_name, signature_id, \
        signed_at, body_sha256, is_imported, created_at, updated_at";

    fn prepare(&mut self, context: &RestoreContext) -> ApiResult<()> {
        validate_input(&AgreementInput {
            client_id: self.client_id,
            quotation_id: self.quotation_id,
            language: self.language,
            title: self.title.clone(),
            template_body: self.template_body.clone(),
            field_values: self.field_values.clone(),
        })?;
        if self.status == AgreementStatus::Draft {
            self.reset_draft()?;
        } else if self
            .body_sha256
            .as_ref()
            .is_some_and(|hash| *hash != hash_body(&self.body))
        {
            return Err(ApiError::invalid_field("body_sha256", "invalid"));
        }
        self.is_imported = self.status != AgreementStatus::Draft;
        self.signature_id = context.find_media_id(self.signature_id, MediaPurpose::Signature);
        context.map_ids([&mut self.id, &mut self.client_id]);
        context.map_ids(&mut self.quotation_id);
        Ok(())
    }
}

impl Agreement {
    /// A draft can be sent later, so it must not bring a signature or its history with it.
    fn reset_draft(&mut self) -> ApiResult<()> {
        self.body = fill_placeholders(&self.template_body, &self.field_values)
            .ok_or_else(|| ApiError::invalid_field("template_body", "too_long"))?;
        self.history.retain(|entry| {
            !matches!(
                entry.kind,
                AgreementEventKind::Signed | AgreementEventKind::SignedInPerson
            )
        });
        (
            self.signer_name,
            self.signature_id,
            self.signed_at,
            self.body_sha256,
        ) = (None, None, None, None);
        Ok(())
    }
}

#[derive(Serialize, Deserialize, Validate)]
#[garde(allow_unvalidated)]
pub struct AgreementTemplate {
    id: Uuid,
    language: Language,
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    title: String,
    #[garde(length(chars, min = 1, max = MAX_AGREEMENT_LENGTH))]
    body: String,
    updated_at: DateTime<Utc>,
}

impl Row for AgreementTemplate {
    const COLUMNS: &'static str = "id, language, title, body, updated_at";

    fn prepare(&mut self, context: &RestoreContext) -> ApiResult<()> {
        context.map_ids([&mut self.id]);
        Ok(())
    }
}
