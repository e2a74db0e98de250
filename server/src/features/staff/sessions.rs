//! Cookie sessions and CSRF protection. A user's bearer token is never read here.

use axum::{
    Form,
    extract::{FromRequest, FromRequestParts, Request},
    http::request::Parts,
    response::{IntoResponse, Redirect, Response},
};
use axum_extra::extract::cookie::{Cookie, CookieJar, SameSite};
use chrono::TimeDelta;
use garde::Validate;
use serde::de::DeserializeOwned;
use serde_json::{Map, Value};
use sha2::{Digest, Sha256};
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    http::validation::parse_json,
    state::AppState,
};

pub(super) const SIGN_IN_PATH: &str = "/staff/sign-in";
const COOKIE_NAME: &str = "lamha_staff";
const SESSION_LIFETIME: TimeDelta = TimeDelta::hours(12);

/// A signed-in staff member. Anyone else is redirected to the sign-in page.
pub struct StaffUser {
    pub id: Uuid,
    pub name: String,
    pub csrf_token: String,
    token_hash: Vec<u8>,
}

/// A validated form from a signed-in staff member, whose `csrf_token` field matches the session.
pub struct StaffForm<T>(pub StaffUser, pub T);

pub async fn create_session(state: &AppState, staff_id: Uuid) -> ApiResult<CookieJar> {
    let token = generate_token();
    sqlx::query!(
        "WITH expired AS (DELETE FROM staff_sessions WHERE expires_at <= $4)
         INSERT INTO staff_sessions (token_hash, staff_id, csrf_token, expires_at) VALUES ($1, $2, $3, $5)",
        &Sha256::digest(&token)[..],
        staff_id,
        generate_token(),
        state.now(),
        state.now() + SESSION_LIFETIME,
    )
    .execute(&state.pool)
    .await?;

    let cookie = Cookie::build((COOKIE_NAME, token))
        .path("/staff")
        .http_only(true)
        .same_site(SameSite::Lax)
        .secure(state.settings.build_url("/").starts_with("https:"));
    Ok(CookieJar::new().add(cookie))
}

pub(super) async fn delete_session(state: &AppState, staff: &StaffUser) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM staff_sessions WHERE token_hash = $1",
        staff.token_hash
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

fn generate_token() -> String {
    hex::encode(rand::random::<[u8; 32]>())
}

impl FromRequestParts<AppState> for StaffUser {
    type Rejection = Response;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, Response> {
        let cookies = CookieJar::from_headers(&parts.headers);
        let token = cookies.get(COOKIE_NAME).map_or("", Cookie::value);
        sqlx::query_as!(
            StaffUser,
            "SELECT staff.id, name, csrf_token, token_hash FROM staff_sessions JOIN staff ON staff.id = staff_id
             WHERE token_hash = $1 AND expires_at > $2 AND is_active",
            &Sha256::digest(token)[..],
            state.now(),
        )
        .fetch_optional(&state.pool)
        .await
        .map_err(|error| ApiError::from(error).into_response())?
        .ok_or_else(|| Redirect::to(SIGN_IN_PATH).into_response())
    }
}

impl<T: DeserializeOwned + Validate<Context = ()>> FromRequest<AppState> for StaffForm<T> {
    type Rejection = Response;

    async fn from_request(request: Request, state: &AppState) -> Result<Self, Response> {
        let (mut parts, body) = request.into_parts();
        let staff = StaffUser::from_request_parts(&mut parts, state).await?;
        let Form(fields) = Form::<Map<String, Value>>::from_request(Request::from_parts(parts, body), state)
            .await
            .map_err(IntoResponse::into_response)?;

        // Comparing hashes keeps the time of the comparison independent of the token.
        let csrf_token = fields
            .get("csrf_token")
            .and_then(Value::as_str)
            .unwrap_or_default();
        if Sha256::digest(csrf_token) != Sha256::digest(&staff.csrf_token) {
            return Err(ApiError::Forbidden.into_response());
        }
        let input = parse_json(fields.into()).map_err(IntoResponse::into_response)?;
        Ok(Self(staff, input))
    }
}
