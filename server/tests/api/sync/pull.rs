use lamha_server::{
    features::sync::{Entity, service},
    write_transaction::WriteTransaction,
};
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::device::{Device, build_client_upsert, build_delete, create_client, download_records};
use crate::harness::{TestApp, get_id};

async fn insert_clients(transaction: &mut WriteTransaction, owner_id: Uuid, count: i32) -> Vec<Uuid> {
    let statement = "INSERT INTO clients (id, owner_id, kind, name, updated_at)
                     SELECT gen_random_uuid(), $1, 'client', 'Omar', now() FROM generate_series(1, $2)
                     RETURNING id";
    sqlx::query_scalar(statement)
        .bind(owner_id)
        .bind(count)
        .fetch_all(&mut **transaction)
        .await
        .unwrap()
}

#[sqlx::test(migrations = false)]
async fn returns_only_what_changed_after_the_cursor(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let studio = app.create_studio().await;
    create_client(&studio, "Omar").await;
    let mut device = Device::new(&studio);
    device.pull().await;
    let new_id = create_client(&studio, "Zara").await;

    let response = device.pull().await;

    let pulled_ids: Vec<Uuid> = response["records"]["client"]
        .as_array()
        .unwrap()
        .iter()
        .map(get_id)
        .collect();
    assert_eq!(pulled_ids, [new_id]);
}

#[sqlx::test(migrations = false)]
async fn a_deleted_record_leaves_a_tombstone(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let studio = app.create_studio().await;
    let client_id = create_client(&studio, "Omar").await;
    let mut device = Device::new(&studio);
    device.pull().await;

    Device::new(&studio)
        .apply(build_delete("client", client_id))
        .await;

    assert_eq!(
        device.pull().await["tombstones"],
        json!([{ "entity": "client", "id": client_id }])
    );
}

#[sqlx::test(migrations = false)]
async fn pages_a_large_download_and_reports_what_remains(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let studio = app.create_studio().await;
    let mut transaction = WriteTransaction::begin(&app.state).await.unwrap();
    insert_clients(&mut transaction, studio.id, 1_005).await;
    service::record_all_changes(&mut transaction, studio.id)
        .await
        .unwrap();
    transaction.commit().await.unwrap();
    let mut device = Device::new(&studio);

    let pages = [device.pull().await, device.pull().await];

    let counts = pages.map(|page| {
        (
            page["records"]["client"].as_array().unwrap().len(),
            page["remainingCount"].as_i64(),
        )
    });
    assert_eq!(counts, [(1_000, Some(5)), (5, Some(0))]);
}

#[sqlx::test(migrations = false)]
async fn does_not_miss_a_write_that_commits_late(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let studio = app.create_studio().await;
    let mut slow_transaction = WriteTransaction::begin(&app.state).await.unwrap();
    let slow_id = insert_clients(&mut slow_transaction, studio.id, 1).await[0];
    slow_transaction.record_change(studio.id, Entity::Client, slow_id);
    let mut device = Device::new(&studio);
    device.apply(build_client_upsert(Uuid::new_v4(), "Zara")).await;

    slow_transaction.commit().await.unwrap();

    assert_eq!(get_id(&device.pull().await["records"]["client"][0]), slow_id);
}

#[sqlx::test(migrations = false)]
async fn a_device_from_an_earlier_epoch_downloads_again_and_pushes_nothing(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let studio = app.create_studio().await;
    let client_id = create_client(&studio, "Omar").await;
    let mut device = Device::new(&studio);
    let earlier_epoch = device.pull().await["epoch"].take();
    let mut transaction = WriteTransaction::begin(&app.state).await.unwrap();
    service::start_new_epoch(&mut transaction, studio.id)
        .await
        .unwrap();
    transaction.commit().await.unwrap();

    let response = device.push(&[build_client_upsert(Uuid::new_v4(), "Zara")]).await;

    assert_ne!(response["epoch"], earlier_epoch);
    assert_eq!(get_id(&response["records"]["client"][0]), client_id);
    assert_eq!(download_records(&studio, "client").await.len(), 1);
}
