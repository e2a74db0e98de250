use lamha_server::features::market::rules::get_preview_host;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::{create_listing, list_titles, save_listing, set_status};
use crate::harness::{ResponseExt, TestApp, run_vectors};

#[test]
fn matches_preview_urls_vectors() {
    run_vectors("preview-urls.json", |case| {
        json!(get_preview_host(case["input"].as_str().unwrap()))
    });
}

#[sqlx::test(migrations = false)]
async fn a_sold_listing_leaves_the_market_and_stays_in_the_sellers_list(pool: PgPool) {
    let seller = TestApp::new(pool).await.create_studio().await;
    let id = create_listing(&seller, json!({})).await;

    set_status(&seller, id, "sold").await;

    assert!(list_titles(&seller, "").await.is_empty());
    assert_eq!(
        seller.get_json("/me/listings").await["items"][0]["status"],
        "sold"
    );
}

#[sqlx::test(migrations = false)]
async fn a_reserved_listing_stays_in_the_market(pool: PgPool) {
    let seller = TestApp::new(pool).await.create_studio().await;
    let id = create_listing(&seller, json!({})).await;

    set_status(&seller, id, "reserved").await;

    assert_eq!(list_titles(&seller, "").await, ["50 mm lens"]);
}

#[sqlx::test(migrations = false)]
async fn editing_keeps_the_status(pool: PgPool) {
    let seller = TestApp::new(pool).await.create_studio().await;
    let id = create_listing(&seller, json!({})).await;
    set_status(&seller, id, "reserved").await;

    let response = save_listing(&seller, id, json!({ "price": 45_000 })).await;

    response.assert_json_contains(&json!({ "price": 45_000, "status": "reserved" }));
}

#[sqlx::test(migrations = false)]
async fn only_the_seller_changes_a_listing(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let id = create_listing(&app.create_studio().await, json!({})).await;
    let other_user = app.create_freelancer().await;

    set_status(&other_user, id, "sold")
        .await
        .assert_error_code("not_listing_seller");
    save_listing(&other_user, id, json!({}))
        .await
        .assert_error_code("not_listing_seller");
    other_user
        .delete(&format!("/listings/{id}"))
        .await
        .assert_error_code("not_listing_seller");
}

#[sqlx::test(migrations = false)]
async fn reports_invalid_input_on_its_field(pool: PgPool) {
    let seller = TestApp::new(pool).await.create_studio().await;
    for (overrides, field, code) in [
        (json!({ "price": -1 }), "price", "too_small"),
        (json!({ "kind": "rental" }), "rentalUnit", "required"),
        (json!({ "condition": null }), "condition", "required"),
        (json!({ "category": "lut" }), "category", "invalid"),
        (
            json!({ "kind": "digital", "category": "lut" }),
            "previewUrl",
            "required",
        ),
        (
            json!({ "kind": "digital", "category": "lut", "previewUrl": "http://example.com" }),
            "previewUrl",
            "preview_url_not_https",
        ),
    ] {
        save_listing(&seller, Uuid::new_v4(), overrides)
            .await
            .assert_field_error(field, code);
    }
}

#[sqlx::test(migrations = false)]
async fn the_currency_is_that_of_the_listings_city(pool: PgPool) {
    let seller = TestApp::new(pool).await.create_studio().await;

    let response = save_listing(&seller, Uuid::new_v4(), json!({ "cityId": "in-jaipur" })).await;

    response.assert_json_contains(&json!({ "currency": "INR" }));
}

#[sqlx::test(migrations = false)]
async fn hides_the_listings_of_a_blocked_seller(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (seller, buyer) = (app.create_studio().await, app.create_freelancer().await);
    let id = create_listing(&seller, json!({})).await;

    app.block_user(buyer.id, seller.id).await;

    assert!(list_titles(&buyer, "").await.is_empty());
    buyer
        .get(&format!("/listings/{id}"))
        .await
        .assert_status_not_found();
}

#[sqlx::test(migrations = false)]
async fn hides_the_listings_of_a_suspended_seller(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (seller, buyer) = (app.create_studio().await, app.create_freelancer().await);
    let id = create_listing(&seller, json!({})).await;

    app.suspend_user(seller.id).await;

    assert!(list_titles(&buyer, "search=lens").await.is_empty());
    app.server
        .get(&format!("/l/{id}"))
        .await
        .assert_status_not_found();
}

#[sqlx::test(migrations = false)]
async fn the_public_page_shows_the_title_as_text(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let id = create_listing(&app.create_studio().await, json!({ "title": "<b>Lens" })).await;

    let html = app.server.get(&format!("/l/{id}")).await.text();

    assert!(
        html.contains("Lens") && html.contains("Rs 48,000") && !html.contains("<b>"),
        "{html}"
    );
}
