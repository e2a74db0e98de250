//! Temporary copies of the tables, in which a file is checked and compared before it replaces anything.
//! Their SQL cannot be checked at compile time. Only the constants of `tables` are interpolated.

use sqlx::{AssertSqlSafe, PgConnection};
use uuid::Uuid;

use super::{
    errors::BACKUP_INCONSISTENT,
    format::IMAGE_PURPOSES,
    tables::{TABLES, Table},
    types::RestoreChange,
};
use crate::{
    error::{ApiError, ApiResult},
    features::{gear::types::MAX_GEAR_ITEMS, profiles::packages::types::MAX_PACKAGES},
    limits::{MAX_CHECKLIST_ITEMS, MAX_EVENTS},
};

const BATCH_BYTES: usize = 1024 * 1024;

/// Rows of one table that wait for a bulk insert.
#[derive(Default)]
pub struct RowBatch {
    table: Option<&'static Table>,
    /// JSON objects, separated by commas.
    rows: String,
}

impl RowBatch {
    pub async fn push(
        &mut self,
        connection: &mut PgConnection,
        table: &'static Table,
        row: &str,
    ) -> ApiResult<()> {
        if self.rows.len() > BATCH_BYTES || self.table.is_some_and(|current| current.name != table.name) {
            self.flush(connection).await?;
        }
        if self.table.replace(table).is_some() {
            self.rows.push(',');
        }
        self.rows.push_str(row);
        Ok(())
    }

    pub async fn flush(&mut self, connection: &mut PgConnection) -> ApiResult<()> {
        let Some(Table {
            name,
            columns,
            owner_column,
            ..
        }) = self.table.take()
        else {
            return Ok(());
        };
        let (owner_target, owner_value) = match owner_column {
            Some(column) => (format!(", {column}"), ", get_backup_user_id()"),
            None => (String::new(), ""),
        };
        sqlx::query(AssertSqlSafe(format!(
            "INSERT INTO staged_{name} ({columns}{owner_target})
             SELECT {columns}{owner_value} FROM json_populate_recordset(NULL::{name}, $1::json)"
        )))
        .bind(format!("[{}]", std::mem::take(&mut self.rows)))
        .execute(connection)
        .await
        .map_err(convert_data_error)?;
        Ok(())
    }
}

/// The copies have the checks and unique indexes of their tables, and no foreign keys.
pub async fn create_tables(connection: &mut PgConnection) -> ApiResult<()> {
    let script = build_script(TABLES.iter(), |Table { name, .. }| {
        format!("CREATE TEMPORARY TABLE staged_{name} (LIKE {name} INCLUDING ALL) ON COMMIT DROP")
    });
    run_script(connection, script).await
}

/// Checks the rules that span rows, then reduces the staged rows to those that the restore will insert.
pub async fn plan_restore(connection: &mut PgConnection) -> ApiResult<()> {
    let analysis = build_script(TABLES.iter(), |Table { name, .. }| {
        format!("ANALYZE staged_{name}")
    });
    run_script(connection, analysis).await?;
    check_consistency(connection).await?;
    run_script(connection, include_str!("sql/find_kept_records.sql").to_owned()).await?;
    let exclusion = build_script(TABLES.iter(), |Table { name, .. }| {
        format!(
            "DELETE FROM staged_{name} WHERE id IN (SELECT id FROM kept_records WHERE table_name = '{name}')"
        )
    });
    run_script(connection, exclusion).await?;
    run_script(connection, include_str!("sql/resolve_references.sql").to_owned()).await
}

async fn check_consistency(connection: &mut PgConnection) -> ApiResult<()> {
    let mut is_inconsistent: bool = sqlx::query_scalar(include_str!("sql/is_inconsistent.sql"))
        .bind(MAX_EVENTS as i64)
        .bind(MAX_CHECKLIST_ITEMS as i64)
        .bind(MAX_GEAR_ITEMS)
        .bind(MAX_PACKAGES)
        .fetch_one(&mut *connection)
        .await?;
    for Table {
        name, owner_filter, ..
    } in &TABLES
    {
        let has_foreign_id: bool = sqlx::query_scalar(AssertSqlSafe(format!(
            "SELECT count(*) > 0 FROM {name} WHERE id IN (SELECT id FROM staged_{name}) AND NOT ({owner_filter})"
        )))
        .fetch_one(&mut *connection)
        .await?;
        is_inconsistent |= has_foreign_id;
    }
    if is_inconsistent {
        return Err(BACKUP_INCONSISTENT.into());
    }
    Ok(())
}

pub async fn count_changes(connection: &mut PgConnection) -> ApiResult<Vec<RestoreChange>> {
    let mut changes = Vec::new();
    for Table {
        record_type,
        name,
        columns,
        owner_filter,
        ..
    } in &TABLES
    {
        let (added_count, changed_count, removed_count, kept_count): (i64, i64, i64, i64) =
            sqlx::query_as(AssertSqlSafe(format!(
                "SELECT count(*) FILTER (WHERE own.id IS NULL),
                        count(*) FILTER (WHERE own.id = staged.id AND own *<> staged),
                        count(*) FILTER (WHERE staged.id IS NULL AND kept.id IS NULL),
                        count(kept.id)
                 FROM (SELECT {columns} FROM {name} WHERE {owner_filter}) own
                 FULL JOIN (SELECT {columns} FROM staged_{name}) staged ON staged.id = own.id
                 LEFT JOIN kept_records kept ON kept.table_name = '{name}' AND kept.id = own.id"
            )))
            .fetch_one(&mut *connection)
            .await?;
        changes.push(RestoreChange {
            record_type: *record_type,
            added_count,
            changed_count,
            removed_count,
            kept_count,
        });
    }
    Ok(changes)
}

pub async fn replace_records(
    connection: &mut PgConnection,
    user_id: Uuid,
    logo_id: Option<Uuid>,
) -> ApiResult<()> {
    run_script(
        connection,
        include_str!("sql/skip_unchanged_entries.sql").to_owned(),
    )
    .await?;
    let deletion = build_script(
        TABLES.iter().rev(),
        |Table {
             name, owner_filter, ..
         }| {
            format!(
                "DELETE FROM {name} WHERE {owner_filter}
             AND NOT EXISTS (SELECT FROM kept_records WHERE table_name = '{name}' AND id = {name}.id)"
            )
        },
    );
    run_script(connection, deletion).await?;
    let insertion = build_script(TABLES.iter(), |Table { name, .. }| {
        format!("INSERT INTO {name} SELECT * FROM staged_{name}")
    });
    run_script(connection, insertion).await?;

    sqlx::query!("UPDATE users SET logo_id = $2 WHERE id = $1", user_id, logo_id)
        .execute(&mut *connection)
        .await?;
    sqlx::query!(
        "DELETE FROM media
         WHERE owner_id = $1 AND purpose = ANY ($2) AND is_attached AND id IS DISTINCT FROM $3
           AND NOT EXISTS (SELECT FROM gear WHERE photo_id = media.id)
           AND NOT EXISTS (SELECT FROM agreements WHERE signature_id = media.id)",
        user_id,
        &IMAGE_PURPOSES[..] as _,
        logo_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

fn build_script(
    tables: impl Iterator<Item = &'static Table>,
    build_statement: fn(&Table) -> String,
) -> String {
    tables.map(build_statement).collect::<Vec<_>>().join(";\n")
}

async fn run_script(connection: &mut PgConnection, script: String) -> ApiResult<()> {
    sqlx::Executor::execute(connection, sqlx::raw_sql(AssertSqlSafe(script)))
        .await
        .map_err(convert_data_error)?;
    Ok(())
}

/// Blames the file for SQLSTATE classes 22 (data exception) and 23 (constraint violation).
fn convert_data_error(error: sqlx::Error) -> ApiError {
    let sql_state = error.as_database_error().and_then(|error| error.code());
    if sql_state.is_some_and(|state| state.starts_with("22") || state.starts_with("23")) {
        return BACKUP_INCONSISTENT.into();
    }
    error.into()
}
