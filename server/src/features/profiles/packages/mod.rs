//! The service packages that a profile offers.

mod handlers;
pub mod queries;
pub mod types;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_packages))
        .routes(routes!(handlers::save_package, handlers::delete_package))
}
