use chrono::TimeDelta;
use serde_json::json;

use super::{
    Demo,
    users::{DemoUser, JAIPUR_STUDIO, LAHORE_STUDIO},
};
use crate::support::device::download_records;

/// The owner, the project, how many days ago, and its deliverables' statuses by due date.
#[rustfmt::skip]
const STATUSES: [(DemoUser, &str, i64, [&str; 4]); 3] = [
    (LAHORE_STUDIO, "Zara & Ali", 2, ["review", "in_progress", "pending", "pending"]),
    (LAHORE_STUDIO, "Sadia & Kamran", 25, ["handed_over"; 4]),
    (JAIPUR_STUDIO, "Naina & Aditya", 30, ["handed_over", "review", "in_progress", "pending"]),
];

pub async fn seed(demo: &Demo) {
    for (user, project_title, age_in_days, statuses) in STATUSES {
        demo.rewind_clock(TimeDelta::days(age_in_days));
        let owner = demo.sign_in(user).await;
        let project_id = json!(Demo::build_id(&format!("project-{project_title}")));
        let mut deliverables = download_records(&owner, "deliverable").await;
        deliverables.retain(|deliverable| deliverable["projectId"] == project_id);
        deliverables.sort_by_key(|deliverable| deliverable["dueDate"].to_string());
        for (mut deliverable, status) in deliverables.into_iter().zip(statuses) {
            deliverable["status"] = json!(status);
            let path = format!("/deliverables/{}", deliverable["id"].as_str().unwrap());
            owner.put_json(&path, deliverable).await;
        }
    }
}
