//! A user's business records as CSV, one file per entity.

mod encoding;
mod handlers;
mod tables;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(handlers::export_csv))
}
