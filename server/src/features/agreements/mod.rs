//! Agreements: filled from a template, frozen on sending, and signed by link or in person. See docs/agreements.md.

mod errors;
mod handlers;
mod page;
mod queries;
pub mod rules;
mod service;
mod signature;
mod templates;
pub mod types;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_agreements))
        .routes(routes!(
            handlers::get_agreement,
            handlers::save_agreement,
            handlers::delete_agreement
        ))
        .routes(routes!(handlers::send_agreement, handlers::revoke_agreement_link))
        .routes(routes!(handlers::sign_agreement_in_person))
        .merge(templates::router())
        .merge(page::router())
}
