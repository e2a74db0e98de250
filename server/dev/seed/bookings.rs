use serde_json::{Value, json};

use super::{
    Demo,
    users::{DemoUser, JAIPUR_FREELANCER, JAIPUR_STUDIO, LAHORE_FREELANCER, LAHORE_STUDIO},
};

/// Name, days from today, start time, end time and venue.
pub type DemoEvent = (&'static str, i64, &'static str, &'static str, &'static str);

/// Owner, title, fee and event. The Lahore studio's first two clash.
#[rustfmt::skip]
const MANUAL_BOOKINGS: [(DemoUser, &str, i64, DemoEvent); 10] = [
    (LAHORE_STUDIO, "Amna & Saad", 85_000, ("Nikah", 8, "14:00", "20:00", "Model Town")),
    (LAHORE_STUDIO, "Iqra & Danish", 120_000, ("Mehndi", 8, "18:00", "22:00", "Nishat Banquet, Gulberg")),
    (LAHORE_STUDIO, "Komal & Hassan", 150_000, ("Baraat", 16, "20:00", "02:00", "Royal Palm")),
    (LAHORE_STUDIO, "Areeba", 45_000, ("Bridal shoot", -6, "09:00", "12:00", "Lahore Fort")),
    (LAHORE_FREELANCER, "Noor & Fahad", 30_000, ("Engagement", 6, "17:00", "21:00", "Johar Town")),
    (LAHORE_FREELANCER, "Rabia & Asad", 20_000, ("Couple shoot", -4, "07:00", "10:00", "Shalimar Gardens")),
    (JAIPUR_STUDIO, "Kavya & Arjun", 60_000, ("Pre-wedding", 7, "06:00", "11:00", "Nahargarh Fort")),
    (JAIPUR_STUDIO, "Tanvi & Yash", 175_000, ("Wedding", 17, "19:00", "04:00", "Samode Bagh")),
    (JAIPUR_FREELANCER, "Isha & Dev", 18_000, ("Sagai", 5, "11:00", "15:00", "Vaishali Nagar")),
    (JAIPUR_FREELANCER, "Pooja & Nikhil", 15_000, ("Haldi", -5, "09:00", "13:00", "Bani Park")),
];

pub fn build_event(demo: &Demo, (name, day_offset, start_time, end_time, venue): DemoEvent) -> Value {
    let date = demo.get_date(day_offset);
    json!({ "name": name, "date": date, "startTime": start_time, "endTime": end_time, "venue": venue })
}

pub async fn seed(demo: &Demo) {
    for (owner, title, fee, event) in MANUAL_BOOKINGS {
        let path = format!("/bookings/{}", Demo::build_id(&format!("booking-{title}")));
        let event = build_event(demo, event);
        let body = json!({ "title": title, "event": event, "fee": fee, "note": "", "saveAnyway": true });
        demo.sign_in(owner).await.put_json(&path, body).await;
    }
}
