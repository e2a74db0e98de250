use axum_test::TestResponse;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::harness::{ApiClient, ResponseExt, TestApp};

const ITEM_ID: Uuid = Uuid::from_u128(1);

async fn save_item(user: &ApiClient, media_id: Uuid, caption: &str) -> TestResponse {
    user.put(&format!("/me/portfolio/{ITEM_ID}"))
        .json(&json!({ "mediaId": media_id, "caption": caption }))
        .await
}

#[sqlx::test(migrations = false)]
async fn saving_an_id_again_changes_the_caption(pool: PgPool) {
    let user = TestApp::new(pool).await.create_freelancer().await;
    let media_id = user.upload_image("portfolio").await;
    save_item(&user, media_id, "").await;

    save_item(&user, media_id, "Baraat").await;

    let expected = json!([{ "id": ITEM_ID, "mediaId": media_id, "caption": "Baraat" }]);
    assert_eq!(user.get_json("/me/portfolio").await, expected);
}

#[sqlx::test(migrations = false)]
async fn refuses_the_photo_of_another_user(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let media_id = app.create_studio().await.upload_image("portfolio").await;

    save_item(&app.create_freelancer().await, media_id, "")
        .await
        .assert_field_error("mediaId", "invalid");
}

#[sqlx::test(migrations = false)]
async fn deleting_an_item_deletes_its_photo(pool: PgPool) {
    let user = TestApp::new(pool).await.create_freelancer().await;
    let media_id = user.upload_image("portfolio").await;
    save_item(&user, media_id, "").await.assert_status_ok();

    user.delete(&format!("/me/portfolio/{ITEM_ID}"))
        .await
        .assert_status_success();

    assert_eq!(user.get_json("/me/portfolio").await, json!([]));
    user.get(&format!("/media/{media_id}"))
        .await
        .assert_error_code("not_found");
}
