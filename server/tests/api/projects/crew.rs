use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::wedding::{Wedding, download_record};
use crate::sync::device::{Device, download_records};

#[sqlx::test(migrations = false)]
async fn shows_a_hire_request_until_it_is_answered(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    let mut device = Device::new(&wedding.studio);
    device.pull().await;

    let request_id = wedding
        .request_crew(&wedding.app.create_freelancer().await, 9000)
        .await;

    let event = &device.pull().await["records"]["project"][0]["events"][0];
    assert_eq!(event["requests"][0]["id"], json!(request_id));
    assert_eq!(event["crew"], json!([]));
}

#[sqlx::test(migrations = false)]
async fn an_accepted_request_joins_the_project(pool: PgPool) {
    let wedding = Wedding::new(pool).await;

    let crew = wedding.create_booked_crew().await;

    let event = &download_record(&wedding.studio, "project").await["events"][0];
    assert_eq!(event["crew"][0]["userId"], json!(crew.id));
    assert_eq!(event["requests"], json!([]));
}

#[sqlx::test(migrations = false)]
async fn crew_booked_later_receive_the_existing_shot_list(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    let crew = wedding.app.create_freelancer().await;
    let mut device = Device::new(&crew);
    device.pull().await;

    wedding.book_crew(&crew, 15_000).await;

    let records = &device.pull().await["records"];
    let shot_count = wedding.list_shots(&wedding.studio).await.len();
    assert_eq!(records["checklistItem"].as_array().unwrap().len(), shot_count);
    assert_eq!(records["checklist"][0]["title"], "Mehndi shots");
    assert_eq!(records["callSheet"][0]["id"], json!(wedding.event_id));
}

#[sqlx::test(migrations = false)]
async fn crew_receive_neither_the_project_nor_other_fees(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    let crew = wedding.create_booked_crew().await;
    wedding
        .book_crew(&wedding.app.create_freelancer().await, 987_654_321)
        .await;
    let path = format!("/call-sheets/{}/crew/{}", wedding.event_id, Uuid::new_v4());
    let member =
        json!({ "name": "Rafiq", "role": "event_crew", "fee": 987_654_321, "phone": "+923005550199" });
    wedding.studio.put_json(&path, member).await;

    let records = &Device::new(&crew).pull().await["records"];

    assert_eq!(records["callSheet"][0]["crew"].as_array().unwrap().len(), 3);
    assert_eq!(
        (&records["project"], &records["deliverable"]),
        (&json!([]), &json!([]))
    );
    assert!(!records.to_string().contains("987654321"));
    assert!(!records.to_string().contains("+923005550199"));
}

#[sqlx::test(migrations = false)]
async fn cancelled_crew_lose_the_call_sheet_and_the_shot_list(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    let crew = wedding.create_booked_crew().await;
    let mut device = Device::new(&crew);
    let records = device.pull().await["records"].take();

    wedding.cancel_crew(&crew).await;

    let tombstones = device.pull().await["tombstones"].to_string();
    for entity in ["callSheet", "checklist", "checklistItem"] {
        assert!(tombstones.contains(records[entity][0]["id"].as_str().unwrap()));
    }
}

#[sqlx::test(migrations = false)]
async fn crew_receive_an_edited_call_sheet(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    let mut device = Device::new(&wedding.create_booked_crew().await);
    device.pull().await;
    let contacts = json!([{ "name": "Saad", "relation": "Brother", "phone": "+923005550111" }]);

    let path = format!("/call-sheets/{}", wedding.event_id);
    wedding
        .studio
        .put_json(&path, json!({ "notes": "", "contacts": contacts }))
        .await;

    assert_eq!(
        device.pull().await["records"]["callSheet"][0]["contacts"],
        contacts
    );
}

#[sqlx::test(migrations = false)]
async fn moving_an_event_moves_the_crews_booking(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    let crew = wedding.create_booked_crew().await;

    wedding.move_event("2027-03-20").await;

    assert_eq!(
        download_record(&crew, "booking").await["event"]["date"],
        "2027-03-20"
    );
}

#[sqlx::test(migrations = false)]
async fn removing_an_event_cancels_the_crews_booking(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    let crew = wedding.create_booked_crew().await;

    wedding
        .studio
        .delete(&wedding.get_event_path())
        .await
        .assert_status_success();

    assert_eq!(download_record(&crew, "booking").await["status"], "cancelled");
    assert!(download_records(&crew, "callSheet").await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn crew_cannot_change_the_project(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    let crew = wedding.create_booked_crew().await;
    let call_sheet_path = format!("/call-sheets/{}", wedding.event_id);

    let responses = [
        crew.put(&call_sheet_path)
            .json(&json!({ "notes": "", "contacts": [] }))
            .await,
        crew.delete(&format!("/checklists/{}", wedding.get_shot_list_id().await))
            .await,
        crew.delete(&wedding.get_event_path()).await,
        crew.delete(&wedding.get_path()).await,
    ];

    for response in responses {
        response.assert_status_not_found();
    }
}
