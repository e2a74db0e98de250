use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::fixture::{Fixture, PHONE};
use crate::{harness::ResponseExt, sync::device::download_records};

#[sqlx::test(migrations = false)]
async fn shows_a_confirmed_request_with_its_phone(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    fixture.send_confirmed_request().await;

    assert_eq!(fixture.list_inbox().await[0]["phone"], PHONE);
}

#[sqlx::test(migrations = false)]
async fn counts_new_requests_until_their_date_passes(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.send_confirmed_request().await;
    assert_eq!(
        fixture.studio.get_json("/booking-requests/new-count").await,
        json!({ "count": 1 })
    );

    fixture.app.set_time("2027-03-10T19:00:00Z");

    assert_eq!(
        fixture.studio.get_json("/booking-requests/new-count").await,
        json!({ "count": 0 })
    );
}

#[sqlx::test(migrations = false)]
async fn creates_one_client_and_booking_when_accepted_twice(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.send_confirmed_request().await;

    let (first, second) = tokio::join!(fixture.accept(false), fixture.accept(false));

    first.assert_status_success();
    second.assert_status_success();
    assert_eq!(download_records(&fixture.studio, "client").await.len(), 1);
    assert_eq!(download_records(&fixture.studio, "booking").await.len(), 1);
}

#[sqlx::test(migrations = false)]
async fn warns_of_a_clash_until_saved_anyway(pool: PgPool) {
    let mut fixture = Fixture::new(pool).await;
    fixture.send_confirmed_request().await;
    fixture.accept(false).await.assert_status_success();
    fixture.request_id = Uuid::new_v4();
    fixture.submit_request(&[]).await.assert_status_see_other();

    fixture.accept(false).await.assert_error_code("booking_clash");
    fixture.accept(true).await.assert_status_success();
}

#[sqlx::test(migrations = false)]
async fn refuses_to_accept_a_declined_request(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.send_confirmed_request().await;
    fixture.decline("").await.assert_status_success();

    fixture
        .accept(false)
        .await
        .assert_error_code("booking_request_answered");
}

#[sqlx::test(migrations = false)]
async fn refuses_to_accept_a_past_date(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.send_confirmed_request().await;
    fixture.app.set_time("2027-03-10T19:00:00Z");

    fixture
        .accept(false)
        .await
        .assert_error_code("booking_request_past");
}

#[sqlx::test(migrations = false)]
async fn texts_the_answer_to_the_client(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.send_confirmed_request().await;

    fixture.accept(false).await;

    tokio::task::yield_now().await;
    let message = fixture.app.fakes.messages.list().pop().unwrap();
    assert!(
        message.text.contains("confirmed your booking for 10 March 2027"),
        "{}",
        message.text
    );
}

#[sqlx::test(migrations = false)]
async fn hides_a_request_from_other_users(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.send_confirmed_request().await;
    let stranger = fixture.app.create_studio().await;

    stranger
        .get(&format!("/booking-requests/{}", fixture.request_id))
        .await
        .assert_status_not_found();
}
