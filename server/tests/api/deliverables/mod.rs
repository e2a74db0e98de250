use serde_json::{Value, json};
use sqlx::PgPool;

use crate::{
    harness::get_id,
    projects::wedding::{Wedding, download_record},
    sync::device::download_records,
};

async fn change_deliverable(wedding: &Wedding, field: &str, value: &str) {
    let mut deliverable = download_record(&wedding.studio, "deliverable").await;
    deliverable[field] = json!(value);
    let path = format!("/deliverables/{}", get_id(&deliverable));
    wedding.studio.put_json(&path, deliverable).await;
}

async fn find_reminder(wedding: &Wedding) -> Option<Value> {
    let reminders = download_records(&wedding.studio, "reminder").await;
    reminders
        .into_iter()
        .find(|reminder| reminder["kind"] == "deliverable")
}

#[sqlx::test(migrations = false)]
async fn photos_are_due_thirty_days_after_the_last_event(pool: PgPool) {
    let wedding = Wedding::new(pool).await;

    assert_eq!(
        download_record(&wedding.studio, "deliverable").await["dueDate"],
        "2027-04-09"
    );
}

#[sqlx::test(migrations = false)]
async fn the_reminder_follows_the_due_date(pool: PgPool) {
    let wedding = Wedding::new(pool).await;

    change_deliverable(&wedding, "dueDate", "2027-04-20").await;

    assert_eq!(
        find_reminder(&wedding).await.unwrap()["fireAt"],
        "2027-04-20T05:00:00Z"
    );
}

#[sqlx::test(migrations = false)]
async fn handover_cancels_the_reminder(pool: PgPool) {
    let wedding = Wedding::new(pool).await;

    change_deliverable(&wedding, "status", "handed_over").await;

    assert_eq!(find_reminder(&wedding).await, None);
}

#[sqlx::test(migrations = false)]
async fn the_last_handover_marks_the_project_as_delivered(pool: PgPool) {
    let wedding = Wedding::new(pool).await;

    change_deliverable(&wedding, "status", "handed_over").await;

    assert_eq!(
        download_record(&wedding.studio, "project").await["status"],
        "delivered"
    );
}

#[sqlx::test(migrations = false)]
async fn another_user_cannot_change_a_deliverable(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    let deliverable = download_record(&wedding.studio, "deliverable").await;
    let other_studio = wedding.app.create_studio().await;

    let path = format!("/deliverables/{}", get_id(&deliverable));
    other_studio
        .put(&path)
        .json(&deliverable)
        .await
        .assert_status_not_found();
    other_studio.delete(&path).await;

    assert_eq!(download_record(&wedding.studio, "deliverable").await, deliverable);
}
