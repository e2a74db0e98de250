use axum::{extract::State, http::StatusCode};
use chrono::TimeDelta;
use uuid::Uuid;

use super::{
    errors::NOT_LISTING_SELLER,
    queries,
    search::ListingSearch,
    service,
    types::{Listing, ListingFilter, ListingInput, ListingStatusInput, ListingSummary, OwnListingFilter},
};
use crate::{
    domain::cities::require_city,
    error::ApiResult,
    http::{AuthenticatedUser, Json, Page, PageQuery, Path, ProfileUser, Query},
    rate_limit::RateLimit,
    state::AppState,
};

const LISTING_SAVES: RateLimit = RateLimit {
    name: "listing_saves",
    max_requests: 120,
    window: TimeDelta::hours(1),
};

/// Lists active and reserved listings.
#[utoipa::path(
    get, path = "/listings", params(ListingFilter, PageQuery), responses((status = OK, body = Page<ListingSummary>))
)]
pub async fn search_listings(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Query(filter): Query<ListingFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<ListingSummary>>> {
    let search = ListingSearch {
        viewer_id: user.id,
        filter: &filter,
        country: require_city(&filter.city_id)?.country,
        cursor: page.decode_cursor()?,
        limit: page.get_fetch_limit(),
    };
    let mut connection = state.pool.acquire().await?;
    let ids = search.find_ids(&mut connection).await?;
    let listings = queries::load_summaries(&mut *connection, &ids).await?;
    Ok(Json(page.build_page(listings, |listing| {
        (listing.created_at, listing.price, listing.id)
    })))
}

#[utoipa::path(
    get, path = "/me/listings", params(OwnListingFilter, PageQuery),
    responses((status = OK, body = Page<ListingSummary>))
)]
pub async fn list_own_listings(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Query(filter): Query<OwnListingFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<ListingSummary>>> {
    let cursor = page.decode_cursor()?;
    let ids = queries::list_own_ids(
        &state.pool,
        user.id,
        filter.status,
        cursor,
        page.get_fetch_limit(),
    )
    .await?;
    let listings = queries::load_summaries(&state.pool, &ids).await?;
    Ok(Json(page.build_page(listings, |listing| {
        (listing.created_at, listing.id)
    })))
}

#[utoipa::path(get, path = "/listings/{id}", responses((status = OK, body = Listing)))]
pub async fn get_listing(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Listing>> {
    Ok(Json(service::get_listing(&state, id, Some(user.id)).await?))
}

/// Creates or replaces a listing, and keeps its status. The client chooses the id, so a retry is safe.
#[utoipa::path(put, path = "/listings/{id}", responses((status = OK, body = Listing)))]
pub async fn save_listing(
    State(state): State<AppState>,
    ProfileUser(user): ProfileUser,
    Path(id): Path<Uuid>,
    Json(input): Json<ListingInput>,
) -> ApiResult<Json<Listing>> {
    LISTING_SAVES.check(&state, user.id).await?;
    service::save_listing(&state, user.id, id, input).await?;
    Ok(Json(service::get_listing(&state, id, Some(user.id)).await?))
}

#[utoipa::path(put, path = "/listings/{id}/status", responses((status = NO_CONTENT)))]
pub async fn set_listing_status(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(input): Json<ListingStatusInput>,
) -> ApiResult<StatusCode> {
    service::set_status(&state, user.id, id, input.status).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(delete, path = "/listings/{id}", responses((status = NO_CONTENT)))]
pub async fn delete_listing(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    if let Some(listing) = queries::lock_listing(&mut transaction, id).await? {
        if listing.seller_id != user.id {
            return Err(NOT_LISTING_SELLER.into());
        }
        service::delete_listing(&mut transaction, id).await?;
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
