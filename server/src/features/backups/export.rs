//! Writes a user's own records to a stored file.

use std::io::Write;

use base64::{Engine, prelude::BASE64_STANDARD};
use flate2::{Compression, write::GzEncoder};
use serde::Serialize;
use serde_json::value::{RawValue, to_raw_value};
use sqlx::{AssertSqlSafe, PgConnection};
use uuid::Uuid;

use super::{
    errors::BACKUP_TOO_LARGE,
    files::{CHUNK_BYTES, FilePurpose, StoredFile},
    format::{FORMAT_NAME, FORMAT_VERSION, Header, Image, Logo, Record, Signature, Trailer},
    tables::{TABLES, Table},
    types::RecordType,
};
use crate::{
    error::{ApiError, ApiResult},
    features::media::{
        self,
        types::{ImageSize, MediaPurpose},
    },
    limits::MAX_BACKUP_BYTES,
    state::AppState,
};

struct Writer<'a> {
    connection: &'a mut PgConnection,
    file: StoredFile,
    /// Lines that are not compressed yet.
    text: Vec<u8>,
    text_byte_count: usize,
    compressor: GzEncoder<Vec<u8>>,
    record_count: u64,
}

/// `connection` must be in a transaction from `service::begin_transaction`.
pub async fn write_backup(
    state: &AppState,
    connection: &mut PgConnection,
    user_id: Uuid,
    purpose: FilePurpose,
) -> ApiResult<StoredFile> {
    let account = sqlx::query!("SELECT name, logo_id FROM users WHERE id = $1", user_id)
        .fetch_one(&mut *connection)
        .await?;
    let file = StoredFile::create(&mut *connection, user_id, purpose, state.now()).await?;
    let mut writer = Writer {
        connection,
        file,
        text: Vec::new(),
        text_byte_count: 0,
        compressor: GzEncoder::new(Vec::new(), Compression::fast()),
        record_count: 0,
    };
    writer.append_line(&Header {
        signature: Signature {
            format: FORMAT_NAME.to_owned(),
            version: FORMAT_VERSION,
        },
        account_id: user_id,
        account_name: account.name,
        created_at: state.now(),
    })?;
    writer.write_images(state, user_id).await?;
    if let Some(image_id) = account.logo_id {
        writer.append_record(RecordType::Logo, &Logo { image_id })?;
    }
    for table in &TABLES {
        writer.write_rows(table).await?;
    }
    writer.finish().await
}

impl Writer<'_> {
    async fn write_images(&mut self, state: &AppState, user_id: Uuid) -> ApiResult<()> {
        let images = sqlx::query!(
            r#"SELECT id, purpose AS "purpose: MediaPurpose" FROM media
               WHERE owner_id = $1 AND id IN (
                   SELECT logo_id FROM users WHERE id = $1
                   UNION ALL SELECT photo_id FROM gear WHERE owner_id = $1
                   UNION ALL SELECT signature_id FROM agreements WHERE owner_id = $1
               )"#,
            user_id,
        )
        .fetch_all(&mut *self.connection)
        .await?;
        for image in images {
            let bytes = match media::service::read_image(state, image.id, ImageSize::Full).await {
                // Deleted since the transaction began. The record that names it restores without an image.
                Err(ApiError::NotFound) => continue,
                result => result?.bytes,
            };
            let record = Image {
                id: image.id,
                purpose: image.purpose,
                base64: BASE64_STANDARD.encode(bytes),
            };
            self.append_record(RecordType::Image, &record)?;
            self.compress_text().await?;
        }
        Ok(())
    }

    /// Reads through a cursor, because chunks are written on the same connection between batches.
    async fn write_rows(&mut self, table: &Table) -> ApiResult<()> {
        let Table {
            name,
            columns,
            owner_filter,
            ..
        } = table;
        let declaration = format!(
            "DECLARE backup_rows NO SCROLL CURSOR FOR
             SELECT row_to_json(own)::text FROM (SELECT {columns} FROM {name} WHERE {owner_filter} ORDER BY id) own"
        );
        sqlx::query(AssertSqlSafe(declaration))
            .execute(&mut *self.connection)
            .await?;
        loop {
            let rows: Vec<String> = sqlx::query_scalar("FETCH 500 FROM backup_rows")
                .fetch_all(&mut *self.connection)
                .await?;
            if rows.is_empty() {
                break;
            }
            for row in rows {
                let data = RawValue::from_string(row).map_err(ApiError::internal)?;
                self.append_record(table.record_type, &data)?;
            }
            self.compress_text().await?;
        }
        sqlx::query("CLOSE backup_rows")
            .execute(&mut *self.connection)
            .await?;
        Ok(())
    }

    fn append_record(&mut self, record_type: RecordType, data: &impl Serialize) -> ApiResult<()> {
        let data = to_raw_value(data).map_err(ApiError::internal)?;
        self.record_count += 1;
        self.append_line(&Record {
            record_type,
            data: &data,
        })
    }

    fn append_line(&mut self, line: &impl Serialize) -> ApiResult<()> {
        serde_json::to_writer(&mut self.text, line).map_err(ApiError::internal)?;
        self.text.push(b'\n');
        Ok(())
    }

    /// Refuses to write a file that a restore would refuse for its size.
    async fn compress_text(&mut self) -> ApiResult<()> {
        self.text_byte_count += self.text.len();
        if self.text_byte_count > MAX_BACKUP_BYTES {
            return Err(BACKUP_TOO_LARGE.into());
        }
        self.compressor
            .write_all(&self.text)
            .map_err(ApiError::internal)?;
        self.text.clear();
        if self.compressor.get_ref().len() >= CHUNK_BYTES {
            let chunk = std::mem::take(self.compressor.get_mut());
            self.file.append_chunk(&mut *self.connection, &chunk).await?;
        }
        Ok(())
    }

    async fn finish(mut self) -> ApiResult<StoredFile> {
        let record_count = self.record_count;
        self.append_record(RecordType::End, &Trailer { record_count })?;
        self.compress_text().await?;
        let chunk = self.compressor.finish().map_err(ApiError::internal)?;
        self.file.append_chunk(&mut *self.connection, &chunk).await?;
        Ok(self.file)
    }
}
