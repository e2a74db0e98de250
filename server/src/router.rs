use std::time::Instant;

use axum::{
    Router,
    extract::{DefaultBodyLimit, MatchedPath, Request, State},
    http::{HeaderValue, StatusCode, header},
    middleware::{self, Next},
    response::Response,
    routing::get,
};
use tower_http::{CompressionLevel, compression::CompressionLayer, set_header::SetResponseHeaderLayer};

use crate::{
    error::{ApiError, ApiResult},
    features, limits,
    pages::static_files,
    state::AppState,
};

pub fn build_router(state: AppState) -> Router {
    Router::from(features::router())
        .route("/health", get(check_health))
        .route("/static/{file_name}", get(static_files::get_static_file))
        .fallback(async || ApiError::NotFound)
        .layer((
            middleware::from_fn(log_request),
            CompressionLayer::new().quality(CompressionLevel::Fastest),
            SetResponseHeaderLayer::overriding(
                header::X_CONTENT_TYPE_OPTIONS,
                HeaderValue::from_static("nosniff"),
            ),
            DefaultBodyLimit::max(limits::MAX_JSON_BODY_BYTES),
        ))
        .with_state(state)
}

async fn check_health(State(state): State<AppState>) -> ApiResult<StatusCode> {
    sqlx::query("SELECT 1").execute(&state.pool).await?;
    Ok(StatusCode::OK)
}

/// Logs the route's pattern and never the URL, which can hold a link token.
async fn log_request(request: Request, next: Next) -> Response {
    let started_at = Instant::now();
    let method = request.method().clone();
    let route = request.extensions().get::<MatchedPath>().cloned();
    let response = next.run(request).await;
    tracing::info!(
        %method,
        route = route.as_ref().map_or("unmatched", MatchedPath::as_str),
        status = response.status().as_u16(),
        duration_us = started_at.elapsed().as_micros() as u64,
        "request",
    );
    response
}
