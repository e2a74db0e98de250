use chrono::NaiveDate;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{
    domain::{City, CrewRole, CrewRoles, Currency, UserSummary},
    features::profiles::{packages::types::Package, portfolio::types::PortfolioItem, types::Coordinates},
    limits::MAX_NAME_LENGTH,
};

const RADII_KM: [i32; 4] = [5, 10, 25, 50];

#[derive(Debug, Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct CrewFilter {
    /// Sets the country, the time zone of `freeOn`, and the origin when there is no position.
    pub city_id: String,
    /// 5, 10, 25 or 50. Without it, the search matches `cityId` exactly.
    #[garde(inner(custom(validate_radius)))]
    pub radius_km: Option<i32>,
    /// The searcher's position, with `lng`.
    #[garde(inner(custom(validate_degrees::<90>)))]
    pub lat: Option<f64>,
    #[garde(inner(custom(validate_degrees::<180>)))]
    pub lng: Option<f64>,
    pub role: Option<CrewRole>,
    #[garde(length(chars, max = MAX_NAME_LENGTH))]
    pub name: Option<String>,
    /// Free Crew: only people who marked this day available and have no confirmed booking on it.
    pub free_on: Option<NaiveDate>,
    /// True keeps only the searcher's saved crew.
    pub is_saved: Option<bool>,
}

fn validate_radius(radius_km: &i32, _context: &()) -> garde::Result {
    if RADII_KM.contains(radius_km) {
        Ok(())
    } else {
        Err(garde::Error::new("invalid_radius"))
    }
}

/// Unlike garde's range rule, this also refuses NaN, which a query string can carry.
fn validate_degrees<const LIMIT: u8>(degrees: &f64, _context: &()) -> garde::Result {
    if degrees.abs() <= f64::from(LIMIT) {
        Ok(())
    } else {
        Err(garde::Error::new("invalid"))
    }
}

/// A filter with its city and origin resolved.
pub struct CrewSearch<'a> {
    pub viewer_id: Uuid,
    pub filter: &'a CrewFilter,
    pub city: &'a City,
    pub origin: Coordinates,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CrewMember {
    pub user: UserSummary,
    pub roles: CrewRoles,
    pub day_rate: Option<i64>,
    pub currency: Currency,
    pub rating_average: Option<f64>,
    pub rating_count: i32,
    pub cover_id: Option<Uuid>,
    pub distance_km: i32,
}

#[derive(Debug, Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct StudioFilter {
    pub city_id: String,
    #[garde(length(chars, max = MAX_NAME_LENGTH))]
    pub name: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DirectoryStudio {
    pub user: UserSummary,
    pub skills: Vec<String>,
    pub rating_average: Option<f64>,
    pub rating_count: i32,
    pub cover_id: Option<Uuid>,
}

/// Badge, review count and id.
pub type StudioSortKey = (bool, i32, Uuid);

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProfileDetails {
    pub user: UserSummary,
    pub roles: CrewRoles,
    pub bio: String,
    pub skills: Vec<String>,
    pub day_rate: Option<i64>,
    pub currency: Currency,
    pub rating_average: Option<f64>,
    pub rating_count: i32,
    /// Completed events with another party. Entries that the user made alone do not count.
    pub completed_job_count: i64,
    /// Whether the viewer has saved this person.
    pub is_saved: bool,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PublicProfile {
    #[serde(flatten)]
    pub details: ProfileDetails,
    pub next_free_date: Option<NaiveDate>,
    pub portfolio: Vec<PortfolioItem>,
    pub packages: Vec<Package>,
}
