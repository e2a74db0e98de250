use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Entity, Operation, entities::SyncRecords};
use crate::{error::FieldError, limits::MAX_SYNC_OPERATIONS};

/// A record that a user's devices must pull.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub struct Change {
    pub user_id: Uuid,
    pub entity: Entity,
    pub record_id: Uuid,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
pub struct SyncRequest {
    /// From the previous response; null in a device's first request.
    #[garde(skip)]
    pub epoch: Option<Uuid>,
    /// From the previous response; 0 in a device's first request.
    #[garde(range(min = 0))]
    pub cursor: i64,
    #[garde(length(max = MAX_SYNC_OPERATIONS))]
    pub operations: Vec<Operation>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SyncResponse {
    /// If it differs from the request's, no operation was applied and the pull starts again.
    pub epoch: Uuid,
    /// An operation that depends on a rejected one has no result, and stays in the outbox.
    pub results: Vec<OperationResult>,
    pub records: SyncRecords,
    pub tombstones: Vec<Tombstone>,
    pub cursor: i64,
    /// The number of changes after `cursor`.
    pub remaining_count: i64,
    pub server_time: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct OperationResult {
    pub id: Uuid,
    pub outcome: Outcome,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(tag = "status", rename_all = "snake_case")]
#[schema(as = OperationOutcome)]
pub enum Outcome {
    Applied,
    Superseded,
    Rejected { rejection: Rejection },
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct Rejection {
    pub code: String,
    pub fields: Vec<FieldError>,
}

/// A record that was deleted, or that the user can no longer see.
#[derive(Debug, Serialize, ToSchema)]
pub struct Tombstone {
    pub entity: Entity,
    pub id: Uuid,
}
