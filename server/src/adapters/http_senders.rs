use std::time::Duration;

use async_trait::async_trait;
use serde_json::{Value, json};
use url::Url;
use uuid::Uuid;

use super::{PushSender, SmsSender};
use crate::error::BoxError;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(10);

/// Posts `{to, text}` to the operator's SMS gateway.
pub struct HttpSmsSender(Gateway);

/// Posts `{userId, title, body, data}` to the operator's push gateway.
pub struct HttpPushSender(Gateway);

struct Gateway {
    client: reqwest::Client,
    url: Url,
}

impl Gateway {
    fn new(url: Url) -> reqwest::Result<Self> {
        let client = reqwest::Client::builder().timeout(REQUEST_TIMEOUT).build()?;
        Ok(Self { client, url })
    }

    async fn post_json(&self, body: Value) -> Result<(), BoxError> {
        let response = self.client.post(self.url.clone()).json(&body).send().await;
        // The URL can hold the gateway's key, and errors are logged.
        response
            .and_then(reqwest::Response::error_for_status)
            .map_err(reqwest::Error::without_url)?;
        Ok(())
    }
}

impl HttpSmsSender {
    pub fn new(url: Url) -> reqwest::Result<Self> {
        Gateway::new(url).map(Self)
    }
}

impl HttpPushSender {
    pub fn new(url: Url) -> reqwest::Result<Self> {
        Gateway::new(url).map(Self)
    }
}

#[async_trait]
impl SmsSender for HttpSmsSender {
    async fn send(&self, phone: &str, text: &str) -> Result<(), BoxError> {
        self.0.post_json(json!({ "to": phone, "text": text })).await
    }
}

#[async_trait]
impl PushSender for HttpPushSender {
    async fn send(&self, user_id: Uuid, title: &str, body: &str, data: &Value) -> Result<(), BoxError> {
        self.0
            .post_json(json!({ "userId": user_id, "title": title, "body": body, "data": data }))
            .await
    }
}
