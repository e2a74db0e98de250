use axum::extract::State;
use chrono::TimeDelta;
use uuid::Uuid;

use super::{
    queries, service,
    types::{
        HireAcceptanceInput, HireRequest, HireRequestFilter, HireRequestInput, UnansweredHireRequestCount,
    },
};
use crate::{
    error::{ApiError, ApiResult},
    http::{AuthenticatedUser, Json, Page, PageQuery, Path, Query},
    rate_limit::RateLimit,
    state::AppState,
    write_transaction::WriteTransaction,
};

const SEND_LIMIT: RateLimit = RateLimit {
    name: "send_hire_request",
    max_requests: 200,
    window: TimeDelta::hours(1),
};

/// Lists the user's sent or received requests, newest first.
#[utoipa::path(
    get, path = "/hire-requests", params(HireRequestFilter, PageQuery),
    responses((status = OK, body = Page<HireRequest>))
)]
pub async fn list_hire_requests(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Query(filter): Query<HireRequestFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<HireRequest>>> {
    let (before, limit) = (page.decode_cursor()?, page.get_fetch_limit());
    let ids = queries::list_request_ids(&state.pool, user.id, filter.direction, before, limit).await?;
    let rows = queries::load_requests(&state.pool, &ids, state.now()).await?;
    Ok(Json(
        page.build_page(rows, |request| (request.created_at, request.id)),
    ))
}

/// Counts the received requests that wait for the user's answer.
#[utoipa::path(
    get, path = "/hire-requests/unanswered-count",
    responses((status = OK, body = UnansweredHireRequestCount))
)]
pub async fn count_unanswered_hire_requests(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<UnansweredHireRequestCount>> {
    let count = queries::count_unanswered(&state.pool, user.id, state.now()).await?;
    Ok(Json(UnansweredHireRequestCount { count }))
}

#[utoipa::path(get, path = "/hire-requests/{id}", responses((status = OK, body = HireRequest)))]
pub async fn get_hire_request(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<HireRequest>> {
    let request = queries::find_request(&state.pool, user.id, id, state.now()).await?;
    Ok(Json(request.ok_or(ApiError::NotFound)?))
}

#[utoipa::path(post, path = "/hire-requests", responses((status = OK, body = HireRequest)))]
pub async fn send_hire_request(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(input): Json<HireRequestInput>,
) -> ApiResult<Json<HireRequest>> {
    SEND_LIMIT.check(&state, user.id).await?;
    let mut transaction = WriteTransaction::begin(&state).await?;
    service::send_request(&mut transaction, &user, &input).await?;
    commit_and_respond(transaction, user.id, input.id).await
}

#[utoipa::path(post, path = "/hire-requests/{id}/accept", responses((status = OK, body = HireRequest)))]
pub async fn accept_hire_request(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(input): Json<HireAcceptanceInput>,
) -> ApiResult<Json<HireRequest>> {
    let mut transaction = WriteTransaction::begin(&state).await?;
    service::accept_request(&mut transaction, user.id, id, input.save_anyway).await?;
    commit_and_respond(transaction, user.id, id).await
}

#[utoipa::path(post, path = "/hire-requests/{id}/decline", responses((status = OK, body = HireRequest)))]
pub async fn decline_hire_request(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<HireRequest>> {
    let mut transaction = WriteTransaction::begin(&state).await?;
    service::decline_request(&mut transaction, user.id, id).await?;
    commit_and_respond(transaction, user.id, id).await
}

#[utoipa::path(post, path = "/hire-requests/{id}/cancel", responses((status = OK, body = HireRequest)))]
pub async fn cancel_hire_request(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<HireRequest>> {
    let mut transaction = WriteTransaction::begin(&state).await?;
    service::cancel_request(&mut transaction, user.id, id).await?;
    commit_and_respond(transaction, user.id, id).await
}

async fn commit_and_respond(
    mut transaction: WriteTransaction,
    user_id: Uuid,
    id: Uuid,
) -> ApiResult<Json<HireRequest>> {
    let request = service::load_request(&mut transaction, user_id, id).await?;
    transaction.commit().await?;
    Ok(Json(request))
}
