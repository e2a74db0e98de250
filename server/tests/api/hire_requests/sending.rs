use serde_json::json;
use sqlx::PgPool;

use super::{PATH, Parties};
use crate::{
    bookings::{build_event, list_values},
    harness::{ResponseExt, TestApp},
};

#[sqlx::test(migrations = false)]
async fn lists_a_request_as_sent_and_as_received(pool: PgPool) {
    let parties = Parties::new(&TestApp::new(pool).await).await;
    parties.send_request().await;

    for (user, direction, expected_count) in [
        (&parties.studio, "sent", 1),
        (&parties.studio, "received", 0),
        (&parties.crew, "sent", 0),
        (&parties.crew, "received", 1),
    ] {
        let page = user.get_json(&format!("{PATH}?direction={direction}")).await;
        assert_eq!(list_values(&page, "/id").len(), expected_count, "{direction}");
    }
}

#[sqlx::test(migrations = false)]
async fn notifies_the_recipient_once_despite_a_retry(pool: PgPool) {
    let parties = Parties::new(&TestApp::new(pool).await).await;
    let body = parties.build_request();

    parties.send(body.clone()).await;
    parties.send(body.clone()).await;

    let notifications = parties.crew.get_json("/notifications").await;
    assert_eq!(
        list_values(&notifications, "/body"),
        ["Mehndi on 5 April, for Rs 18,000."]
    );
    assert_eq!(
        notifications["items"][0]["target"],
        json!({ "type": "hireRequest", "id": body["id"] })
    );
}

#[sqlx::test(migrations = false)]
async fn refuses_a_second_unanswered_request_for_one_event(pool: PgPool) {
    let parties = Parties::new(&TestApp::new(pool).await).await;
    parties.send_request().await;

    let response = parties.studio.post(PATH).json(&parties.build_request()).await;

    response.assert_error_code("hire_request_duplicate");
}

#[sqlx::test(migrations = false)]
async fn refuses_a_request_to_oneself(pool: PgPool) {
    let parties = Parties::new(&TestApp::new(pool).await).await;

    parties
        .crew
        .post(PATH)
        .json(&parties.build_request())
        .await
        .assert_error_code("hire_self");
}

#[sqlx::test(migrations = false)]
async fn refuses_an_event_that_has_ended(pool: PgPool) {
    let parties = Parties::new(&TestApp::new(pool).await).await;
    for event in [
        build_event("2027-02-28", "18:00", "22:00"),
        build_event("2027-03-01", "08:00", "10:00"),
    ] {
        let mut body = parties.build_request();
        body["event"] = event;

        parties
            .studio
            .post(PATH)
            .json(&body)
            .await
            .assert_field_error("event.date", "past_date");
    }
}

#[sqlx::test(migrations = false)]
async fn refuses_a_blocked_sender(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let parties = Parties::new(&app).await;
    app.block_user(parties.crew.id, parties.studio.id).await;

    parties
        .studio
        .post(PATH)
        .json(&parties.build_request())
        .await
        .assert_error_code("not_found");
}

#[sqlx::test(migrations = false)]
async fn stops_counting_a_request_from_a_sender_who_is_then_blocked(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let parties = Parties::new(&app).await;
    let count_path = format!("{PATH}/unanswered-count");
    parties.send_request().await;
    assert_eq!(parties.crew.get_json(&count_path).await["count"], 1);

    app.block_user(parties.crew.id, parties.studio.id).await;

    assert_eq!(parties.crew.get_json(&count_path).await["count"], 0);
}

#[sqlx::test(migrations = false)]
async fn hides_a_request_from_other_users(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let path = Parties::new(&app).await.send_request().await;

    app.create_studio()
        .await
        .get(&path)
        .await
        .assert_error_code("not_found");
}
