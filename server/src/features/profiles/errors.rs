use crate::error::Refusal;

pub const ROLE_ALREADY_CHOSEN: Refusal = Refusal::conflict(
    "role_already_chosen",
    "the role cannot change after the profile is set up",
);
pub const TOO_MANY_PACKAGES: Refusal = Refusal::conflict(
    "too_many_packages",
    "the profile has the maximum number of packages",
);
pub const PORTFOLIO_FULL: Refusal =
    Refusal::conflict("portfolio_full", "the portfolio has the maximum number of photos");
pub const PHOTO_ALREADY_ADDED: Refusal =
    Refusal::conflict("photo_already_added", "mediaId is already in the portfolio");
