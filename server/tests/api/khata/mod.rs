mod clients;
mod due_dates;
mod entries;
mod fees;

use serde_json::{Value, json};
use uuid::Uuid;

use crate::sync::device::build_upsert;

/// An entry in rupees, dated on the day that the test clock starts.
pub fn build_entry(client_id: Uuid, entry_type: &str, amount: i64) -> Value {
    json!({ "clientId": client_id, "type": entry_type, "amount": amount, "currency": "PKR", "date": "2027-03-01", "note": "" })
}

pub fn build_append(entry: Value) -> Value {
    build_upsert("ledgerEntry", Uuid::new_v4(), json!({ "entry": entry }))
}

/// Reverses the entry that `append` made, and replaces it unless `replacement` is null.
fn build_correction(append: &Value, replacement: Value) -> Value {
    let reversal = json!({ "id": Uuid::new_v4(), "reversesId": append["recordId"] });
    build_upsert(
        "ledgerEntry",
        Uuid::new_v4(),
        json!({ "reversal": reversal, "entry": replacement }),
    )
}
