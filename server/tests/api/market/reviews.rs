use axum_test::TestResponse;
use lamha_server::features::market::service::delete_listing_review;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::{create_listing, set_status};
use crate::harness::{ApiClient, ResponseExt, TestApp};

const REVIEW_ID: Uuid = Uuid::from_u128(1);

struct Deal {
    app: TestApp,
    seller: ApiClient,
    buyer: ApiClient,
    listing_id: Uuid,
}

impl Deal {
    /// The buyer writes the thread's first message and the seller its second.
    async fn with_message_count(pool: PgPool, message_count: usize) -> Self {
        let app = TestApp::new(pool).await;
        let (seller, buyer) = (app.create_studio().await, app.create_freelancer().await);
        let listing_id = create_listing(&seller, json!({})).await;
        sqlx::query(
            "WITH thread AS (
                 INSERT INTO threads (id, first_user_id, second_user_id, listing_id)
                 VALUES (gen_random_uuid(), least($1, $2), greatest($1, $2), $3) RETURNING id
             )
             INSERT INTO messages (id, thread_id, sequence, sender_id, text, sent_at)
             SELECT gen_random_uuid(), thread.id, sequence, sender_id, 'Hello', now()
             FROM thread, unnest($4) WITH ORDINALITY AS sender (sender_id, sequence)",
        )
        .bind(buyer.id)
        .bind(seller.id)
        .bind(listing_id)
        .bind(&[buyer.id, seller.id][..message_count])
        .execute(&app.pool)
        .await
        .unwrap();
        Self {
            app,
            seller,
            buyer,
            listing_id,
        }
    }

    async fn send_review(&self, author: &ApiClient, id: Uuid, stars: i32) -> TestResponse {
        let input = json!({ "id": id, "stars": stars, "text": "As described" });
        author
            .post(&format!("/listings/{}/reviews", self.listing_id))
            .json(&input)
            .await
    }

    async fn get_listing(&self) -> Value {
        self.buyer
            .get_json(&format!("/listings/{}", self.listing_id))
            .await
    }
}

#[sqlx::test(migrations = false)]
async fn a_review_needs_the_sellers_reply(pool: PgPool) {
    let deal = Deal::with_message_count(pool, 1).await;

    let response = deal.send_review(&deal.buyer, REVIEW_ID, 5).await;

    response.assert_error_code("listing_not_discussed");
}

#[sqlx::test(migrations = false)]
async fn a_seller_cannot_review_their_own_listing(pool: PgPool) {
    let deal = Deal::with_message_count(pool, 2).await;

    let response = deal.send_review(&deal.seller, REVIEW_ID, 5).await;

    response.assert_error_code("listing_not_discussed");
}

#[sqlx::test(migrations = false)]
async fn a_resent_review_counts_once_in_the_seller_rating(pool: PgPool) {
    let deal = Deal::with_message_count(pool, 2).await;

    for _ in 0..2 {
        deal.send_review(&deal.buyer, REVIEW_ID, 4)
            .await
            .assert_status_success();
    }

    let listing = deal.get_listing().await;
    assert_eq!(listing["sellerRatingAverage"], 4.0);
    assert_eq!(listing["sellerRatingCount"], 1);
}

#[sqlx::test(migrations = false)]
async fn a_buyer_reviews_a_listing_once(pool: PgPool) {
    let deal = Deal::with_message_count(pool, 2).await;
    deal.send_review(&deal.buyer, REVIEW_ID, 4).await;

    let response = deal.send_review(&deal.buyer, Uuid::new_v4(), 1).await;

    response.assert_error_code("listing_already_reviewed");
    assert_eq!(deal.get_listing().await["canReview"], false);
}

#[sqlx::test(migrations = false)]
async fn a_block_does_not_prevent_a_review(pool: PgPool) {
    let deal = Deal::with_message_count(pool, 2).await;

    deal.app.block_user(deal.seller.id, deal.buyer.id).await;

    assert_eq!(deal.get_listing().await["canReview"], true);
}

#[sqlx::test(migrations = false)]
async fn a_review_outlives_its_listing(pool: PgPool) {
    let deal = Deal::with_message_count(pool, 2).await;
    deal.send_review(&deal.buyer, REVIEW_ID, 5).await;

    deal.seller
        .delete(&format!("/listings/{}", deal.listing_id))
        .await
        .assert_status_success();

    let reviews = deal
        .buyer
        .get_json(&format!("/sellers/{}/reviews", deal.seller.id))
        .await;
    assert_eq!(reviews["items"][0]["listingTitle"], "50 mm lens");
}

#[sqlx::test(migrations = false)]
async fn deleting_a_review_removes_it_from_the_rating(pool: PgPool) {
    let deal = Deal::with_message_count(pool, 2).await;
    deal.send_review(&deal.buyer, REVIEW_ID, 1).await;

    delete_listing_review(&mut deal.app.pool.acquire().await.unwrap(), REVIEW_ID)
        .await
        .unwrap();

    assert_eq!(deal.get_listing().await["sellerRatingCount"], 0);
}

#[sqlx::test(migrations = false)]
async fn marking_sold_invites_the_buyer_to_review(pool: PgPool) {
    let deal = Deal::with_message_count(pool, 2).await;

    set_status(&deal.seller, deal.listing_id, "sold").await;

    let notifications = deal.buyer.get_json("/notifications").await;
    assert_eq!(
        notifications["items"][0]["target"],
        json!({ "type": "listing", "id": deal.listing_id })
    );
}
