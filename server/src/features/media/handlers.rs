use axum::{
    extract::{
        Multipart, State,
        multipart::{MultipartError, MultipartRejection},
    },
    http::{StatusCode, header},
    response::{IntoResponse, Response},
};
use chrono::TimeDelta;
use uuid::Uuid;

use super::{
    processing::process_image,
    queries::{self, NewMedia},
    service,
    types::{ImageSize, MediaPurpose, MediaUpload, UploadedMedia},
};
use crate::{
    error::{ApiError, ApiResult},
    http::{AuthenticatedUser, Json, Path},
    limits,
    rate_limit::RateLimit,
    state::AppState,
};

const UPLOAD_LIMIT: RateLimit = RateLimit {
    name: "media_upload",
    max_requests: 300,
    window: TimeDelta::hours(1),
};

/// Stores a JPEG, PNG or WebP image of at most 10 MiB and 100 megapixels.
#[utoipa::path(
    post,
    path = "/media",
    request_body(content = MediaUpload, content_type = "multipart/form-data"),
    responses((status = OK, body = UploadedMedia)),
)]
pub async fn upload_image(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    multipart: Result<Multipart, MultipartRejection>,
) -> ApiResult<Json<UploadedMedia>> {
    UPLOAD_LIMIT.check(&state, user.id).await?;
    let multipart = multipart.map_err(|_| ApiError::invalid_field("file", "required"))?;
    let MediaUpload { purpose, file } = read_upload(multipart).await?;
    let image = process_image(file.into()).await?;

    let id = service::write_files(&state, &image).await?;
    let created_at = state.now();
    let media = NewMedia {
        id,
        owner_id: user.id,
        purpose,
        image: &image,
        is_attached: false,
        created_at,
    };
    queries::insert_media(&state.pool, media).await?;

    let url = state.settings.build_url(&format!("/media/{id}"));
    Ok(Json(UploadedMedia {
        id,
        url,
        width: image.width,
        height: image.height,
    }))
}

/// An image with a private purpose needs the bearer token of its owner or of a granted reader.
#[utoipa::path(get, path = "/media/{id}", responses((status = OK, content_type = "image/*")))]
pub async fn get_image(
    State(state): State<AppState>,
    user: ApiResult<AuthenticatedUser>,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    serve_image(&state, user, id, ImageSize::Full).await
}

/// A JPEG of at most 40 kB, with the same access rule as the image.
#[utoipa::path(get, path = "/media/{id}/thumbnail", responses((status = OK, content_type = "image/jpeg")))]
pub async fn get_thumbnail(
    State(state): State<AppState>,
    user: ApiResult<AuthenticatedUser>,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    serve_image(&state, user, id, ImageSize::Thumbnail).await
}

async fn serve_image(
    state: &AppState,
    user: ApiResult<AuthenticatedUser>,
    media_id: Uuid,
    size: ImageSize,
) -> ApiResult<Response> {
    let user_id = match user {
        Err(ApiError::Unauthenticated) => None,
        user => Some(user?.id),
    };
    let media = queries::find_media_access(&state.pool, media_id, user_id)
        .await?
        .ok_or(ApiError::NotFound)?;
    let cache_control = match media.purpose {
        // Only the staff console serves these, and it logs each view.
        MediaPurpose::Verification => return Err(ApiError::NotFound),
        purpose if purpose.is_public() => "public, max-age=31536000, immutable",
        _ if media.is_owner_or_reader => "private, max-age=31536000, immutable",
        _ => return Err(ApiError::NotFound),
    };
    let image = service::read_file(state, media_id, size, media.content_type).await?;
    Ok(([(header::CACHE_CONTROL, cache_control)], image).into_response())
}

async fn read_upload(mut multipart: Multipart) -> ApiResult<MediaUpload> {
    let (mut purpose, mut file) = (None, None);
    while let Some(field) = multipart.next_field().await.map_err(convert_multipart_error)? {
        match field.name() {
            Some("purpose") => purpose = Some(field.text().await.map_err(convert_multipart_error)?),
            Some("file") => file = Some(field.bytes().await.map_err(convert_multipart_error)?),
            _ => {}
        }
    }
    let purpose = purpose.ok_or_else(|| ApiError::invalid_field("purpose", "required"))?;
    Ok(MediaUpload {
        purpose: serde_json::from_value(purpose.into())
            .map_err(|_| ApiError::invalid_field("purpose", "invalid"))?,
        file: file
            .ok_or_else(|| ApiError::invalid_field("file", "required"))?
            .into(),
    })
}

fn convert_multipart_error(error: MultipartError) -> ApiError {
    match error.status() {
        StatusCode::PAYLOAD_TOO_LARGE => ApiError::PayloadTooLarge {
            max_bytes: limits::MAX_IMAGE_BYTES,
        },
        _ => ApiError::invalid_field("file", "invalid"),
    }
}
