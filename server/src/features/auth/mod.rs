//! Sign-in by one-time code, and revocable sessions.

pub mod codes;
pub mod errors;
mod handlers;
mod queries;
pub mod sessions;
pub mod token;
pub mod types;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    background::{EVERY_TEN_MINUTES, ScheduledTask},
    error::ApiResult,
    rate_limit,
    state::AppState,
};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::get_sign_in_methods))
        .routes(routes!(handlers::request_sign_in_code))
        .routes(routes!(handlers::verify_sign_in_code))
        .routes(routes!(handlers::sign_out))
        .routes(routes!(handlers::sign_out_other_devices))
        .routes(routes!(handlers::request_contact_code))
        .routes(routes!(handlers::verify_contact_code))
}

pub fn list_scheduled_tasks() -> Vec<ScheduledTask> {
    vec![ScheduledTask::new(
        "delete_expired_credentials",
        EVERY_TEN_MINUTES,
        delete_expired_credentials,
    )]
}

async fn delete_expired_credentials(state: AppState) -> ApiResult<()> {
    let now = state.now();
    queries::delete_expired_codes(&state.pool, now).await?;
    queries::delete_expired_sessions(&state.pool, now).await?;
    rate_limit::delete_ended_windows(&state.pool, now).await?;
    Ok(())
}
