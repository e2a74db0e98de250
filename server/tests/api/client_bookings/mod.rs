mod fixture;
mod inbox;
mod pages;
