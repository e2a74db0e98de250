//! Direct offers of work for one event, without a job post.

mod errors;
mod handlers;
mod queries;
pub mod service;
pub mod types;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    background::{EVERY_TEN_MINUTES, ScheduledTask},
    state::AppState,
};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_hire_requests, handlers::send_hire_request))
        .routes(routes!(handlers::count_unanswered_hire_requests))
        .routes(routes!(handlers::get_hire_request))
        .routes(routes!(handlers::accept_hire_request))
        .routes(routes!(handlers::decline_hire_request))
        .routes(routes!(handlers::cancel_hire_request))
}

pub fn list_scheduled_tasks() -> Vec<ScheduledTask> {
    vec![ScheduledTask::new(
        "expire_hire_requests",
        EVERY_TEN_MINUTES,
        service::expire_requests,
    )]
}
