use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::{RestoreContext, Row};
use crate::{
    domain::{Currency, Language},
    error::ApiResult,
    features::khata::types::{ClientKind, ClientPayload, LedgerEntryInput, LedgerEntryType, PaymentMethod},
    http::validation::validate_input,
};

#[derive(Serialize, Deserialize, Validate)]
#[garde(allow_unvalidated)]
pub struct Client {
    id: Uuid,
    kind: ClientKind,
    name: String,
    phone: Option<String>,
    notes: String,
    language: Option<Language>,
    linked_user_id: Option<Uuid>,
    is_archived: bool,
    updated_at: DateTime<Utc>,
}

impl Row for Client {
    const COLUMNS: &'static str = "id, kind, name, phone, notes, language, linked_user_id, is_archived, \
        updated_at";

    fn prepare(&mut self, context: &RestoreContext) -> ApiResult<()> {
        context.map_ids([&mut self.id]);
        self.updated_at = self.updated_at.min(context.now);
        validate_input(&ClientPayload {
            kind: self.kind,
            language: self.language,
            is_archived: self.is_archived,
            name: self.name.clone(),
            phone: self.phone.clone(),
            notes: self.notes.clone(),
        })
    }
}

#[derive(Serialize, Deserialize, Validate)]
#[garde(allow_unvalidated)]
pub struct LedgerEntry {
    id: Uuid,
    client_id: Uuid,
    entry_type: LedgerEntryType,
    amount: i64,
    currency: Currency,
    date: NaiveDate,
    note: String,
    method: Option<PaymentMethod>,
    due_date: Option<NaiveDate>,
    project_id: Option<Uuid>,
    booking_id: Option<Uuid>,
    reverses_id: Option<Uuid>,
    created_at: DateTime<Utc>,
}

impl Row for LedgerEntry {
    const COLUMNS: &'static str = "id, client_id, entry_type, amount, currency, date, note, method, due_date, \
        project_id, booking_id, reverses_id, created_at";

    fn prepare(&mut self, context: &RestoreContext) -> ApiResult<()> {
        context.map_ids([&mut self.id, &mut self.client_id]);
        context.map_ids(
            [&mut self.project_id, &mut self.booking_id, &mut self.reverses_id]
                .into_iter()
                .flatten(),
        );
        validate_input(&LedgerEntryInput {
            client_id: self.client_id,
            entry_type: self.entry_type,
            amount: self.amount,
            currency: self.currency,
            date: self.date,
            method: self.method,
            due_date: self.due_date,
            project_id: self.project_id,
            note: self.note.clone(),
        })
    }
}
