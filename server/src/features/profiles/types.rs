use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::rules::{validate_iban, validate_upi_id, validate_wallet_number};
use crate::{
    domain::{Country, CrewRoles, Currency, IdStatus, Language, UserRole},
    features::notifications::NotificationCategory,
    limits::{MAX_AMOUNT, MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH},
};

const MAX_SKILLS: usize = 30;
const MAX_MUTED_KINDS: usize = 100;

/// The roles that a user of the app can choose.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ProfileRole {
    Freelancer,
    Studio,
}

impl From<ProfileRole> for UserRole {
    fn from(role: ProfileRole) -> Self {
        match role {
            ProfileRole::Freelancer => Self::Freelancer,
            ProfileRole::Studio => Self::Studio,
        }
    }
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ThemePreference {
    System,
    Light,
    Dark,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, Validate, ToSchema)]
pub struct Coordinates {
    #[garde(range(min = -90.0, max = 90.0))]
    pub lat: f64,
    #[garde(range(min = -180.0, max = 180.0))]
    pub lng: f64,
}

/// How clients pay the user. Shown only on documents and reminders that the user sends.
#[derive(Clone, Debug, Default, Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentDetails {
    #[garde(length(chars, max = MAX_NAME_LENGTH), inner(custom(validate_upi_id)))]
    pub upi_id: Option<String>,
    #[garde(inner(custom(validate_iban)))]
    pub iban: Option<String>,
    #[garde(inner(custom(validate_wallet_number)))]
    pub wallet_number: Option<String>,
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    pub account_title: Option<String>,
    /// A GSTIN, NTN or similar, printed on quotations.
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    pub tax_number: Option<String>,
}

/// The signed-in user's own view of their account.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Account {
    pub id: Uuid,
    /// Null until the profile is set up.
    pub role: Option<ProfileRole>,
    pub name: String,
    pub phone: Option<String>,
    pub email: Option<String>,
    pub city_id: Option<String>,
    pub country: Country,
    pub time_zone: String,
    pub currency: Currency,
    /// Null when the base location is the city centre.
    pub location: Option<Coordinates>,
    pub logo_id: Option<Uuid>,
    pub roles: CrewRoles,
    pub bio: String,
    pub skills: Vec<String>,
    pub day_rate: Option<i64>,
    /// The average of reviews for bookings; null without any.
    pub rating_average: Option<f64>,
    pub rating_count: i32,
    pub id_status: IdStatus,
    pub has_studio_badge: bool,
    pub language: Language,
    pub theme: ThemePreference,
    pub muted_notification_kinds: Vec<NotificationCategory>,
    pub payment_details: PaymentDetails,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct ProfileInput {
    pub role: ProfileRole,
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    pub name: String,
    pub city_id: String,
    /// A freelancer has at least one.
    #[serde(default)]
    pub roles: CrewRoles,
    #[serde(default)]
    #[garde(length(chars, max = MAX_DESCRIPTION_LENGTH))]
    pub bio: String,
    #[serde(default)]
    #[garde(length(max = MAX_SKILLS), inner(length(chars, min = 1, max = MAX_NAME_LENGTH)))]
    pub skills: Vec<String>,
    #[garde(range(min = 0, max = MAX_AMOUNT))]
    pub day_rate: Option<i64>,
    pub logo_id: Option<Uuid>,
    /// The device's location, or null for the city centre.
    #[garde(dive)]
    pub location: Option<Coordinates>,
}

/// An absent field keeps its value.
#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct PreferencesInput {
    pub language: Option<Language>,
    pub theme: Option<ThemePreference>,
    #[garde(length(max = MAX_MUTED_KINDS))]
    pub muted_notification_kinds: Option<Vec<NotificationCategory>>,
}
