use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::{
    harness::{ApiClient, ResponseExt, TestApp},
    staff::browser::StaffBrowser,
};

const TICKET_ID: Uuid = Uuid::from_u128(1);
const REPLY_ID: &str = "00000000-0000-0000-0000-000000000002";

async fn create_ticket(user: &ApiClient) {
    user.post_json(
        "/tickets",
        json!({ "id": TICKET_ID, "subject": "Two phones", "body": "Can I?" }),
    )
    .await;
}

async fn get_ticket(user: &ApiClient) -> Value {
    user.get_json(&format!("/tickets/{TICKET_ID}")).await
}

async fn create_open_ticket(pool: PgPool) -> (StaffBrowser, ApiClient) {
    let app = TestApp::new(pool).await;
    let (staff, user) = (StaffBrowser::sign_in(&app).await, app.create_studio().await);
    create_ticket(&user).await;
    (staff, user)
}

async fn send_reply(staff: &StaffBrowser, body: &str) -> String {
    staff
        .submit(
            &format!("/staff/tickets/{TICKET_ID}"),
            &[("id", REPLY_ID), ("body", body)],
        )
        .await
        .text()
}

#[sqlx::test(migrations = false)]
async fn a_retried_ticket_has_one_message(pool: PgPool) {
    let (_, user) = create_open_ticket(pool).await;

    create_ticket(&user).await;

    assert_eq!(get_ticket(&user).await["messages"].as_array().unwrap().len(), 1);
}

#[sqlx::test(migrations = false)]
async fn a_staff_reply_answers_the_ticket(pool: PgPool) {
    let (staff, user) = create_open_ticket(pool).await;

    send_reply(&staff, "Yes.").await;

    let detail = get_ticket(&user).await;
    assert_eq!(detail["ticket"]["status"], "answered");
    assert_eq!(detail["messages"][1]["body"], "Yes.");
}

#[sqlx::test(migrations = false)]
async fn a_reply_submitted_twice_notifies_once(pool: PgPool) {
    let (staff, user) = create_open_ticket(pool).await;

    send_reply(&staff, "Yes.").await;
    send_reply(&staff, "Yes.").await;

    assert_eq!(user.get_json("/notifications/unread-count").await["count"], 1);
}

#[sqlx::test(migrations = false)]
async fn a_reply_that_is_too_long_is_shown_again(pool: PgPool) {
    let (staff, _) = create_open_ticket(pool).await;
    let body = "x".repeat(5_001);

    assert!(send_reply(&staff, &body).await.contains(&body));
}

#[sqlx::test(migrations = false)]
async fn a_users_message_reopens_a_closed_ticket(pool: PgPool) {
    let (staff, user) = create_open_ticket(pool).await;
    staff
        .submit(&format!("/staff/tickets/{TICKET_ID}/close"), &[])
        .await;
    assert_eq!(get_ticket(&user).await["ticket"]["status"], "closed");

    let message = json!({ "id": Uuid::new_v4(), "body": "One more thing" });
    user.post(&format!("/tickets/{TICKET_ID}/messages"))
        .json(&message)
        .await;

    assert_eq!(get_ticket(&user).await["ticket"]["status"], "open");
}

#[sqlx::test(migrations = false)]
async fn another_user_cannot_read_a_ticket(pool: PgPool) {
    let app = TestApp::new(pool).await;
    create_ticket(&app.create_studio().await).await;

    let response = app
        .create_studio()
        .await
        .get(&format!("/tickets/{TICKET_ID}"))
        .await;

    response.assert_error_code("not_found");
}
