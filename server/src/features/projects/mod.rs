//! A wedding's events, crew and call sheets, and the built-in templates. See docs/projects.md.

mod errors;
pub mod events;
mod handlers;
pub mod queries;
pub mod service;
pub mod sync;
pub mod templates;
pub mod types;

use utoipa_axum::{router::OpenApiRouter, routes};

use self::handlers::{event, project};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(project::list_wedding_templates))
        .routes(routes!(project::create_project))
        .routes(routes!(project::update_project, project::delete_project))
        .routes(routes!(event::save_project_event, event::delete_project_event))
        .routes(routes!(event::update_call_sheet))
        .routes(routes!(event::save_named_crew, event::delete_named_crew))
}
