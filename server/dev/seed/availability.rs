use chrono::NaiveDate;
use lamha_server::features::profiles::types::ProfileRole;
use serde_json::json;

use super::{Demo, users::DEMO_USERS};

const MARKED_DAY_COUNT: i64 = 75;

/// Each freelancer is busy on one day in five, staggered so that every day has crew who are free.
pub async fn seed(demo: &Demo) {
    let freelancers = DEMO_USERS
        .into_iter()
        .filter(|user| user.role == ProfileRole::Freelancer);
    for (index, user) in (0..).zip(freelancers) {
        let client = demo.sign_in(user).await;
        for (state, remainders) in [("available", 1..4), ("busy", 4..5)] {
            let dates: Vec<NaiveDate> = (0..MARKED_DAY_COUNT)
                .filter(|day_offset| remainders.contains(&((day_offset + index + 1) % 5)))
                .map(|day_offset| demo.get_date(day_offset))
                .collect();
            client
                .patch_json("/me/availability", json!({ "dates": dates, "state": state }))
                .await;
        }
    }
}
