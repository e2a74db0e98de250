use serde_json::Value;

use super::{Demo, users::*};

const SAVED_CREW: [(DemoUser, [DemoUser; 3]); 2] = [
    (
        LAHORE_STUDIO,
        [LAHORE_PHOTOGRAPHER, LAHORE_CINEMATOGRAPHER, LAHORE_EDITOR],
    ),
    (
        JAIPUR_STUDIO,
        [JAIPUR_PHOTOGRAPHER, JAIPUR_DRONE_OPERATOR, JAIPUR_EDITOR],
    ),
];

pub async fn seed(demo: &Demo) {
    for (studio, crew) in SAVED_CREW {
        let client = demo.sign_in(studio).await;
        for member in crew {
            client
                .put_json(&format!("/me/saved-crew/{}", member.get_id()), Value::Null)
                .await;
        }
    }
}
