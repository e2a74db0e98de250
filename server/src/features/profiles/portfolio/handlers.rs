use axum::{extract::State, http::StatusCode};
use serde_json::json;
use uuid::Uuid;

use super::{
    queries,
    types::{MAX_PORTFOLIO_ITEMS, PortfolioItem, PortfolioItemInput},
};
use crate::{
    error::{ApiError, ApiResult, ConstraintExt},
    features::{
        media::{service::attach_media, types::MediaPurpose},
        profiles::{
            errors::{PHOTO_ALREADY_ADDED, PORTFOLIO_FULL},
            queries::lock_profile,
        },
    },
    http::{AuthenticatedUser, Json, Path},
    state::AppState,
};

#[utoipa::path(get, path = "/me/portfolio", responses((status = OK, body = Vec<PortfolioItem>)))]
pub async fn list_portfolio(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<Vec<PortfolioItem>>> {
    Ok(Json(queries::list_portfolio(&state.pool, user.id).await?))
}

/// Adds a photo, or changes its caption. The client chooses the id, so a retry is safe.
#[utoipa::path(put, path = "/me/portfolio/{id}", responses((status = OK, body = PortfolioItem)))]
pub async fn save_portfolio_item(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(input): Json<PortfolioItemInput>,
) -> ApiResult<Json<PortfolioItem>> {
    let mut transaction = state.pool.begin().await?;
    lock_profile(&mut *transaction, user.id).await?;
    attach_media(
        &mut *transaction,
        user.id,
        MediaPurpose::Portfolio,
        &[input.media_id],
        "mediaId",
    )
    .await?;
    let item = queries::upsert_item(&mut *transaction, user.id, id, &input, state.now())
        .await
        .on_constraint("portfolio_items_media_unique", PHOTO_ALREADY_ADDED)?
        .ok_or(ApiError::NotFound)?;
    if queries::count_items(&mut *transaction, user.id).await? > MAX_PORTFOLIO_ITEMS {
        return Err(PORTFOLIO_FULL.with_details(json!({ "limit": MAX_PORTFOLIO_ITEMS })));
    }
    transaction.commit().await?;
    Ok(Json(item))
}

#[utoipa::path(delete, path = "/me/portfolio/{id}", responses((status = NO_CONTENT)))]
pub async fn delete_portfolio_item(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    queries::delete_item(&state.pool, user.id, id).await?;
    Ok(StatusCode::NO_CONTENT)
}
