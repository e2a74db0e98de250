use uuid::Uuid;

use super::{queries, types::PublicProfile};
use crate::{
    error::{ApiError, ApiResult},
    features::{
        availability,
        profiles::{packages, portfolio},
    },
    state::AppState,
};

/// `viewer_id` is `None` for a visitor who is not signed in.
pub async fn load_public_profile(
    state: &AppState,
    viewer_id: Option<Uuid>,
    user_id: Uuid,
) -> ApiResult<PublicProfile> {
    let mut connection = state.pool.acquire().await?;
    let details = queries::find_profile_details(&mut *connection, viewer_id, user_id).await?;
    Ok(PublicProfile {
        details: details.ok_or(ApiError::NotFound)?,
        next_free_date: availability::queries::find_next_free_date(&mut *connection, user_id, state.now())
            .await?,
        portfolio: portfolio::queries::list_portfolio(&mut *connection, user_id).await?,
        packages: packages::queries::list_packages(&mut *connection, user_id).await?,
    })
}
