use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::{build_append, build_entry};
use crate::{
    harness::TestApp,
    sync::device::{Device, build_client_upsert, build_delete, create_client, download_records},
};

#[sqlx::test(migrations = false)]
async fn a_client_with_entries_is_archived_instead_of_deleted(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let studio = app.create_studio().await;
    let client_id = create_client(&studio, "Omar").await;
    let mut device = Device::new(&studio);
    device
        .apply(build_append(build_entry(client_id, "charge", 5_000)))
        .await;

    device.apply(build_delete("client", client_id)).await;

    assert_eq!(download_records(&studio, "client").await[0]["isArchived"], true);
}

#[sqlx::test(migrations = false)]
async fn an_edit_keeps_the_kind(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let studio = app.create_studio().await;
    let mut edit = build_client_upsert(create_client(&studio, "Omar").await, "Omar");
    edit["payload"]["kind"] = json!("crew");

    Device::new(&studio).apply(edit).await;

    assert_eq!(download_records(&studio, "client").await[0]["kind"], "client");
}

#[sqlx::test(migrations = false)]
async fn rejects_a_phone_number_without_a_country_code(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut operation = build_client_upsert(Uuid::new_v4(), "Omar");
    operation["payload"]["phone"] = json!("03012345678");

    let outcome = Device::new(&app.create_studio().await).push_one(operation).await;

    assert_eq!(
        outcome["rejection"]["fields"],
        json!([{ "field": "phone", "code": "invalid" }])
    );
}
