//! Clients and their append-only ledger. Devices write them through `/sync`. See docs/khata.md.

mod due_reminders;
mod errors;
mod queries;
pub mod rules;
pub mod service;
pub mod sync;
pub mod types;
