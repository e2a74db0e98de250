//! The date of a job, hire request, project or booking, and the period that it covers.

use chrono::{
    DateTime, Datelike, Days, NaiveDate, NaiveDateTime, NaiveTime, Offset, TimeDelta, TimeZone, Utc,
};
use chrono_tz::Tz;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    domain::{
        Language,
        date_format::{format_long_date, format_time},
    },
    limits::MAX_NAME_LENGTH,
};

pub const MAX_VENUE_LENGTH: usize = 200;
const SUPPORTED_YEARS: std::ops::RangeInclusive<i32> = 2000..=2100;
const TIME_FORMAT: &str = "%H:%M";

/// A wall-clock time, `HH:MM`.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(try_from = "String", into = "String")]
#[schema(value_type = String)]
#[sqlx(transparent)]
pub struct LocalTime(pub NaiveTime);

// The field order is that of the SQL type.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, Validate, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "event_details")]
pub struct Event {
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    pub name: String,
    #[garde(custom(validate_year))]
    pub date: NaiveDate,
    /// Null means the whole day.
    #[garde(custom(require_with_end_time(self.end_time)))]
    pub start_time: Option<LocalTime>,
    /// At or before `startTime` it is on the next day. Null means until midnight.
    #[garde(skip)]
    pub end_time: Option<LocalTime>,
    #[garde(length(chars, max = MAX_VENUE_LENGTH))]
    pub venue: String,
}

/// A half-open interval: it includes `starts_at` and excludes `ends_at`.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Period {
    pub starts_at: DateTime<Utc>,
    pub ends_at: DateTime<Utc>,
}

impl Event {
    /// Returns "Hira & Omar: Mehndi", or `title` alone if it names the event already.
    pub fn format_title(&self, title: &str) -> String {
        if title.to_lowercase().contains(&self.name.to_lowercase()) {
            title.to_owned()
        } else {
            format!("{title}: {}", self.name)
        }
    }

    /// Returns "10 March 2027 · 8 pm – 2 am", or the date alone for a whole day.
    pub fn format_schedule(&self, language: Language) -> String {
        let date = format_long_date(self.date, language);
        let times = [self.start_time, self.end_time].into_iter().flatten();
        let times: Vec<String> = times.map(|time| format_time(time.0, language)).collect();
        if times.is_empty() {
            date
        } else {
            format!("{date} · {}", times.join(" – "))
        }
    }

    pub fn get_period(&self, time_zone: Tz) -> Period {
        let get_time = |time: Option<LocalTime>| time.map_or(NaiveTime::MIN, |time| time.0);
        Period::from_local_times(
            self.date,
            get_time(self.start_time),
            get_time(self.end_time),
            time_zone,
        )
    }
}

impl Period {
    /// From local midnight to the next local midnight.
    pub fn from_local_day(date: NaiveDate, time_zone: Tz) -> Self {
        Self::from_local_times(date, NaiveTime::MIN, NaiveTime::MIN, time_zone)
    }

    fn from_local_times(date: NaiveDate, start_time: NaiveTime, end_time: NaiveTime, time_zone: Tz) -> Self {
        let end_date = date + Days::new(u64::from(end_time <= start_time));
        let starts_at = resolve_local_time(date.and_time(start_time), time_zone);
        let ends_at = resolve_local_time(end_date.and_time(end_time), time_zone);
        Self {
            starts_at,
            // A start in a daylight saving gap can move past the end.
            ends_at: ends_at.max(starts_at + TimeDelta::minutes(1)),
        }
    }
}

/// A repeated local time takes its first occurrence, and a skipped one the offset before the gap.
fn resolve_local_time(local_time: NaiveDateTime, time_zone: Tz) -> DateTime<Utc> {
    match time_zone.from_local_datetime(&local_time).earliest() {
        Some(instant) => instant.to_utc(),
        None => {
            let previous_offset = time_zone.offset_from_utc_datetime(&(local_time - Days::new(1)));
            (local_time - previous_offset.fix()).and_utc()
        }
    }
}

impl TryFrom<String> for LocalTime {
    type Error = chrono::ParseError;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        NaiveTime::parse_from_str(&text, TIME_FORMAT).map(Self)
    }
}

impl From<LocalTime> for String {
    fn from(time: LocalTime) -> Self {
        time.0.format(TIME_FORMAT).to_string()
    }
}

pub fn validate_year(date: &NaiveDate, _context: &()) -> garde::Result {
    if SUPPORTED_YEARS.contains(&date.year()) {
        Ok(())
    } else {
        Err(garde::Error::new("invalid"))
    }
}

fn require_with_end_time(
    end_time: Option<LocalTime>,
) -> impl FnOnce(&Option<LocalTime>, &()) -> garde::Result {
    move |start_time, _context| match (start_time, end_time) {
        (None, Some(_)) => Err(garde::Error::new("required")),
        _ => Ok(()),
    }
}

#[cfg(test)]
mod tests {
    use chrono_tz::{America::Toronto, Asia::Kolkata};

    use super::*;

    fn build_period(date: &str, start_time: &str, end_time: &str, time_zone: Tz) -> Period {
        Period::from_local_times(
            date.parse().unwrap(),
            start_time.parse().unwrap(),
            end_time.parse().unwrap(),
            time_zone,
        )
    }

    #[test]
    fn whole_day_starts_at_local_midnight() {
        let period = Period::from_local_day("2027-03-10".parse().unwrap(), Kolkata);
        assert_eq!(period.starts_at.to_rfc3339(), "2027-03-09T18:30:00+00:00");
    }

    #[test]
    fn whole_day_is_shorter_when_clocks_go_forward() {
        let period = Period::from_local_day("2027-03-14".parse().unwrap(), Toronto);
        assert_eq!(period.ends_at - period.starts_at, TimeDelta::hours(23));
    }

    #[test]
    fn skipped_start_time_still_precedes_the_end() {
        let period = build_period("2027-03-14", "02:30", "03:00", Toronto);
        assert!(period.starts_at < period.ends_at);
    }
}
