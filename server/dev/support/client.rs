use std::sync::Arc;

use axum::http::Method;
use axum_test::{
    TestRequest, TestResponse, TestServer,
    multipart::{MultipartForm, Part},
};
use lamha_server::features::auth::types::SignInResult;
use serde_json::Value;
use uuid::Uuid;

use super::pictures::build_image;

/// Calls the router in process as one signed-in user. The `_json` methods expect success.
#[derive(Clone)]
pub struct ApiClient {
    pub id: Uuid,
    pub token: String,
    server: Arc<TestServer>,
}

impl ApiClient {
    pub fn new(server: Arc<TestServer>, session: SignInResult) -> Self {
        Self {
            id: session.user.id,
            token: session.token,
            server,
        }
    }

    pub fn get(&self, path: &str) -> TestRequest {
        self.build_request(Method::GET, path)
    }

    pub fn post(&self, path: &str) -> TestRequest {
        self.build_request(Method::POST, path)
    }

    pub fn put(&self, path: &str) -> TestRequest {
        self.build_request(Method::PUT, path)
    }

    pub fn patch(&self, path: &str) -> TestRequest {
        self.build_request(Method::PATCH, path)
    }

    pub fn delete(&self, path: &str) -> TestRequest {
        self.build_request(Method::DELETE, path)
    }

    pub async fn get_json(&self, path: &str) -> Value {
        read_success(self.get(path).await)
    }

    pub async fn post_json(&self, path: &str, body: Value) -> Value {
        read_success(self.post(path).json(&body).await)
    }

    pub async fn put_json(&self, path: &str, body: Value) -> Value {
        read_success(self.put(path).json(&body).await)
    }

    pub async fn patch_json(&self, path: &str, body: Value) -> Value {
        read_success(self.patch(path).json(&body).await)
    }

    pub async fn upload_file(&self, purpose: &str, bytes: Vec<u8>) -> TestResponse {
        let file = Part::bytes(bytes).file_name("a.jpg").mime_type("image/jpeg");
        let form = MultipartForm::new()
            .add_text("purpose", purpose.to_owned())
            .add_part("file", file);
        self.post("/media").multipart(form).await
    }

    /// Uploads a small image and returns its media id.
    pub async fn upload_image(&self, purpose: &str) -> Uuid {
        let response = self
            .upload_file(purpose, build_image(8, 8, image::ImageFormat::Jpeg))
            .await;
        get_id(&read_success(response))
    }

    fn build_request(&self, method: Method, path: &str) -> TestRequest {
        self.server.method(method, path).authorization_bearer(&self.token)
    }
}

/// Returns the `id` of a JSON record.
pub fn get_id(record: &Value) -> Uuid {
    serde_json::from_value(record["id"].clone()).unwrap_or_else(|_| panic!("no id in {record}"))
}

/// Asserts a 2xx status and returns the JSON body, or null if it is empty.
fn read_success(response: TestResponse) -> Value {
    response.assert_status_success();
    if response.as_bytes().is_empty() {
        Value::Null
    } else {
        response.json()
    }
}
