use std::time::Duration;

use sqlx::{PgPool, migrate::Migrator, postgres::PgPoolOptions};

pub static MIGRATOR: Migrator = sqlx::migrate!();

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(10);

pub async fn connect(database_url: &str, pool_size: u32) -> sqlx::Result<PgPool> {
    PgPoolOptions::new()
        .max_connections(pool_size)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        // The pool already pings on release; a second ping costs a round trip per query.
        .test_before_acquire(false)
        .connect(database_url)
        .await
}
