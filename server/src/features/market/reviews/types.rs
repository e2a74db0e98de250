use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{domain::UserSummary, limits::MAX_MESSAGE_LENGTH};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ListingReview {
    pub id: Uuid,
    /// The title when the review was written.
    pub listing_title: String,
    pub author: UserSummary,
    pub stars: i32,
    pub text: String,
    pub created_at: DateTime<Utc>,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct ListingReviewInput {
    /// Chosen by the client, so a retry is safe.
    pub id: Uuid,
    #[garde(range(min = 1, max = 5))]
    pub stars: i32,
    #[garde(length(chars, max = MAX_MESSAGE_LENGTH))]
    pub text: String,
}
