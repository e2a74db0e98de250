use garde::Validate;
use serde::Deserialize;

use crate::{
    domain::Language,
    features::quotations::answers::Answer,
    limits::{MAX_MESSAGE_LENGTH, MAX_NAME_LENGTH},
    text::clean_text,
};

/// Which answer the page's form gives.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Step {
    #[default]
    Accept,
    Change,
    Decline,
}

#[derive(Debug, Deserialize, Validate)]
#[garde(allow_unvalidated)]
pub struct StepQuery {
    #[serde(default)]
    pub step: Step,
}

#[derive(Debug, Deserialize)]
pub struct AnswerForm {
    /// The revision that the client read.
    pub revision: i32,
    /// The client's name to accept, and otherwise their message.
    #[serde(default)]
    pub text: String,
}

/// The form as the page shows it.
pub struct FormState {
    pub step: Step,
    pub text: String,
    pub error: Option<String>,
    /// Whether the answer was given to an earlier revision.
    pub is_stale: bool,
}

impl FormState {
    pub fn new(step: Step, client_name: &str) -> Self {
        let text = if step == Step::Accept { client_name } else { "" };
        Self {
            step,
            text: text.to_owned(),
            error: None,
            is_stale: false,
        }
    }

    pub fn from_submission(step: Step, body: &AnswerForm, language: Language) -> Self {
        // A browser submits each line break as CRLF, but counts it as one character.
        let text = clean_text(&body.text.replace("\r\n", "\n"));
        Self {
            step,
            error: find_error(step, &text, language),
            text,
            is_stale: false,
        }
    }

    pub fn to_answer(&self) -> Answer<'_> {
        match self.step {
            Step::Accept => Answer::Accept { name: &self.text },
            Step::Change => Answer::RequestChange { message: &self.text },
            Step::Decline => Answer::Decline { reason: &self.text },
        }
    }
}

fn find_error(step: Step, text: &str, language: Language) -> Option<String> {
    let (max_length, required_key) = match step {
        Step::Accept => (MAX_NAME_LENGTH, Some("quotations.form.name_required")),
        Step::Change => (MAX_MESSAGE_LENGTH, Some("quotations.form.message_required")),
        Step::Decline => (MAX_MESSAGE_LENGTH, None),
    };
    if text.is_empty() {
        return required_key.map(|key| language.translate(key));
    }
    (text.chars().count() > max_length)
        .then(|| language.translate_with("quotations.form.too_long", &[("limit", &max_length.to_string())]))
}
