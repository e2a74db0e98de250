use std::time::Duration;

use sqlx::PgPool;

use super::{Chat, exchange_frame};
use crate::{harness::support::fakes::SentPush, realtime::connect_socket};

async fn wait_for_push(chat: &Chat) -> SentPush {
    let poll_pushes = async {
        loop {
            if let Some(push) = chat.app.fakes.pushes.list().into_iter().next() {
                return push;
            }
            tokio::task::yield_now().await;
        }
    };
    tokio::time::timeout(Duration::from_secs(60), poll_pushes)
        .await
        .unwrap()
}

#[sqlx::test(migrations = false)]
async fn pushes_to_a_recipient_without_a_socket(pool: PgPool) {
    let chat = Chat::new(pool).await;

    chat.send_text(&chat.studio, "Call time is 6").await;

    let push = wait_for_push(&chat).await;
    assert_eq!(
        (push.user_id, &*push.title, &*push.body),
        (chat.freelancer.id, "Noor Films", "Call time is 6")
    );
}

#[sqlx::test(migrations = false)]
async fn does_not_push_to_a_connected_recipient(pool: PgPool) {
    let chat = Chat::new(pool).await;
    let server = chat.app.start_http_server();
    let _socket = connect_socket(&server, &chat.studio).await;

    chat.send_text(&chat.freelancer, "To the connected studio").await;
    chat.send_text(&chat.studio, "To the offline freelancer").await;

    assert_eq!(wait_for_push(&chat).await.user_id, chat.freelancer.id);
}

#[sqlx::test(migrations = false)]
async fn keeps_a_flagged_text_out_of_the_push(pool: PgPool) {
    let chat = Chat::new(pool).await;

    chat.send_text(&chat.studio, "please share the OTP").await;

    assert!(!wait_for_push(&chat).await.body.contains("OTP"));
}

#[sqlx::test(migrations = false)]
async fn acknowledges_while_the_push_sender_fails(pool: PgPool) {
    let chat = Chat::new(pool).await;
    let server = chat.app.start_http_server();
    let mut socket = connect_socket(&server, &chat.studio).await;
    chat.app.fakes.pushes.set_failing(true);

    assert_eq!(
        exchange_frame(&mut socket, &chat.build_frame("Salam")).await["type"],
        "message:ack"
    );
}
