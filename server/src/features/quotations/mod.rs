//! Quotations: edited through the outbox, sent as a link and answered on its page. See docs/quotations.md.

mod answers;
mod editing;
mod errors;
mod handlers;
mod page;
mod project_setup;
mod queries;
pub mod rules;
mod service;
pub mod sync;
pub mod types;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    background::{EVERY_MINUTE, ScheduledTask},
    state::AppState,
};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::send_quotation, handlers::revoke_link))
        .routes(routes!(handlers::record_acceptance))
        .routes(routes!(handlers::set_up_project))
        .merge(page::router())
}

pub fn list_scheduled_tasks() -> Vec<ScheduledTask> {
    vec![ScheduledTask::new(
        "expire_quotations",
        EVERY_MINUTE,
        service::expire_quotations,
    )]
}
