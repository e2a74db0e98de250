use axum_test::TestResponse;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::harness::{ApiClient, ResponseExt, TestApp};

const PACKAGE_ID: Uuid = Uuid::from_u128(1);

async fn save_package(user: &ApiClient, id: Uuid, price: i64) -> TestResponse {
    user.put(&format!("/me/packages/{id}"))
        .json(&json!({ "title": "Mehndi", "price": price, "items": ["6 hours"] }))
        .await
}

#[sqlx::test(migrations = false)]
async fn saving_an_id_again_replaces_the_package(pool: PgPool) {
    let user = TestApp::new(pool).await.create_freelancer().await;
    save_package(&user, PACKAGE_ID, 20_000).await;

    save_package(&user, PACKAGE_ID, 25_000).await;

    let expected = json!([{ "id": PACKAGE_ID, "title": "Mehndi", "price": 25_000, "currency": "PKR", "items": ["6 hours"] }]);
    assert_eq!(user.get_json("/me/packages").await, expected);
}

#[sqlx::test(migrations = false)]
async fn deletes_a_package(pool: PgPool) {
    let user = TestApp::new(pool).await.create_freelancer().await;
    save_package(&user, PACKAGE_ID, 20_000).await;

    user.delete(&format!("/me/packages/{PACKAGE_ID}"))
        .await
        .assert_status_success();

    assert_eq!(user.get_json("/me/packages").await, json!([]));
}

#[sqlx::test(migrations = false)]
async fn another_user_cannot_change_a_package(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (owner, stranger) = (app.create_freelancer().await, app.create_freelancer().await);
    save_package(&owner, PACKAGE_ID, 20_000).await;

    save_package(&stranger, PACKAGE_ID, 1)
        .await
        .assert_error_code("not_found");
    stranger.delete(&format!("/me/packages/{PACKAGE_ID}")).await;

    assert_eq!(owner.get_json("/me/packages").await[0]["price"], 20_000);
}

#[sqlx::test(migrations = false)]
async fn refuses_the_twenty_first_package(pool: PgPool) {
    let user = TestApp::new(pool).await.create_freelancer().await;
    for _ in 0..20 {
        save_package(&user, Uuid::new_v4(), 1).await.assert_status_ok();
    }

    save_package(&user, Uuid::new_v4(), 1)
        .await
        .assert_error_code("too_many_packages");
}
