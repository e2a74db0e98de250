//! The days that a freelancer marks as available or busy.

mod handlers;
pub mod queries;
pub mod rules;
pub mod types;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(handlers::get_availability, handlers::mark_days))
}
