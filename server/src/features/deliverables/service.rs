use uuid::Uuid;

use super::{
    queries,
    types::{DeliverableInput, DeliverableRecord, DeliverableStatus},
};
use crate::{
    error::{ApiError, ApiResult},
    features::{
        notifications::NotificationTarget,
        projects::{self, types::Project},
        reminders::{
            AutomaticReminder, ReminderKind,
            service::{cancel_reminder, schedule_reminder},
        },
        sync::Entity,
    },
    write_transaction::WriteTransaction,
};

/// Creates or replaces a deliverable. The handover of the last one marks the project as delivered.
pub async fn save_deliverable(
    transaction: &mut WriteTransaction,
    project: &Project,
    id: Uuid,
    input: &DeliverableInput,
) -> ApiResult<()> {
    let now = transaction.now();
    if !queries::upsert_deliverable(transaction, id, input, now).await? {
        return Err(ApiError::NotFound);
    }
    transaction.record_change(project.owner_id, Entity::Deliverable, id);
    update_reminders(transaction, project, &[id]).await?;
    if !queries::has_open_deliverable(transaction, project.id).await? {
        projects::service::mark_project_delivered(transaction, project).await?;
    }
    Ok(())
}

pub async fn delete_deliverable(
    transaction: &mut WriteTransaction,
    owner_id: Uuid,
    id: Uuid,
) -> ApiResult<()> {
    queries::delete_deliverable(transaction, owner_id, id).await?;
    transaction.record_change(owner_id, Entity::Deliverable, id);
    cancel_reminder(transaction, owner_id, ReminderKind::Deliverable, id).await
}

pub async fn delete_project_deliverables(
    transaction: &mut WriteTransaction,
    project: &Project,
) -> ApiResult<()> {
    for id in queries::list_project_deliverable_ids(transaction, project.id).await? {
        delete_deliverable(transaction, project.owner_id, id).await?;
    }
    Ok(())
}

/// Gives the reminders of the project's deliverables its current title.
pub async fn update_project_reminders(
    transaction: &mut WriteTransaction,
    project: &Project,
) -> ApiResult<()> {
    let ids = queries::list_project_deliverable_ids(transaction, project.id).await?;
    update_reminders(transaction, project, &ids).await
}

async fn update_reminders(
    transaction: &mut WriteTransaction,
    project: &Project,
    ids: &[Uuid],
) -> ApiResult<()> {
    for deliverable in queries::load_deliverables(transaction, project.owner_id, ids).await? {
        update_reminder(transaction, project, &deliverable).await?;
    }
    Ok(())
}

async fn update_reminder(
    transaction: &mut WriteTransaction,
    project: &Project,
    deliverable: &DeliverableRecord,
) -> ApiResult<()> {
    let kind = ReminderKind::Deliverable;
    if deliverable.status == DeliverableStatus::HandedOver {
        return cancel_reminder(transaction, project.owner_id, kind, deliverable.id).await;
    }
    let reminder = AutomaticReminder {
        owner_id: project.owner_id,
        kind,
        source_id: deliverable.id,
        date: deliverable.due_date,
        subject: &format!("{}: {}", project.title, deliverable.title),
        target: NotificationTarget::Deliverables,
    };
    schedule_reminder(transaction, reminder).await
}
