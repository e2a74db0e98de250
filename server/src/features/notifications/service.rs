use chrono::{DateTime, TimeDelta, Utc};
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{NewNotification, message::render_text, queries};
use crate::{
    error::{ApiResult, BoxError},
    realtime::ServerEvent,
    state::AppState,
};

const RETENTION: TimeDelta = TimeDelta::days(180);

pub async fn store_notifications(
    connection: &mut PgConnection,
    notifications: &[(Uuid, NewNotification)],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let rows: Vec<_> = notifications
        .iter()
        .filter(|(_, notification)| notification.is_listed)
        .map(|(user_id, notification)| {
            json!({
                "id": notification.id,
                "user_id": user_id,
                "actor_id": notification.actor_id,
                "category": notification.category,
                "kind": notification.kind,
                "params": notification.params,
                "target": notification.target,
            })
        })
        .collect();
    if rows.is_empty() {
        return Ok(());
    }
    queries::insert_notifications(connection, rows.into(), now).await
}

/// Signals the user's sockets and pushes in the background. Call it only after the commit.
pub fn deliver_notification(state: &AppState, user_id: Uuid, notification: NewNotification) {
    if notification.is_listed {
        state
            .realtime
            .publish(user_id, ServerEvent::NotificationNew { id: notification.id });
    }
    if notification.is_pushed && state.adapters.push_sender.is_some() {
        let state = state.clone();
        tokio::spawn(async move {
            if let Err(error) = push_notification(&state, user_id, &notification).await {
                tracing::warn!(%error, %user_id, kind = notification.kind, "push failed");
            }
        });
    }
}

async fn push_notification(
    state: &AppState,
    user_id: Uuid,
    notification: &NewNotification,
) -> Result<(), BoxError> {
    let language = queries::find_push_language(&state.pool, user_id, notification.category).await?;
    let (Some(language), Some(push_sender)) = (language, &state.adapters.push_sender) else {
        return Ok(());
    };
    let (title, body) = render_text(notification.kind, &notification.params, language);
    let data = json!({ "id": notification.id, "target": notification.target });
    push_sender.send(user_id, &title, &body, &data).await
}

pub(super) async fn delete_old_notifications(state: AppState) -> ApiResult<()> {
    Ok(queries::delete_notifications(&state.pool, state.now() - RETENTION).await?)
}
