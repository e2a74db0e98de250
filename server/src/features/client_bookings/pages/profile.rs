use askama::Template;
use axum::response::Response;

use super::site::ProfileSite;
use crate::{
    domain::{Money, date_format::format_long_date},
    error::ApiResult,
    features::{
        crew::types::ProfileDetails,
        links::Issuer,
        profiles::packages::types::Package,
        reviews::{queries::list_received_reviews, types::Review},
    },
    http::{Page, PageQuery, Query},
    pages::{PageContext, render_page},
};

#[derive(Template)]
#[template(path = "client_bookings/profile.html")]
struct ProfilePage<'a> {
    page: &'a PageContext,
    site: &'a ProfileSite,
    issuer: Issuer,
    details: &'a ProfileDetails,
    reviews: Page<Review>,
}

impl ProfilePage<'_> {
    fn format_roles(&self) -> String {
        let roles = self.details.roles.iter();
        let names = roles.map(|role| {
            self.page
                .translate(&format!("client_bookings.roles.{}", role.as_str()))
        });
        names.collect::<Vec<_>>().join(" · ")
    }

    fn format_day_rate(&self) -> Option<String> {
        let day_rate = self.details.day_rate?;
        Some(Money::new(day_rate, self.details.currency).to_string())
    }

    fn format_price(&self, package: &Package) -> String {
        Money::new(package.price, package.currency).to_string()
    }

    fn format_stars(&self, review: &Review) -> String {
        (1..=5)
            .map(|star| if star <= review.stars { '★' } else { '☆' })
            .collect()
    }

    fn format_review_date(&self, review: &Review) -> String {
        format_long_date(self.site.city.get_today(review.created_at), self.page.language)
    }
}

/// `?cursor=` pages through the reviews.
pub async fn show_profile(site: ProfileSite, Query(paging): Query<PageQuery>) -> ApiResult<Response> {
    let (before, limit) = (paging.decode_cursor()?, paging.get_fetch_limit());
    let reviews = list_received_reviews(&site.state.pool, site.owner_id, before, limit).await?;
    render_page(&ProfilePage {
        page: &site.page,
        site: &site,
        issuer: site.build_issuer(),
        details: &site.profile.details,
        reviews: paging.build_page(reviews, |review| (review.created_at, review.id)),
    })
}
