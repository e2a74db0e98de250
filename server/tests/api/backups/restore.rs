use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::file::{
    Backup, VERSION_1, confirm_restore, download_bytes, list_client_names, restore_backup, upload_backup,
};
use crate::{
    harness::{ApiClient, ResponseExt, TestApp, get_id},
    sync::device::{Device, build_client_upsert, create_client, download_records},
};

async fn restore_version_1(pool: PgPool) -> ApiClient {
    let studio = TestApp::new(pool).await.create_studio().await;
    restore_backup(&studio, VERSION_1).await;
    studio
}

async fn load_first_agreement(user: &ApiClient) -> Value {
    let agreement_id = get_id(&user.get_json("/agreements").await["items"][0]);
    user.get_json(&format!("/agreements/{agreement_id}")).await
}

#[sqlx::test(migrations = false)]
async fn restores_every_record_of_a_version_1_file(pool: PgPool) {
    let studio = restore_version_1(pool).await;

    let list_types = |backup: Backup| -> Vec<Value> {
        backup
            .records
            .iter()
            .map(|record| record["type"].clone())
            .collect()
    };
    assert_eq!(
        list_types(Backup::download(&studio).await),
        list_types(Backup::parse(VERSION_1))
    );
}

#[sqlx::test(migrations = false)]
async fn restores_the_logo_and_signatures(pool: PgPool) {
    let studio = restore_version_1(pool).await;

    let account = studio.get_json("/me").await;
    let logo_path = format!("/media/{}", account["logoId"].as_str().unwrap());
    studio.get(&logo_path).await.assert_status_ok();
    assert!(load_first_agreement(&studio).await["signature"].is_string());
}

#[sqlx::test(migrations = false)]
async fn imports_sent_documents_as_copies_without_links(pool: PgPool) {
    let studio = restore_version_1(pool).await;

    let quotation = download_records(&studio, "quotation").await.remove(0);
    assert_eq!(
        json!([quotation["isImported"], quotation["publicToken"]]),
        json!([true, null])
    );
    let agreement = load_first_agreement(&studio).await;
    assert_eq!(
        json!([agreement["isImported"], agreement["linkUrl"]]),
        json!([true, null])
    );
}

#[sqlx::test(migrations = false)]
async fn previews_counts_without_changing_records(pool: PgPool) {
    let studio = TestApp::new(pool).await.create_studio().await;
    create_client(&studio, "Hira").await;

    let preview: Value = upload_backup(&studio, VERSION_1).await.json();

    let expected = json!({ "recordType": "client", "addedCount": 3, "changedCount": 0, "removedCount": 1, "keptCount": 0 });
    assert_eq!(preview["changes"][0], expected);
    assert_eq!(list_client_names(&studio).await, ["Hira"]);
}

#[sqlx::test(migrations = false)]
async fn previews_no_change_for_a_current_backup(pool: PgPool) {
    let studio = restore_version_1(pool).await;

    let preview: Value = upload_backup(&studio, download_bytes(&studio).await).await.json();

    for change in preview["changes"].as_array().unwrap() {
        let counts = json!([
            change["addedCount"],
            change["changedCount"],
            change["removedCount"]
        ]);
        assert_eq!(counts, json!([0, 0, 0]), "{change}");
    }
}

#[sqlx::test(migrations = false)]
async fn undo_brings_back_the_replaced_records(pool: PgPool) {
    let studio = TestApp::new(pool).await.create_studio().await;
    create_client(&studio, "Hira").await;
    let expected = Backup::download(&studio).await.records;
    restore_backup(&studio, VERSION_1).await;

    let snapshot = &studio.get_json("/restore-status").await["undo"];
    confirm_restore(&studio, snapshot).await.assert_status_success();

    assert_eq!(Backup::download(&studio).await.records, expected);
}

#[sqlx::test(migrations = false)]
async fn deletes_the_undo_snapshot_after_a_week(pool: PgPool) {
    let app = TestApp::new(pool).await;
    restore_backup(&app.create_studio().await, VERSION_1).await;

    app.advance_time(TimeDelta::days(7));
    app.run_scheduled_tasks().await;

    let chunk_count: i64 = sqlx::query_scalar("SELECT count(*) FROM restore_file_chunks")
        .fetch_one(&app.pool)
        .await
        .unwrap();
    assert_eq!(chunk_count, 0);
}

#[sqlx::test(migrations = false)]
async fn starts_a_new_sync_epoch(pool: PgPool) {
    let studio = TestApp::new(pool).await.create_studio().await;
    create_client(&studio, "Hira").await;
    let mut device = Device::new(&studio);
    let previous_response = device.pull().await;

    restore_backup(&studio, VERSION_1).await;

    assert_ne!(device.pull().await["epoch"], previous_response["epoch"]);
}

#[sqlx::test(migrations = false)]
async fn hides_an_upload_from_other_users(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let preview: Value = upload_backup(&app.create_studio().await, VERSION_1).await.json();

    let response = confirm_restore(&app.create_studio().await, &preview).await;

    response.assert_error_code("backup_expired");
}

#[sqlx::test(migrations = false)]
async fn reverts_an_edited_client_and_keeps_its_entries(pool: PgPool) {
    let studio = restore_version_1(pool).await;
    let mut backup = Backup::download(&studio).await;
    let client_id = get_id(backup.get_row("client"));
    Device::new(&studio)
        .apply(build_client_upsert(client_id, "Renamed"))
        .await;

    restore_backup(&studio, backup.to_bytes()).await;

    assert_eq!(Backup::download(&studio).await.records, backup.records);
}
