use axum::extract::State;
use uuid::Uuid;

use super::{
    errors::BOOKING_NOT_REVIEWABLE,
    queries, service,
    types::{BookingReviews, Review, ReviewInput, ReviewParties},
};
use crate::{
    error::{ApiError, ApiResult},
    features::profiles::queries::find_visible_user,
    http::{AuthenticatedUser, Json, Page, PageQuery, Path, Query},
    state::AppState,
    write_transaction::WriteTransaction,
};

#[utoipa::path(get, path = "/bookings/{id}/reviews", responses((status = OK, body = BookingReviews)))]
pub async fn get_booking_reviews(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<BookingReviews>> {
    let side = queries::find_booking_side(&state.pool, id, user.id)
        .await?
        .ok_or(ApiError::NotFound)?;
    let reviews = queries::list_booking_reviews(&state.pool, id).await?;
    let given = reviews.iter().find(|review| review.author.id == user.id).cloned();
    Ok(Json(BookingReviews {
        can_review: side.is_reviewable && side.counterpart.is_some() && given.is_none(),
        counterpart: side.counterpart,
        given,
        received: reviews.into_iter().find(|review| review.author.id != user.id),
    }))
}

#[utoipa::path(post, path = "/bookings/{id}/reviews", responses((status = OK, body = Review)))]
pub async fn review_booking(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(input): Json<ReviewInput>,
) -> ApiResult<Json<Review>> {
    let mut transaction = WriteTransaction::begin(&state).await?;
    let side = queries::find_booking_side(&mut *transaction, id, user.id)
        .await?
        .ok_or(ApiError::NotFound)?;
    let subject = side
        .counterpart
        .filter(|_| side.is_reviewable)
        .ok_or(BOOKING_NOT_REVIEWABLE)?;
    let parties = ReviewParties {
        booking_id: id,
        author_id: user.id,
        subject_id: subject.id,
    };
    let review = service::create_review(&mut transaction, parties, &input).await?;
    transaction.commit().await?;
    Ok(Json(review))
}

#[utoipa::path(get, path = "/users/{id}/reviews", params(PageQuery), responses((status = OK, body = Page<Review>)))]
pub async fn list_user_reviews(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Review>>> {
    find_visible_user(&state.pool, user.id, id)
        .await?
        .ok_or(ApiError::NotFound)?;
    let rows = queries::list_received_reviews(&state.pool, id, page.decode_cursor()?, page.get_fetch_limit())
        .await?;
    Ok(Json(
        page.build_page(rows, |review| (review.created_at, review.id)),
    ))
}
