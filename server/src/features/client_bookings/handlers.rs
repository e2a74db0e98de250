use axum::{extract::State, http::StatusCode};
use uuid::Uuid;

use super::{
    queries::{self, RequestSelection},
    service,
    types::{
        BookingRequest, BookingRequestAcceptance, BookingRequestFilter, BookingRequestRefusal,
        NewBookingRequestCount,
    },
};
use crate::{
    error::{ApiError, ApiResult},
    http::{AuthenticatedUser, Json, Page, PageQuery, Path, Query},
    state::AppState,
};

/// The requests that clients sent to the user, newest first.
#[utoipa::path(
    get,
    path = "/booking-requests",
    params(BookingRequestFilter, PageQuery),
    responses((status = OK, body = Page<BookingRequest>)),
)]
pub async fn list_booking_requests(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Query(filter): Query<BookingRequestFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<BookingRequest>>> {
    let selection = RequestSelection {
        status: filter.status,
        before: page.decode_cursor()?,
        ..RequestSelection::default()
    };
    let rows = queries::list_requests(&state.pool, user.id, selection, page.get_fetch_limit()).await?;
    Ok(Json(page.build_page(rows, |row| (row.created_at, row.id))))
}

#[utoipa::path(get, path = "/booking-requests/new-count", responses((status = OK, body = NewBookingRequestCount)))]
pub async fn count_new_booking_requests(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<NewBookingRequestCount>> {
    let count = queries::count_new_requests(&state.pool, user.id, user.get_today(state.now())).await?;
    Ok(Json(NewBookingRequestCount { count }))
}

#[utoipa::path(get, path = "/booking-requests/{id}", responses((status = OK, body = BookingRequest)))]
pub async fn get_booking_request(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<BookingRequest>> {
    let request = queries::find_request(&state.pool, user.id, id).await?;
    Ok(Json(request.ok_or(ApiError::NotFound)?))
}

/// Creates the Khata client and the booking. Answers 409 `booking_clash` unless `saveAnyway` is set.
#[utoipa::path(post, path = "/booking-requests/{id}/accept", responses((status = NO_CONTENT)))]
pub async fn accept_booking_request(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(input): Json<BookingRequestAcceptance>,
) -> ApiResult<StatusCode> {
    service::accept_request(&state, &user, id, input.save_anyway).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(post, path = "/booking-requests/{id}/decline", responses((status = NO_CONTENT)))]
pub async fn decline_booking_request(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(input): Json<BookingRequestRefusal>,
) -> ApiResult<StatusCode> {
    service::decline_request(&state, user.id, id, &input.reply).await?;
    Ok(StatusCode::NO_CONTENT)
}
