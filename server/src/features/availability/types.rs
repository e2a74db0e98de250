use chrono::NaiveDate;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::rules::MAX_DAYS_AHEAD;

/// The user's days from today on, each list in ascending order.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Availability {
    pub available_dates: Vec<NaiveDate>,
    pub busy_dates: Vec<NaiveDate>,
    /// Days that a confirmed booking overlaps, whatever their mark.
    pub booked_dates: Vec<NaiveDate>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum AvailabilityState {
    Available,
    Busy,
    Unmarked,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct AvailabilityInput {
    #[garde(length(min = 1, max = MAX_DAYS_AHEAD))]
    pub dates: Vec<NaiveDate>,
    pub state: AvailabilityState,
}
