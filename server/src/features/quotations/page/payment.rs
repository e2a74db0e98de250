use url::form_urlencoded::byte_serialize;

use crate::{
    domain::{Currency, Language, Money},
    features::quotations::{queries::read::LinkTarget, types::QuotationRecord},
};

/// How to pay the owner. The page shows it only after acceptance.
pub struct Payment {
    /// Labels and their values.
    pub details: Vec<(String, String)>,
    pub upi_url: Option<String>,
    /// The first instalment, or else the total.
    pub first_amount: Money,
}

/// Returns `None` if the owner has saved no way to pay.
pub fn build_payment(
    target: &LinkTarget,
    quotation: &QuotationRecord,
    language: Language,
) -> Option<Payment> {
    let saved = &target.payment_details;
    saved
        .upi_id
        .as_ref()
        .or(saved.iban.as_ref())
        .or(saved.wallet_number.as_ref())?;
    let details = [
        ("quotations.payment.account_title", &saved.account_title),
        ("quotations.payment.upi_id", &saved.upi_id),
        ("quotations.payment.iban", &saved.iban),
        ("quotations.payment.wallet_number", &saved.wallet_number),
    ];
    let amount = quotation
        .instalments
        .first()
        .map_or(quotation.total, |instalment| instalment.amount);
    let payee_name = saved.account_title.as_ref().unwrap_or(&target.owner.name);
    let upi_id = saved
        .upi_id
        .as_ref()
        .filter(|_| quotation.currency == Currency::Inr && amount > 0);
    Some(Payment {
        details: details
            .into_iter()
            .filter_map(|(key, value)| Some((language.translate(key), value.clone()?)))
            .collect(),
        upi_url: upi_id.map(|upi_id| build_upi_url(upi_id, payee_name, amount)),
        first_amount: Money::new(amount, quotation.currency),
    })
}

/// UPI apps expect a literal `@` in the id, and `%20` for a space.
fn build_upi_url(upi_id: &str, payee_name: &str, amount: i64) -> String {
    let encode_value = |value: &str| {
        let encoded: String = byte_serialize(value.as_bytes()).collect();
        encoded.replace('+', "%20").replace("%40", "@")
    };
    format!(
        "upi://pay?pa={}&pn={}&am={amount}.00&cu=INR",
        encode_value(upi_id),
        encode_value(payee_name)
    )
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn encodes_the_payee_name_in_a_upi_url() {
        assert_eq!(
            build_upi_url("gulabi@bank", "Gulabi & Co", 5000),
            "upi://pay?pa=gulabi@bank&pn=Gulabi%20%26%20Co&am=5000.00&cu=INR"
        );
    }
}
