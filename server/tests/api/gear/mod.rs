use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::harness::{ApiClient, ResponseExt, TestApp};

const GEAR_PATH: &str = "/me/gear/00000000-0000-0000-0000-000000000001";

async fn save_gear(owner: &ApiClient, purchase_date: &str, photo_id: Option<Uuid>) -> TestResponse {
    let input = json!({
        "category": "lens", "name": "85 mm", "serial": "A1", "purchaseDate": purchase_date, "value": 90_000,
        "photoId": photo_id,
    });
    owner.put(GEAR_PATH).json(&input).await
}

#[sqlx::test(migrations = false)]
async fn saving_an_id_again_replaces_the_item(pool: PgPool) {
    let owner = TestApp::new(pool).await.create_freelancer().await;
    save_gear(&owner, "2026-01-01", None).await;

    let item: Value = save_gear(&owner, "2026-02-02", None).await.json();

    assert_eq!(item["purchaseDate"], "2026-02-02");
    assert_eq!(owner.get_json("/me/gear").await, json!([item]));
}

#[sqlx::test(migrations = false)]
async fn another_user_cannot_read_or_change_an_item(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (owner, other_user) = (app.create_freelancer().await, app.create_studio().await);
    let item: Value = save_gear(&owner, "2026-01-01", None).await.json();

    save_gear(&other_user, "2026-02-02", None)
        .await
        .assert_status_not_found();
    other_user.delete(GEAR_PATH).await;

    assert_eq!(other_user.get_json("/me/gear").await, json!([]));
    assert_eq!(owner.get_json("/me/gear").await, json!([item]));
}

#[sqlx::test(migrations = false)]
async fn the_latest_purchase_date_is_the_owners_local_date(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let owner = app.create_freelancer().await;
    app.set_time("2027-03-01T20:00:00Z");

    save_gear(&owner, "2027-03-02", None).await.assert_status_ok();
    save_gear(&owner, "2027-03-03", None)
        .await
        .assert_field_error("purchaseDate", "purchase_date_in_future");
}

#[sqlx::test(migrations = false)]
async fn replacing_the_photo_deletes_the_previous_one(pool: PgPool) {
    let owner = TestApp::new(pool).await.create_freelancer().await;
    let previous_id = owner.upload_image("gear").await;
    save_gear(&owner, "2026-01-01", Some(previous_id)).await;

    save_gear(&owner, "2026-01-01", Some(owner.upload_image("gear").await)).await;

    owner
        .get(&format!("/media/{previous_id}"))
        .await
        .assert_status_not_found();
}
