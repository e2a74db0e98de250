use serde_json::json;
use sqlx::PgPool;

use super::{create_listing, list_titles};
use crate::harness::{ApiClient, TestApp};

async fn create_seller_with_titles(pool: PgPool, titles: &[&str]) -> ApiClient {
    let seller = TestApp::new(pool).await.create_studio().await;
    for title in titles {
        create_listing(&seller, json!({ "title": title })).await;
    }
    seller
}

async fn search_titles(user: &ApiClient, text: &str) -> Vec<String> {
    list_titles(user, &serde_urlencoded::to_string([("search", text)]).unwrap()).await
}

/// Returns the prices of all matching listings, read one a page.
async fn list_prices_by_page(user: &ApiClient, parameters: &str) -> Vec<i64> {
    let mut prices = vec![];
    let mut next_cursor = Some(String::new());
    while let Some(cursor) = next_cursor {
        let path = format!("/listings?kind=sale&cityId=pk-lahore&limit=1&cursor={cursor}&{parameters}");
        let page = user.get_json(&path).await;
        prices.extend(page["items"][0]["price"].as_i64());
        next_cursor = page["nextCursor"].as_str().map(str::to_owned);
    }
    prices
}

#[sqlx::test(migrations = false)]
async fn finds_urdu_and_hindi_titles(pool: PgPool) {
    let user = create_seller_with_titles(pool, &["شادی کا کیمرہ", "शादी का कैमरा", "Lens"]).await;

    assert_eq!(search_titles(&user, "کیمرہ").await, ["شادی کا کیمرہ"]);
    assert_eq!(search_titles(&user, "कैमरा").await, ["शादी का कैमरा"]);
}

#[sqlx::test(migrations = false)]
async fn ignores_letter_case(pool: PgPool) {
    let user = create_seller_with_titles(pool, &["Canon EOS", "Nikon"]).await;

    assert_eq!(search_titles(&user, "cANON eos").await, ["Canon EOS"]);
}

#[sqlx::test(migrations = false)]
async fn treats_percent_and_underscore_as_text(pool: PgPool) {
    let user = create_seller_with_titles(pool, &["50% off", "500 clips", "a_b", "axb"]).await;

    assert_eq!(search_titles(&user, "%").await, ["50% off"]);
    assert_eq!(search_titles(&user, "50%").await, ["50% off"]);
    assert_eq!(search_titles(&user, "a_b").await, ["a_b"]);
}

#[sqlx::test(migrations = false)]
async fn matches_the_beginnings_of_words_in_any_order(pool: PgPool) {
    let user = create_seller_with_titles(pool, &["Sony 50 mm lens", "Sony body"]).await;

    assert_eq!(search_titles(&user, "50mm son").await, ["Sony 50 mm lens"]);
}

#[sqlx::test(migrations = false)]
async fn compares_a_long_word_beyond_its_indexed_prefix(pool: PgPool) {
    let user = create_seller_with_titles(pool, &["Stabiliser", "Stabilisation plugin"]).await;

    assert_eq!(search_titles(&user, "stabiliser").await, ["Stabiliser"]);
}

#[sqlx::test(migrations = false)]
async fn finds_a_title_behind_thousands_of_newer_listings(pool: PgPool) {
    let user = create_seller_with_titles(pool.clone(), &["Gimbal"]).await;
    sqlx::query(
        "INSERT INTO listings (id, seller_id, kind, category, title, search_text, description, condition, price,
                               city_id, country, currency, created_at)
         SELECT gen_random_uuid(), seller_id, kind, category, 'Lens', ' lens', '', condition, price,
                city_id, country, currency, created_at + interval '1 hour'
         FROM listings, generate_series(1, 2000)",
    )
    .execute(&pool).await.unwrap();

    assert_eq!(search_titles(&user, "gimbal").await, ["Gimbal"]);
}

#[sqlx::test(migrations = false)]
async fn filters_by_category(pool: PgPool) {
    let seller = create_seller_with_titles(pool, &["Lens"]).await;
    create_listing(&seller, json!({ "title": "Body", "category": "camera" })).await;

    assert_eq!(list_titles(&seller, "category=camera").await, ["Body"]);
}

#[sqlx::test(migrations = false)]
async fn a_country_wide_search_adds_only_that_countrys_cities(pool: PgPool) {
    let seller = TestApp::new(pool).await.create_studio().await;
    for city_id in ["pk-karachi", "in-jaipur"] {
        create_listing(
            &seller,
            json!({ "title": format!("Lens {city_id}"), "cityId": city_id }),
        )
        .await;
    }

    for parameters in ["", "search=lens"] {
        assert!(list_titles(&seller, parameters).await.is_empty());
        assert_eq!(
            list_titles(&seller, &format!("isCountryWide=true&{parameters}")).await,
            ["Lens pk-karachi"]
        );
    }
}

#[sqlx::test(migrations = false)]
async fn pages_in_each_sort_order_within_a_price_range(pool: PgPool) {
    let seller = TestApp::new(pool).await.create_studio().await;
    for price in [20, 50, 10, 30, 20, 5] {
        create_listing(&seller, json!({ "price": price })).await;
    }

    for (sort, expected) in [
        ("newest", [20, 30, 10, 20]),
        ("lowest_price", [10, 20, 20, 30]),
        ("highest_price", [30, 20, 20, 10]),
    ] {
        for search in ["", "lens"] {
            let parameters = format!("sort={sort}&search={search}&minPrice=10&maxPrice=30");
            assert_eq!(
                list_prices_by_page(&seller, &parameters).await,
                expected,
                "{parameters}"
            );
        }
    }
}
