use chrono::NaiveDate;

use crate::error::{ApiError, ApiResult};

pub const MAX_DAYS_AHEAD: usize = 730;

/// Accepts a date from `today` to `MAX_DAYS_AHEAD` days later, and reports any other on `field`.
pub fn check_markable_date(date: NaiveDate, today: NaiveDate, field: &str) -> ApiResult<()> {
    match usize::try_from((date - today).num_days()) {
        Err(_) => Err(ApiError::invalid_field(field, "past_date")),
        Ok(day_count) if day_count > MAX_DAYS_AHEAD => Err(ApiError::invalid_field(field, "distant_date")),
        Ok(_) => Ok(()),
    }
}
