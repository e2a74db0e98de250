use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::{build_append, build_correction, build_entry};
use crate::{
    harness::{ApiClient, TestApp},
    sync::device::{Device, build_delete, create_client, download_records},
};

/// A studio whose one client has a charge of 5,000.
struct Ledger {
    app: TestApp,
    studio: ApiClient,
    client_id: Uuid,
    append: Value,
}

impl Ledger {
    async fn create(pool: PgPool) -> Self {
        let app = TestApp::new(pool).await;
        let studio = app.create_studio().await;
        let client_id = create_client(&studio, "Omar").await;
        let append = build_append(build_entry(client_id, "charge", 5_000));
        Device::new(&studio).apply(append.clone()).await;
        Self {
            app,
            studio,
            client_id,
            append,
        }
    }

    async fn push(&self, operation: Value) -> Value {
        Device::new(&self.studio).push_one(operation).await
    }

    async fn correct_amount(&self, amount: i64) -> Value {
        self.push(build_correction(
            &self.append,
            build_entry(self.client_id, "charge", amount),
        ))
        .await
    }

    async fn list_effective_amounts(&self) -> Vec<i64> {
        sqlx::query_scalar("SELECT amount FROM effective_ledger_entries")
            .fetch_all(&self.app.pool)
            .await
            .unwrap()
    }
}

#[sqlx::test(migrations = false)]
async fn rejects_a_zero_amount(pool: PgPool) {
    let ledger = Ledger::create(pool).await;

    let outcome = ledger
        .push(build_append(build_entry(ledger.client_id, "received", 0)))
        .await;

    assert_eq!(
        outcome["rejection"]["fields"],
        json!([{ "field": "entry.amount", "code": "too_small", "limit": 1 }])
    );
}

#[sqlx::test(migrations = false)]
async fn rejects_a_future_date(pool: PgPool) {
    let ledger = Ledger::create(pool).await;
    let mut entry = build_entry(ledger.client_id, "received", 2_000);
    entry["date"] = json!("2027-03-02");

    assert_eq!(
        ledger.push(build_append(entry)).await["rejection"]["code"],
        "entry_date_in_future"
    );
}

#[sqlx::test(migrations = false)]
async fn accepts_the_local_date_while_utc_is_a_day_behind(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let studio = app.create_studio_in("in-jaipur").await;
    app.set_time("2027-03-10T01:30:00+05:30");
    let mut entry = build_entry(create_client(&studio, "Riya").await, "received", 2_000);
    entry["date"] = json!("2027-03-10");

    Device::new(&studio).apply(build_append(entry)).await;

    assert_eq!(
        download_records(&studio, "ledgerEntry").await[0]["date"],
        "2027-03-10"
    );
}

#[sqlx::test(migrations = false)]
async fn an_upsert_cannot_change_an_entry(pool: PgPool) {
    let ledger = Ledger::create(pool).await;
    let mut overwrite = build_append(build_entry(ledger.client_id, "charge", 1));
    overwrite["recordId"] = ledger.append["recordId"].clone();

    ledger.push(overwrite).await;

    assert_eq!(ledger.list_effective_amounts().await, [5_000]);
}

#[sqlx::test(migrations = false)]
async fn a_delete_operation_is_rejected(pool: PgPool) {
    let ledger = Ledger::create(pool).await;
    let entry_id = serde_json::from_value(ledger.append["recordId"].clone()).unwrap();

    assert_eq!(
        ledger.push(build_delete("ledgerEntry", entry_id)).await["status"],
        "rejected"
    );
}

#[sqlx::test(migrations = false)]
async fn a_correction_appends_a_reversal_and_a_replacement(pool: PgPool) {
    let ledger = Ledger::create(pool).await;

    ledger.correct_amount(6_000).await;

    assert_eq!(download_records(&ledger.studio, "ledgerEntry").await.len(), 3);
    assert_eq!(ledger.list_effective_amounts().await, [6_000]);
}

#[sqlx::test(migrations = false)]
async fn a_rejected_correction_reverses_nothing(pool: PgPool) {
    let ledger = Ledger::create(pool).await;

    ledger
        .push(build_correction(
            &ledger.append,
            build_entry(Uuid::new_v4(), "charge", 6_000),
        ))
        .await;

    assert_eq!(ledger.list_effective_amounts().await, [5_000]);
}

#[sqlx::test(migrations = false)]
async fn two_corrections_of_one_entry_leave_one_effective_entry(pool: PgPool) {
    let ledger = Ledger::create(pool).await;
    ledger.correct_amount(6_000).await;

    let outcome = ledger.correct_amount(7_000).await;

    assert_eq!(outcome["rejection"]["code"], "entry_already_reversed");
    assert_eq!(ledger.list_effective_amounts().await, [6_000]);
}

#[sqlx::test(migrations = false)]
async fn a_second_reversal_is_superseded(pool: PgPool) {
    let ledger = Ledger::create(pool).await;
    ledger.push(build_correction(&ledger.append, Value::Null)).await;

    assert_eq!(
        ledger.push(build_correction(&ledger.append, Value::Null)).await["status"],
        "superseded"
    );
}

#[sqlx::test(migrations = false)]
async fn a_reversal_cannot_be_reversed(pool: PgPool) {
    let ledger = Ledger::create(pool).await;
    let deletion = build_correction(&ledger.append, Value::Null);
    let reversal = json!({ "recordId": deletion["payload"]["reversal"]["id"] });
    ledger.push(deletion).await;

    assert_eq!(
        ledger.push(build_correction(&reversal, Value::Null)).await["rejection"]["code"],
        "entry_not_found"
    );
}
