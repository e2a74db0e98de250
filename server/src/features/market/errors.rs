use crate::error::Refusal;

pub const NOT_LISTING_SELLER: Refusal = Refusal::forbidden(
    "not_listing_seller",
    "only the seller can change or delete a listing",
);
pub const PREVIEW_URL_NOT_HTTPS: Refusal = Refusal::invalid(
    "preview_url_not_https",
    "previewUrl must be an https URL with a domain name and no credentials",
)
.on_field("previewUrl");
pub const LISTING_PHOTO_IN_USE: Refusal = Refusal::conflict(
    "listing_photo_in_use",
    "photoIds has a duplicate or a photo of another listing",
)
.on_field("photoIds");
pub const LISTING_NOT_DISCUSSED: Refusal = Refusal::forbidden(
    "listing_not_discussed",
    "a review needs a thread about the listing in which buyer and seller both wrote",
);
pub const LISTING_ALREADY_REVIEWED: Refusal = Refusal::conflict(
    "listing_already_reviewed",
    "the user has already reviewed this listing",
);
