use chrono::TimeDelta;
use lamha_server::domain::{Language, date_format::format_long_date};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{
    Demo,
    quotations::{BROWSER, create_client},
    users::{DemoUser, JAIPUR_STUDIO, LAHORE_STUDIO},
};
use crate::support::signature::{FULL_STROKE, draw_signature};

#[derive(Clone, Copy, PartialEq)]
enum Stage {
    Draft,
    Opened,
    Signed,
}

struct DemoAgreement {
    owner: DemoUser,
    age_in_days: i64,
    stage: Stage,
    client: &'static str,
    language: Language,
    template: &'static str,
    /// The name of the one event, and its days from today.
    event: (&'static str, i64),
    values: &'static [(&'static str, &'static str)],
}

#[rustfmt::skip]
const AGREEMENTS: &[DemoAgreement] = &[
    DemoAgreement { owner: LAHORE_STUDIO, age_in_days: 5, stage: Stage::Signed, client: "Mariam Farooq", language: Language::En, template: "client", event: ("Nikah", 84),
        values: &[("services", "Photography, two photographers\nCinematic film\nDrone coverage"), ("fee", "Rs 2,50,000"), ("payments", "On booking: Rs 75,000\nOn the first event: Rs 1,25,000\nOn delivery: Rs 50,000"), ("delivery", "Photos in 40 days, and the film in 120.")] },
    DemoAgreement { owner: LAHORE_STUDIO, age_in_days: 2, stage: Stage::Opened, client: "حاجی رفیق احمد", language: Language::Ur, template: "client", event: ("بارات", 52),
        values: &[("services", "فوٹوگرافی، مکمل فلم اور ایک البم"), ("fee", "ایک لاکھ نوے ہزار روپے"), ("payments", "آدھی رقم بکنگ پر، باقی ڈیلیوری پر۔"), ("delivery", "تصویریں 40 دن اور فلم 120 دن میں۔")] },
    DemoAgreement { owner: LAHORE_STUDIO, age_in_days: 1, stage: Stage::Opened, client: "Zara Sheikh", language: Language::En, template: "client", event: ("Walima", 40),
        values: &[("services", "Candid photography\nHighlights reel"), ("fee", "Rs 95,000"), ("payments", "Half on booking, and half on delivery."), ("delivery", "Photos and the reel in 30 days.")] },
    DemoAgreement { owner: LAHORE_STUDIO, age_in_days: 0, stage: Stage::Draft, client: "Hassan Javed", language: Language::En, template: "rental", event: ("", 0),
        values: &[("gear", "Sony FX3 with two batteries. No marks."), ("fee", "Rs 24,000")] },
    DemoAgreement { owner: JAIPUR_STUDIO, age_in_days: 3, stage: Stage::Signed, client: "Neha Khandelwal", language: Language::Hi, template: "client", event: ("शादी", 45),
        values: &[("services", "कैंडिड फ़ोटोग्राफ़ी, फ़िल्म और एक एल्बम"), ("fee", "₹1,80,000"), ("payments", "आधी रक़म बुकिंग पर, बाक़ी डिलीवरी पर।"), ("delivery", "फ़ोटो 40 दिन में और फ़िल्म 120 दिन में।")] },
];

pub async fn seed(demo: &Demo) {
    for agreement in AGREEMENTS {
        seed_agreement(demo, agreement).await;
        demo.reset_clock();
    }
}

async fn seed_agreement(demo: &Demo, agreement: &DemoAgreement) {
    let owner = demo.sign_in(agreement.owner).await;
    let client_id = create_client(demo, owner.id, agreement.client).await;
    let input = build_input(demo, agreement, client_id);
    let path = format!("/agreements/{}", Uuid::new_v4());
    let age = TimeDelta::days(agreement.age_in_days);
    demo.rewind_clock(age);
    owner.put_json(&path, input).await;
    if agreement.stage == Stage::Draft {
        return;
    }

    let sent = owner.post_json(&format!("{path}/link"), json!({})).await;
    let link_url: url::Url = sent["linkUrl"].as_str().unwrap().parse().unwrap();
    demo.reset_clock();
    demo.rewind_clock(age - TimeDelta::minutes(95));
    demo.server
        .get(link_url.path())
        .add_header("user-agent", BROWSER)
        .await
        .assert_status_ok();
    if agreement.stage == Stage::Signed {
        let form = [
            ("name", agreement.client),
            ("signature", &draw_signature(FULL_STROKE)),
        ];
        demo.server
            .post(link_url.path())
            .form(&form)
            .await
            .assert_status_see_other();
    }
}

/// Fills one of the app's built-in templates.
fn build_input(demo: &Demo, agreement: &DemoAgreement, client_id: Uuid) -> Value {
    let templates: Value = serde_json::from_str(match agreement.language {
        Language::En => include_str!("../../../constants/agreementTemplates/en.json"),
        Language::Ur => include_str!("../../../constants/agreementTemplates/ur.json"),
        Language::Hi => include_str!("../../../constants/agreementTemplates/hi.json"),
    })
    .unwrap();
    let template = &templates[agreement.template];
    let clauses: Vec<String> = serde_json::from_value(template["clauses"].clone()).unwrap();
    let format_date = |day_offset| format_long_date(demo.get_date(day_offset), agreement.language);
    let (event_name, event_day_offset) = agreement.event;
    let mut values = json!({
        "date": format_date(-agreement.age_in_days),
        "my_name": agreement.owner.name,
        "their_name": agreement.client,
        "events": format!("{event_name} · {}", format_date(event_day_offset)),
    });
    for &(name, value) in agreement.values {
        values[name] = value.into();
    }
    json!({
        "clientId": client_id,
        "language": agreement.language,
        "title": template["title"],
        "templateBody": clauses.join("\n\n"),
        "fieldValues": values,
    })
}
