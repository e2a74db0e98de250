use serde_json::{Value, json};
use sqlx::PgPool;

use super::{PostedJob, build_job_with, build_two_event_job};
use crate::{
    bookings::{add_booking, build_event, list_values},
    harness::{ApiClient, ResponseExt, TestApp},
};

const FEED_PATH: &str = "/jobs?cityId=pk-lahore";

async fn list_feed_values(viewer: &ApiClient, pointer: &str) -> Vec<Value> {
    list_values(&viewer.get_json(FEED_PATH).await, pointer)
}

async fn assert_feed_is_empty(viewer: &ApiClient) {
    assert_eq!(viewer.get_json(FEED_PATH).await["items"], json!([]));
}

async fn mark_day(app: &TestApp, user: &ApiClient, day: &str, is_available: bool) {
    let query = sqlx::query(
        "INSERT INTO availability (user_id, day, is_available, role_mask, city_id, lat, lng)
         SELECT id, $2::date, $3, role_mask, city_id, lat, lng FROM users WHERE id = $1",
    );
    query
        .bind(user.id)
        .bind(day)
        .bind(is_available)
        .execute(&app.pool)
        .await
        .unwrap();
}

#[sqlx::test(migrations = false)]
async fn pages_newest_first(pool: PgPool) {
    let app = TestApp::new(pool).await;
    for title in ["First", "Second", "Third"] {
        PostedJob::create_from(&app, build_job_with("title", json!(title))).await;
        app.advance_time(chrono::TimeDelta::minutes(1));
    }
    let viewer = app.create_freelancer().await;

    let first_page = viewer.get_json(&format!("{FEED_PATH}&limit=2")).await;
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = viewer
        .get_json(&format!("{FEED_PATH}&limit=2&cursor={cursor}"))
        .await;

    assert_eq!(list_values(&first_page, "/job/title"), ["Third", "Second"]);
    assert_eq!(list_values(&second_page, "/job/title"), ["First"]);
}

#[sqlx::test(migrations = false)]
async fn omits_other_cities(pool: PgPool) {
    let app = TestApp::new(pool).await;
    PostedJob::create_from(&app, build_job_with("cityId", json!("in-jaipur"))).await;

    assert_feed_is_empty(&app.create_freelancer().await).await;
}

#[sqlx::test(migrations = false)]
async fn role_filter_matches_only_roles_with_an_opening(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let roles =
        json!([{ "role": "photographer", "headcount": 1 }, { "role": "drone_operator", "headcount": 1 }]);
    let viewer = PostedJob::create_from(&app, build_job_with("roles", roles))
        .await
        .hire(&app)
        .await;

    for (role, expected_count) in [("drone_operator", 1), ("photographer", 0), ("video_editor", 0)] {
        let page = viewer.get_json(&format!("{FEED_PATH}&role={role}")).await;

        assert_eq!(list_values(&page, "/job").len(), expected_count, "role {role}");
    }
}

#[sqlx::test(migrations = false)]
async fn omits_a_job_whose_events_have_ended(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let job = PostedJob::create(&app).await;

    app.set_time("2027-03-10T17:00:00Z");

    assert_feed_is_empty(&job.studio).await;
}

#[sqlx::test(migrations = false)]
async fn omits_a_closed_job(pool: PgPool) {
    let job = PostedJob::create(&TestApp::new(pool).await).await;

    job.run_action("close").await;

    assert_feed_is_empty(&job.studio).await;
}

#[sqlx::test(migrations = false)]
async fn omits_blocked_and_suspended_studios(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let viewer = app.create_freelancer().await;

    app.block_user(viewer.id, PostedJob::create(&app).await.studio.id)
        .await;
    app.block_user(PostedJob::create(&app).await.studio.id, viewer.id)
        .await;
    app.suspend_user(PostedJob::create(&app).await.studio.id).await;

    assert_feed_is_empty(&viewer).await;
}

#[sqlx::test(migrations = false)]
async fn shows_the_viewers_application(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let viewer = app.create_freelancer().await;

    PostedJob::create(&app).await.apply(&viewer).await;

    assert_eq!(list_feed_values(&viewer, "/applicationStatus").await, ["pending"]);
}

#[sqlx::test(migrations = false)]
async fn the_viewer_is_free_only_when_every_date_is_marked(pool: PgPool) {
    let app = TestApp::new(pool).await;
    PostedJob::create_from(&app, build_two_event_job()).await;
    let viewer = app.create_freelancer().await;

    for (day, expected) in [("2027-03-10", json!(null)), ("2027-03-11", json!("free"))] {
        mark_day(&app, &viewer, day, true).await;

        assert_eq!(list_feed_values(&viewer, "/availability").await, [expected]);
    }
}

#[sqlx::test(migrations = false)]
async fn an_overlapping_booking_makes_the_viewer_busy(pool: PgPool) {
    let app = TestApp::new(pool).await;
    PostedJob::create(&app).await;
    let viewer = app.create_freelancer().await;
    mark_day(&app, &viewer, "2027-03-10", true).await;

    add_booking(&viewer, build_event("2027-03-10", "21:00", "23:00")).await;

    assert_eq!(list_feed_values(&viewer, "/availability").await, ["busy"]);
}

#[sqlx::test(migrations = false)]
async fn refuses_an_unknown_city(pool: PgPool) {
    let viewer = TestApp::new(pool).await.create_freelancer().await;

    viewer
        .get("/jobs?cityId=atlantis")
        .await
        .assert_field_error("cityId", "invalid");
}
