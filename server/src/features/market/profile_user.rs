use axum::{extract::FromRequestParts, http::request::Parts};

use crate::{
    domain::UserRole,
    error::{ApiError, ApiResult},
    http::AuthenticatedUser,
    state::AppState,
};

/// An authenticated freelancer or studio. A client account has no public profile and gets 403.
pub struct ProfileUser(pub AuthenticatedUser);

impl FromRequestParts<AppState> for ProfileUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let user = AuthenticatedUser::from_request_parts(parts, state).await?;
        if user.role == UserRole::Client {
            return Err(ApiError::Forbidden);
        }
        Ok(Self(user))
    }
}
