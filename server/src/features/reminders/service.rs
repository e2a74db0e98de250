use uuid::Uuid;

use super::{
    AutomaticReminder, ReminderKind,
    queries::{self, DueReminder},
    rules::{get_default_fire_time, shift_fire_time},
};
use crate::{
    domain::cities::parse_time_zone,
    error::ApiResult,
    features::{
        notifications::{NewNotification, NotificationCategory},
        sync::Entity,
    },
    state::AppState,
    write_transaction::WriteTransaction,
};

const BATCH_SIZE: i64 = 200;

/// Creates or updates the reminder of a source. Call it after every change of the source.
/// The owner's edits move with the date, a deleted reminder stays deleted, and none is created in the past.
pub async fn schedule_reminder(
    transaction: &mut WriteTransaction,
    reminder: AutomaticReminder<'_>,
) -> ApiResult<()> {
    let Some(schedule) = queries::find_schedule(transaction, &reminder).await? else {
        return Ok(());
    };
    let (now, time_zone) = (transaction.now(), parse_time_zone(&schedule.time_zone)?);
    let default_fire_at = get_default_fire_time(reminder.kind, reminder.date, time_zone);
    let fire_at = match (schedule.fire_at, schedule.source_date) {
        (Some(fire_at), Some(previous_date)) => {
            shift_fire_time(fire_at, previous_date, reminder.date, time_zone).or(default_fire_at)
        }
        _ => default_fire_at.filter(|fire_at| *fire_at > now),
    };
    if let Some(fire_at) = fire_at {
        let id = queries::upsert_automatic_reminder(transaction, &reminder, fire_at, now).await?;
        transaction.record_change(reminder.owner_id, Entity::Reminder, id);
    }
    Ok(())
}

/// Removes the reminder of a source that is cancelled, finished or deleted, if it has one.
pub async fn cancel_reminder(
    transaction: &mut WriteTransaction,
    owner_id: Uuid,
    kind: ReminderKind,
    source_id: Uuid,
) -> ApiResult<()> {
    if let Some(id) = queries::delete_automatic_reminder(transaction, owner_id, kind, source_id).await? {
        transaction.record_change(owner_id, Entity::Reminder, id);
    }
    Ok(())
}

pub(super) async fn send_due_reminders(state: AppState) -> ApiResult<()> {
    loop {
        let mut transaction = WriteTransaction::begin(&state).await?;
        let reminders = queries::claim_due_reminders(&mut transaction, state.now(), BATCH_SIZE).await?;
        if reminders.is_empty() {
            return Ok(());
        }
        for reminder in reminders {
            transaction.record_change(reminder.owner_id, Entity::Reminder, reminder.id);
            transaction.notify(reminder.owner_id, build_notification(&reminder));
        }
        transaction.commit().await?;
    }
}

fn build_notification(reminder: &DueReminder) -> NewNotification {
    let locale_key = match reminder.kind {
        ReminderKind::Event => "reminders.event",
        ReminderKind::Deliverable => "reminders.deliverable",
        ReminderKind::Payment => "reminders.payment",
        ReminderKind::Quotation => "reminders.quotation",
        ReminderKind::Manual => "reminders.manual",
    };
    let mut notification =
        NewNotification::new(NotificationCategory::Reminders, locale_key, *reminder.target)
            .with_text("text", &reminder.text);
    if let Some(date) = reminder.source_date {
        notification = notification.with_date("date", date);
    }
    if reminder.is_scheduled_locally {
        notification = notification.without_push();
    }
    notification
}
