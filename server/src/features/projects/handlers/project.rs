use axum::{extract::State, http::StatusCode};
use uuid::Uuid;

use crate::{
    error::ApiResult,
    features::projects::{
        service,
        templates::{self, WeddingTemplate},
        types::{NewProject, ProjectChanges},
    },
    http::{AuthenticatedUser, Json, Path},
    state::AppState,
    write_transaction::WriteTransaction,
};

/// The built-in templates, in the user's language.
#[utoipa::path(get, path = "/wedding-templates", responses((status = OK, body = Vec<WeddingTemplate>)))]
pub async fn list_wedding_templates(user: AuthenticatedUser) -> Json<Vec<WeddingTemplate>> {
    Json(templates::list_wedding_templates(user.language))
}

#[utoipa::path(post, path = "/projects", responses((status = NO_CONTENT)))]
pub async fn create_project(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(input): Json<NewProject>,
) -> ApiResult<StatusCode> {
    let mut transaction = WriteTransaction::begin(&state).await?;
    service::create_project(&mut transaction, &user, &input).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(put, path = "/projects/{id}", responses((status = NO_CONTENT)))]
pub async fn update_project(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(changes): Json<ProjectChanges>,
) -> ApiResult<StatusCode> {
    let mut transaction = WriteTransaction::begin(&state).await?;
    let project = service::lock_project(&mut transaction, user.id, id).await?;
    service::update_project(&mut transaction, project, &changes).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Cancels the project's future bookings, and keeps its Khata entries and quotations.
#[utoipa::path(delete, path = "/projects/{id}", responses((status = NO_CONTENT)))]
pub async fn delete_project(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = WriteTransaction::begin(&state).await?;
    let project = service::lock_project(&mut transaction, user.id, id).await?;
    service::delete_project(&mut transaction, &project).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
