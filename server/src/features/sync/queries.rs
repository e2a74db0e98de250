use std::collections::BTreeSet;

use sqlx::{PgConnection, PgPool, types::Json};
use uuid::Uuid;

use super::{Change, Entity, types::Outcome};

pub(super) struct ChangeRow {
    pub entity: Entity,
    pub record_id: Uuid,
    pub version: i64,
}

/// Gives each change the next version of its user. Counters are locked in id order, so two
/// transactions that affect the same users cannot deadlock on them.
pub async fn insert_changes(connection: &mut PgConnection, changes: &BTreeSet<Change>) -> sqlx::Result<()> {
    if changes.is_empty() {
        return Ok(());
    }
    let (user_ids, entities, record_ids): (Vec<Uuid>, Vec<Entity>, Vec<Uuid>) = changes
        .iter()
        .map(|change| (change.user_id, change.entity, change.record_id))
        .collect();
    sqlx::query!(
        "WITH change AS (
             SELECT * FROM unnest($1::uuid[], $2::text[], $3::uuid[])
                 WITH ORDINALITY AS change (user_id, entity, record_id, position)
         ), counter AS (
             INSERT INTO sync_states (user_id, version)
             SELECT user_id, count(*) FROM change GROUP BY user_id ORDER BY user_id
             ON CONFLICT (user_id) DO UPDATE SET version = sync_states.version + excluded.version
             RETURNING user_id, version
         )
         INSERT INTO sync_changes (user_id, entity, record_id, version)
         SELECT user_id, entity, record_id,
                counter.version + 1 - row_number() OVER (PARTITION BY user_id ORDER BY position DESC)
         FROM change JOIN counter USING (user_id)
         ON CONFLICT (user_id, entity, record_id) DO UPDATE SET version = excluded.version",
        &user_ids,
        &entities as &[Entity],
        &record_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub(super) async fn list_changes(
    connection: &mut PgConnection,
    user_id: Uuid,
    cursor: i64,
    limit: i64,
) -> sqlx::Result<Vec<ChangeRow>> {
    sqlx::query_as!(
        ChangeRow,
        r#"SELECT entity AS "entity: Entity", record_id, version FROM sync_changes
           WHERE user_id = $1 AND version > $2 ORDER BY version LIMIT $3"#,
        user_id,
        cursor,
        limit,
    )
    .fetch_all(connection)
    .await
}

pub(super) async fn count_changes(
    connection: &mut PgConnection,
    user_id: Uuid,
    cursor: i64,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM sync_changes WHERE user_id = $1 AND version > $2"#,
        user_id,
        cursor,
    )
    .fetch_one(connection)
    .await
}

pub(super) async fn find_or_create_epoch(pool: &PgPool, user_id: Uuid) -> sqlx::Result<Uuid> {
    let epoch = sqlx::query_scalar!("SELECT sync_epoch FROM sync_states WHERE user_id = $1", user_id)
        .fetch_optional(pool)
        .await?;
    if let Some(epoch) = epoch {
        return Ok(epoch);
    }
    sqlx::query_scalar!(
        "INSERT INTO sync_states (user_id) VALUES ($1)
         ON CONFLICT (user_id) DO UPDATE SET version = sync_states.version
         RETURNING sync_epoch",
        user_id,
    )
    .fetch_one(pool)
    .await
}

/// Also deletes the old epoch's changes, which no device will pull.
pub(super) async fn replace_epoch(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE sync_states SET sync_epoch = DEFAULT WHERE user_id = $1",
        user_id
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!("DELETE FROM sync_changes WHERE user_id = $1", user_id)
        .execute(connection)
        .await?;
    Ok(())
}

/// Returns false if the operation has an outcome already.
pub(super) async fn insert_outcome(
    connection: &mut PgConnection,
    user_id: Uuid,
    operation_id: Uuid,
    outcome: &Outcome,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO sync_operations (user_id, id, outcome) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING",
        user_id,
        operation_id,
        Json(outcome) as _,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub(super) async fn update_outcome(
    connection: &mut PgConnection,
    user_id: Uuid,
    operation_id: Uuid,
    outcome: &Outcome,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE sync_operations SET outcome = $3 WHERE user_id = $1 AND id = $2",
        user_id,
        operation_id,
        Json(outcome) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub(super) async fn get_outcome(
    connection: &mut PgConnection,
    user_id: Uuid,
    operation_id: Uuid,
) -> sqlx::Result<Outcome> {
    let outcome = sqlx::query_scalar!(
        r#"SELECT outcome AS "outcome: Json<Outcome>" FROM sync_operations WHERE user_id = $1 AND id = $2"#,
        user_id,
        operation_id,
    )
    .fetch_one(connection)
    .await?;
    Ok(outcome.0)
}
