use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{domain::UserSummary, limits::MAX_MESSAGE_LENGTH};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PostComment {
    pub id: Uuid,
    pub author: UserSummary,
    pub text: String,
    pub created_at: DateTime<Utc>,
    pub edited_at: Option<DateTime<Utc>>,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct NewPostComment {
    /// Chosen by the client, so a retry is safe.
    pub id: Uuid,
    #[garde(length(chars, min = 1, max = MAX_MESSAGE_LENGTH))]
    pub text: String,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
pub struct PostCommentEdit {
    #[garde(length(chars, min = 1, max = MAX_MESSAGE_LENGTH))]
    pub text: String,
}
