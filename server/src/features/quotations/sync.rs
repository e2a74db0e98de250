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
pub struct QuotationRecord {
    pub id: Uuid,
}

pub async fn load_quotations(
    _connection: &mut PgConnection,
    _user_id: Uuid,
    _ids: &[Uuid],
) -> sqlx::Result<Vec<QuotationRecord>> {
    Ok(Vec::new())
}

pub async fn list_quotation_ids(_connection: &mut PgConnection, _user_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    Ok(Vec::new())
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QuotationPayload {}

pub async fn apply_quotation_operation(
    _transaction: &mut WriteTransaction,
    _user: &AuthenticatedUser,
    _operation: &Operation,
) -> ApiResult<Effect> {
    Err(ApiError::NotFound)
}
