use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::limits::{MAX_CHECKLIST_ITEMS, MAX_NAME_LENGTH};

pub(super) const MAX_TEMPLATES: i64 = 50;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ChecklistKind {
    Checklist,
    Shotlist,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChecklistRecord {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub project_id: Uuid,
    /// For crew, who do not receive the project.
    pub project_title: String,
    pub event_id: Option<Uuid>,
    pub kind: ChecklistKind,
    pub title: String,
    pub created_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChecklistItemRecord {
    pub id: Uuid,
    pub checklist_id: Uuid,
    /// Empty for an item outside any section.
    pub section: String,
    pub text: String,
    pub is_must_have: bool,
    pub position: i32,
    pub is_done: bool,
    pub ticked_at: Option<DateTime<Utc>>,
    /// Null when the reader made the tick. Empty for a deleted account.
    pub ticked_by_name: Option<String>,
}

/// A tick changes nothing else, so it cannot undo an edit of the item.
#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChecklistItemPayload {
    #[garde(skip)]
    pub is_done: bool,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct NewChecklist {
    pub id: Uuid,
    pub project_id: Uuid,
    pub event_id: Option<Uuid>,
    pub kind: ChecklistKind,
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    pub title: String,
    #[garde(length(max = MAX_CHECKLIST_ITEMS), dive)]
    pub items: Vec<ChecklistItemInput>,
}

impl NewChecklist {
    pub fn from_template(template: ChecklistTemplate, project_id: Uuid, event_id: Option<Uuid>) -> Self {
        Self {
            id: Uuid::now_v7(),
            project_id,
            event_id,
            kind: template.kind,
            title: template.title.chars().take(MAX_NAME_LENGTH).collect(),
            items: template.items.0,
        }
    }
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct ChecklistChanges {
    pub event_id: Option<Uuid>,
    pub kind: ChecklistKind,
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    pub title: String,
}

#[derive(Clone, Debug, Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChecklistItemInput {
    #[garde(length(chars, max = MAX_NAME_LENGTH))]
    pub section: String,
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    pub text: String,
    #[garde(skip)]
    pub is_must_have: bool,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChecklistOrder {
    #[garde(length(max = MAX_CHECKLIST_ITEMS))]
    pub item_ids: Vec<Uuid>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ChecklistTemplate {
    /// Null for a built-in template.
    pub id: Option<Uuid>,
    pub kind: ChecklistKind,
    pub title: String,
    #[schema(value_type = Vec<ChecklistItemInput>)]
    pub items: Json<Vec<ChecklistItemInput>>,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChecklistTemplateSource {
    #[garde(skip)]
    pub checklist_id: Uuid,
}
