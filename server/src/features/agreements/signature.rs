//! Turns what a signature pad drew into a stored image.

use std::io::Cursor;

use base64::{Engine, prelude::BASE64_STANDARD};
use image::{GrayAlphaImage, ImageFormat, ImageReader, Limits, LumaA, math::Rect};

use super::errors::EMPTY_SIGNATURE;
use crate::{
    error::{ApiError, ApiResult},
    features::media::processing::{ProcessedImage, process_image},
};

const DATA_URL_PREFIX: &str = "data:image/png;base64,";
/// A tablet's pad at three device pixels per point fits.
const MAX_WIDTH: u32 = 4096;
const MAX_HEIGHT: u32 = 1024;
/// A tap leaves a smaller dot.
const MIN_STROKE_PIXELS: u32 = 24;

/// Decodes a PNG data URL and crops it to its strokes.
pub async fn process_signature(data_url: &str) -> ApiResult<ProcessedImage> {
    if data_url.is_empty() {
        return Err(EMPTY_SIGNATURE.into());
    }
    let png = data_url
        .strip_prefix(DATA_URL_PREFIX)
        .and_then(|encoded| BASE64_STANDARD.decode(encoded).ok())
        .ok_or_else(|| ApiError::invalid_field("signature", "invalid"))?;
    let task = tokio::task::spawn_blocking(move || crop_to_strokes(&png));
    process_image(task.await.map_err(ApiError::internal)??.into()).await
}

fn crop_to_strokes(png: &[u8]) -> ApiResult<Vec<u8>> {
    let mut limits = Limits::default();
    limits.max_image_width = Some(MAX_WIDTH);
    limits.max_image_height = Some(MAX_HEIGHT);
    let mut reader = ImageReader::with_format(Cursor::new(png), ImageFormat::Png);
    reader.limits(limits);
    let image = reader
        .decode()
        .map_err(|_| ApiError::invalid_field("signature", "invalid"))?;

    let bounds = find_stroke_bounds(&image.to_luma_alpha8())
        .filter(|bounds| bounds.width.max(bounds.height) >= MIN_STROKE_PIXELS)
        .ok_or(EMPTY_SIGNATURE)?;
    let mut cropped = Cursor::new(Vec::new());
    image
        .crop_imm(bounds.x, bounds.y, bounds.width, bounds.height)
        .write_to(&mut cropped, ImageFormat::Png)
        .map_err(ApiError::internal)?;
    Ok(cropped.into_inner())
}

/// Returns the smallest rectangle around the dark, opaque pixels.
fn find_stroke_bounds(image: &GrayAlphaImage) -> Option<Rect> {
    let (min_x, min_y, max_x, max_y) = image
        .enumerate_pixels()
        .filter(|(_, _, LumaA([luma, alpha]))| *luma < 128 && *alpha >= 128)
        .map(|(x, y, _)| (x, y, x, y))
        .reduce(|a, b| (a.0.min(b.0), a.1.min(b.1), a.2.max(b.2), a.3.max(b.3)))?;
    Some(Rect {
        x: min_x,
        y: min_y,
        width: max_x - min_x + 1,
        height: max_y - min_y + 1,
    })
}
