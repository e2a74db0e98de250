mod sockets;

use std::time::Duration;

use axum_test::{TestResponse, TestServer, TestWebSocket, WsMessage};
use serde_json::Value;
use tokio::time::timeout;

use crate::harness::ApiClient;

/// Only ends a test that would otherwise hang.
const RECEIVE_TIMEOUT: Duration = Duration::from_secs(60);

async fn request_socket(server: &TestServer, token: &str) -> TestResponse {
    server
        .get_websocket("/socket")
        .add_header("sec-websocket-protocol", format!("lamha, {token}"))
        .await
}

/// Returns a socket that has received `ready`. `server` comes from `TestApp::start_http_server`.
pub async fn connect_socket(server: &TestServer, user: &ApiClient) -> TestWebSocket {
    let mut socket = request_socket(server, &user.token).await.into_websocket().await;
    receive_event(&mut socket, "ready").await;
    socket
}

/// Returns the next event of `event_type`, and skips others.
pub async fn receive_event(socket: &mut TestWebSocket, event_type: &str) -> Value {
    loop {
        let event: Value = timeout(RECEIVE_TIMEOUT, socket.receive_json()).await.unwrap();
        if event["type"] == event_type {
            return event;
        }
    }
}

async fn receive_close_code(socket: &mut TestWebSocket) -> u16 {
    loop {
        if let WsMessage::Close(frame) = timeout(RECEIVE_TIMEOUT, socket.receive_message()).await.unwrap() {
            return frame.unwrap().code.into();
        }
    }
}
