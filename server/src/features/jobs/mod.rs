//! Studios' job posts, the feed, and applications.

pub mod applications;
pub mod booking_changes;
mod errors;
mod handlers;
mod lists;
mod queries;
mod rules;
pub mod service;
pub mod types;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    background::{EVERY_TEN_MINUTES, ScheduledTask},
    state::AppState,
};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_jobs))
        .routes(routes!(handlers::list_my_jobs))
        .routes(routes!(handlers::get_job, handlers::save_job))
        .routes(routes!(handlers::close_job))
        .routes(routes!(handlers::reopen_job))
        .routes(routes!(handlers::cancel_job))
        .merge(applications::router())
}

pub fn list_scheduled_tasks() -> Vec<ScheduledTask> {
    vec![ScheduledTask::new(
        "close_ended_jobs",
        EVERY_TEN_MINUTES,
        service::close_ended_jobs,
    )]
}
