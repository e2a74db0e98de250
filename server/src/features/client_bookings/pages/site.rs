use axum::{
    extract::FromRequestParts,
    http::request::Parts,
    response::{IntoResponse, Redirect, Response},
};
use chrono::NaiveDate;
use serde::Deserialize;
use uuid::Uuid;

use super::session::ClientSession;
use crate::{
    domain::{City, cities::find_city},
    error::{ApiError, ApiResult},
    features::{
        crew::{service::load_public_profile, types::PublicProfile},
        links::Issuer,
    },
    http::Path,
    pages::PageContext,
    state::AppState,
};

/// What every page under `/p/{userId}` starts from. A profile that the visitor may not see answers 404.
pub struct ProfileSite {
    pub state: AppState,
    pub page: PageContext,
    pub session: ClientSession,
    pub owner_id: Uuid,
    pub profile: PublicProfile,
    pub city: &'static City,
}

#[derive(Deserialize)]
struct SitePath {
    user_id: Uuid,
}

impl FromRequestParts<AppState> for ProfileSite {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let Path(SitePath { user_id }) = Path::from_request_parts(parts, state).await?;
        let Ok(page) = PageContext::from_request_parts(parts, state).await;
        let session = ClientSession::load(state, &parts.headers).await?;
        let profile = load_public_profile(state, session.get_user_id(), user_id).await?;
        let city = profile
            .details
            .user
            .city_id
            .as_deref()
            .and_then(find_city)
            .ok_or(ApiError::NotFound)?;
        Ok(Self {
            state: state.clone(),
            page,
            session,
            owner_id: user_id,
            profile,
            city,
        })
    }
}

impl ProfileSite {
    /// Returns the path of one of the site's pages, such as `/book`, with the visitor's language.
    pub fn build_path(&self, suffix: &str) -> String {
        self.page.localize_path(&format!("/p/{}{suffix}", self.owner_id))
    }

    pub fn build_issuer(&self) -> Issuer {
        Issuer::new(
            &self.state.settings,
            &self.profile.details.user,
            self.page.language,
        )
    }

    /// Returns the date in the owner's city.
    pub fn get_today(&self) -> NaiveDate {
        self.city.get_today(self.state.now())
    }

    pub fn add_cookies(&self, response: impl IntoResponse) -> Response {
        (self.session.cookies.clone(), response).into_response()
    }

    pub fn redirect_to(&self, suffix: &str) -> Response {
        self.add_cookies(Redirect::to(&self.build_path(suffix)))
    }
}
