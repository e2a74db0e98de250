//! Serves server/static and the app's web fonts, which build.rs embeds in the binary.

use std::{collections::HashMap, sync::LazyLock};

use axum::{http::header, response::IntoResponse};
use sha2::{Digest, Sha256};

use crate::{
    error::{ApiError, ApiResult},
    http::Path,
};

const EMBEDDED_FILES: &[(&str, &[u8])] = include!(concat!(env!("OUT_DIR"), "/static_files.rs"));

struct StaticFile {
    contents: &'static [u8],
    version: String,
}

static FILES_BY_NAME: LazyLock<HashMap<&str, StaticFile>> = LazyLock::new(|| {
    let files = EMBEDDED_FILES.iter().map(|&(name, contents)| {
        (
            name,
            StaticFile {
                contents,
                version: hex::encode(&Sha256::digest(contents)[..4]),
            },
        )
    });
    files.collect()
});

/// The URL changes with the file's contents, so browsers can cache it for long.
pub fn build_url(file_name: &str) -> String {
    let version = FILES_BY_NAME.get(file_name).map_or("", |file| &file.version);
    format!("/static/{file_name}?v={version}")
}

pub async fn get_static_file(Path(file_name): Path<String>) -> ApiResult<impl IntoResponse> {
    let file = FILES_BY_NAME.get(file_name.as_str()).ok_or(ApiError::NotFound)?;
    let content_type = match file_name.rsplit('.').next() {
        Some("css") => "text/css; charset=utf-8",
        Some("js") => "text/javascript; charset=utf-8",
        Some("svg") => "image/svg+xml",
        _ => "font/woff2",
    };
    let headers = [
        (header::CONTENT_TYPE, content_type),
        (header::CACHE_CONTROL, "public, max-age=2592000"),
    ];
    Ok((headers, file.contents))
}
