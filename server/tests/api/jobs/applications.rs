use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::{PostedJob, build_application};
use crate::{
    bookings::{list_notification_kinds, list_values},
    harness::{ApiClient, ResponseExt, TestApp},
};

async fn create_job_and_freelancer(pool: PgPool) -> (TestApp, PostedJob, ApiClient) {
    let app = TestApp::new(pool).await;
    let (job, freelancer) = (PostedJob::create(&app).await, app.create_freelancer().await);
    (app, job, freelancer)
}

async fn add_package(owner: &ApiClient) -> Uuid {
    let id = Uuid::new_v4();
    let package = json!({ "title": "Full day", "price": 25_000, "items": ["Two cameras"] });
    owner.put_json(&format!("/me/packages/{id}"), package).await;
    id
}

#[sqlx::test(migrations = false)]
async fn notifies_the_studio(pool: PgPool) {
    let (_app, job, freelancer) = create_job_and_freelancer(pool).await;

    job.apply(&freelancer).await;

    assert_eq!(list_notification_kinds(&job.studio).await, ["jobs.applied"]);
}

#[sqlx::test(migrations = false)]
async fn keeps_the_package_after_its_deletion(pool: PgPool) {
    let (_app, job, freelancer) = create_job_and_freelancer(pool).await;
    let package_id = add_package(&freelancer).await;
    let mut body = build_application();
    body["packageId"] = json!(package_id);
    job.send_application(&freelancer, &body)
        .await
        .assert_status_success();

    freelancer
        .delete(&format!("/me/packages/{package_id}"))
        .await
        .assert_status_success();

    let applicants = job.studio.get_json(&format!("{}/applications", job.path)).await;
    assert_eq!(
        list_values(&applicants, "/application/package/title"),
        ["Full day"]
    );
}

#[sqlx::test(migrations = false)]
async fn refuses_another_users_package(pool: PgPool) {
    let (_app, job, freelancer) = create_job_and_freelancer(pool).await;
    let mut body = build_application();
    body["packageId"] = json!(add_package(&job.studio).await);

    job.send_application(&freelancer, &body)
        .await
        .assert_field_error("packageId", "invalid");
}

#[sqlx::test(migrations = false)]
async fn refuses_a_second_application(pool: PgPool) {
    let (_app, job, freelancer) = create_job_and_freelancer(pool).await;
    job.apply(&freelancer).await;

    job.send_application(&freelancer, &build_application())
        .await
        .assert_error_code("already_applied");
}

#[sqlx::test(migrations = false)]
async fn a_retry_with_the_same_id_succeeds(pool: PgPool) {
    let (_app, job, freelancer) = create_job_and_freelancer(pool).await;
    let body = build_application();
    job.send_application(&freelancer, &body).await;

    job.send_application(&freelancer, &body)
        .await
        .assert_status_success();
}

#[sqlx::test(migrations = false)]
async fn a_closed_job_takes_no_application(pool: PgPool) {
    let (_app, job, freelancer) = create_job_and_freelancer(pool).await;
    job.run_action("close").await;

    job.send_application(&freelancer, &build_application())
        .await
        .assert_error_code("job_not_open");
}

#[sqlx::test(migrations = false)]
async fn an_ended_job_takes_no_application_before_the_scheduler_runs(pool: PgPool) {
    let (app, job, freelancer) = create_job_and_freelancer(pool).await;
    app.set_time("2027-03-10T17:00:00Z");

    job.send_application(&freelancer, &build_application())
        .await
        .assert_error_code("job_not_open");
}

#[sqlx::test(migrations = false)]
async fn refuses_a_role_that_the_job_does_not_need(pool: PgPool) {
    let (_app, job, freelancer) = create_job_and_freelancer(pool).await;
    let mut body = build_application();
    body["role"] = json!("drone_operator");

    job.send_application(&freelancer, &body)
        .await
        .assert_field_error("role", "role_filled");
}

#[sqlx::test(migrations = false)]
async fn a_blocked_user_cannot_apply(pool: PgPool) {
    let (app, job, freelancer) = create_job_and_freelancer(pool).await;
    app.block_user(job.studio.id, freelancer.id).await;

    job.send_application(&freelancer, &build_application())
        .await
        .assert_error_code("not_found");
}

#[sqlx::test(migrations = false)]
async fn only_the_studio_sees_the_applicants(pool: PgPool) {
    let (_app, job, freelancer) = create_job_and_freelancer(pool).await;
    job.apply(&freelancer).await;

    let page = freelancer.get_json(&format!("{}/applications", job.path)).await;

    assert_eq!(page["items"], json!([]));
}

#[sqlx::test(migrations = false)]
async fn a_withdrawn_application_cannot_be_accepted(pool: PgPool) {
    let (_app, job, freelancer) = create_job_and_freelancer(pool).await;
    let path = job.apply(&freelancer).await;

    freelancer.post_json(&format!("{path}/withdraw"), json!({})).await;

    job.accept(&path, false)
        .await
        .assert_error_code("application_not_pending");
}

#[sqlx::test(migrations = false)]
async fn a_rejection_shows_in_the_applicants_list(pool: PgPool) {
    let (_app, job, freelancer) = create_job_and_freelancer(pool).await;
    let path = job.apply(&freelancer).await;

    job.studio.post_json(&format!("{path}/reject"), json!({})).await;

    let page = freelancer.get_json("/me/applications").await;
    assert_eq!(list_values(&page, "/application/status"), ["rejected"]);
}

#[sqlx::test(migrations = false)]
async fn an_applicant_cannot_accept_their_own_application(pool: PgPool) {
    let (_app, job, freelancer) = create_job_and_freelancer(pool).await;
    let path = job.apply(&freelancer).await;

    let response = freelancer
        .post(&format!("{path}/accept"))
        .json(&json!({ "saveAnyway": true }))
        .await;

    response.assert_error_code("not_found");
}
