use chrono::TimeDelta;
use lamha_server::domain::CrewRole::{self, *};
use serde_json::{Value, json};

use super::{
    Demo,
    bookings::{DemoEvent, build_event},
    users::*,
};

struct DemoJob {
    studio: DemoUser,
    title: &'static str,
    description: &'static str,
    pay: i64,
    age_hours: i64,
    events: &'static [DemoEvent],
    roles: &'static [(CrewRole, i32)],
    /// The applicant, their role, their note, and whether the studio has accepted.
    applications: &'static [(DemoUser, CrewRole, &'static str, bool)],
}

#[rustfmt::skip]
const JOBS: [DemoJob; 9] = [
    DemoJob {
        studio: LAHORE_STUDIO, title: "Three-day wedding, DHA", pay: 18_000, age_hours: 5,
        description: "About 400 guests. We need candid coverage beside our lead team. Bring two bodies and a flash; we provide lights, transport from Gulberg and dinner.",
        events: &[
            ("Mehndi", 24, "20:00", "01:00", "Garden Hall, DHA Phase 5"),
            ("Baraat", 25, "19:00", "22:00", "Royal Marquee"),
            ("Walima", 27, "13:00", "17:00", "Lake City Club"),
        ],
        roles: &[(Photographer, 2), (DroneOperator, 1)],
        applications: &[
            (LAHORE_PHOTOGRAPHER, Photographer, "Free on all three days. I can cover the ladies' side too.", false),
            (LAHORE_ASSISTANT, Photographer, "دو سیزن سے سیکنڈ شوٹر ہوں۔ اپنا کیمرہ اور لینز ساتھ لاؤں گا۔", false),
            (LAHORE_DRONE_OPERATOR, DroneOperator, "Registered drone and four batteries.", true),
        ],
    },
    DemoJob {
        studio: LAHORE_SECOND_STUDIO, title: "Nikah at Badshahi Mosque", pay: 25_000, age_hours: 9,
        description: "A small family nikah in the courtyard, then portraits at Hazuri Bagh. Natural light only; the permit is arranged.",
        events: &[("Nikah", 20, "16:00", "19:00", "Badshahi Mosque")],
        roles: &[(Cinematographer, 1)],
        applications: &[(LAHORE_FREELANCER, Cinematographer, "I filmed two nikahs there last winter.", false)],
    },
    DemoJob {
        studio: LAHORE_THIRD_STUDIO, title: "Walima, Gulberg", pay: 15_000, age_hours: 2,
        description: "Stage and family groups, and a three-minute same-day edit for the screen after dinner.",
        events: &[("Walima", 32, "19:00", "22:00", "Mughal-e-Azam Banquet")],
        roles: &[(Photographer, 1), (VideoEditor, 1)],
        applications: &[],
    },
    DemoJob {
        studio: LAHORE_SECOND_STUDIO, title: "Farmhouse mayun and dholki", pay: 12_000, age_hours: 30,
        description: "Two relaxed evenings with close family. Cards are handed over the same night, and payment follows within a week.",
        events: &[("Dholki", 13, "19:00", "23:00", "Bedian Road"), ("Mayun", 14, "17:00", "21:00", "Bedian Road")],
        roles: &[(Videographer, 1), (EventCrew, 2)],
        applications: &[],
    },
    DemoJob {
        studio: LAHORE_STUDIO, title: "Sadia & Haris", pay: 22_000, age_hours: 96,
        description: "Second shooter and a gimbal operator for the baraat and rukhsati.",
        events: &[("Baraat", 11, "19:00", "22:30", "Pearl Continental")],
        roles: &[(Photographer, 1), (Cinematographer, 1)],
        applications: &[(LAHORE_FREELANCER, Photographer, "", true), (LAHORE_CINEMATOGRAPHER, Cinematographer, "", true)],
    },
    DemoJob {
        studio: JAIPUR_STUDIO, title: "Palace wedding, Amer", pay: 14_000, age_hours: 4,
        description: "A destination wedding with 250 guests. Stay and meals are at the venue. The pheras run past midnight.",
        events: &[
            ("Haldi", 22, "10:00", "13:00", "Poolside lawn"),
            ("Sangeet", 22, "19:00", "23:30", "Durbar Hall"),
            ("Wedding", 23, "18:00", "03:00", "Amer Bagh"),
        ],
        roles: &[(Photographer, 2), (Cinematographer, 1), (DroneOperator, 1)],
        applications: &[
            (JAIPUR_PHOTOGRAPHER, Photographer, "तीनों फ़ंक्शन के लिए फ़्री हूँ। दो बॉडी और अपनी लाइट लाऊँगा।", false),
            (JAIPUR_DRONE_OPERATOR, DroneOperator, "I have flown at this venue before.", false),
            (JAIPUR_CINEMATOGRAPHER, Cinematographer, "", true),
        ],
    },
    DemoJob {
        studio: JAIPUR_SECOND_STUDIO, title: "Sunrise pre-wedding shoot", pay: 9_000, age_hours: 7,
        description: "Patrika Gate at dawn, then Jal Mahal. Three outfit changes.",
        events: &[("Pre-wedding", 15, "05:30", "11:00", "Patrika Gate")],
        roles: &[(Photographer, 1), (EventCrew, 1)],
        applications: &[(JAIPUR_FREELANCER, Photographer, "I know the morning light there well.", false)],
    },
    DemoJob {
        studio: JAIPUR_THIRD_STUDIO, title: "मानसरोवर में रिसेप्शन", pay: 7_500, age_hours: 26,
        description: "स्टेज की ट्रेडिशनल वीडियो कवरेज चाहिए। लगभग 800 मेहमान होंगे। पेमेंट उसी रात UPI से।",
        events: &[("रिसेप्शन", 30, "19:00", "23:00", "मानसरोवर")],
        roles: &[(Videographer, 2)],
        applications: &[],
    },
    DemoJob {
        studio: JAIPUR_STUDIO, title: "Simran & Raghav", pay: 15_000, age_hours: 120,
        description: "Candid coverage of the bride's side.",
        events: &[("Mehndi", 10, "15:00", "20:00", "Diggi Palace")],
        roles: &[(Photographer, 1)],
        applications: &[(JAIPUR_FREELANCER, Photographer, "", true)],
    },
];

pub async fn seed(demo: &Demo) {
    for job in &JOBS {
        let path = format!("/jobs/{}", Demo::build_id(&format!("job-{}", job.title)));
        let studio = demo.sign_in(job.studio).await;
        demo.rewind_clock(TimeDelta::hours(job.age_hours));
        studio.put_json(&path, build_job(demo, job)).await;

        for &(applicant, role, note, is_accepted) in job.applications {
            demo.fakes.clock.advance(TimeDelta::minutes(25));
            let id = Demo::build_id(&format!("application-{}-{}", job.title, applicant.key));
            let package_id =
                (!note.is_empty()).then(|| Demo::build_id(&format!("{}-package-0", applicant.key)));
            let body = json!({ "id": id, "role": role, "note": note, "packageId": package_id });
            demo.sign_in(applicant)
                .await
                .post_json(&format!("{path}/applications"), body)
                .await;
            if is_accepted {
                studio
                    .post_json(
                        &format!("/applications/{id}/accept"),
                        json!({ "saveAnyway": true }),
                    )
                    .await;
            }
        }
    }
}

fn build_job(demo: &Demo, job: &DemoJob) -> Value {
    let events = job
        .events
        .iter()
        .map(|&event| json!({ "event": build_event(demo, event) }));
    let roles = job
        .roles
        .iter()
        .map(|(role, headcount)| json!({ "role": role, "headcount": headcount }));
    json!({
        "title": job.title,
        "description": job.description,
        "cityId": job.studio.city_id,
        "pay": job.pay,
        "events": Value::from_iter(events),
        "roles": Value::from_iter(roles),
        "saveAnyway": false,
    })
}
