use serde_json::json;
use sqlx::PgPool;

use super::{connect_socket, receive_close_code, receive_event, request_socket};
use crate::{
    harness::{ResponseExt, TestApp},
    sync::device::create_client,
};

const SESSION_ENDED: u16 = 4401;
const TRY_AGAIN: u16 = 1013;

#[sqlx::test(migrations = false)]
async fn refuses_an_invalid_token(pool: PgPool) {
    let app = TestApp::new(pool).await;

    request_socket(&app.start_http_server(), "invalid")
        .await
        .assert_error_code("unauthenticated");
}

#[sqlx::test(migrations = false)]
async fn answers_a_malformed_frame_and_stays_open(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let server = app.start_http_server();
    let mut socket = connect_socket(&server, &app.create_studio().await).await;

    socket
        .send_text("{")
        .await
        .send_json(&json!({ "type": "ping" }))
        .await;

    assert_eq!(
        receive_event(&mut socket, "error").await["code"],
        "malformed_frame"
    );
    receive_event(&mut socket, "pong").await;
}

#[sqlx::test(migrations = false)]
async fn answers_an_oversized_frame_without_affecting_another_socket(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (server, studio) = (app.start_http_server(), app.create_studio().await);
    let mut socket = connect_socket(&server, &studio).await;
    let mut other_socket = connect_socket(&server, &studio).await;

    socket.send_text("a".repeat(33 * 1024)).await;

    assert_eq!(
        receive_event(&mut socket, "error").await["code"],
        "frame_too_large"
    );
    other_socket.send_json(&json!({ "type": "ping" })).await;
    receive_event(&mut other_socket, "pong").await;
}

#[sqlx::test(migrations = false)]
async fn answers_too_frequent_frames_with_an_error(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let server = app.start_http_server();
    let mut socket = connect_socket(&server, &app.create_studio().await).await;

    for _ in 0..1_000 {
        socket.send_json(&json!({ "type": "ping" })).await;
    }

    assert_eq!(receive_event(&mut socket, "error").await["code"], "rate_limited");
}

#[sqlx::test(migrations = false)]
async fn signing_out_closes_only_that_sessions_socket(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (server, studio) = (app.start_http_server(), app.create_studio().await);
    let mut socket = connect_socket(&server, &studio).await;
    let mut other_socket = connect_socket(&server, &app.sign_in(studio.id).await).await;

    studio.post("/auth/sign-out").await.assert_status_success();

    assert_eq!(receive_close_code(&mut socket).await, SESSION_ENDED);
    other_socket.send_json(&json!({ "type": "ping" })).await;
    receive_event(&mut other_socket, "pong").await;
}

#[sqlx::test(migrations = false)]
async fn suspension_closes_the_socket(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (server, studio) = (app.start_http_server(), app.create_studio().await);
    let mut socket = connect_socket(&server, &studio).await;

    app.suspend_user(studio.id).await;

    assert_eq!(receive_close_code(&mut socket).await, SESSION_ENDED);
}

#[sqlx::test(migrations = false)]
async fn a_write_signals_a_socket_on_another_process(pool: PgPool) {
    let (app, other_process) = (TestApp::new(pool.clone()).await, TestApp::new(pool).await);
    let (server, studio) = (other_process.start_http_server(), app.create_studio().await);
    let mut socket = connect_socket(&server, &studio).await;

    create_client(&studio, "Omar").await;

    receive_event(&mut socket, "sync:changed").await;
}

#[sqlx::test(migrations = false)]
async fn sockets_reconnect_after_the_listener_lost_its_connection(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let server = app.start_http_server();
    let mut socket = connect_socket(&server, &app.create_studio().await).await;

    let statement = "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
                     WHERE datname = current_database() AND query LIKE 'LISTEN%'";
    sqlx::query(statement).execute(&app.pool).await.unwrap();

    assert_eq!(receive_close_code(&mut socket).await, TRY_AGAIN);
}
