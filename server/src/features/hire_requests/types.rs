use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{
    domain::{CrewRole, Currency, UserSummary},
    features::bookings::Event,
    limits::{MAX_AMOUNT, MAX_MESSAGE_LENGTH},
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum HireRequestStatus {
    Sent,
    Accepted,
    Declined,
    Expired,
    Cancelled,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HireRequest {
    pub id: Uuid,
    pub sender: UserSummary,
    pub recipient: UserSummary,
    pub event: Event,
    pub time_zone: String,
    pub project_event_id: Option<Uuid>,
    pub role: CrewRole,
    pub fee: i64,
    pub currency: Currency,
    pub message: String,
    pub status: HireRequestStatus,
    /// The booking that acceptance created.
    pub booking_id: Option<Uuid>,
    pub created_at: DateTime<Utc>,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct HireRequestInput {
    /// Chosen by the client, so a retry is safe.
    pub id: Uuid,
    pub recipient_id: Uuid,
    #[garde(dive)]
    pub event: Event,
    /// An event of the sender's project. Its details replace `event`.
    pub project_event_id: Option<Uuid>,
    pub role: CrewRole,
    #[garde(range(min = 0, max = MAX_AMOUNT))]
    pub fee: i64,
    #[serde(default)]
    #[garde(length(chars, max = MAX_MESSAGE_LENGTH))]
    pub message: String,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HireAcceptanceInput {
    /// Accepts despite a clash in the recipient's calendar.
    #[garde(skip)]
    pub save_anyway: bool,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum HireDirection {
    Sent,
    Received,
}

#[derive(Debug, Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct HireRequestFilter {
    #[garde(skip)]
    #[param(inline)]
    pub direction: HireDirection,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct UnansweredHireRequestCount {
    pub count: i64,
}
