use std::collections::HashMap;

use chrono::NaiveDate;
use uuid::Uuid;

use super::types::LedgerEntryType;
use crate::domain::Currency;

/// An entry that is neither a reversal nor reversed.
#[derive(Debug)]
pub struct EffectiveEntry {
    pub id: Uuid,
    pub entry_type: LedgerEntryType,
    pub amount: i64,
    pub currency: Currency,
    pub date: NaiveDate,
    pub due_date: Option<NaiveDate>,
}

#[derive(Debug)]
pub struct DuePayment {
    pub entry_id: Uuid,
    pub due_date: NaiveDate,
    pub amount: i64,
}

/// The unpaid parts of one client's charges that have a due date, soonest first. Payments settle
/// charges in the order of their due date, or of their date if they have none.
pub fn list_due_payments(entries: &[EffectiveEntry]) -> Vec<DuePayment> {
    let (mut charges, payments): (Vec<_>, Vec<_>) = entries
        .iter()
        .partition(|entry| entry.entry_type == LedgerEntryType::Charge);
    charges.sort_by_key(|charge| (charge.due_date.unwrap_or(charge.date), charge.id));

    let mut credits: HashMap<Currency, i64> = HashMap::new();
    for payment in payments {
        let credit = credits.entry(payment.currency).or_default();
        *credit = credit.saturating_add(payment.amount);
    }

    let mut due_payments = Vec::new();
    for charge in charges {
        let credit = credits.entry(charge.currency).or_default();
        let paid_amount = charge.amount.min(*credit);
        *credit -= paid_amount;
        if let Some(due_date) = charge.due_date.filter(|_| paid_amount < charge.amount) {
            due_payments.push(DuePayment {
                entry_id: charge.id,
                due_date,
                amount: charge.amount - paid_amount,
            });
        }
    }
    due_payments
}
