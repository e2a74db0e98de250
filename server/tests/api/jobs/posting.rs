use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::{PostedJob, build_job, build_job_with};
use crate::{
    bookings::{build_event, list_bookings, list_notification_kinds, list_values},
    harness::{ApiClient, ResponseExt, TestApp, get_id},
};

async fn post_job(user: &ApiClient, body: Value) -> TestResponse {
    user.put(&format!("/jobs/{}", Uuid::new_v4())).json(&body).await
}

#[sqlx::test(migrations = false)]
async fn only_studios_post_jobs(pool: PgPool) {
    let freelancer = TestApp::new(pool).await.create_freelancer().await;

    post_job(&freelancer, build_job())
        .await
        .assert_error_code("forbidden");
}

#[sqlx::test(migrations = false)]
async fn the_currency_is_that_of_the_jobs_city(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let job = PostedJob::create_from(&app, build_job_with("cityId", json!("in-jaipur"))).await;

    assert_eq!(job.get_detail().await["job"]["currency"], "INR");
}

#[sqlx::test(migrations = false)]
async fn a_retry_leaves_one_job(pool: PgPool) {
    let job = PostedJob::create(&TestApp::new(pool).await).await;

    job.studio.put_json(&job.path, build_job()).await;

    assert_eq!(
        list_values(&job.studio.get_json("/me/jobs").await, "/job").len(),
        1
    );
}

#[sqlx::test(migrations = false)]
async fn refuses_a_past_event(pool: PgPool) {
    let studio = TestApp::new(pool).await.create_studio().await;
    let events = json!([{ "event": build_event("2027-02-28", "18:00", "22:00") }]);

    let response = post_job(&studio, build_job_with("events", events)).await;

    response.assert_field_error("events.0.event.date", "job_event_ended");
}

#[sqlx::test(migrations = false)]
async fn refuses_another_studios_event_id(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let body = PostedJob::create(&app).await.build_edit().await;

    let response = post_job(&app.create_studio().await, body).await;

    response.assert_field_error("events.0.id", "invalid");
}

#[sqlx::test(migrations = false)]
async fn another_studio_cannot_edit_a_job(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let job = PostedJob::create(&app).await;

    let response = app.create_studio().await.put(&job.path).json(&build_job()).await;

    response.assert_error_code("not_found");
}

#[sqlx::test(migrations = false)]
async fn the_pay_is_fixed_once_crew_are_booked(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let job = PostedJob::create(&app).await;
    job.hire(&app).await;
    let mut edit = job.build_edit().await;
    edit["pay"] = json!(1_000);

    job.studio
        .put(&job.path)
        .json(&edit)
        .await
        .assert_error_code("job_terms_fixed");
}

#[sqlx::test(migrations = false)]
async fn a_role_with_booked_crew_cannot_be_removed(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let job = PostedJob::create(&app).await;
    job.hire(&app).await;
    let mut edit = job.build_edit().await;
    edit["roles"][0]["role"] = json!("videographer");

    job.studio
        .put(&job.path)
        .json(&edit)
        .await
        .assert_field_error("roles", "headcount_below_booked");
}

#[sqlx::test(migrations = false)]
async fn a_higher_headcount_opens_a_filled_job(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let job = PostedJob::create(&app).await;
    job.hire(&app).await;
    let mut edit = job.build_edit().await;
    edit["roles"][0]["headcount"] = json!(2);

    job.studio.put_json(&job.path, edit).await;

    assert_eq!(job.get_detail().await["job"]["status"], "open");
}

#[sqlx::test(migrations = false)]
async fn editing_an_event_moves_its_bookings(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let job = PostedJob::create(&app).await;
    let crew = job.hire(&app).await;
    let mut edit = job.build_edit().await;
    edit["events"][0]["event"]["startTime"] = json!("16:00");

    job.studio.put_json(&job.path, edit).await;

    assert_eq!(list_bookings(&crew).await[0]["event"]["startTime"], "16:00");
}

#[sqlx::test(migrations = false)]
async fn moving_a_booking_edits_the_jobs_event(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let job = PostedJob::create(&app).await;
    let booking_id = get_id(&list_bookings(&job.hire(&app).await).await[0]);
    let event = build_event("2027-03-12", "19:00", "23:00");

    let body = json!({ "event": event, "saveAnyway": false });
    job.studio
        .put_json(&format!("/bookings/{booking_id}/event"), body)
        .await;

    assert_eq!(job.get_detail().await["events"][0]["event"], event);
}

#[sqlx::test(migrations = false)]
async fn cancelling_a_job_cancels_its_bookings(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let job = PostedJob::create(&app).await;
    let crew = job.hire(&app).await;

    job.run_action("cancel").await;

    assert_eq!(list_bookings(&crew).await[0]["status"], "cancelled");
    assert_eq!(job.get_detail().await["job"]["status"], "cancelled");
}

#[sqlx::test(migrations = false)]
async fn cancelling_a_job_notifies_pending_applicants(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (job, applicant) = (PostedJob::create(&app).await, app.create_freelancer().await);
    job.apply(&applicant).await;

    job.run_action("cancel").await;

    assert_eq!(list_notification_kinds(&applicant).await, ["jobs.cancelled"]);
}

#[sqlx::test(migrations = false)]
async fn a_closed_job_can_reopen(pool: PgPool) {
    let job = PostedJob::create(&TestApp::new(pool).await).await;
    job.run_action("close").await;

    job.run_action("reopen").await;

    assert_eq!(job.get_detail().await["job"]["status"], "open");
}

#[sqlx::test(migrations = false)]
async fn the_scheduler_closes_a_job_after_its_last_event(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let job = PostedJob::create(&app).await;
    app.set_time("2027-03-10T17:00:00Z");

    app.run_scheduled_tasks().await;

    assert_eq!(job.get_detail().await["job"]["status"], "closed");
}
