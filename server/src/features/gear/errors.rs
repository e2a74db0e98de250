use crate::error::Refusal;

pub const GEAR_INVENTORY_FULL: Refusal = Refusal::conflict(
    "gear_inventory_full",
    "the inventory has the maximum number of items",
);
pub const GEAR_PHOTO_IN_USE: Refusal =
    Refusal::conflict("gear_photo_in_use", "photoId belongs to another item").on_field("photoId");
pub const PURCHASE_DATE_IN_FUTURE: Refusal = Refusal::invalid(
    "purchase_date_in_future",
    "purchaseDate is after the owner's local date",
)
.on_field("purchaseDate");
