use serde_json::json;
use sqlx::PgPool;

use super::{PAY, PostedJob, build_job_with, build_two_event_job};
use crate::{
    bookings::list_bookings,
    harness::{ResponseExt, TestApp, get_id},
};

#[sqlx::test(migrations = false)]
async fn creates_one_booking_per_event_in_both_calendars(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let job = PostedJob::create_from(&app, build_two_event_job()).await;

    let crew = job.hire(&app).await;

    for user in [&job.studio, &crew] {
        let fees: Vec<_> = list_bookings(user)
            .await
            .iter()
            .map(|booking| booking["fee"].clone())
            .collect();
        assert_eq!(fees, [PAY, PAY]);
    }
}

#[sqlx::test(migrations = false)]
async fn books_only_the_events_that_have_not_ended(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let job = PostedJob::create_from(&app, build_two_event_job()).await;
    app.set_time("2027-03-11T06:00:00Z");

    let crew = job.hire(&app).await;

    assert_eq!(list_bookings(&crew).await.len(), 1);
}

#[sqlx::test(migrations = false)]
async fn the_last_acceptance_fills_the_job(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let roles = json!([{ "role": "photographer", "headcount": 2 }]);
    let job = PostedJob::create_from(&app, build_job_with("roles", roles)).await;

    for expected_status in ["open", "filled"] {
        job.hire(&app).await;

        assert_eq!(job.get_detail().await["job"]["status"], expected_status);
    }
}

#[sqlx::test(migrations = false)]
async fn two_simultaneous_acceptances_for_the_last_opening_give_one_booking(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let job = PostedJob::create(&app).await;
    let first_path = job.apply(&app.create_freelancer().await).await;
    let second_path = job.apply(&app.create_freelancer().await).await;

    let (first, second) = tokio::join!(job.accept(&first_path, true), job.accept(&second_path, true));

    let refused = if first.status_code().is_success() {
        second
    } else {
        first
    };
    refused.assert_error_code("role_filled");
    assert_eq!(list_bookings(&job.studio).await.len(), 1);
}

#[sqlx::test(migrations = false)]
async fn a_repeated_acceptance_adds_no_booking(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let job = PostedJob::create(&app).await;
    let path = job.apply(&app.create_freelancer().await).await;
    job.accept(&path, false).await;

    job.accept(&path, false).await.assert_status_success();

    assert_eq!(list_bookings(&job.studio).await.len(), 1);
}

#[sqlx::test(migrations = false)]
async fn warns_of_the_crews_clash_without_describing_it(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let crew = PostedJob::create(&app).await.hire(&app).await;
    let job = PostedJob::create(&app).await;

    let body = job
        .accept(&job.apply(&crew).await, false)
        .await
        .assert_error_code("booking_clash");

    let expected = json!([{ "type": "crew", "name": "Hamza Qureshi", "date": "2027-03-10" }]);
    assert_eq!(body["details"]["clashes"], expected);
}

#[sqlx::test(migrations = false)]
async fn save_anyway_overrides_the_warning(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let crew = PostedJob::create(&app).await.hire(&app).await;
    let job = PostedJob::create(&app).await;
    let path = job.apply(&crew).await;
    job.accept(&path, false).await.assert_status_failure();

    job.accept(&path, true).await.assert_status_success();

    assert_eq!(list_bookings(&crew).await.len(), 2);
}

#[sqlx::test(migrations = false)]
async fn the_opening_returns_when_all_its_bookings_are_cancelled(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let job = PostedJob::create_from(&app, build_two_event_job()).await;
    let crew = job.hire(&app).await;

    for (booking, expected_status) in list_bookings(&crew).await.iter().zip(["filled", "open"]) {
        let path = format!("/bookings/{}/cancel", get_id(booking));
        crew.post_json(&path, json!({ "reason": "Unwell" })).await;

        assert_eq!(job.get_detail().await["job"]["status"], expected_status);
    }
}
