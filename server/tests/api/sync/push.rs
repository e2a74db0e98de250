use chrono::TimeDelta;
use lamha_server::limits::MAX_SYNC_OPERATIONS;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::device::{
    Device, build_client_upsert, build_delete, build_upsert, create_client, download_records,
};
use crate::{
    harness::{ResponseExt, TestApp},
    khata::{build_append, build_entry},
};

fn list_statuses(response: &Value) -> Vec<&str> {
    let results = response["results"].as_array().unwrap();
    results
        .iter()
        .map(|result| result["outcome"]["status"].as_str().unwrap())
        .collect()
}

#[sqlx::test(migrations = false)]
async fn requires_a_token(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app
        .server
        .post("/sync")
        .json(&json!({ "cursor": 0, "operations": [] }))
        .await;

    response.assert_error_code("unauthenticated");
}

#[sqlx::test(migrations = false)]
async fn an_operation_retried_after_a_lost_response_has_one_effect(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let studio = app.create_studio().await;
    let operation = build_append(build_entry(create_client(&studio, "Omar").await, "charge", 5_000));
    Device::new(&studio).apply(operation.clone()).await;

    Device::new(&studio).apply(operation).await;

    assert_eq!(download_records(&studio, "ledgerEntry").await.len(), 1);
}

#[sqlx::test(migrations = false)]
async fn concurrent_copies_of_an_operation_have_one_effect(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let studio = app.create_studio().await;
    let operation = build_append(build_entry(create_client(&studio, "Omar").await, "charge", 5_000));
    let (mut first, mut second) = (Device::new(&studio), Device::new(&studio));

    tokio::join!(first.apply(operation.clone()), second.apply(operation));

    assert_eq!(download_records(&studio, "ledgerEntry").await.len(), 1);
}

#[sqlx::test(migrations = false)]
async fn a_replayed_rejection_stays_rejected(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let studio = app.create_studio().await;
    let client_id = Uuid::new_v4();
    let operation = build_append(build_entry(client_id, "charge", 5_000));
    let mut device = Device::new(&studio);
    let first_outcome = device.push_one(operation.clone()).await;
    device.apply(build_client_upsert(client_id, "Omar")).await;

    assert_eq!(device.push_one(operation).await, first_outcome);
}

#[sqlx::test(migrations = false)]
async fn a_rejected_operation_does_not_stop_the_others(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let studio = app.create_studio().await;
    let client_id = create_client(&studio, "Omar").await;

    let response = Device::new(&studio)
        .push(&[
            build_append(build_entry(client_id, "charge", 5_000)),
            build_client_upsert(Uuid::new_v4(), ""),
            build_client_upsert(client_id, "Omar Siddiqui"),
        ])
        .await;

    assert_eq!(list_statuses(&response), ["applied", "rejected", "applied"]);
}

#[sqlx::test(migrations = false)]
async fn an_operation_that_depends_on_a_rejected_one_gets_no_outcome(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let client_id = Uuid::new_v4();
    let mut dependent = build_append(build_entry(client_id, "charge", 5_000));
    dependent["dependsOn"] = json!([client_id]);

    let response = Device::new(&app.create_studio().await)
        .push(&[build_client_upsert(client_id, ""), dependent])
        .await;

    assert_eq!(list_statuses(&response), ["rejected"]);
}

#[sqlx::test(migrations = false)]
async fn an_earlier_edit_that_arrives_later_is_superseded(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let studio = app.create_studio().await;
    let client_id = create_client(&studio, "Later").await;
    let mut earlier_edit = build_client_upsert(client_id, "Earlier");
    earlier_edit["updatedAt"] = json!(app.state.now() - TimeDelta::minutes(1));

    let outcome = Device::new(&studio).push_one(earlier_edit).await;

    assert_eq!(outcome["status"], "superseded");
    assert_eq!(download_records(&studio, "client").await[0]["name"], "Later");
}

#[sqlx::test(migrations = false)]
async fn a_clock_a_year_ahead_does_not_beat_a_later_edit(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let studio = app.create_studio().await;
    let client_id = Uuid::new_v4();
    let mut skewed_edit = build_client_upsert(client_id, "From A");
    skewed_edit["updatedAt"] = json!(app.state.now() + TimeDelta::days(365));
    Device::new(&studio).apply(skewed_edit).await;
    app.advance_time(TimeDelta::minutes(1));
    let mut later_edit = build_client_upsert(client_id, "From B");
    later_edit["updatedAt"] = json!(app.state.now());

    Device::new(&studio).apply(later_edit).await;

    assert_eq!(download_records(&studio, "client").await[0]["name"], "From B");
}

#[sqlx::test(migrations = false)]
async fn cannot_touch_another_users_records(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (owner, stranger) = (app.create_studio().await, app.create_studio().await);
    let client_id = create_client(&owner, "Omar").await;
    let append = build_append(build_entry(client_id, "charge", 5_000));
    let reversal = json!({ "id": Uuid::new_v4(), "reversesId": append["recordId"] });
    let mut id_collision = build_append(build_entry(create_client(&stranger, "Zara").await, "charge", 1));
    id_collision["recordId"] = append["recordId"].clone();
    Device::new(&owner).apply(append).await;
    let records_before = Device::new(&owner).pull().await["records"].take();

    let response = Device::new(&stranger)
        .push(&[
            build_client_upsert(client_id, "Renamed"),
            build_delete("client", client_id),
            build_append(build_entry(client_id, "received", 5_000)),
            build_upsert("ledgerEntry", Uuid::new_v4(), json!({ "reversal": reversal })),
            id_collision,
        ])
        .await;

    assert_eq!(
        list_statuses(&response),
        ["rejected", "superseded", "rejected", "rejected", "rejected"]
    );
    assert_eq!(Device::new(&owner).pull().await["records"], records_before);
}

#[sqlx::test(migrations = false)]
async fn ignores_server_owned_fields_in_a_payload(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (studio, other) = (app.create_studio().await, app.create_studio().await);
    let mut operation = build_client_upsert(Uuid::new_v4(), "Omar");
    operation["payload"]["linkedUserId"] = json!(other.id);
    operation["payload"]["ownerId"] = json!(other.id);

    Device::new(&studio).apply(operation).await;

    assert_eq!(
        download_records(&studio, "client").await[0]["linkedUserId"],
        Value::Null
    );
    assert!(download_records(&other, "client").await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn rejects_an_entity_that_the_outbox_does_not_take(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let operation = build_upsert("booking", Uuid::new_v4(), json!({}));

    let outcome = Device::new(&app.create_studio().await).push_one(operation).await;

    assert_eq!(outcome["rejection"]["code"], "forbidden");
}

#[sqlx::test(migrations = false)]
async fn refuses_a_batch_over_the_limit(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let operations = vec![build_client_upsert(Uuid::new_v4(), "Omar"); MAX_SYNC_OPERATIONS + 1];

    let request = json!({ "cursor": 0, "operations": operations });
    let response = app.create_studio().await.post("/sync").json(&request).await;

    response.assert_field_error("operations", "too_many");
}
