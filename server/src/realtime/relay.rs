//! Carries events between server processes over PostgreSQL's LISTEN and NOTIFY.

use std::collections::HashMap;
use std::sync::Arc;
use std::time::Duration;

use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use sqlx::postgres::PgListener;
use tokio::sync::mpsc;
use uuid::Uuid;

use super::events::ServerEvent;
use super::hub::{Hub, SocketCommand};
use crate::features::chat::queries::messages::load_messages;

const EVENT_CHANNEL: &str = "realtime_events";
/// Database triggers send a user's id here when one of that user's sessions may have ended.
const REVOCATION_CHANNEL: &str = "session_revocations";
/// NOTIFY takes 8,000 bytes: under 245 for each message, so messages hold ids and no user text.
const MAX_BATCH_SIZE: usize = 32;
const RETRY_DELAY: Duration = Duration::from_secs(1);

#[derive(Serialize, Deserialize)]
pub enum RelayMessage {
    /// An event that holds only ids.
    Event { user_id: Uuid, event: ServerEvent },
    /// A process that has a socket of a member loads the message itself.
    ChatMessage { message_id: Uuid, member_ids: [Uuid; 2] },
}

#[derive(Serialize, Deserialize)]
struct RelayBatch {
    process_id: Uuid,
    messages: Vec<RelayMessage>,
}

/// Sends whatever is queued as one NOTIFY, outside any write transaction.
pub async fn run_publisher(pool: PgPool, process_id: Uuid, mut queue: mpsc::Receiver<RelayMessage>) {
    loop {
        let mut batch = RelayBatch {
            process_id,
            messages: Vec::new(),
        };
        if queue.recv_many(&mut batch.messages, MAX_BATCH_SIZE).await == 0 {
            return;
        }
        let payload = serde_json::to_string(&batch).expect("RelayBatch has only string keys");
        while let Err(error) = send_notify(&pool, &payload).await {
            match error {
                sqlx::Error::PoolClosed => return,
                sqlx::Error::Database(ref cause) if cause.code().as_deref() == Some("22023") => {
                    tracing::error!(%error, byte_count = payload.len(), "NOTIFY payload is too long");
                    break;
                }
                _ => tracing::warn!(%error, "NOTIFY failed, retrying"),
            }
            tokio::time::sleep(RETRY_DELAY).await;
        }
    }
}

async fn send_notify(pool: &PgPool, payload: &str) -> sqlx::Result<()> {
    sqlx::query!("SELECT FROM pg_notify($1, $2)", EVENT_CHANNEL, payload)
        .execute(pool)
        .await?;
    Ok(())
}

pub async fn connect_listener(pool: &PgPool) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(pool).await?;
    listener.eager_reconnect(false);
    listener.listen_all([EVENT_CHANNEL, REVOCATION_CHANNEL]).await?;
    Ok(listener)
}

/// Delivers other processes' messages to `hub` until `pool` closes.
pub async fn run_listener(pool: PgPool, process_id: Uuid, hub: Arc<Hub>, mut listener: PgListener) {
    loop {
        while let Ok(Some(notification)) = listener.try_recv().await {
            if notification.channel() == REVOCATION_CHANNEL {
                deliver_revocation(&hub, notification.payload());
            } else {
                deliver_batch(&pool, &hub, process_id, notification.payload()).await;
            }
        }
        drop(listener);
        listener = loop {
            match connect_listener(&pool).await {
                Ok(listener) => break listener,
                Err(sqlx::Error::PoolClosed) => return,
                Err(error) => tracing::warn!(%error, "LISTEN failed, retrying"),
            }
            tokio::time::sleep(RETRY_DELAY).await;
        };
        // Events and revocations were lost meanwhile. Reconnecting makes each device catch up.
        hub.close_all();
    }
}

fn deliver_revocation(hub: &Hub, payload: &str) {
    match payload.parse() {
        Ok(user_id) => hub.send_command(user_id, &SocketCommand::CheckSession),
        Err(error) => tracing::warn!(%error, payload, "revocation payload is not a user id"),
    }
}

async fn deliver_batch(pool: &PgPool, hub: &Hub, process_id: Uuid, payload: &str) {
    let messages = match serde_json::from_str::<RelayBatch>(payload) {
        Ok(batch) if batch.process_id == process_id => return,
        Ok(batch) => batch.messages,
        Err(error) => return tracing::warn!(%error, "NOTIFY payload is not a RelayBatch"),
    };
    let mut members_by_message = HashMap::new();
    for message in messages {
        match message {
            RelayMessage::Event { user_id, event } => hub.send_event(user_id, &event),
            RelayMessage::ChatMessage {
                message_id,
                member_ids,
            } => {
                if member_ids.iter().any(|&user_id| hub.is_connected(user_id)) {
                    members_by_message.insert(message_id, member_ids);
                }
            }
        }
    }
    if !members_by_message.is_empty() {
        deliver_chat_messages(pool, hub, members_by_message).await;
    }
}

async fn deliver_chat_messages(pool: &PgPool, hub: &Hub, members_by_message: HashMap<Uuid, [Uuid; 2]>) {
    let message_ids: Vec<Uuid> = members_by_message.keys().copied().collect();
    match load_messages(pool, &message_ids).await {
        Ok(messages) => {
            for message in messages {
                let member_ids = members_by_message[&message.id];
                let event = ServerEvent::MessageNew {
                    message: Box::new(message),
                };
                for user_id in member_ids {
                    hub.send_event(user_id, &event);
                }
            }
        }
        Err(error) => {
            tracing::warn!(%error, "relayed messages were not loaded; closing their members' sockets to force a catch-up");
            for user_id in members_by_message.into_values().flatten() {
                hub.close_user_sockets(user_id);
            }
        }
    }
}
