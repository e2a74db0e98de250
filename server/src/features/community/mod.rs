//! The community feed: posts, likes and comments.

mod comments;
mod errors;
mod handlers;
mod queries;
pub mod service;
mod types;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_posts))
        .routes(routes!(
            handlers::get_post,
            handlers::save_post,
            handlers::delete_post
        ))
        .routes(routes!(handlers::set_post_like))
        .merge(comments::router())
}
