//! Decodes an upload and encodes it again, which drops all metadata.

use std::io::Cursor;

use bytes::Bytes;
use image::{
    DynamicImage, ImageDecoder, ImageFormat, ImageReader, ImageResult, codecs::jpeg::JpegEncoder,
    metadata::Orientation,
};
use tokio::sync::Semaphore;

use super::errors::{TOO_MANY_PIXELS, UNSUPPORTED_IMAGE};
use crate::{
    error::{ApiError, ApiResult},
    limits,
};

const MAX_STORED_EDGE: u32 = 2560;
const STORED_QUALITY: u8 = 85;
const MAX_THUMBNAIL_BYTES: usize = 40_000;
/// Longest edge and JPEG quality, tried in order until the thumbnail fits. The last fits any image.
const THUMBNAIL_SETTINGS: [(u32, u8); 4] = [(480, 72), (480, 50), (360, 50), (200, 45)];
/// The largest allowed image at four bytes a pixel. Only 16-bit PNGs can exceed it.
const MAX_DECODED_BYTES: u64 = limits::MAX_IMAGE_PIXELS * 4;

/// Bounds the memory of concurrent decodes.
static DECODE_PERMITS: Semaphore = Semaphore::const_new(2);

#[derive(Clone)]
pub struct ProcessedImage {
    /// A PNG if the image has transparency, otherwise a JPEG.
    pub full: Bytes,
    pub content_type: &'static str,
    /// Always a JPEG.
    pub thumbnail: Bytes,
    pub width: u32,
    pub height: u32,
}

/// Detects the format from `bytes`, applies the EXIF orientation and makes the thumbnail.
pub async fn process_image(bytes: Bytes) -> ApiResult<ProcessedImage> {
    if bytes.len() > limits::MAX_IMAGE_BYTES {
        return Err(ApiError::PayloadTooLarge {
            max_bytes: limits::MAX_IMAGE_BYTES,
        });
    }
    let permit = DECODE_PERMITS.acquire().await.map_err(ApiError::internal)?;
    let task = tokio::task::spawn_blocking(move || {
        // The task holds the permit, because it keeps running when the request is cancelled.
        let _permit = permit;
        encode_image(decode_image(&bytes)?).map_err(ApiError::internal)
    });
    task.await.map_err(ApiError::internal)?
}

fn decode_image(bytes: &[u8]) -> ApiResult<DynamicImage> {
    let format = image::guess_format(bytes).map_err(|_| UNSUPPORTED_IMAGE)?;
    let mut decoder = ImageReader::with_format(Cursor::new(bytes), format)
        .into_decoder()
        .map_err(|_| UNSUPPORTED_IMAGE)?;
    let (width, height) = decoder.dimensions();
    let pixel_count = u64::from(width) * u64::from(height);
    if pixel_count > limits::MAX_IMAGE_PIXELS || decoder.total_bytes() > MAX_DECODED_BYTES {
        return Err(TOO_MANY_PIXELS.into());
    }
    let orientation = decoder.orientation().unwrap_or(Orientation::NoTransforms);
    let image = DynamicImage::from_decoder(decoder).map_err(|_| UNSUPPORTED_IMAGE)?;
    let mut image = shrink_to_fit(&image, MAX_STORED_EDGE);
    image.apply_orientation(orientation);
    Ok(image)
}

fn encode_image(image: DynamicImage) -> ImageResult<ProcessedImage> {
    let (full, format) = if image.color().has_alpha() {
        let mut png = Cursor::new(Vec::new());
        image.write_to(&mut png, ImageFormat::Png)?;
        (png.into_inner(), ImageFormat::Png)
    } else {
        (encode_jpeg(&image, STORED_QUALITY)?, ImageFormat::Jpeg)
    };
    Ok(ProcessedImage {
        full: full.into(),
        content_type: format.to_mime_type(),
        thumbnail: encode_thumbnail(&image)?.into(),
        width: image.width(),
        height: image.height(),
    })
}

fn encode_thumbnail(image: &DynamicImage) -> ImageResult<Vec<u8>> {
    let mut jpeg = Vec::new();
    for (max_edge, quality) in THUMBNAIL_SETTINGS {
        jpeg = encode_jpeg(&flatten_on_white(shrink_to_fit(image, max_edge)), quality)?;
        if jpeg.len() <= MAX_THUMBNAIL_BYTES {
            break;
        }
    }
    Ok(jpeg)
}

fn shrink_to_fit(image: &DynamicImage, max_edge: u32) -> DynamicImage {
    if image.width().max(image.height()) > max_edge {
        image.thumbnail(max_edge, max_edge)
    } else {
        image.clone()
    }
}

fn flatten_on_white(image: DynamicImage) -> DynamicImage {
    if !image.color().has_alpha() {
        return image;
    }
    let mut background =
        image::RgbaImage::from_pixel(image.width(), image.height(), image::Rgba([u8::MAX; 4]));
    image::imageops::overlay(&mut background, &image.into_rgba8(), 0, 0);
    background.into()
}

fn encode_jpeg(image: &DynamicImage, quality: u8) -> ImageResult<Vec<u8>> {
    let mut jpeg = Vec::new();
    JpegEncoder::new_with_quality(&mut jpeg, quality).encode_image(&image.to_rgb8())?;
    Ok(jpeg)
}
