use lamha_server::features::media::types::MediaPurpose;
use serde_json::json;
use uuid::Uuid;

use super::{Demo, users};

/// The category, name, serial, age in days, value in Pakistani rupees, and picture.
type DemoItem = (
    &'static str,
    &'static str,
    Option<&'static str>,
    i64,
    i64,
    &'static str,
);

const ITEMS: [DemoItem; 6] = [
    (
        "camera",
        "Full-frame body",
        Some("4471902"),
        420,
        520_000,
        "gear-camera",
    ),
    (
        "lens",
        "24-70 mm f/2.8",
        Some("1830455"),
        400,
        310_000,
        "gear-zoom-lens",
    ),
    ("lens", "85 mm f/1.8", Some("2209871"), 900, 95_000, "gear-lens"),
    ("lighting", "200 W LED light", None, 250, 80_000, "gear-light"),
    (
        "audio",
        "Shotgun microphone",
        None,
        610,
        35_000,
        "gear-microphone",
    ),
    (
        "other",
        "3-axis gimbal",
        Some("G3-77120"),
        150,
        110_000,
        "gear-gimbal",
    ),
];

pub async fn seed(demo: &Demo) {
    for user in users::LOGIN_USERS {
        let owner = demo.sign_in(user).await;
        let value_percentage = if user.city_id == users::JAIPUR { 30 } else { 100 };
        for (category, name, serial, age_in_days, value, picture) in ITEMS {
            let input = json!({
                "category": category,
                "name": name,
                "serial": serial,
                "purchaseDate": demo.get_date(-age_in_days),
                "value": value * value_percentage / 100,
                "photoId": demo.store_picture(owner.id, MediaPurpose::Gear, picture).await,
            });
            owner
                .put_json(&format!("/me/gear/{}", Uuid::new_v4()), input)
                .await;
        }
    }
}
