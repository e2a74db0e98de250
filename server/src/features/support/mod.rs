//! Support tickets. Users write here, and staff answer in the console.

mod handlers;
pub mod queries;
pub mod service;
pub mod types;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_tickets, handlers::create_ticket))
        .routes(routes!(handlers::get_ticket))
        .routes(routes!(handlers::add_ticket_message))
        .routes(routes!(handlers::close_ticket))
}
