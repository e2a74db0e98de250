use axum_test::TestResponse;
use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::{
    bookings::{add_booking, build_event, list_values},
    harness::{ApiClient, ResponseExt, TestApp},
    hire_requests::Parties,
};

pub async fn post_review(author: &ApiClient, booking_path: &str, stars: i32) -> TestResponse {
    author
        .post(&format!("{booking_path}/reviews"))
        .json(&json!({ "id": Uuid::new_v4(), "stars": stars }))
        .await
}

async fn get_rating(user: &ApiClient) -> (Value, Value) {
    let mut account = user.get_json("/me").await;
    (account["ratingAverage"].take(), account["ratingCount"].take())
}

#[sqlx::test(migrations = false)]
async fn each_side_reviews_the_other(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let parties = Parties::new(&app).await;
    let path = parties.complete_booking(&app).await;

    tokio::join!(
        post_review(&parties.studio, &path, 5),
        post_review(&parties.crew, &path, 3)
    );

    let reviews = parties.studio.get_json(&format!("{path}/reviews")).await;
    assert_eq!(
        [&reviews["given"]["stars"], &reviews["received"]["stars"]],
        [5, 3]
    );
}

#[sqlx::test(migrations = false)]
async fn prompts_until_the_user_has_reviewed(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let parties = Parties::new(&app).await;
    let path = parties.complete_booking(&app).await;

    post_review(&parties.studio, &path, 5).await;

    assert_eq!(
        parties.studio.get_json(&format!("{path}/reviews")).await["canReview"],
        false
    );
    assert_eq!(
        parties.crew.get_json(&format!("{path}/reviews")).await["canReview"],
        true
    );
}

#[sqlx::test(migrations = false)]
async fn refuses_a_second_review(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let parties = Parties::new(&app).await;
    let path = parties.complete_booking(&app).await;
    post_review(&parties.studio, &path, 5).await;

    post_review(&parties.studio, &path, 1)
        .await
        .assert_error_code("booking_already_reviewed");
}

#[sqlx::test(migrations = false)]
async fn stores_and_notifies_a_retried_review_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let parties = Parties::new(&app).await;
    let path = format!("{}/reviews", parties.complete_booking(&app).await);
    let review = json!({ "id": Uuid::new_v4(), "stars": 4, "text": "On time." });

    parties.studio.post_json(&path, review.clone()).await;
    parties.studio.post_json(&path, review).await;

    let page = parties
        .studio
        .get_json(&format!("/users/{}/reviews", parties.crew.id))
        .await;
    assert_eq!(list_values(&page, "/text"), ["On time."]);
    let kinds = list_values(&parties.crew.get_json("/notifications").await, "/kind");
    assert_eq!(kinds.iter().filter(|&kind| kind == "reviews.received").count(), 1);
}

#[sqlx::test(migrations = false)]
async fn refuses_stars_outside_one_to_five(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let parties = Parties::new(&app).await;
    let path = parties.complete_booking(&app).await;

    post_review(&parties.studio, &path, 0)
        .await
        .assert_field_error("stars", "too_small");
    post_review(&parties.studio, &path, 6)
        .await
        .assert_field_error("stars", "too_large");
}

#[sqlx::test(migrations = false)]
async fn refuses_a_booking_that_is_not_completed(pool: PgPool) {
    let parties = Parties::new(&TestApp::new(pool).await).await;
    let path = parties.create_booking().await;

    post_review(&parties.studio, &path, 5)
        .await
        .assert_error_code("booking_not_reviewable");
}

#[sqlx::test(migrations = false)]
async fn refuses_a_manual_booking(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let studio = app.create_studio().await;
    let path = add_booking(&studio, build_event("2027-03-01", "08:00", "10:00")).await;
    studio.post_json(&format!("{path}/complete"), Value::Null).await;

    post_review(&studio, &path, 5)
        .await
        .assert_error_code("booking_not_reviewable");
}

#[sqlx::test(migrations = false)]
async fn refuses_a_third_party(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let path = Parties::new(&app).await.complete_booking(&app).await;

    post_review(&app.create_studio().await, &path, 1)
        .await
        .assert_error_code("not_found");
}

#[sqlx::test(migrations = false)]
async fn averages_concurrent_reviews(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let crew = app.create_freelancer().await;
    let mut bookings = Vec::new();
    for stars in [1, 2, 4, 5, 5, 5, 3, 5] {
        let parties = Parties {
            studio: app.create_studio().await,
            crew: crew.clone(),
        };
        bookings.push((parties.create_booking().await, parties.studio, stars));
    }
    app.set_time("2027-04-10T06:00:00Z");
    app.run_scheduled_tasks().await;

    join_all(
        bookings
            .iter()
            .map(|(path, studio, stars)| post_review(studio, path, *stars)),
    )
    .await;

    assert_eq!(get_rating(&crew).await, (json!(3.75), json!(8)));
}

#[sqlx::test(migrations = false)]
async fn removes_a_deleted_review_from_the_rating(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let parties = Parties::new(&app).await;
    post_review(&parties.studio, &parties.complete_booking(&app).await, 1).await;

    sqlx::query("DELETE FROM reviews")
        .execute(&app.pool)
        .await
        .unwrap();

    assert_eq!(get_rating(&parties.crew).await, (Value::Null, json!(0)));
}
