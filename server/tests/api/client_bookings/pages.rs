use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::fixture::{Fixture, PHONE};

/// Returns the suffix of the accepted booking's page.
async fn book_studio(fixture: &Fixture) -> String {
    fixture.send_confirmed_request().await;
    fixture.accept(false).await.assert_status_success();
    format!("/me/{}", fixture.request_id)
}

#[sqlx::test(migrations = false)]
async fn shows_a_package_with_its_markup_as_text(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let package = json!({ "title": "<i>Gold</i>", "price": 150_000, "items": [] });
    fixture
        .studio
        .put_json(&format!("/me/packages/{}", Uuid::new_v4()), package)
        .await;

    let html = fixture.open_page("").await.text();

    assert!(html.contains("Rs 1,50,000") && !html.contains("<i>"), "{html}");
}

#[sqlx::test(migrations = false)]
async fn hides_the_profile_of_a_suspended_user(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    fixture.app.suspend_user(fixture.studio.id).await;

    fixture.open_page("").await.assert_status_not_found();
}

#[sqlx::test(migrations = false)]
async fn stores_no_request_with_a_wrong_code(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.submit_request(&[]).await;

    let response = fixture
        .submit_request(&[("action", "confirm"), ("code", "0")])
        .await;

    response.assert_text_contains("Wrong or expired code.");
    assert!(fixture.list_inbox().await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn refuses_a_past_date_and_keeps_the_input(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    let response = fixture
        .submit_request(&[("event.date", "2027-02-28"), ("message", "About 300 guests")])
        .await;

    response.assert_text_contains("Choose today or a later date.");
    response.assert_text_contains("About 300 guests");
}

#[sqlx::test(migrations = false)]
async fn refuses_a_form_with_another_csrf_token(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.send_confirmed_request().await;

    fixture
        .submit_request(&[("csrf", &"0".repeat(64))])
        .await
        .assert_status_forbidden();
}

#[sqlx::test(migrations = false)]
async fn stores_a_resubmitted_request_once(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.send_confirmed_request().await;

    fixture.submit_request(&[]).await.assert_status_see_other();

    assert_eq!(fixture.list_inbox().await.len(), 1);
}

#[sqlx::test(migrations = false)]
async fn shows_the_reply_after_signing_in_on_another_browser(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.send_confirmed_request().await;
    fixture.decline("We are away that week.").await;
    fixture.clear_cookies();
    fixture.app.set_time("2027-03-02T06:00:00Z");

    fixture
        .submit_form("/sign-in", &[("action", "send"), ("identifier", PHONE)])
        .await;
    let code = fixture.app.fakes.find_last_code(PHONE).unwrap();
    fixture
        .submit_form(
            "/sign-in",
            &[("action", "confirm"), ("identifier", PHONE), ("code", &code)],
        )
        .await;

    fixture
        .open_page("/me")
        .await
        .assert_text_contains("We are away that week.");
}

#[sqlx::test(migrations = false)]
async fn asks_for_a_code_after_sign_out(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.send_confirmed_request().await;

    fixture.submit_form("/sign-out", &[]).await;

    assert!(
        fixture
            .open_page("/me")
            .await
            .header("location")
            .to_str()
            .unwrap()
            .contains("/sign-in")
    );
}

#[sqlx::test(migrations = false)]
async fn lists_an_agreement_once_it_is_sent(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    book_studio(&fixture).await;
    let client_id = fixture.list_inbox().await[0]["clientId"].take();
    let path = format!("/agreements/{}", Uuid::new_v4());
    let input = json!({ "clientId": client_id, "language": "en", "title": "Mehndi terms", "templateBody": "Terms", "fieldValues": {} });
    fixture.studio.put_json(&path, input).await;
    assert!(!fixture.open_page("/me").await.text().contains("Mehndi terms"));

    fixture.studio.post_json(&format!("{path}/link"), json!({})).await;

    fixture
        .open_page("/me")
        .await
        .assert_text_contains("Mehndi terms");
}

#[sqlx::test(migrations = false)]
async fn publishes_the_review_of_a_completed_booking(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let booking_page = book_studio(&fixture).await;
    fixture.app.set_time("2027-03-14T06:00:00Z");
    fixture.app.run_scheduled_tasks().await;

    fixture
        .submit_form(&booking_page, &[("stars", "5"), ("text", "Lovely photos")])
        .await
        .assert_status_see_other();

    fixture.open_page("").await.assert_text_contains("Lovely photos");
}

#[sqlx::test(migrations = false)]
async fn refuses_a_review_before_completion(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let booking_page = book_studio(&fixture).await;

    let response = fixture.submit_form(&booking_page, &[("stars", "5")]).await;

    response.assert_text_contains("once the booking is completed");
}

#[sqlx::test(migrations = false)]
async fn lets_the_client_cancel_with_a_reason(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let booking_page = book_studio(&fixture).await;

    fixture
        .submit_form(&booking_page, &[("action", "cancel"), ("reason", "Postponed")])
        .await;

    assert_eq!(fixture.list_inbox().await[0]["bookingStatus"], "cancelled");
}

#[sqlx::test(migrations = false)]
async fn hides_a_booking_from_other_visitors(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let booking_page = book_studio(&fixture).await;
    fixture.clear_cookies();

    fixture
        .submit_form(&booking_page, &[("action", "cancel"), ("reason", "No")])
        .await
        .assert_status_not_found();
}
