use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::browser::StaffBrowser;
use crate::harness::{ApiClient, ResponseExt, TestApp};

struct ReportedProfile {
    app: TestApp,
    staff: StaffBrowser,
    author: ApiClient,
    report_path: String,
}

async fn report_target(app: &TestApp, target_type: &str, target_id: Uuid) {
    let body = json!({ "targetType": target_type, "targetId": target_id, "reason": "scam", "details": "" });
    app.create_freelancer()
        .await
        .post("/reports")
        .json(&body)
        .await
        .assert_status_success();
}

async fn report_profile(pool: PgPool) -> ReportedProfile {
    let app = TestApp::new(pool).await;
    let profile = json!({ "role": "studio", "name": "Noor", "cityId": "pk-lahore", "bio": "Pay me first" });
    let (staff, author) = (StaffBrowser::sign_in(&app).await, app.create_user(profile).await);
    report_target(&app, "profile", author.id).await;
    let report_path = staff.find_first_row("/staff/reports").await;
    ReportedProfile {
        app,
        staff,
        author,
        report_path,
    }
}

#[sqlx::test(migrations = false)]
async fn dismissal_keeps_the_content(pool: PgPool) {
    let ReportedProfile {
        staff,
        author,
        report_path,
        ..
    } = report_profile(pool).await;

    staff.submit(&report_path, &[("decision", "dismiss")]).await;

    assert_eq!(
        staff.find_first_row("/staff/reports?status=dismissed").await,
        report_path
    );
    assert_eq!(author.get_json("/me").await["bio"], "Pay me first");
}

#[sqlx::test(migrations = false)]
async fn removal_clears_the_profile_and_keeps_the_copy(pool: PgPool) {
    let ReportedProfile {
        staff,
        author,
        report_path,
        ..
    } = report_profile(pool).await;

    staff.submit(&report_path, &[("decision", "remove")]).await;

    assert_eq!(author.get_json("/me").await["bio"], "");
    staff.get(&report_path).await.assert_text_contains("Pay me first");
}

#[sqlx::test(migrations = false)]
async fn removal_closes_every_report_of_the_content(pool: PgPool) {
    let ReportedProfile {
        app,
        staff,
        author,
        report_path,
    } = report_profile(pool).await;
    report_target(&app, "profile", author.id).await;

    staff.submit(&report_path, &[("decision", "remove")]).await;

    staff
        .get("/staff/reports")
        .await
        .assert_text_contains("No reports have this status.");
}

#[sqlx::test(migrations = false)]
async fn suspension_signs_the_author_out(pool: PgPool) {
    let ReportedProfile {
        staff,
        author,
        report_path,
        ..
    } = report_profile(pool).await;

    staff.submit(&report_path, &[("decision", "suspend")]).await;

    author.get("/me").await.assert_error_code("unauthenticated");
}

#[sqlx::test(migrations = false)]
async fn a_decided_report_ignores_a_second_decision(pool: PgPool) {
    let ReportedProfile {
        staff,
        author,
        report_path,
        ..
    } = report_profile(pool).await;
    staff.submit(&report_path, &[("decision", "dismiss")]).await;

    staff.submit(&report_path, &[("decision", "suspend")]).await;

    author.get("/me").await.assert_status_ok();
}

#[sqlx::test(migrations = false)]
async fn removal_deletes_a_post(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (staff, author) = (StaffBrowser::sign_in(&app).await, app.create_studio().await);
    let (post_id, body) = (Uuid::new_v4(), json!({ "text": "Pay me first", "photoIds": [] }));
    author.put_json(&format!("/posts/{post_id}"), body).await;
    report_target(&app, "post", post_id).await;

    staff
        .submit(
            &staff.find_first_row("/staff/reports").await,
            &[("decision", "remove")],
        )
        .await;

    author
        .get(&format!("/posts/{post_id}"))
        .await
        .assert_error_code("not_found");
}
