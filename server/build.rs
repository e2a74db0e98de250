fn main() {
    // `sqlx::migrate!` and `rust_i18n::i18n!` embed these directories without telling Cargo.
    println!("cargo::rerun-if-changed=migrations");
    println!("cargo::rerun-if-changed=locales");
}
