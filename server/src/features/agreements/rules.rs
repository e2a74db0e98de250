use std::sync::LazyLock;

use chrono_tz::Tz;
use regex::Regex;
use sha2::{Digest, Sha256};

use super::types::{
    AgreementEvent, AgreementEventKind, AgreementRow, AgreementStatus, FieldValues, HistoryEntry,
};
use crate::limits::MAX_AGREEMENT_LENGTH;

/// `{{name}}`, where the name is in any script and can have spaces around it.
static PLACEHOLDER: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"\{\{ *([^{}\s][^{}\n]*?) *\}\}").expect("the pattern is valid"));
/// A paragraph whose first line is numbered, such as "1. Coverage", and is followed by more lines.
static NUMBERED_CLAUSE: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"^([0-9]+\. [^\n]{1,60})\n((?s).+)$").expect("the pattern is valid"));

#[derive(Debug, PartialEq, Eq)]
pub struct Clause<'a> {
    pub heading: Option<&'a str>,
    pub text: &'a str,
}

fn find_value<'a>(values: &'a FieldValues, name: &str) -> Option<&'a str> {
    values
        .get(name)
        .map(String::as_str)
        .filter(|value| !value.is_empty())
}

/// Replaces placeholders in one pass, so braces in a value stay text. Returns `None` if the result
/// exceeds `MAX_AGREEMENT_LENGTH`.
pub fn fill_placeholders(template_body: &str, values: &FieldValues) -> Option<String> {
    let mut pieces = Vec::new();
    let mut offset = 0;
    for captures in PLACEHOLDER.captures_iter(template_body) {
        if let (Some(placeholder), Some(value)) = (captures.get(0), find_value(values, &captures[1])) {
            pieces.extend([&template_body[offset..placeholder.start()], value]);
            offset = placeholder.end();
        }
    }
    pieces.push(&template_body[offset..]);
    // Counted before joining, because one value repeated many times can be far larger than the request.
    let first_excess = pieces
        .iter()
        .flat_map(|piece| piece.chars())
        .nth(MAX_AGREEMENT_LENGTH);
    first_excess.is_none().then(|| pieces.concat())
}

/// Returns each name once, in order of first appearance.
pub fn list_unfilled_placeholders(template_body: &str, values: &FieldValues) -> Vec<String> {
    let mut names: Vec<String> = Vec::new();
    for captures in PLACEHOLDER.captures_iter(template_body) {
        let name = &captures[1];
        if find_value(values, name).is_none() && !names.iter().any(|listed| listed == name) {
            names.push(name.to_owned());
        }
    }
    names
}

/// Splits `body` at blank lines.
pub fn split_clauses(body: &str) -> Vec<Clause<'_>> {
    let paragraphs = body
        .split("\n\n")
        .map(str::trim)
        .filter(|paragraph| !paragraph.is_empty());
    let clauses = paragraphs.map(|paragraph| match NUMBERED_CLAUSE.captures(paragraph) {
        Some(captures) => {
            let (_, [heading, text]) = captures.extract();
            Clause {
                heading: Some(heading),
                text,
            }
        }
        None => Clause {
            heading: None,
            text: paragraph,
        },
    });
    clauses.collect()
}

/// Returns the hexadecimal SHA-256 of `body` in UTF-8.
pub fn hash_body(body: &str) -> String {
    hex::encode(Sha256::digest(body))
}

pub fn localize_history(history: &[HistoryEntry], time_zone: Tz) -> Vec<AgreementEvent> {
    let events = history.iter().map(|entry| {
        let local_time = entry.occurred_at.with_timezone(&time_zone);
        AgreementEvent {
            kind: entry.kind,
            date: local_time.date_naive(),
            time: local_time.format("%H:%M %Z").to_string(),
        }
    });
    events.collect()
}

pub fn build_link_path(token: &str) -> String {
    format!("/a/{token}")
}

impl AgreementRow {
    /// Whether the agreement awaits a signature and nobody has opened its current link.
    pub fn is_unopened(&self) -> bool {
        let last_kind = self.history.last().map(|entry| entry.kind);
        self.status == AgreementStatus::Sent && last_kind == Some(AgreementEventKind::Sent)
    }
}
