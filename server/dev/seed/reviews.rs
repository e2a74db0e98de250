use chrono::TimeDelta;
use serde_json::{Value, json};

use super::{Demo, hire_requests::send_request, users::*};

/// Studio, crew member, event, days ago, and the stars and text that the crew member received. Without
/// stars, neither side has reviewed yet. The studios with demo logins hire little, to keep their Khata short.
type PastWork = (DemoUser, DemoUser, &'static str, i64, Option<i32>, &'static str);

#[rustfmt::skip]
const PAST_WORK: [PastWork; 21] = [
    (LAHORE_SECOND_STUDIO, LAHORE_FREELANCER, "Baraat", 48, Some(5), "Arrived before we did, and the rukhsati frames made the whole family cry."),
    (LAHORE_THIRD_STUDIO, LAHORE_FREELANCER, "Walima", 33, Some(4), "وقت پر آئے اور کام بہت صاف تھا۔ کارڈ اگلے دن ملے۔"),
    (LAHORE_STUDIO, LAHORE_FREELANCER, "Nikah", 21, Some(5), "Calm with the elders and quick with the groups. We will book him again."),
    (LAHORE_SECOND_STUDIO, LAHORE_PHOTOGRAPHER, "Mehndi", 47, Some(5), "The best bridal portraits we have delivered this season."),
    (LAHORE_THIRD_STUDIO, LAHORE_PHOTOGRAPHER, "Mayun", 26, Some(5), "The family asked for her by name for the next wedding."),
    (LAHORE_SECOND_STUDIO, LAHORE_CINEMATOGRAPHER, "Baraat", 40, Some(5), "Steady gimbal work and clean sound from the stage."),
    (LAHORE_THIRD_STUDIO, LAHORE_CINEMATOGRAPHER, "Walima", 18, Some(4), "Good footage. A little late because of the fog."),
    (LAHORE_THIRD_STUDIO, LAHORE_DRONE_OPERATOR, "Baraat", 29, Some(5), "Flew safely over a packed lawn and got the entry in one take."),
    (LAHORE_SECOND_STUDIO, LAHORE_EDITOR, "Walima", 15, Some(5), "The teaser was ready before dessert."),
    (LAHORE_SECOND_STUDIO, LAHORE_ASSISTANT, "Mehndi", 12, Some(4), "Careful with the lights and eager to learn."),
    (LAHORE_STUDIO, LAHORE_FREELANCER, "Engagement", 3, None, ""),
    (JAIPUR_SECOND_STUDIO, JAIPUR_FREELANCER, "Sangeet", 45, Some(5), "She caught every dance, even in that dim courtyard."),
    (JAIPUR_THIRD_STUDIO, JAIPUR_FREELANCER, "Haldi", 31, Some(5), "समय पर आईं और फ़ोटो बहुत सुंदर थीं। क्लाइंट बहुत खुश हैं।"),
    (JAIPUR_STUDIO, JAIPUR_FREELANCER, "Wedding", 20, Some(4), "Stayed through the pheras without a complaint."),
    (JAIPUR_SECOND_STUDIO, JAIPUR_PHOTOGRAPHER, "Wedding", 38, Some(5), "Knows every ritual, so he is always in the right spot."),
    (JAIPUR_THIRD_STUDIO, JAIPUR_PHOTOGRAPHER, "Reception", 24, Some(4), "Sharp stage photos, delivered the same night."),
    (JAIPUR_SECOND_STUDIO, JAIPUR_CINEMATOGRAPHER, "Sangeet", 36, Some(5), "Beautiful slow motion of the varmala."),
    (JAIPUR_THIRD_STUDIO, JAIPUR_DRONE_OPERATOR, "Wedding", 27, Some(4), "Lovely fort shots at sunset."),
    (JAIPUR_SECOND_STUDIO, JAIPUR_EDITOR, "Reception", 14, Some(5), "Natural skin tones, and no changes needed."),
    (JAIPUR_THIRD_STUDIO, JAIPUR_ASSISTANT, "Haldi", 11, Some(4), "Hard-working and polite with the guests."),
    (JAIPUR_STUDIO, JAIPUR_FREELANCER, "Sagai", 3, None, ""),
];

const STUDIO_REVIEWS: [(i32, &str); 3] = [
    (5, "Clear call sheet, and paid the same night."),
    (5, "A respectful team that feeds its crew."),
    (4, "Well organised, though the event ran late."),
];

pub async fn seed(demo: &Demo) {
    for (index, (studio, crew, event_name, days_ago, stars, text)) in PAST_WORK.into_iter().enumerate() {
        let booking_path = complete_booking(demo, studio, crew, event_name, days_ago).await;
        let Some(stars) = stars else { continue };
        for (author, (stars, text)) in [
            (studio, (stars, text)),
            (crew, STUDIO_REVIEWS[index % STUDIO_REVIEWS.len()]),
        ] {
            let id = Demo::build_id(&format!("review-{index}-{}", author.key));
            let review = json!({ "id": id, "stars": stars, "text": text });
            demo.sign_in(author)
                .await
                .post_json(&format!("{booking_path}/reviews"), review)
                .await;
        }
    }
}

/// Returns the booking's path, with the clock on the day after the event.
async fn complete_booking(
    demo: &Demo,
    studio: DemoUser,
    crew: DemoUser,
    event_name: &'static str,
    days_ago: i64,
) -> String {
    demo.rewind_clock(TimeDelta::days(days_ago + 5));
    let id = send_request(demo, studio, crew, (event_name, -days_ago, ""), "").await;
    let crew_client = demo.sign_in(crew).await;
    let request = crew_client
        .post_json(
            &format!("/hire-requests/{id}/accept"),
            json!({ "saveAnyway": true }),
        )
        .await;
    let booking_path = format!("/bookings/{}", request["bookingId"].as_str().unwrap());

    demo.rewind_clock(TimeDelta::days(days_ago - 1));
    crew_client
        .post_json(&format!("{booking_path}/complete"), Value::Null)
        .await;
    booking_path
}
