//! Image uploads, their thumbnails, and who may read them.

pub mod errors;
mod handlers;
pub mod processing;
mod queries;
pub mod service;
pub mod types;

use axum::extract::DefaultBodyLimit;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    background::{EVERY_MINUTE, ScheduledTask},
    limits,
    state::AppState,
};

const MULTIPART_OVERHEAD_BYTES: usize = 64 * 1024;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::upload_image))
        .layer(DefaultBodyLimit::max(
            limits::MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES,
        ))
        .routes(routes!(handlers::get_image))
        .routes(routes!(handlers::get_thumbnail))
}

pub fn list_scheduled_tasks() -> Vec<ScheduledTask> {
    vec![ScheduledTask::new(
        "purge_media",
        EVERY_MINUTE,
        service::purge_media,
    )]
}
