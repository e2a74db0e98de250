use serde_json::{Value, json};
use uuid::Uuid;

use super::client::ApiClient;

/// Later than any clock, so the server clamps it to its own time.
const FAR_FUTURE: &str = "2999-01-01T00:00:00Z";

/// One phone's side of `POST /sync`: it remembers its epoch and cursor.
pub struct Device {
    api: ApiClient,
    epoch: Value,
    cursor: Value,
}

impl Device {
    pub fn new(api: &ApiClient) -> Self {
        Self {
            api: api.clone(),
            epoch: Value::Null,
            cursor: json!(0),
        }
    }

    /// Pushes `operations` and returns the response, with the first page of changes.
    pub async fn push(&mut self, operations: &[Value]) -> Value {
        let request = json!({ "epoch": self.epoch, "cursor": self.cursor, "operations": operations });
        let response = self.api.post_json("/sync", request).await;
        self.epoch = response["epoch"].clone();
        self.cursor = response["cursor"].clone();
        response
    }

    /// Pushes one operation and returns its outcome: `status`, and `rejection` if it was rejected.
    pub async fn push_one(&mut self, operation: Value) -> Value {
        self.push(&[operation]).await["results"][0]["outcome"].take()
    }

    /// Pushes one operation and asserts that it was applied.
    pub async fn apply(&mut self, operation: Value) {
        assert_eq!(self.push_one(operation).await, json!({ "status": "applied" }));
    }

    /// Returns the response, with the changes since this device's last request.
    pub async fn pull(&mut self) -> Value {
        self.push(&[]).await
    }
}

/// Returns the records of `entity` that a new device of `user` downloads in its first page.
pub async fn download_records(user: &ApiClient, entity: &str) -> Vec<Value> {
    serde_json::from_value(Device::new(user).pull().await["records"][entity].take()).unwrap()
}

/// Builds an operation made at the server's current time. Set `updatedAt` for another time.
pub fn build_upsert(entity: &str, record_id: Uuid, payload: Value) -> Value {
    json!({
        "id": Uuid::new_v4(),
        "entity": entity,
        "recordId": record_id,
        "op": "upsert",
        "payload": payload,
        "updatedAt": FAR_FUTURE,
    })
}

pub fn build_delete(entity: &str, record_id: Uuid) -> Value {
    let mut operation = build_upsert(entity, record_id, Value::Null);
    operation["op"] = json!("delete");
    operation
}

pub fn build_client_upsert(client_id: Uuid, name: &str) -> Value {
    build_upsert(
        "client",
        client_id,
        json!({ "kind": "client", "name": name, "notes": "", "isArchived": false }),
    )
}

/// Creates a Khata client and returns its id.
pub async fn create_client(owner: &ApiClient, name: &str) -> Uuid {
    let client_id = Uuid::new_v4();
    Device::new(owner)
        .apply(build_client_upsert(client_id, name))
        .await;
    client_id
}
