//! Requests for the identity and Verified Studio badges. Staff decide them in the console.

mod handlers;
mod queries;
pub mod service;
pub mod types;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    background::{EVERY_HOUR, ScheduledTask},
    state::AppState,
};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(
        handlers::list_verifications,
        handlers::submit_verification
    ))
}

pub fn list_scheduled_tasks() -> Vec<ScheduledTask> {
    vec![ScheduledTask::new(
        "delete_expired_documents",
        EVERY_HOUR,
        service::delete_expired_documents,
    )]
}
