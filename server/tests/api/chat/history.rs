use serde_json::json;
use sqlx::PgPool;

use super::Chat;
use crate::harness::ResponseExt;

async fn create_chat_with_five_messages(pool: PgPool) -> Chat {
    let chat = Chat::new(pool).await;
    for _ in 0..5 {
        chat.send_text(&chat.freelancer, "Salam").await;
    }
    chat
}

#[sqlx::test(migrations = false)]
async fn returns_the_newest_page_oldest_first(pool: PgPool) {
    let chat = create_chat_with_five_messages(pool).await;

    assert_eq!(
        chat.list_message_fields("limit=2", "sequence").await,
        json!([4, 5])
    );
}

#[sqlx::test(migrations = false)]
async fn returns_the_page_before_a_sequence(pool: PgPool) {
    let chat = create_chat_with_five_messages(pool).await;

    assert_eq!(
        chat.list_message_fields("before=4&limit=2", "sequence").await,
        json!([2, 3])
    );
}

#[sqlx::test(migrations = false)]
async fn returns_the_oldest_messages_after_a_sequence(pool: PgPool) {
    let chat = create_chat_with_five_messages(pool).await;

    assert_eq!(
        chat.list_message_fields("after=1&limit=2", "sequence").await,
        json!([2, 3])
    );
}

#[sqlx::test(migrations = false)]
async fn returns_nothing_after_the_largest_integer(pool: PgPool) {
    let chat = create_chat_with_five_messages(pool).await;

    assert_eq!(
        chat.list_message_fields("after=9223372036854775807", "sequence")
            .await,
        json!([])
    );
}

#[sqlx::test(migrations = false)]
async fn returns_nothing_before_the_smallest_integer(pool: PgPool) {
    let chat = create_chat_with_five_messages(pool).await;

    assert_eq!(
        chat.list_message_fields("before=-9223372036854775808", "sequence")
            .await,
        json!([])
    );
}

#[sqlx::test(migrations = false)]
async fn hides_messages_from_a_non_member(pool: PgPool) {
    let chat = create_chat_with_five_messages(pool).await;
    let stranger = chat.app.create_studio().await;

    stranger
        .get(&format!("/threads/{}/messages", chat.thread_id))
        .await
        .assert_error_code("not_found");
}
