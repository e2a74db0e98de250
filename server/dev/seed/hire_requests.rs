use chrono::TimeDelta;
use serde_json::json;
use uuid::Uuid;

use super::{Demo, users::*};

/// Name, days from today and venue.
pub type RequestedEvent = (&'static str, i64, &'static str);

/// Sender, recipient, event, note, and the recipient's answer if there is one.
#[rustfmt::skip]
const REQUESTS: [(DemoUser, DemoUser, RequestedEvent, &str, Option<&str>); 9] = [
    (LAHORE_STUDIO, LAHORE_EDITOR, ("Walima", 9, "Falettis Hotel"), "A same-day edit of three minutes.", Some("accept")),
    (LAHORE_STUDIO, LAHORE_DRONE_OPERATOR, ("Baraat", 16, "Royal Palm"), "", Some("decline")),
    (LAHORE_THIRD_STUDIO, LAHORE_FREELANCER, ("Qawwali night", 19, "Haveli Barood Khana"), "", Some("accept")),
    (LAHORE_SECOND_STUDIO, LAHORE_FREELANCER, ("Dholki", 6, "Cantt"), "Our second shooter is unwell. Can you step in?", None),
    (LAHORE_STUDIO, LAHORE_FREELANCER, ("Mehndi", 8, "Nishat Banquet, Gulberg"), "Candid coverage of the bride's side. Bring a flash, and please arrive half an hour early.", None),
    (JAIPUR_STUDIO, JAIPUR_EDITOR, ("Sangeet", 12, "Jai Mahal Palace"), "", Some("accept")),
    (JAIPUR_STUDIO, JAIPUR_DRONE_OPERATOR, ("Wedding", 17, "Samode Bagh"), "", Some("decline")),
    (JAIPUR_SECOND_STUDIO, JAIPUR_FREELANCER, ("Reception", 19, "Clarks Amer"), "स्टेज और फ़ैमिली फ़ोटो के लिए चाहिए।", None),
    (JAIPUR_STUDIO, JAIPUR_FREELANCER, ("Sangeet", 13, "Narain Niwas"), "About 300 guests. Dinner and the cab home are on us.", None),
];

pub async fn seed(demo: &Demo) {
    demo.rewind_clock(TimeDelta::hours(30));
    for (sender, recipient, event, note, answer) in REQUESTS {
        demo.fakes.clock.advance(TimeDelta::hours(3));
        let id = send_request(demo, sender, recipient, event, note).await;
        if let Some(answer) = answer {
            let path = format!("/hire-requests/{id}/{answer}");
            demo.sign_in(recipient)
                .await
                .post_json(&path, json!({ "saveAnyway": true }))
                .await;
        }
    }
}

/// Offers the recipient their day rate for an evening in their first role.
pub async fn send_request(
    demo: &Demo,
    sender: DemoUser,
    recipient: DemoUser,
    (name, day_offset, venue): RequestedEvent,
    note: &str,
) -> Uuid {
    let id = Demo::build_id(&format!(
        "hire-request-{}-{}-{day_offset}",
        sender.key, recipient.key
    ));
    let date = demo.get_date(day_offset);
    let body = json!({
        "id": id, "recipientId": recipient.get_id(), "role": recipient.roles[0], "fee": recipient.day_rate,
        "event": { "name": name, "date": date, "startTime": "18:00", "endTime": "22:00", "venue": venue },
        "message": note,
    });
    demo.sign_in(sender).await.post_json("/hire-requests", body).await;
    id
}
