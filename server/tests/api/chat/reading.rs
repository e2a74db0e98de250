use lamha_server::features::chat::service::mark_read;
use serde_json::json;
use sqlx::PgPool;

use super::Chat;
use crate::realtime::{connect_socket, receive_event};

#[sqlx::test(migrations = false)]
async fn counts_only_the_peers_messages_as_unread(pool: PgPool) {
    let chat = Chat::new(pool).await;

    chat.send_text(&chat.freelancer, "Salam").await;
    chat.send_text(&chat.freelancer, "Are you there?").await;
    chat.send_text(&chat.studio, "Written offline, before reading")
        .await;

    assert_eq!(chat.get_thread(&chat.studio).await["unreadCount"], 2);
}

#[sqlx::test(migrations = false)]
async fn counts_unread_threads_for_the_badge(pool: PgPool) {
    let chat = Chat::new(pool).await;

    chat.send_text(&chat.freelancer, "Salam").await;
    chat.send_text(&chat.freelancer, "Are you there?").await;

    assert_eq!(chat.studio.get_json("/threads/unread-count").await["count"], 1);
    assert_eq!(
        chat.freelancer.get_json("/threads/unread-count").await["count"],
        0
    );
}

#[sqlx::test(migrations = false)]
async fn tells_the_sender_that_a_message_is_read(pool: PgPool) {
    let chat = Chat::new(pool).await;
    chat.send_text(&chat.freelancer, "Salam").await;
    let server = chat.app.start_http_server();
    let mut socket = connect_socket(&server, &chat.studio).await;
    let mut sender_socket = connect_socket(&server, &chat.freelancer).await;

    socket
        .send_json(&json!({ "type": "thread:read", "threadId": chat.thread_id, "sequence": 1 }))
        .await;

    let expected =
        json!({ "type": "thread:read", "threadId": chat.thread_id, "userId": chat.studio.id, "sequence": 1 });
    assert_eq!(receive_event(&mut sender_socket, "thread:read").await, expected);
}

#[sqlx::test(migrations = false)]
async fn does_not_mark_future_messages_as_read(pool: PgPool) {
    let chat = Chat::new(pool).await;
    chat.send_text(&chat.freelancer, "Salam").await;

    mark_read(&chat.app.state, chat.studio.id, chat.thread_id, 99)
        .await
        .unwrap();
    chat.send_text(&chat.freelancer, "Are you there?").await;

    assert_eq!(chat.get_thread(&chat.studio).await["unreadCount"], 1);
}

#[sqlx::test(migrations = false)]
async fn does_not_move_the_read_position_back(pool: PgPool) {
    let chat = Chat::new(pool).await;
    chat.send_text(&chat.freelancer, "Salam").await;
    mark_read(&chat.app.state, chat.studio.id, chat.thread_id, 1)
        .await
        .unwrap();

    mark_read(&chat.app.state, chat.studio.id, chat.thread_id, 0)
        .await
        .unwrap();

    assert_eq!(chat.get_thread(&chat.freelancer).await["peerReadSequence"], 1);
}

#[sqlx::test(migrations = false)]
async fn ignores_a_receipt_from_a_non_member(pool: PgPool) {
    let chat = Chat::new(pool).await;
    chat.send_text(&chat.freelancer, "Salam").await;
    let stranger = chat.app.create_studio().await;

    mark_read(&chat.app.state, stranger.id, chat.thread_id, 1)
        .await
        .unwrap();

    assert_eq!(chat.get_thread(&chat.studio).await["unreadCount"], 1);
}
