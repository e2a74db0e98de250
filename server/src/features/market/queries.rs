use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::{
    search_text::build_search_text,
    types::{Listing, ListingInput, ListingStatus, ListingSummary},
};
use crate::domain::{Country, UserSummary};

pub struct LockedListing {
    pub seller_id: Uuid,
    pub title: String,
    pub status: ListingStatus,
}

/// Returns the listings in the order of `ids`.
pub async fn load_summaries(
    executor: impl PgExecutor<'_>,
    ids: &[Uuid],
) -> sqlx::Result<Vec<ListingSummary>> {
    sqlx::query_as!(
        ListingSummary,
        r#"SELECT listings.id, kind AS "kind: _", category AS "category: _", title, condition AS "condition: _",
                  price, listings.currency AS "currency: _", rental_unit AS "rental_unit: _", listings.city_id,
                  status AS "status: _", listings.created_at,
                  (SELECT media_id FROM listing_photos WHERE listing_id = listings.id ORDER BY position LIMIT 1)
                      AS cover_id,
                  seller_rating_sum::float8 / nullif(seller_rating_count, 0) AS seller_rating_average
           FROM listings JOIN users ON users.id = seller_id
           WHERE listings.id = ANY($1) ORDER BY array_position($1, listings.id)"#,
        ids,
    )
    .fetch_all(executor)
    .await
}

pub async fn list_own_ids(
    executor: impl PgExecutor<'_>,
    seller_id: Uuid,
    status: Option<ListingStatus>,
    cursor: Option<(DateTime<Utc>, Uuid)>,
    limit: i64,
) -> sqlx::Result<Vec<Uuid>> {
    let (before_time, before_id) = cursor.unzip();
    sqlx::query_scalar!(
        "SELECT id FROM listings
         WHERE seller_id = $1 AND status = coalesce($2, status)
           AND (created_at, id) < (coalesce($3::timestamptz, 'infinity'), $4)
         ORDER BY created_at DESC, id DESC LIMIT $5",
        seller_id,
        status as _,
        before_time,
        before_id,
        limit,
    )
    .fetch_all(executor)
    .await
}

/// `viewer_id` is `None` on the public page. A block does not hide a listing that the two have discussed,
/// or a seller could block a buyer to prevent a review.
pub async fn find_listing(
    executor: impl PgExecutor<'_>,
    id: Uuid,
    viewer_id: Option<Uuid>,
    share_url: &str,
) -> sqlx::Result<Option<Listing>> {
    sqlx::query_as!(
        Listing,
        r#"SELECT listings.id, kind AS "kind: _", category AS "category: _", title, description,
                  condition AS "condition: _", price, listings.currency AS "currency: _",
                  rental_unit AS "rental_unit: _", preview_url, listings.city_id, status AS "status: _",
                  listings.created_at, $3::text AS "share_url!",
                  ARRAY(SELECT media_id FROM listing_photos WHERE listing_id = $1 ORDER BY position) AS "photo_ids!",
                  to_user_summary(seller) AS "seller!: UserSummary", seller_rating_count,
                  seller_rating_sum::float8 / nullif(seller_rating_count, 0) AS seller_rating_average,
                  is_discussed AND NOT EXISTS (SELECT FROM listing_reviews WHERE listing_id = $1 AND author_id = $2)
                      AS "can_review!"
           FROM listings JOIN users AS seller ON seller.id = seller_id,
                has_discussed_listing($1, $2, seller_id) AS is_discussed
           WHERE listings.id = $1 AND suspended_at IS NULL AND deleted_at IS NULL
             AND (is_discussed OR NOT is_blocked(seller_id, $2))"#,
        id,
        viewer_id,
        share_url,
    )
    .fetch_optional(executor)
    .await
}

pub async fn lock_listing(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<Option<LockedListing>> {
    sqlx::query_as!(
        LockedListing,
        r#"SELECT seller_id, title, status AS "status: _" FROM listings WHERE id = $1 FOR UPDATE"#,
        id,
    )
    .fetch_optional(connection)
    .await
}

/// Returns false if `id` belongs to another seller.
pub async fn upsert_listing(
    connection: &mut PgConnection,
    seller_id: Uuid,
    id: Uuid,
    input: &ListingInput,
    country: Country,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO listings (id, seller_id, kind, category, title, search_text, description, condition, price,
                               rental_unit, preview_url, city_id, country, currency, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
         ON CONFLICT (id) DO UPDATE SET
             kind = $3, category = $4, title = $5, search_text = $6, description = $7, condition = $8, price = $9,
             rental_unit = $10, preview_url = $11, city_id = $12, country = $13, currency = $14
         WHERE listings.seller_id = $2",
        id,
        seller_id,
        input.kind as _,
        input.category as _,
        input.title,
        build_search_text(&input.title),
        input.description,
        input.condition as _,
        input.price,
        input.rental_unit as _,
        input.preview_url,
        input.city_id,
        country as _,
        country.get_currency() as _,
        now,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn update_status(
    connection: &mut PgConnection,
    id: Uuid,
    status: ListingStatus,
) -> sqlx::Result<()> {
    sqlx::query!("UPDATE listings SET status = $2 WHERE id = $1", id, status as _)
        .execute(connection)
        .await?;
    Ok(())
}

/// Returns the users who have discussed the listing with its seller and not reviewed it.
pub async fn list_reviewer_candidates(
    connection: &mut PgConnection,
    id: Uuid,
    seller_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT peer_id AS "peer_id!" FROM thread_members
           WHERE listing_id = $1 AND user_id = $2
             AND has_discussed_listing($1, peer_id, $2) AND is_author_visible(peer_id, $2)
             AND NOT EXISTS (SELECT FROM listing_reviews WHERE listing_id = $1 AND author_id = peer_id)"#,
        id,
        seller_id,
    )
    .fetch_all(connection)
    .await
}

/// Returns the media ids that the listing had.
pub async fn detach_photos(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "DELETE FROM listing_photos WHERE listing_id = $1 RETURNING media_id",
        id
    )
    .fetch_all(connection)
    .await
}

pub async fn insert_photos(connection: &mut PgConnection, id: Uuid, media_ids: &[Uuid]) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO listing_photos (listing_id, media_id, position)
         SELECT $1, * FROM unnest($2::uuid[]) WITH ORDINALITY",
        id,
        media_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn lock_seller_listings(connection: &mut PgConnection, seller_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM listings WHERE seller_id = $1 FOR UPDATE",
        seller_id
    )
    .fetch_all(connection)
    .await
}

/// Returns the media ids of the deleted listings.
pub async fn delete_listings(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "WITH deleted AS (DELETE FROM listings WHERE id = ANY($1) RETURNING id)
         SELECT media_id FROM listing_photos JOIN deleted ON deleted.id = listing_id",
        ids,
    )
    .fetch_all(connection)
    .await
}
