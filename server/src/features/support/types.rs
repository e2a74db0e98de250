use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::limits::{MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH};

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum TicketStatus {
    /// Waits for staff.
    #[default]
    Open,
    Answered,
    Closed,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Ticket {
    pub id: Uuid,
    pub user_id: Uuid,
    pub subject: String,
    pub status: TicketStatus,
    pub updated_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TicketMessage {
    pub id: Uuid,
    pub is_from_staff: bool,
    pub body: String,
    pub created_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct TicketDetail {
    pub ticket: Ticket,
    /// Oldest first.
    pub messages: Vec<TicketMessage>,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
pub struct TicketInput {
    #[garde(skip)]
    pub id: Uuid,
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    pub subject: String,
    #[garde(length(chars, min = 1, max = MAX_DESCRIPTION_LENGTH))]
    pub body: String,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
pub struct TicketMessageInput {
    #[garde(skip)]
    pub id: Uuid,
    #[garde(length(chars, min = 1, max = MAX_DESCRIPTION_LENGTH))]
    pub body: String,
}
