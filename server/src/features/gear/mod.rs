//! A user's private inventory of equipment.

mod errors;
mod handlers;
mod queries;
pub mod service;
pub mod types;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_gear))
        .routes(routes!(handlers::save_gear, handlers::delete_gear))
}
