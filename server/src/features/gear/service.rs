use std::collections::HashMap;

use serde_json::json;
use uuid::Uuid;

use super::{
    errors::{GEAR_INVENTORY_FULL, GEAR_PHOTO_IN_USE, PURCHASE_DATE_IN_FUTURE},
    queries,
    types::{Gear, GearInput, MAX_GEAR_ITEMS},
};
use crate::{
    error::{ApiError, ApiResult, ConstraintExt},
    features::{
        media::{
            processing::ProcessedImage,
            service::{attach_media, delete_media, read_image},
            types::{ImageSize, MediaPurpose},
        },
        profiles::queries::lock_profile,
    },
    http::AuthenticatedUser,
    state::AppState,
};

/// Reads the files of those `media_ids` that are the owner's gear photos, by media id.
pub async fn read_photos(
    state: &AppState,
    owner_id: Uuid,
    media_ids: &[Uuid],
) -> ApiResult<HashMap<Uuid, ProcessedImage>> {
    let mut images = HashMap::new();
    for photo in queries::list_photos(&state.pool, owner_id, media_ids).await? {
        let full = read_image(state, photo.id, ImageSize::Full).await?;
        let image = ProcessedImage {
            content_type: if full.content_type == "image/png" {
                "image/png"
            } else {
                "image/jpeg"
            },
            full: full.bytes,
            thumbnail: read_image(state, photo.id, ImageSize::Thumbnail).await?.bytes,
            width: photo.width.unsigned_abs(),
            height: photo.height.unsigned_abs(),
        };
        images.insert(photo.id, image);
    }
    Ok(images)
}

pub(super) async fn save_gear(
    state: &AppState,
    owner: &AuthenticatedUser,
    id: Uuid,
    input: &GearInput,
) -> ApiResult<Gear> {
    if input
        .purchase_date
        .is_some_and(|date| date > owner.get_today(state.now()))
    {
        return Err(PURCHASE_DATE_IN_FUTURE.into());
    }
    let mut transaction = state.pool.begin().await?;
    lock_profile(&mut *transaction, owner.id).await?;
    attach_media(
        &mut *transaction,
        owner.id,
        MediaPurpose::Gear,
        input.photo_id.as_slice(),
        "photoId",
    )
    .await?;
    let previous_photo_id = queries::find_photo_id(&mut transaction, owner.id, id).await?;
    let gear = queries::upsert_gear(&mut transaction, owner, id, input, state.now())
        .await
        .on_constraint("gear_photo_unique", GEAR_PHOTO_IN_USE)?
        .ok_or(ApiError::NotFound)?;
    if queries::count_gear(&mut transaction, owner.id).await? > MAX_GEAR_ITEMS {
        return Err(GEAR_INVENTORY_FULL.with_details(json!({ "limit": MAX_GEAR_ITEMS })));
    }
    if previous_photo_id != gear.photo_id {
        delete_media(&mut *transaction, previous_photo_id.as_slice()).await?;
    }
    transaction.commit().await?;
    Ok(gear)
}

pub(super) async fn delete_gear(state: &AppState, owner_id: Uuid, id: Uuid) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    let photo_id = queries::delete_gear(&mut transaction, owner_id, id).await?;
    delete_media(&mut *transaction, photo_id.as_slice()).await?;
    Ok(transaction.commit().await?)
}
