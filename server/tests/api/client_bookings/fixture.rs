use std::{collections::BTreeMap, sync::Mutex};

use axum_test::{TestRequest, TestResponse};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::harness::{ApiClient, TestApp};

pub const PHONE: &str = "+923001234567";

/// A Karachi studio, and one browser on its profile page.
pub struct Fixture {
    pub app: TestApp,
    pub studio: ApiClient,
    pub request_id: Uuid,
    cookies: Mutex<BTreeMap<String, String>>,
}

impl Fixture {
    pub async fn new(pool: PgPool) -> Self {
        let app = TestApp::new(pool).await;
        let studio = app.create_studio_in("pk-karachi").await;
        Self {
            app,
            studio,
            request_id: Uuid::new_v4(),
            cookies: Mutex::default(),
        }
    }

    /// `suffix` follows `/p/{userId}`.
    pub async fn open_page(&self, suffix: &str) -> TestResponse {
        self.send_with_cookies(self.app.server.get(&format!("/p/{}{suffix}", self.studio.id)))
            .await
    }

    /// Posts `fields` with the browser's CSRF token, unless they have their own.
    pub async fn submit_form(&self, suffix: &str, fields: &[(&str, &str)]) -> TestResponse {
        let html = self.open_page("/book").await.text();
        let (_, after_name) = html.split_once(r#"name="csrf" value=""#).unwrap();
        let mut form = BTreeMap::from([("csrf", &after_name[..64])]);
        form.extend(fields.iter().copied());
        let request = self.app.server.post(&format!("/p/{}{suffix}", self.studio.id));
        self.send_with_cookies(request.form(&form)).await
    }

    /// Submits Hira's request for a mehndi on 10 March, with `overrides` replacing fields.
    pub async fn submit_request(&self, overrides: &[(&str, &str)]) -> TestResponse {
        let id = self.request_id.to_string();
        let defaults = [
            ("id", id.as_str()),
            ("action", "send"),
            ("name", "Hira"),
            ("identifier", "0300 1234567"),
            ("event.name", "Mehndi"),
            ("event.date", "2027-03-10"),
        ];
        self.submit_form("/book", &[&defaults, overrides].concat()).await
    }

    pub async fn send_confirmed_request(&self) {
        self.submit_request(&[]).await.assert_status_ok();
        let code = self.app.fakes.find_last_code(PHONE).unwrap();
        self.submit_request(&[("action", "confirm"), ("code", &code)])
            .await
            .assert_status_see_other();
    }

    pub async fn list_inbox(&self) -> Vec<Value> {
        self.studio.get_json("/booking-requests").await["items"]
            .as_array()
            .unwrap()
            .clone()
    }

    pub async fn accept(&self, save_anyway: bool) -> TestResponse {
        let path = format!("/booking-requests/{}/accept", self.request_id);
        self.studio
            .post(&path)
            .json(&json!({ "saveAnyway": save_anyway }))
            .await
    }

    pub async fn decline(&self, reply: &str) -> TestResponse {
        let path = format!("/booking-requests/{}/decline", self.request_id);
        self.studio.post(&path).json(&json!({ "reply": reply })).await
    }

    pub fn clear_cookies(&self) {
        self.cookies.lock().unwrap().clear();
    }

    async fn send_with_cookies(&self, request: TestRequest) -> TestResponse {
        let pairs: Vec<String> = self.cookies.lock().unwrap().values().cloned().collect();
        let response = request.add_header("cookie", pairs.join("; ")).await;
        for cookie in response.iter_cookies() {
            let pair = cookie.stripped().to_string();
            self.cookies
                .lock()
                .unwrap()
                .insert(cookie.name().to_owned(), pair);
        }
        response
    }
}
