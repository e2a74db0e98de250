pub mod event;
pub mod project;
