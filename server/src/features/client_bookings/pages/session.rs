//! A client's cookie session and its CSRF token. The JSON API never reads these cookies.

use std::time::Duration;

use axum::http::HeaderMap;
use axum_extra::extract::cookie::{Cookie, CookieJar, SameSite};
use hmac::{Hmac, Mac};
use sha2::Sha256;
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    features::{
        auth::sessions::{self, SessionScope},
        links::generate_token,
    },
    http::AuthenticatedUser,
    state::AppState,
};

const SESSION_COOKIE: &str = "lamha_client";
/// Gives a visitor without a session a CSRF token too, so that another site cannot sign them in.
const NONCE_COOKIE: &str = "lamha_nonce";
const COOKIE_PATH: &str = "/p";
const COOKIE_LIFETIME: Duration = Duration::from_secs(180 * 24 * 60 * 60);

pub struct ClientSession {
    pub user: Option<AuthenticatedUser>,
    /// Every response includes it, so that the browser stores the changes.
    pub cookies: CookieJar,
    state: AppState,
}

impl ClientSession {
    /// An expired or revoked session counts as none.
    pub async fn load(state: &AppState, headers: &HeaderMap) -> ApiResult<Self> {
        let cookies = CookieJar::from_headers(headers);
        let user = match cookies.get(SESSION_COOKIE) {
            Some(cookie) => match sessions::authenticate_token(state, cookie.value()).await {
                Err(ApiError::Unauthenticated) => None,
                result => Some(result?),
            },
            None => None,
        };
        let mut session = Self {
            user,
            cookies,
            state: state.clone(),
        };
        if session.cookies.get(NONCE_COOKIE).is_none() {
            session.set_cookie(NONCE_COOKIE, generate_token());
        }
        Ok(session)
    }

    pub fn get_user_id(&self) -> Option<Uuid> {
        self.user.map(|user| user.id)
    }

    pub fn build_csrf_token(&self) -> ApiResult<String> {
        Ok(hex::encode(self.build_mac()?.finalize().into_bytes()))
    }

    pub fn check_csrf_token(&self, token: &str) -> ApiResult<()> {
        let signature = hex::decode(token).map_err(|_| ApiError::Forbidden)?;
        self.build_mac()?
            .verify_slice(&signature)
            .map_err(|_| ApiError::Forbidden)
    }

    pub async fn sign_in(&mut self, user_id: Uuid) -> ApiResult<()> {
        let token = sessions::create_session(&self.state, user_id).await?.token;
        self.user = Some(sessions::authenticate_token(&self.state, &token).await?);
        self.set_cookie(SESSION_COOKIE, token);
        Ok(())
    }

    pub async fn sign_out(&mut self) -> ApiResult<()> {
        if let Some(user) = self.user.take() {
            sessions::revoke_sessions(&self.state, user.id, SessionScope::Only(user.session_id)).await?;
        }
        self.cookies = self
            .cookies
            .clone()
            .remove(Cookie::build(SESSION_COOKIE).path(COOKIE_PATH));
        Ok(())
    }

    /// Covers the session too, so a nonce that another site planted yields no token for it.
    fn build_mac(&self) -> ApiResult<Hmac<Sha256>> {
        let mut mac = Hmac::<Sha256>::new_from_slice(self.state.settings.secret_key.as_bytes())
            .map_err(|error| ApiError::internal(error.to_string()))?;
        let nonce = self.cookies.get(NONCE_COOKIE).map_or("", Cookie::value);
        let session_id = self.user.map_or(Uuid::nil(), |user| user.session_id);
        mac.update(format!("client_csrf:{session_id}:{nonce}").as_bytes());
        Ok(mac)
    }

    fn set_cookie(&mut self, name: &'static str, value: String) {
        let cookie = Cookie::build((name, value))
            .path(COOKIE_PATH)
            .http_only(true)
            .same_site(SameSite::Lax)
            .secure(self.state.settings.public_url.scheme() == "https")
            .max_age(COOKIE_LIFETIME.try_into().unwrap_or_default());
        self.cookies = self.cookies.clone().add(cookie);
    }
}
