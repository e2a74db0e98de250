//! The public profile page, the booking requests that clients send from it, and the owner's inbox.
//! See docs/client-bookings.md.

mod errors;
mod handlers;
mod pages;
mod queries;
pub mod service;
pub mod types;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_booking_requests))
        .routes(routes!(handlers::count_new_booking_requests))
        .routes(routes!(handlers::get_booking_request))
        .routes(routes!(handlers::accept_booking_request))
        .routes(routes!(handlers::decline_booking_request))
        .merge(pages::router())
}
