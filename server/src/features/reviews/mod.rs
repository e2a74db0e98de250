//! Reviews of completed bookings. A trigger keeps each user's crew rating in step with them.

pub mod errors;
mod handlers;
pub mod queries;
pub mod service;
pub mod types;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::get_booking_reviews, handlers::review_booking))
        .routes(routes!(handlers::list_user_reviews))
}
