use axum::{extract::State, http::StatusCode};
use serde_json::json;
use uuid::Uuid;

use super::{
    errors::TOO_MANY_TEMPLATES,
    queries::templates,
    service::begin_checklist_edit,
    types::{ChecklistTemplate, ChecklistTemplateSource, MAX_TEMPLATES},
};
use crate::{
    error::ApiResult,
    features::projects::templates::list_built_in_checklists,
    http::{AuthenticatedUser, Json, Path},
    state::AppState,
};

/// The user's own templates, then the built-in ones in the user's language.
#[utoipa::path(get, path = "/checklist-templates", responses((status = OK, body = Vec<ChecklistTemplate>)))]
pub async fn list_checklist_templates(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<Vec<ChecklistTemplate>>> {
    let mut all_templates = templates::list_templates(&state.pool, user.id).await?;
    all_templates.extend(list_built_in_checklists(user.language));
    Ok(Json(all_templates))
}

/// Saves a checklist as a template, which replaces the user's template of the same title.
#[utoipa::path(post, path = "/checklist-templates", responses((status = NO_CONTENT)))]
pub async fn save_checklist_template(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(source): Json<ChecklistTemplateSource>,
) -> ApiResult<StatusCode> {
    let mut transaction = begin_checklist_edit(&state, user.id, source.checklist_id).await?;
    templates::upsert_template(&mut transaction, user.id, source.checklist_id).await?;
    if templates::count_templates(&mut transaction, user.id).await? > MAX_TEMPLATES {
        return Err(TOO_MANY_TEMPLATES.with_details(json!({ "limit": MAX_TEMPLATES })));
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(delete, path = "/checklist-templates/{id}", responses((status = NO_CONTENT)))]
pub async fn delete_checklist_template(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    templates::delete_template(&state.pool, user.id, id).await?;
    Ok(StatusCode::NO_CONTENT)
}
