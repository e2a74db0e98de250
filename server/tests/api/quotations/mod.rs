mod answers;
mod editing;
pub mod fixture;
mod links;
mod page;
mod project_setup;
mod totals;
