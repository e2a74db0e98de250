use chrono::TimeDelta;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{
    Demo,
    bookings::{DemoEvent, build_event},
    users::*,
};
use crate::support::client::ApiClient;

struct DemoProject {
    owner: DemoUser,
    title: &'static str,
    /// A client from the Khata seed.
    client_name: &'static str,
    status: &'static str,
    age_in_days: i64,
    events: &'static [DemoEvent],
    /// The index of the event, the person, the role and the fee.
    linked_crew: &'static [(usize, DemoUser, &'static str, i64)],
}

const NEEDED_ROLES: [&str; 4] = ["photographer", "photographer", "cinematographer", "event_crew"];

#[rustfmt::skip]
const PROJECTS: [DemoProject; 6] = [
    DemoProject {
        owner: LAHORE_STUDIO, title: "Hira & Omar", client_name: "Omar Siddiqui", status: "shooting", age_in_days: 24,
        events: &[
            ("Mayun", -1, "18:00", "21:00", "Bride’s home"),
            ("Mehndi", 9, "20:00", "02:00", "Garden Hall"),
            ("Baraat", 10, "19:00", "23:00", "Royal Marquee"),
            ("Walima", 12, "13:00", "17:00", "Lake Club"),
        ],
        linked_crew: &[
            (0, LAHORE_PHOTOGRAPHER, "photographer", 12_000),
            (1, LAHORE_PHOTOGRAPHER, "photographer", 18_000),
            (1, LAHORE_FREELANCER, "photographer", 18_000),
            (1, LAHORE_CINEMATOGRAPHER, "cinematographer", 22_000),
            (2, LAHORE_PHOTOGRAPHER, "photographer", 18_000),
            (2, LAHORE_FREELANCER, "photographer", 18_000),
            (2, LAHORE_CINEMATOGRAPHER, "cinematographer", 22_000),
            (3, LAHORE_PHOTOGRAPHER, "photographer", 15_000),
        ],
    },
    DemoProject {
        owner: LAHORE_STUDIO, title: "Zara & Ali", client_name: "Zara Sheikh", status: "editing", age_in_days: 70,
        events: &[("Nikah", -38, "14:00", "17:00", "Badshahi Mosque"), ("Walima", -36, "19:00", "23:00", "Falettis")],
        linked_crew: &[],
    },
    DemoProject {
        owner: LAHORE_STUDIO, title: "Mariam & Hamid", client_name: "Mariam Farooq", status: "planning", age_in_days: 5,
        events: &[("Mehndi", 84, "20:00", "01:00", ""), ("Baraat", 85, "19:00", "23:00", "")],
        linked_crew: &[],
    },
    DemoProject {
        owner: LAHORE_STUDIO, title: "Sadia & Kamran", client_name: "Dr. Kamran Rauf", status: "delivered", age_in_days: 140,
        events: &[("Baraat", -122, "19:00", "23:00", "Garrison Club"), ("Walima", -120, "19:00", "23:00", "Avari")],
        linked_crew: &[],
    },
    DemoProject {
        owner: JAIPUR_STUDIO, title: "रिया और कबीर", client_name: "रिया माथुर", status: "planning", age_in_days: 39,
        events: &[
            ("संगीत", 12, "19:00", "00:00", "हवेली लॉन, सी-स्कीम"),
            ("शादी", 13, "18:00", "04:00", "आमेर बाग़"),
            ("रिसेप्शन", 14, "19:00", "23:00", "आमेर बाग़"),
        ],
        linked_crew: &[
            (0, JAIPUR_FREELANCER, "cinematographer", 14_000),
            (1, JAIPUR_FREELANCER, "cinematographer", 18_000),
            (1, JAIPUR_PHOTOGRAPHER, "photographer", 16_000),
        ],
    },
    DemoProject {
        owner: JAIPUR_STUDIO, title: "Naina & Aditya", client_name: "Aditya Shekhawat", status: "editing", age_in_days: 95,
        events: &[("Haldi", -64, "10:00", "13:00", "Samode"), ("Wedding", -63, "18:00", "04:00", "Samode")],
        linked_crew: &[],
    },
];

pub fn build_event_id(project_title: &str, event_index: usize) -> Uuid {
    Demo::build_id(&format!("project-event-{project_title}-{event_index}"))
}

pub async fn seed(demo: &Demo) {
    for project in &PROJECTS {
        demo.rewind_clock(TimeDelta::days(project.age_in_days));
        let owner = demo.sign_in(project.owner).await;
        create_project(demo, &owner, project).await;
        for index in 0..project.events.len() {
            fill_call_sheet(&owner, project, index).await;
        }
        book_linked_crew(demo, &owner, project).await;
    }
}

async fn create_project(demo: &Demo, owner: &ApiClient, project: &DemoProject) {
    let id = Demo::build_id(&format!("project-{}", project.title));
    // The Khata seed runs before any project exists, so its entries are linked here.
    let client_id: Uuid = sqlx::query_scalar(
        "UPDATE ledger_entries SET project_id = $1
         WHERE client_id = (SELECT id FROM clients WHERE owner_id = $2 AND name = $3) RETURNING client_id",
    )
    .bind(id)
    .bind(owner.id)
    .bind(project.client_name)
    .fetch_one(&demo.state.pool)
    .await
    .unwrap();

    let events: Vec<Value> = (project.events.iter().enumerate())
        .map(|(index, event)| {
            let id = build_event_id(project.title, index);
            json!({ "id": id, "event": build_event(demo, *event), "neededRoles": NEEDED_ROLES })
        })
        .collect();
    let mut body = json!({
        "id": id,
        "title": project.title,
        "clientId": client_id,
        "events": events,
        "deliverables": ["photos", "teaser", "film", "album"],
        "saveAnyway": true,
    });
    owner.post_json("/projects", body.clone()).await;
    body["status"] = json!(project.status);
    body["notes"] = json!("");
    owner.put_json(&format!("/projects/{id}"), body).await;
}

async fn fill_call_sheet(owner: &ApiClient, project: &DemoProject, event_index: usize) {
    let path = format!("/call-sheets/{}", build_event_id(project.title, event_index));
    let (contact_name, phone, assistant_name) = if project.owner.city_id == LAHORE {
        ("Saad Siddiqui", "+923005550111", "Chacha Rafiq")
    } else {
        ("Nitin Mathur", "+919829055511", "Gopal Singh")
    };
    let call_sheet = json!({
        "notes": "Reach an hour early for the decor. Park at the side gate. Dress code: black.",
        "contacts": [{ "name": contact_name, "relation": "Groom’s brother", "phone": phone }],
    });
    owner.put_json(&path, call_sheet).await;
    let assistant = json!({ "name": assistant_name, "role": "event_crew", "fee": 4000 });
    owner
        .put_json(&format!("{path}/crew/{}", Uuid::new_v4()), assistant)
        .await;
}

async fn book_linked_crew(demo: &Demo, owner: &ApiClient, project: &DemoProject) {
    for &(event_index, user, role, fee) in project.linked_crew {
        let (id, crew) = (Uuid::new_v4(), demo.sign_in(user).await);
        let request = json!({
            "id": id,
            "recipientId": crew.id,
            "projectEventId": build_event_id(project.title, event_index),
            "event": build_event(demo, project.events[event_index]),
            "role": role,
            "fee": fee,
        });
        owner.post_json("/hire-requests", request).await;
        let path = format!("/hire-requests/{id}/accept");
        crew.post_json(&path, json!({ "saveAnyway": true })).await;
    }
}
