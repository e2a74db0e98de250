//! The extractors and response types that every handler uses.

mod authentication;
mod client_address;
mod extractors;
mod paging;
pub mod validation;

pub use authentication::{AuthenticatedUser, ProfileUser, StudioUser};
pub use client_address::ClientAddress;
pub use extractors::{Json, Path, Query};
pub use paging::{Page, PageQuery};
