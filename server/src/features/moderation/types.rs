use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{domain::UserSummary, limits::MAX_DESCRIPTION_LENGTH};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BlockedUser {
    pub user: UserSummary,
    pub blocked_at: DateTime<Utc>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ReportTargetType {
    Profile,
    Message,
    Job,
    Listing,
    Post,
    Comment,
    Review,
    ListingReview,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ReportReason {
    Scam,
    Harassment,
    Inappropriate,
    StolenWork,
    Spam,
    Other,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct ReportInput {
    pub target_type: ReportTargetType,
    pub target_id: Uuid,
    pub reason: ReportReason,
    /// Required when the reason is `other`.
    #[garde(length(chars, min = usize::from(self.reason == ReportReason::Other), max = MAX_DESCRIPTION_LENGTH))]
    pub details: String,
    #[serde(default)]
    pub blocks_author: bool,
}
