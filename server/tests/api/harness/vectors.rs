use std::path::Path;

use serde_json::Value;

/// Runs each case of test-vectors/`file_name` and compares the result with its `expected` field.
#[track_caller]
pub fn run_vectors(file_name: &str, compute_actual: impl Fn(&Value) -> Value) {
    let path = Path::new(env!("CARGO_MANIFEST_DIR"))
        .join("../test-vectors")
        .join(file_name);
    let cases: Vec<Value> = serde_json::from_slice(&std::fs::read(path).unwrap()).unwrap();
    assert!(!cases.is_empty(), "{file_name} has no cases");

    let failures: Vec<String> = cases
        .iter()
        .filter_map(|case| {
            let actual = compute_actual(case);
            (actual != case["expected"]).then(|| format!("{case} gave {actual}"))
        })
        .collect();
    assert!(
        failures.is_empty(),
        "{} of {} cases failed:\n{}",
        failures.len(),
        cases.len(),
        failures.join("\n")
    );
}
