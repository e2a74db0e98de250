use axum::{extract::State, http::StatusCode};
use uuid::Uuid;

use super::{
    answers,
    page::build_link_path,
    project_setup, service,
    types::{QuotationAcceptanceInput, QuotationLink, QuotationProject, QuotationProjectInput},
};
use crate::{
    error::ApiResult,
    http::{AuthenticatedUser, Json, Path},
    state::AppState,
    write_transaction::WriteTransaction,
};

/// Returns the quotation's link, and creates it if there is none. A draft becomes sent.
#[utoipa::path(post, path = "/quotations/{id}/link", responses((status = OK, body = QuotationLink)))]
pub async fn send_quotation(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<QuotationLink>> {
    let mut transaction = WriteTransaction::begin(&state).await?;
    let token = service::send_quotation(&mut transaction, &user, id).await?;
    transaction.commit().await?;
    let url = state.settings.build_url(&build_link_path(&token));
    Ok(Json(QuotationLink { url }))
}

/// Withdraws the link and keeps the status. Sending again creates a new link.
#[utoipa::path(delete, path = "/quotations/{id}/link", responses((status = NO_CONTENT)))]
pub async fn revoke_link(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = WriteTransaction::begin(&state).await?;
    service::revoke_link(&mut transaction, user.id, id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Records an acceptance that the client gave by phone or in person.
#[utoipa::path(post, path = "/quotations/{id}/acceptance", responses((status = NO_CONTENT)))]
pub async fn record_acceptance(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(input): Json<QuotationAcceptanceInput>,
) -> ApiResult<StatusCode> {
    let mut transaction = WriteTransaction::begin(&state).await?;
    answers::record_acceptance(&mut transaction, &user, id, input.revision).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Creates the project, its events and the Khata charges of an accepted quotation. Idempotent.
#[utoipa::path(post, path = "/quotations/{id}/project", responses((status = OK, body = QuotationProject)))]
pub async fn set_up_project(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(input): Json<QuotationProjectInput>,
) -> ApiResult<Json<QuotationProject>> {
    let mut transaction = WriteTransaction::begin(&state).await?;
    let project_id = project_setup::set_up_project(&mut transaction, &user, id, input.save_anyway).await?;
    transaction.commit().await?;
    Ok(Json(QuotationProject { project_id }))
}
