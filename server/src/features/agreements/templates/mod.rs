//! A user's own agreement templates.

mod handlers;
mod queries;
mod types;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_agreement_templates))
        .routes(routes!(
            handlers::save_agreement_template,
            handlers::delete_agreement_template
        ))
}
