use axum::{extract::State, http::StatusCode};
use uuid::Uuid;

use super::{
    queries, service,
    types::{Agreement, AgreementFilter, AgreementInput, AgreementSummary, InPersonSignature},
};
use crate::{
    error::ApiResult,
    http::{AuthenticatedUser, Json, Page, PageQuery, Path, Query},
    state::AppState,
};

/// Newest first.
#[utoipa::path(
    get,
    path = "/agreements",
    params(AgreementFilter, PageQuery),
    responses((status = OK, body = Page<AgreementSummary>)),
)]
pub async fn list_agreements(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Query(filter): Query<AgreementFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<AgreementSummary>>> {
    let (before, limit) = (page.decode_cursor()?, page.get_fetch_limit());
    let rows = queries::list_agreements(&state.pool, user.id, filter.status, before, limit).await?;
    Ok(Json(page.build_page(rows, |row| (row.created_at, row.id))))
}

#[utoipa::path(get, path = "/agreements/{id}", responses((status = OK, body = Agreement)))]
pub async fn get_agreement(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Agreement>> {
    Ok(Json(service::load_agreement(&state, user.id, id).await?))
}

/// Creates or edits a draft. The client chooses the id, so a retry is safe.
#[utoipa::path(put, path = "/agreements/{id}", responses((status = OK, body = Agreement)))]
pub async fn save_agreement(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(input): Json<AgreementInput>,
) -> ApiResult<Json<Agreement>> {
    service::save_draft(&state, &user, id, &input).await?;
    Ok(Json(service::load_agreement(&state, user.id, id).await?))
}

/// Deletes an unsigned or imported agreement, and revokes its link.
#[utoipa::path(delete, path = "/agreements/{id}", responses((status = NO_CONTENT)))]
pub async fn delete_agreement(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    service::delete_agreement(&state, user.id, id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Freezes the text and creates the link, unless there is one.
#[utoipa::path(post, path = "/agreements/{id}/link", responses((status = OK, body = Agreement)))]
pub async fn send_agreement(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Agreement>> {
    service::send_agreement(&state, user.id, id).await?;
    Ok(Json(service::load_agreement(&state, user.id, id).await?))
}

/// Revokes the link. An unsigned agreement becomes a draft again.
#[utoipa::path(delete, path = "/agreements/{id}/link", responses((status = NO_CONTENT)))]
pub async fn revoke_agreement_link(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    service::revoke_link(&state, user.id, id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Stores a signature that the other party drew on the owner's phone.
#[utoipa::path(post, path = "/agreements/{id}/signature", responses((status = OK, body = Agreement)))]
pub async fn sign_agreement_in_person(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(input): Json<InPersonSignature>,
) -> ApiResult<Json<Agreement>> {
    service::sign_in_person(&state, user.id, id, &input).await?;
    Ok(Json(service::load_agreement(&state, user.id, id).await?))
}
