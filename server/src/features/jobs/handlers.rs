use axum::{extract::State, http::StatusCode};
use uuid::Uuid;

use super::{
    lists, service,
    types::{FeedJob, JobDetail, JobFilter, JobInput, JobStatus, PostedJob},
};
use crate::{
    domain::cities::require_city,
    error::{ApiError, ApiResult},
    features::bookings::types::CancellationInput,
    http::{AuthenticatedUser, Json, Page, PageQuery, Path, Query, StudioUser},
    state::AppState,
    write_transaction::WriteTransaction,
};

/// The feed: a city's open jobs, newest first.
#[utoipa::path(get, path = "/jobs", params(JobFilter, PageQuery), responses((status = OK, body = Page<FeedJob>)))]
pub async fn list_jobs(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Query(filter): Query<JobFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<FeedJob>>> {
    require_city(&filter.city_id)?;
    let (cursor, limit) = (page.decode_cursor()?, page.get_fetch_limit());
    let rows = lists::list_feed_jobs(&state.pool, user.id, &filter, state.now(), cursor, limit).await?;
    Ok(Json(
        page.build_page(rows, |row| (row.job.created_at, row.job.id)),
    ))
}

#[utoipa::path(get, path = "/me/jobs", params(PageQuery), responses((status = OK, body = Page<PostedJob>)))]
pub async fn list_my_jobs(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<PostedJob>>> {
    let rows = lists::list_posted_jobs(
        &state.pool,
        user.id,
        page.decode_cursor()?,
        page.get_fetch_limit(),
    )
    .await?;
    Ok(Json(
        page.build_page(rows, |row| (row.job.created_at, row.job.id)),
    ))
}

#[utoipa::path(get, path = "/jobs/{id}", responses((status = OK, body = JobDetail)))]
pub async fn get_job(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<JobDetail>> {
    let detail = lists::find_job_detail(&state.pool, user.id, id, state.now()).await?;
    detail.map(Json).ok_or(ApiError::NotFound)
}

/// Posts or edits a job. The client chooses the id, so a retry is safe.
#[utoipa::path(put, path = "/jobs/{id}", responses((status = NO_CONTENT)))]
pub async fn save_job(
    State(state): State<AppState>,
    StudioUser(studio): StudioUser,
    Path(id): Path<Uuid>,
    Json(input): Json<JobInput>,
) -> ApiResult<StatusCode> {
    let mut transaction = WriteTransaction::begin(&state).await?;
    service::save_job(&mut transaction, studio.id, id, input).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Stops new applications. Pending ones can still be accepted.
#[utoipa::path(post, path = "/jobs/{id}/close", responses((status = NO_CONTENT)))]
pub async fn close_job(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    service::set_status(&state, user.id, id, JobStatus::Closed).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(post, path = "/jobs/{id}/reopen", responses((status = NO_CONTENT)))]
pub async fn reopen_job(
    State(state): State<AppState>,
    StudioUser(studio): StudioUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    service::set_status(&state, studio.id, id, JobStatus::Open).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Also cancels the job's future bookings, and rejects its pending applications.
#[utoipa::path(post, path = "/jobs/{id}/cancel", responses((status = NO_CONTENT)))]
pub async fn cancel_job(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(input): Json<CancellationInput>,
) -> ApiResult<StatusCode> {
    let mut transaction = WriteTransaction::begin(&state).await?;
    service::cancel_job(&mut transaction, user.id, id, &input.reason).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
