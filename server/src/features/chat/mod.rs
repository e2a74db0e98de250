//! Threads between two users. Messages are sent over the socket, and read back over HTTP.

mod errors;
mod handlers;
pub mod queries;
pub mod safety;
pub mod service;
pub mod types;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_threads, handlers::open_thread))
        .routes(routes!(handlers::count_unread_threads))
        .routes(routes!(handlers::get_thread))
        .routes(routes!(handlers::list_messages))
}
