use serde_json::{Value, json};
use sqlx::PgPool;

use super::{EVENT_DATE, Parties};
use crate::{
    bookings::{add_booking, build_event, list_bookings, list_notification_kinds},
    harness::{ResponseExt, TestApp},
};

const LAST_MINUTE_OF_EVENT_DATE: &str = "2027-04-05T18:59:00Z";
const MIDNIGHT_AFTER_EVENT_DATE: &str = "2027-04-05T19:00:00Z";

#[sqlx::test(migrations = false)]
async fn acceptance_books_both_calendars_at_the_offered_fee(pool: PgPool) {
    let parties = Parties::new(&TestApp::new(pool).await).await;

    parties.create_booking().await;

    for user in [&parties.studio, &parties.crew] {
        assert_eq!(list_bookings(user).await[0]["fee"], 18_000);
    }
}

#[sqlx::test(migrations = false)]
async fn concurrent_acceptances_create_one_booking(pool: PgPool) {
    let parties = Parties::new(&TestApp::new(pool).await).await;
    let path = parties.send_request().await;

    let (first, second) = tokio::join!(parties.accept(&path, true), parties.accept(&path, true));

    assert_eq!(first.json::<Value>(), second.json::<Value>());
    assert_eq!(list_bookings(&parties.crew).await.len(), 1);
}

#[sqlx::test(migrations = false)]
async fn warns_of_a_clash_until_saved_anyway(pool: PgPool) {
    let parties = Parties::new(&TestApp::new(pool).await).await;
    add_booking(&parties.crew, build_event(EVENT_DATE, "14:00", "20:00")).await;
    let path = parties.send_request().await;

    parties
        .accept(&path, false)
        .await
        .assert_error_code("booking_clash");
    parties.accept(&path, true).await.assert_status_success();
}

#[sqlx::test(migrations = false)]
async fn notifies_the_other_side_of_each_answer(pool: PgPool) {
    let app = TestApp::new(pool).await;
    for (action, expected_kind) in [
        ("accept", "hire_requests.accepted"),
        ("decline", "hire_requests.declined"),
        ("cancel", "hire_requests.cancelled"),
    ] {
        let parties = Parties::new(&app).await;
        let path = parties.send_request().await;
        let (actor, other_side) = if action == "cancel" {
            (&parties.studio, &parties.crew)
        } else {
            (&parties.crew, &parties.studio)
        };

        actor
            .post_json(&format!("{path}/{action}"), json!({ "saveAnyway": false }))
            .await;

        assert!(
            list_notification_kinds(other_side)
                .await
                .contains(&json!(expected_kind)),
            "{action}"
        );
    }
}

#[sqlx::test(migrations = false)]
async fn refuses_the_other_sides_actions(pool: PgPool) {
    let parties = Parties::new(&TestApp::new(pool).await).await;
    let path = parties.send_request().await;

    for (user, action) in [
        (&parties.studio, "accept"),
        (&parties.studio, "decline"),
        (&parties.crew, "cancel"),
    ] {
        let response = user
            .post(&format!("{path}/{action}"))
            .json(&json!({ "saveAnyway": true }))
            .await;
        response.assert_error_code("forbidden");
    }
}

#[sqlx::test(migrations = false)]
async fn refuses_to_accept_a_cancelled_request(pool: PgPool) {
    let parties = Parties::new(&TestApp::new(pool).await).await;
    let path = parties.send_request().await;
    parties
        .studio
        .post_json(&format!("{path}/cancel"), Value::Null)
        .await;

    parties
        .accept(&path, false)
        .await
        .assert_error_code("hire_request_closed");
}

#[sqlx::test(migrations = false)]
async fn expires_at_local_midnight_before_the_scheduler_runs(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let parties = Parties::new(&app).await;
    let path = parties.send_request().await;

    app.set_time(LAST_MINUTE_OF_EVENT_DATE);
    assert_eq!(parties.crew.get_json(&path).await["status"], "sent");

    app.set_time(MIDNIGHT_AFTER_EVENT_DATE);
    parties
        .accept(&path, false)
        .await
        .assert_error_code("hire_request_expired");
}

#[sqlx::test(migrations = false)]
async fn tells_the_sender_of_the_expiry_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let parties = Parties::new(&app).await;
    parties.send_request().await;
    app.set_time(MIDNIGHT_AFTER_EVENT_DATE);

    app.run_scheduled_tasks().await;
    app.run_scheduled_tasks().await;

    assert_eq!(
        list_notification_kinds(&parties.studio).await,
        ["hire_requests.expired"]
    );
}
