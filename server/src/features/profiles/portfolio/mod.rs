//! The photos that a profile shows.

mod handlers;
pub mod queries;
pub mod types;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_portfolio))
        .routes(routes!(
            handlers::save_portfolio_item,
            handlers::delete_portfolio_item
        ))
}
