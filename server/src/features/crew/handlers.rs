use axum::{extract::State, http::StatusCode};
use uuid::Uuid;

use super::{
    queries, service,
    types::{CrewFilter, CrewMember, CrewSearch, DirectoryStudio, PublicProfile, StudioFilter},
};
use crate::{
    domain::{City, UserRole, cities},
    error::{ApiError, ApiResult},
    features::{
        availability::rules::check_markable_date,
        profiles::{queries::find_visible_user, rules::round_location, types::Coordinates},
    },
    http::{AuthenticatedUser, Json, Page, PageQuery, Path, Query},
    state::AppState,
};

/// Lists freelancers, nearest first.
#[utoipa::path(get, path = "/crew", params(CrewFilter, PageQuery), responses((status = OK, body = Page<CrewMember>)))]
pub async fn search_crew(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Query(filter): Query<CrewFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<CrewMember>>> {
    let city = cities::require_city(&filter.city_id)?;
    if let Some(date) = filter.free_on {
        check_markable_date(date, city.get_today(state.now()), "freeOn")?;
    }
    let search = CrewSearch {
        viewer_id: user.id,
        filter: &filter,
        city,
        origin: get_origin(&filter, city)?,
    };
    let rows = queries::search_crew(
        &state.pool,
        &search,
        page.decode_cursor()?,
        page.get_fetch_limit(),
    )
    .await?;
    Ok(Json(page.build_page(rows, |row| row.user.id)))
}

/// Rounds as stored locations are, so that moving the origin a few metres reveals nothing.
fn get_origin(filter: &CrewFilter, city: &City) -> ApiResult<Coordinates> {
    let (lat, lng) = match (filter.lat, filter.lng) {
        (Some(lat), Some(lng)) => (lat, lng),
        (None, None) => (city.lat, city.lng),
        (None, Some(_)) => return Err(ApiError::invalid_field("lat", "required")),
        (Some(_), None) => return Err(ApiError::invalid_field("lng", "required")),
    };
    Ok(round_location(Coordinates { lat, lng }))
}

#[utoipa::path(
    get, path = "/studios", params(StudioFilter, PageQuery),
    responses((status = OK, body = Page<DirectoryStudio>))
)]
pub async fn list_studios(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Query(filter): Query<StudioFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<DirectoryStudio>>> {
    cities::require_city(&filter.city_id)?;
    let rows = queries::list_studios(
        &state.pool,
        user.id,
        &filter,
        page.decode_cursor()?,
        page.get_fetch_limit(),
    )
    .await?;
    Ok(Json(page.build_page(rows, |row| {
        (row.user.has_studio_badge, row.rating_count, row.user.id)
    })))
}

#[utoipa::path(get, path = "/users/{id}/profile", responses((status = OK, body = PublicProfile)))]
pub async fn get_public_profile(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<PublicProfile>> {
    Ok(Json(
        service::load_public_profile(&state, Some(user.id), id).await?,
    ))
}

#[utoipa::path(put, path = "/me/saved-crew/{id}", responses((status = NO_CONTENT)))]
pub async fn save_crew_member(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    find_visible_user(&state.pool, user.id, id)
        .await?
        .filter(|crew| crew.role == UserRole::Freelancer)
        .ok_or(ApiError::NotFound)?;
    queries::insert_saved_crew(&state.pool, user.id, id).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(delete, path = "/me/saved-crew/{id}", responses((status = NO_CONTENT)))]
pub async fn unsave_crew_member(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    queries::delete_saved_crew(&state.pool, user.id, id).await?;
    Ok(StatusCode::NO_CONTENT)
}
