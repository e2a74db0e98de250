//! The terms of use and the privacy policy. Their text is in locales/legal.yml.

use askama::Template;
use axum::{response::Response, routing::get};
use utoipa_axum::router::OpenApiRouter;

use crate::{
    error::ApiResult,
    pages::{PageContext, render_page},
    state::AppState,
};

const TERMS_SECTIONS: &[&str] = &[
    "service",
    "account",
    "payments",
    "content",
    "conduct",
    "documents",
    "ending",
];
const PRIVACY_SECTIONS: &[&str] = &[
    "collected",
    "visible",
    "location",
    "staff",
    "processors",
    "control",
    "retention",
];

#[derive(Template)]
#[template(path = "legal/document.html")]
struct DocumentPage {
    page: PageContext,
    title: String,
    sections: Vec<Section>,
}

struct Section {
    heading: String,
    text: String,
}

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .route(
            "/legal/terms",
            get(async |page| render_document(page, "terms", TERMS_SECTIONS)),
        )
        .route(
            "/legal/privacy",
            get(async |page| render_document(page, "privacy", PRIVACY_SECTIONS)),
        )
}

fn render_document(page: PageContext, document_key: &str, section_keys: &[&str]) -> ApiResult<Response> {
    let sections = section_keys
        .iter()
        .map(|key| Section {
            heading: page.translate(&format!("legal.{document_key}.{key}.heading")),
            text: page.translate(&format!("legal.{document_key}.{key}.text")),
        })
        .collect();
    let title = page.translate(&format!("legal.{document_key}.title"));
    render_page(&DocumentPage {
        page,
        title,
        sections,
    })
}
