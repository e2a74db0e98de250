mod listings;
mod photos;
mod reviews;
mod search;

use axum_test::TestResponse;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::harness::{ApiClient, get_id};

/// Saves a lens for sale in Lahore, with the fields of `overrides` replaced.
async fn save_listing(seller: &ApiClient, id: Uuid, overrides: Value) -> TestResponse {
    let mut input = json!({
        "kind": "sale", "category": "lens", "title": "50 mm lens", "description": "", "condition": "good",
        "price": 48_000, "cityId": "pk-lahore", "photoIds": [],
    });
    for (field, value) in overrides.as_object().unwrap() {
        input[field] = value.clone();
    }
    seller.put(&format!("/listings/{id}")).json(&input).await
}

async fn create_listing(seller: &ApiClient, overrides: Value) -> Uuid {
    get_id(&save_listing(seller, Uuid::now_v7(), overrides).await.json())
}

async fn set_status(user: &ApiClient, id: Uuid, status: &str) -> TestResponse {
    user.put(&format!("/listings/{id}/status"))
        .json(&json!({ "status": status }))
        .await
}

/// Returns the titles on the first page of sales in Lahore. `parameters` extends the query string.
async fn list_titles(user: &ApiClient, parameters: &str) -> Vec<String> {
    let page = user
        .get_json(&format!("/listings?kind=sale&cityId=pk-lahore&{parameters}"))
        .await;
    let listings = page["items"].as_array().unwrap();
    listings
        .iter()
        .map(|listing| listing["title"].as_str().unwrap().to_owned())
        .collect()
}
