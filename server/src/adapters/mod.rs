//! The server's connections to the outside. The dev entry and the tests pass fakes instead.

mod http_senders;
mod mailer;
pub mod media_store;

use std::sync::Arc;

use async_trait::async_trait;
pub use http_senders::{HttpPushSender, HttpSmsSender};
pub use mailer::SmtpMailer;
use object_store::ObjectStore;
use serde_json::Value;
use uuid::Uuid;

use crate::{clock::Clock, error::BoxError};

#[derive(Clone)]
pub struct Adapters {
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub sms_sender: Option<Arc<dyn SmsSender>>,
    pub push_sender: Option<Arc<dyn PushSender>>,
    pub media_store: Arc<dyn ObjectStore>,
}

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send(&self, address: &str, subject: &str, body: &str) -> Result<(), BoxError>;
}

#[async_trait]
pub trait SmsSender: Send + Sync {
    /// `phone` is in E.164 form.
    async fn send(&self, phone: &str, text: &str) -> Result<(), BoxError>;
}

#[async_trait]
pub trait PushSender: Send + Sync {
    async fn send(&self, user_id: Uuid, title: &str, body: &str, data: &Value) -> Result<(), BoxError>;
}
