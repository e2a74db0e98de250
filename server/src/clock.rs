use chrono::{DateTime, SubsecRound, Utc};

/// The only source of the current time, so that tests can set it. SQL takes the time as a parameter.
pub trait Clock: Send + Sync {
    fn now(&self) -> DateTime<Utc>;
}

pub struct SystemClock;

impl Clock for SystemClock {
    /// Truncated to microseconds, so that a value equals itself after a round trip through PostgreSQL.
    fn now(&self) -> DateTime<Utc> {
        Utc::now().trunc_subsecs(6)
    }
}
