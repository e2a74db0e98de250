use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::limits::MAX_NAME_LENGTH;

pub const MAX_PORTFOLIO_ITEMS: i64 = 60;

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PortfolioItem {
    pub id: Uuid,
    pub media_id: Uuid,
    pub caption: String,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PortfolioItemInput {
    /// An upload with the purpose `portfolio`. An existing item keeps its photo.
    #[garde(skip)]
    pub media_id: Uuid,
    #[garde(length(chars, max = MAX_NAME_LENGTH))]
    pub caption: String,
}
