use serde_json::json;
use sqlx::PgPool;

use crate::{
    bookings::{add_booking, build_event},
    harness::{ApiClient, ResponseExt, TestApp},
};

const PATH: &str = "/me/availability";

pub async fn mark_days(user: &ApiClient, dates: &[&str], state: &str) {
    user.patch_json(PATH, json!({ "dates": dates, "state": state }))
        .await;
}

#[sqlx::test(migrations = false)]
async fn replaces_only_the_marked_days(pool: PgPool) {
    let crew = TestApp::new(pool).await.create_freelancer().await;
    mark_days(&crew, &["2027-04-05", "2027-04-06", "2027-04-07"], "available").await;

    mark_days(&crew, &["2027-04-06"], "busy").await;
    mark_days(&crew, &["2027-04-07"], "unmarked").await;

    let expected =
        json!({ "availableDates": ["2027-04-05"], "busyDates": ["2027-04-06"], "bookedDates": [] });
    assert_eq!(crew.get_json(PATH).await, expected);
}

#[sqlx::test(migrations = false)]
async fn accepts_a_repeated_date(pool: PgPool) {
    let crew = TestApp::new(pool).await.create_freelancer().await;

    mark_days(&crew, &["2027-04-05", "2027-04-05"], "available").await;

    assert_eq!(crew.get_json(PATH).await["availableDates"], json!(["2027-04-05"]));
}

#[sqlx::test(migrations = false)]
async fn refuses_a_day_that_has_passed_in_the_users_city(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let crew = app.create_freelancer().await;
    app.set_time("2027-03-01T19:00:00Z");

    let response = crew
        .patch(PATH)
        .json(&json!({ "dates": ["2027-03-01"], "state": "available" }))
        .await;

    response.assert_field_error("dates", "past_date");
}

#[sqlx::test(migrations = false)]
async fn refuses_a_day_more_than_two_years_ahead(pool: PgPool) {
    let crew = TestApp::new(pool).await.create_freelancer().await;

    let response = crew
        .patch(PATH)
        .json(&json!({ "dates": ["2029-03-02"], "state": "busy" }))
        .await;

    response.assert_field_error("dates", "distant_date");
}

#[sqlx::test(migrations = false)]
async fn lists_each_day_that_a_booking_overlaps(pool: PgPool) {
    let crew = TestApp::new(pool).await.create_freelancer().await;
    add_booking(&crew, build_event("2027-03-10", "20:00", "03:00")).await;
    add_booking(&crew, build_event("2027-03-20", "20:00", "00:00")).await;

    let availability = crew.get_json(PATH).await;

    assert_eq!(
        availability["bookedDates"],
        json!(["2027-03-10", "2027-03-11", "2027-03-20"])
    );
}
