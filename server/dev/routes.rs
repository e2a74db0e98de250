//! Test logins. These routes exist only in the dev entry.

use axum::{
    Extension, Json, Router,
    extract::{Query, State},
    response::{IntoResponse, Redirect},
    routing::{get, post},
};
use lamha_server::{
    domain::Identifier,
    error::{ApiError, ApiResult},
    features::auth::{sessions, types::SignInResult},
    state::AppState,
};
use serde::Deserialize;
use serde_json::{Value, json};

use crate::{
    seed::{
        staff::create_demo_staff_session,
        users::{DEMO_USERS, LOGIN_USERS},
    },
    support::{accounts, fakes::Fakes},
};

#[derive(Deserialize)]
struct DemoSignIn {
    key: String,
}

#[derive(Deserialize)]
struct CodeQuery {
    identifier: String,
}

#[derive(Deserialize)]
struct StaffPageQuery {
    page: Option<String>,
}

pub fn build_dev_router(state: AppState, fakes: Fakes) -> Router {
    Router::new()
        .route("/dev/demo-accounts", get(list_demo_accounts))
        .route("/dev/sign-in", post(sign_in_demo_user))
        .route("/dev/accounts", post(create_account))
        .route("/dev/codes", get(get_last_code))
        .route("/dev/staff-sign-in", get(sign_in_demo_staff))
        .layer(Extension(fakes))
        .with_state(state)
}

async fn list_demo_accounts() -> Json<Vec<Value>> {
    let accounts = LOGIN_USERS.iter().map(|user| {
        json!({ "key": user.key, "id": user.get_id(), "name": user.name, "role": user.role, "cityId": user.city_id })
    });
    Json(accounts.collect())
}

async fn sign_in_demo_user(
    State(state): State<AppState>,
    Json(input): Json<DemoSignIn>,
) -> ApiResult<Json<SignInResult>> {
    let user = DEMO_USERS
        .iter()
        .find(|user| user.key == input.key)
        .ok_or(ApiError::NotFound)?;
    sessions::create_session(&state, user.get_id()).await.map(Json)
}

/// Opens the staff console at `/staff/{page}` as the demo staff member.
async fn sign_in_demo_staff(
    State(state): State<AppState>,
    Query(query): Query<StaffPageQuery>,
) -> ApiResult<impl IntoResponse> {
    let cookies = create_demo_staff_session(&state).await?;
    Ok((
        cookies,
        Redirect::to(&format!(
            "/staff/{}",
            query.page.as_deref().unwrap_or("verifications")
        )),
    ))
}

async fn create_account(
    State(state): State<AppState>,
    Json(profile): Json<Value>,
) -> ApiResult<Json<SignInResult>> {
    accounts::create_account(&state, profile).await.map(Json)
}

async fn get_last_code(
    Extension(fakes): Extension<Fakes>,
    Query(query): Query<CodeQuery>,
) -> ApiResult<Json<Value>> {
    let identifier = Identifier::parse(&query.identifier, None)?;
    let code = fakes
        .find_last_code(identifier.as_str())
        .ok_or(ApiError::NotFound)?;
    Ok(Json(json!({ "code": code })))
}
