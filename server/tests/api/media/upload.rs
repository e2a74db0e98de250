use std::io::Cursor;

use axum::http::StatusCode;
use image::{DynamicImage, GenericImageView, ImageFormat, RgbImage};
use lamha_server::limits::MAX_IMAGE_BYTES;
use rand::{Rng, SeedableRng, rngs::StdRng};
use serde_json::Value;
use sqlx::PgPool;

use crate::harness::{ApiClient, ResponseExt, TestApp, get_id, support::pictures::build_image};

/// An APP1 segment whose EXIF has orientation 6 and a GPS directory with the latitude reference N.
const EXIF_SEGMENT: &[u8] = b"\xFF\xE1\x00\x40Exif\0\0MM\0\x2A\0\0\0\x08\0\x02\
    \x01\x12\0\x03\0\0\0\x01\0\x06\0\0\
    \x88\x25\0\x04\0\0\0\x01\0\0\0\x26\0\0\0\0\
    \0\x01\0\x01\0\x02\0\0\0\x02N\0\0\0\0\0\0\0";

fn encode_png(image: impl Into<DynamicImage>) -> Vec<u8> {
    let mut png = Cursor::new(Vec::new());
    image.into().write_to(&mut png, ImageFormat::Png).unwrap();
    png.into_inner()
}

/// Decoders ignore the zeros after the end-of-image marker.
fn build_padded_jpeg(byte_count: usize) -> Vec<u8> {
    let mut jpeg = build_image(8, 8, ImageFormat::Jpeg);
    jpeg.resize(byte_count, 0);
    jpeg
}

async fn upload_and_download(user: &ApiClient, file: Vec<u8>, path_suffix: &str) -> Vec<u8> {
    let media: Value = user.upload_file("portfolio", file).await.json();
    user.get(&format!("/media/{}{path_suffix}", get_id(&media)))
        .await
        .into_bytes()
        .into()
}

#[sqlx::test(migrations = false)]
async fn serves_a_photo_upright_without_metadata(pool: PgPool) {
    let user = TestApp::new(pool).await.create_studio().await;
    let jpeg = build_image(400, 300, ImageFormat::Jpeg);

    let served = upload_and_download(&user, [&jpeg[..2], EXIF_SEGMENT, &jpeg[2..]].concat(), "").await;

    assert_eq!(image::load_from_memory(&served).unwrap().dimensions(), (300, 400));
    assert!(!served.windows(4).any(|bytes| bytes == b"Exif"));
}

#[sqlx::test(migrations = false)]
async fn refuses_heic_and_names_the_accepted_formats(pool: PgPool) {
    let user = TestApp::new(pool).await.create_studio().await;

    let response = user
        .upload_file("portfolio", b"\0\0\0\x18ftypheic\0\0\0\0mif1heic".to_vec())
        .await;

    let body = response.assert_error_code("unsupported_image");
    assert!(body["message"].as_str().unwrap().contains("JPEG, PNG or WebP"));
}

#[sqlx::test(migrations = false)]
async fn refuses_a_truncated_image(pool: PgPool) {
    let user = TestApp::new(pool).await.create_studio().await;
    let truncated_png = build_image(64, 64, ImageFormat::Png)[..60].to_vec();

    user.upload_file("portfolio", truncated_png)
        .await
        .assert_error_code("unsupported_image");
}

#[sqlx::test(migrations = false)]
async fn accepts_exactly_ten_mebibytes(pool: PgPool) {
    let user = TestApp::new(pool).await.create_studio().await;

    user.upload_file("portfolio", build_padded_jpeg(MAX_IMAGE_BYTES))
        .await
        .assert_status_ok();
}

#[sqlx::test(migrations = false)]
async fn refuses_more_than_ten_mebibytes(pool: PgPool) {
    let user = TestApp::new(pool).await.create_studio().await;

    for byte_count in [MAX_IMAGE_BYTES + 1, MAX_IMAGE_BYTES * 2] {
        let response = user.upload_file("portfolio", build_padded_jpeg(byte_count)).await;
        response
            .assert_status(StatusCode::PAYLOAD_TOO_LARGE)
            .assert_error_code("payload_too_large");
    }
}

#[sqlx::test(migrations = false)]
async fn refuses_more_than_a_hundred_megapixels(pool: PgPool) {
    let user = TestApp::new(pool).await.create_studio().await;
    let mut jpeg = build_image(8, 8, ImageFormat::Jpeg);
    let frame_header_index = jpeg.windows(2).position(|marker| marker == b"\xFF\xC0").unwrap();
    let height_and_width = [10_001_u16.to_be_bytes(), 10_000_u16.to_be_bytes()].concat();
    jpeg[frame_header_index + 5..][..4].copy_from_slice(&height_and_width);

    user.upload_file("portfolio", jpeg)
        .await
        .assert_error_code("too_many_pixels");
}

#[sqlx::test(migrations = false)]
async fn thumbnail_of_noise_is_at_most_forty_kilobytes(pool: PgPool) {
    let user = TestApp::new(pool).await.create_studio().await;
    let mut noise = RgbImage::new(480, 480);
    StdRng::seed_from_u64(1).fill_bytes(&mut noise);

    let thumbnail = upload_and_download(&user, encode_png(noise), "/thumbnail").await;

    assert_eq!(image::guess_format(&thumbnail).unwrap(), ImageFormat::Jpeg);
    assert!(thumbnail.len() <= 40_000, "{} bytes", thumbnail.len());
}

#[sqlx::test(migrations = false)]
async fn keeps_transparency(pool: PgPool) {
    let user = TestApp::new(pool).await.create_studio().await;

    let served = upload_and_download(&user, encode_png(image::RgbaImage::new(8, 8)), "").await;

    assert!(image::load_from_memory(&served).unwrap().color().has_alpha());
}

#[sqlx::test(migrations = false)]
async fn refuses_an_unknown_purpose(pool: PgPool) {
    let user = TestApp::new(pool).await.create_studio().await;

    user.upload_file("banner", build_image(8, 8, ImageFormat::Jpeg))
        .await
        .assert_field_error("purpose", "invalid");
}
