//! The bell list and push messages. Features send through `WriteTransaction::notify`.

mod handlers;
mod message;
mod queries;
pub mod service;
mod types;

pub use message::NewNotification;
pub use types::{NotificationCategory, NotificationTarget};
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    background::{EVERY_HOUR, ScheduledTask},
    state::AppState,
};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_notifications))
        .routes(routes!(handlers::count_unread_notifications))
        .routes(routes!(handlers::mark_all_read))
        .routes(routes!(handlers::mark_read))
}

pub fn list_scheduled_tasks() -> Vec<ScheduledTask> {
    vec![ScheduledTask::new(
        "delete_old_notifications",
        EVERY_HOUR,
        service::delete_old_notifications,
    )]
}
