pub mod clients;
pub mod entries;
