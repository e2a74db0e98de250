use std::{env, fs, io, path::Path};

/// The directories served under /static, with the extensions taken from each.
const STATIC_SOURCES: [(&str, &[&str]); 2] =
    [("static", &["css", "js", "svg"]), ("../assets/fonts", &["woff2"])];

fn main() -> io::Result<()> {
    // `sqlx::migrate!` and `rust_i18n::i18n!` embed these directories without telling Cargo.
    println!("cargo::rerun-if-changed=migrations");
    println!("cargo::rerun-if-changed=locales");

    let output_directory = env::var("OUT_DIR").map_err(io::Error::other)?;
    fs::write(
        Path::new(&output_directory).join("static_files.rs"),
        build_static_file_list()?,
    )
}

/// Returns a Rust expression of type `&[(&str, &[u8])]`: each static file's name and contents.
fn build_static_file_list() -> io::Result<String> {
    let mut entries = String::new();
    for (directory, extensions) in STATIC_SOURCES {
        println!("cargo::rerun-if-changed={directory}");
        for entry in fs::read_dir(directory)? {
            let entry = entry?;
            let path = std::path::absolute(entry.path())?;
            if extensions
                .iter()
                .any(|extension| path.extension() == Some(extension.as_ref()))
            {
                entries += &format!("({:?}, include_bytes!({path:?})),", entry.file_name());
            }
        }
    }
    Ok(format!("&[{entries}]"))
}
