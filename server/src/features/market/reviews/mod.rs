//! Buyers' reviews of sellers. They are separate from the crew reviews of bookings.

mod handlers;
pub mod queries;
mod types;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::create_listing_review))
        .routes(routes!(handlers::list_seller_reviews))
}
