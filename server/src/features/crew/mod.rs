//! Finding people: crew search, Free Crew, saved crew, the Studios Directory and public profiles.

mod handlers;
pub mod queries;
pub mod service;
pub mod types;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::search_crew))
        .routes(routes!(handlers::list_studios))
        .routes(routes!(handlers::get_public_profile))
        .routes(routes!(handlers::save_crew_member, handlers::unsave_crew_member))
}
