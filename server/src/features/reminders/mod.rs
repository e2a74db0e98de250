//! Reminders that follow another record's date, and manual ones. See docs/projects.md.

mod handlers;
mod queries;
mod rules;
pub mod service;
pub mod sync;
mod types;

pub use types::{AutomaticReminder, ReminderKind};
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    background::{EVERY_MINUTE, ScheduledTask},
    state::AppState,
};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::save_reminder, handlers::delete_reminder))
        .routes(routes!(handlers::report_local_reminders))
}

pub fn list_scheduled_tasks() -> Vec<ScheduledTask> {
    vec![ScheduledTask::new(
        "send_due_reminders",
        EVERY_MINUTE,
        service::send_due_reminders,
    )]
}
