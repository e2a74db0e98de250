use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::{
    harness::{
        ApiClient, TestApp,
        support::signature::{FULL_STROKE, draw_signature},
    },
    sync::device::create_client,
};

const BROWSER: &str = "Mozilla/5.0 (Linux; Android 14) Chrome/130.0 Mobile";

/// A Jaipur studio and its draft for Neha, which reads "The fee is 5,000."
pub struct Fixture {
    pub app: TestApp,
    pub studio: ApiClient,
    pub client_id: Uuid,
    /// The agreement's path in the API.
    pub path: String,
}

impl Fixture {
    pub async fn new(pool: PgPool) -> Self {
        let app = TestApp::new(pool).await;
        let studio = app.create_studio_in("in-jaipur").await;
        let client_id = create_client(&studio, "Neha").await;
        let fixture = Self {
            app,
            studio,
            client_id,
            path: format!("/agreements/{}", Uuid::new_v4()),
        };
        fixture.save_fee("5,000").await.assert_status_ok();
        fixture
    }

    pub fn build_input(&self, fee: &str) -> Value {
        json!({
            "clientId": self.client_id,
            "language": "en",
            "title": "Wedding",
            "templateBody": "The fee is {{fee}}.",
            "fieldValues": { "fee": fee },
        })
    }

    pub async fn save_fee(&self, fee: &str) -> TestResponse {
        self.studio.put(&self.path).json(&self.build_input(fee)).await
    }

    pub async fn load(&self) -> Value {
        self.studio.get_json(&self.path).await
    }

    /// Returns the path of the link page.
    pub async fn send(&self) -> String {
        let agreement = self
            .studio
            .post_json(&format!("{}/link", self.path), json!({}))
            .await;
        let url: url::Url = agreement["linkUrl"].as_str().unwrap().parse().unwrap();
        url.path().to_owned()
    }

    pub async fn revoke(&self) {
        self.studio
            .delete(&format!("{}/link", self.path))
            .await
            .assert_status_success();
    }

    pub async fn open_page(&self, link: &str) -> TestResponse {
        self.app.server.get(link).add_header("user-agent", BROWSER).await
    }

    pub async fn submit_form(&self, link: &str, name: &str, signature: &str) -> TestResponse {
        self.app
            .server
            .post(link)
            .form(&[("name", name), ("signature", signature)])
            .await
    }

    pub async fn sign_by_link(&self, link: &str, name: &str) -> TestResponse {
        self.submit_form(link, name, &draw_signature(FULL_STROKE)).await
    }

    /// `viewed` is the agreement as the signer read it.
    pub async fn sign_in_person(&self, viewed: &Value, step_count: u32) -> TestResponse {
        let body = json!({ "signerName": "Neha", "signature": draw_signature(step_count), "updatedAt": viewed["updatedAt"] });
        self.studio
            .post(&format!("{}/signature", self.path))
            .json(&body)
            .await
    }
}
