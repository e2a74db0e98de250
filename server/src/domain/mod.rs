//! Value types that several features share.

pub mod cities;
mod crew_role;
pub mod date_format;
mod identifier;
mod language;
mod money;
mod user;

pub use cities::{City, Country};
pub use crew_role::{CrewRole, CrewRoles};
pub use identifier::{Identifier, normalize_phone};
pub use language::Language;
pub use money::{Currency, Money};
pub use user::{IdStatus, UserRole, UserSummary};
