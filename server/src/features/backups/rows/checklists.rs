use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::{MAX_COUNTER, RestoreContext, Row};
use crate::{
    error::ApiResult,
    features::checklists::types::{ChecklistChanges, ChecklistItemInput, ChecklistKind},
    http::validation::validate_input,
    limits::{MAX_CHECKLIST_ITEMS, MAX_NAME_LENGTH},
};

#[derive(Serialize, Deserialize, Validate)]
#[garde(allow_unvalidated)]
pub struct Checklist {
    id: Uuid,
    project_id: Uuid,
    event_id: Option<Uuid>,
    kind: ChecklistKind,
    title: String,
    created_at: DateTime<Utc>,
}

impl Row for Checklist {
    const COLUMNS: &'static str = "id, project_id, event_id, kind, title, created_at";

    fn prepare(&mut self, context: &RestoreContext) -> ApiResult<()> {
        context.map_ids([&mut self.id, &mut self.project_id]);
        context.map_ids(&mut self.event_id);
        validate_input(&ChecklistChanges {
            event_id: self.event_id,
            kind: self.kind,
            title: self.title.clone(),
        })
    }
}

#[derive(Serialize, Deserialize, Validate)]
#[garde(allow_unvalidated)]
pub struct ChecklistItem {
    id: Uuid,
    checklist_id: Uuid,
    section: String,
    text: String,
    is_must_have: bool,
    #[garde(range(max = MAX_COUNTER))]
    position: i32,
    is_done: bool,
    ticked_at: Option<DateTime<Utc>>,
    ticked_by: Option<Uuid>,
}

impl Row for ChecklistItem {
    const COLUMNS: &'static str = "id, checklist_id, section, text, is_must_have, position, is_done, \
        ticked_at, ticked_by";

    fn prepare(&mut self, context: &RestoreContext) -> ApiResult<()> {
        context.map_ids([&mut self.id, &mut self.checklist_id]);
        self.ticked_at = self.ticked_at.map(|ticked_at| ticked_at.min(context.now));
        self.ticked_by = context.map_author(self.ticked_by);
        validate_input(&ChecklistItemInput {
            is_must_have: self.is_must_have,
            section: self.section.clone(),
            text: self.text.clone(),
        })
    }
}

#[derive(Serialize, Deserialize, Validate)]
#[garde(allow_unvalidated)]
pub struct ChecklistTemplate {
    id: Uuid,
    kind: ChecklistKind,
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    title: String,
    #[garde(length(max = MAX_CHECKLIST_ITEMS), dive)]
    items: Vec<ChecklistItemInput>,
}

impl Row for ChecklistTemplate {
    const COLUMNS: &'static str = "id, kind, title, items";

    fn prepare(&mut self, context: &RestoreContext) -> ApiResult<()> {
        context.map_ids([&mut self.id]);
        Ok(())
    }
}
