use axum::http::StatusCode;
use axum_test::TestResponse;
use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::{
    harness::{ApiClient, ResponseExt, TestApp},
    staff::browser::StaffBrowser,
};

const APPROVE: &[(&str, &str)] = &[("decision", "approve")];

struct Submission {
    app: TestApp,
    staff: StaffBrowser,
    user: ApiClient,
    document_id: Uuid,
    request_path: String,
}

async fn submit_document(user: &ApiClient, kind: &str, document_id: Uuid) -> TestResponse {
    user.post("/me/verifications")
        .json(&json!({ "kind": kind, "documentIds": [document_id] }))
        .await
}

async fn create_submission(pool: PgPool) -> Submission {
    let app = TestApp::new(pool).await;
    let (staff, user) = (StaffBrowser::sign_in(&app).await, app.create_studio().await);
    let document_id = user.upload_image("verification").await;
    submit_document(&user, "identity", document_id)
        .await
        .assert_status_success();
    let request_path = staff.find_first_row("/staff/verifications").await;
    Submission {
        app,
        staff,
        user,
        document_id,
        request_path,
    }
}

async fn rename_studio(user: &ApiClient) {
    let profile = json!({ "role": "studio", "name": "Another Name", "cityId": "pk-lahore", "roles": [], "bio": "", "skills": [] });
    user.put_json("/me/profile", profile).await;
}

async fn has_media(app: &TestApp, id: Uuid) -> bool {
    let statement = sqlx::query_scalar("SELECT EXISTS (SELECT FROM media WHERE id = $1)");
    statement.bind(id).fetch_one(&app.pool).await.unwrap()
}

#[sqlx::test(migrations = false)]
async fn a_submission_is_pending(pool: PgPool) {
    let Submission { user, .. } = create_submission(pool).await;

    assert_eq!(user.get_json("/me").await["idStatus"], "pending");
}

#[sqlx::test(migrations = false)]
async fn approval_grants_the_badge(pool: PgPool) {
    let Submission {
        staff,
        user,
        request_path,
        ..
    } = create_submission(pool).await;

    staff.submit(&request_path, APPROVE).await;

    assert_eq!(user.get_json("/me").await["idStatus"], "verified");
}

#[sqlx::test(migrations = false)]
async fn rejection_gives_its_reason(pool: PgPool) {
    let Submission {
        staff,
        user,
        request_path,
        ..
    } = create_submission(pool).await;

    staff
        .submit(&request_path, &[("decision", "reject"), ("reason", "unreadable")])
        .await;

    assert_eq!(
        user.get_json("/me/verifications").await[0]["rejectionReason"],
        "unreadable"
    );
}

#[sqlx::test(migrations = false)]
async fn resubmission_deletes_the_earlier_document(pool: PgPool) {
    let Submission {
        app,
        user,
        document_id,
        ..
    } = create_submission(pool).await;

    submit_document(&user, "identity", user.upload_image("verification").await).await;

    assert!(!has_media(&app, document_id).await);
}

#[sqlx::test(migrations = false)]
async fn a_retried_submission_keeps_its_document(pool: PgPool) {
    let Submission {
        app,
        user,
        document_id,
        ..
    } = create_submission(pool).await;

    submit_document(&user, "identity", document_id)
        .await
        .assert_status_success();

    assert!(has_media(&app, document_id).await);
}

#[sqlx::test(migrations = false)]
async fn renaming_sends_a_verified_profile_back_for_review(pool: PgPool) {
    let Submission {
        staff,
        user,
        request_path,
        ..
    } = create_submission(pool).await;
    staff.submit(&request_path, APPROVE).await;

    rename_studio(&user).await;

    assert_eq!(user.get_json("/me").await["idStatus"], "pending");
    staff
        .get("/staff/verifications")
        .await
        .assert_text_contains("Renamed from");
}

#[sqlx::test(migrations = false)]
async fn approval_of_a_page_opened_before_a_rename_is_refused(pool: PgPool) {
    let Submission {
        staff,
        user,
        request_path,
        ..
    } = create_submission(pool).await;
    rename_studio(&user).await;

    staff
        .submit(&request_path, APPROVE)
        .await
        .assert_status(StatusCode::NOT_FOUND);
}

#[sqlx::test(migrations = false)]
async fn a_document_has_no_public_url(pool: PgPool) {
    let Submission { app, document_id, .. } = create_submission(pool).await;

    for path in [
        format!("/media/{document_id}"),
        format!("/media/{document_id}/thumbnail"),
    ] {
        app.server.get(&path).await.assert_status(StatusCode::NOT_FOUND);
    }
}

#[sqlx::test(migrations = false)]
async fn each_staff_view_is_logged(pool: PgPool) {
    let Submission {
        staff,
        document_id,
        request_path,
        ..
    } = create_submission(pool).await;

    for _ in 0..2 {
        staff
            .get(&format!("{request_path}/documents/{document_id}"))
            .await
            .assert_status_ok();
    }

    assert_eq!(
        staff
            .get("/staff/audit")
            .await
            .text()
            .matches("Viewed document")
            .count(),
        2
    );
}

#[sqlx::test(migrations = false)]
async fn the_document_route_serves_no_other_image(pool: PgPool) {
    let Submission {
        staff,
        user,
        request_path,
        ..
    } = create_submission(pool).await;
    let chat_photo_id = user.upload_image("chat").await;

    let response = staff
        .get(&format!("{request_path}/documents/{chat_photo_id}"))
        .await;

    response.assert_status(StatusCode::NOT_FOUND);
}

#[sqlx::test(migrations = false)]
async fn documents_are_deleted_thirty_days_after_the_decision(pool: PgPool) {
    let Submission {
        app,
        staff,
        document_id,
        request_path,
        ..
    } = create_submission(pool).await;
    staff.submit(&request_path, APPROVE).await;
    app.advance_time(TimeDelta::days(29));
    app.run_scheduled_tasks().await;
    assert!(has_media(&app, document_id).await);

    app.advance_time(TimeDelta::days(1));
    app.run_scheduled_tasks().await;

    assert!(!has_media(&app, document_id).await);
}

#[sqlx::test(migrations = false)]
async fn a_freelancer_cannot_request_the_studio_badge(pool: PgPool) {
    let user = TestApp::new(pool).await.create_freelancer().await;

    let response = submit_document(&user, "studio", user.upload_image("verification").await).await;

    response.assert_error_code("forbidden");
}
