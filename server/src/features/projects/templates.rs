//! The structure of the built-in wedding templates. Their wording is in locales/wedding.yml.

use chrono::{Days, NaiveDate, NaiveTime};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    domain::{CrewRole, Language},
    features::{
        bookings::LocalTime,
        checklists::types::{ChecklistItemInput, ChecklistKind, ChecklistTemplate},
        deliverables::types::{DeliverableInput, DeliverableStatus, DeliverableType},
    },
};

struct EventDefinition {
    key: &'static str,
    /// Days after the wedding day, which has 0.
    day_offset: i32,
    hours: (u32, u32),
    roles: &'static [CrewRole],
}

const SMALL_CREW: &[CrewRole] = &[CrewRole::Photographer];
const MEDIUM_CREW: &[CrewRole] = &[CrewRole::Photographer, CrewRole::Cinematographer];
const LARGE_CREW: &[CrewRole] = &[
    CrewRole::Photographer,
    CrewRole::Photographer,
    CrewRole::Cinematographer,
    CrewRole::DroneOperator,
];

const fn define_event(
    key: &'static str,
    day_offset: i32,
    hours: (u32, u32),
    roles: &'static [CrewRole],
) -> EventDefinition {
    EventDefinition {
        key,
        day_offset,
        hours,
        roles,
    }
}

const TRADITIONS: [(&str, &[EventDefinition]); 5] = [
    (
        "muslim",
        &[
            define_event("dholki", -5, (20, 23), SMALL_CREW),
            define_event("mayun", -3, (18, 21), SMALL_CREW),
            define_event("mehndi", -1, (20, 1), MEDIUM_CREW),
            define_event("nikah", 0, (14, 16), MEDIUM_CREW),
            define_event("baraat", 0, (19, 23), LARGE_CREW),
            define_event("walima", 2, (19, 23), MEDIUM_CREW),
        ],
    ),
    (
        "hindu_north",
        &[
            define_event("sagai", -3, (19, 22), SMALL_CREW),
            define_event("mehndi", -2, (16, 20), MEDIUM_CREW),
            define_event("haldi", -1, (10, 13), MEDIUM_CREW),
            define_event("sangeet", -1, (19, 0), MEDIUM_CREW),
            define_event("wedding", 0, (18, 4), LARGE_CREW),
            define_event("reception", 1, (19, 23), MEDIUM_CREW),
        ],
    ),
    (
        "hindu_south",
        &[
            define_event("nischitartham", -2, (10, 13), MEDIUM_CREW),
            define_event("pellikuturu", -1, (9, 12), SMALL_CREW),
            define_event("muhurtham", 0, (6, 12), LARGE_CREW),
            define_event("reception", 0, (18, 22), MEDIUM_CREW),
        ],
    ),
    (
        "sikh",
        &[
            define_event("choora", -1, (10, 12), SMALL_CREW),
            define_event("jaggo", -1, (20, 0), MEDIUM_CREW),
            define_event("anand_karaj", 0, (8, 15), LARGE_CREW),
            define_event("reception", 1, (19, 23), MEDIUM_CREW),
        ],
    ),
    (
        "christian",
        &[
            define_event("roce", -1, (19, 22), SMALL_CREW),
            define_event("church", 0, (15, 17), MEDIUM_CREW),
            define_event("reception", 0, (19, 23), MEDIUM_CREW),
        ],
    ),
];

#[derive(Debug, Serialize, ToSchema)]
pub struct WeddingTemplate {
    pub key: String,
    pub name: String,
    pub events: Vec<WeddingTemplateEvent>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WeddingTemplateEvent {
    pub key: String,
    pub name: String,
    /// Whether studios usually cover it. Small events at home are often left out.
    pub is_usual: bool,
    /// Days after the wedding day, which has 0.
    pub day_offset: i32,
    pub start_time: LocalTime,
    pub end_time: LocalTime,
    pub needed_roles: Vec<CrewRole>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DeliverablePreset {
    Photos,
    Teaser,
    Film,
    Album,
}

impl DeliverablePreset {
    pub(super) const ALL: [Self; 4] = [Self::Photos, Self::Teaser, Self::Film, Self::Album];

    pub(super) fn build_input(
        self,
        project_id: Uuid,
        last_date: NaiveDate,
        language: Language,
    ) -> DeliverableInput {
        let (key, deliverable_type, day_count) = match self {
            Self::Photos => ("photos", DeliverableType::Edit, 30),
            Self::Teaser => ("teaser", DeliverableType::Film, 45),
            Self::Film => ("film", DeliverableType::Film, 90),
            Self::Album => ("album", DeliverableType::Album, 100),
        };
        DeliverableInput {
            project_id,
            deliverable_type,
            title: language.translate(&format!("wedding.deliverables.{key}")),
            due_date: last_date + Days::new(day_count),
            status: DeliverableStatus::Pending,
        }
    }
}

pub(super) fn list_wedding_templates(language: Language) -> Vec<WeddingTemplate> {
    let build_time = |hour| LocalTime(NaiveTime::from_hms_opt(hour, 0, 0).unwrap_or_default());
    let build_event = |event: &EventDefinition| WeddingTemplateEvent {
        key: event.key.to_owned(),
        name: get_event_name(event.key, language),
        is_usual: event.roles != SMALL_CREW,
        day_offset: event.day_offset,
        start_time: build_time(event.hours.0),
        end_time: build_time(event.hours.1),
        needed_roles: event.roles.to_vec(),
    };
    let templates = TRADITIONS.iter().map(|(key, events)| WeddingTemplate {
        key: (*key).to_owned(),
        name: language.translate(&format!("wedding.traditions.{key}")),
        events: events.iter().map(build_event).collect(),
    });
    templates.collect()
}

/// Returns the gear checklist, then each built-in event's shot list.
pub fn list_built_in_checklists(language: Language) -> Vec<ChecklistTemplate> {
    let shot_lists = list_event_keys()
        .into_iter()
        .map(|key| build_shot_list(key, &get_event_name(key, language), language));
    std::iter::once(build_gear_checklist(language))
        .chain(shot_lists)
        .collect()
}

/// Returns `template_key` if it is a built-in event, or else the event that is named `name` in any language.
pub(super) fn find_event_key(template_key: Option<&str>, name: &str) -> Option<&'static str> {
    let keys = list_event_keys();
    let has_name = |key: &&str| {
        Language::ALL
            .iter()
            .any(|&language| get_event_name(key, language).eq_ignore_ascii_case(name))
    };
    let chosen_key = keys.iter().copied().find(|&key| Some(key) == template_key);
    chosen_key.or_else(|| keys.into_iter().find(has_name))
}

pub(super) fn build_shot_list(key: &str, event_name: &str, language: Language) -> ChecklistTemplate {
    let rituals = language.translate("wedding.rituals");
    let mut items = parse_items(
        &rituals,
        &language.translate(&format!("wedding.events.{key}.items")),
    );
    items.extend(list_section_items(["family", "details"], language));
    ChecklistTemplate {
        id: None,
        kind: ChecklistKind::Shotlist,
        title: language.translate_with("wedding.shot_list_title", &[("event", event_name)]),
        items: Json(items),
    }
}

pub(super) fn build_gear_checklist(language: Language) -> ChecklistTemplate {
    ChecklistTemplate {
        id: None,
        kind: ChecklistKind::Checklist,
        title: language.translate("wedding.gear_title"),
        items: Json(list_section_items(["before", "after"], language)),
    }
}

fn list_event_keys() -> Vec<&'static str> {
    let mut keys = Vec::new();
    for event in TRADITIONS.iter().flat_map(|(_, events)| *events) {
        if !keys.contains(&event.key) {
            keys.push(event.key);
        }
    }
    keys
}

fn get_event_name(key: &str, language: Language) -> String {
    language.translate(&format!("wedding.events.{key}.name"))
}

fn list_section_items(section_keys: [&str; 2], language: Language) -> Vec<ChecklistItemInput> {
    let sections = section_keys.into_iter().flat_map(|key| {
        let translate = |part| language.translate(&format!("wedding.sections.{key}.{part}"));
        parse_items(&translate("name"), &translate("items"))
    });
    sections.collect()
}

/// Each line of `text` is one item, and a leading `!` marks a must-have.
fn parse_items(section: &str, text: &str) -> Vec<ChecklistItemInput> {
    let items = text.lines().map(|line| ChecklistItemInput {
        section: section.to_owned(),
        text: line.trim_start_matches('!').to_owned(),
        is_must_have: line.starts_with('!'),
    });
    items.collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn list_must_have_flags(language: Language) -> Vec<Vec<bool>> {
        list_built_in_checklists(language)
            .iter()
            .map(|checklist| checklist.items.iter().map(|item| item.is_must_have).collect())
            .collect()
    }

    #[test]
    fn languages_have_equal_items_and_must_haves() {
        let [english, urdu, hindi] = Language::ALL.map(list_must_have_flags);

        assert_eq!(english, urdu);
        assert_eq!(english, hindi);
    }

    #[test]
    fn every_locale_key_is_defined() {
        let content = (
            list_wedding_templates(Language::En),
            list_built_in_checklists(Language::En),
        );

        assert!(!format!("{content:?}").contains("wedding."));
    }

    #[test]
    fn finds_an_event_by_its_name_in_any_language() {
        assert_eq!(find_event_key(None, "ولیمہ"), Some("walima"));
        assert_eq!(find_event_key(None, "HALDI"), Some("haldi"));
        assert_eq!(find_event_key(None, "Pre-wedding shoot"), None);
    }
}
