use std::io::Read;

use axum_test::TestResponse;
use flate2::read::GzDecoder;
use serde_json::{Value, json};

use crate::{harness::ApiClient, sync::device::download_records};

/// Has a record of every type. It never changes, because users keep their files for years.
pub const VERSION_1: &str = include_str!("version-1.jsonl");

/// A parsed backup file.
#[derive(Clone)]
pub struct Backup {
    pub header: Value,
    pub records: Vec<Value>,
}

impl Backup {
    pub fn parse(text: &str) -> Self {
        let mut records: Vec<Value> = text
            .lines()
            .map(|line| serde_json::from_str(line).unwrap())
            .collect();
        assert_eq!(records.pop().unwrap()["type"], "end");
        let header = records.remove(0);
        Self { header, records }
    }

    pub async fn download(user: &ApiClient) -> Self {
        let mut text = String::new();
        GzDecoder::new(&download_bytes(user).await[..])
            .read_to_string(&mut text)
            .unwrap();
        Self::parse(&text)
    }

    /// Returns the `data` of the first record of `record_type`.
    pub fn get_row(&mut self, record_type: &str) -> &mut Value {
        &mut self
            .records
            .iter_mut()
            .find(|record| record["type"] == record_type)
            .unwrap()["data"]
    }

    pub fn to_bytes(&self) -> Vec<u8> {
        let trailer = json!({ "type": "end", "data": { "record_count": self.records.len() } });
        let lines = [&self.header].into_iter().chain(&self.records).chain([&trailer]);
        lines.flat_map(|line| format!("{line}\n").into_bytes()).collect()
    }
}

pub async fn download_bytes(user: &ApiClient) -> Vec<u8> {
    let response = user.get("/backup").await;
    response.assert_status_ok();
    response.into_bytes().to_vec()
}

pub async fn upload_backup(user: &ApiClient, bytes: impl Into<Vec<u8>>) -> TestResponse {
    user.post("/restore-files").bytes(bytes.into().into()).await
}

/// `file` is a preview or the undo snapshot.
pub async fn confirm_restore(user: &ApiClient, file: &Value) -> TestResponse {
    let file_id = file["fileId"].as_str().unwrap();
    user.post(&format!("/restore-files/{file_id}/restore")).await
}

pub async fn restore_backup(user: &ApiClient, bytes: impl Into<Vec<u8>>) {
    let preview = upload_backup(user, bytes).await;
    preview.assert_status_ok();
    confirm_restore(user, &preview.json())
        .await
        .assert_status_success();
}

pub async fn list_client_names(user: &ApiClient) -> Vec<String> {
    let clients = download_records(user, "client").await;
    let mut names: Vec<String> = clients
        .iter()
        .map(|client| client["name"].as_str().unwrap().to_owned())
        .collect();
    names.sort();
    names
}
