use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{domain::UserSummary, limits::MAX_MESSAGE_LENGTH};

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Review {
    pub id: Uuid,
    pub author: UserSummary,
    pub stars: i32,
    pub text: String,
    pub created_at: DateTime<Utc>,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
pub struct ReviewInput {
    /// Chosen by the client, so a retry is safe.
    #[garde(skip)]
    pub id: Uuid,
    #[garde(range(min = 1, max = 5))]
    pub stars: i32,
    #[serde(default)]
    #[garde(length(chars, max = MAX_MESSAGE_LENGTH))]
    pub text: String,
}

/// Who reviews whom, for which booking.
#[derive(Clone, Copy, Debug)]
pub struct ReviewParties {
    pub booking_id: Uuid,
    pub author_id: Uuid,
    pub subject_id: Uuid,
}

/// A booking's reviews, as one of its sides sees them.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BookingReviews {
    /// The other side. Null for a booking without one.
    pub counterpart: Option<UserSummary>,
    pub can_review: bool,
    pub given: Option<Review>,
    pub received: Option<Review>,
}
