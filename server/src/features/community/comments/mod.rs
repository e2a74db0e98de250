mod handlers;
pub mod queries;
mod types;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_comments, handlers::create_comment))
        .routes(routes!(handlers::edit_comment, handlers::delete_comment))
}
