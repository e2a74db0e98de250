use uuid::Uuid;

use super::{
    queries,
    types::{Ticket, TicketMessageInput, TicketStatus},
};
use crate::{
    error::ApiResult,
    features::notifications::{NewNotification, NotificationCategory, NotificationTarget},
    write_transaction::WriteTransaction,
};

/// Adds a staff member's reply, or the user's message when `staff_id` is `None`, which reopens the ticket.
pub async fn add_message(
    transaction: &mut WriteTransaction,
    ticket: &Ticket,
    staff_id: Option<Uuid>,
    input: &TicketMessageInput,
) -> ApiResult<()> {
    let now = transaction.now();
    if !queries::insert_message(transaction, ticket.id, staff_id, input, now).await? {
        return Ok(());
    }
    let status = if staff_id.is_some() {
        TicketStatus::Answered
    } else {
        TicketStatus::Open
    };
    queries::update_status(&mut **transaction, ticket.id, status, now).await?;

    if staff_id.is_some() {
        let target = NotificationTarget::Ticket { id: ticket.id };
        let notification = NewNotification::new(NotificationCategory::Business, "support.answered", target)
            .with_text("subject", &ticket.subject);
        transaction.notify(ticket.user_id, notification);
    }
    Ok(())
}
