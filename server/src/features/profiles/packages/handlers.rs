use axum::{extract::State, http::StatusCode};
use serde_json::json;
use uuid::Uuid;

use super::{
    queries,
    types::{MAX_PACKAGES, Package, PackageInput},
};
use crate::{
    error::{ApiError, ApiResult},
    features::profiles::{errors::TOO_MANY_PACKAGES, queries::lock_profile},
    http::{AuthenticatedUser, Json, Path},
    state::AppState,
};

#[utoipa::path(get, path = "/me/packages", responses((status = OK, body = Vec<Package>)))]
pub async fn list_packages(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<Vec<Package>>> {
    Ok(Json(queries::list_packages(&state.pool, user.id).await?))
}

/// Creates or replaces a package. The client chooses the id, so a retry is safe.
#[utoipa::path(put, path = "/me/packages/{id}", responses((status = OK, body = Package)))]
pub async fn save_package(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(input): Json<PackageInput>,
) -> ApiResult<Json<Package>> {
    let mut transaction = state.pool.begin().await?;
    lock_profile(&mut *transaction, user.id).await?;
    let package = queries::upsert_package(&mut *transaction, &user, id, &input, state.now())
        .await?
        .ok_or(ApiError::NotFound)?;
    if queries::count_packages(&mut *transaction, user.id).await? > MAX_PACKAGES {
        return Err(TOO_MANY_PACKAGES.with_details(json!({ "limit": MAX_PACKAGES })));
    }
    transaction.commit().await?;
    Ok(Json(package))
}

#[utoipa::path(delete, path = "/me/packages/{id}", responses((status = NO_CONTENT)))]
pub async fn delete_package(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    queries::delete_package(&state.pool, user.id, id).await?;
    Ok(StatusCode::NO_CONTENT)
}
