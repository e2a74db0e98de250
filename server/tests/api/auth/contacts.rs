use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::{PHONE, receive_code, sign_in};
use crate::harness::{ApiClient, ResponseExt, TestApp, get_id};

async fn add_phone(app: &TestApp, user: &ApiClient) -> TestResponse {
    user.post_json("/me/contacts/request", json!({ "identifier": PHONE }))
        .await;
    let code = app.fakes.find_last_code(PHONE);
    user.post("/me/contacts/verify")
        .json(&json!({ "identifier": PHONE, "code": code }))
        .await
}

#[sqlx::test(migrations = false)]
async fn adds_a_phone_beside_the_email(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_studio().await;

    let account: Value = add_phone(&app, &user).await.json();

    assert_eq!(account["phone"], PHONE);
    assert!(account["email"].is_string());
}

#[sqlx::test(migrations = false)]
async fn added_phone_signs_in_to_the_same_account(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_studio().await;
    add_phone(&app, &user).await;

    assert_eq!(get_id(&sign_in(&app, PHONE).await["user"]), user.id);
}

#[sqlx::test(migrations = false)]
async fn refuses_a_phone_of_another_account(pool: PgPool) {
    let app = TestApp::new(pool).await;
    sign_in(&app, PHONE).await;
    let user = app.create_studio().await;

    add_phone(&app, &user)
        .await
        .assert_error_code("identifier_in_use");
}

#[sqlx::test(migrations = false)]
async fn refuses_a_code_issued_for_another_purpose(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_studio().await;
    let sign_in_code = receive_code(&app, PHONE).await;

    let response = user
        .post("/me/contacts/verify")
        .json(&json!({ "identifier": PHONE, "code": sign_in_code }))
        .await;

    response.assert_error_code("wrong_or_expired_code");
}
