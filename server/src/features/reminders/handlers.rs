use axum::{extract::State, http::StatusCode};
use uuid::Uuid;

use super::{
    queries,
    types::{LocalReminders, ReminderInput},
};
use crate::{
    error::{ApiError, ApiResult, Refusal},
    features::sync::Entity,
    http::{AuthenticatedUser, Json, Path},
    state::AppState,
    write_transaction::WriteTransaction,
};

const REMINDER_IN_PAST: Refusal =
    Refusal::invalid("reminder_in_past", "fireAt must be in the future").on_field("fireAt");

/// Creates a manual reminder, or edits the text and time of any reminder.
#[utoipa::path(put, path = "/reminders/{id}", responses((status = NO_CONTENT)))]
pub async fn save_reminder(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(input): Json<ReminderInput>,
) -> ApiResult<StatusCode> {
    if input.fire_at <= state.now() {
        return Err(REMINDER_IN_PAST.into());
    }
    let mut transaction = WriteTransaction::begin(&state).await?;
    if !queries::upsert_reminder(&mut transaction, user.id, id, &input).await? {
        return Err(ApiError::NotFound);
    }
    transaction.record_change(user.id, Entity::Reminder, id);
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(delete, path = "/reminders/{id}", responses((status = NO_CONTENT)))]
pub async fn delete_reminder(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = WriteTransaction::begin(&state).await?;
    if queries::mark_reminder_deleted(&mut transaction, user.id, id).await? {
        transaction.record_change(user.id, Entity::Reminder, id);
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Names the reminders that this device shows by itself, so that the server does not push them too.
#[utoipa::path(put, path = "/me/local-reminders", responses((status = NO_CONTENT)))]
pub async fn report_local_reminders(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(input): Json<LocalReminders>,
) -> ApiResult<StatusCode> {
    queries::replace_local_reminders(&state.pool, &user, &input.reminders, state.now()).await?;
    Ok(StatusCode::NO_CONTENT)
}
