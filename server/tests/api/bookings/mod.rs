mod clashes;
mod manual;
mod shared;

use serde_json::{Value, json};
use uuid::Uuid;

use crate::{harness::ApiClient, sync::device::download_records};

pub fn build_event(date: &str, start_time: &str, end_time: &str) -> Value {
    json!({ "name": "Mehndi", "date": date, "startTime": start_time, "endTime": end_time, "venue": "Garden Hall" })
}

pub fn build_booking(event: Value) -> Value {
    json!({ "title": "Hira & Omar", "event": event, "fee": null, "note": "", "saveAnyway": false })
}

pub fn build_booking_path() -> String {
    format!("/bookings/{}", Uuid::new_v4())
}

/// Adds a manual booking and returns its path.
pub async fn add_booking(owner: &ApiClient, event: Value) -> String {
    let path = build_booking_path();
    owner.put_json(&path, build_booking(event)).await;
    path
}

/// Returns the user's synced bookings, earliest first.
pub async fn list_bookings(user: &ApiClient) -> Vec<Value> {
    let mut bookings = download_records(user, "booking").await;
    bookings.sort_by_key(|booking| booking["startsAt"].to_string());
    bookings
}

pub async fn list_notification_kinds(user: &ApiClient) -> Vec<Value> {
    list_values(&user.get_json("/notifications").await, "/kind")
}

/// Returns the value at the JSON `pointer` of each item of `page`.
pub fn list_values(page: &Value, pointer: &str) -> Vec<Value> {
    let items = page["items"].as_array().unwrap();
    items
        .iter()
        .map(|item| item.pointer(pointer).unwrap().clone())
        .collect()
}
