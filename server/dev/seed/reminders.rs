use serde_json::json;

use super::{
    Demo,
    users::{DemoUser, JAIPUR_STUDIO, LAHORE_FREELANCER, LAHORE_STUDIO},
};

/// The owner, the text and the days from today. Other features' seeds make the automatic reminders.
const MANUAL_REMINDERS: [(DemoUser, &str, i64); 3] = [
    (LAHORE_STUDIO, "Collect the album proofs from the press", 2),
    (LAHORE_FREELANCER, "Get the 70-200 serviced", 3),
    (JAIPUR_STUDIO, "Apply for the drone permit at Amer", 2),
];

pub async fn seed(demo: &Demo) {
    for (owner, text, day_offset) in MANUAL_REMINDERS {
        let fire_at = format!("{}T11:00:00Z", demo.get_date(day_offset));
        let path = format!("/reminders/{}", Demo::build_id(text));
        let body = json!({ "text": text, "fireAt": fire_at });
        demo.sign_in(owner).await.put_json(&path, body).await;
    }
}
