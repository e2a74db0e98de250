use chrono::TimeDelta;
use sqlx::PgPool;

use super::{PHONE, receive_code, sign_in, verify_code};
use crate::harness::{ResponseExt, TestApp, get_id};

#[sqlx::test(migrations = false)]
async fn refuses_a_request_without_a_token(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.server.get("/me").await.assert_error_code("unauthenticated");
}

#[sqlx::test(migrations = false)]
async fn refuses_a_token_signed_with_another_key(pool: PgPool) {
    let app = TestApp::new(pool.clone()).await;
    let other_app = TestApp::with_configuration(pool, |settings, _| settings.secret_key.push('2')).await;
    let user = other_app.create_studio().await;

    app.server
        .get("/me")
        .authorization_bearer(user.token)
        .await
        .assert_error_code("unauthenticated");
}

#[sqlx::test(migrations = false)]
async fn token_expires_after_a_year(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_studio().await;

    app.advance_time(TimeDelta::days(365));

    user.get("/me").await.assert_error_code("unauthenticated");
}

#[sqlx::test(migrations = false)]
async fn sign_out_revokes_only_this_device(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let this_device = app.create_studio().await;
    let other_device = app.sign_in(this_device.id).await;

    this_device.post("/auth/sign-out").await.assert_status_success();

    this_device.get("/me").await.assert_error_code("unauthenticated");
    other_device.get("/me").await.assert_status_ok();
}

#[sqlx::test(migrations = false)]
async fn sign_out_others_keeps_only_this_device(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let this_device = app.create_studio().await;
    let other_device = app.sign_in(this_device.id).await;

    this_device
        .post("/auth/sign-out-others")
        .await
        .assert_status_success();

    this_device.get("/me").await.assert_status_ok();
    other_device.get("/me").await.assert_error_code("unauthenticated");
}

#[sqlx::test(migrations = false)]
async fn suspension_ends_access_at_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_studio().await;

    app.suspend_user(user.id).await;

    user.get("/me").await.assert_error_code("unauthenticated");
}

#[sqlx::test(migrations = false)]
async fn suspended_user_cannot_sign_in(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.suspend_user(get_id(&sign_in(&app, PHONE).await["user"]))
        .await;
    app.advance_time(TimeDelta::minutes(1));
    let code = receive_code(&app, PHONE).await;

    verify_code(&app, PHONE, &code)
        .await
        .assert_error_code("account_suspended");
}
