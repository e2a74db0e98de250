use serde_json::json;

use super::{
    Demo,
    users::{JAIPUR_FREELANCER, LAHORE_STUDIO},
};
use crate::support::accounts::create_account;

/// A spammer whom one demo user has blocked and another has reported. No other seed uses this account.
pub async fn seed(demo: &Demo) {
    let profile = json!({ "role": "studio", "name": "Quick Cash Shoots", "cityId": "pk-karachi" });
    let spammer_id = create_account(&demo.state, profile).await.unwrap().user.id;

    let studio = demo.sign_in(LAHORE_STUDIO).await;
    studio
        .put(&format!("/me/blocks/{spammer_id}"))
        .await
        .assert_status_success();

    let report = json!({
        "targetType": "profile",
        "targetId": spammer_id,
        "reason": "scam",
        "details": "Asked me for a registration fee before giving any work.",
    });
    demo.sign_in(JAIPUR_FREELANCER)
        .await
        .post_json("/reports", report)
        .await;
}
