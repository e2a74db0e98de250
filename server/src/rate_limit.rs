use chrono::{DateTime, TimeDelta, Utc};
use sha2::{Digest, Sha256};
use sqlx::PgExecutor;

use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
};

/// A fixed-window limit, counted in PostgreSQL so that all server processes share it.
pub struct RateLimit {
    pub name: &'static str,
    pub max_requests: i32,
    pub window: TimeDelta,
}

impl RateLimit {
    /// Counts one request by `subject`, such as a user id or an IP address.
    /// Call it outside a transaction: a rollback would undo the count.
    pub async fn check(&self, state: &AppState, subject: impl ToString) -> ApiResult<()> {
        let subject_hash = Sha256::digest(subject.to_string());
        let now = state.now();
        let window = sqlx::query!(
            "INSERT INTO rate_limits AS stored (name, subject_hash, request_count, window_ends_at)
             VALUES ($1, $2, 1, $4)
             ON CONFLICT (name, subject_hash) DO UPDATE SET
                 request_count = CASE WHEN stored.window_ends_at <= $3 THEN 1 ELSE stored.request_count + 1 END,
                 window_ends_at = CASE WHEN stored.window_ends_at <= $3 THEN $4 ELSE stored.window_ends_at END
             RETURNING request_count, window_ends_at",
            self.name,
            &subject_hash[..],
            now,
            now + self.window,
        )
        .fetch_one(&state.pool)
        .await?;

        if window.request_count > self.max_requests {
            let retry_after_seconds = (window.window_ends_at - now).as_seconds_f64().ceil() as i64;
            return Err(ApiError::RateLimited { retry_after_seconds });
        }
        Ok(())
    }
}

pub async fn delete_ended_windows(executor: impl PgExecutor<'_>, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM rate_limits WHERE window_ends_at <= $1", now)
        .execute(executor)
        .await?;
    Ok(())
}
