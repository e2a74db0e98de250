use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;

use super::{Chat, list_item_fields, open_thread, send_message};
use crate::harness::ResponseExt;

#[sqlx::test(migrations = false)]
async fn gives_both_users_the_same_thread(pool: PgPool) {
    let chat = Chat::new(pool).await;

    assert_eq!(open_thread(&chat.freelancer, &chat.studio).await, chat.thread_id);
}

#[sqlx::test(migrations = false)]
async fn refuses_a_thread_with_oneself(pool: PgPool) {
    let chat = Chat::new(pool).await;

    let response = chat
        .studio
        .post("/threads")
        .json(&json!({ "userId": chat.studio.id }))
        .await;

    response.assert_error_code("not_found");
}

#[sqlx::test(migrations = false)]
async fn refuses_a_new_thread_with_a_blocker(pool: PgPool) {
    let chat = Chat::new(pool).await;
    let blocker = chat.app.create_freelancer().await;
    chat.app.block_user(blocker.id, chat.studio.id).await;

    let response = chat
        .studio
        .post("/threads")
        .json(&json!({ "userId": blocker.id }))
        .await;

    response.assert_error_code("not_found");
}

#[sqlx::test(migrations = false)]
async fn shows_a_block_only_to_the_blocker(pool: PgPool) {
    let chat = Chat::new(pool).await;

    chat.app.block_user(chat.studio.id, chat.freelancer.id).await;

    assert_eq!(chat.get_thread(&chat.studio).await["status"], "blocked");
    assert_eq!(chat.get_thread(&chat.freelancer).await["status"], "closed");
}

#[sqlx::test(migrations = false)]
async fn hides_a_thread_from_a_non_member(pool: PgPool) {
    let chat = Chat::new(pool).await;
    let stranger = chat.app.create_studio().await;

    stranger
        .get(&format!("/threads/{}", chat.thread_id))
        .await
        .assert_error_code("not_found");
}

#[sqlx::test(migrations = false)]
async fn does_not_list_an_empty_thread(pool: PgPool) {
    let chat = Chat::new(pool).await;

    assert_eq!(chat.freelancer.get_json("/threads").await["items"], json!([]));
}

#[sqlx::test(migrations = false)]
async fn lists_a_thread_with_its_last_message(pool: PgPool) {
    let chat = Chat::new(pool).await;
    chat.send_text(&chat.studio, "Salam").await;
    chat.send_text(&chat.studio, "Free on the 14th?").await;

    let page = chat.freelancer.get_json("/threads").await;

    assert_eq!(page["items"][0]["lastMessage"]["text"], "Free on the 14th?");
}

#[sqlx::test(migrations = false)]
async fn pages_threads_from_the_newest(pool: PgPool) {
    let chat = Chat::new(pool).await;
    chat.send_text(&chat.studio, "Salam").await;
    chat.app.advance_time(TimeDelta::minutes(1));
    let newer_id = open_thread(&chat.studio, &chat.app.create_freelancer().await).await;
    send_message(&chat.app, &chat.studio, newer_id, "Salam", None).await;

    let first_page = chat.studio.get_json("/threads?limit=1").await;
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = chat
        .studio
        .get_json(&format!("/threads?limit=1&cursor={cursor}"))
        .await;

    assert_eq!(list_item_fields(&first_page, "id"), json!([newer_id]));
    assert_eq!(list_item_fields(&second_page, "id"), json!([chat.thread_id]));
}

#[sqlx::test(migrations = false)]
async fn searches_by_the_peers_name(pool: PgPool) {
    let chat = Chat::new(pool).await;
    chat.send_text(&chat.studio, "Salam").await;

    let matching_page = chat.studio.get_json("/threads?search=qures").await;
    let wildcard_page = chat.studio.get_json("/threads?search=%25").await;

    assert_eq!(list_item_fields(&matching_page, "id"), json!([chat.thread_id]));
    assert_eq!(wildcard_page["items"], json!([]));
}
