use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::limits::MAX_NAME_LENGTH;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum DeliverableType {
    Album,
    Film,
    Edit,
    Other,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum DeliverableStatus {
    Pending,
    InProgress,
    Review,
    HandedOver,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeliverableRecord {
    pub id: Uuid,
    pub project_id: Uuid,
    #[serde(rename = "type")]
    pub deliverable_type: DeliverableType,
    pub title: String,
    pub due_date: NaiveDate,
    pub status: DeliverableStatus,
    pub handed_over_at: Option<DateTime<Utc>>,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct DeliverableInput {
    pub project_id: Uuid,
    #[serde(rename = "type")]
    pub deliverable_type: DeliverableType,
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    pub title: String,
    pub due_date: NaiveDate,
    pub status: DeliverableStatus,
}
