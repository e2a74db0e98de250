use crate::error::Refusal;

pub(super) const EVENT_NOT_IN_PROJECT: Refusal =
    Refusal::invalid("invalid", "eventId is not an event of the project").on_field("eventId");
pub(super) const CHECKLIST_FULL: Refusal =
    Refusal::invalid("checklist_full", "the checklist has the maximum number of items");
pub(super) const TOO_MANY_TEMPLATES: Refusal = Refusal::invalid(
    "too_many_checklist_templates",
    "the user has the maximum number of checklist templates",
);
