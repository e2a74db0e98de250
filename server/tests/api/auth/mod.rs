mod codes;
mod contacts;
mod delivery;
mod sessions;

use axum_test::TestResponse;
use serde_json::{Value, json};

use crate::harness::TestApp;

const PHONE: &str = "+923012345678";

async fn request_code(app: &TestApp, identifier: &str) -> TestResponse {
    let body = json!({ "identifier": identifier, "country": "PK", "language": "en" });
    app.server.post("/auth/request").json(&body).await
}

/// Requests a code for a normalised identifier and returns it.
async fn receive_code(app: &TestApp, identifier: &str) -> String {
    request_code(app, identifier).await.assert_status_ok();
    app.fakes.find_last_code(identifier).unwrap()
}

async fn verify_code(app: &TestApp, identifier: &str, code: &str) -> TestResponse {
    app.server
        .post("/auth/verify")
        .json(&json!({ "identifier": identifier, "code": code }))
        .await
}

async fn sign_in(app: &TestApp, identifier: &str) -> Value {
    let code = receive_code(app, identifier).await;
    verify_code(app, identifier, &code).await.json()
}
