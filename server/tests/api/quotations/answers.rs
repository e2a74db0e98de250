use axum::http::StatusCode;
use serde_json::json;
use sqlx::PgPool;

use super::fixture::{Fixture, build_items};
use crate::{harness::ResponseExt, sync::device::Device};

/// 23:59 on 10 March in Karachi.
const LAST_VALID_MINUTE: &str = "2027-03-10T18:59:00Z";
const FIRST_EXPIRED_MINUTE: &str = "2027-03-10T19:00:00Z";

#[sqlx::test(migrations = false)]
async fn syncs_an_acceptance_to_the_owners_device(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;
    let mut device = Device::new(&fixture.studio);
    device.pull().await;

    fixture.answer("accept", 1, " Hira Siddiqui ").await;

    let record = &device.pull().await["records"]["quotation"][0];
    assert_eq!(
        (&record["status"], &record["acceptedBy"]),
        (&json!("accepted"), &json!("Hira Siddiqui"))
    );
}

#[sqlx::test(migrations = false)]
async fn accepts_in_the_last_minute_of_the_owners_day(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;
    fixture.app.set_time(LAST_VALID_MINUTE);
    fixture.app.run_scheduled_tasks().await;

    fixture.accept(1).await;

    assert_eq!(fixture.get_record().await["status"], "accepted");
}

#[sqlx::test(migrations = false)]
async fn refuses_acceptance_at_local_midnight_before_the_scheduler_runs(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;
    fixture.app.set_time(FIRST_EXPIRED_MINUTE);

    fixture.accept(1).await;

    assert_eq!(fixture.get_record().await["answeredAt"], json!(null));
    fixture
        .open_page()
        .await
        .assert_text_contains("This quotation has expired");
}

#[sqlx::test(migrations = false)]
async fn stores_the_expiry_after_local_midnight(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;
    fixture.app.set_time(FIRST_EXPIRED_MINUTE);

    fixture.app.run_scheduled_tasks().await;

    assert_eq!(fixture.get_record().await["status"], "expired");
}

#[sqlx::test(migrations = false)]
async fn accepts_an_expired_quotation_after_its_renewal(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;
    fixture.app.set_time(FIRST_EXPIRED_MINUTE);
    fixture.app.run_scheduled_tasks().await;
    fixture.save(json!({ "validUntil": "2027-03-20" })).await;

    fixture.accept(2).await;

    assert_eq!(fixture.get_record().await["status"], "accepted");
}

#[sqlx::test(migrations = false)]
async fn notifies_the_owner_once_for_two_simultaneous_acceptances(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;

    let (first, second) = tokio::join!(fixture.accept(1), fixture.accept(1));

    assert_eq!(
        [first.status_code(), second.status_code()],
        [StatusCode::SEE_OTHER; 2]
    );
    assert_eq!(fixture.list_notification_kinds().await, ["quotations.accepted"]);
}

#[sqlx::test(migrations = false)]
async fn never_accepts_an_edit_that_races_with_the_acceptance(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;
    let edit = fixture.build_edit(json!({ "items": build_items(90_000) }));

    tokio::join!(fixture.accept(1), fixture.push(edit));

    let record = fixture.get_record().await;
    let outcome = json!([
        record["status"],
        record["total"],
        fixture.list_draft_copies().await.len()
    ]);
    assert!(
        [json!(["accepted", 80_000, 1]), json!(["sent", 90_000, 0])].contains(&outcome),
        "{outcome}"
    );
}

#[sqlx::test(migrations = false)]
async fn shows_the_new_total_instead_of_accepting_a_stale_revision(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;
    fixture.save(json!({ "items": build_items(90_000) })).await;

    let page = fixture.accept(1).await;

    page.assert_text_contains("The total is now \u{2068}Rs 90,000");
    assert_eq!(fixture.get_record().await["status"], "sent");
}

#[sqlx::test(migrations = false)]
async fn keeps_an_acceptance_when_a_decline_follows(pool: PgPool) {
    let fixture = Fixture::with_accepted(pool, json!({})).await;

    fixture.answer("decline", 1, "").await;

    assert_eq!(fixture.get_record().await["status"], "accepted");
}

#[sqlx::test(migrations = false)]
async fn asks_for_a_name_to_accept(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;

    let page = fixture.answer("accept", 1, "  ").await;

    page.assert_status(StatusCode::UNPROCESSABLE_ENTITY);
    page.assert_text_contains("Enter your name to accept.");
}

#[sqlx::test(migrations = false)]
async fn keeps_a_message_that_is_too_long_in_the_form(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;
    let message = "م".repeat(4_001);

    let page = fixture.answer("change", 1, &message).await;

    page.assert_text_contains("Use at most 4000 characters.");
    page.assert_text_contains(message);
}

#[sqlx::test(migrations = false)]
async fn stores_a_decline_with_its_reason(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;

    fixture.answer("decline", 1, "The dates moved").await;

    let record = fixture.get_record().await;
    assert_eq!(
        (&record["status"], &record["clientMessage"]),
        (&json!("declined"), &json!("The dates moved"))
    );
}

#[sqlx::test(migrations = false)]
async fn stays_open_after_a_request_for_a_change(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;

    fixture.answer("change", 1, "Add a drone").await;

    let record = fixture.get_record().await;
    assert_eq!(
        (&record["status"], &record["clientMessage"]),
        (&json!("sent"), &json!("Add a drone"))
    );
}

#[sqlx::test(migrations = false)]
async fn records_an_acceptance_given_by_phone(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;

    fixture
        .studio
        .post_json(&fixture.build_route("acceptance"), json!({ "revision": 1 }))
        .await;

    fixture
        .open_page()
        .await
        .assert_text_contains("recorded your acceptance on 1 March 2027");
}

#[sqlx::test(migrations = false)]
async fn refuses_to_record_the_acceptance_of_a_draft(pool: PgPool) {
    let fixture = Fixture::with_draft(pool, json!({})).await;

    let response = fixture
        .studio
        .post(&fixture.build_route("acceptance"))
        .json(&json!({ "revision": 1 }))
        .await;

    response.assert_error_code("quotation_not_open");
}
