//! What the server's HTML pages share: language, security headers, error pages and static files.
//! A page's template extends `layout/base.html` and has a field `page: PageContext`.

mod context;
mod form;
pub mod static_files;

use askama::Template;
use axum::{
    extract::Request,
    http::{StatusCode, header},
    middleware::Next,
    response::{Html, IntoResponse, Response},
};
pub use context::PageContext;
pub use form::{Form, FormErrors};

use crate::error::{ApiError, ApiResult};

/// No inline script or style, and nothing from another origin.
const CONTENT_SECURITY_POLICY: &str = "default-src 'none'; img-src 'self' data:; style-src 'self'; \
    script-src 'self'; font-src 'self'; connect-src 'self'; form-action 'self'; base-uri 'none'; \
    frame-ancestors 'none'";

#[derive(Template)]
#[template(path = "layout/error.html")]
struct ErrorPage {
    page: PageContext,
    title: String,
    explanation: String,
}

pub fn render_page(template: &impl Template) -> ApiResult<Response> {
    let headers = [
        (header::CONTENT_SECURITY_POLICY, CONTENT_SECURITY_POLICY),
        (header::REFERRER_POLICY, "no-referrer"),
        (header::CACHE_CONTROL, "no-store"),
    ];
    Ok((headers, Html(template.render().map_err(ApiError::internal)?)).into_response())
}

/// Middleware for page routes: replaces an `ApiError`'s JSON with a page in the visitor's language.
pub async fn render_error_page(page: PageContext, request: Request, next: Next) -> Response {
    let response = next.run(request).await;
    let status = response.status();
    let is_json = response
        .headers()
        .get(header::CONTENT_TYPE)
        .is_some_and(|value| value == "application/json");
    if !is_json || status.is_success() {
        return response;
    }
    let kind = match status {
        StatusCode::NOT_FOUND => "not_found",
        StatusCode::TOO_MANY_REQUESTS => "rate_limited",
        _ if status.is_client_error() => "refused",
        _ => "failed",
    };
    let title = page.translate(&format!("layout.errors.{kind}.title"));
    let explanation = page.translate(&format!("layout.errors.{kind}.explanation"));
    (
        status,
        render_page(&ErrorPage {
            page,
            title,
            explanation,
        }),
    )
        .into_response()
}
