use chrono::NaiveDate;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    domain::Currency,
    limits::{MAX_AMOUNT, MAX_NAME_LENGTH},
};

pub const MAX_GEAR_ITEMS: i64 = 1_000;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum GearCategory {
    Camera,
    Lens,
    Lighting,
    Audio,
    Drone,
    Other,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Gear {
    pub id: Uuid,
    pub category: GearCategory,
    pub name: String,
    pub serial: Option<String>,
    pub purchase_date: Option<NaiveDate>,
    pub value: i64,
    pub currency: Currency,
    pub photo_id: Option<Uuid>,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct GearInput {
    pub category: GearCategory,
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    pub name: String,
    #[garde(length(chars, max = MAX_NAME_LENGTH))]
    pub serial: Option<String>,
    pub purchase_date: Option<NaiveDate>,
    #[garde(range(min = 0, max = MAX_AMOUNT))]
    pub value: i64,
    pub photo_id: Option<Uuid>,
}
