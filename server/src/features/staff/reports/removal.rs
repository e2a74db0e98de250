//! What "remove content" does to each kind of reported target.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    features::{community, jobs, market, moderation::types::ReportTargetType, staff::users::UserRecord},
    write_transaction::WriteTransaction,
};

/// Content that its author has already deleted counts as removed.
pub async fn remove_content(
    transaction: &mut WriteTransaction,
    target_type: ReportTargetType,
    id: Uuid,
    author: &UserRecord,
) -> ApiResult<()> {
    let notice = author.language.translate("staff.removed");
    let result = match target_type {
        ReportTargetType::Profile => clear_profile(transaction, id).await,
        ReportTargetType::Message => replace_message(transaction, id, &notice).await,
        ReportTargetType::Job => remove_job(transaction, id, author.id, &notice).await,
        ReportTargetType::Listing => market::service::delete_listing(transaction, id).await,
        ReportTargetType::Post => community::service::delete_post(transaction, id).await,
        ReportTargetType::Comment => community::service::delete_comment(transaction, id).await,
        ReportTargetType::Review => delete_review(transaction, id).await,
        ReportTargetType::ListingReview => market::service::delete_listing_review(transaction, id).await,
    };
    match result {
        Err(ApiError::NotFound) => Ok(()),
        result => result,
    }
}

/// Keeps the name, which bookings and threads show. Deleting an image also deletes its portfolio item.
async fn clear_profile(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!("UPDATE users SET bio = '', skills = '{}' WHERE id = $1", user_id)
        .execute(&mut *connection)
        .await?;
    sqlx::query!(
        "DELETE FROM media WHERE owner_id = $1 AND purpose IN ('logo', 'portfolio')",
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// The row stays, because a thread's sequence numbers have no gaps.
async fn replace_message(connection: &mut PgConnection, id: Uuid, notice: &str) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM media WHERE id = (SELECT photo_id FROM messages WHERE id = $1)",
        id
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE messages SET text = $2, flag_reason = NULL WHERE id = $1",
        id,
        notice
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Cancels the job, so that its crew and applicants are told, and erases its text.
async fn remove_job(
    transaction: &mut WriteTransaction,
    id: Uuid,
    studio_id: Uuid,
    notice: &str,
) -> ApiResult<()> {
    jobs::service::cancel_job(transaction, studio_id, id, notice).await?;
    sqlx::query!(
        "UPDATE jobs SET title = $2, description = '' WHERE id = $1",
        id,
        notice
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}

/// A trigger corrects the subject's rating.
async fn delete_review(connection: &mut PgConnection, id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM reviews WHERE id = $1", id)
        .execute(connection)
        .await?;
    Ok(())
}
