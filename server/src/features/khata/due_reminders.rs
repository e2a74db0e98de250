use uuid::Uuid;

use super::{queries::entries, rules::list_due_payments};
use crate::{
    domain::Money,
    error::ApiResult,
    features::{
        notifications::NotificationTarget,
        reminders::{
            AutomaticReminder, ReminderKind,
            service::{cancel_reminder, schedule_reminder},
        },
    },
    write_transaction::WriteTransaction,
};

/// Gives each of the client's unpaid charges a reminder on its due date, and removes the reminders
/// of those that are paid or reversed.
pub async fn refresh_due_reminders(
    transaction: &mut WriteTransaction,
    owner_id: Uuid,
    client_id: Uuid,
) -> ApiResult<()> {
    let charges = entries::list_charges_with_due_date(transaction, owner_id, client_id).await?;
    if charges.is_empty() {
        return Ok(());
    }
    let due_payments =
        list_due_payments(&entries::list_effective_entries(transaction, owner_id, client_id).await?);

    for charge in charges {
        let Some(due) = due_payments.iter().find(|due| due.entry_id == charge.id) else {
            cancel_reminder(transaction, owner_id, ReminderKind::Payment, charge.id).await?;
            continue;
        };
        let reminder = AutomaticReminder {
            owner_id,
            kind: ReminderKind::Payment,
            source_id: charge.id,
            date: due.due_date,
            subject: &format!(
                "{} · {}",
                charge.client_name,
                Money::new(due.amount, charge.currency)
            ),
            target: NotificationTarget::KhataClient { id: client_id },
        };
        schedule_reminder(transaction, reminder).await?;
    }
    Ok(())
}
