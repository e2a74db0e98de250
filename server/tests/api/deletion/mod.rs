//! What a deletion leaves in the database is tested in tests/account_erasure.rs.

use axum::http::StatusCode;
use axum_test::TestResponse;
use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::{
    harness::{ApiClient, ResponseExt, TestApp},
    quotations::fixture::Fixture,
};

async fn get_email(user: &ApiClient) -> String {
    user.get_json("/me").await["email"].as_str().unwrap().to_owned()
}

async fn delete_account(app: &TestApp, user: &ApiClient) {
    let email = get_email(user).await;
    user.post_json("/me/deletion/request", json!({ "identifier": email }))
        .await;
    let code = app.fakes.find_last_code(&email).unwrap();
    user.post_json(
        "/me/deletion/confirm",
        json!({ "identifier": email, "code": code }),
    )
    .await;
}

/// Inserts a booking for 20 March, in which the other party is crew or a client.
async fn insert_booking(app: &TestApp, owner_id: Uuid, crew_id: Option<Uuid>, client_id: Option<Uuid>) {
    let query = sqlx::query(
        "INSERT INTO bookings (id, owner_id, crew_id, client_user_id, source, event_id, title, event_name,
                               event_date, time_zone, starts_at, ends_at, currency, created_at)
         VALUES (gen_random_uuid(), $1, $2, $3, CASE WHEN $2 IS NULL THEN 'client' ELSE 'hire' END,
                 gen_random_uuid(), 'Wedding', 'Mehndi', '2027-03-20', 'UTC', '2027-03-20Z', '2027-03-21Z', 'PKR', now())",
    );
    query
        .bind(owner_id)
        .bind(crew_id)
        .bind(client_id)
        .execute(&app.pool)
        .await
        .unwrap();
}

async fn post_page(app: &TestApp, path: &str, identifier: &str, code: &str) -> TestResponse {
    app.server
        .post(path)
        .form(&[("identifier", identifier), ("code", code)])
        .await
}

#[sqlx::test(migrations = false)]
async fn signs_out_every_device(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let studio = app.create_studio().await;
    let second_device = app.sign_in(studio.id).await;

    delete_account(&app, &studio).await;

    second_device
        .get("/me")
        .await
        .assert_error_code("unauthenticated");
}

#[sqlx::test(migrations = false)]
async fn refuses_a_sign_in_code(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let studio = app.create_studio().await;
    let email = get_email(&studio).await;
    studio
        .post_json("/auth/request", json!({ "identifier": email }))
        .await;

    let body = json!({ "identifier": email, "code": app.fakes.find_last_code(&email).unwrap() });
    let response = studio.post("/me/deletion/confirm").json(&body).await;

    response.assert_error_code("wrong_or_expired_code");
}

#[sqlx::test(migrations = false)]
async fn refuses_the_identifier_of_another_account(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let body = json!({ "identifier": get_email(&app.create_freelancer().await).await });

    let response = app
        .create_studio()
        .await
        .post("/me/deletion/request")
        .json(&body)
        .await;

    response.assert_field_error("identifier", "invalid");
}

#[sqlx::test(migrations = false)]
async fn notifies_crew_of_a_cancelled_booking_without_the_name(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (studio, crew) = (app.create_studio().await, app.create_freelancer().await);
    insert_booking(&app, studio.id, Some(crew.id), None).await;

    delete_account(&app, &studio).await;

    let notifications = crew.get_json("/notifications").await;
    let body = notifications["items"][0]["body"].as_str().unwrap();
    assert!(
        body.contains("A deleted account") && body.contains("Mehndi"),
        "{body}"
    );
}

#[sqlx::test(migrations = false)]
async fn mails_a_client_about_a_cancelled_booking(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (studio, client) = (app.create_studio().await, app.create_freelancer().await);
    insert_booking(&app, studio.id, None, Some(client.id)).await;

    delete_account(&app, &studio).await;

    let message = app.fakes.messages.list().pop().unwrap();
    assert_eq!(message.recipient, get_email(&client).await);
    assert!(
        message.text.contains("20 March 2027 is cancelled"),
        "{}",
        message.text
    );
}

#[sqlx::test(migrations = false)]
async fn revokes_the_link_of_an_unanswered_quotation(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;

    delete_account(&fixture.app, &fixture.studio).await;

    fixture.open_page().await.assert_status(StatusCode::GONE);
}

#[sqlx::test(migrations = false)]
async fn keeps_an_accepted_quotation_for_90_days(pool: PgPool) {
    let fixture = Fixture::with_accepted(pool, json!({})).await;
    delete_account(&fixture.app, &fixture.studio).await;

    for (day_count, expected_status) in [(89, StatusCode::OK), (1, StatusCode::GONE)] {
        fixture.app.advance_time(TimeDelta::days(day_count));
        fixture.app.run_scheduled_tasks().await;

        fixture.open_page().await.assert_status(expected_status);
    }
}

#[sqlx::test(migrations = false)]
async fn deletes_an_account_from_the_web_page(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let studio = app.create_studio().await;
    let email = get_email(&studio).await;
    post_page(&app, "/delete-account", &email, "").await;

    let code = app.fakes.find_last_code(&email).unwrap();
    let response = post_page(&app, "/delete-account/confirm", &email, &code).await;

    response.assert_text_contains("Your account is deleted");
    studio.get("/me").await.assert_error_code("unauthenticated");
}

#[sqlx::test(migrations = false)]
async fn keeps_the_account_after_a_wrong_code_on_the_web_page(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let studio = app.create_studio().await;
    let email = get_email(&studio).await;
    post_page(&app, "/delete-account", &email, "").await;

    let response = post_page(&app, "/delete-account/confirm", &email, "0").await;

    response.assert_text_contains("Wrong or expired code");
    studio.get("/me").await.assert_status_ok();
}

#[sqlx::test(migrations = false)]
async fn answers_an_unknown_address_like_a_known_one(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (known, unknown) = (get_email(&app.create_studio().await).await, "nobody@example.com");

    let known_page = post_page(&app, "/delete-account", &known, "").await.text();
    let unknown_page = post_page(&app, "/delete-account", unknown, "").await.text();

    assert_eq!(known_page.replace(&known, unknown), unknown_page);
}
