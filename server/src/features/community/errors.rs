use crate::error::Refusal;

pub const NOT_CONTENT_AUTHOR: Refusal = Refusal::forbidden(
    "not_content_author",
    "the post or comment belongs to another user",
);
pub const POST_EMPTY: Refusal =
    Refusal::invalid("post_empty", "text and photoIds are both empty").on_field("text");
pub const POST_PHOTO_IN_USE: Refusal = Refusal::conflict(
    "post_photo_in_use",
    "photoIds has a duplicate or a photo of another post",
)
.on_field("photoIds");
