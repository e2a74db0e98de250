use uuid::Uuid;

use super::{
    errors::ROLE_ALREADY_CHOSEN,
    queries,
    rules::round_location,
    types::{Coordinates, ProfileInput, ProfileRole},
};
use crate::{
    domain::{UserRole, cities},
    error::{ApiError, ApiResult},
    features::{
        media::{self, types::MediaPurpose},
        verification,
    },
    state::AppState,
};

/// Sets up or replaces the profile of `user_id`.
pub async fn save_profile(state: &AppState, user_id: Uuid, input: &ProfileInput) -> ApiResult<()> {
    let city = cities::require_city(&input.city_id)?;
    if input.role == ProfileRole::Freelancer && input.roles.is_empty() {
        return Err(ApiError::invalid_field("roles", "required"));
    }
    let location = round_location(input.location.unwrap_or(Coordinates {
        lat: city.lat,
        lng: city.lng,
    }));

    let mut transaction = state.pool.begin().await?;
    let previous = queries::lock_profile(&mut *transaction, user_id).await?;
    if ![UserRole::Client, input.role.into()].contains(&previous.role) {
        return Err(ROLE_ALREADY_CHOSEN.into());
    }
    let logo_ids = input.logo_id.as_slice();
    media::service::attach_media(&mut *transaction, user_id, MediaPurpose::Logo, logo_ids, "logoId").await?;
    queries::update_profile(&mut *transaction, user_id, input, city, location).await?;
    if previous.name != input.name {
        verification::service::reopen_after_rename(&mut transaction, user_id, &previous.name, state.now())
            .await?;
    }
    if previous.logo_id != input.logo_id {
        media::service::delete_media(&mut *transaction, previous.logo_id.as_slice()).await?;
    }
    transaction.commit().await?;
    Ok(())
}
