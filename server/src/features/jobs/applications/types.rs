use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    domain::{CrewRole, Currency, UserSummary},
    features::jobs::types::{JobAvailability, JobCard},
    limits::MAX_MESSAGE_LENGTH,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ApplicationStatus {
    Pending,
    Accepted,
    Rejected,
    Withdrawn,
}

// In the next two types, the field order is that of the SQL type.

/// The applicant's package as it was when they applied.
#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[sqlx(type_name = "offered_package")]
pub struct OfferedPackage {
    pub title: String,
    pub price: i64,
    pub currency: Currency,
    pub items: Vec<String>,
}

#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "application_details")]
pub struct Application {
    pub id: Uuid,
    pub role: CrewRole,
    pub note: String,
    pub package: Option<OfferedPackage>,
    pub status: ApplicationStatus,
    pub created_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Applicant {
    pub application: Application,
    pub user: UserSummary,
    pub rating_average: Option<f64>,
    pub rating_count: i32,
    pub availability: Option<JobAvailability>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct SentApplication {
    pub application: Application,
    pub job: JobCard,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct ApplicationInput {
    /// Chosen by the client, so a retry is safe.
    pub id: Uuid,
    pub role: CrewRole,
    #[garde(length(chars, max = MAX_MESSAGE_LENGTH))]
    pub note: String,
    pub package_id: Option<Uuid>,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct ApplicationAcceptance {
    pub save_anyway: bool,
}
