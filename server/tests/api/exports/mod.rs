use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::{
    harness::{ApiClient, TestApp},
    khata::{build_append, build_entry},
    quotations::fixture::{Fixture, build_items},
    sync::device::{Device, build_upsert, create_client},
};

const ENTITIES: [&str; 8] = [
    "clients",
    "khata",
    "quotations",
    "bookings",
    "projects",
    "deliverables",
    "agreements",
    "gear",
];

/// Returns the cells under `header`, from top to bottom.
async fn export_column(user: &ApiClient, entity: &str, header: &str) -> Vec<String> {
    let text = user.get(&format!("/exports/{entity}")).await.text();
    let mut reader = csv::Reader::from_reader(text.as_bytes());
    let index = reader
        .headers()
        .unwrap()
        .iter()
        .position(|name| name == header)
        .unwrap();
    reader
        .records()
        .map(|record| record.unwrap()[index].to_owned())
        .collect()
}

async fn append_entry(user: &ApiClient, entry: Value) {
    Device::new(user).apply(build_append(entry)).await;
}

async fn create_studio_with_note(app: &TestApp, note: &str) -> ApiClient {
    let studio = app.create_studio().await;
    let mut entry = build_entry(create_client(&studio, "Omar").await, "charge", 5_000);
    entry["note"] = json!(note);
    append_entry(&studio, entry).await;
    studio
}

#[sqlx::test(migrations = false)]
async fn writes_a_bom_and_a_header_without_records(pool: PgPool) {
    let studio = TestApp::new(pool).await.create_studio().await;

    for entity in ENTITIES {
        let response = studio.get(&format!("/exports/{entity}")).await;

        assert!(response.as_bytes().starts_with(b"\xEF\xBB\xBF"), "{entity}");
        assert_eq!(response.text().lines().count(), 1, "{entity}");
    }
}

#[sqlx::test(migrations = false)]
async fn keeps_each_note_in_one_cell(pool: PgPool) {
    let app = TestApp::new(pool).await;

    for note in ["مہندی", "हल्दी, संगीत", "Said \"later\"\nCall again"] {
        let studio = create_studio_with_note(&app, note).await;

        assert_eq!(export_column(&studio, "khata", "Note").await, [note]);
    }
}

#[sqlx::test(migrations = false)]
async fn escapes_a_formula_in_a_note(pool: PgPool) {
    let studio = create_studio_with_note(&TestApp::new(pool).await, "=2+3").await;

    assert_eq!(export_column(&studio, "khata", "Note").await, ["'=2+3"]);
}

#[sqlx::test(migrations = false)]
async fn keeps_a_phone_as_text_and_a_negative_balance_as_a_number(pool: PgPool) {
    let studio = TestApp::new(pool).await.create_studio().await;
    let client_id = Uuid::new_v4();
    let client = json!({ "kind": "client", "name": "Omar", "phone": "+923012345678", "notes": "", "isArchived": false });
    Device::new(&studio)
        .apply(build_upsert("client", client_id, client))
        .await;
    append_entry(&studio, build_entry(client_id, "received", 2_000)).await;

    assert_eq!(
        export_column(&studio, "clients", "Phone").await,
        ["'+923012345678"]
    );
    assert_eq!(export_column(&studio, "clients", "Balance").await, ["-2000"]);
}

#[sqlx::test(migrations = false)]
async fn lists_a_balance_per_currency(pool: PgPool) {
    let studio = TestApp::new(pool).await.create_studio().await;
    let client_id = create_client(&studio, "Omar").await;
    let mut indian_entry = build_entry(client_id, "charge", 300);
    indian_entry["currency"] = json!("INR");
    append_entry(&studio, indian_entry).await;
    append_entry(&studio, build_entry(client_id, "charge", 5_000)).await;

    assert_eq!(
        export_column(&studio, "clients", "Balance").await,
        ["300", "5000"]
    );
}

#[sqlx::test(migrations = false)]
async fn rounds_a_quotation_total_half_up(pool: PgPool) {
    let offer = json!({ "items": build_items(51_050), "discount": 1_000, "taxBasisPoints": 1_500 });
    let fixture = Fixture::with_draft(pool, offer).await;

    assert_eq!(
        export_column(&fixture.studio, "quotations", "Total").await,
        ["57558"]
    );
    assert_eq!(
        export_column(&fixture.studio, "quotations", "Tax").await,
        ["7508"]
    );
}

#[sqlx::test(migrations = false)]
async fn omits_the_records_of_other_users(pool: PgPool) {
    let app = TestApp::new(pool).await;
    create_studio_with_note(&app, "Private").await;

    assert!(
        export_column(&app.create_studio().await, "khata", "Note")
            .await
            .is_empty()
    );
}
