use serde_json::json;
use sqlx::PgPool;

use super::browser::StaffBrowser;
use crate::harness::{ResponseExt, TestApp};

#[sqlx::test(migrations = false)]
async fn finds_a_user_by_a_national_phone_number(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (staff, user) = (StaffBrowser::sign_in(&app).await, app.create_studio().await);
    let statement = sqlx::query("UPDATE users SET phone = '+923012345678' WHERE id = $1");
    statement.bind(user.id).execute(&app.pool).await.unwrap();

    let path = staff.find_first_row("/staff/users?text=0301+2345678").await;

    assert_eq!(path, format!("/staff/users/{}", user.id));
}

#[sqlx::test(migrations = false)]
async fn markup_in_a_name_stays_text(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let staff = StaffBrowser::sign_in(&app).await;
    let user = app
        .create_user(json!({ "role": "studio", "name": "<b>Noor</b>", "cityId": "pk-lahore" }))
        .await;

    let html = staff.get(&format!("/staff/users/{}", user.id)).await.text();

    assert!(html.contains("&#60;b&#62;Noor"));
}

#[sqlx::test(migrations = false)]
async fn suspension_ends_access_at_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (staff, user) = (StaffBrowser::sign_in(&app).await, app.create_studio().await);

    staff
        .submit(&format!("/staff/users/{}", user.id), &[("action", "suspend")])
        .await;

    user.get("/me").await.assert_error_code("unauthenticated");
}

#[sqlx::test(migrations = false)]
async fn a_reinstated_user_can_sign_in_again(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (staff, user) = (StaffBrowser::sign_in(&app).await, app.create_studio().await);
    app.suspend_user(user.id).await;

    staff
        .submit(&format!("/staff/users/{}", user.id), &[("action", "reinstate")])
        .await;

    app.sign_in(user.id).await.get("/me").await.assert_status_ok();
}

#[sqlx::test(migrations = false)]
async fn revokes_a_granted_badge(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (staff, user) = (StaffBrowser::sign_in(&app).await, app.create_studio().await);
    let path = format!("/staff/users/{}", user.id);
    staff
        .submit(&path, &[("action", "grant_badge"), ("kind", "studio")])
        .await;
    assert_eq!(user.get_json("/me").await["hasStudioBadge"], true);

    staff
        .submit(&path, &[("action", "revoke_badge"), ("kind", "studio")])
        .await;

    assert_eq!(user.get_json("/me").await["hasStudioBadge"], false);
}

#[sqlx::test(migrations = false)]
async fn the_audit_log_lists_a_suspension(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (staff, user) = (StaffBrowser::sign_in(&app).await, app.create_studio().await);

    staff
        .submit(&format!("/staff/users/{}", user.id), &[("action", "suspend")])
        .await;

    staff
        .get("/staff/audit")
        .await
        .assert_text_contains("Suspended user");
}
