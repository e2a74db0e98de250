use serde_json::json;
use sqlx::PgPool;

use crate::harness::{ResponseExt, TestApp};

#[sqlx::test(migrations = false)]
async fn absent_preferences_keep_their_values(pool: PgPool) {
    let user = TestApp::new(pool).await.create_studio().await;
    user.patch_json(
        "/me/preferences",
        json!({ "language": "ur", "mutedNotificationKinds": ["jobs"] }),
    )
    .await;

    let response = user
        .patch("/me/preferences")
        .json(&json!({ "theme": "dark" }))
        .await;

    response.assert_json_contains(
        &json!({ "language": "ur", "theme": "dark", "mutedNotificationKinds": ["jobs"] }),
    );
}

#[sqlx::test(migrations = false)]
async fn saves_payment_details(pool: PgPool) {
    let user = TestApp::new(pool).await.create_studio().await;
    let details = json!({
        "upiId": "noor@okbank", "iban": "PK36SCBL0000001123456702", "walletNumber": "03012345678",
        "accountTitle": "Noor Films", "taxNumber": null,
    });

    let account = user.put_json("/me/payment-details", details.clone()).await;

    assert_eq!(account["paymentDetails"], details);
}

#[sqlx::test(migrations = false)]
async fn refuses_mistyped_payment_details(pool: PgPool) {
    let user = TestApp::new(pool).await.create_studio().await;

    for (field, value) in [
        ("iban", "PK36SCBL0000001123456703"),
        ("upiId", "noor"),
        ("walletNumber", "0301"),
    ] {
        user.put("/me/payment-details")
            .json(&json!({ field: value }))
            .await
            .assert_field_error(field, "invalid");
    }
}
