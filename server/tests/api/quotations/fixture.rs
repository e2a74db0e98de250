use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::{
    harness::{ApiClient, TestApp},
    sync::device::{Device, build_delete, build_upsert, create_client, download_records},
};

pub const BROWSER: &str = "Mozilla/5.0 (Linux; Android 14) Chrome/130.0 Mobile";

/// A Karachi studio, its client Omar Siddiqui, and the id of one quotation for 80,000, valid until 10 March.
pub struct Fixture {
    pub app: TestApp,
    pub studio: ApiClient,
    pub client_id: Uuid,
    pub id: Uuid,
    /// The link page's path. Empty until the quotation is sent.
    pub path: String,
}

pub fn build_items(unit_price: i64) -> Value {
    json!([{ "description": "Photography", "details": "", "qty": 1, "unitPrice": unit_price }])
}

impl Fixture {
    /// The quotation does not exist yet.
    pub async fn new(pool: PgPool) -> Self {
        let app = TestApp::new(pool).await;
        let studio = app.create_studio_in("pk-karachi").await;
        let client_id = create_client(&studio, "Omar Siddiqui").await;
        Self {
            app,
            studio,
            client_id,
            id: Uuid::new_v4(),
            path: String::new(),
        }
    }

    pub async fn with_draft(pool: PgPool, overrides: Value) -> Self {
        let fixture = Self::new(pool).await;
        fixture.save(overrides).await;
        fixture
    }

    pub async fn with_sent(pool: PgPool, overrides: Value) -> Self {
        let mut fixture = Self::with_draft(pool, overrides).await;
        fixture.send().await;
        fixture
    }

    pub async fn with_accepted(pool: PgPool, overrides: Value) -> Self {
        let fixture = Self::with_sent(pool, overrides).await;
        fixture.accept(1).await.assert_status_see_other();
        fixture
    }

    /// Builds an upsert of the quotation, with `overrides` replacing fields of the payload.
    pub fn build_edit(&self, overrides: Value) -> Value {
        let mut payload = json!({
            "clientId": self.client_id, "language": "en", "title": "", "events": [], "items": build_items(80_000),
            "currency": "PKR", "discount": 0, "taxLabel": "", "taxBasisPoints": 0, "validUntil": "2027-03-10",
            "instalments": [], "terms": "",
        });
        for (key, value) in overrides.as_object().unwrap() {
            payload[key] = value.clone();
        }
        build_upsert("quotation", self.id, payload)
    }

    /// Returns the operation's outcome.
    pub async fn push(&self, operation: Value) -> Value {
        Device::new(&self.studio).push_one(operation).await
    }

    pub async fn save(&self, overrides: Value) {
        Device::new(&self.studio).apply(self.build_edit(overrides)).await;
    }

    pub async fn delete(&self) -> Value {
        self.push(build_delete("quotation", self.id)).await
    }

    pub fn build_route(&self, action: &str) -> String {
        format!("/quotations/{}/{action}", self.id)
    }

    pub async fn send(&mut self) {
        let link = self.studio.post_json(&self.build_route("link"), json!({})).await;
        self.path = link["url"].as_str().unwrap().replace("https://lamha.test", "");
    }

    pub async fn open_page(&self) -> TestResponse {
        self.app
            .server
            .get(&self.path)
            .add_header("user-agent", BROWSER)
            .await
    }

    pub async fn answer(&self, step: &str, revision: i32, text: &str) -> TestResponse {
        let request = self.app.server.post(&self.path).add_query_param("step", step);
        request
            .form(&[("revision", &*revision.to_string()), ("text", text)])
            .await
    }

    pub async fn accept(&self, revision: i32) -> TestResponse {
        self.answer("accept", revision, "Omar Siddiqui").await
    }

    pub async fn list_records(&self, entity: &str) -> Vec<Value> {
        download_records(&self.studio, entity).await
    }

    /// Returns the quotation as a device pulls it.
    pub async fn get_record(&self) -> Value {
        let records = self.list_records("quotation").await;
        records
            .into_iter()
            .find(|record| record["id"] == json!(self.id))
            .unwrap()
    }

    pub async fn list_draft_copies(&self) -> Vec<Value> {
        let mut records = self.list_records("quotation").await;
        records.retain(|record| record["copiedFromId"] == json!(self.id));
        records
    }

    pub async fn list_notification_kinds(&self) -> Vec<Value> {
        let page = self.studio.get_json("/notifications").await;
        page["items"]
            .as_array()
            .unwrap()
            .iter()
            .map(|item| item["kind"].clone())
            .collect()
    }

    /// Runs a statement whose `$1` is `id`.
    pub async fn execute_sql(&self, sql: &'static str, id: Uuid) {
        sqlx::query(sql).bind(id).execute(&self.app.pool).await.unwrap();
    }
}
