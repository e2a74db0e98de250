use axum::{extract::State, http::StatusCode};
use uuid::Uuid;

use super::{service, types::DeliverableInput};
use crate::{
    error::ApiResult,
    features::projects::service::lock_project,
    http::{AuthenticatedUser, Json, Path},
    state::AppState,
    write_transaction::WriteTransaction,
};

/// Creates or replaces a deliverable.
#[utoipa::path(put, path = "/deliverables/{id}", responses((status = NO_CONTENT)))]
pub async fn save_deliverable(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(input): Json<DeliverableInput>,
) -> ApiResult<StatusCode> {
    let mut transaction = WriteTransaction::begin(&state).await?;
    let project = lock_project(&mut transaction, user.id, input.project_id).await?;
    service::save_deliverable(&mut transaction, &project, id, &input).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(delete, path = "/deliverables/{id}", responses((status = NO_CONTENT)))]
pub async fn delete_deliverable(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = WriteTransaction::begin(&state).await?;
    service::delete_deliverable(&mut transaction, user.id, id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
