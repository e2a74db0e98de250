use chrono::NaiveDate;

use super::{
    errors::INSTALMENTS_MISMATCH,
    types::{
        Instalment, InstalmentMilestone, QuotationItem, QuotationPayload, QuotationRecord, QuotationStatus,
    },
};
use crate::{
    domain::{Language, date_format::format_long_date},
    error::{ApiError, ApiResult, FieldError},
    features::bookings::Event,
    limits::{MAX_AMOUNT, MAX_QUANTITY},
};

const BASIS_POINTS_PER_WHOLE: i64 = 10_000;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Totals {
    pub subtotal: i64,
    pub tax: i64,
    pub total: i64,
}

/// Taxes the discounted subtotal and rounds half up, once. The range checks keep every product within i64.
pub fn compute_totals(items: &[QuotationItem], discount: i64, tax_basis_points: i32) -> ApiResult<Totals> {
    let mut subtotal = 0;
    for (index, item) in items.iter().enumerate() {
        check_range(&format!("items.{index}.qty"), item.qty, 1, MAX_QUANTITY)?;
        check_range(
            &format!("items.{index}.unitPrice"),
            item.unit_price,
            0,
            MAX_AMOUNT,
        )?;
        subtotal += item.qty * item.unit_price;
        check_range("items", subtotal, 0, MAX_AMOUNT)?;
    }
    let tax_basis_points = i64::from(tax_basis_points);
    check_range("discount", discount, 0, subtotal)?;
    check_range("taxBasisPoints", tax_basis_points, 0, BASIS_POINTS_PER_WHOLE)?;

    let taxable_amount = subtotal - discount;
    let tax = (taxable_amount * tax_basis_points + BASIS_POINTS_PER_WHOLE / 2) / BASIS_POINTS_PER_WHOLE;
    let total = taxable_amount + tax;
    check_range("items", total, 0, MAX_AMOUNT)?;
    Ok(Totals { subtotal, tax, total })
}

fn check_range(field: &str, value: i64, min: i64, max: i64) -> ApiResult<()> {
    if value < min {
        Err(FieldError::new(field, "too_small").with_limit(min).into())
    } else if value > max {
        Err(FieldError::new(field, "too_large").with_limit(max).into())
    } else {
        Ok(())
    }
}

pub fn check_instalments(instalments: &[Instalment], total: i64) -> ApiResult<()> {
    let undated_index = instalments.iter().position(|instalment| {
        instalment.milestone == InstalmentMilestone::Date && instalment.due_date.is_none()
    });
    if let Some(index) = undated_index {
        return Err(ApiError::invalid_field(
            format!("instalments.{index}.dueDate"),
            "required",
        ));
    }
    let sum: i64 = instalments.iter().map(|instalment| instalment.amount).sum();
    if instalments.is_empty() || sum == total {
        Ok(())
    } else {
        Err(INSTALMENTS_MISMATCH.into())
    }
}

/// Formats like "Q-0042".
pub fn format_number(number: i32) -> String {
    format!("Q-{number:04}")
}

/// Formats 1250 as "12.5%".
pub fn format_tax_rate(tax_basis_points: i32) -> String {
    format!("{}%", f64::from(tax_basis_points) / 100.0)
}

/// Returns the status of a quotation that awaits an answer. It is valid through the whole of `valid_until`.
pub fn get_unanswered_status(valid_until: NaiveDate, today: NaiveDate) -> QuotationStatus {
    if today > valid_until {
        QuotationStatus::Expired
    } else {
        QuotationStatus::Sent
    }
}

impl QuotationRecord {
    /// Returns the status on `today`, whether or not the scheduler has stored the expiry.
    pub fn get_status(&self, today: NaiveDate) -> QuotationStatus {
        match self.status {
            QuotationStatus::Sent => get_unanswered_status(self.valid_until, today),
            status => status,
        }
    }

    /// Whether `payload` leaves unchanged everything that the client agrees to.
    pub fn has_same_offer(&self, payload: &QuotationPayload) -> bool {
        self.title == payload.title
            && *self.events == payload.events
            && *self.items == payload.items
            && self.currency == payload.currency
            && self.discount == payload.discount
            && self.tax_label == payload.tax_label
            && self.tax_basis_points == payload.tax_basis_points
            && self.valid_until == payload.valid_until
            && *self.instalments == payload.instalments
            && self.terms == payload.terms
    }
}

impl Instalment {
    /// Returns the explicit due date, or else the date of the event that the milestone names.
    pub fn find_due_date(&self, events: &[Event]) -> Option<NaiveDate> {
        let event_dates = events.iter().map(|event| event.date);
        self.due_date.or(match self.milestone {
            InstalmentMilestone::FirstEvent => event_dates.min(),
            InstalmentMilestone::LastEvent => event_dates.max(),
            _ => None,
        })
    }

    /// Formats like "On booking".
    pub fn format_milestone(&self, language: Language) -> String {
        let key = match self.milestone {
            InstalmentMilestone::Booking => "quotations.milestones.booking",
            InstalmentMilestone::FirstEvent => "quotations.milestones.first_event",
            InstalmentMilestone::LastEvent => "quotations.milestones.last_event",
            InstalmentMilestone::Delivery => "quotations.milestones.delivery",
            InstalmentMilestone::Date => "quotations.milestones.date",
        };
        let date = self.due_date.map(|date| format_long_date(date, language));
        language.translate_with(key, &[("date", &date.unwrap_or_default())])
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;

    #[test]
    fn formats_a_tax_rate_without_trailing_zeros() {
        assert_eq!(
            [1800, 1250, 1799, 5].map(format_tax_rate),
            ["18%", "12.5%", "17.99%", "0.05%"]
        );
    }

    #[test]
    fn pads_a_number_to_four_digits() {
        assert_eq!([42, 12_345].map(format_number), ["Q-0042", "Q-12345"]);
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: prop::test_runner::RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn rounds_tax_by_at_most_half_a_unit(unit_price in 0..=MAX_AMOUNT / 2, tax_basis_points in 0..=10_000) {
            let item = QuotationItem { description: String::new(), details: String::new(), qty: 1, unit_price };
            let totals = compute_totals(&[item], 0, tax_basis_points).unwrap();
            let rounding_error = totals.tax * 10_000 - unit_price * i64::from(tax_basis_points);
            prop_assert!((-4_999..=5_000).contains(&rounding_error));
        }
    }
}
