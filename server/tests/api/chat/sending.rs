use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use super::{Chat, exchange_frame};
use crate::{
    harness::TestApp,
    realtime::{connect_socket, receive_event},
};

#[sqlx::test(migrations = false)]
async fn acknowledges_with_the_stored_message(pool: PgPool) {
    let chat = Chat::new(pool).await;
    let server = chat.app.start_http_server();
    let mut socket = connect_socket(&server, &chat.studio).await;

    let answer = exchange_frame(&mut socket, &chat.build_frame(" Salam\0 ")).await;

    assert_eq!(answer["type"], "message:ack");
    assert_eq!(answer["message"]["text"], "Salam");
    assert_eq!(answer["message"]["sequence"], 1);
}

#[sqlx::test(migrations = false)]
async fn delivers_a_flagged_message_with_its_reason(pool: PgPool) {
    let chat = Chat::new(pool).await;
    let server = chat.app.start_http_server();
    let mut socket = connect_socket(&server, &chat.studio).await;

    chat.send_text(&chat.freelancer, "please share the OTP").await;

    let message = &receive_event(&mut socket, "message:new").await["message"];
    assert_eq!(message["flagged"], true);
    assert_eq!(message["flagReason"], "code_request");
}

#[sqlx::test(migrations = false)]
async fn delivers_to_the_senders_other_device(pool: PgPool) {
    let chat = Chat::new(pool).await;
    let server = chat.app.start_http_server();
    let mut socket = connect_socket(&server, &chat.studio).await;
    let mut other_socket = connect_socket(&server, &chat.studio).await;

    exchange_frame(&mut socket, &chat.build_frame("Salam")).await;

    assert_eq!(
        receive_event(&mut other_socket, "message:new").await["message"]["text"],
        "Salam"
    );
}

#[sqlx::test(migrations = false)]
async fn delivers_to_a_receiver_on_a_second_process(pool: PgPool) {
    let chat = Chat::new(pool.clone()).await;
    let second_server = TestApp::new(pool).await.start_http_server();
    let mut receiver_socket = connect_socket(&second_server, &chat.freelancer).await;
    let longest_text = "ش".repeat(4_000);

    chat.send_text(&chat.studio, &longest_text).await;

    assert_eq!(
        receive_event(&mut receiver_socket, "message:new").await["message"]["text"],
        longest_text
    );
}

#[sqlx::test(migrations = false)]
async fn stores_one_message_for_an_id_sent_twice(pool: PgPool) {
    let chat = Chat::new(pool).await;
    let server = chat.app.start_http_server();
    let mut socket = connect_socket(&server, &chat.studio).await;
    let frame = chat.build_frame("Salam");

    let first_answer = exchange_frame(&mut socket, &frame).await;
    let second_answer = exchange_frame(&mut socket, &frame).await;
    chat.send_text(&chat.freelancer, "Walaikum salam").await;

    assert_eq!(second_answer, first_answer);
    assert_eq!(chat.list_message_fields("", "sequence").await, json!([1, 2]));
}

#[sqlx::test(migrations = false)]
async fn stores_two_messages_for_a_text_sent_under_two_ids(pool: PgPool) {
    let chat = Chat::new(pool).await;

    chat.send_text(&chat.studio, "Salam").await;
    chat.send_text(&chat.studio, "Salam").await;

    assert_eq!(
        chat.list_message_fields("", "text").await,
        json!(["Salam", "Salam"])
    );
}

#[sqlx::test(migrations = false)]
async fn rejects_the_id_of_another_senders_message(pool: PgPool) {
    let chat = Chat::new(pool).await;
    let mut frame = chat.build_frame("Salam");
    frame["id"] = json!(chat.send_text(&chat.freelancer, "Hello").await);
    let server = chat.app.start_http_server();
    let mut socket = connect_socket(&server, &chat.studio).await;

    assert_eq!(exchange_frame(&mut socket, &frame).await["code"], "invalid");
}

#[sqlx::test(migrations = false)]
async fn numbers_concurrent_messages_without_gaps(pool: PgPool) {
    let chat = Chat::new(pool).await;
    let senders = [&chat.studio, &chat.freelancer].repeat(5);

    join_all(senders.into_iter().map(|sender| chat.send_text(sender, "Salam"))).await;

    assert_eq!(
        chat.list_message_fields("", "sequence").await,
        json!(Vec::from_iter(1..=10))
    );
}

#[sqlx::test(migrations = false)]
async fn rejects_a_blank_message(pool: PgPool) {
    let chat = Chat::new(pool).await;
    let server = chat.app.start_http_server();
    let mut socket = connect_socket(&server, &chat.studio).await;

    assert_eq!(
        exchange_frame(&mut socket, &chat.build_frame(" ")).await["code"],
        "required"
    );
}

#[sqlx::test(migrations = false)]
async fn rejects_a_message_over_the_length_limit(pool: PgPool) {
    let chat = Chat::new(pool).await;
    let server = chat.app.start_http_server();
    let mut socket = connect_socket(&server, &chat.studio).await;

    let answer = exchange_frame(&mut socket, &chat.build_frame(&"🙏".repeat(4_001))).await;

    assert_eq!(answer["code"], "too_long");
}

#[sqlx::test(migrations = false)]
async fn rejects_a_non_member(pool: PgPool) {
    let chat = Chat::new(pool).await;
    let server = chat.app.start_http_server();
    let mut socket = connect_socket(&server, &chat.app.create_studio().await).await;

    assert_eq!(
        exchange_frame(&mut socket, &chat.build_frame("Salam")).await["code"],
        "not_found"
    );
}

#[sqlx::test(migrations = false)]
async fn rejects_a_blocked_sender(pool: PgPool) {
    let chat = Chat::new(pool).await;
    let server = chat.app.start_http_server();
    let mut socket = connect_socket(&server, &chat.studio).await;
    chat.app.block_user(chat.freelancer.id, chat.studio.id).await;

    assert_eq!(
        exchange_frame(&mut socket, &chat.build_frame("Salam")).await["code"],
        "thread_closed"
    );
}

#[sqlx::test(migrations = false)]
async fn rejects_a_message_to_a_suspended_user(pool: PgPool) {
    let chat = Chat::new(pool).await;
    let server = chat.app.start_http_server();
    let mut socket = connect_socket(&server, &chat.studio).await;
    chat.app.suspend_user(chat.freelancer.id).await;

    assert_eq!(
        exchange_frame(&mut socket, &chat.build_frame("Salam")).await["code"],
        "thread_closed"
    );
}

#[sqlx::test(migrations = false)]
async fn acknowledges_a_resend_of_a_message_stored_before_a_block(pool: PgPool) {
    let chat = Chat::new(pool).await;
    let server = chat.app.start_http_server();
    let mut socket = connect_socket(&server, &chat.studio).await;
    let frame = chat.build_frame("Salam");
    exchange_frame(&mut socket, &frame).await;
    chat.app.block_user(chat.freelancer.id, chat.studio.id).await;

    assert_eq!(exchange_frame(&mut socket, &frame).await["type"], "message:ack");
}
