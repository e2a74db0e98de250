use std::{
    collections::BTreeSet,
    ops::{Deref, DerefMut},
};

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, Postgres, Transaction};
use uuid::Uuid;

use crate::{
    error::ApiResult,
    features::{
        notifications::{self, NewNotification},
        sync::{self, Change, Entity},
    },
    realtime::ServerEvent,
    state::AppState,
};

/// A database transaction that also collects what users must learn of it. Nothing is sent unless
/// `commit` succeeds. Pass `&mut *transaction` to a query.
pub struct WriteTransaction {
    state: AppState,
    transaction: Transaction<'static, Postgres>,
    now: DateTime<Utc>,
    changes: BTreeSet<Change>,
    notifications: Vec<(Uuid, NewNotification)>,
    events: Vec<(Uuid, ServerEvent)>,
}

impl WriteTransaction {
    pub async fn begin(state: &AppState) -> ApiResult<Self> {
        Ok(Self {
            state: state.clone(),
            transaction: state.pool.begin().await?,
            now: state.now(),
            changes: BTreeSet::new(),
            notifications: Vec::new(),
            events: Vec::new(),
        })
    }

    /// The time at which the transaction began.
    pub fn now(&self) -> DateTime<Utc> {
        self.now
    }

    /// Makes the devices of `user_id` pull the record again. Call it when the record is created,
    /// changed or deleted, and when that user gains or loses access to it.
    pub fn record_change(&mut self, user_id: Uuid, entity: Entity, record_id: Uuid) {
        self.changes.insert(Change {
            user_id,
            entity,
            record_id,
        });
    }

    pub fn notify(&mut self, user_id: Uuid, notification: NewNotification) {
        self.notifications.push((user_id, notification));
    }

    /// Sends `event` to the sockets of `user_id`.
    pub fn publish(&mut self, user_id: Uuid, event: ServerEvent) {
        self.events.push((user_id, event));
    }

    pub async fn commit(mut self) -> ApiResult<()> {
        notifications::service::store_notifications(&mut self.transaction, &self.notifications, self.now)
            .await?;
        // Last, because the version counters stay locked until the commit.
        sync::queries::insert_changes(&mut self.transaction, &self.changes).await?;
        self.transaction.commit().await?;

        let changed_user_ids: BTreeSet<Uuid> = self.changes.iter().map(|change| change.user_id).collect();
        for user_id in changed_user_ids {
            self.state.realtime.publish(user_id, ServerEvent::SyncChanged);
        }
        for (user_id, event) in self.events {
            self.state.realtime.publish(user_id, event);
        }
        for (user_id, notification) in self.notifications {
            notifications::service::deliver_notification(&self.state, user_id, notification);
        }
        Ok(())
    }
}

impl Deref for WriteTransaction {
    type Target = PgConnection;

    fn deref(&self) -> &PgConnection {
        &self.transaction
    }
}

impl DerefMut for WriteTransaction {
    fn deref_mut(&mut self) -> &mut PgConnection {
        &mut self.transaction
    }
}
