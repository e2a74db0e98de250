mod drafts;
mod fixture;
mod rules;
mod signing;
