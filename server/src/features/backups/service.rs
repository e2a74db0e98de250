use axum::body::Body;
use futures_util::TryStreamExt;
use tokio::sync::Semaphore;
use uuid::Uuid;

use super::{
    errors::{BACKUP_EXPIRED, BACKUP_INCOMPLETE, BACKUP_TOO_LARGE, RESTORE_INTERRUPTED},
    export::write_backup,
    files::{self, CHUNK_BYTES, FilePurpose, StoredFile},
    import::{ImportMode, ImportedFile, import_file},
    staging,
    types::{RecordType, RestoreChange, RestorePreview},
};
use crate::{
    error::{ApiError, ApiResult},
    features::sync,
    limits::MAX_BACKUP_BYTES,
    state::AppState,
    write_transaction::WriteTransaction,
};

/// SQLSTATEs of a serialization failure and a deadlock.
const CONFLICT_STATES: [&str; 2] = ["40001", "40P01"];

/// Bounds the memory and the pool connections that backups and restores hold.
static TRANSACTION_PERMITS: Semaphore = Semaphore::const_new(3);

pub async fn create_backup(state: &AppState, user_id: Uuid) -> ApiResult<StoredFile> {
    let _permit = TRANSACTION_PERMITS.acquire().await.map_err(ApiError::internal)?;
    files::delete_files(&state.pool, user_id, FilePurpose::Download).await?;
    let mut transaction = begin_transaction(state, user_id).await?;
    let file = write_backup(state, &mut transaction, user_id, FilePurpose::Download).await?;
    transaction.commit().await?;
    Ok(file)
}

/// Replaces the user's previous upload, and holds no connection while it waits for `body`.
pub async fn store_upload(state: &AppState, user_id: Uuid, body: Body) -> ApiResult<Uuid> {
    files::delete_files(&state.pool, user_id, FilePurpose::Upload).await?;
    let mut file = StoredFile::create(&state.pool, user_id, FilePurpose::Upload, state.now()).await?;
    let mut stream = body.into_data_stream();
    let mut chunk = Vec::new();
    let mut byte_count = 0;
    while let Some(bytes) = stream.try_next().await.map_err(|_| BACKUP_INCOMPLETE)? {
        byte_count += bytes.len();
        if byte_count > MAX_BACKUP_BYTES {
            return Err(BACKUP_TOO_LARGE.into());
        }
        chunk.extend_from_slice(&bytes);
        if chunk.len() >= CHUNK_BYTES {
            file.append_chunk(&state.pool, &chunk).await?;
            chunk.clear();
        }
    }
    file.append_chunk(&state.pool, &chunk).await?;
    Ok(file.id)
}

/// Stages the file as a restore does, compares it with the user's records, and rolls back.
pub async fn preview_restore(state: &AppState, user_id: Uuid, file_id: Uuid) -> ApiResult<RestorePreview> {
    let _permit = TRANSACTION_PERMITS.acquire().await.map_err(ApiError::internal)?;
    let mut transaction = begin_transaction(state, user_id).await?;
    let file = stage_file(state, &mut transaction, user_id, file_id, ImportMode::Preview).await?;
    let mut changes = staging::count_changes(&mut transaction).await?;
    let logo_id = sqlx::query_scalar!("SELECT logo_id FROM users WHERE id = $1", user_id)
        .fetch_one(&mut *transaction)
        .await?;
    changes.push(compare_logos(logo_id, file.logo_id));
    Ok(RestorePreview {
        file_id,
        created_at: file.header.created_at,
        is_from_another_account: file.header.account_id != user_id,
        account_name: file.header.account_name,
        changes,
    })
}

pub async fn restore_backup(state: AppState, user_id: Uuid, file_id: Uuid) -> ApiResult<()> {
    let _permit = TRANSACTION_PERMITS.acquire().await.map_err(ApiError::internal)?;
    match replace_records(&state, user_id, file_id).await {
        Err(error) if is_write_conflict(&error) => Err(RESTORE_INTERRUPTED.into()),
        result => result,
    }
}

async fn replace_records(state: &AppState, user_id: Uuid, file_id: Uuid) -> ApiResult<()> {
    let mut transaction = begin_transaction(state, user_id).await?;
    let file = stage_file(state, &mut transaction, user_id, file_id, ImportMode::Restore).await?;
    files::delete_files(&mut *transaction, user_id, FilePurpose::Upload).await?;
    files::delete_files(&mut *transaction, user_id, FilePurpose::Undo).await?;
    write_backup(state, &mut transaction, user_id, FilePurpose::Undo).await?;
    staging::replace_records(&mut transaction, user_id, file.logo_id).await?;
    sync::service::start_new_epoch(&mut transaction, user_id).await?;
    transaction.commit().await
}

/// Every statement reads one snapshot. A concurrent change of the user's synced records fails a restore
/// at the version counter, so no write is lost between the undo snapshot and the replacement.
async fn begin_transaction(state: &AppState, user_id: Uuid) -> ApiResult<WriteTransaction> {
    let mut transaction = WriteTransaction::begin(state).await?;
    sqlx::query("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ")
        .execute(&mut *transaction)
        .await?;
    // Compiling these one-off statements takes longer than running them.
    sqlx::query("SELECT set_config('backup.user_id', $1, true), set_config('jit', 'off', true)")
        .bind(user_id.to_string())
        .execute(&mut *transaction)
        .await?;
    Ok(transaction)
}

async fn stage_file(
    state: &AppState,
    transaction: &mut WriteTransaction,
    user_id: Uuid,
    file_id: Uuid,
    mode: ImportMode,
) -> ApiResult<ImportedFile> {
    let file = files::find_file(&mut **transaction, user_id, file_id, state.now())
        .await?
        .ok_or(BACKUP_EXPIRED)?;
    staging::create_tables(transaction).await?;
    let imported_file = import_file(state, transaction, user_id, file, mode).await?;
    staging::plan_restore(transaction).await?;
    Ok(imported_file)
}

fn compare_logos(current_id: Option<Uuid>, restored_id: Option<Uuid>) -> RestoreChange {
    RestoreChange {
        record_type: RecordType::Logo,
        added_count: (current_id.is_none() && restored_id.is_some()).into(),
        changed_count: (current_id.is_some() && restored_id.is_some() && current_id != restored_id).into(),
        removed_count: (current_id.is_some() && restored_id.is_none()).into(),
        kept_count: 0,
    }
}

fn is_write_conflict(error: &ApiError) -> bool {
    let ApiError::Database(sqlx::Error::Database(error)) = error else {
        return false;
    };
    error
        .code()
        .is_some_and(|state| CONFLICT_STATES.contains(&&*state))
}
