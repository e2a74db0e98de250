use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

/// An account is a client until it saves a profile.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum UserRole {
    Client,
    Freelancer,
    Studio,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum IdStatus {
    None,
    Pending,
    Verified,
    Rejected,
}

/// What anyone may see of a user beside a job, message, listing or review.
// Select it with `to_user_summary(author) AS "author!: UserSummary"`. The field order is the SQL type's.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "user_summary")]
pub struct UserSummary {
    pub id: Uuid,
    /// Empty for a deleted account.
    pub name: String,
    pub role: UserRole,
    pub logo_id: Option<Uuid>,
    pub city_id: Option<String>,
    pub is_id_verified: bool,
    pub has_studio_badge: bool,
}
