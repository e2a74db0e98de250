use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::{PATH, Parties};
use crate::{
    bookings::{build_event, list_bookings},
    harness::{ApiClient, ResponseExt, TestApp},
};

struct ProjectEvent {
    id: Uuid,
    path: String,
}

async fn create_project_event(owner: &ApiClient) -> ProjectEvent {
    let (project_id, id) = (Uuid::new_v4(), Uuid::new_v4());
    let events =
        json!([{ "id": id, "event": build_event("2027-04-20", "18:00", "22:00"), "neededRoles": [] }]);
    let project = json!({ "id": project_id, "title": "Hira & Omar", "events": events, "deliverables": [], "saveAnyway": false });
    owner.post_json("/projects", project).await;
    ProjectEvent {
        id,
        path: format!("/projects/{project_id}/events/{id}"),
    }
}

fn build_request(parties: &Parties, event: &ProjectEvent) -> Value {
    let mut body = parties.build_request();
    body["projectEventId"] = json!(event.id);
    body
}

#[sqlx::test(migrations = false)]
async fn the_booking_joins_the_projects_event(pool: PgPool) {
    let parties = Parties::new(&TestApp::new(pool).await).await;
    let event = create_project_event(&parties.studio).await;

    parties
        .accept(&parties.send(build_request(&parties, &event)).await, false)
        .await;

    assert_eq!(list_bookings(&parties.crew).await[0]["eventId"], json!(event.id));
}

#[sqlx::test(migrations = false)]
async fn refuses_another_users_event(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let parties = Parties::new(&app).await;
    let event = create_project_event(&app.create_studio().await).await;

    let response = parties
        .studio
        .post(PATH)
        .json(&build_request(&parties, &event))
        .await;

    response.assert_field_error("projectEventId", "invalid");
}

#[sqlx::test(migrations = false)]
async fn an_unanswered_request_moves_with_its_event(pool: PgPool) {
    let parties = Parties::new(&TestApp::new(pool).await).await;
    let event = create_project_event(&parties.studio).await;
    let path = parties.send(build_request(&parties, &event)).await;
    let moved_event = build_event("2027-04-22", "19:00", "23:00");

    parties
        .studio
        .put_json(
            &event.path,
            json!({ "event": moved_event, "neededRoles": [], "saveAnyway": false }),
        )
        .await;

    assert_eq!(parties.crew.get_json(&path).await["event"], moved_event);
}

#[sqlx::test(migrations = false)]
async fn deleting_the_event_cancels_an_unanswered_request(pool: PgPool) {
    let parties = Parties::new(&TestApp::new(pool).await).await;
    let event = create_project_event(&parties.studio).await;
    let path = parties.send(build_request(&parties, &event)).await;

    parties.studio.delete(&event.path).await.assert_status_success();

    assert_eq!(parties.crew.get_json(&path).await["status"], "cancelled");
}
