use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    domain::Language,
    limits::{MAX_AGREEMENT_LENGTH, MAX_NAME_LENGTH},
};

pub const MAX_TEMPLATES: i64 = 50;

#[derive(Debug, Serialize, ToSchema)]
pub struct AgreementTemplate {
    pub id: Uuid,
    pub language: Language,
    pub title: String,
    pub body: String,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
pub struct AgreementTemplateInput {
    #[garde(skip)]
    pub language: Language,
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    pub title: String,
    /// Text with `{{placeholders}}`.
    #[garde(length(chars, min = 1, max = MAX_AGREEMENT_LENGTH))]
    pub body: String,
}
