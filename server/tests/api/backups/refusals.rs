use std::io::Write;

use flate2::{Compression, write::GzEncoder};
use lamha_server::limits::MAX_BACKUP_BYTES;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::file::{Backup, VERSION_1, download_bytes, list_client_names, upload_backup};
use crate::{
    harness::{ApiClient, ResponseExt, TestApp},
    sync::device::create_client,
};

const CLIENT_NAMES: [&str; 3] = ["Hira", "Omar", "Zara"];

async fn create_studio_with_clients(pool: PgPool) -> ApiClient {
    let studio = TestApp::new(pool).await.create_studio().await;
    for name in CLIENT_NAMES {
        create_client(&studio, name).await;
    }
    studio
}

/// Also asserts that the three clients are unchanged. Returns the error's body.
async fn assert_refused(studio: &ApiClient, bytes: impl Into<Vec<u8>>, expected_code: &str) -> Value {
    let response = upload_backup(studio, bytes).await;
    response.assert_error_code(expected_code);
    assert_eq!(list_client_names(studio).await, CLIENT_NAMES);
    response.json()
}

#[sqlx::test(migrations = false)]
async fn refuses_a_truncated_file(pool: PgPool) {
    let studio = create_studio_with_clients(pool).await;
    let bytes = download_bytes(&studio).await;

    for length in [20, bytes.len() / 2, bytes.len() - 1] {
        assert_refused(&studio, &bytes[..length], "backup_incomplete").await;
    }
}

#[sqlx::test(migrations = false)]
async fn refuses_a_file_with_a_missing_line(pool: PgPool) {
    let studio = create_studio_with_clients(pool).await;

    for record_type in ["package", "end"] {
        let prefix = format!(r#"{{"type":"{record_type}""#);
        let text: String = VERSION_1
            .split_inclusive('\n')
            .filter(|line| !line.starts_with(&prefix))
            .collect();
        assert_refused(&studio, text, "backup_incomplete").await;
    }
}

#[sqlx::test(migrations = false)]
async fn refuses_a_foreign_file(pool: PgPool) {
    let studio = create_studio_with_clients(pool).await;

    for text in ["", "name,phone\nOmar,0300\n", r#"{"format":"other","version":1}"#] {
        assert_refused(&studio, text, "backup_unrecognized").await;
    }
}

#[sqlx::test(migrations = false)]
async fn refuses_a_newer_version(pool: PgPool) {
    let studio = create_studio_with_clients(pool).await;

    assert_refused(
        &studio,
        r#"{"format":"lamha-backup","version":2}"#,
        "backup_too_new",
    )
    .await;
}

#[sqlx::test(migrations = false)]
async fn refuses_an_oversized_file(pool: PgPool) {
    let studio = create_studio_with_clients(pool).await;

    assert_refused(&studio, vec![0; MAX_BACKUP_BYTES + 1], "backup_too_large").await;
}

#[sqlx::test(migrations = false)]
async fn refuses_a_file_that_expands_past_the_limit(pool: PgPool) {
    let studio = create_studio_with_clients(pool).await;
    let blank_line = format!("{}\n", " ".repeat(1024 * 1024));
    let mut encoder = GzEncoder::new(Vec::new(), Compression::fast());
    let mut compress_line = || {
        encoder.write_all(blank_line.as_bytes()).unwrap();
        encoder.flush().unwrap();
        std::mem::take(encoder.get_mut())
    };
    // A flushed block ends at a byte boundary, so it can be repeated without compressing it again.
    let bytes = [
        compress_line(),
        compress_line().repeat(MAX_BACKUP_BYTES / blank_line.len() + 1),
    ]
    .concat();

    assert_refused(&studio, bytes, "backup_too_large").await;
}

#[sqlx::test(migrations = false)]
async fn names_the_line_and_field_of_an_invalid_record(pool: PgPool) {
    let studio = create_studio_with_clients(pool).await;
    let mut backup = Backup::parse(VERSION_1);
    backup.get_row("client")["name"] = json!(" ");

    let error = assert_refused(&studio, backup.to_bytes(), "backup_invalid_record").await;

    let expected = json!({ "lineNumber": 6, "fields": [{ "field": "name", "code": "required" }] });
    assert_eq!(error["details"], expected);
}

#[sqlx::test(migrations = false)]
async fn refuses_rows_that_the_api_would_refuse(pool: PgPool) {
    let studio = create_studio_with_clients(pool).await;

    for (record_type, field, value) in [
        ("ledger_entry", "currency", json!("XYZ")),
        ("booking", "time_zone", json!("Mars/Olympus")),
        ("project_event", "contacts", json!([{ "name": "Sana" }])),
        ("quotation", "discount", json!(999_999)),
        ("agreement", "body", json!("The fee is nothing.")),
        ("image", "base64", json!("bm90IGFuIGltYWdl")),
        ("image", "purpose", json!("verification")),
    ] {
        let mut backup = Backup::parse(VERSION_1);
        backup.get_row(record_type)[field] = value;
        assert_refused(&studio, backup.to_bytes(), "backup_invalid_record").await;
    }
}

#[sqlx::test(migrations = false)]
async fn refuses_a_duplicate_record(pool: PgPool) {
    let studio = create_studio_with_clients(pool).await;
    let mut backup = Backup::parse(VERSION_1);
    backup.records.push(backup.records.last().unwrap().clone());

    assert_refused(&studio, backup.to_bytes(), "backup_inconsistent").await;
}
