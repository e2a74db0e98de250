use chrono::TimeDelta;
use lamha_server::{
    domain::{CrewRole, cities},
    features::{media::types::MediaPurpose, profiles::types::ProfileRole},
};
use serde_json::{Value, json};

use super::{
    Demo,
    users::{
        DEMO_USERS, DemoUser, JAIPUR_FREELANCER, JAIPUR_STUDIO, LAHORE, LAHORE_FREELANCER, LAHORE_STUDIO,
    },
};
use crate::support::client::ApiClient;

const LOGO_COUNT: usize = 4;
const PORTFOLIO_SIZE: usize = 6;
/// The captions of wedding-01.jpg to wedding-12.jpg.
const CAPTIONS: [&str; 12] = [
    "Arches at dusk",
    "Garden lights",
    "Marigold entrance",
    "Mehndi detail",
    "Under the canopy",
    "Diyas",
    "Lake palace",
    "The send-off",
    "Bangles",
    "The rings",
    "Lanterns",
    "Dholki night",
];

pub async fn seed(demo: &Demo) {
    demo.rewind_clock(TimeDelta::days(300));
    for (index, user) in DEMO_USERS.into_iter().enumerate() {
        insert_user(demo, user, index).await;
        let client = demo.sign_in(user).await;
        save_profile(demo, &client, user, index).await;
        add_packages(&client, user).await;
        add_portfolio(demo, &client, user, index).await;
    }

    for user in [LAHORE_STUDIO, LAHORE_FREELANCER] {
        let details = json!({ "iban": "PK36SCBL0000001123456702", "accountTitle": user.name });
        demo.sign_in(user)
            .await
            .put_json("/me/payment-details", details)
            .await;
    }
    for user in [JAIPUR_STUDIO, JAIPUR_FREELANCER] {
        let details = json!({ "upiId": format!("{}@example", user.key), "accountTitle": user.name });
        demo.sign_in(user)
            .await
            .put_json("/me/payment-details", details)
            .await;
    }
}

async fn insert_user(demo: &Demo, user: DemoUser, index: usize) {
    let phone_prefix = if user.city_id == LAHORE {
        "+9230000000"
    } else {
        "+9190000000"
    };
    sqlx::query("INSERT INTO users (id, email, phone, created_at) VALUES ($1, $2, $3, $4)")
        .bind(user.get_id())
        .bind(format!("{}@example.com", user.key))
        .bind(format!("{phone_prefix}{index:02}"))
        .bind(demo.state.now())
        .execute(&demo.state.pool)
        .await
        .unwrap();
}

async fn save_profile(demo: &Demo, client: &ApiClient, user: DemoUser, index: usize) {
    let mut logo_id = None;
    if user.role == ProfileRole::Studio {
        let studio_index = DEMO_USERS[..index]
            .iter()
            .filter(|other| other.role == user.role)
            .count();
        let picture = format!("logo-{:02}", studio_index % LOGO_COUNT + 1);
        logo_id = Some(demo.store_picture(client.id, MediaPurpose::Logo, &picture).await);
    }
    let (bio, skills) = describe_work(user);
    let profile = json!({
        "role": user.role, "name": user.name, "cityId": user.city_id, "roles": user.roles,
        "dayRate": user.day_rate, "bio": bio, "skills": skills, "logoId": logo_id,
        "location": build_location(user, index),
    });
    client.put_json("/me/profile", profile).await;
}

/// Spreads users on a spiral up to about 15 km from their city's centre.
fn build_location(user: DemoUser, index: usize) -> Value {
    let city = cities::find_city(user.city_id).unwrap();
    let (radius_degrees, angle) = (0.012 * (index % 12) as f64, 2.4 * index as f64);
    json!({ "lat": city.lat + radius_degrees * angle.sin(), "lng": city.lng + radius_degrees * angle.cos() })
}

fn describe_work(user: DemoUser) -> (&'static str, [&'static str; 3]) {
    match user.roles.first() {
        None => (
            "A full team for every event, from the mehndi to the farewell. Photos in two weeks, film and album in six.",
            ["Wedding films", "Candid photography", "Albums"],
        ),
        Some(CrewRole::Photographer) => (
            "Candid wedding photographer for seven seasons. I bring two bodies and my own lights.",
            ["Candid", "Bridal portraits", "Low light"],
        ),
        Some(CrewRole::Cinematographer | CrewRole::Videographer) => (
            "I shoot highlight films and full ceremonies in 4K, with clean sound from the stage.",
            ["Gimbal", "Same-day edit", "Multi-camera"],
        ),
        Some(CrewRole::DroneOperator) => (
            "Aerial shots of baraats and venues. Four batteries and a spare drone on every job.",
            ["Aerial video", "FPV", "Night flying"],
        ),
        Some(CrewRole::PhotoEditor | CrewRole::VideoEditor) => (
            "Teasers in 48 hours and full films in three weeks, with natural skin tones.",
            ["Colour grading", "Reels", "Retouching"],
        ),
        Some(CrewRole::AlbumDesigner) => (
            "Clean, print-ready album spreads, with two rounds of changes included.",
            ["Album layout", "Retouching", "Calligraphy"],
        ),
        Some(CrewRole::EventCrew) => (
            "Lights, stands and card backups, on time and until the last guest leaves.",
            ["Lighting", "Data backup", "Second camera"],
        ),
    }
}

async fn add_packages(client: &ApiClient, user: DemoUser) {
    let studio_price = if user.city_id == LAHORE { 150_000 } else { 90_000 };
    let packages = match user.day_rate {
        Some(day_rate) => [
            json!({ "title": "One event", "price": day_rate, "items": ["Up to 6 hours", "Own equipment"] }),
            json!({ "title": "Three events", "price": day_rate * 5 / 2,
                    "items": ["Three full days", "Own equipment", "Travel within the city"] }),
        ],
        None => [
            json!({ "title": "Wedding day", "price": studio_price,
                    "items": ["2 photographers", "1 cinematographer", "Highlight film"] }),
            json!({ "title": "Complete wedding", "price": studio_price * 3,
                    "items": ["Three events", "Drone coverage", "Full film and teaser", "40-page album"] }),
        ],
    };
    for (index, package) in packages.into_iter().enumerate() {
        let id = Demo::build_id(&format!("{}-package-{index}", user.key));
        client.put_json(&format!("/me/packages/{id}"), package).await;
    }
}

async fn add_portfolio(demo: &Demo, client: &ApiClient, user: DemoUser, user_index: usize) {
    for index in 0..PORTFOLIO_SIZE {
        let picture_index = (user_index * 5 + index) % CAPTIONS.len();
        let picture = format!("wedding-{:02}", picture_index + 1);
        let media_id = demo
            .store_picture(client.id, MediaPurpose::Portfolio, &picture)
            .await;
        let id = Demo::build_id(&format!("{}-portfolio-{index}", user.key));
        demo.fakes.clock.advance(TimeDelta::minutes(1));
        client
            .put_json(
                &format!("/me/portfolio/{id}"),
                json!({ "mediaId": media_id, "caption": CAPTIONS[picture_index] }),
            )
            .await;
    }
}
