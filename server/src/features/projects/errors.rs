use crate::error::Refusal;

pub(super) const CLIENT_NOT_FOUND: Refusal =
    Refusal::invalid("invalid", "clientId is not one of the user's clients").on_field("clientId");
pub(super) const EVENT_ID_TAKEN: Refusal = Refusal::conflict("invalid", "another event has this id");
pub(super) const TOO_MANY_EVENTS: Refusal = Refusal::invalid(
    "too_many_project_events",
    "the project has the maximum number of events",
);
pub(super) const TOO_MANY_NAMED_CREW: Refusal = Refusal::invalid(
    "too_many_named_crew",
    "the event has the maximum number of named crew",
);
