//! The one WebSocket per device, which carries chat, notifications and sync signals.

mod events;
mod hub;
mod rate_limit;
mod relay;
mod socket;

use std::sync::Arc;

pub use events::{ClientEvent, ServerEvent};
pub use hub::SocketId;
use hub::{Hub, Subscription};
use relay::RelayMessage;
use sqlx::PgPool;
use tokio::sync::{OnceCell, mpsc};
use utoipa::OpenApi;
use utoipa_axum::router::OpenApiRouter;
use uuid::Uuid;

use crate::{features::chat::types::Message, state::AppState};

const RELAY_QUEUE_CAPACITY: usize = 16_384;

#[derive(OpenApi)]
#[openapi(components(schemas(ClientEvent, ServerEvent)))]
struct SocketSchemas;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(SocketSchemas::openapi())
        .route("/socket", axum::routing::get(socket::open_socket))
}

pub struct Realtime {
    pool: PgPool,
    process_id: Uuid,
    hub: Arc<Hub>,
    relay_queue: mpsc::Sender<RelayMessage>,
    listener_started: OnceCell<()>,
}

impl Realtime {
    pub fn start(pool: PgPool) -> Self {
        let process_id = Uuid::new_v4();
        let (relay_queue, receiver) = mpsc::channel(RELAY_QUEUE_CAPACITY);
        tokio::spawn(relay::run_publisher(pool.clone(), process_id, receiver));
        Self {
            pool,
            process_id,
            hub: Arc::default(),
            relay_queue,
            listener_started: OnceCell::new(),
        }
    }

    /// Sends `event` to the sockets of `user_id` in every process. Call it only after the commit.
    pub fn publish(&self, user_id: Uuid, event: ServerEvent) {
        self.hub.send_event(user_id, &event);
        self.relay(RelayMessage::Event { user_id, event });
    }

    /// Sends `message:new` to both members' sockets, except `origin`. Call it only after the commit.
    pub fn publish_message(&self, message: &Message, recipient_id: Uuid, origin: Option<SocketId>) {
        let member_ids = [recipient_id, message.sender_id];
        let event = ServerEvent::MessageNew {
            message: Box::new(message.clone()),
        };
        for user_id in member_ids {
            self.hub.send_event_except(user_id, &event, origin);
        }
        self.relay(RelayMessage::ChatMessage {
            message_id: message.id,
            member_ids,
        });
    }

    /// Whether the user has a socket in this process.
    pub fn is_connected(&self, user_id: Uuid) -> bool {
        self.hub.is_connected(user_id)
    }

    fn relay(&self, message: RelayMessage) {
        if let Err(error) = self.relay_queue.try_send(message) {
            tracing::warn!(%error, "event was not relayed to other processes");
        }
    }

    /// The first socket starts the listener, so no socket is open before LISTEN has taken effect.
    async fn subscribe(&self, user_id: Uuid) -> sqlx::Result<Subscription> {
        self.listener_started
            .get_or_try_init(|| self.start_listener())
            .await?;
        Ok(self.hub.subscribe(user_id))
    }

    async fn start_listener(&self) -> sqlx::Result<()> {
        let listener = relay::connect_listener(&self.pool).await?;
        let hub = Arc::clone(&self.hub);
        tokio::spawn(relay::run_listener(
            self.pool.clone(),
            self.process_id,
            hub,
            listener,
        ));
        Ok(())
    }
}
