use serde_json::json;
use sqlx::PgPool;

use super::{build_event, list_bookings, list_notification_kinds};
use crate::{
    harness::{ApiClient, ResponseExt, TestApp, get_id},
    jobs::{PAY, PostedJob},
    sync::device::download_records,
};

/// The default job's event ends at 22:00 in Lahore.
const EVENT_END: &str = "2027-03-10T17:00:00Z";

struct SharedBooking {
    app: TestApp,
    studio: ApiClient,
    crew: ApiClient,
    path: String,
}

async fn create_shared_booking(pool: PgPool) -> SharedBooking {
    let app = TestApp::new(pool).await;
    let job = PostedJob::create(&app).await;
    let crew = job.hire(&app).await;
    let path = format!("/bookings/{}", get_id(&list_bookings(&crew).await[0]));
    SharedBooking {
        app,
        studio: job.studio,
        crew,
        path,
    }
}

async fn set_phone(app: &TestApp, user: &ApiClient, phone: &str) {
    let query = sqlx::query("UPDATE users SET phone = $2 WHERE id = $1");
    query.bind(user.id).bind(phone).execute(&app.pool).await.unwrap();
}

#[sqlx::test(migrations = false)]
async fn each_side_sees_the_others_phone(pool: PgPool) {
    let SharedBooking {
        app, studio, crew, ..
    } = create_shared_booking(pool).await;
    set_phone(&app, &studio, "+923001111111").await;
    set_phone(&app, &crew, "+923002222222").await;

    assert_eq!(list_bookings(&crew).await[0]["phone"], "+923001111111");
    assert_eq!(list_bookings(&studio).await[0]["phone"], "+923002222222");
}

#[sqlx::test(migrations = false)]
async fn cancellation_hides_the_phone(pool: PgPool) {
    let SharedBooking {
        app,
        studio,
        crew,
        path,
    } = create_shared_booking(pool).await;
    set_phone(&app, &studio, "+923001111111").await;

    crew.post_json(&format!("{path}/cancel"), json!({ "reason": "Unwell" }))
        .await;

    assert_eq!(list_bookings(&crew).await[0]["phone"], json!(null));
}

#[sqlx::test(migrations = false)]
async fn cancellation_reaches_the_other_side_with_its_reason(pool: PgPool) {
    let SharedBooking {
        studio, crew, path, ..
    } = create_shared_booking(pool).await;

    crew.post_json(&format!("{path}/cancel"), json!({ "reason": "Unwell" }))
        .await;

    assert_eq!(list_bookings(&studio).await[0]["cancelReason"], "Unwell");
    assert!(
        list_notification_kinds(&studio)
            .await
            .contains(&json!("bookings.cancelled"))
    );
}

#[sqlx::test(migrations = false)]
async fn cancellation_needs_a_reason(pool: PgPool) {
    let SharedBooking { crew, path, .. } = create_shared_booking(pool).await;

    let response = crew
        .post(&format!("{path}/cancel"))
        .json(&json!({ "reason": " " }))
        .await;

    response.assert_field_error("reason", "required");
}

#[sqlx::test(migrations = false)]
async fn cannot_be_cancelled_after_its_end(pool: PgPool) {
    let SharedBooking {
        app, studio, path, ..
    } = create_shared_booking(pool).await;
    app.set_time(EVENT_END);

    let response = studio
        .post(&format!("{path}/cancel"))
        .json(&json!({ "reason": "Late" }))
        .await;

    response.assert_error_code("booking_ended");
}

#[sqlx::test(migrations = false)]
async fn a_new_time_reaches_the_crew(pool: PgPool) {
    let SharedBooking {
        studio, crew, path, ..
    } = create_shared_booking(pool).await;
    let event = build_event("2027-03-11", "19:00", "23:00");

    studio
        .put_json(
            &format!("{path}/event"),
            json!({ "event": event, "saveAnyway": false }),
        )
        .await;

    assert_eq!(list_bookings(&crew).await[0]["event"], event);
    assert!(
        list_notification_kinds(&crew)
            .await
            .contains(&json!("bookings.moved"))
    );
}

#[sqlx::test(migrations = false)]
async fn the_crew_cannot_change_the_time(pool: PgPool) {
    let SharedBooking { crew, path, .. } = create_shared_booking(pool).await;
    let body = json!({ "event": build_event("2027-03-11", "19:00", "23:00"), "saveAnyway": false });

    crew.put(&format!("{path}/event"))
        .json(&body)
        .await
        .assert_error_code("forbidden");
}

#[sqlx::test(migrations = false)]
async fn cannot_be_completed_before_its_end(pool: PgPool) {
    let SharedBooking { crew, path, .. } = create_shared_booking(pool).await;

    crew.post(&format!("{path}/complete"))
        .await
        .assert_error_code("booking_not_ended");
}

#[sqlx::test(migrations = false)]
async fn completion_by_both_sides_posts_the_fee_once_to_each_khata(pool: PgPool) {
    let SharedBooking {
        app,
        studio,
        crew,
        path,
    } = create_shared_booking(pool).await;
    app.set_time(EVENT_END);

    crew.post_json(&format!("{path}/complete"), json!({})).await;
    studio.post_json(&format!("{path}/complete"), json!({})).await;

    for user in [&studio, &crew] {
        let entries = download_records(user, "ledgerEntry").await;
        assert_eq!(entries.len(), 1);
        assert_eq!(entries[0]["amount"], PAY);
    }
}

#[sqlx::test(migrations = false)]
async fn completion_asks_both_sides_for_a_review(pool: PgPool) {
    let SharedBooking {
        app,
        studio,
        crew,
        path,
    } = create_shared_booking(pool).await;
    app.set_time(EVENT_END);

    crew.post_json(&format!("{path}/complete"), json!({})).await;

    for user in [&studio, &crew] {
        assert!(
            list_notification_kinds(user)
                .await
                .contains(&json!("bookings.completed"))
        );
    }
}

#[sqlx::test(migrations = false)]
async fn completes_automatically_48_hours_after_its_end(pool: PgPool) {
    let SharedBooking { app, crew, .. } = create_shared_booking(pool).await;

    for (time, expected_status) in [
        ("2027-03-12T16:59:00Z", "confirmed"),
        ("2027-03-12T17:00:00Z", "completed"),
    ] {
        app.set_time(time);
        app.run_scheduled_tasks().await;

        assert_eq!(list_bookings(&crew).await[0]["status"], expected_status);
    }
}
