mod answers;
mod editing;
mod fixture;
mod links;
mod page;
mod project_setup;
mod totals;
