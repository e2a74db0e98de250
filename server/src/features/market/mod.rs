//! Listings of gear for sale, gear for rent and digital products, and their sellers' reviews.

mod errors;
mod handlers;
mod page;
mod queries;
mod reviews;
pub mod rules;
mod search;
mod search_text;
pub mod service;
pub mod types;

use axum::{middleware::from_fn, routing::get};
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{pages::render_error_page, state::AppState};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .route(
            "/l/{id}",
            get(page::render_listing_page).layer(from_fn(render_error_page)),
        )
        .routes(routes!(handlers::search_listings))
        .routes(routes!(handlers::list_own_listings))
        .routes(routes!(
            handlers::get_listing,
            handlers::save_listing,
            handlers::delete_listing
        ))
        .routes(routes!(handlers::set_listing_status))
        .merge(reviews::router())
}
