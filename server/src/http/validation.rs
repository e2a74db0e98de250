//! Turns serde's and garde's errors into field errors.
//!
//! A custom garde rule reports its field code as the message: `garde::Error::new("date_in_past")`,
//! or with a limit, `garde::Error::new("too_large:100")`.

use garde::Validate;
use serde::de::DeserializeOwned;
use serde_json::Value;
use serde_path_to_error::Segment;

use crate::{
    error::{ApiError, ApiResult, FieldError},
    text::clean_text,
};

/// The prefixes of garde's built-in messages, which end with the limit, and their field codes.
const CODES_BY_MESSAGE_PREFIX: [(&str, &str); 5] = [
    ("length is lower than ", "too_short"),
    ("length is greater than ", "too_long"),
    ("lower than ", "too_small"),
    ("greater than ", "too_large"),
    ("not set", "required"),
];

/// Cleans every string in `json`, then deserialises and validates it.
pub fn parse_json<T: DeserializeOwned + Validate<Context = ()>>(mut json: Value) -> ApiResult<T> {
    clean_strings(&mut json);
    let input: T = serde_path_to_error::deserialize(&json)
        .map_err(|error| convert_parse_error(error.path(), &error.inner().to_string()))?;
    input
        .validate()
        .map_err(|report| convert_report(&report, &json))?;
    Ok(input)
}

/// Validates input that did not arrive as JSON, such as a query string or an HTML form.
pub fn validate_input(input: &impl Validate<Context = ()>) -> ApiResult<()> {
    input
        .validate()
        .map_err(|report| convert_report(&report, &Value::Null))
}

fn clean_strings(json: &mut Value) {
    match json {
        Value::String(text) => *text = clean_text(text),
        Value::Array(array) => array.iter_mut().for_each(clean_strings),
        Value::Object(object) => object.values_mut().for_each(clean_strings),
        _ => {}
    }
}

pub(super) fn convert_parse_error(path: &serde_path_to_error::Path, message: &str) -> ApiError {
    let mut segments: Vec<String> = path
        .iter()
        .filter_map(|segment| match segment {
            Segment::Seq { index } => Some(index.to_string()),
            Segment::Map { key } => Some(key.clone()),
            Segment::Enum { .. } | Segment::Unknown => None,
        })
        .collect();
    let missing_field = message
        .strip_prefix("missing field `")
        .and_then(|rest| rest.split('`').next());
    segments.extend(missing_field.map(str::to_owned));
    let is_missing = missing_field.is_some() || message.starts_with("invalid type: null");
    ApiError::invalid_field(
        segments.join("."),
        if is_missing { "required" } else { "invalid" },
    )
}

fn convert_report(report: &garde::Report, json: &Value) -> ApiError {
    let field_errors = report.iter().map(|(path, error)| {
        let (field, value) = resolve_path(&path.to_string(), json);
        let (code, limit) = match parse_message(error.message()) {
            ("too_short", Some(1)) => ("required", None),
            ("too_long", limit) if value.is_array() => ("too_many", limit),
            code_and_limit => code_and_limit,
        };
        FieldError {
            field,
            code: code.to_owned(),
            limit,
        }
    });
    ApiError::InvalidInput(field_errors.collect())
}

/// Converts garde's `events[0].start_time` to `events.0.startTime`, and finds its value in `json`.
fn resolve_path<'a>(garde_path: &str, json: &'a Value) -> (String, &'a Value) {
    let mut names = garde_path
        .split(['.', '[', ']'])
        .filter(|name| !name.is_empty())
        .peekable();
    let mut segments = Vec::new();
    let mut value = json;
    while let Some(name) = names.next() {
        let segment = convert_to_camel_case(name);
        let child = segment
            .parse::<usize>()
            .map_or_else(|_| &value[&segment], |index| &value[index]);
        let is_flattened_struct = value.is_object() && child.is_null() && names.peek().is_some();
        if !is_flattened_struct {
            segments.push(segment);
            value = child;
        }
    }
    (segments.join("."), value)
}

fn convert_to_camel_case(snake_case: &str) -> String {
    let mut words = snake_case.split('_');
    let mut camel_case = words.next().unwrap_or_default().to_owned();
    for word in words {
        let mut characters = word.chars();
        camel_case.extend(characters.next().map(|first| first.to_ascii_uppercase()));
        camel_case.extend(characters);
    }
    camel_case
}

fn parse_message(message: &str) -> (&str, Option<i64>) {
    let (code, limit) = CODES_BY_MESSAGE_PREFIX
        .iter()
        .find_map(|&(prefix, code)| Some((code, message.strip_prefix(prefix)?)))
        .or_else(|| message.split_once(':'))
        .unwrap_or((message, ""));
    if code.contains(' ') {
        ("invalid", None)
    } else {
        (code, limit.parse().ok())
    }
}

#[cfg(test)]
mod tests {
    use serde::Deserialize;
    use serde_json::json;

    use super::*;

    #[derive(Debug, Deserialize, Validate)]
    #[serde(rename_all = "camelCase")]
    struct Order {
        #[garde(length(max = 1), dive)]
        line_items: Vec<LineItem>,
    }

    #[derive(Debug, Deserialize, Validate)]
    struct LineItem {
        #[garde(length(chars, min = 1, max = 3))]
        name: String,
        #[garde(range(min = 1, max = 9))]
        count: Option<i64>,
    }

    fn assert_field_error(line_items: Value, expected: FieldError) {
        let error = parse_json::<Order>(json!({ "lineItems": line_items })).unwrap_err();
        assert_eq!(error.into_body().fields, [expected]);
    }

    #[test]
    fn reports_a_missing_field_as_required() {
        assert_field_error(json!([{}]), FieldError::new("lineItems.0.name", "required"));
    }

    #[test]
    fn reports_blank_text_as_required() {
        assert_field_error(
            json!([{ "name": " \0" }]),
            FieldError::new("lineItems.0.name", "required"),
        );
    }

    #[test]
    fn reports_a_wrong_type_as_invalid() {
        assert_field_error(
            json!([{ "name": 1 }]),
            FieldError::new("lineItems.0.name", "invalid"),
        );
    }

    #[test]
    fn reports_long_text_with_its_limit() {
        let expected = FieldError::new("lineItems.0.name", "too_long").with_limit(3);
        assert_field_error(json!([{ "name": "مہندی" }]), expected);
    }

    #[test]
    fn reports_a_long_array_as_too_many() {
        let expected = FieldError::new("lineItems", "too_many").with_limit(1);
        assert_field_error(json!([{ "name": "a" }, { "name": "b" }]), expected);
    }

    #[test]
    fn reports_a_number_out_of_range_with_its_limit() {
        for (count, code, limit) in [(0, "too_small", 1), (10, "too_large", 9)] {
            let expected = FieldError::new("lineItems.0.count", code).with_limit(limit);
            assert_field_error(json!([{ "name": "a", "count": count }]), expected);
        }
    }
}
