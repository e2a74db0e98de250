use axum::{extract::State, http::StatusCode};
use serde_json::json;
use uuid::Uuid;

use super::{
    errors::{CHECKLIST_FULL, EVENT_NOT_IN_PROJECT},
    queries::{items, lists},
    service::{self, begin_checklist_edit, record_checklist_change, record_item_changes},
    types::{ChecklistChanges, ChecklistItemInput, ChecklistOrder, NewChecklist},
};
use crate::{
    error::{ApiError, ApiResult, ConstraintExt},
    features::projects,
    http::{AuthenticatedUser, Json, Path},
    limits::MAX_CHECKLIST_ITEMS,
    state::AppState,
    write_transaction::WriteTransaction,
};

#[utoipa::path(post, path = "/checklists", responses((status = NO_CONTENT)))]
pub async fn create_checklist(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(checklist): Json<NewChecklist>,
) -> ApiResult<StatusCode> {
    let mut transaction = WriteTransaction::begin(&state).await?;
    projects::service::lock_project(&mut transaction, user.id, checklist.project_id).await?;
    service::create_checklist(&mut transaction, &checklist).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(put, path = "/checklists/{id}", responses((status = NO_CONTENT)))]
pub async fn update_checklist(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(changes): Json<ChecklistChanges>,
) -> ApiResult<StatusCode> {
    let mut transaction = begin_checklist_edit(&state, user.id, id).await?;
    // Before and after, because another event means other readers.
    record_checklist_change(&mut transaction, id).await?;
    lists::update_checklist(&mut transaction, id, &changes)
        .await
        .on_constraint("checklists_event_fkey", EVENT_NOT_IN_PROJECT)?;
    record_checklist_change(&mut transaction, id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(delete, path = "/checklists/{id}", responses((status = NO_CONTENT)))]
pub async fn delete_checklist(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = begin_checklist_edit(&state, user.id, id).await?;
    record_checklist_change(&mut transaction, id).await?;
    lists::delete_checklist(&mut transaction, id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(put, path = "/checklists/{id}/order", responses((status = NO_CONTENT)))]
pub async fn reorder_checklist(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(order): Json<ChecklistOrder>,
) -> ApiResult<StatusCode> {
    let mut transaction = begin_checklist_edit(&state, user.id, id).await?;
    let moved_ids = items::update_positions(&mut transaction, id, &order.item_ids).await?;
    record_item_changes(&mut transaction, id, &moved_ids).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Creates an item, or edits it and keeps its tick.
#[utoipa::path(put, path = "/checklists/{id}/items/{itemId}", responses((status = NO_CONTENT)))]
pub async fn save_checklist_item(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path((id, item_id)): Path<(Uuid, Uuid)>,
    Json(item): Json<ChecklistItemInput>,
) -> ApiResult<StatusCode> {
    let mut transaction = begin_checklist_edit(&state, user.id, id).await?;
    if !items::upsert_item(&mut transaction, id, item_id, &item).await? {
        return Err(ApiError::NotFound);
    }
    if items::list_item_ids(&mut transaction, id).await?.len() > MAX_CHECKLIST_ITEMS {
        return Err(CHECKLIST_FULL.with_details(json!({ "limit": MAX_CHECKLIST_ITEMS })));
    }
    record_item_changes(&mut transaction, id, &[item_id]).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(delete, path = "/checklists/{id}/items/{itemId}", responses((status = NO_CONTENT)))]
pub async fn delete_checklist_item(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path((id, item_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<StatusCode> {
    let mut transaction = begin_checklist_edit(&state, user.id, id).await?;
    items::delete_item(&mut transaction, id, item_id).await?;
    record_item_changes(&mut transaction, id, &[item_id]).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
