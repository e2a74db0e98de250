use std::fmt;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// An ISO 4217 code.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "UPPERCASE")]
#[sqlx(type_name = "text", rename_all = "UPPERCASE")]
pub enum Currency {
    Pkr,
    Inr,
    Aed,
    Gbp,
    Usd,
    Cad,
}

/// An amount in whole units. `Display` formats it for users, identically in every language.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub struct Money {
    pub amount: i64,
    pub currency: Currency,
}

impl Currency {
    pub const fn as_str(self) -> &'static str {
        match self {
            Self::Pkr => "PKR",
            Self::Inr => "INR",
            Self::Aed => "AED",
            Self::Gbp => "GBP",
            Self::Usd => "USD",
            Self::Cad => "CAD",
        }
    }

    const fn get_prefix(self) -> &'static str {
        match self {
            Self::Pkr => "Rs ",
            Self::Inr => "₹",
            Self::Aed => "AED ",
            Self::Gbp => "£",
            Self::Usd => "$",
            Self::Cad => "CA$",
        }
    }
}

impl Money {
    pub const fn new(amount: i64, currency: Currency) -> Self {
        Self { amount, currency }
    }
}

impl fmt::Display for Money {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let uses_lakh_grouping = matches!(self.currency, Currency::Pkr | Currency::Inr);
        let upper_group_size = if uses_lakh_grouping { 2 } else { 3 };
        let mut digits = self.amount.unsigned_abs().to_string();
        for index in (1..digits.len().saturating_sub(2))
            .rev()
            .step_by(upper_group_size)
        {
            digits.insert(index, ',');
        }
        let sign = if self.amount < 0 { "-" } else { "" };
        write!(formatter, "{sign}{}{digits}", self.currency.get_prefix())
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn groups_rupees_in_lakhs() {
        assert_eq!(Money::new(150_000, Currency::Inr).to_string(), "₹1,50,000");
        assert_eq!(
            Money::new(-12_345_678, Currency::Pkr).to_string(),
            "-Rs 1,23,45,678"
        );
    }

    #[test]
    fn groups_other_currencies_in_thousands() {
        assert_eq!(Money::new(1_500_000, Currency::Gbp).to_string(), "£1,500,000");
        assert_eq!(Money::new(999, Currency::Usd).to_string(), "$999");
    }
}
