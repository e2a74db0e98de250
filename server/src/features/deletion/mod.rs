//! Account deletion, from the app or from a web page. See docs/data-export-and-deletion.md.

mod client_notices;
mod erasure;
mod handlers;
mod page;
mod queries;
pub mod service;

use axum::{
    middleware,
    routing::{get, post},
};
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    background::{EVERY_HOUR, ScheduledTask},
    pages::render_error_page,
    state::AppState,
};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .route("/delete-account", get(page::show_form).post(page::send_code))
        .route(
            "/delete-account/confirm",
            post(page::confirm_deletion).get(page::show_form),
        )
        .layer(middleware::from_fn(render_error_page))
        .routes(routes!(handlers::request_deletion_code))
        .routes(routes!(handlers::confirm_account_deletion))
}

pub fn list_scheduled_tasks() -> Vec<ScheduledTask> {
    vec![ScheduledTask::new(
        "erase_retained_documents",
        EVERY_HOUR,
        service::erase_retained_documents,
    )]
}
