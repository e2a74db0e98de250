pub mod browser;
mod reports;
mod sessions;
mod users;
