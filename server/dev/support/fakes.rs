use std::sync::{
    Arc, Mutex,
    atomic::{AtomicBool, Ordering},
};

use async_trait::async_trait;
use chrono::{DateTime, TimeDelta, Utc};
use lamha_server::{
    adapters::{Adapters, Mailer, PushSender, SmsSender},
    clock::{Clock, SystemClock},
    error::BoxError,
};
use object_store::ObjectStore;
use serde_json::Value;
use uuid::Uuid;

#[derive(Clone, Default)]
pub struct Fakes {
    pub clock: Arc<FakeClock>,
    /// Receives both e-mail and SMS.
    pub messages: Arc<Recorder<SentMessage>>,
    pub pushes: Arc<Recorder<SentPush>>,
}

impl Fakes {
    pub fn build_adapters(&self, media_store: Arc<dyn ObjectStore>) -> Adapters {
        Adapters {
            clock: self.clock.clone(),
            mailer: self.messages.clone(),
            sms_sender: Some(self.messages.clone()),
            push_sender: Some(self.pushes.clone()),
            media_store,
        }
    }

    /// Returns the last code sent to a normalised phone number or e-mail address.
    pub fn find_last_code(&self, identifier: &str) -> Option<String> {
        let message = self
            .messages
            .list()
            .into_iter()
            .rfind(|message| message.recipient == identifier)?;
        let mut numbers = message.text.split(|character: char| !character.is_ascii_digit());
        numbers.find(|number| number.len() == 6).map(str::to_owned)
    }
}

/// Follows the system clock until it is set, then stands still.
#[derive(Default)]
pub struct FakeClock(Mutex<Option<DateTime<Utc>>>);

impl FakeClock {
    pub fn set(&self, time: DateTime<Utc>) {
        *self.0.lock().unwrap() = Some(time);
    }

    pub fn advance(&self, duration: TimeDelta) {
        self.set(self.now() + duration);
    }

    pub fn reset(&self) {
        *self.0.lock().unwrap() = None;
    }
}

impl Clock for FakeClock {
    fn now(&self) -> DateTime<Utc> {
        self.0.lock().unwrap().unwrap_or_else(|| SystemClock.now())
    }
}

#[derive(Clone, Debug)]
pub struct SentMessage {
    pub recipient: String,
    pub text: String,
}

#[derive(Clone, Debug)]
pub struct SentPush {
    pub user_id: Uuid,
    pub title: String,
    pub body: String,
    pub data: Value,
}

/// A sender that records each call, or fails it after `set_failing(true)`.
pub struct Recorder<T> {
    calls: Mutex<Vec<T>>,
    is_failing: AtomicBool,
}

impl<T> Default for Recorder<T> {
    fn default() -> Self {
        Self {
            calls: Mutex::default(),
            is_failing: AtomicBool::default(),
        }
    }
}

impl<T: Clone> Recorder<T> {
    pub fn list(&self) -> Vec<T> {
        self.calls.lock().unwrap().clone()
    }

    pub fn set_failing(&self, is_failing: bool) {
        self.is_failing.store(is_failing, Ordering::Relaxed);
    }

    fn record(&self, call: T) -> Result<(), BoxError> {
        if self.is_failing.load(Ordering::Relaxed) {
            return Err("the fake sender is set to fail".into());
        }
        self.calls.lock().unwrap().push(call);
        Ok(())
    }
}

#[async_trait]
impl Mailer for Recorder<SentMessage> {
    async fn send(&self, address: &str, _subject: &str, body: &str) -> Result<(), BoxError> {
        tracing::info!("e-mail to {address}: {body}");
        self.record(SentMessage {
            recipient: address.into(),
            text: body.into(),
        })
    }
}

#[async_trait]
impl SmsSender for Recorder<SentMessage> {
    async fn send(&self, phone: &str, text: &str) -> Result<(), BoxError> {
        tracing::info!("SMS to {phone}: {text}");
        self.record(SentMessage {
            recipient: phone.into(),
            text: text.into(),
        })
    }
}

#[async_trait]
impl PushSender for Recorder<SentPush> {
    async fn send(&self, user_id: Uuid, title: &str, body: &str, data: &Value) -> Result<(), BoxError> {
        tracing::debug!("push to {user_id}: {title}");
        self.record(SentPush {
            user_id,
            title: title.into(),
            body: body.into(),
            data: data.clone(),
        })
    }
}
