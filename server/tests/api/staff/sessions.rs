use axum::http::StatusCode;
use axum_test::TestResponse;
use chrono::TimeDelta;
use lamha_server::features::staff::accounts::{add_staff, remove_staff};
use sqlx::PgPool;
use uuid::Uuid;

use super::browser::{STAFF_EMAIL, StaffBrowser};
use crate::harness::{ResponseExt, TestApp};

fn assert_signed_out(response: TestResponse) {
    response.assert_header("location", "/staff/sign-in");
}

#[sqlx::test(migrations = false)]
async fn a_users_token_opens_no_staff_route(pool: PgPool) {
    let user = TestApp::new(pool).await.create_studio().await;
    let id = Uuid::nil();

    for section in ["verifications", "reports", "tickets", "users"] {
        assert_signed_out(user.get(&format!("/staff/{section}")).await);
        assert_signed_out(user.get(&format!("/staff/{section}/{id}")).await);
        assert_signed_out(user.post(&format!("/staff/{section}/{id}")).await);
    }
    assert_signed_out(user.get("/staff/audit").await);
    assert_signed_out(
        user.get(&format!("/staff/verifications/{id}/documents/{id}"))
            .await,
    );
    assert_signed_out(user.get(&format!("/staff/reports/{id}/images/0")).await);
    assert_signed_out(user.post(&format!("/staff/tickets/{id}/close")).await);
}

#[sqlx::test(migrations = false)]
async fn a_staff_cookie_opens_no_user_route(pool: PgPool) {
    let staff = StaffBrowser::sign_in(&TestApp::new(pool).await).await;

    staff.get("/me").await.assert_error_code("unauthenticated");
}

#[sqlx::test(migrations = false)]
async fn the_session_cookie_is_hidden_from_scripts(pool: PgPool) {
    let staff = StaffBrowser::sign_in(&TestApp::new(pool).await).await;

    assert_eq!(staff.cookie.http_only(), Some(true));
}

#[sqlx::test(migrations = false)]
async fn an_unknown_address_gets_the_same_page_and_no_code(pool: PgPool) {
    let app = TestApp::new(pool).await;
    add_staff(&app.pool, STAFF_EMAIL, "Sana").await.unwrap();
    let request_code = async |email| {
        app.server
            .post("/staff/sign-in")
            .form(&[("email", email)])
            .await
            .text()
    };

    let unknown_page = request_code("nobody@example.com").await;

    assert_eq!(
        unknown_page.replace("nobody@example.com", STAFF_EMAIL),
        request_code(STAFF_EMAIL).await
    );
    assert_eq!(app.fakes.find_last_code("nobody@example.com"), None);
}

#[sqlx::test(migrations = false)]
async fn a_wrong_code_shows_an_error(pool: PgPool) {
    let app = TestApp::new(pool).await;
    add_staff(&app.pool, STAFF_EMAIL, "Sana").await.unwrap();

    let response = app
        .server
        .post("/staff/sign-in/code")
        .form(&[("email", STAFF_EMAIL), ("code", "000000")])
        .await;

    response.assert_text_contains("Wrong or expired code.");
}

#[sqlx::test(migrations = false)]
async fn refuses_a_form_without_the_csrf_token(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (staff, user) = (StaffBrowser::sign_in(&app).await, app.create_studio().await);

    let request = app
        .server
        .post(&format!("/staff/users/{}", user.id))
        .add_cookie(staff.cookie);

    request
        .form(&[("action", "suspend")])
        .await
        .assert_status(StatusCode::FORBIDDEN);
    user.get("/me").await.assert_status_ok();
}

#[sqlx::test(migrations = false)]
async fn signing_out_ends_the_session(pool: PgPool) {
    let staff = StaffBrowser::sign_in(&TestApp::new(pool).await).await;

    staff.submit("/staff/sign-out", &[]).await;

    assert_signed_out(staff.get("/staff/users").await);
}

#[sqlx::test(migrations = false)]
async fn a_session_expires_after_twelve_hours(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let staff = StaffBrowser::sign_in(&app).await;

    app.advance_time(TimeDelta::hours(12));

    assert_signed_out(staff.get("/staff/users").await);
}

#[sqlx::test(migrations = false)]
async fn removing_an_account_ends_its_sessions(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let staff = StaffBrowser::sign_in(&app).await;

    remove_staff(&app.pool, STAFF_EMAIL).await.unwrap();

    assert_signed_out(staff.get("/staff/users").await);
}
