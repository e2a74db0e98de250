use std::cell::LazyCell;
use std::collections::HashMap;
use std::sync::atomic::{AtomicU64, Ordering};
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};

use axum::extract::ws::Utf8Bytes;
use tokio::sync::mpsc;
use uuid::Uuid;

use super::events::ServerEvent;

/// A socket whose queue fills is dropped. The device reconnects and catches up over HTTP.
const SEND_QUEUE_CAPACITY: usize = 256;

#[derive(Clone)]
pub enum SocketCommand {
    Send(Utf8Bytes),
    CheckSession,
}

pub type SocketId = u64;

type SocketsByUser = HashMap<Uuid, Vec<(SocketId, mpsc::Sender<SocketCommand>)>>;

/// The sockets of this process, by user.
#[derive(Default)]
pub struct Hub {
    sockets: Mutex<SocketsByUser>,
    next_socket_id: AtomicU64,
}

/// One socket's queue. Dropping it removes the socket from the hub.
pub struct Subscription {
    hub: Arc<Hub>,
    user_id: Uuid,
    pub socket_id: SocketId,
    pub commands: mpsc::Receiver<SocketCommand>,
}

impl Hub {
    pub fn subscribe(self: &Arc<Self>, user_id: Uuid) -> Subscription {
        let (sender, commands) = mpsc::channel(SEND_QUEUE_CAPACITY);
        let socket_id = self.next_socket_id.fetch_add(1, Ordering::Relaxed);
        self.lock_sockets()
            .entry(user_id)
            .or_default()
            .push((socket_id, sender));
        Subscription {
            hub: Arc::clone(self),
            user_id,
            socket_id,
            commands,
        }
    }

    pub fn is_connected(&self, user_id: Uuid) -> bool {
        self.lock_sockets().contains_key(&user_id)
    }

    pub fn send_event(&self, user_id: Uuid, event: &ServerEvent) {
        self.send_event_except(user_id, event, None);
    }

    pub fn send_event_except(&self, user_id: Uuid, event: &ServerEvent, excluded_id: Option<SocketId>) {
        let text = LazyCell::new(|| encode_event(event));
        self.retain_sockets(user_id, |socket_id, sender| {
            Some(socket_id) == excluded_id || sender.try_send(SocketCommand::Send(text.clone())).is_ok()
        });
    }

    pub fn send_command(&self, user_id: Uuid, command: &SocketCommand) {
        self.retain_sockets(user_id, |_, sender| sender.try_send(command.clone()).is_ok());
    }

    pub fn close_user_sockets(&self, user_id: Uuid) {
        self.lock_sockets().remove(&user_id);
    }

    pub fn close_all(&self) {
        self.lock_sockets().clear();
    }

    fn retain_sockets(
        &self,
        user_id: Uuid,
        should_keep: impl Fn(SocketId, &mpsc::Sender<SocketCommand>) -> bool,
    ) {
        let mut sockets = self.lock_sockets();
        let Some(user_sockets) = sockets.get_mut(&user_id) else {
            return;
        };
        user_sockets.retain(|(socket_id, sender)| should_keep(*socket_id, sender));
        if user_sockets.is_empty() {
            sockets.remove(&user_id);
        }
    }

    fn lock_sockets(&self) -> MutexGuard<'_, SocketsByUser> {
        self.sockets.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

impl Drop for Subscription {
    fn drop(&mut self) {
        self.hub
            .retain_sockets(self.user_id, |socket_id, _| socket_id != self.socket_id);
    }
}

pub fn encode_event(event: &ServerEvent) -> Utf8Bytes {
    serde_json::to_string(event)
        .expect("ServerEvent has only string keys")
        .into()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn drops_a_socket_whose_queue_is_full() {
        let hub = Arc::new(Hub::default());
        let user_id = Uuid::new_v4();
        let subscription = hub.subscribe(user_id);

        for _ in 0..=SEND_QUEUE_CAPACITY {
            hub.send_event(user_id, &ServerEvent::Pong);
        }

        assert!(subscription.commands.is_closed());
    }

    #[test]
    fn forgets_a_user_whose_last_socket_closed() {
        let hub = Arc::new(Hub::default());
        let user_id = Uuid::new_v4();

        drop(hub.subscribe(user_id));

        assert!(!hub.is_connected(user_id));
    }
}
