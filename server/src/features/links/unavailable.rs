use askama::Template;
use axum::{
    http::StatusCode,
    response::{IntoResponse, Response},
};

use super::queries;
use crate::{
    error::ApiResult,
    pages::{PageContext, render_page},
    state::AppState,
};

#[derive(Template)]
#[template(path = "links/unavailable.html")]
struct UnavailablePage {
    page: PageContext,
    title: String,
    explanation: String,
}

/// Answers for a `token` that opens no document: 410 if it was revoked, and otherwise 404.
pub async fn render_unavailable_page(
    state: &AppState,
    page: PageContext,
    token: &str,
) -> ApiResult<Response> {
    let (status, key) = if queries::is_token_revoked(&state.pool, token).await? {
        (StatusCode::GONE, "links.revoked")
    } else {
        (StatusCode::NOT_FOUND, "links.not_found")
    };
    let template = UnavailablePage {
        title: page.translate(&format!("{key}.title")),
        explanation: page.translate(&format!("{key}.explanation")),
        page,
    };
    Ok((status, render_page(&template)?).into_response())
}
