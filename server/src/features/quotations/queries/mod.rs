pub mod read;
pub mod status;
pub mod write;
