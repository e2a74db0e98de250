use chrono::TimeDelta;
use lamha_server::features::media::types::MediaPurpose;
use serde_json::json;

use super::{
    Demo,
    users::{self, DemoUser},
};

/// The demo listings are the same in both cities, with these people in each part.
struct City {
    price_percentage: i64,
    sellers: [DemoUser; 5],
    buyers: [DemoUser; 3],
}

const CITIES: [City; 2] = [
    City {
        price_percentage: 100,
        sellers: [
            users::LAHORE_PHOTOGRAPHER,
            users::LAHORE_THIRD_STUDIO,
            users::LAHORE_EDITOR,
            users::LAHORE_STUDIO,
            users::LAHORE_FREELANCER,
        ],
        buyers: [
            users::LAHORE_CINEMATOGRAPHER,
            users::LAHORE_SECOND_STUDIO,
            users::LAHORE_DRONE_OPERATOR,
        ],
    },
    City {
        price_percentage: 30,
        sellers: [
            users::JAIPUR_PHOTOGRAPHER,
            users::JAIPUR_THIRD_STUDIO,
            users::JAIPUR_EDITOR,
            users::JAIPUR_STUDIO,
            users::JAIPUR_FREELANCER,
        ],
        buyers: [
            users::JAIPUR_CINEMATOGRAPHER,
            users::JAIPUR_SECOND_STUDIO,
            users::JAIPUR_DRONE_OPERATOR,
        ],
    },
];

#[derive(serde::Deserialize)]
struct DemoListing {
    key: String,
    /// An index into `City::sellers`.
    seller: usize,
    /// In Pakistani rupees.
    price: i64,
    pictures: Vec<String>,
    status: Option<String>,
    /// The stars and text of each review, in the order of `City::buyers`.
    #[serde(default)]
    reviews: Vec<(i32, String)>,
    #[serde(flatten)]
    input: serde_json::Value,
}

pub async fn seed(demo: &Demo) {
    let listings: Vec<DemoListing> = serde_json::from_str(include_str!("market.json")).unwrap();
    for city in &CITIES {
        for (index, listing) in listings.iter().enumerate() {
            demo.rewind_clock(TimeDelta::hours(2 + (index * index) as i64 * 3));
            create_listing(demo, city, listing).await;
        }
    }
}

async fn create_listing(demo: &Demo, city: &City, listing: &DemoListing) {
    let user = city.sellers[listing.seller];
    let seller = demo.sign_in(user).await;
    let id = Demo::build_id(&format!("listing:{}:{}", user.city_id, listing.key));
    let mut photo_ids = vec![];
    for picture in &listing.pictures {
        photo_ids.push(
            demo.store_picture(seller.id, MediaPurpose::Listing, picture)
                .await,
        );
    }
    let mut input = listing.input.clone();
    input["cityId"] = json!(user.city_id);
    input["price"] = json!(listing.price * city.price_percentage / 100);
    input["photoIds"] = json!(photo_ids);
    seller.put_json(&format!("/listings/{id}"), input).await;
    if let Some(status) = &listing.status {
        seller
            .put_json(&format!("/listings/{id}/status"), json!({ "status": status }))
            .await;
    }
    for (buyer, (stars, text)) in city.buyers.iter().zip(&listing.reviews) {
        sqlx::query(
            "INSERT INTO listing_reviews (id, listing_id, listing_title, seller_id, author_id, stars, text, created_at)
             SELECT gen_random_uuid(), id, title, seller_id, $2, $3, $4, created_at + interval '1 hour'
             FROM listings WHERE id = $1",
        )
        .bind(id).bind(buyer.get_id()).bind(stars).bind(text)
        .execute(&demo.state.pool).await.unwrap();
    }
}
