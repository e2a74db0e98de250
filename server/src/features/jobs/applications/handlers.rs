use axum::{extract::State, http::StatusCode};
use uuid::Uuid;

use super::{
    queries, service,
    types::{Applicant, ApplicationAcceptance, ApplicationInput, ApplicationStatus, SentApplication},
};
use crate::{
    domain::UserRole,
    error::{ApiError, ApiResult},
    http::{AuthenticatedUser, Json, Page, PageQuery, Path, Query},
    state::AppState,
    write_transaction::WriteTransaction,
};

/// Empty unless the job is the caller's.
#[utoipa::path(get, path = "/jobs/{id}/applications", params(PageQuery), responses((status = OK, body = Page<Applicant>)))]
pub async fn list_applicants(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Applicant>>> {
    let (cursor, limit) = (page.decode_cursor()?, page.get_fetch_limit());
    let rows = queries::list_applicants(&state.pool, user.id, id, state.now(), cursor, limit).await?;
    Ok(Json(page.build_page(
        rows,
        |Applicant { application, .. }| {
            (
                application.status != ApplicationStatus::Pending,
                application.created_at,
                application.id,
            )
        },
    )))
}

#[utoipa::path(post, path = "/jobs/{id}/applications", responses((status = NO_CONTENT)))]
pub async fn apply_to_job(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(input): Json<ApplicationInput>,
) -> ApiResult<StatusCode> {
    if user.role != UserRole::Freelancer {
        return Err(ApiError::Forbidden);
    }
    let mut transaction = WriteTransaction::begin(&state).await?;
    service::apply_to_job(&mut transaction, user.id, id, &input).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(get, path = "/me/applications", params(PageQuery), responses((status = OK, body = Page<SentApplication>)))]
pub async fn list_my_applications(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<SentApplication>>> {
    let (cursor, limit) = (page.decode_cursor()?, page.get_fetch_limit());
    let rows = queries::list_sent_applications(&state.pool, user.id, cursor, limit).await?;
    Ok(Json(page.build_page(rows, |row| {
        (row.application.created_at, row.application.id)
    })))
}

#[utoipa::path(post, path = "/applications/{id}/accept", responses((status = NO_CONTENT)))]
pub async fn accept_application(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(input): Json<ApplicationAcceptance>,
) -> ApiResult<StatusCode> {
    let mut transaction = WriteTransaction::begin(&state).await?;
    service::accept_application(&mut transaction, user.id, id, input.save_anyway).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(post, path = "/applications/{id}/reject", responses((status = NO_CONTENT)))]
pub async fn reject_application(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = WriteTransaction::begin(&state).await?;
    service::reject_application(&mut transaction, user.id, id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(post, path = "/applications/{id}/withdraw", responses((status = NO_CONTENT)))]
pub async fn withdraw_application(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = WriteTransaction::begin(&state).await?;
    service::withdraw_application(&mut transaction, user.id, id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
