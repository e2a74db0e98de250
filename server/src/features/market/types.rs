use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{
    domain::{Currency, UserSummary},
    limits::{MAX_AMOUNT, MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH},
};

const MAX_LISTING_PHOTOS: usize = 10;
const MAX_PREVIEW_URL_LENGTH: usize = 2_000;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ListingKind {
    Sale,
    Rental,
    Digital,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ListingCategory {
    Camera,
    Lens,
    Lighting,
    Audio,
    Drone,
    Psd,
    Preset,
    Lut,
    Template,
    Other,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ListingCondition {
    New,
    LikeNew,
    Good,
    Fair,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ListingStatus {
    Active,
    Reserved,
    Sold,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum RentalUnit {
    Day,
    Week,
}

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ListingSort {
    #[default]
    Newest,
    LowestPrice,
    HighestPrice,
}

/// A listing in a grid.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ListingSummary {
    pub id: Uuid,
    pub kind: ListingKind,
    pub category: ListingCategory,
    pub title: String,
    pub condition: Option<ListingCondition>,
    pub price: i64,
    pub currency: Currency,
    pub rental_unit: Option<RentalUnit>,
    pub city_id: String,
    pub status: ListingStatus,
    pub cover_id: Option<Uuid>,
    /// Null until the seller's first review.
    pub seller_rating_average: Option<f64>,
    pub created_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Listing {
    pub id: Uuid,
    pub kind: ListingKind,
    pub category: ListingCategory,
    pub title: String,
    pub description: String,
    pub condition: Option<ListingCondition>,
    pub price: i64,
    pub currency: Currency,
    pub rental_unit: Option<RentalUnit>,
    /// Normalised, with an ASCII host.
    pub preview_url: Option<String>,
    pub city_id: String,
    pub status: ListingStatus,
    /// The first is the cover.
    pub photo_ids: Vec<Uuid>,
    pub seller: UserSummary,
    pub seller_rating_average: Option<f64>,
    pub seller_rating_count: i32,
    /// Whether the caller has discussed the listing with the seller and not yet reviewed it.
    pub can_review: bool,
    /// The public page.
    pub share_url: String,
    pub created_at: DateTime<Utc>,
}

/// Fields that do not apply to `kind` are ignored.
#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct ListingInput {
    pub kind: ListingKind,
    pub category: ListingCategory,
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    pub title: String,
    #[garde(length(chars, max = MAX_DESCRIPTION_LENGTH))]
    pub description: String,
    /// Required for a sale or a rental.
    pub condition: Option<ListingCondition>,
    /// In the currency of the city.
    #[garde(range(min = 0, max = MAX_AMOUNT))]
    pub price: i64,
    /// Required for a rental.
    pub rental_unit: Option<RentalUnit>,
    /// Required for a digital product.
    #[garde(length(chars, max = MAX_PREVIEW_URL_LENGTH))]
    pub preview_url: Option<String>,
    pub city_id: String,
    /// Uploads for `listing`, or photos of the seller's gear, which are copied.
    #[garde(length(max = MAX_LISTING_PHOTOS))]
    pub photo_ids: Vec<Uuid>,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct ListingStatusInput {
    pub status: ListingStatus,
}

#[derive(Debug, Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
pub struct ListingFilter {
    pub kind: ListingKind,
    pub city_id: String,
    /// Searches the whole country of `cityId`.
    pub is_country_wide: Option<bool>,
    /// Each of its words must begin a word of the title.
    #[garde(length(chars, max = MAX_NAME_LENGTH))]
    pub search: Option<String>,
    pub category: Option<ListingCategory>,
    #[garde(range(min = 0, max = MAX_AMOUNT))]
    pub min_price: Option<i64>,
    #[garde(range(min = 0, max = MAX_AMOUNT))]
    pub max_price: Option<i64>,
    #[param(inline)]
    pub sort: Option<ListingSort>,
}

#[derive(Debug, Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
pub struct OwnListingFilter {
    pub status: Option<ListingStatus>,
}
