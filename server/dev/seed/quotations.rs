use chrono::TimeDelta;
use lamha_server::{
    features::khata::{
        service::find_or_create_client,
        types::{ClientIdentity, ClientKind},
    },
    write_transaction::WriteTransaction,
};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{
    Demo,
    users::{DemoUser, JAIPUR_STUDIO, LAHORE_STUDIO},
};
use crate::support::device::{Device, build_upsert};

#[derive(Clone, Copy)]
enum Stage {
    Draft,
    /// Also gives an expired quotation, when it is older than its validity.
    Sent,
    Opened,
    ChangeRequested(&'static str),
    Declined(&'static str),
    Accepted,
}

/// The name, the days from today, the start and end times, and the venue.
type EventRow = (&'static str, i64, &'static str, &'static str, &'static str);
/// The description, details, quantity and unit price.
type ItemRow = (&'static str, &'static str, i64, i64);

struct Offer {
    age_in_days: i64,
    stage: Stage,
    client: &'static str,
    title: &'static str,
    language: &'static str,
    events: &'static [EventRow],
    items: &'static [ItemRow],
    discount: i64,
}

const VALIDITY_DAYS: i64 = 14;
pub(super) const BROWSER: &str = "Mozilla/5.0 (Linux; Android 14) Chrome/130.0 Mobile";

#[rustfmt::skip]
const LAHORE_OFFERS: &[Offer] = &[
    Offer { age_in_days: 34, stage: Stage::Sent, client: "Bilal Warraich", title: "Sana & Bilal", language: "en", discount: 0,
        events: &[("Nikah", 21, "16:00", "19:00", "Badshahi Mosque")],
        items: &[("Nikah photography", "", 1, 45_000), ("Highlights reel", "", 1, 30_000)] },
    Offer { age_in_days: 18, stage: Stage::Declined("We have moved the wedding to Karachi. Thank you so much."), client: "Farah Malik", title: "Farah & Danish", language: "en", discount: 0,
        events: &[("Baraat", 66, "19:00", "23:00", "Falettis Lawn")],
        items: &[("Photography and film, one day", "", 1, 150_000)] },
    Offer { age_in_days: 6, stage: Stage::Accepted, client: "Mariam Farooq", title: "Mariam & Taha", language: "en", discount: 15_000,
        events: &[("Nikah", 84, "15:00", "18:00", "Model Town"), ("Walima", 86, "19:00", "23:00", "Lake Club")],
        items: &[("Photography", "Two photographers", 2, 50_000), ("Cinematic film", "Teaser and a 20-minute film", 1, 110_000), ("Drone coverage", "", 1, 20_000)] },
    Offer { age_in_days: 4, stage: Stage::ChangeRequested("ولیمہ کے لیے ڈرون بھی شامل کر دیں، اور البم ایک ہی کافی ہے۔"), client: "حاجی رفیق احمد", title: "عائشہ اور حمزہ", language: "ur", discount: 0,
        events: &[("بارات", 52, "19:00", "23:00", "شالیمار مارکی"), ("ولیمہ", 54, "13:00", "17:00", "گیریژن کلب")],
        items: &[("فوٹوگرافی، فی دن", "", 2, 40_000), ("مکمل فلم", "", 1, 70_000), ("البم، 30 صفحات", "", 2, 20_000)] },
    Offer { age_in_days: 2, stage: Stage::Opened, client: "Usman Tariq", title: "Mahnoor & Usman", language: "en", discount: 10_000,
        events: &[("Mehndi", 58, "20:00", "02:00", "Garden Hall"), ("Baraat", 59, "19:00", "23:00", "Royal Marquee"), ("Walima", 61, "13:00", "17:00", "Lake Club")],
        items: &[("Candid photography", "", 3, 40_000), ("Cinematic film", "A teaser and a 25-minute film in 4K", 1, 90_000), ("Album, 40 pages", "", 2, 25_000)] },
    Offer { age_in_days: 0, stage: Stage::Draft, client: "Anam Qureshi", title: "Anam & Saad", language: "en", discount: 0,
        events: &[("Engagement", 38, "18:00", "22:00", "DHA Phase 5")],
        items: &[("Engagement photography", "", 1, 55_000), ("Couple portraits in the Walled City", "", 1, 25_000)] },
];

#[rustfmt::skip]
const JAIPUR_OFFERS: &[Offer] = &[
    Offer { age_in_days: 7, stage: Stage::Accepted, client: "अनन्या जोशी", title: "अनन्या और विवान", language: "hi", discount: 5_000,
        events: &[("हल्दी", 71, "10:00", "13:00", "सिविल लाइंस"), ("फेरे", 72, "19:00", "02:00", "आमेर हवेली")],
        items: &[("कैंडिड फ़ोटोग्राफ़ी", "", 2, 45_000), ("वेडिंग फ़िल्म", "टीज़र और 30 मिनट की फ़िल्म", 1, 85_000), ("प्री-वेडिंग", "", 1, 30_000)] },
    Offer { age_in_days: 1, stage: Stage::Sent, client: "Karan Rathore", title: "Ishita & Karan", language: "en", discount: 0,
        events: &[("Sangeet", 93, "19:00", "23:30", "Chomu Palace"), ("Wedding", 94, "17:00", "01:00", "Chomu Palace")],
        items: &[("Photography and film", "Four crew", 2, 120_000), ("Album, 50 pages", "", 1, 35_000)] },
];

pub async fn seed(demo: &Demo) {
    for offer in LAHORE_OFFERS {
        seed_offer(demo, LAHORE_STUDIO, offer, ("PKR", "", 1600)).await;
    }
    for offer in JAIPUR_OFFERS {
        seed_offer(demo, JAIPUR_STUDIO, offer, ("INR", "GST", 1800)).await;
    }
}

async fn seed_offer(demo: &Demo, owner: DemoUser, offer: &Offer, pricing: (&str, &str, i64)) {
    demo.rewind_clock(TimeDelta::days(offer.age_in_days) + TimeDelta::hours(3));
    let studio = demo.sign_in(owner).await;
    let id = Demo::build_id(&format!("quotation {}", offer.client));
    let client_id = create_client(demo, studio.id, offer.client).await;
    let payload = build_payload(demo, offer, client_id, pricing);
    Device::new(&studio)
        .apply(build_upsert("quotation", id, payload))
        .await;
    if matches!(offer.stage, Stage::Draft) {
        return;
    }

    let link = studio
        .post_json(&format!("/quotations/{id}/link"), json!({}))
        .await;
    let token = link["url"].as_str().unwrap().rsplit('/').next().unwrap();
    let path = format!("/q/{token}");
    demo.rewind_clock(TimeDelta::days((offer.age_in_days - 2).max(0)) + TimeDelta::hours(2));
    if !matches!(offer.stage, Stage::Sent) {
        demo.server
            .get(&path)
            .add_header("user-agent", BROWSER)
            .await
            .assert_status_ok();
    }
    let (step, text) = match offer.stage {
        Stage::Accepted => ("accept", offer.client),
        Stage::ChangeRequested(message) => ("change", message),
        Stage::Declined(reason) => ("decline", reason),
        Stage::Draft | Stage::Sent | Stage::Opened => return,
    };
    let request = demo.server.post(&path).add_query_param("step", step);
    request
        .form(&[("revision", "1"), ("text", text)])
        .await
        .assert_status_see_other();
}

pub(super) async fn create_client(demo: &Demo, owner_id: Uuid, name: &str) -> Uuid {
    let identity = ClientIdentity {
        kind: ClientKind::Client,
        name,
        phone: None,
        linked_user_id: None,
    };
    let mut transaction = WriteTransaction::begin(&demo.state).await.unwrap();
    let client_id = find_or_create_client(&mut transaction, owner_id, identity)
        .await
        .unwrap();
    transaction.commit().await.unwrap();
    client_id
}

fn build_payload(
    demo: &Demo,
    offer: &Offer,
    client_id: Uuid,
    (currency, tax_label, tax_basis_points): (&str, &str, i64),
) -> Value {
    let events = offer.events.iter().map(|&(name, day_offset, start_time, end_time, venue)| {
        json!({ "name": name, "date": demo.get_date(day_offset), "startTime": start_time, "endTime": end_time, "venue": venue })
    });
    let items = offer.items.iter().map(|&(description, details, qty, unit_price)| {
        json!({ "description": description, "details": details, "qty": qty, "unitPrice": unit_price })
    });
    let subtotal: i64 = offer
        .items
        .iter()
        .map(|&(_, _, qty, unit_price)| qty * unit_price)
        .sum();
    let total = (subtotal - offer.discount) * (10_000 + tax_basis_points) / 10_000;
    let terms = match offer.language {
        "ur" => "تصویریں 30 دن اور فلم 90 دن میں ملے گی۔\nشہر سے باہر سفر اور رہائش کا خرچ الگ ہوگا۔",
        "hi" => "फ़ोटो 30 दिन में और फ़िल्म 90 दिन में मिलेगी।\nशहर से बाहर आने-जाने और ठहरने का ख़र्च अलग होगा।",
        _ => {
            "Photos are delivered in 30 days and the film in 90.\nTravel and stay outside the city are extra.\nThe booking amount holds your dates and is not refundable."
        }
    };
    json!({
        "clientId": client_id,
        "language": offer.language,
        "title": offer.title,
        "events": events.collect::<Vec<_>>(),
        "items": items.collect::<Vec<_>>(),
        "currency": currency,
        "discount": offer.discount,
        "taxLabel": tax_label,
        "taxBasisPoints": tax_basis_points,
        "validUntil": demo.get_date(VALIDITY_DAYS - offer.age_in_days),
        "instalments": [
            { "milestone": "booking", "amount": total * 3 / 10 },
            { "milestone": "first_event", "amount": total / 2 },
            { "milestone": "delivery", "amount": total / 5 },
        ],
        "terms": terms,
    })
}
