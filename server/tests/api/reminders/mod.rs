use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::{
    harness::{ApiClient, ResponseExt, TestApp, get_id},
    notifications::wait_for_pushes,
    projects::wedding::{Wedding, download_record},
    sync::device::download_records,
};

async fn list_event_reminders(user: &ApiClient) -> Vec<Value> {
    let mut reminders = download_records(user, "reminder").await;
    reminders.retain(|reminder| reminder["kind"] == "event");
    reminders
}

async fn get_reminder_path(wedding: &Wedding) -> String {
    format!(
        "/reminders/{}",
        get_id(&list_event_reminders(&wedding.studio).await[0])
    )
}

async fn create_reminder(user: &ApiClient, text: &str, fire_at: &str) -> Uuid {
    let id = Uuid::new_v4();
    user.put_json(
        &format!("/reminders/{id}"),
        json!({ "text": text, "fireAt": fire_at }),
    )
    .await;
    id
}

#[sqlx::test(migrations = false)]
async fn an_event_has_one_reminder_however_many_crew_it_has(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    wedding.create_booked_crew().await;
    wedding.create_booked_crew().await;

    let reminders = list_event_reminders(&wedding.studio).await;

    assert_eq!(reminders.len(), 1);
    assert_eq!(reminders[0]["text"], "Hira & Omar: Mehndi");
}

#[sqlx::test(migrations = false)]
async fn fires_at_ten_on_the_previous_day_in_the_owners_zone(pool: PgPool) {
    let wedding = Wedding::new(pool).await;

    assert_eq!(
        list_event_reminders(&wedding.studio).await[0]["fireAt"],
        "2027-03-09T05:00:00Z"
    );
}

#[sqlx::test(migrations = false)]
async fn the_crews_reminder_follows_a_moved_event(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    let crew = wedding.create_booked_crew().await;

    wedding.move_event("2027-03-20").await;

    assert_eq!(
        list_event_reminders(&crew).await[0]["fireAt"],
        "2027-03-19T05:00:00Z"
    );
}

#[sqlx::test(migrations = false)]
async fn an_edited_reminder_keeps_its_text_and_lead_time(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    let edit = json!({ "text": "Rent the lights", "fireAt": "2027-03-07T13:00:00Z" });
    wedding
        .studio
        .put_json(&get_reminder_path(&wedding).await, edit)
        .await;

    wedding.move_event("2027-03-20").await;

    let reminder = &list_event_reminders(&wedding.studio).await[0];
    assert_eq!(reminder["text"], "Rent the lights");
    assert_eq!(reminder["fireAt"], "2027-03-17T13:00:00Z");
}

#[sqlx::test(migrations = false)]
async fn a_deleted_reminder_stays_deleted(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    wedding.studio.delete(&get_reminder_path(&wedding).await).await;

    wedding.move_event("2027-03-20").await;

    assert!(list_event_reminders(&wedding.studio).await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn cancelling_crew_removes_only_their_reminder(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    let crew = wedding.create_booked_crew().await;

    wedding.cancel_crew(&crew).await;

    assert!(list_event_reminders(&crew).await.is_empty());
    assert_eq!(list_event_reminders(&wedding.studio).await.len(), 1);
}

#[sqlx::test(migrations = false)]
async fn concurrent_schedulers_send_a_reminder_once(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    wedding.app.set_time("2027-03-09T05:00:00Z");

    tokio::join!(
        wedding.app.run_scheduled_tasks(),
        wedding.app.run_scheduled_tasks()
    );

    let notifications = &wedding.studio.get_json("/notifications").await["items"];
    assert_eq!(notifications.as_array().unwrap().len(), 1);
    assert_eq!(notifications[0]["title"], "Hira & Omar: Mehndi");
}

#[sqlx::test(migrations = false)]
async fn a_sent_reminder_fires_again_for_a_postponed_event(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    wedding.app.set_time("2027-03-09T05:00:00Z");
    wedding.app.run_scheduled_tasks().await;

    wedding.move_event("2027-03-20").await;

    assert_eq!(list_event_reminders(&wedding.studio).await[0]["isSent"], false);
}

#[sqlx::test(migrations = false)]
async fn does_not_push_a_reminder_that_the_device_has_scheduled(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let studio = app.create_studio().await;
    let fire_at = "2027-03-02T05:00:00Z";
    let local_id = create_reminder(&studio, "Local", fire_at).await;
    create_reminder(&studio, "Pushed", "2027-03-02T06:00:00Z").await;
    let report = json!({ "reminders": [{ "id": local_id, "fireAt": fire_at }] });
    studio.put_json("/me/local-reminders", report).await;

    for time in [fire_at, "2027-03-02T06:00:00Z"] {
        app.set_time(time);
        app.run_scheduled_tasks().await;
    }

    let titles: Vec<String> = wait_for_pushes(&app)
        .await
        .into_iter()
        .map(|push| push.title)
        .collect();
    assert_eq!(titles, ["Pushed"]);
}

#[sqlx::test(migrations = false)]
async fn refuses_a_time_in_the_past(pool: PgPool) {
    let studio = TestApp::new(pool).await.create_studio().await;

    let body = json!({ "text": "Call Omar", "fireAt": "2027-02-01T05:00:00Z" });
    let response = studio
        .put(&format!("/reminders/{}", Uuid::new_v4()))
        .json(&body)
        .await;

    response.assert_error_code("reminder_in_past");
}

#[sqlx::test(migrations = false)]
async fn another_user_cannot_change_a_reminder(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (owner, other) = (app.create_studio().await, app.create_studio().await);
    let path = format!(
        "/reminders/{}",
        create_reminder(&owner, "Mine", "2027-03-02T05:00:00Z").await
    );

    let edit = json!({ "text": "Theirs", "fireAt": "2027-03-03T05:00:00Z" });
    other.put(&path).json(&edit).await.assert_status_not_found();
    other.delete(&path).await;

    assert_eq!(download_record(&owner, "reminder").await["text"], "Mine");
}
