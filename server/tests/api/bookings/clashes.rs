use std::collections::HashMap;

use serde_json::{Value, json};
use sqlx::PgPool;

use super::{add_booking, build_booking, build_booking_path, build_event, list_bookings};
use crate::harness::{ResponseExt, TestApp, run_vectors};

fn build_vector_event(times: &Value) -> Value {
    let mut event = times.clone();
    event["name"] = json!("Mehndi");
    event["venue"] = json!("");
    event
}

#[sqlx::test(migrations = false)]
async fn matches_booking_clashes_vectors(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let cases: Vec<Value> =
        serde_json::from_str(include_str!("../../../../test-vectors/booking-clashes.json")).unwrap();
    let mut results_by_name = HashMap::new();

    for case in &cases {
        let studio = app.create_studio().await;
        add_booking(&studio, build_vector_event(&case["first"])).await;
        let second = build_booking(build_vector_event(&case["second"]));
        let status = studio
            .put(&build_booking_path())
            .json(&second)
            .await
            .status_code();
        results_by_name.insert(&case["name"], json!(status == 409));
    }

    run_vectors("booking-clashes.json", |case| {
        results_by_name[&case["name"]].clone()
    });
}

#[sqlx::test(migrations = false)]
async fn names_the_other_booking(pool: PgPool) {
    let studio = TestApp::new(pool).await.create_studio().await;
    let first_event = build_event("2027-03-10", "14:00", "20:00");
    add_booking(&studio, first_event.clone()).await;

    let second = build_booking(build_event("2027-03-10", "18:00", "22:00"));
    let body = studio
        .put(&build_booking_path())
        .json(&second)
        .await
        .assert_error_code("booking_clash");

    let expected = json!([{ "type": "own", "title": "Hira & Omar", "event": first_event }]);
    assert_eq!(body["details"]["clashes"], expected);
}

#[sqlx::test(migrations = false)]
async fn save_anyway_stores_the_clashing_booking(pool: PgPool) {
    let studio = TestApp::new(pool).await.create_studio().await;
    add_booking(&studio, build_event("2027-03-10", "14:00", "20:00")).await;
    let mut second = build_booking(build_event("2027-03-10", "18:00", "22:00"));
    second["saveAnyway"] = json!(true);

    studio.put_json(&build_booking_path(), second).await;

    assert_eq!(list_bookings(&studio).await.len(), 2);
}

#[sqlx::test(migrations = false)]
async fn an_edit_that_keeps_the_times_does_not_warn_again(pool: PgPool) {
    let studio = TestApp::new(pool).await.create_studio().await;
    let event = build_event("2027-03-10", "14:00", "20:00");
    let path = add_booking(&studio, event.clone()).await;
    let mut second = build_booking(event.clone());
    second["saveAnyway"] = json!(true);
    studio.put_json(&build_booking_path(), second).await;

    studio
        .put(&path)
        .json(&build_booking(event))
        .await
        .assert_status_success();
}

#[sqlx::test(migrations = false)]
async fn a_cancelled_booking_does_not_clash(pool: PgPool) {
    let studio = TestApp::new(pool).await.create_studio().await;
    let event = build_event("2027-03-10", "14:00", "20:00");
    let path = add_booking(&studio, event.clone()).await;
    studio
        .post_json(&format!("{path}/cancel"), json!({ "reason": "" }))
        .await;

    let response = studio
        .put(&build_booking_path())
        .json(&build_booking(event))
        .await;

    response.assert_status_success();
}

#[sqlx::test(migrations = false)]
async fn one_of_two_simultaneous_bookings_gets_the_warning(pool: PgPool) {
    let studio = TestApp::new(pool).await.create_studio().await;
    let booking = build_booking(build_event("2027-03-10", "14:00", "20:00"));
    let send = async || studio.put(&build_booking_path()).json(&booking).await;

    tokio::join!(send(), send());

    assert_eq!(list_bookings(&studio).await.len(), 1);
}
