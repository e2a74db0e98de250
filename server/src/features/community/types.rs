use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{domain::UserSummary, limits::MAX_DESCRIPTION_LENGTH};

const MAX_POST_PHOTOS: usize = 10;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Post {
    pub id: Uuid,
    pub author: UserSummary,
    pub text: String,
    pub photo_ids: Vec<Uuid>,
    pub like_count: i32,
    pub comment_count: i32,
    /// Whether the caller likes the post.
    pub is_liked: bool,
    pub created_at: DateTime<Utc>,
    /// When the text last changed.
    pub edited_at: Option<DateTime<Utc>>,
}

/// Needs text or a photo.
#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PostInput {
    #[garde(length(chars, max = MAX_DESCRIPTION_LENGTH))]
    pub text: String,
    #[garde(length(max = MAX_POST_PHOTOS))]
    pub photo_ids: Vec<Uuid>,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct PostLikeInput {
    pub is_liked: bool,
}
