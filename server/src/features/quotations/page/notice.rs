use crate::{
    domain::{Language, Money, date_format::format_long_date},
    error::ApiResult,
    features::{
        links::isolate_text,
        quotations::{
            queries::read::LinkTarget,
            types::{QuotationRecord, QuotationStatus},
        },
    },
};

/// The message above the quotation that says what has become of it.
pub struct Notice {
    /// A class of base.css.
    pub tone: &'static str,
    pub title: String,
    pub text: String,
}

pub fn build_notice(
    target: &LinkTarget,
    quotation: &QuotationRecord,
    status: QuotationStatus,
    is_answer_stale: bool,
    language: Language,
) -> ApiResult<Option<Notice>> {
    let (key, tone) = match status {
        QuotationStatus::Accepted if quotation.accepted_by.is_some() => ("accepted", "success"),
        QuotationStatus::Accepted => ("recorded", "success"),
        QuotationStatus::Declined => ("declined", "error"),
        QuotationStatus::Expired => ("expired", "warning"),
        _ if is_answer_stale => ("revised", "warning"),
        _ if quotation.change_requested_at.is_some() => ("change_requested", "info"),
        _ => return Ok(None),
    };
    let date = match quotation.answered_at {
        Some(answered_at) => target.get_local_date(answered_at)?,
        None => quotation.valid_until,
    };
    let total = Money::new(quotation.total, quotation.currency).to_string();
    let arguments = [
        ("issuer", &*isolate_text(&target.owner.name)),
        (
            "name",
            &*isolate_text(quotation.accepted_by.as_deref().unwrap_or_default()),
        ),
        ("date", &*format_long_date(date, language)),
        ("total", &*isolate_text(&total)),
    ];
    Ok(Some(Notice {
        tone,
        title: language.translate(&format!("quotations.notices.{key}.title")),
        text: language.translate_with(&format!("quotations.notices.{key}.text"), &arguments),
    }))
}
