//! Builds openapi.json from the handlers' annotations and applies the conventions that all share.

use std::collections::BTreeSet;

use serde_json::{Value, json};
use utoipa::OpenApi;

use crate::{error::ErrorBody, features};

const SCHEMA_REFERENCE_PREFIX: &str = "#/components/schemas/";
/// The only response schemas that omit absent fields.
const ERROR_SCHEMA_NAMES: [&str; 2] = ["ErrorBody", "FieldError"];

#[derive(OpenApi)]
#[openapi(
    info(title = "Lamha", description = "The API of the Lamha app."),
    components(schemas(ErrorBody))
)]
struct BaseDocument;

pub fn build_document() -> serde_json::Result<Value> {
    let document = BaseDocument::openapi().merge_from(features::router().into_openapi());
    let mut document = serde_json::to_value(document)?;
    document["info"]
        .as_object_mut()
        .map(|info| info.remove("license"));

    let schemas = document["components"]["schemas"].clone();
    let mut request_names = BTreeSet::new();
    let mut response_names = BTreeSet::new();
    for operation in list_children(&mut document["paths"]).flat_map(list_children) {
        let Some(operation) = operation.as_object_mut() else {
            continue;
        };
        // Handler names are unique only within a feature, and the app addresses routes by path.
        operation.remove("operationId");
        if let Some(request_body) = operation.get("requestBody") {
            collect_schema_names(request_body, &schemas, &mut request_names);
        }
        let responses = operation.entry("responses").or_insert(json!({}));
        collect_schema_names(responses, &schemas, &mut response_names);
        require_all_properties(responses);
        responses["default"] = json!({
            "description": "A refusal or a failure.",
            "content": { "application/json": {
                "schema": { "$ref": format!("{SCHEMA_REFERENCE_PREFIX}ErrorBody") }
            } }
        });
    }

    for (name, schema) in document["components"]["schemas"]
        .as_object_mut()
        .into_iter()
        .flatten()
    {
        let is_request_only = request_names.contains(name) && !response_names.contains(name);
        if !is_request_only && !ERROR_SCHEMA_NAMES.contains(&name.as_str()) {
            require_all_properties(schema);
        }
    }
    document.sort_all_objects();
    Ok(document)
}

fn list_children(value: &mut Value) -> Box<dyn Iterator<Item = &mut Value> + '_> {
    match value {
        Value::Object(object) => Box::new(object.values_mut()),
        Value::Array(array) => Box::new(array.iter_mut()),
        _ => Box::new(std::iter::empty()),
    }
}

/// Adds to `names` every schema that `value` refers to, directly or through other schemas.
fn collect_schema_names(value: &Value, schemas: &Value, names: &mut BTreeSet<String>) {
    let children: Vec<&Value> = match value {
        Value::Object(object) => object.values().collect(),
        Value::Array(array) => array.iter().collect(),
        Value::String(text) => match text.strip_prefix(SCHEMA_REFERENCE_PREFIX) {
            Some(name) if names.insert(name.to_owned()) => vec![&schemas[name]],
            _ => return,
        },
        _ => return,
    };
    for child in children {
        collect_schema_names(child, schemas, names);
    }
}

/// A response serialises `None` as null, so each of its properties is always present.
fn require_all_properties(schema: &mut Value) {
    if let Some(properties) = schema.get("properties").and_then(Value::as_object) {
        let names: BTreeSet<String> = properties.keys().cloned().collect();
        schema["required"] = json!(names);
    }
    list_children(schema).for_each(require_all_properties);
}
