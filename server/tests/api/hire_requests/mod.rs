mod answering;
mod project_events;
mod sending;

use axum_test::TestResponse;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::{
    bookings::build_event,
    harness::{ApiClient, TestApp, get_id},
};

pub const EVENT_DATE: &str = "2027-04-05";
const PATH: &str = "/hire-requests";

pub struct Parties {
    pub studio: ApiClient,
    pub crew: ApiClient,
}

impl Parties {
    pub async fn new(app: &TestApp) -> Self {
        Self {
            studio: app.create_studio().await,
            crew: app.create_freelancer().await,
        }
    }

    /// Books the crew member for `EVENT_DATE` and returns the booking's path.
    pub async fn create_booking(&self) -> String {
        let request: Value = self.accept(&self.send_request().await, true).await.json();
        format!("/bookings/{}", request["bookingId"].as_str().unwrap())
    }

    /// Also moves the clock past the event.
    pub async fn complete_booking(&self, app: &TestApp) -> String {
        let booking_path = self.create_booking().await;
        app.set_time("2027-04-06T06:00:00Z");
        self.studio
            .post_json(&format!("{booking_path}/complete"), Value::Null)
            .await;
        booking_path
    }

    fn build_request(&self) -> Value {
        json!({
            "id": Uuid::new_v4(), "recipientId": self.crew.id, "role": "photographer", "fee": 18_000,
            "event": build_event(EVENT_DATE, "18:00", "22:00"),
        })
    }

    /// Returns the request's path.
    async fn send_request(&self) -> String {
        self.send(self.build_request()).await
    }

    async fn send(&self, body: Value) -> String {
        format!("{PATH}/{}", get_id(&self.studio.post_json(PATH, body).await))
    }

    async fn accept(&self, request_path: &str, save_anyway: bool) -> TestResponse {
        self.crew
            .post(&format!("{request_path}/accept"))
            .json(&json!({ "saveAnyway": save_anyway }))
            .await
    }
}
