use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::templates::DeliverablePreset;
use crate::{
    domain::{CrewRole, normalize_phone},
    features::bookings::Event,
    limits::{MAX_AMOUNT, MAX_DESCRIPTION_LENGTH, MAX_EVENTS, MAX_NAME_LENGTH},
};

pub const MAX_CREW_PER_EVENT: usize = 80;
const MAX_CONTACTS: usize = 10;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ProjectStatus {
    Planning,
    Shooting,
    Editing,
    Delivered,
    Closed,
}

/// A project whose owner has been checked, and whose row the transaction has locked.
#[derive(Debug)]
pub struct Project {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub title: String,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct NewProject {
    pub id: Uuid,
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    pub title: String,
    pub client_id: Option<Uuid>,
    #[garde(length(max = MAX_EVENTS), dive)]
    pub events: Vec<NewProjectEvent>,
    /// Each is due at its usual interval after the last event.
    pub deliverables: Vec<DeliverablePreset>,
    pub save_anyway: bool,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct NewProjectEvent {
    pub id: Uuid,
    #[garde(dive)]
    pub event: Event,
    /// Chooses the shot list. If null, a built-in event of the same name does.
    pub template_key: Option<String>,
    /// One entry per person.
    #[garde(length(max = MAX_CREW_PER_EVENT))]
    pub needed_roles: Vec<CrewRole>,
}

impl NewProjectEvent {
    pub fn new(id: Uuid, event: Event) -> Self {
        Self {
            id,
            event,
            template_key: None,
            needed_roles: Vec::new(),
        }
    }
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct ProjectChanges {
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    pub title: String,
    pub client_id: Option<Uuid>,
    pub status: ProjectStatus,
    /// Private to the owner.
    #[garde(length(chars, max = MAX_DESCRIPTION_LENGTH))]
    pub notes: String,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct ProjectEventInput {
    #[garde(dive)]
    pub event: Event,
    /// One entry per person.
    #[garde(length(max = MAX_CREW_PER_EVENT))]
    pub needed_roles: Vec<CrewRole>,
    pub save_anyway: bool,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
pub struct CallSheetInput {
    #[garde(length(chars, max = MAX_DESCRIPTION_LENGTH))]
    pub notes: String,
    #[garde(length(max = MAX_CONTACTS), dive)]
    pub contacts: Vec<CallSheetContact>,
}

#[derive(Clone, Debug, Serialize, Deserialize, Validate, ToSchema)]
pub struct CallSheetContact {
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    pub name: String,
    /// Who the person is, such as the bride's brother.
    #[garde(length(chars, max = MAX_NAME_LENGTH))]
    pub relation: String,
    /// In E.164 form.
    #[garde(custom(validate_phone))]
    pub phone: String,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct NamedCrewInput {
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    pub name: String,
    pub role: CrewRole,
    /// In E.164 form.
    #[garde(inner(custom(validate_phone)))]
    pub phone: Option<String>,
    #[garde(range(min = 0, max = MAX_AMOUNT))]
    pub fee: Option<i64>,
}

fn validate_phone(phone: &str, _context: &()) -> garde::Result {
    match normalize_phone(phone, None) {
        Some(normalized) if normalized == phone => Ok(()),
        _ => Err(garde::Error::new("invalid")),
    }
}
