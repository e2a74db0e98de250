use sqlx::PgExecutor;

/// Records that `token` was withdrawn. The caller removes it from its document in the same transaction.
pub async fn revoke_token(executor: impl PgExecutor<'_>, token: &str) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO revoked_links (token) VALUES ($1) ON CONFLICT DO NOTHING",
        token
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn is_token_revoked(executor: impl PgExecutor<'_>, token: &str) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM revoked_links WHERE token = $1) AS "is_revoked!""#,
        token
    )
    .fetch_one(executor)
    .await
}
