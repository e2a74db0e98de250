use chrono::{Datelike, NaiveDate, NaiveTime, Timelike};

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

/// Formats like "8 pm" or "8:30 pm". Urdu and Hindi name the part of the day instead.
pub fn format_time(time: NaiveTime, language: Language) -> String {
    let key = match time.hour() {
        0..4 => "dates.times.early_night",
        4..12 => "dates.times.morning",
        12..16 => "dates.times.afternoon",
        16..20 => "dates.times.evening",
        _ => "dates.times.night",
    };
    let clock = time.format(if time.minute() == 0 { "%-I" } else { "%-I:%M" });
    language.translate_with(key, &[("clock", &clock.to_string())])
}
