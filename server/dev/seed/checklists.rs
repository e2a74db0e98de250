use chrono::TimeDelta;
use serde_json::json;
use uuid::Uuid;

use super::{
    Demo,
    projects::build_event_id,
    users::{DemoUser, JAIPUR_STUDIO, LAHORE_PHOTOGRAPHER, LAHORE_STUDIO},
};
use crate::support::device::{Device, build_upsert};

/// Who ticks, the project, its event's index, the number of items and how many days ago.
const TICKS: [(DemoUser, &str, usize, i64, i64); 8] = [
    (LAHORE_PHOTOGRAPHER, "Hira & Omar", 0, 7, 1),
    (LAHORE_STUDIO, "Hira & Omar", 1, 2, 0),
    (LAHORE_STUDIO, "Zara & Ali", 0, 20, 38),
    (LAHORE_STUDIO, "Zara & Ali", 1, 20, 36),
    (LAHORE_STUDIO, "Sadia & Kamran", 0, 20, 122),
    (LAHORE_STUDIO, "Sadia & Kamran", 1, 20, 120),
    (JAIPUR_STUDIO, "Naina & Aditya", 0, 20, 64),
    (JAIPUR_STUDIO, "Naina & Aditya", 1, 20, 63),
];

pub async fn seed(demo: &Demo) {
    for (user, project_title, event_index, item_count, age_in_days) in TICKS {
        let item_ids: Vec<Uuid> = sqlx::query_scalar(
            "SELECT item.id FROM checklist_items item JOIN checklists checklist ON checklist.id = checklist_id
             WHERE event_id = $1 ORDER BY position LIMIT $2",
        )
        .bind(build_event_id(project_title, event_index))
        .bind(item_count)
        .fetch_all(&demo.state.pool)
        .await
        .unwrap();
        let ticks: Vec<_> = (item_ids.into_iter())
            .map(|id| build_upsert("checklistItem", id, json!({ "isDone": true })))
            .collect();
        demo.rewind_clock(TimeDelta::days(age_in_days));
        Device::new(&demo.sign_in(user).await).push(&ticks).await;
    }
}
