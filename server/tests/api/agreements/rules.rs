use lamha_server::features::agreements::rules::{
    fill_placeholders, list_unfilled_placeholders, split_clauses,
};
use serde_json::json;

use crate::harness::run_vectors;

#[test]
fn matches_agreement_placeholders_vectors() {
    run_vectors("agreement-placeholders.json", |case| {
        let template = case["template"].as_str().unwrap();
        let values = serde_json::from_value(case["values"].clone()).unwrap();
        json!({ "body": fill_placeholders(template, &values), "unfilled": list_unfilled_placeholders(template, &values) })
    });
}

#[test]
fn matches_agreement_clauses_vectors() {
    run_vectors("agreement-clauses.json", |case| {
        let clauses = split_clauses(case["body"].as_str().unwrap()).into_iter();
        clauses
            .map(|clause| json!({ "heading": clause.heading, "text": clause.text }))
            .collect()
    });
}
