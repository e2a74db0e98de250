use lamha_server::{database, error::BoxError};
use sqlx::{PgPool, Postgres, migrate::MigrateDatabase};

const POOL_SIZE: u32 = 10;

/// Creates the database if it is missing, connects and migrates.
pub async fn prepare_database(database_url: &str) -> Result<PgPool, BoxError> {
    let is_present = Postgres::database_exists(database_url).await.map_err(|error| {
        format!("Cannot reach PostgreSQL ({error}). Start it, or set DATABASE_URL to its address.")
    })?;
    if !is_present {
        Postgres::create_database(database_url).await?;
    }
    let pool = database::connect(database_url, POOL_SIZE).await?;
    database::MIGRATOR.run(&pool).await.map_err(|error| {
        format!("Cannot migrate the database ({error}). Drop it to start again with fresh demo data.")
    })?;
    Ok(pool)
}
