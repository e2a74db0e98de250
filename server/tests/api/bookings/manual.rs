use serde_json::json;
use sqlx::PgPool;

use super::{add_booking, build_booking, build_booking_path, build_event, list_bookings};
use crate::harness::{ResponseExt, TestApp};

#[sqlx::test(migrations = false)]
async fn resolves_the_times_in_the_owners_city(pool: PgPool) {
    let studio = TestApp::new(pool).await.create_studio_in("in-jaipur").await;

    add_booking(&studio, build_event("2027-03-10", "20:00", "03:00")).await;

    let booking = &list_bookings(&studio).await[0];
    assert_eq!(booking["startsAt"], "2027-03-10T14:30:00Z");
    assert_eq!(booking["endsAt"], "2027-03-10T21:30:00Z");
}

#[sqlx::test(migrations = false)]
async fn saving_the_same_id_again_edits_the_booking(pool: PgPool) {
    let studio = TestApp::new(pool).await.create_studio().await;
    let path = add_booking(&studio, build_event("2027-03-10", "14:00", "20:00")).await;
    let event = build_event("2027-03-10", "15:00", "21:00");

    let edit =
        json!({ "title": "Zara & Ali", "event": event, "fee": 50_000, "note": "", "saveAnyway": false });
    studio.put_json(&path, edit).await;

    let bookings = list_bookings(&studio).await;
    assert_eq!(bookings.len(), 1);
    assert_eq!(bookings[0]["title"], "Zara & Ali");
    assert_eq!(bookings[0]["event"], event);
    assert_eq!(bookings[0]["fee"], 50_000);
}

#[sqlx::test(migrations = false)]
async fn another_user_cannot_edit_or_cancel_it(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let event = build_event("2027-03-10", "14:00", "20:00");
    let path = add_booking(&app.create_studio().await, event.clone()).await;
    let stranger = app.create_studio().await;

    let edit = stranger.put(&path).json(&build_booking(event)).await;
    let cancellation = stranger
        .post(&format!("{path}/cancel"))
        .json(&json!({ "reason": "" }))
        .await;

    edit.assert_error_code("not_found");
    cancellation.assert_error_code("not_found");
}

#[sqlx::test(migrations = false)]
async fn refuses_an_end_time_without_a_start_time(pool: PgPool) {
    let studio = TestApp::new(pool).await.create_studio().await;
    let event = json!({ "name": "Nikah", "date": "2027-03-10", "endTime": "18:00", "venue": "" });

    let response = studio
        .put(&build_booking_path())
        .json(&build_booking(event))
        .await;

    response.assert_field_error("event.startTime", "required");
}

#[sqlx::test(migrations = false)]
async fn refuses_an_implausible_year(pool: PgPool) {
    let studio = TestApp::new(pool).await.create_studio().await;
    let booking = build_booking(build_event("9999-12-31", "20:00", "03:00"));

    let response = studio.put(&build_booking_path()).json(&booking).await;

    response.assert_field_error("event.date", "invalid");
}
