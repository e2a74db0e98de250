use lamha_server::features::chat::safety::find_flag_reason;
use proptest::prelude::*;
use serde_json::{Value, json};

use crate::harness::run_vectors;

fn classify_case(case: &Value) -> Value {
    find_flag_reason(case["text"].as_str().unwrap()).map_or(json!("none"), |reason| json!(reason))
}

#[test]
fn matches_safety_messages_vectors() {
    run_vectors("safety-messages.json", classify_case);
}

#[test]
fn matches_safety_messages_tuning_vectors() {
    run_vectors("safety-messages-tuning.json", classify_case);
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: prop::test_runner::RngSeed::Fixed(1), ..ProptestConfig::default() })]

    #[test]
    fn flags_otp_within_any_text(before in ".{0,40}", after in ".{0,40}") {
        let text = format!("{before} OTP {after}");
        prop_assert!(find_flag_reason(&text).is_some());
    }
}
