mod crew;
pub mod wedding;

use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use self::wedding::{Wedding, build_event, build_project, download_record};
use crate::{
    harness::{ResponseExt, TestApp},
    sync::device::{Device, build_upsert, create_client, download_records},
};

#[sqlx::test(migrations = false)]
async fn puts_events_in_the_calendar(pool: PgPool) {
    let wedding = Wedding::new(pool).await;

    let booking = download_record(&wedding.studio, "booking").await;

    assert_eq!(booking["projectId"], json!(wedding.project_id));
    assert_eq!(booking["event"], build_event("Mehndi", "2027-03-10"));
}

#[sqlx::test(migrations = false)]
async fn fills_the_template_in_the_users_language(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    let studio = wedding.app.create_studio().await;
    sqlx::query("UPDATE users SET language = 'ur' WHERE id = $1")
        .bind(studio.id)
        .execute(&wedding.app.pool)
        .await
        .unwrap();

    studio
        .post_json("/projects", build_project(Uuid::new_v4(), Uuid::new_v4()))
        .await;

    let items = download_records(&studio, "checklistItem").await;
    assert!(items.iter().any(|item| item["text"] == "دلہن کی آمد"));
    assert_eq!(
        download_record(&studio, "deliverable").await["title"],
        "ایڈٹ شدہ تصاویر"
    );
}

#[sqlx::test(migrations = false)]
async fn repeated_creation_has_no_effect(pool: PgPool) {
    let wedding = Wedding::new(pool).await;

    let repeated = build_project(wedding.project_id, Uuid::new_v4());
    wedding.studio.post_json("/projects", repeated).await;

    assert_eq!(download_records(&wedding.studio, "booking").await.len(), 1);
}

#[sqlx::test(migrations = false)]
async fn warns_of_a_clash_with_another_project(pool: PgPool) {
    let wedding = Wedding::new(pool).await;

    let body = build_project(Uuid::new_v4(), Uuid::new_v4());
    let response = wedding.studio.post("/projects").json(&body).await;

    response.assert_error_code("booking_clash");
    assert_eq!(download_records(&wedding.studio, "project").await.len(), 1);
}

#[sqlx::test(migrations = false)]
async fn refuses_another_users_client(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut body = build_project(Uuid::new_v4(), Uuid::new_v4());
    body["clientId"] = json!(create_client(&app.create_studio().await, "Omar").await);

    let response = app.create_studio().await.post("/projects").json(&body).await;

    response.assert_status_unprocessable_entity();
}

#[sqlx::test(migrations = false)]
async fn refuses_the_thirty_first_event(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    let body = json!({ "event": build_event("Shoot", "2027-04-01"), "neededRoles": [], "saveAnyway": true });
    let build_path = || format!("{}/events/{}", wedding.get_path(), Uuid::new_v4());
    for _ in 1..30 {
        wedding.studio.put_json(&build_path(), body.clone()).await;
    }

    let response = wedding.studio.put(&build_path()).json(&body).await;

    response.assert_error_code("too_many_project_events");
}

#[sqlx::test(migrations = false)]
async fn renaming_reaches_the_calendar_and_the_crew(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    let mut crew_device = Device::new(&wedding.create_booked_crew().await);
    crew_device.pull().await;

    let changes = json!({ "title": "Hira weds Omar", "status": "planning", "notes": "" });
    wedding.studio.put_json(&wedding.get_path(), changes).await;

    let records = &crew_device.pull().await["records"];
    assert_eq!(records["callSheet"][0]["title"], "Hira weds Omar");
    assert_eq!(records["checklist"][0]["projectTitle"], "Hira weds Omar");
    let bookings = download_records(&wedding.studio, "booking").await;
    assert!(
        bookings
            .iter()
            .any(|booking| booking["title"] == "Hira weds Omar")
    );
}

#[sqlx::test(migrations = false)]
async fn deletion_keeps_khata_entries(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    let entry = json!({
        "clientId": create_client(&wedding.studio, "Omar").await,
        "projectId": wedding.project_id,
        "type": "charge",
        "amount": 5000,
        "currency": "PKR",
        "date": "2027-03-01",
        "note": "",
    });
    let operation = build_upsert("ledgerEntry", Uuid::new_v4(), json!({ "entry": entry }));
    Device::new(&wedding.studio).apply(operation).await;

    wedding
        .studio
        .delete(&wedding.get_path())
        .await
        .assert_status_success();

    assert_eq!(
        download_record(&wedding.studio, "ledgerEntry").await["amount"],
        5000
    );
}

#[sqlx::test(migrations = false)]
async fn deletion_leaves_a_tombstone_for_each_record(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    let mut device = Device::new(&wedding.studio);
    let records = device.pull().await["records"].take();

    wedding
        .studio
        .delete(&wedding.get_path())
        .await
        .assert_status_success();

    let changes = device.pull().await.to_string();
    for entity in [
        "project",
        "callSheet",
        "checklist",
        "checklistItem",
        "deliverable",
        "reminder",
    ] {
        assert!(download_records(&wedding.studio, entity).await.is_empty());
        for record in records[entity].as_array().unwrap() {
            assert!(
                changes.contains(record["id"].as_str().unwrap()),
                "no tombstone for {record}"
            );
        }
    }
}
