mod history;
mod photos;
mod pushes;
mod reading;
mod safety;
mod sending;
mod subjects;
mod threads;

use axum_test::TestWebSocket;
use lamha_server::features::chat::{service, types::NewMessage};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::harness::{ApiClient, TestApp, get_id};

/// A studio and a freelancer with an empty thread.
pub struct Chat {
    pub app: TestApp,
    pub studio: ApiClient,
    pub freelancer: ApiClient,
    pub thread_id: Uuid,
}

impl Chat {
    pub async fn new(pool: PgPool) -> Self {
        let app = TestApp::new(pool).await;
        let (studio, freelancer) = (app.create_studio().await, app.create_freelancer().await);
        let thread_id = open_thread(&studio, &freelancer).await;
        Self {
            app,
            studio,
            freelancer,
            thread_id,
        }
    }

    /// Sends a text without a socket, and returns the message's id.
    pub async fn send_text(&self, sender: &ApiClient, text: &str) -> Uuid {
        send_message(&self.app, sender, self.thread_id, text, None).await
    }

    fn build_frame(&self, text: &str) -> Value {
        json!({ "type": "message:send", "id": Uuid::new_v4(), "threadId": self.thread_id, "text": text })
    }

    async fn get_thread(&self, member: &ApiClient) -> Value {
        member.get_json(&format!("/threads/{}", self.thread_id)).await
    }

    /// Returns `field` of each message that `query` selects.
    async fn list_message_fields(&self, query: &str, field: &str) -> Value {
        let page = self
            .studio
            .get_json(&format!("/threads/{}/messages?{query}", self.thread_id))
            .await;
        list_item_fields(&page, field)
    }
}

async fn open_thread(user: &ApiClient, peer: &ApiClient) -> Uuid {
    get_id(&user.post_json("/threads", json!({ "userId": peer.id })).await)
}

pub async fn send_message(
    app: &TestApp,
    sender: &ApiClient,
    thread_id: Uuid,
    text: &str,
    photo_id: Option<Uuid>,
) -> Uuid {
    let input = NewMessage {
        id: Uuid::new_v4(),
        thread_id,
        text: text.to_owned(),
        photo_id,
    };
    service::send_message(&app.state, sender.id, input, None)
        .await
        .unwrap()
        .id
}

/// Returns the next event, which for a quiet socket is the answer to `frame`.
async fn exchange_frame(socket: &mut TestWebSocket, frame: &Value) -> Value {
    socket.send_json(frame).await.receive_json().await
}

fn list_item_fields(page: &Value, field: &str) -> Value {
    page["items"]
        .as_array()
        .unwrap()
        .iter()
        .map(|item| item[field].clone())
        .collect()
}
