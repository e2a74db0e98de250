mod drafts;
pub mod fixture;
mod rules;
mod signing;
