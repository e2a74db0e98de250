//! One type per table. Each validates itself as the request that would have created it.

mod business;
mod checklists;
mod documents;
mod khata;
mod projects;

pub use business::{Gear, Package, Reminder};
pub use checklists::{Checklist, ChecklistItem, ChecklistTemplate};
pub use documents::{Agreement, AgreementTemplate, Quotation};
use garde::Validate;
pub use khata::{Client, LedgerEntry};
pub use projects::{Booking, Deliverable, NamedCrew, Project, ProjectEvent};
use serde::{Serialize, de::DeserializeOwned};
use serde_json::Value;

use super::context::RestoreContext;
use crate::{
    error::{ApiError, ApiResult},
    http::validation::parse_json,
};

/// Leaves room to increment a restored number, revision or position.
const MAX_COUNTER: i32 = 1_000_000_000;

pub trait Row: Serialize + DeserializeOwned + Validate<Context = ()> {
    /// The type's fields, which are named after their columns.
    const COLUMNS: &'static str;

    /// Applies the API's rules, maps the ids, and recomputes what the server derives.
    fn prepare(&mut self, context: &RestoreContext) -> ApiResult<()>;
}

/// Only what `R` parsed is serialised again, so no other field or spelling reaches the database.
pub fn convert_row<R: Row>(json: Value, context: &RestoreContext) -> ApiResult<String> {
    let mut row: R = parse_json(json)?;
    row.prepare(context)?;
    serde_json::to_string(&row).map_err(ApiError::internal)
}
