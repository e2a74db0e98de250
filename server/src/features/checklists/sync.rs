use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    features::sync::{Effect, Operation},
    http::AuthenticatedUser,
    write_transaction::WriteTransaction,
};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChecklistRecord {
    pub id: Uuid,
}

pub async fn load_checklists(
    _connection: &mut PgConnection,
    _user_id: Uuid,
    _ids: &[Uuid],
) -> sqlx::Result<Vec<ChecklistRecord>> {
    Ok(Vec::new())
}

pub async fn list_checklist_ids(_connection: &mut PgConnection, _user_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    Ok(Vec::new())
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChecklistItemRecord {
    pub id: Uuid,
}

pub async fn load_checklist_items(
    _connection: &mut PgConnection,
    _user_id: Uuid,
    _ids: &[Uuid],
) -> sqlx::Result<Vec<ChecklistItemRecord>> {
    Ok(Vec::new())
}

pub async fn list_checklist_item_ids(
    _connection: &mut PgConnection,
    _user_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    Ok(Vec::new())
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChecklistItemPayload {}

pub async fn apply_checklist_item_operation(
    _transaction: &mut WriteTransaction,
    _user: &AuthenticatedUser,
    _operation: &Operation,
) -> ApiResult<Effect> {
    Err(ApiError::NotFound)
}
