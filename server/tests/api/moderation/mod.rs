mod blocks;
mod reports;
