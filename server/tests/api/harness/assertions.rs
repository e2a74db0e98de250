use axum_test::TestResponse;
use serde_json::Value;

pub trait ResponseExt {
    /// Asserts a refusal with `expected_code`, and returns its body.
    fn assert_error_code(&self, expected_code: &str) -> Value;

    /// Asserts that the refusal reports `expected_code` on `field`.
    fn assert_field_error(&self, field: &str, expected_code: &str);
}

impl ResponseExt for TestResponse {
    #[track_caller]
    fn assert_error_code(&self, expected_code: &str) -> Value {
        self.assert_status_failure();
        let body: Value = self.json();
        assert_eq!(body["code"], expected_code, "response body: {body}");
        body
    }

    #[track_caller]
    fn assert_field_error(&self, field: &str, expected_code: &str) {
        self.assert_status_failure();
        let body: Value = self.json();
        let mut errors = body["fields"].as_array().into_iter().flatten();
        let is_reported = errors.any(|error| error["field"] == field && error["code"] == expected_code);
        assert!(
            is_reported,
            "expected {expected_code} on {field}; response body: {body}"
        );
    }
}
