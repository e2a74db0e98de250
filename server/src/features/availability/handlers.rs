use axum::{extract::State, http::StatusCode};

use super::{
    queries,
    rules::check_markable_date,
    types::{Availability, AvailabilityInput, AvailabilityState},
};
use crate::{
    error::ApiResult,
    http::{AuthenticatedUser, Json},
    state::AppState,
};

#[utoipa::path(get, path = "/me/availability", responses((status = OK, body = Availability)))]
pub async fn get_availability(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<Availability>> {
    let today = user.get_today(state.now());
    Ok(Json(queries::get_availability(&state.pool, &user, today).await?))
}

/// Gives each of the dates the state. Other dates keep theirs.
#[utoipa::path(patch, path = "/me/availability", responses((status = NO_CONTENT)))]
pub async fn mark_days(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(input): Json<AvailabilityInput>,
) -> ApiResult<StatusCode> {
    let today = user.get_today(state.now());
    for &date in &input.dates {
        check_markable_date(date, today, "dates")?;
    }
    if input.state == AvailabilityState::Unmarked {
        queries::delete_days(&state.pool, user.id, &input.dates).await?;
    } else {
        let is_available = input.state == AvailabilityState::Available;
        queries::upsert_days(&state.pool, user.id, &input.dates, is_available).await?;
    }
    Ok(StatusCode::NO_CONTENT)
}
