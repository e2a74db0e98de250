use super::{
    errors::{BOOKING_ALREADY_REVIEWED, BOOKING_NOT_REVIEWABLE},
    queries,
    types::{Review, ReviewInput, ReviewParties},
};
use crate::{
    error::ApiResult,
    features::notifications::{NewNotification, NotificationCategory, NotificationTarget},
    write_transaction::WriteTransaction,
};

/// Stores a review of a completed booking and notifies its subject. The caller has checked that
/// `parties.author_id` is the booking's other side: its owner, its crew member or its client.
pub async fn create_review(
    transaction: &mut WriteTransaction,
    parties: ReviewParties,
    input: &ReviewInput,
) -> ApiResult<Review> {
    queries::find_booking_side(&mut **transaction, parties.booking_id, parties.subject_id)
        .await?
        .filter(|side| side.is_reviewable)
        .ok_or(BOOKING_NOT_REVIEWABLE)?;

    let now = transaction.now();
    let is_new = queries::insert_review(&mut **transaction, parties, input, now).await?;
    let review = queries::list_booking_reviews(&mut **transaction, parties.booking_id)
        .await?
        .into_iter()
        .find(|review| review.id == input.id && review.author.id == parties.author_id)
        .ok_or(BOOKING_ALREADY_REVIEWED)?;

    if is_new {
        let target = NotificationTarget::ProfileReviews {
            id: parties.subject_id,
        };
        let notification = NewNotification::new(NotificationCategory::Bookings, "reviews.received", target)
            .with_text("name", &review.author.name)
            .with_text("stars", review.stars)
            .with_actor(parties.author_id);
        transaction.notify(parties.subject_id, notification);
    }
    Ok(review)
}
