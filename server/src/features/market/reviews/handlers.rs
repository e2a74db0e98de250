use axum::{extract::State, http::StatusCode};
use uuid::Uuid;

use super::{
    queries,
    types::{ListingReview, ListingReviewInput},
};
use crate::{
    error::{ApiError, ApiResult, ConstraintExt},
    features::{
        market::{
            errors::{LISTING_ALREADY_REVIEWED, LISTING_NOT_DISCUSSED},
            queries::lock_listing,
        },
        notifications::{NewNotification, NotificationCategory, NotificationTarget},
    },
    http::{AuthenticatedUser, Json, Page, PageQuery, Path, Query},
    state::AppState,
    write_transaction::WriteTransaction,
};

#[utoipa::path(
    get, path = "/sellers/{id}/reviews", params(PageQuery), responses((status = OK, body = Page<ListingReview>))
)]
pub async fn list_seller_reviews(
    State(state): State<AppState>,
    _user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<ListingReview>>> {
    let reviews =
        queries::list_reviews(&state.pool, id, page.decode_cursor()?, page.get_fetch_limit()).await?;
    Ok(Json(
        page.build_page(reviews, |review| (review.created_at, review.id)),
    ))
}

#[utoipa::path(post, path = "/listings/{id}/reviews", responses((status = NO_CONTENT)))]
pub async fn create_listing_review(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(input): Json<ListingReviewInput>,
) -> ApiResult<StatusCode> {
    let mut transaction = WriteTransaction::begin(&state).await?;
    let listing = lock_listing(&mut transaction, id)
        .await?
        .ok_or(ApiError::NotFound)?;
    if !queries::has_discussed_listing(&mut transaction, id, user.id, listing.seller_id).await? {
        return Err(LISTING_NOT_DISCUSSED.into());
    }
    let is_new = queries::insert_review(&mut transaction, id, user.id, &input, state.now())
        .await
        .on_constraint("listing_reviews_one_per_buyer", LISTING_ALREADY_REVIEWED)?;
    if is_new {
        let notification = NewNotification::new(
            NotificationCategory::Community,
            "market.reviewed",
            NotificationTarget::Listing { id },
        )
        .with_text("title", &listing.title)
        .with_text("stars", input.stars)
        .with_actor(user.id);
        transaction.notify(listing.seller_id, notification);
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
