//! Blocks and reports. Each feature enforces blocks itself, with `is_blocked` in SQL.

mod handlers;
mod queries;
mod service;
mod targets;
pub mod types;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    background::{EVERY_HOUR, ScheduledTask},
    state::AppState,
};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_blocked_users))
        .routes(routes!(handlers::block_user, handlers::unblock_user))
        .routes(routes!(handlers::create_report))
}

pub fn list_scheduled_tasks() -> Vec<ScheduledTask> {
    vec![ScheduledTask::new(
        "delete_expired_reports",
        EVERY_HOUR,
        service::delete_expired_reports,
    )]
}
