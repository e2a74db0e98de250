use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, de::DeserializeOwned};
use serde_json::Value;
use utoipa::ToSchema;
use uuid::Uuid;

use super::Entity;
use crate::{error::ApiResult, http::validation::parse_json};

/// One change from a device's outbox.
#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = SyncOperation)]
pub struct Operation {
    pub id: Uuid,
    pub entity: Entity,
    pub record_id: Uuid,
    pub op: OperationKind,
    /// The entity's member of `SyncPayloads`, or null for a delete.
    pub payload: Value,
    /// When the user made the change. A future time is clamped before the operation is applied.
    pub updated_at: DateTime<Utc>,
    /// The ids of the records that the payload refers to.
    #[serde(default)]
    pub depends_on: Vec<Uuid>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum OperationKind {
    Upsert,
    Delete,
}

/// The result of an operation that was not rejected. A 4xx `ApiError` rejects it.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Effect {
    Applied,
    /// The server already has a later or equal change.
    Superseded,
}

impl Operation {
    /// Cleans and validates the payload as the `Json` extractor does a request body.
    pub fn parse_payload<T: DeserializeOwned + Validate<Context = ()>>(&self) -> ApiResult<T> {
        parse_json(self.payload.clone())
    }
}
