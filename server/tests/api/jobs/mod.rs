mod acceptance;
mod applications;
mod feed;
mod posting;

use axum_test::TestResponse;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::{
    bookings::build_event,
    harness::{ApiClient, TestApp},
};

pub const PAY: i64 = 18_000;

/// One photographer in Lahore, on 10 March from 18:00 to 22:00.
pub fn build_job() -> Value {
    json!({
        "title": "Wedding in DHA",
        "description": "",
        "cityId": "pk-lahore",
        "pay": PAY,
        "events": [{ "event": build_event("2027-03-10", "18:00", "22:00") }],
        "roles": [{ "role": "photographer", "headcount": 1 }],
        "saveAnyway": false,
    })
}

pub fn build_job_with(field: &str, value: Value) -> Value {
    let mut job = build_job();
    job[field] = value;
    job
}

pub fn build_two_event_job() -> Value {
    let events =
        ["2027-03-10", "2027-03-11"].map(|date| json!({ "event": build_event(date, "18:00", "22:00") }));
    build_job_with("events", json!(events))
}

pub fn build_application() -> Value {
    json!({ "id": Uuid::new_v4(), "role": "photographer", "note": "" })
}

pub struct PostedJob {
    pub studio: ApiClient,
    pub path: String,
}

impl PostedJob {
    pub async fn create(app: &TestApp) -> Self {
        Self::create_from(app, build_job()).await
    }

    /// Posts `body` as a new studio.
    pub async fn create_from(app: &TestApp, body: Value) -> Self {
        let (studio, path) = (app.create_studio().await, format!("/jobs/{}", Uuid::new_v4()));
        studio.put_json(&path, body).await;
        Self { studio, path }
    }

    pub async fn get_detail(&self) -> Value {
        self.studio.get_json(&self.path).await
    }

    /// Returns a body that saves the job unchanged.
    pub async fn build_edit(&self) -> Value {
        let mut detail = self.get_detail().await;
        let mut edit = build_job_with("events", detail["events"].take());
        edit["roles"] = detail["job"]["roles"].take();
        edit
    }

    pub async fn run_action(&self, action: &str) {
        let path = format!("{}/{action}", self.path);
        self.studio
            .post_json(&path, json!({ "reason": "Postponed" }))
            .await;
    }

    pub async fn send_application(&self, applicant: &ApiClient, body: &Value) -> TestResponse {
        applicant
            .post(&format!("{}/applications", self.path))
            .json(body)
            .await
    }

    /// Returns the application's path.
    pub async fn apply(&self, applicant: &ApiClient) -> String {
        let body = build_application();
        self.send_application(applicant, &body)
            .await
            .assert_status_success();
        format!("/applications/{}", body["id"].as_str().unwrap())
    }

    pub async fn accept(&self, application_path: &str, save_anyway: bool) -> TestResponse {
        let request = self.studio.post(&format!("{application_path}/accept"));
        request.json(&json!({ "saveAnyway": save_anyway })).await
    }

    /// Accepts the application of a new freelancer, and returns that freelancer.
    pub async fn hire(&self, app: &TestApp) -> ApiClient {
        let crew = app.create_freelancer().await;
        self.accept(&self.apply(&crew).await, false)
            .await
            .assert_status_success();
        crew
    }
}
