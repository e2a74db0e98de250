use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::features::notifications::NotificationTarget;

const MAX_TEXT_LENGTH: usize = 300;
const MAX_LOCAL_REMINDERS: usize = 60;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ReminderKind {
    Event,
    Deliverable,
    Payment,
    Quotation,
    Manual,
}

/// A reminder that follows a record. `owner_id`, `kind` and `source_id` identify it.
#[derive(Clone, Copy, Debug)]
pub struct AutomaticReminder<'a> {
    pub owner_id: Uuid,
    pub kind: ReminderKind,
    pub source_id: Uuid,
    /// The date of the event, or the due date.
    pub date: NaiveDate,
    /// The source's name in the user's own words, such as a booking's title.
    pub subject: &'a str,
    pub target: NotificationTarget,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReminderRecord {
    pub id: Uuid,
    pub kind: ReminderKind,
    pub text: String,
    /// The date of the event, or the due date. Null for a manual reminder.
    pub source_date: Option<NaiveDate>,
    #[schema(value_type = NotificationTarget)]
    pub target: Json<NotificationTarget>,
    pub fire_at: DateTime<Utc>,
    pub is_sent: bool,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReminderInput {
    #[garde(length(chars, min = 1, max = MAX_TEXT_LENGTH))]
    pub text: String,
    #[garde(skip)]
    pub fire_at: DateTime<Utc>,
}

/// Every reminder that the calling device has scheduled as a local notification.
#[derive(Debug, Deserialize, Validate, ToSchema)]
pub struct LocalReminders {
    #[garde(length(max = MAX_LOCAL_REMINDERS))]
    pub reminders: Vec<LocalReminder>,
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LocalReminder {
    pub id: Uuid,
    pub fire_at: DateTime<Utc>,
}
