use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{
    domain::{Currency, UserSummary},
    limits::{MAX_MESSAGE_LENGTH, MAX_NAME_LENGTH, MAX_PAGE_SIZE},
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum FlagReason {
    AdvancePayment,
    CodeRequest,
}

// The field order is the column order of `messages`.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "messages")]
pub struct Message {
    pub id: Uuid,
    pub thread_id: Uuid,
    /// 1, 2, 3, ... within the thread, without gaps.
    pub sequence: i64,
    pub sender_id: Uuid,
    /// Empty for a photo without a caption.
    pub text: String,
    /// Becomes null when the sender's account is deleted.
    pub photo_id: Option<Uuid>,
    pub flagged: bool,
    pub flag_reason: Option<FlagReason>,
    pub sent_at: DateTime<Utc>,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct NewMessage {
    /// Chosen by the device. Sending an id again returns the stored message.
    pub id: Uuid,
    pub thread_id: Uuid,
    #[garde(length(chars, min = usize::from(self.photo_id.is_none()), max = MAX_MESSAGE_LENGTH))]
    pub text: String,
    /// An upload with the purpose `chat`.
    pub photo_id: Option<Uuid>,
}

#[derive(Debug, Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
pub struct MessageRange {
    /// Returns the oldest messages whose sequence is greater. Without it, the newest are returned.
    pub after: Option<i64>,
    /// Returns only messages whose sequence is smaller.
    pub before: Option<i64>,
    /// 20 by default, 100 at most.
    #[garde(range(min = 1, max = MAX_PAGE_SIZE))]
    pub limit: Option<i64>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MessagePage {
    /// Oldest first.
    pub items: Vec<Message>,
    /// The sequence of the thread's newest message, or 0.
    pub last_sequence: i64,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ThreadStatus {
    Open,
    /// The user has blocked the peer.
    Blocked,
    /// The peer has blocked the user, or is suspended or deleted. The user is not told which.
    Closed,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ThreadSubjectKind {
    Job,
    Listing,
}

// The field order is the SQL type's.
#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "thread_subject")]
pub struct ThreadSubject {
    pub kind: ThreadSubjectKind,
    pub id: Uuid,
    pub owner_id: Uuid,
    pub title: String,
    /// A job's pay per person per event, or a listing's price.
    pub amount: i64,
    pub currency: Currency,
    pub photo_id: Option<Uuid>,
}

/// A thread as one of its two members sees it.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Thread {
    pub id: Uuid,
    pub peer: UserSummary,
    pub status: ThreadStatus,
    /// Also null once the subject is deleted.
    pub subject: Option<ThreadSubject>,
    pub last_message: Option<Message>,
    pub unread_count: i64,
    /// The peer has read every message up to this sequence.
    pub peer_read_sequence: i64,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct ThreadInput {
    pub user_id: Uuid,
    /// A job that one of the two users posted.
    pub job_id: Option<Uuid>,
    /// A listing of one of the two users.
    pub listing_id: Option<Uuid>,
}

#[derive(Debug, Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct ThreadFilter {
    /// Part of the peer's name or of the subject's title.
    #[garde(length(chars, max = MAX_NAME_LENGTH))]
    pub search: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct UnreadThreadCount {
    pub count: i64,
}
