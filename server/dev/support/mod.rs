//! Fakes and an in-process API client, shared by the dev entry and the integration tests.
#![allow(dead_code, reason = "each of the two binaries uses a part of this module")]

pub mod accounts;
pub mod client;
pub mod device;
pub mod fakes;
pub mod pictures;
pub mod signature;
