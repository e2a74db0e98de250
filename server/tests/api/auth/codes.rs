use chrono::TimeDelta;
use futures_util::future::join_all;
use lamha_server::domain::normalize_phone;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::{PHONE, receive_code, request_code, sign_in, verify_code};
use crate::harness::{ResponseExt, TestApp, run_vectors};

const RESEND_DELAY: TimeDelta = TimeDelta::seconds(30);

async fn fail_attempts(app: &TestApp, attempt_count: usize) {
    for _ in 0..attempt_count {
        verify_code(app, PHONE, "wrong")
            .await
            .assert_error_code("wrong_or_expired_code");
    }
}

#[test]
fn matches_phone_numbers_vectors() {
    run_vectors("phone-numbers.json", |case| {
        let country = serde_json::from_value(case["country"].clone()).unwrap();
        json!(normalize_phone(case["input"].as_str().unwrap(), country))
    });
}

#[sqlx::test(migrations = false)]
async fn first_sign_in_creates_an_account_without_a_role(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let session = sign_in(&app, PHONE).await;

    assert_eq!(session["user"]["phone"], PHONE);
    assert_eq!(session["user"]["role"], Value::Null);
}

#[sqlx::test(migrations = false)]
async fn second_sign_in_returns_the_same_account(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let first_session = sign_in(&app, PHONE).await;
    app.advance_time(RESEND_DELAY);

    let second_session = sign_in(&app, PHONE).await;

    assert_eq!(second_session["user"]["id"], first_session["user"]["id"]);
}

#[sqlx::test(migrations = false)]
async fn normalises_the_identifier(pool: PgPool) {
    let app = TestApp::new(pool).await;

    for (input, expected) in [
        ("0301 2345678", PHONE),
        (" Noor@Example.COM ", "noor@example.com"),
    ] {
        let receipt: Value = request_code(&app, input).await.json();
        assert_eq!(
            receipt,
            json!({ "identifier": expected, "resendAfterSeconds": 30 })
        );
    }
}

#[sqlx::test(migrations = false)]
async fn refuses_a_malformed_identifier(pool: PgPool) {
    let app = TestApp::new(pool).await;

    for input in [
        "",
        "0301",
        "noor@",
        "noor@example",
        "a@example.com\r\nBcc: b@example.com",
    ] {
        request_code(&app, input)
            .await
            .assert_field_error("identifier", "invalid");
    }
}

#[sqlx::test(migrations = false)]
async fn accepts_a_code_in_devanagari_digits(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let code = receive_code(&app, PHONE).await;
    let devanagari_code: String = code
        .bytes()
        .filter_map(|digit| "०१२३४५६७८९".chars().nth(usize::from(digit - b'0')))
        .collect();

    verify_code(&app, PHONE, &devanagari_code)
        .await
        .assert_status_ok();
}

#[sqlx::test(migrations = false)]
async fn code_works_once_under_concurrent_requests(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let code = receive_code(&app, PHONE).await;

    let responses = join_all((0..4).map(|_| verify_code(&app, PHONE, &code))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status_code().is_success())
            .count(),
        1
    );
}

#[sqlx::test(migrations = false)]
async fn code_expires_after_ten_minutes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let code = receive_code(&app, PHONE).await;

    app.advance_time(TimeDelta::minutes(10));

    verify_code(&app, PHONE, &code)
        .await
        .assert_error_code("wrong_or_expired_code");
}

#[sqlx::test(migrations = false)]
async fn accepts_the_fifth_attempt(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let code = receive_code(&app, PHONE).await;
    fail_attempts(&app, 4).await;

    verify_code(&app, PHONE, &code).await.assert_status_ok();
}

#[sqlx::test(migrations = false)]
async fn refuses_the_sixth_attempt(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let code = receive_code(&app, PHONE).await;
    fail_attempts(&app, 5).await;

    verify_code(&app, PHONE, &code)
        .await
        .assert_error_code("wrong_or_expired_code");
}

#[sqlx::test(migrations = false)]
async fn new_code_replaces_the_previous_one(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let previous_code = receive_code(&app, PHONE).await;
    app.advance_time(RESEND_DELAY);
    receive_code(&app, PHONE).await;

    verify_code(&app, PHONE, &previous_code)
        .await
        .assert_error_code("wrong_or_expired_code");
}

#[sqlx::test(migrations = false)]
async fn refuses_a_resend_within_thirty_seconds(pool: PgPool) {
    let app = TestApp::new(pool).await;
    receive_code(&app, PHONE).await;
    app.advance_time(TimeDelta::seconds(20));

    let body = request_code(&app, PHONE).await.assert_error_code("rate_limited");

    assert_eq!(body["details"]["retryAfterSeconds"], 10);
}

#[sqlx::test(migrations = false)]
async fn refuses_the_sixth_code_in_an_hour(pool: PgPool) {
    let app = TestApp::new(pool).await;
    for _ in 0..5 {
        receive_code(&app, PHONE).await;
        app.advance_time(RESEND_DELAY);
    }

    request_code(&app, PHONE).await.assert_error_code("rate_limited");
}

#[sqlx::test(migrations = false)]
async fn limits_requests_per_address(pool: PgPool) {
    let app = TestApp::with_configuration(pool, |settings, _| settings.code_requests_per_address = 1).await;
    receive_code(&app, "first@example.com").await;

    request_code(&app, "second@example.com")
        .await
        .assert_error_code("rate_limited");
}

#[sqlx::test(migrations = false)]
async fn scheduler_deletes_expired_codes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    receive_code(&app, "expired@example.com").await;
    app.advance_time(TimeDelta::minutes(10));
    receive_code(&app, PHONE).await;

    app.run_scheduled_tasks().await;

    let query = sqlx::query_scalar::<_, String>("SELECT identifier FROM one_time_codes");
    assert_eq!(query.fetch_all(&app.pool).await.unwrap(), [PHONE]);
}
