//! Checklists and shot lists, their ticks, and the user's saved templates. See docs/projects.md.

mod errors;
mod handlers;
mod queries;
pub mod service;
pub mod sync;
mod template_handlers;
pub mod types;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::create_checklist))
        .routes(routes!(handlers::update_checklist, handlers::delete_checklist))
        .routes(routes!(handlers::reorder_checklist))
        .routes(routes!(
            handlers::save_checklist_item,
            handlers::delete_checklist_item
        ))
        .routes(routes!(
            template_handlers::list_checklist_templates,
            template_handlers::save_checklist_template
        ))
        .routes(routes!(template_handlers::delete_checklist_template))
}
