mod pull;
mod push;

pub use crate::harness::support::device;
