use std::collections::BTreeMap;

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::{NotificationCategory, NotificationTarget};
use crate::domain::{Language, date_format::format_day_and_month};

/// A notification before it is stored. Its text is rendered later, in the recipient's language.
#[derive(Clone, Debug)]
pub struct NewNotification {
    pub(super) id: Uuid,
    pub(super) category: NotificationCategory,
    pub(super) kind: &'static str,
    pub(super) params: Params,
    pub(super) target: NotificationTarget,
    pub(super) actor_id: Option<Uuid>,
    pub(super) is_listed: bool,
    pub(super) is_pushed: bool,
}

pub(super) type Params = BTreeMap<String, Param>;

#[derive(Clone, Debug, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub(super) enum Param {
    Text(String),
    Date(NaiveDate),
    Key(String),
}

impl NewNotification {
    /// The sender's locale file defines `{kind}.title` and `{kind}.body`, with `%{name}` parameters.
    pub fn new(category: NotificationCategory, kind: &'static str, target: NotificationTarget) -> Self {
        let (id, params) = (Uuid::now_v7(), Params::new());
        Self {
            id,
            category,
            kind,
            params,
            target,
            actor_id: None,
            is_listed: true,
            is_pushed: true,
        }
    }

    pub fn with_text(self, name: &str, text: impl ToString) -> Self {
        self.with_param(name, Param::Text(text.to_string()))
    }

    /// Rendered like "10 March".
    pub fn with_date(self, name: &str, date: NaiveDate) -> Self {
        self.with_param(name, Param::Date(date))
    }

    /// Rendered as the translation of the locale key `key`.
    pub fn with_translation(self, name: &str, key: impl Into<String>) -> Self {
        self.with_param(name, Param::Key(key.into()))
    }

    /// Names the user whose name or words the parameters hold, for account deletion.
    pub fn with_actor(self, actor_id: Uuid) -> Self {
        Self {
            actor_id: Some(actor_id),
            ..self
        }
    }

    /// Keeps it out of the bell list, as for a chat message.
    pub fn without_listing(self) -> Self {
        Self {
            is_listed: false,
            ..self
        }
    }

    /// For an alert that the device has scheduled itself.
    pub fn without_push(self) -> Self {
        Self {
            is_pushed: false,
            ..self
        }
    }

    fn with_param(mut self, name: &str, param: Param) -> Self {
        self.params.insert(name.to_owned(), param);
        self
    }
}

/// Returns the title and the body.
pub(super) fn render_text(kind: &str, params: &Params, language: Language) -> (String, String) {
    let values: Vec<String> = params
        .values()
        .map(|param| match param {
            Param::Text(text) => text.clone(),
            Param::Date(date) => format_day_and_month(*date, language),
            Param::Key(key) => language.translate(key),
        })
        .collect();
    let arguments: Vec<(&str, &str)> = params
        .keys()
        .map(String::as_str)
        .zip(values.iter().map(String::as_str))
        .collect();
    let translate = |part: &str| {
        mark_direction(
            language.translate_with(&format!("{kind}.{part}"), &arguments),
            language,
        )
    };
    (translate("title"), translate("body"))
}

/// Keeps a sentence in its language's direction when it starts with a name in a script of the other one.
fn mark_direction(sentence: String, language: Language) -> String {
    let is_right_to_left = language == Language::Ur;
    let mut letter_matches = sentence
        .chars()
        .filter(|character| character.is_alphabetic())
        .map(|letter| ('\u{0600}'..='\u{06FF}').contains(&letter) == is_right_to_left);
    let needs_mark = letter_matches.next() == Some(false) && letter_matches.any(|is_match| is_match);
    match (needs_mark, is_right_to_left) {
        (false, _) => sentence,
        (true, true) => format!("\u{200F}{sentence}"),
        (true, false) => format!("\u{200E}{sentence}"),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn marks_an_english_sentence_that_starts_with_an_urdu_name() {
        assert_eq!(
            mark_direction("رفیق applied".into(), Language::En),
            "\u{200E}رفیق applied"
        );
    }

    #[test]
    fn leaves_a_name_alone_unmarked() {
        assert_eq!(mark_direction("Omar".into(), Language::Ur), "Omar");
    }
}
