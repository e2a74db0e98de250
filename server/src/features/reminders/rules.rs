use chrono::{DateTime, Days, NaiveDate, TimeZone, Utc};
use chrono_tz::Tz;

use super::ReminderKind;

/// The local hour at which automatic reminders fire.
const FIRE_HOUR: u32 = 10;

/// Returns 10:00 in `time_zone` on the day before an event, or on the due date itself.
pub fn get_default_fire_time(kind: ReminderKind, date: NaiveDate, time_zone: Tz) -> Option<DateTime<Utc>> {
    let lead_days = Days::new((kind == ReminderKind::Event).into());
    let local_time = date.checked_sub_days(lead_days)?.and_hms_opt(FIRE_HOUR, 0, 0)?;
    Some(time_zone.from_local_datetime(&local_time).earliest()?.to_utc())
}

/// Moves `fire_at` by as many days as its source moved, and keeps its local time of day.
pub fn shift_fire_time(
    fire_at: DateTime<Utc>,
    previous_date: NaiveDate,
    date: NaiveDate,
    time_zone: Tz,
) -> Option<DateTime<Utc>> {
    let local_time = fire_at.with_timezone(&time_zone).naive_local();
    let shifted_time = local_time.checked_add_signed(date - previous_date)?;
    Some(time_zone.from_local_datetime(&shifted_time).earliest()?.to_utc())
}

#[cfg(test)]
mod tests {
    use chrono_tz::{Asia::Kolkata, Europe::London};

    use super::*;

    #[test]
    fn event_reminder_fires_on_the_previous_morning() {
        let fire_at = get_default_fire_time(ReminderKind::Event, "2027-03-10".parse().unwrap(), Kolkata);

        assert_eq!(fire_at, "2027-03-09T04:30:00Z".parse().ok());
    }

    #[test]
    fn payment_reminder_fires_on_the_due_date() {
        let fire_at = get_default_fire_time(ReminderKind::Payment, "2027-03-10".parse().unwrap(), Kolkata);

        assert_eq!(fire_at, "2027-03-10T04:30:00Z".parse().ok());
    }

    #[test]
    fn shifted_reminder_keeps_its_local_time_across_daylight_saving() {
        let fire_at = shift_fire_time(
            "2027-03-20T18:00:00Z".parse().unwrap(),
            "2027-03-21".parse().unwrap(),
            "2027-04-04".parse().unwrap(),
            London,
        );

        assert_eq!(fire_at, "2027-04-03T17:00:00Z".parse().ok());
    }
}
