use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::applications::types::{Application, ApplicationStatus};
use crate::{
    domain::{CrewRole, Currency, UserSummary},
    features::bookings::Event,
    limits::{MAX_AMOUNT, MAX_DESCRIPTION_LENGTH, MAX_EVENTS, MAX_NAME_LENGTH},
};

const MAX_HEADCOUNT: i32 = 50;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum JobStatus {
    Open,
    Filled,
    Closed,
    Cancelled,
}

/// Whether a person can work a job's remaining events. Null where a date is unmarked.
#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum JobAvailability {
    Free,
    Busy,
}

// In the next three types, the field order is that of the SQL type.

#[derive(Clone, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "job_event")]
pub struct JobEvent {
    pub id: Uuid,
    pub event: Event,
    /// Its details follow the project's.
    pub is_project_event: bool,
    pub starts_at: DateTime<Utc>,
    pub ends_at: DateTime<Utc>,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "job_role")]
pub struct JobRole {
    pub role: CrewRole,
    pub headcount: i32,
    pub filled_count: i32,
}

#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "job_card")]
pub struct JobCard {
    pub id: Uuid,
    pub title: String,
    pub city_id: String,
    /// Per person per event.
    pub pay: i64,
    pub currency: Currency,
    pub status: JobStatus,
    pub created_at: DateTime<Utc>,
    pub studio: UserSummary,
    pub first_event: Event,
    pub event_count: i32,
    pub roles: Vec<JobRole>,
}

/// A stored job, as the server's rules see it.
#[derive(Clone, Debug)]
pub struct Job {
    pub id: Uuid,
    pub studio_id: Uuid,
    pub title: String,
    pub description: String,
    pub city_id: String,
    pub pay: i64,
    pub currency: Currency,
    pub events: Vec<JobEvent>,
    pub roles: Vec<JobRole>,
    pub status: JobStatus,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FeedJob {
    pub job: JobCard,
    pub availability: Option<JobAvailability>,
    pub application_status: Option<ApplicationStatus>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PostedJob {
    pub job: JobCard,
    pub pending_count: i64,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JobDetail {
    pub job: JobCard,
    pub description: String,
    pub events: Vec<JobEvent>,
    pub has_future_event: bool,
    pub availability: Option<JobAvailability>,
    /// The caller's own.
    pub application: Option<Application>,
    /// Null unless the job is the caller's.
    pub pending_count: Option<i64>,
}

#[derive(Debug, Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
pub struct JobFilter {
    pub city_id: String,
    /// Only jobs with an opening for this role.
    #[param(nullable = false)]
    pub role: Option<CrewRole>,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct JobInput {
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    pub title: String,
    #[garde(length(chars, max = MAX_DESCRIPTION_LENGTH))]
    pub description: String,
    pub city_id: String,
    #[garde(range(min = 1, max = MAX_AMOUNT))]
    pub pay: i64,
    #[garde(length(min = 1, max = MAX_EVENTS), dive)]
    pub events: Vec<JobEventInput>,
    #[garde(length(min = 1, max = CrewRole::ALL.len()), dive)]
    pub roles: Vec<JobRoleInput>,
    pub save_anyway: bool,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct JobEventInput {
    /// An event of this job or of one of the caller's projects. Null for a new event.
    pub id: Option<Uuid>,
    #[garde(dive)]
    pub event: Event,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct JobRoleInput {
    pub role: CrewRole,
    #[garde(range(min = 1, max = MAX_HEADCOUNT))]
    pub headcount: i32,
}
