use std::time::Duration;

use axum::{
    body::Body,
    extract::State,
    http::header,
    response::{IntoResponse, Response},
};
use bytes::Bytes;
use futures_util::{StreamExt, TryStreamExt, stream};
use tokio::sync::mpsc;

use super::{
    encoding::{Row, encode_header, encode_rows},
    tables::{ExportEntity, Table},
};
use crate::{
    error::BoxError,
    http::{AuthenticatedUser, Path},
    state::AppState,
};

const ROWS_PER_CHUNK: usize = 500;
const BUFFERED_CHUNK_COUNT: usize = 16;
/// A client that stops reading for this long loses the download, which frees its database connection.
const SEND_TIMEOUT: Duration = Duration::from_secs(30);

/// Streams the user's records of one entity.
#[utoipa::path(
    get,
    path = "/exports/{entity}",
    params(("entity" = inline(ExportEntity), Path)),
    responses((status = OK, content_type = "text/csv", body = String))
)]
pub async fn export_csv(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(entity): Path<ExportEntity>,
) -> Response {
    let (sender, mut receiver) = mpsc::channel(BUFFERED_CHUNK_COUNT);
    let producer = tokio::spawn(send_chunks(state, user, entity.get_table(), sender));
    // A failure aborts the response, so that a partial file is never taken for a whole one.
    let outcome = stream::once(async move { producer.await?.map(|()| Bytes::new()) })
        .inspect_err(|error| tracing::warn!(%error, "a CSV export ended early"));
    let chunks = stream::poll_fn(move |context| receiver.poll_recv(context)).map(Ok);
    let headers = [
        (header::CONTENT_TYPE, "text/csv; charset=utf-8"),
        (header::CACHE_CONTROL, "no-store"),
    ];
    (headers, Body::from_stream(chunks.chain(outcome).fuse())).into_response()
}

async fn send_chunks(
    state: AppState,
    user: AuthenticatedUser,
    table: Table,
    sender: mpsc::Sender<Bytes>,
) -> Result<(), BoxError> {
    let header = encode_header(table.columns)?;
    sender.send(header).await?;
    let mut batches = sqlx::query_scalar::<_, Row>(table.sql)
        .bind(user.id)
        .bind(user.get_today(state.now()))
        .bind(user.time_zone.name())
        .fetch(&state.pool)
        .try_chunks(ROWS_PER_CHUNK);
    while let Some(rows) = batches.try_next().await? {
        let chunk = encode_rows(table.columns, rows)?;
        sender.send_timeout(chunk, SEND_TIMEOUT).await?;
    }
    Ok(())
}
