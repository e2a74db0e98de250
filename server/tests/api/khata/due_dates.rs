use lamha_server::features::khata::rules::{EffectiveEntry, list_due_payments};
use serde_json::{Value, from_value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::{build_append, build_correction, build_entry};
use crate::{
    harness::{ApiClient, TestApp, run_vectors},
    sync::device::{Device, create_client, download_records},
};

/// Returns the studio, its client's id, and the operation that appended the charge.
async fn create_charge_with_due_date(app: &TestApp) -> (ApiClient, Uuid, Value) {
    let studio = app.create_studio().await;
    let client_id = create_client(&studio, "Omar").await;
    let mut charge = build_entry(client_id, "charge", 5_000);
    charge["dueDate"] = json!("2027-03-10");
    let append = build_append(charge);
    Device::new(&studio).apply(append.clone()).await;
    (studio, client_id, append)
}

#[test]
fn matches_due_payments_vectors() {
    run_vectors("due-payments.json", |case| {
        let parse_entry = |entry: &Value| EffectiveEntry {
            id: Uuid::new_v4(),
            entry_type: from_value(entry["type"].clone()).unwrap(),
            amount: entry["amount"].as_i64().unwrap(),
            currency: from_value(json!(entry["currency"].as_str().unwrap_or("PKR"))).unwrap(),
            date: "2027-03-01".parse().unwrap(),
            due_date: from_value(entry["dueDate"].clone()).unwrap(),
        };
        let entries: Vec<_> = case["entries"]
            .as_array()
            .unwrap()
            .iter()
            .map(parse_entry)
            .collect();
        list_due_payments(&entries)
            .iter()
            .map(|due| json!({ "dueDate": due.due_date, "amount": due.amount }))
            .collect()
    });
}

#[sqlx::test(migrations = false)]
async fn the_reminder_names_what_is_still_unpaid(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (studio, client_id, _) = create_charge_with_due_date(&app).await;

    Device::new(&studio)
        .apply(build_append(build_entry(client_id, "received", 2_000)))
        .await;

    assert_eq!(
        download_records(&studio, "reminder").await[0]["text"],
        "Omar · Rs 3,000"
    );
}

#[sqlx::test(migrations = false)]
async fn a_full_payment_removes_the_reminder(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (studio, client_id, _) = create_charge_with_due_date(&app).await;

    Device::new(&studio)
        .apply(build_append(build_entry(client_id, "received", 5_000)))
        .await;

    assert!(download_records(&studio, "reminder").await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn reversing_the_charge_removes_the_reminder(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (studio, _, append) = create_charge_with_due_date(&app).await;

    Device::new(&studio)
        .apply(build_correction(&append, Value::Null))
        .await;

    assert!(download_records(&studio, "reminder").await.is_empty());
}
