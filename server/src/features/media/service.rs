//! What other features use to store, attach, share, read and delete images.

use axum::{
    http::header,
    response::{IntoResponse, Response},
};
use bytes::Bytes;
use chrono::TimeDelta;
use object_store::{ObjectStoreExt, path::Path};
use sqlx::PgExecutor;
use uuid::Uuid;

pub use super::queries::{delete_media, grant_read_access};
use super::{
    processing::ProcessedImage,
    queries::{self, NewMedia},
    types::{ImageSize, MediaPurpose},
};
use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
};

const UNATTACHED_RETENTION: TimeDelta = TimeDelta::days(7);
const DELETION_BATCH_SIZE: i64 = 100;

/// An image file with its content type. As a response, it is not cached.
pub struct StoredImage {
    pub content_type: String,
    pub bytes: Bytes,
}

impl IntoResponse for StoredImage {
    fn into_response(self) -> Response {
        let headers = [
            (header::CONTENT_TYPE, &*self.content_type),
            (header::CACHE_CONTROL, "no-store"),
        ];
        (headers, self.bytes).into_response()
    }
}

/// Checks that every id is an upload by `owner_id` for `purpose`, and keeps it from being purged.
/// Otherwise returns the error `invalid` on `field`.
pub async fn attach_media(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    purpose: MediaPurpose,
    media_ids: &[Uuid],
    field: &str,
) -> ApiResult<()> {
    if media_ids.is_empty() {
        return Ok(());
    }
    let attached_ids = queries::mark_attached(executor, owner_id, purpose, media_ids).await?;
    if !media_ids.iter().all(|media_id| attached_ids.contains(media_id)) {
        return Err(ApiError::invalid_field(field, "invalid"));
    }
    Ok(())
}

/// Stores an image that did not come through `POST /media`, such as a signature or a restored logo.
pub async fn store_image(
    state: &AppState,
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    purpose: MediaPurpose,
    image: &ProcessedImage,
) -> ApiResult<Uuid> {
    let id = write_files(state, image).await?;
    let media = NewMedia {
        id,
        owner_id,
        purpose,
        image,
        is_attached: true,
        created_at: state.now(),
    };
    queries::insert_media(executor, media).await?;
    Ok(id)
}

/// Reads an image without an access check, for a caller that has its own: a link token or a staff session.
pub async fn read_image(state: &AppState, media_id: Uuid, size: ImageSize) -> ApiResult<StoredImage> {
    let media = queries::find_media_access(&state.pool, media_id, None)
        .await?
        .ok_or(ApiError::NotFound)?;
    read_file(state, media_id, size, media.content_type).await
}

/// Deletes uploads that were never used, and the files of all deleted media.
pub async fn purge_media(state: AppState) -> ApiResult<()> {
    queries::delete_unattached_media(&state.pool, state.now() - UNATTACHED_RETENTION).await?;
    loop {
        let mut transaction = state.pool.begin().await?;
        let media_ids = queries::claim_queued_deletions(&mut *transaction, DELETION_BATCH_SIZE).await?;
        for &media_id in &media_ids {
            delete_files(&state, media_id).await?;
        }
        transaction.commit().await?;
        if media_ids.is_empty() {
            return Ok(());
        }
    }
}

/// Writes both sizes under a new media id.
pub(super) async fn write_files(state: &AppState, image: &ProcessedImage) -> ApiResult<Uuid> {
    let media_id = Uuid::new_v4();
    for (size, bytes) in [
        (ImageSize::Full, &image.full),
        (ImageSize::Thumbnail, &image.thumbnail),
    ] {
        let path = build_file_path(media_id, size);
        state
            .adapters
            .media_store
            .put(&path, bytes.clone().into())
            .await
            .map_err(ApiError::internal)?;
    }
    Ok(media_id)
}

pub(super) async fn read_file(
    state: &AppState,
    media_id: Uuid,
    size: ImageSize,
    full_content_type: String,
) -> ApiResult<StoredImage> {
    let file = match state
        .adapters
        .media_store
        .get(&build_file_path(media_id, size))
        .await
    {
        Err(object_store::Error::NotFound { .. }) => return Err(ApiError::NotFound),
        result => result.map_err(ApiError::internal)?,
    };
    let content_type = match size {
        ImageSize::Full => full_content_type,
        ImageSize::Thumbnail => "image/jpeg".to_owned(),
    };
    Ok(StoredImage {
        content_type,
        bytes: file.bytes().await.map_err(ApiError::internal)?,
    })
}

async fn delete_files(state: &AppState, media_id: Uuid) -> ApiResult<()> {
    for size in [ImageSize::Full, ImageSize::Thumbnail] {
        match state
            .adapters
            .media_store
            .delete(&build_file_path(media_id, size))
            .await
        {
            Ok(()) | Err(object_store::Error::NotFound { .. }) => {}
            Err(error) => return Err(ApiError::internal(error)),
        }
    }
    Ok(())
}

fn build_file_path(media_id: Uuid, size: ImageSize) -> Path {
    match size {
        ImageSize::Full => Path::from(format!("images/{media_id}")),
        ImageSize::Thumbnail => Path::from(format!("thumbnails/{media_id}")),
    }
}
