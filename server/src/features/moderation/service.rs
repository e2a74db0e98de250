use chrono::TimeDelta;
use uuid::Uuid;

use super::{queries, targets::copy_target, types::ReportInput};
use crate::{
    error::{ApiError, ApiResult, Refusal},
    features::media::{service::read_image, types::ImageSize},
    rate_limit::RateLimit,
    state::AppState,
};

const RETENTION_AFTER_DELETION: TimeDelta = TimeDelta::days(90);
const MAX_COPIED_IMAGES: usize = 12;
const OWN_CONTENT: Refusal = Refusal::invalid("own_content", "the target's author is the reporter");
const REPORT_LIMIT: RateLimit = RateLimit {
    name: "report",
    max_requests: 30,
    window: TimeDelta::hours(1),
};

pub async fn create_report(state: &AppState, reporter_id: Uuid, input: &ReportInput) -> ApiResult<()> {
    REPORT_LIMIT.check(state, reporter_id).await?;
    let copy = copy_target(&state.pool, reporter_id, input.target_type, input.target_id)
        .await?
        .ok_or(ApiError::NotFound)?;
    if copy.author_id == reporter_id {
        return Err(OWN_CONTENT.into());
    }
    let thumbnails = read_thumbnails(state, &copy.media_ids).await?;

    let mut transaction = state.pool.begin().await?;
    queries::insert_report(
        &mut *transaction,
        reporter_id,
        input,
        &copy,
        &thumbnails,
        state.now(),
    )
    .await?;
    if input.blocks_author {
        queries::insert_block(&mut *transaction, reporter_id, copy.author_id, state.now()).await?;
    }
    Ok(transaction.commit().await?)
}

pub async fn delete_expired_reports(state: AppState) -> ApiResult<()> {
    let deleted_before = state.now() - RETENTION_AFTER_DELETION;
    Ok(queries::delete_reports_of_deleted_authors(&state.pool, deleted_before).await?)
}

/// Skips an image that its owner has deleted meanwhile.
async fn read_thumbnails(state: &AppState, media_ids: &[Uuid]) -> ApiResult<Vec<Vec<u8>>> {
    let mut thumbnails = Vec::new();
    for &media_id in media_ids.iter().take(MAX_COPIED_IMAGES) {
        match read_image(state, media_id, ImageSize::Thumbnail).await {
            Ok(image) => thumbnails.push(image.bytes.into()),
            Err(ApiError::NotFound) => {}
            Err(error) => return Err(error),
        }
    }
    Ok(thumbnails)
}
