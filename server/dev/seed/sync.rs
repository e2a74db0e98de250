use lamha_server::{features::sync::service::record_all_changes, write_transaction::WriteTransaction};

use super::Demo;

/// Runs last, so that devices also pull the rows that a seed inserted with plain SQL.
pub async fn seed(demo: &Demo) {
    let mut transaction = WriteTransaction::begin(&demo.state).await.unwrap();
    let user_ids = sqlx::query_scalar("SELECT id FROM users")
        .fetch_all(&mut *transaction)
        .await
        .unwrap();
    for user_id in user_ids {
        record_all_changes(&mut transaction, user_id).await.unwrap();
    }
    transaction.commit().await.unwrap();
}
