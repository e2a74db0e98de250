mod handlers;
pub(super) mod queries;
pub(super) mod service;
pub mod types;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_applicants, handlers::apply_to_job))
        .routes(routes!(handlers::list_my_applications))
        .routes(routes!(handlers::accept_application))
        .routes(routes!(handlers::reject_application))
        .routes(routes!(handlers::withdraw_application))
}
