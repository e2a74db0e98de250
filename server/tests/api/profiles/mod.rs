mod packages;
mod portfolio;
mod profile;
mod settings;
