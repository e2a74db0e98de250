use chrono::TimeDelta;
use lamha_server::{
    domain::Identifier,
    features::{auth::sessions::find_or_create_user, client_bookings::service::send_request},
};
use serde_json::json;
use uuid::Uuid;

use super::{
    Demo,
    users::{DemoUser, JAIPUR_STUDIO, LAHORE_STUDIO},
};

#[derive(Clone, Copy)]
enum Answer {
    None,
    Accept,
    Decline(&'static str),
}

struct DemoRequest {
    owner: DemoUser,
    age_in_hours: i64,
    answer: Answer,
    name: &'static str,
    phone: &'static str,
    language: &'static str,
    /// The name, the days from today, the start and end times, and the venue.
    event: (&'static str, i64, &'static str, &'static str, &'static str),
    message: &'static str,
}

#[rustfmt::skip]
const REQUESTS: &[DemoRequest] = &[
    DemoRequest { owner: LAHORE_STUDIO, age_in_hours: 190, answer: Answer::Decline("We are away on another wedding that week. Best wishes to the couple."), name: "Kashif Mehmood", phone: "+923005550171", language: "en",
        event: ("Baraat", 27, "19:00", "23:00", "Gujranwala"), message: "Do you travel outside Lahore?" },
    DemoRequest { owner: LAHORE_STUDIO, age_in_hours: 70, answer: Answer::Accept, name: "Rida Naveed", phone: "+923005550172", language: "en",
        event: ("Nikah", 73, "16:00", "19:00", "Wazir Khan Mosque"), message: "A small nikah, about 60 guests. We would like photos only." },
    DemoRequest { owner: LAHORE_STUDIO, age_in_hours: 20, answer: Answer::None, name: "نسرین اختر", phone: "+923005550173", language: "ur",
        event: ("مہندی", 96, "20:00", "01:00", "جوہر ٹاؤن"), message: "میری بیٹی کی مہندی ہے۔ خواتین کے حصے کے لیے خاتون فوٹوگرافر چاہیے۔" },
    DemoRequest { owner: LAHORE_STUDIO, age_in_hours: 2, answer: Answer::None, name: "Areeba Shahid", phone: "+923005550174", language: "en",
        event: ("Walima", 64, "19:00", "23:00", "Royal Palm"), message: "We loved the film you made for my cousin. About 400 guests. Could you also cover the couple’s portraits before sunset?" },
    DemoRequest { owner: JAIPUR_STUDIO, age_in_hours: 5, answer: Answer::None, name: "पूजा राठौड़", phone: "+919829055017", language: "hi",
        event: ("संगीत", 81, "19:00", "23:30", "सामोद हवेली"), message: "संगीत और अगले दिन के फेरों, दोनों का रेट बता दीजिए।" },
];

pub async fn seed(demo: &Demo) {
    for request in REQUESTS {
        seed_request(demo, request).await;
    }
}

async fn seed_request(demo: &Demo, request: &DemoRequest) {
    let owner = demo.sign_in(request.owner).await;
    let id = Uuid::new_v4();
    let (name, day_offset, start_time, end_time, venue) = request.event;
    let input = serde_json::from_value(json!({
        "id": id,
        "name": request.name,
        "language": request.language,
        "event": { "name": name, "date": demo.get_date(day_offset), "startTime": start_time, "endTime": end_time, "venue": venue },
        "package": "",
        "message": request.message,
    }))
    .unwrap();
    let identifier = Identifier::Phone(request.phone.to_owned());
    let client_user_id = find_or_create_user(&demo.state, &identifier, None).await.unwrap();
    demo.rewind_clock(TimeDelta::hours(request.age_in_hours));
    send_request(&demo.state, owner.id, client_user_id, &input)
        .await
        .unwrap();
    demo.reset_clock();

    let (action, body) = match request.answer {
        Answer::None => return,
        Answer::Accept => ("accept", json!({ "saveAnyway": true })),
        Answer::Decline(reply) => ("decline", json!({ "reply": reply })),
    };
    owner
        .post(&format!("/booking-requests/{id}/{action}"))
        .json(&body)
        .await
        .assert_status_success();
}
