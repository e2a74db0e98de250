use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::{
    harness::{ApiClient, TestApp, get_id},
    sync::device::download_records,
};

/// A studio's project "Hira & Omar", with a Mehndi on 10 March 2027 and one deliverable.
pub struct Wedding {
    pub app: TestApp,
    pub studio: ApiClient,
    pub project_id: Uuid,
    pub event_id: Uuid,
}

pub fn build_event(name: &str, date: &str) -> Value {
    json!({ "name": name, "date": date, "startTime": "20:00", "endTime": "23:00", "venue": "Garden Hall" })
}

pub fn build_project(project_id: Uuid, event_id: Uuid) -> Value {
    json!({
        "id": project_id,
        "title": "Hira & Omar",
        "events": [{ "id": event_id, "event": build_event("Mehndi", "2027-03-10"), "neededRoles": ["photographer"] }],
        "deliverables": ["photos"],
        "saveAnyway": false,
    })
}

/// Returns the user's only record of `entity`.
pub async fn download_record(user: &ApiClient, entity: &str) -> Value {
    let mut records = download_records(user, entity).await;
    assert_eq!(records.len(), 1, "expected one {entity}, got {records:?}");
    records.remove(0)
}

impl Wedding {
    pub async fn new(pool: PgPool) -> Self {
        let app = TestApp::new(pool).await;
        let studio = app.create_studio().await;
        let (project_id, event_id) = (Uuid::new_v4(), Uuid::new_v4());
        studio
            .post_json("/projects", build_project(project_id, event_id))
            .await;
        Self {
            app,
            studio,
            project_id,
            event_id,
        }
    }

    pub fn get_path(&self) -> String {
        format!("/projects/{}", self.project_id)
    }

    pub fn get_event_path(&self) -> String {
        format!("{}/events/{}", self.get_path(), self.event_id)
    }

    pub async fn move_event(&self, date: &str) {
        let body = json!({ "event": build_event("Mehndi", date), "neededRoles": [], "saveAnyway": false });
        self.studio.put_json(&self.get_event_path(), body).await;
    }

    /// Returns the id of the new hire request.
    pub async fn request_crew(&self, crew: &ApiClient, fee: i64) -> Uuid {
        let request = json!({
            "id": Uuid::new_v4(),
            "recipientId": crew.id,
            "projectEventId": self.event_id,
            "event": build_event("Mehndi", "2027-03-10"),
            "role": "photographer",
            "fee": fee,
        });
        get_id(&self.studio.post_json("/hire-requests", request).await)
    }

    pub async fn book_crew(&self, crew: &ApiClient, fee: i64) {
        let path = format!("/hire-requests/{}/accept", self.request_crew(crew, fee).await);
        crew.post_json(&path, json!({ "saveAnyway": false })).await;
    }

    pub async fn create_booked_crew(&self) -> ApiClient {
        let crew = self.app.create_freelancer().await;
        self.book_crew(&crew, 15_000).await;
        crew
    }

    pub async fn cancel_crew(&self, crew: &ApiClient) {
        let booking_id = get_id(&download_record(crew, "booking").await);
        let path = format!("/bookings/{booking_id}/cancel");
        self.studio
            .post_json(&path, json!({ "reason": "Smaller event" }))
            .await;
    }

    pub async fn get_shot_list_id(&self) -> Uuid {
        let checklists = download_records(&self.studio, "checklist").await;
        get_id(checklists.iter().find(|list| list["kind"] == "shotlist").unwrap())
    }

    /// Returns the shot list's items in order, as `user` receives them.
    pub async fn list_shots(&self, user: &ApiClient) -> Vec<Value> {
        let checklist_id = json!(self.get_shot_list_id().await);
        let mut items = download_records(user, "checklistItem").await;
        items.retain(|item| item["checklistId"] == checklist_id);
        items.sort_by_key(|item| item["position"].as_i64());
        items
    }
}
