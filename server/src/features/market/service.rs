//! Writes to listings. The `delete_` functions check no permission and accept a missing record.

use sqlx::PgConnection;
use uuid::Uuid;

pub use super::reviews::queries::delete_listing_review;
use super::{
    errors::{LISTING_PHOTO_IN_USE, NOT_LISTING_SELLER},
    queries, rules,
    types::{Listing, ListingInput, ListingStatus},
};
use crate::{
    domain::cities::require_city,
    error::{ApiError, ApiResult, ConstraintExt},
    features::{
        gear,
        media::{
            service::{attach_media, delete_media, store_image},
            types::MediaPurpose,
        },
        notifications::{NewNotification, NotificationCategory, NotificationTarget},
    },
    state::AppState,
    write_transaction::WriteTransaction,
};

/// Deletes the listing and its photos. Its reviews remain.
pub async fn delete_listing(connection: &mut PgConnection, id: Uuid) -> ApiResult<()> {
    let photo_ids = queries::delete_listings(connection, &[id]).await?;
    Ok(delete_media(connection, &photo_ids).await?)
}

pub async fn delete_user_listings(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    let ids = queries::lock_seller_listings(connection, user_id).await?;
    let photo_ids = queries::delete_listings(connection, &ids).await?;
    Ok(delete_media(connection, &photo_ids).await?)
}

pub(super) async fn get_listing(state: &AppState, id: Uuid, viewer_id: Option<Uuid>) -> ApiResult<Listing> {
    let share_url = state.settings.build_url(&format!("/l/{id}"));
    queries::find_listing(&state.pool, id, viewer_id, &share_url)
        .await?
        .ok_or(ApiError::NotFound)
}

pub(super) async fn save_listing(
    state: &AppState,
    seller_id: Uuid,
    id: Uuid,
    input: ListingInput,
) -> ApiResult<()> {
    let input = rules::normalize_input(input)?;
    let city = require_city(&input.city_id)?;
    let mut gear_photos = gear::service::read_photos(state, seller_id, &input.photo_ids).await?;

    let mut transaction = state.pool.begin().await?;
    if !queries::upsert_listing(&mut transaction, seller_id, id, &input, city.country, state.now()).await? {
        return Err(NOT_LISTING_SELLER.into());
    }
    let mut photo_ids = input.photo_ids;
    for photo_id in &mut photo_ids {
        // A gear photo is private and stays with the gear, so the listing gets a public copy.
        if let Some(image) = gear_photos.remove(photo_id) {
            *photo_id =
                store_image(state, &mut *transaction, seller_id, MediaPurpose::Listing, &image).await?;
        }
    }
    attach_media(
        &mut *transaction,
        seller_id,
        MediaPurpose::Listing,
        &photo_ids,
        "photoIds",
    )
    .await?;
    replace_photos(&mut transaction, id, &photo_ids).await?;
    Ok(transaction.commit().await?)
}

/// Marking a listing sold invites those who discussed it to review the seller.
pub(super) async fn set_status(
    state: &AppState,
    user_id: Uuid,
    id: Uuid,
    status: ListingStatus,
) -> ApiResult<()> {
    let mut transaction = WriteTransaction::begin(state).await?;
    let listing = queries::lock_listing(&mut transaction, id)
        .await?
        .ok_or(ApiError::NotFound)?;
    if listing.seller_id != user_id {
        return Err(NOT_LISTING_SELLER.into());
    }
    queries::update_status(&mut transaction, id, status).await?;
    if status == ListingStatus::Sold && listing.status != ListingStatus::Sold {
        for buyer_id in queries::list_reviewer_candidates(&mut transaction, id, user_id).await? {
            let notification = NewNotification::new(
                NotificationCategory::Community,
                "market.sold",
                NotificationTarget::Listing { id },
            )
            .with_text("title", &listing.title)
            .with_actor(user_id);
            transaction.notify(buyer_id, notification);
        }
    }
    transaction.commit().await
}

async fn replace_photos(connection: &mut PgConnection, id: Uuid, photo_ids: &[Uuid]) -> ApiResult<()> {
    let mut removed_ids = queries::detach_photos(connection, id).await?;
    removed_ids.retain(|media_id| !photo_ids.contains(media_id));
    queries::insert_photos(connection, id, photo_ids)
        .await
        .on_constraint("listing_photos_media_unique", LISTING_PHOTO_IN_USE)?;
    Ok(delete_media(connection, &removed_ids).await?)
}
