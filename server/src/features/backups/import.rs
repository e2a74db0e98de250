//! Validates every line of a file and loads its rows into the staging tables.

use std::collections::HashMap;

use base64::{Engine, prelude::BASE64_STANDARD};
use serde::de::DeserializeOwned;
use serde_json::value::RawValue;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    context::RestoreContext,
    decoder::LineDecoder,
    errors::{BACKUP_INCOMPLETE, BACKUP_INVALID_RECORD, BACKUP_UNRECOGNIZED},
    files::StoredFile,
    format::{Header, IMAGE_PURPOSES, Image, Logo, Record, Trailer, parse_header},
    staging::RowBatch,
    tables::TABLES,
    types::{InvalidBackupLine, RecordType},
};
use crate::{
    error::{ApiError, ApiResult},
    features::media::{processing::process_image, service::store_image, types::MediaPurpose},
    limits::MAX_JSON_BODY_BYTES,
    state::AppState,
};

/// A row is what one request can write, plus the columns that the server derives from it.
const MAX_ROW_BYTES: usize = 2 * MAX_JSON_BODY_BYTES;
const MAX_IMAGE_COUNT: usize = 20_000;

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum ImportMode {
    /// Decodes images without storing them, because the media store cannot roll back.
    Preview,
    Restore,
}

pub struct ImportedFile {
    pub header: Header,
    pub logo_id: Option<Uuid>,
}

struct Importer<'a> {
    state: &'a AppState,
    mode: ImportMode,
    context: RestoreContext,
    batch: RowBatch,
    logo_id: Option<Uuid>,
}

pub async fn import_file(
    state: &AppState,
    connection: &mut PgConnection,
    user_id: Uuid,
    file: StoredFile,
    mode: ImportMode,
) -> ApiResult<ImportedFile> {
    let mut decoder = LineDecoder::new(file);
    let header = parse_header(&decoder.read_line(connection).await?.ok_or(BACKUP_UNRECOGNIZED)?)?;
    let mut importer = Importer {
        state,
        mode,
        context: RestoreContext {
            user_id,
            source_account_id: header.account_id,
            now: state.now(),
            images: HashMap::new(),
        },
        batch: RowBatch::default(),
        logo_id: None,
    };

    let mut record_count = 0;
    let trailer = loop {
        let line = decoder.read_line(connection).await?.ok_or(BACKUP_INCOMPLETE)?;
        let line_number = decoder.line_number;
        let record = match serde_json::from_slice::<Record>(&line) {
            Ok(record) => record,
            Err(_) if !line.ends_with(b"\n") => return Err(BACKUP_INCOMPLETE.into()),
            Err(_) => {
                return Err(locate_error(
                    ApiError::invalid_field("type", "invalid"),
                    line_number,
                ));
            }
        };
        if record.record_type == RecordType::End {
            break parse_data::<Trailer>(record.data).map_err(|_| BACKUP_INCOMPLETE)?;
        }
        record_count += 1;
        let result = importer.import_record(connection, record).await;
        result.map_err(|error| locate_error(error, line_number))?;
    };
    // Reading to the end also verifies the gzip checksum.
    if decoder.read_line(connection).await?.is_some() || trailer.record_count != record_count {
        return Err(BACKUP_INCOMPLETE.into());
    }
    importer.batch.flush(connection).await?;
    Ok(ImportedFile {
        header,
        logo_id: importer.logo_id,
    })
}

impl Importer<'_> {
    async fn import_record(&mut self, connection: &mut PgConnection, record: Record<'_>) -> ApiResult<()> {
        if let Some(table) = TABLES
            .iter()
            .find(|table| table.record_type == record.record_type)
        {
            if record.data.get().len() > MAX_ROW_BYTES {
                return Err(ApiError::invalid_field("data", "too_long"));
            }
            let row = (table.convert_row)(parse_data(record.data)?, &self.context)?;
            return self.batch.push(connection, table, &row).await;
        }
        if record.record_type == RecordType::Logo {
            let logo: Logo = parse_data(record.data)?;
            self.logo_id = self
                .context
                .find_media_id(Some(logo.image_id), MediaPurpose::Logo);
            return Ok(());
        }
        self.import_image(connection, parse_data(record.data)?).await
    }

    async fn import_image(&mut self, connection: &mut PgConnection, image: Image) -> ApiResult<()> {
        let Image { id, purpose, base64 } = image;
        let user_id = self.context.user_id;
        if !IMAGE_PURPOSES.contains(&purpose) {
            return Err(ApiError::invalid_field("purpose", "invalid"));
        }
        if self.context.images.len() == MAX_IMAGE_COUNT || self.context.images.contains_key(&id) {
            return Err(ApiError::invalid_field("id", "too_many"));
        }
        // An image that the user still has is reused, because each encoding loses quality.
        let existing_id = sqlx::query_scalar!(
            "SELECT id FROM media WHERE id = $1 AND owner_id = $2 AND purpose = $3 AND is_attached",
            id,
            user_id,
            purpose as _,
        )
        .fetch_optional(&mut *connection)
        .await?;
        let media_id = match existing_id {
            Some(media_id) => media_id,
            None => self.create_media(connection, purpose, base64).await?,
        };
        self.context.images.insert(id, (purpose, media_id));
        Ok(())
    }

    async fn create_media(
        &self,
        connection: &mut PgConnection,
        purpose: MediaPurpose,
        base64: String,
    ) -> ApiResult<Uuid> {
        let create_error = || ApiError::invalid_field("base64", "invalid");
        let bytes = BASE64_STANDARD.decode(base64).map_err(|_| create_error())?;
        let image = match process_image(bytes.into()).await {
            Err(error) if error.get_status().is_client_error() => return Err(create_error()),
            result => result?,
        };
        match self.mode {
            ImportMode::Preview => Ok(Uuid::new_v4()),
            ImportMode::Restore => {
                store_image(self.state, connection, self.context.user_id, purpose, &image).await
            }
        }
    }
}

fn parse_data<T: DeserializeOwned>(data: &RawValue) -> ApiResult<T> {
    serde_json::from_str(data.get()).map_err(|_| ApiError::invalid_field("data", "invalid"))
}

/// Reports field errors as a refusal that names `line_number`.
fn locate_error(error: ApiError, line_number: u64) -> ApiError {
    match error {
        ApiError::InvalidInput(fields) => {
            BACKUP_INVALID_RECORD.with_details(InvalidBackupLine { line_number, fields })
        }
        error => error,
    }
}
