//! Lamha's HTTP API, public pages and scheduled work. See docs/server.md.

pub mod adapters;
pub mod background;
pub mod clock;
pub mod config;
pub mod database;
pub mod domain;
pub mod error;
pub mod features;
pub mod http;
pub mod limits;
pub mod openapi;
pub mod pages;
pub mod rate_limit;
pub mod realtime;
pub mod router;
pub mod server;
pub mod state;
pub mod text;
pub mod write_transaction;

rust_i18n::i18n!("locales", fallback = "en");
