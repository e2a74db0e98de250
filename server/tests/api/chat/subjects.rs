use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::{Chat, list_item_fields, send_message};
use crate::{
    harness::{ApiClient, ResponseExt, get_id},
    jobs::PostedJob,
};

async fn insert_listing(chat: &Chat, seller: &ApiClient) -> Uuid {
    let statement =
        "INSERT INTO listings (id, seller_id, kind, category, title, search_text, description, condition,
                                           price, city_id, country, currency, created_at)
                     VALUES (gen_random_uuid(), $1, 'sale', 'lens', '50 mm lens', '', '', 'good',
                             48000, 'pk-lahore', 'PK', 'PKR', now())
                     RETURNING id";
    sqlx::query_scalar(statement)
        .bind(seller.id)
        .fetch_one(&chat.app.pool)
        .await
        .unwrap()
}

/// Returns the id of a thread in which the studio has asked about the freelancer's listing.
async fn ask_about_listing(chat: &Chat) -> Uuid {
    let body =
        json!({ "userId": chat.freelancer.id, "listingId": insert_listing(chat, &chat.freelancer).await });
    let thread_id = get_id(&chat.studio.post_json("/threads", body).await);
    send_message(&chat.app, &chat.studio, thread_id, "Is it available?", None).await;
    thread_id
}

#[sqlx::test(migrations = false)]
async fn opens_a_separate_thread_for_a_subject(pool: PgPool) {
    let chat = Chat::new(pool).await;

    assert_ne!(ask_about_listing(&chat).await, chat.thread_id);
}

#[sqlx::test(migrations = false)]
async fn shows_the_listings_card(pool: PgPool) {
    let chat = Chat::new(pool).await;
    let thread_id = ask_about_listing(&chat).await;

    let subject = &chat.freelancer.get_json(&format!("/threads/{thread_id}")).await["subject"];

    assert_eq!(
        (&subject["title"], &subject["amount"]),
        (&json!("50 mm lens"), &json!(48_000))
    );
}

#[sqlx::test(migrations = false)]
async fn searches_by_the_subjects_title(pool: PgPool) {
    let chat = Chat::new(pool).await;
    let thread_id = ask_about_listing(&chat).await;

    let page = chat.studio.get_json("/threads?search=LENS").await;

    assert_eq!(list_item_fields(&page, "id"), json!([thread_id]));
}

#[sqlx::test(migrations = false)]
async fn refuses_a_subject_of_a_third_user(pool: PgPool) {
    let chat = Chat::new(pool).await;
    let listing_id = insert_listing(&chat, &chat.app.create_studio().await).await;

    let body = json!({ "userId": chat.freelancer.id, "listingId": listing_id });

    chat.studio
        .post("/threads")
        .json(&body)
        .await
        .assert_error_code("not_found");
}

#[sqlx::test(migrations = false)]
async fn keeps_the_thread_when_its_subject_is_deleted(pool: PgPool) {
    let chat = Chat::new(pool).await;
    let thread_id = ask_about_listing(&chat).await;

    sqlx::query("DELETE FROM listings")
        .execute(&chat.app.pool)
        .await
        .unwrap();

    assert!(chat.studio.get_json(&format!("/threads/{thread_id}")).await["subject"].is_null());
}

#[sqlx::test(migrations = false)]
async fn shows_the_jobs_card(pool: PgPool) {
    let chat = Chat::new(pool).await;
    let job = PostedJob::create(&chat.app).await;
    let body = json!({ "userId": job.studio.id, "jobId": job.path.strip_prefix("/jobs/") });

    let thread = chat.freelancer.post_json("/threads", body).await;

    assert_eq!(thread["subject"]["title"], "Wedding in DHA");
}
