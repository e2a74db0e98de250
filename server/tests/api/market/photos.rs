use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::{create_listing, save_listing};
use crate::harness::{ResponseExt, TestApp};

#[sqlx::test(migrations = false)]
async fn reordering_photos_changes_the_cover(pool: PgPool) {
    let seller = TestApp::new(pool).await.create_studio().await;
    let (first, second) = (
        seller.upload_image("listing").await,
        seller.upload_image("listing").await,
    );
    let id = create_listing(&seller, json!({ "photoIds": [first, second] })).await;

    save_listing(&seller, id, json!({ "photoIds": [second, first] })).await;

    assert_eq!(
        seller.get_json("/me/listings").await["items"][0]["coverId"],
        json!(second)
    );
}

#[sqlx::test(migrations = false)]
async fn deletes_a_photo_that_an_edit_removes(pool: PgPool) {
    let seller = TestApp::new(pool).await.create_studio().await;
    let photo_id = seller.upload_image("listing").await;
    let id = create_listing(&seller, json!({ "photoIds": [photo_id] })).await;

    save_listing(&seller, id, json!({ "photoIds": [] })).await;

    seller
        .get(&format!("/media/{photo_id}"))
        .await
        .assert_status_not_found();
}

#[sqlx::test(migrations = false)]
async fn deletes_the_photos_with_the_listing(pool: PgPool) {
    let seller = TestApp::new(pool).await.create_studio().await;
    let photo_id = seller.upload_image("listing").await;
    let id = create_listing(&seller, json!({ "photoIds": [photo_id] })).await;

    seller.delete(&format!("/listings/{id}")).await;

    seller
        .get(&format!("/media/{photo_id}"))
        .await
        .assert_status_not_found();
}

#[sqlx::test(migrations = false)]
async fn refuses_another_users_gear_photo(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let photo_id = app.create_freelancer().await.upload_image("gear").await;

    let response = save_listing(
        &app.create_studio().await,
        Uuid::new_v4(),
        json!({ "photoIds": [photo_id] }),
    )
    .await;

    response.assert_field_error("photoIds", "invalid");
}

#[sqlx::test(migrations = false)]
async fn refuses_the_photo_of_another_listing(pool: PgPool) {
    let seller = TestApp::new(pool).await.create_studio().await;
    let overrides = json!({ "photoIds": [seller.upload_image("listing").await] });
    create_listing(&seller, overrides.clone()).await;

    let response = save_listing(&seller, Uuid::new_v4(), overrides).await;

    response.assert_error_code("listing_photo_in_use");
}

#[sqlx::test(migrations = false)]
async fn publishes_a_copy_of_a_gear_photo(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let seller = app.create_studio().await;
    let gear_photo_id = seller.upload_image("gear").await;

    let listing: Value = save_listing(&seller, Uuid::new_v4(), json!({ "photoIds": [gear_photo_id] }))
        .await
        .json();

    let copy_id = listing["photoIds"][0].as_str().unwrap();
    app.server
        .get(&format!("/media/{copy_id}"))
        .await
        .assert_status_ok();
    app.server
        .get(&format!("/media/{gear_photo_id}"))
        .await
        .assert_status_not_found();
}
