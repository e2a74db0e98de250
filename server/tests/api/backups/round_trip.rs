use std::collections::HashMap;

use proptest::{collection::vec, prelude::*, strategy::ValueTree, test_runner::TestRunner};
use regex::{Captures, Regex};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::file::{Backup, VERSION_1, download_bytes, restore_backup};
use crate::{
    harness::{ApiClient, TestApp},
    projects::wedding::build_project,
    sync::device::{Device, build_upsert, create_client},
};

const CASE_COUNT: usize = 3;

/// Each client's name, and the amount and note of each of its entries.
type Khata = Vec<(String, Vec<(i64, String)>)>;

fn generate_khatas() -> Vec<Khata> {
    let entry = (1..=1_000_000_000_000_i64, "[a-zاآب-غक-ह😀\"\\\\,\n ]{0,30}");
    let strategy = vec(("[A-Zب-غक-ह'\"]{1,20}", vec(entry, 0..5)), 1..4);
    let mut runner = TestRunner::deterministic();
    (0..CASE_COUNT)
        .map(|_| strategy.new_tree(&mut runner).unwrap().current())
        .collect()
}

/// The studio also gets a project and a record of every other type.
async fn create_studio_with_khata(app: &TestApp, khata: Khata) -> ApiClient {
    let studio = app.create_studio().await;
    restore_backup(&studio, VERSION_1).await;
    let mut project = build_project(Uuid::new_v4(), Uuid::new_v4());
    project["saveAnyway"] = json!(true);
    studio.post_json("/projects", project).await;
    for (name, entries) in khata {
        let client_id = create_client(&studio, &name).await;
        for (amount, note) in entries {
            let entry = json!({
                "clientId": client_id, "type": "charge", "amount": amount, "currency": "PKR",
                "date": "2027-02-01", "dueDate": "2027-04-01", "note": note,
            });
            let operation = build_upsert("ledgerEntry", Uuid::new_v4(), json!({ "entry": entry }));
            Device::new(&studio).apply(operation).await;
        }
    }
    studio
}

/// Returns the sorted rows, with each id replaced by a token that survives the mapping to another account.
/// Images are left out, because they are encoded again.
fn normalize_rows(backup: &Backup) -> Vec<String> {
    let (images, rows): (Vec<&Value>, Vec<&Value>) = backup
        .records
        .iter()
        .partition(|record| record["type"] == "image");
    let mut tokens: HashMap<&str, &str> = images
        .iter()
        .map(|image| {
            (
                image["data"]["id"].as_str().unwrap(),
                image["data"]["purpose"].as_str().unwrap(),
            )
        })
        .collect();
    tokens.insert(backup.header["account_id"].as_str().unwrap(), "owner");
    let id_pattern = Regex::new(r"([0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4})-[0-9a-f]{4}-[0-9a-f]{12}").unwrap();
    let replace_id = |id: &Captures| tokens.get(&id[0]).copied().unwrap_or(&id[1]).to_owned();
    let mut lines: Vec<String> = rows
        .iter()
        .map(|row| id_pattern.replace_all(&row.to_string(), &replace_id).into_owned())
        .collect();
    lines.sort();
    lines
}

#[sqlx::test(migrations = false)]
async fn backup_then_restore_gives_equal_records(pool: PgPool) {
    let app = TestApp::new(pool).await;
    for khata in generate_khatas() {
        let studio = create_studio_with_khata(&app, khata).await;
        let expected = Backup::download(&studio).await.records;
        let bytes = download_bytes(&studio).await;
        create_client(&studio, "Added after the backup").await;

        restore_backup(&studio, bytes).await;

        assert_eq!(Backup::download(&studio).await.records, expected);
    }
}

#[sqlx::test(migrations = false)]
async fn restore_into_a_new_account_gives_equal_records(pool: PgPool) {
    let app = TestApp::new(pool).await;
    for khata in generate_khatas() {
        let studio = create_studio_with_khata(&app, khata).await;
        let new_studio = app.create_studio().await;

        restore_backup(&new_studio, download_bytes(&studio).await).await;

        let (restored, expected) = (
            Backup::download(&new_studio).await,
            Backup::download(&studio).await,
        );
        assert_eq!(normalize_rows(&restored), normalize_rows(&expected));
    }
}
