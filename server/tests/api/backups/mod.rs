mod edited_files;
mod file;
mod refusals;
mod restore;
mod round_trip;
mod shared_records;
