//! The city list, embedded from the file that the app bundles.

use std::{collections::HashMap, sync::LazyLock};

use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{Currency, Language};
use crate::error::{ApiError, ApiResult};

static CITIES_BY_ID: LazyLock<HashMap<String, City>> = LazyLock::new(|| {
    let cities: Vec<City> = serde_json::from_str(include_str!("../../../constants/cities.json"))
        .expect("constants/cities.json matches City");
    cities.into_iter().map(|city| (city.id.clone(), city)).collect()
});

/// An ISO 3166 code.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "UPPERCASE")]
#[sqlx(type_name = "text", rename_all = "UPPERCASE")]
pub enum Country {
    Pk,
    In,
    Ae,
    Gb,
    Us,
    Ca,
}

#[derive(Debug, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct City {
    pub id: String,
    pub name: String,
    name_ur: Option<String>,
    name_hi: Option<String>,
    pub country: Country,
    pub time_zone: Tz,
    pub lat: f64,
    pub lng: f64,
}

impl Country {
    pub fn get_currency(self) -> Currency {
        match self {
            Self::Pk => Currency::Pkr,
            Self::In => Currency::Inr,
            Self::Ae => Currency::Aed,
            Self::Gb => Currency::Gbp,
            Self::Us => Currency::Usd,
            Self::Ca => Currency::Cad,
        }
    }
}

impl City {
    pub fn get_name(&self, language: Language) -> &str {
        let translated_name = match language {
            Language::En => None,
            Language::Ur => self.name_ur.as_deref(),
            Language::Hi => self.name_hi.as_deref(),
        };
        translated_name.unwrap_or(&self.name)
    }

    pub fn get_today(&self, now: DateTime<Utc>) -> NaiveDate {
        now.with_timezone(&self.time_zone).date_naive()
    }
}

pub fn find_city(city_id: &str) -> Option<&'static City> {
    CITIES_BY_ID.get(city_id)
}

/// Returns the city of a request's `cityId`, or that field's error.
pub fn require_city(city_id: &str) -> ApiResult<&'static City> {
    find_city(city_id).ok_or_else(|| ApiError::invalid_field("cityId", "invalid"))
}

/// Parses a stored `time_zone` column.
pub fn parse_time_zone(name: &str) -> ApiResult<Tz> {
    name.parse()
        .map_err(|_| ApiError::internal(format!("unknown stored time zone {name:?}")))
}
