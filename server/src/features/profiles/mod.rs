//! The signed-in user's own account, profile, service packages and portfolio.

pub mod errors;
mod handlers;
pub mod packages;
pub mod portfolio;
pub mod queries;
pub mod rules;
pub mod service;
pub mod types;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::get_account))
        .routes(routes!(handlers::save_profile))
        .routes(routes!(handlers::update_preferences))
        .routes(routes!(handlers::save_payment_details))
        .merge(packages::router())
        .merge(portfolio::router())
}
