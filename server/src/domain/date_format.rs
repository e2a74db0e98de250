use chrono::{Datelike, NaiveDate};

use super::Language;

/// Formats like "10 March".
pub fn format_day_and_month(date: NaiveDate, language: Language) -> String {
    let month_names = language.translate("dates.months");
    let month_name = month_names
        .split(',')
        .nth(date.month0() as usize)
        .unwrap_or_default();
    format!("{} {month_name}", date.day())
}

/// Formats like "10 March 2027".
pub fn format_long_date(date: NaiveDate, language: Language) -> String {
    format!("{} {}", format_day_and_month(date, language), date.year())
}
