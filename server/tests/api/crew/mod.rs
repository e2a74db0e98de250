mod directory;
mod free_crew;
mod ordering;
mod profile;
mod search;

use serde_json::{Value, json};

use crate::{
    bookings::list_values,
    harness::{ApiClient, TestApp},
};

/// A search from Lahore's Gulberg. A hundredth of a degree of latitude is 1.1 km.
const NEARBY: &str = "cityId=pk-lahore&lat=31.52&lng=74.35";

fn build_profile(name: &str, lat: f64) -> Value {
    json!({
        "role": "freelancer", "name": name, "cityId": "pk-lahore", "roles": ["photographer"],
        "location": { "lat": lat, "lng": 74.35 },
    })
}

async fn create_crew_at(app: &TestApp, name: &str, lat: f64) -> ApiClient {
    app.create_user(build_profile(name, lat)).await
}

async fn search_names(searcher: &ApiClient, query: &str) -> Vec<Value> {
    list_values(&searcher.get_json(&format!("/crew?{query}")).await, "/user/name")
}
