use std::time::Duration;

use chrono::TimeDelta;
use lamha_server::{
    features::notifications::{NewNotification, NotificationCategory, NotificationTarget},
    write_transaction::WriteTransaction,
};
use serde_json::{Value, json};
use sqlx::PgPool;
use tokio::time::{interval, timeout};
use uuid::Uuid;

use crate::{
    harness::{ApiClient, TestApp, get_id, support::fakes::SentPush},
    realtime::{connect_socket, receive_event},
};

/// Its title is `text`, and its body names 10 March.
fn build_notification(category: NotificationCategory, text: &str) -> NewNotification {
    NewNotification::new(category, "reminders.payment", NotificationTarget::Reminders)
        .with_text("text", text)
        .with_date("date", "2027-03-10".parse().unwrap())
}

async fn send_notification(app: &TestApp, user_id: Uuid, category: NotificationCategory, text: &str) {
    let mut transaction = WriteTransaction::begin(&app.state).await.unwrap();
    transaction.notify(user_id, build_notification(category, text));
    transaction.commit().await.unwrap();
}

async fn send_reminder(app: &TestApp, user_id: Uuid, text: &str) {
    send_notification(app, user_id, NotificationCategory::Reminders, text).await;
}

pub async fn wait_for_pushes(app: &TestApp) -> Vec<SentPush> {
    let mut ticks = interval(Duration::from_millis(5));
    let poll_pushes = async {
        while app.fakes.pushes.list().is_empty() {
            ticks.tick().await;
        }
    };
    timeout(Duration::from_secs(60), poll_pushes).await.unwrap();
    app.fakes.pushes.list()
}

async fn get_newest(user: &ApiClient) -> Value {
    user.get_json("/notifications").await["items"][0].take()
}

async fn count_unread(user: &ApiClient) -> Value {
    user.get_json("/notifications/unread-count").await["count"].take()
}

#[sqlx::test(migrations = false)]
async fn lists_in_the_language_that_the_user_has_now(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let studio = app.create_studio().await;
    send_reminder(&app, studio.id, "Omar").await;

    studio
        .patch_json("/me/preferences", json!({ "language": "ur" }))
        .await;

    assert!(
        get_newest(&studio).await["body"]
            .as_str()
            .unwrap()
            .contains("10 مارچ")
    );
}

#[sqlx::test(migrations = false)]
async fn pages_newest_first(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let studio = app.create_studio().await;
    send_reminder(&app, studio.id, "First").await;
    send_reminder(&app, studio.id, "Second").await;

    let first_page = studio.get_json("/notifications?limit=1").await;
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = studio
        .get_json(&format!("/notifications?limit=1&cursor={cursor}"))
        .await;

    assert_eq!(
        [
            &first_page["items"][0]["title"],
            &second_page["items"][0]["title"]
        ],
        ["Second", "First"]
    );
}

#[sqlx::test(migrations = false)]
async fn marks_one_as_read(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let studio = app.create_studio().await;
    send_reminder(&app, studio.id, "First").await;
    send_reminder(&app, studio.id, "Second").await;
    let id = get_id(&get_newest(&studio).await);

    studio
        .post(&format!("/notifications/{id}/read"))
        .await
        .assert_status_success();

    assert_eq!(count_unread(&studio).await, 1);
}

#[sqlx::test(migrations = false)]
async fn marks_all_of_only_the_callers_as_read(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (studio, other) = (app.create_studio().await, app.create_studio().await);
    send_reminder(&app, studio.id, "Mine").await;
    send_reminder(&app, other.id, "Theirs").await;

    studio.post("/notifications/read").await.assert_status_success();

    assert_eq!([count_unread(&studio).await, count_unread(&other).await], [0, 1]);
}

#[sqlx::test(migrations = false)]
async fn signals_the_recipients_socket(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (server, studio) = (app.start_http_server(), app.create_studio().await);
    let mut socket = connect_socket(&server, &studio).await;

    send_reminder(&app, studio.id, "Omar").await;

    assert_eq!(
        receive_event(&mut socket, "notification:new").await["id"],
        get_newest(&studio).await["id"]
    );
}

#[sqlx::test(migrations = false)]
async fn pushes_the_rendered_text_and_the_target(pool: PgPool) {
    let app = TestApp::new(pool).await;

    send_reminder(&app, app.create_studio().await.id, "Omar").await;

    let push = &wait_for_pushes(&app).await[0];
    assert_eq!(push.title, "Omar");
    assert_eq!(push.data["target"], json!({ "type": "reminders" }));
}

#[sqlx::test(migrations = false)]
async fn a_muted_category_is_listed_and_not_pushed(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let studio = app.create_studio().await;
    studio
        .patch_json(
            "/me/preferences",
            json!({ "mutedNotificationKinds": ["reminders"] }),
        )
        .await;

    send_reminder(&app, studio.id, "Muted").await;
    send_notification(&app, studio.id, NotificationCategory::Business, "Not muted").await;

    assert_eq!(count_unread(&studio).await, 2);
    let pushed_titles: Vec<String> = wait_for_pushes(&app)
        .await
        .into_iter()
        .map(|push| push.title)
        .collect();
    assert_eq!(pushed_titles, ["Not muted"]);
}

#[sqlx::test(migrations = false)]
async fn a_failing_push_does_not_fail_the_write(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let studio = app.create_studio().await;
    app.fakes.pushes.set_failing(true);

    send_reminder(&app, studio.id, "Omar").await;

    assert_eq!(count_unread(&studio).await, 1);
}

#[sqlx::test(migrations = false)]
async fn a_rolled_back_write_notifies_nobody(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let studio = app.create_studio().await;
    let mut transaction = WriteTransaction::begin(&app.state).await.unwrap();
    transaction.notify(
        studio.id,
        build_notification(NotificationCategory::Reminders, "Omar"),
    );

    drop(transaction);

    assert_eq!(count_unread(&studio).await, 0);
}

#[sqlx::test(migrations = false)]
async fn old_notifications_are_deleted(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let studio = app.create_studio().await;
    send_reminder(&app, studio.id, "Omar").await;
    app.advance_time(TimeDelta::days(181));

    app.run_scheduled_tasks().await;

    assert_eq!(count_unread(&studio).await, 0);
}
