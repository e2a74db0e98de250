use askama::Template;

use super::{
    build_link_path,
    form::{FormState, Step},
    notice::{Notice, build_notice},
    payment::{Payment, build_payment},
};
use crate::{
    domain::{Money, date_format::format_long_date},
    error::ApiResult,
    features::{
        bookings::Event,
        links::{Issuer, isolate_text},
        quotations::{
            queries::read::LinkTarget,
            rules::{Totals, compute_totals, format_number, format_tax_rate},
            types::{Instalment, InstalmentMilestone, QuotationRecord, QuotationStatus},
        },
    },
    pages::PageContext,
    state::AppState,
};

#[derive(Template)]
#[template(path = "quotations/quotation.html")]
pub struct QuotationPage<'a> {
    page: PageContext,
    issuer: Issuer,
    target: &'a LinkTarget,
    quotation: &'a QuotationRecord,
    totals: Totals,
    notice: Option<Notice>,
    payment: Option<Payment>,
    /// Whether the quotation can still be answered.
    is_open: bool,
    form: FormState,
}

impl<'a> QuotationPage<'a> {
    pub fn new(
        state: &AppState,
        page: PageContext,
        target: &'a LinkTarget,
        quotation: &'a QuotationRecord,
        form: FormState,
    ) -> ApiResult<Self> {
        let page = page.prefer_language(quotation.language);
        let language = page.language;
        let status = quotation.get_status(target.get_local_date(state.now())?);
        Ok(Self {
            page,
            issuer: Issuer::new(&state.settings, &target.owner, language),
            target,
            quotation,
            totals: compute_totals(&quotation.items, quotation.discount, quotation.tax_basis_points)?,
            notice: build_notice(target, quotation, status, form.is_stale, language)?,
            payment: build_payment(target, quotation, language)
                .filter(|_| status == QuotationStatus::Accepted),
            is_open: status == QuotationStatus::Sent,
            form,
        })
    }

    fn get_link_path(&self) -> String {
        let token = self.quotation.public_token.as_deref().unwrap_or_default();
        self.page.localize_path(&build_link_path(token))
    }

    fn format_title(&self) -> String {
        let number = format_number(self.quotation.number);
        self.page
            .translate_with("quotations.page.title", "number", number)
    }

    fn format_recipient(&self) -> String {
        let name = match self.quotation.title.as_str() {
            "" => &self.target.client_name,
            title => title,
        };
        self.page
            .translate_with("quotations.page.prepared_for", "name", isolate_text(name))
    }

    fn format_validity(&self) -> String {
        let date = format_long_date(self.quotation.valid_until, self.page.language);
        self.page
            .translate_with("quotations.page.valid_until", "date", date)
    }

    fn format_amount(&self, amount: &i64) -> Money {
        Money::new(*amount, self.quotation.currency)
    }

    fn format_tax_rate(&self) -> String {
        format_tax_rate(self.quotation.tax_basis_points)
    }

    /// Formats like "10 March 2027 · 8 pm – 2 am".
    fn format_event_time(&self, event: &Event) -> String {
        event.format_schedule(self.page.language)
    }

    /// Returns the due date unless the milestone's own text has it.
    fn format_due_date(&self, instalment: &Instalment) -> Option<String> {
        let due_date = instalment.find_due_date(&self.quotation.events);
        due_date
            .filter(|_| instalment.milestone != InstalmentMilestone::Date)
            .map(|date| format_long_date(date, self.page.language))
    }
}
