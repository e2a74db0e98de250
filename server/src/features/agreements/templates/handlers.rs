use axum::{extract::State, http::StatusCode};
use serde_json::json;
use uuid::Uuid;

use super::{
    queries,
    types::{AgreementTemplate, AgreementTemplateInput, MAX_TEMPLATES},
};
use crate::{
    error::{ApiError, ApiResult},
    features::{agreements::errors::TOO_MANY_TEMPLATES, profiles::queries::lock_profile},
    http::{AuthenticatedUser, Json, Path},
    state::AppState,
};

/// The last edited first.
#[utoipa::path(get, path = "/agreement-templates", responses((status = OK, body = Vec<AgreementTemplate>)))]
pub async fn list_agreement_templates(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<Vec<AgreementTemplate>>> {
    Ok(Json(queries::list_templates(&state.pool, user.id).await?))
}

/// Creates or replaces a template. Agreements keep the text that they were made from.
#[utoipa::path(put, path = "/agreement-templates/{id}", responses((status = OK, body = AgreementTemplate)))]
pub async fn save_agreement_template(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(input): Json<AgreementTemplateInput>,
) -> ApiResult<Json<AgreementTemplate>> {
    let mut transaction = state.pool.begin().await?;
    lock_profile(&mut *transaction, user.id).await?;
    let template = queries::upsert_template(&mut *transaction, user.id, id, &input, state.now())
        .await?
        .ok_or(ApiError::NotFound)?;
    if queries::count_templates(&mut *transaction, user.id).await? > MAX_TEMPLATES {
        return Err(TOO_MANY_TEMPLATES.with_details(json!({ "limit": MAX_TEMPLATES })));
    }
    transaction.commit().await?;
    Ok(Json(template))
}

#[utoipa::path(delete, path = "/agreement-templates/{id}", responses((status = NO_CONTENT)))]
pub async fn delete_agreement_template(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    queries::delete_template(&state.pool, user.id, id).await?;
    Ok(StatusCode::NO_CONTENT)
}
