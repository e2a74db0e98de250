//! The public page that a shared listing's link opens.

use askama::Template;
use axum::{extract::State, response::Response};
use uuid::Uuid;

use super::{
    rules, service,
    types::{Listing, ListingCondition, ListingStatus, RentalUnit},
};
use crate::{
    domain::{Money, cities::find_city},
    error::ApiResult,
    http::Path,
    pages::{PageContext, render_page},
    state::AppState,
};

#[derive(Template)]
#[template(path = "market/listing.html")]
struct ListingPage {
    page: PageContext,
    listing: Listing,
    /// Absolute, for link previews.
    cover_url: Option<String>,
}

impl ListingPage {
    fn format_price(&self) -> String {
        match self.listing.price {
            0 => self.page.translate("market.page.free"),
            price => Money::new(price, self.listing.currency).to_string(),
        }
    }

    fn get_city_name(&self) -> &'static str {
        find_city(&self.listing.city_id).map_or("", |city| city.get_name(self.page.language))
    }

    fn get_preview_host(&self) -> Option<String> {
        rules::get_preview_host(self.listing.preview_url.as_deref()?)
    }

    fn translate_rental_unit(&self) -> Option<String> {
        Some(self.page.translate(match self.listing.rental_unit? {
            RentalUnit::Day => "market.page.per_day",
            RentalUnit::Week => "market.page.per_week",
        }))
    }

    fn translate_condition(&self) -> Option<String> {
        Some(self.page.translate(match self.listing.condition? {
            ListingCondition::New => "market.page.conditions.new",
            ListingCondition::LikeNew => "market.page.conditions.like_new",
            ListingCondition::Good => "market.page.conditions.good",
            ListingCondition::Fair => "market.page.conditions.fair",
        }))
    }

    fn translate_status(&self) -> Option<String> {
        match self.listing.status {
            ListingStatus::Active => None,
            ListingStatus::Reserved => Some(self.page.translate("market.page.reserved")),
            ListingStatus::Sold => Some(self.page.translate("market.page.sold")),
        }
    }
}

pub async fn render_listing_page(
    State(state): State<AppState>,
    page: PageContext,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    let listing = service::get_listing(&state, id, None).await?;
    let cover_url = listing
        .photo_ids
        .first()
        .map(|photo_id| state.settings.build_url(&format!("/media/{photo_id}/thumbnail")));
    render_page(&ListingPage {
        page,
        listing,
        cover_url,
    })
}
