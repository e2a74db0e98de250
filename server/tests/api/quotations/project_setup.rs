use axum_test::TestResponse;
use lamha_server::{
    domain::Currency,
    features::bookings::{self, BookingSource, CalendarEvent, Event, NewBooking},
    write_transaction::WriteTransaction,
};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::fixture::Fixture;
use crate::harness::ResponseExt;

fn build_wedding() -> Value {
    json!({
        "title": "Hira & Omar",
        "events": [
            { "name": "Nikah", "date": "2027-04-10", "startTime": "14:00", "endTime": "17:00", "venue": "" },
            { "name": "Baraat", "date": "2027-04-10", "startTime": "19:00", "endTime": "23:00", "venue": "" },
        ],
        "instalments": [
            { "milestone": "booking", "amount": 20_000 },
            { "milestone": "first_event", "amount": 50_000 },
            { "milestone": "delivery", "amount": 10_000 },
        ],
    })
}

async fn set_up_project(fixture: &Fixture) -> TestResponse {
    let request = fixture.studio.post(&fixture.build_route("project"));
    request.json(&json!({ "saveAnyway": false })).await
}

/// Books the whole of 10 April for a client, and returns the booking's id.
async fn create_client_booking(fixture: &Fixture) -> Uuid {
    let event: Event =
        serde_json::from_value(json!({ "name": "Wedding", "date": "2027-04-10", "venue": "" })).unwrap();
    let target = CalendarEvent {
        id: Uuid::new_v4(),
        event: &event,
        time_zone: chrono_tz::Asia::Karachi,
    };
    let booking = NewBooking {
        source: BookingSource::Client,
        ..NewBooking::new(fixture.studio.id, "Omar Siddiqui", target, Currency::Pkr)
    };
    let mut transaction = WriteTransaction::begin(&fixture.app.state).await.unwrap();
    let booking = bookings::service::create_booking(&mut transaction, booking)
        .await
        .unwrap();
    transaction.commit().await.unwrap();
    booking.id
}

async fn list_event_names(fixture: &Fixture) -> Vec<Value> {
    let projects = fixture.list_records("project").await;
    let events = projects
        .iter()
        .flat_map(|project| project["events"].as_array().unwrap());
    events.map(|event| event["event"]["name"].clone()).collect()
}

#[sqlx::test(migrations = false)]
async fn creates_the_project_with_the_quotations_events(pool: PgPool) {
    let fixture = Fixture::with_accepted(pool, build_wedding()).await;

    set_up_project(&fixture).await.assert_status_ok();

    assert_eq!(fixture.list_records("project").await[0]["title"], "Hira & Omar");
    assert_eq!(list_event_names(&fixture).await, ["Nikah", "Baraat"]);
}

#[sqlx::test(migrations = false)]
async fn charges_each_instalment_with_its_due_date(pool: PgPool) {
    let fixture = Fixture::with_accepted(pool, build_wedding()).await;

    set_up_project(&fixture).await;

    let mut entries = fixture.list_records("ledgerEntry").await;
    entries.sort_by_key(|entry| entry["amount"].as_i64());
    let charges: Value = entries
        .iter()
        .map(|entry| json!([entry["amount"], entry["dueDate"]]))
        .collect();
    assert_eq!(
        charges,
        json!([[10_000, null], [20_000, "2027-03-01"], [50_000, "2027-04-10"]])
    );
}

#[sqlx::test(migrations = false)]
async fn creates_one_project_and_one_charge_for_two_simultaneous_requests(pool: PgPool) {
    let fixture = Fixture::with_accepted(pool, json!({})).await;

    let (first, second) = tokio::join!(set_up_project(&fixture), set_up_project(&fixture));

    assert_eq!(first.json::<Value>(), second.json::<Value>());
    assert_eq!(fixture.list_records("project").await.len(), 1);
    assert_eq!(fixture.list_records("ledgerEntry").await.len(), 1);
}

#[sqlx::test(migrations = false)]
async fn does_not_charge_again_after_the_projects_deletion(pool: PgPool) {
    let fixture = Fixture::with_accepted(pool, json!({})).await;
    let project: Value = set_up_project(&fixture).await.json();
    let project_path = format!("/projects/{}", project["projectId"].as_str().unwrap());
    fixture.studio.delete(&project_path).await.assert_status_success();

    set_up_project(&fixture).await.assert_status_ok();

    assert_eq!(fixture.list_records("ledgerEntry").await.len(), 1);
}

#[sqlx::test(migrations = false)]
async fn adds_only_the_missing_events_to_an_existing_project(pool: PgPool) {
    let mut fixture = Fixture::new(pool).await;
    let (mut wedding, project_id) = (build_wedding(), Uuid::new_v4());
    let events = json!([{ "id": Uuid::new_v4(), "event": wedding["events"][0], "neededRoles": [] }]);
    let project = json!({ "id": project_id, "title": "Hira", "events": events, "deliverables": [], "saveAnyway": false });
    fixture.studio.post_json("/projects", project).await;
    wedding["projectId"] = json!(project_id);
    fixture.save(wedding).await;
    fixture.send().await;
    fixture.accept(1).await;

    set_up_project(&fixture).await.assert_status_ok();

    assert_eq!(list_event_names(&fixture).await, ["Nikah", "Baraat"]);
}

#[sqlx::test(migrations = false)]
async fn joins_the_clients_booking_to_its_event_without_a_clash(pool: PgPool) {
    let mut fixture = Fixture::new(pool).await;
    let mut wedding = build_wedding();
    wedding["bookingId"] = json!(create_client_booking(&fixture).await);
    fixture.save(wedding).await;
    fixture.send().await;
    fixture.accept(1).await;

    set_up_project(&fixture).await.assert_status_ok();

    let bookings = fixture.list_records("booking").await;
    let client_booking = bookings
        .iter()
        .find(|booking| booking["source"] == "client")
        .unwrap();
    assert_eq!(
        client_booking["eventId"],
        fixture.list_records("project").await[0]["events"][0]["id"]
    );
}

#[sqlx::test(migrations = false)]
async fn warns_of_a_clash_with_another_booking(pool: PgPool) {
    let fixture = Fixture::with_accepted(pool, build_wedding()).await;
    create_client_booking(&fixture).await;

    set_up_project(&fixture).await.assert_error_code("booking_clash");
}

#[sqlx::test(migrations = false)]
async fn refuses_a_quotation_that_is_not_accepted(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;

    set_up_project(&fixture)
        .await
        .assert_error_code("quotation_not_accepted");
}
