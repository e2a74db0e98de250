use axum::http::StatusCode;

use crate::error::Refusal;

pub const UNSUPPORTED_IMAGE: Refusal = Refusal::new(
    StatusCode::UNSUPPORTED_MEDIA_TYPE,
    "unsupported_image",
    "the file is not a readable JPEG, PNG or WebP image",
);
pub const TOO_MANY_PIXELS: Refusal = Refusal::invalid("too_many_pixels", "the image exceeds 100 megapixels");
