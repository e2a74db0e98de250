use serde_json::json;
use sqlx::PgPool;

use super::{Chat, exchange_frame, send_message};
use crate::{harness::ResponseExt, realtime::connect_socket};

/// Returns the path of a photo that the studio has sent.
async fn send_photo(chat: &Chat) -> String {
    let photo_id = chat.studio.upload_image("chat").await;
    send_message(&chat.app, &chat.studio, chat.thread_id, "", Some(photo_id)).await;
    format!("/media/{photo_id}")
}

#[sqlx::test(migrations = false)]
async fn lets_the_recipient_read_a_photo(pool: PgPool) {
    let chat = Chat::new(pool).await;

    let path = send_photo(&chat).await;

    chat.freelancer.get(&path).await.assert_status_ok();
}

#[sqlx::test(migrations = false)]
async fn hides_a_photo_from_a_non_member(pool: PgPool) {
    let chat = Chat::new(pool).await;

    let path = send_photo(&chat).await;

    chat.app
        .create_studio()
        .await
        .get(&path)
        .await
        .assert_error_code("not_found");
}

#[sqlx::test(migrations = false)]
async fn rejects_a_photo_that_another_user_uploaded(pool: PgPool) {
    let chat = Chat::new(pool).await;
    let server = chat.app.start_http_server();
    let mut socket = connect_socket(&server, &chat.studio).await;
    let mut frame = chat.build_frame("");
    frame["photoId"] = json!(chat.freelancer.upload_image("chat").await);

    assert_eq!(exchange_frame(&mut socket, &frame).await["code"], "invalid");
}

#[sqlx::test(migrations = false)]
async fn keeps_the_message_when_its_photo_is_deleted(pool: PgPool) {
    let chat = Chat::new(pool).await;
    send_photo(&chat).await;

    sqlx::query("DELETE FROM media")
        .execute(&chat.app.pool)
        .await
        .unwrap();

    assert_eq!(chat.list_message_fields("", "photoId").await, json!([null]));
}
