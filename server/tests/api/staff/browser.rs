use std::sync::Arc;

use axum_extra::extract::cookie::Cookie;
use axum_test::{TestResponse, TestServer};
use lamha_server::features::staff::accounts::add_staff;
use regex::Regex;

use crate::harness::TestApp;

pub const STAFF_EMAIL: &str = "sana@example.com";

/// A staff member's browser, signed in to the console by e-mail code.
pub struct StaffBrowser {
    server: Arc<TestServer>,
    pub cookie: Cookie<'static>,
}

impl StaffBrowser {
    pub async fn sign_in(app: &TestApp) -> Self {
        add_staff(&app.pool, STAFF_EMAIL, "Sana").await.unwrap();
        app.server
            .post("/staff/sign-in")
            .form(&[("email", STAFF_EMAIL)])
            .await;
        let code = app.fakes.find_last_code(STAFF_EMAIL).unwrap();
        let response = app
            .server
            .post("/staff/sign-in/code")
            .form(&[("email", STAFF_EMAIL), ("code", &code)])
            .await;
        Self {
            server: app.server.clone(),
            cookie: response.cookie("lamha_staff"),
        }
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        self.server.get(path).add_cookie(self.cookie.clone()).await
    }

    /// Returns the first capture of `pattern` in the page at `path`.
    pub async fn find_in_page(&self, path: &str, pattern: &str) -> String {
        let html = self.get(path).await.text();
        Regex::new(pattern).unwrap().captures(&html).expect(pattern)[1].to_owned()
    }

    /// Returns the path of the first row of the queue at `path`.
    pub async fn find_first_row(&self, path: &str) -> String {
        self.find_in_page(path, r#"<li><a href="([^"]+)""#).await
    }

    /// Submits a form with the session's CSRF token.
    pub async fn submit(&self, path: &str, fields: &[(&str, &str)]) -> TestResponse {
        let csrf_token = self
            .find_in_page("/staff/users", r#"name="csrf_token" value="(\w+)""#)
            .await;
        let fields = [fields, &[("csrf_token", &csrf_token)]].concat();
        self.server
            .post(path)
            .add_cookie(self.cookie.clone())
            .form(&fields)
            .await
    }
}
