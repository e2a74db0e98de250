use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    domain::Currency,
    limits::{MAX_AMOUNT, MAX_NAME_LENGTH},
};

pub const MAX_PACKAGES: i64 = 20;
const MAX_PACKAGE_ITEMS: usize = 30;

#[derive(Clone, Debug, Serialize, ToSchema)]
pub struct Package {
    pub id: Uuid,
    pub title: String,
    pub price: i64,
    pub currency: Currency,
    pub items: Vec<String>,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
pub struct PackageInput {
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    pub title: String,
    #[garde(range(min = 0, max = MAX_AMOUNT))]
    pub price: i64,
    #[garde(length(max = MAX_PACKAGE_ITEMS), inner(length(chars, min = 1, max = MAX_NAME_LENGTH)))]
    pub items: Vec<String>,
}
