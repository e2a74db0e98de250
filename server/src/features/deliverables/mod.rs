//! Albums, films and edits, tracked until their handover. See docs/projects.md.

mod handlers;
mod queries;
pub mod service;
pub mod sync;
pub mod types;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(handlers::save_deliverable, handlers::delete_deliverable))
}
