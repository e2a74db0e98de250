//! One file with a user's own records, and replacing those records from it. See docs/backups.md.

mod context;
mod decoder;
mod errors;
mod export;
mod files;
mod format;
mod handlers;
mod import;
mod rows;
mod service;
mod staging;
mod tables;
mod types;

use utoipa::OpenApi;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    background::{EVERY_TEN_MINUTES, ScheduledTask},
    state::AppState,
};

/// Declares the schema that only an error's `details` holds.
#[derive(OpenApi)]
#[openapi(components(schemas(types::InvalidBackupLine)))]
struct ErrorSchemas;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(ErrorSchemas::openapi())
        .routes(routes!(handlers::download_backup))
        .routes(routes!(handlers::get_restore_status))
        .routes(routes!(handlers::upload_backup))
        .routes(routes!(handlers::preview_restore))
        .routes(routes!(handlers::restore_backup))
}

pub fn list_scheduled_tasks() -> Vec<ScheduledTask> {
    vec![ScheduledTask::new(
        "delete_expired_restore_files",
        EVERY_TEN_MINUTES,
        files::delete_expired_files,
    )]
}
