//! Backup files, stored in chunks so that none is ever in memory whole.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::types::UndoSnapshot;
use crate::{error::ApiResult, state::AppState};

/// A chunk is stored once it has at least this size.
pub const CHUNK_BYTES: usize = 256 * 1024;

#[derive(Clone, Copy, Debug, sqlx::Type)]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum FilePurpose {
    Download,
    Upload,
    Undo,
}

impl FilePurpose {
    const fn get_retention(self) -> TimeDelta {
        match self {
            Self::Download | Self::Upload => TimeDelta::hours(2),
            Self::Undo => TimeDelta::days(7),
        }
    }
}

#[derive(Clone, Copy, Debug)]
pub struct StoredFile {
    pub id: Uuid,
    pub chunk_count: i32,
}

impl StoredFile {
    pub async fn create(
        executor: impl PgExecutor<'_>,
        user_id: Uuid,
        purpose: FilePurpose,
        now: DateTime<Utc>,
    ) -> sqlx::Result<Self> {
        let id = Uuid::new_v4();
        sqlx::query!(
            "INSERT INTO restore_files (id, user_id, purpose, created_at, expires_at) VALUES ($1, $2, $3, $4, $5)",
            id,
            user_id,
            purpose as _,
            now,
            now + purpose.get_retention(),
        )
        .execute(executor)
        .await?;
        Ok(Self { id, chunk_count: 0 })
    }

    pub async fn append_chunk(&mut self, executor: impl PgExecutor<'_>, bytes: &[u8]) -> sqlx::Result<()> {
        sqlx::query!(
            "INSERT INTO restore_file_chunks (file_id, position, bytes) VALUES ($1, $2, $3)",
            self.id,
            self.chunk_count,
            bytes,
        )
        .execute(executor)
        .await?;
        self.chunk_count += 1;
        Ok(())
    }

    pub async fn read_chunk(self, executor: impl PgExecutor<'_>, position: i32) -> sqlx::Result<Vec<u8>> {
        sqlx::query_scalar!(
            "SELECT bytes FROM restore_file_chunks WHERE file_id = $1 AND position = $2",
            self.id,
            position,
        )
        .fetch_one(executor)
        .await
    }
}

pub async fn find_file(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    file_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<StoredFile>> {
    sqlx::query_as!(
        StoredFile,
        r#"SELECT id, (SELECT count(*) FROM restore_file_chunks WHERE file_id = id)::integer AS "chunk_count!"
           FROM restore_files WHERE user_id = $1 AND id = $2 AND expires_at > $3"#,
        user_id,
        file_id,
        now,
    )
    .fetch_optional(executor)
    .await
}

pub async fn find_undo_snapshot(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<UndoSnapshot>> {
    sqlx::query_as!(
        UndoSnapshot,
        "SELECT id AS file_id, created_at, expires_at FROM restore_files
         WHERE user_id = $1 AND purpose = 'undo' AND expires_at > $2",
        user_id,
        now,
    )
    .fetch_optional(executor)
    .await
}

pub async fn delete_files(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    purpose: FilePurpose,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM restore_files WHERE user_id = $1 AND purpose = $2",
        user_id,
        purpose as _
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn delete_expired_files(state: AppState) -> ApiResult<()> {
    sqlx::query!("DELETE FROM restore_files WHERE expires_at <= $1", state.now())
        .execute(&state.pool)
        .await?;
    Ok(())
}
