//! Splits a stored file into lines, with bounded memory however far it expands.

use std::io::{BufRead, Cursor, Write};

use flate2::write::GzDecoder;
use sqlx::PgConnection;

use super::{
    errors::{BACKUP_INCOMPLETE, BACKUP_TOO_LARGE},
    files::StoredFile,
};
use crate::{
    error::{ApiError, ApiResult},
    limits::{MAX_BACKUP_BYTES, MAX_IMAGE_BYTES},
};

const GZIP_MAGIC: [u8; 2] = [0x1f, 0x8b];
/// Deflate expands at most 1,032 times, so one step yields at most about 4 MiB.
const STEP_BYTES: usize = 4 * 1024;
/// Fits the largest image in base64.
const MAX_LINE_BYTES: usize = MAX_IMAGE_BYTES * 3 / 2;

pub struct LineDecoder {
    file: StoredFile,
    next_position: i32,
    chunk: Vec<u8>,
    chunk_offset: usize,
    /// `None` for a file that is not compressed, and after the end of the input.
    decompressor: Option<GzDecoder<Vec<u8>>>,
    text: Cursor<Vec<u8>>,
    text_byte_count: usize,
    /// Of the line returned last.
    pub line_number: u64,
}

impl LineDecoder {
    pub fn new(file: StoredFile) -> Self {
        Self {
            file,
            next_position: 0,
            chunk: Vec::new(),
            chunk_offset: 0,
            decompressor: None,
            text: Cursor::default(),
            text_byte_count: 0,
            line_number: 0,
        }
    }

    /// Returns the next line that is not blank, with its line break if it has one.
    /// A line over `MAX_LINE_BYTES` is cut off, so that it fails to parse.
    pub async fn read_line(&mut self, connection: &mut PgConnection) -> ApiResult<Option<Vec<u8>>> {
        let mut line = Vec::new();
        loop {
            self.text
                .read_until(b'\n', &mut line)
                .map_err(ApiError::internal)?;
            let is_complete = line.ends_with(b"\n") || line.len() > MAX_LINE_BYTES;
            if !is_complete && self.decode_step(connection).await? {
                continue;
            }
            self.line_number += 1;
            if !line.trim_ascii().is_empty() {
                return Ok(Some(line));
            }
            if !is_complete {
                return Ok(None);
            }
            line.clear();
        }
    }

    /// Replaces `text` with the next part of the file. Returns false at its end.
    async fn decode_step(&mut self, connection: &mut PgConnection) -> ApiResult<bool> {
        tokio::task::consume_budget().await;
        if self.chunk_offset == self.chunk.len() && self.next_position < self.file.chunk_count {
            self.chunk = self.file.read_chunk(connection, self.next_position).await?;
            if self.next_position == 0 && self.chunk.starts_with(&GZIP_MAGIC) {
                self.decompressor = Some(GzDecoder::new(Vec::new()));
            }
            self.next_position += 1;
            self.chunk_offset = 0;
        }
        let step_end = self.chunk.len().min(self.chunk_offset + STEP_BYTES);
        let input = &self.chunk[self.chunk_offset..step_end];
        self.chunk_offset = step_end;

        let text = if input.is_empty() {
            let Some(decompressor) = self.decompressor.take() else {
                return Ok(false);
            };
            decompressor.finish().map_err(|_| BACKUP_INCOMPLETE)?
        } else if let Some(decompressor) = &mut self.decompressor {
            decompressor.write_all(input).map_err(|_| BACKUP_INCOMPLETE)?;
            std::mem::take(decompressor.get_mut())
        } else {
            input.to_vec()
        };
        self.text_byte_count += text.len();
        if self.text_byte_count > MAX_BACKUP_BYTES {
            return Err(BACKUP_TOO_LARGE.into());
        }
        self.text = Cursor::new(text);
        Ok(true)
    }
}
