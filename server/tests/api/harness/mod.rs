//! A test starts with `#[sqlx::test(migrations = false)]` and `TestApp::new(pool).await`, which
//! migrates. The default would embed every migration again in each test function.

mod app;
mod assertions;
#[path = "../../../dev/support/mod.rs"]
pub mod support;
mod vectors;

pub use app::TestApp;
pub use assertions::ResponseExt;
pub use support::client::{ApiClient, get_id};
pub use vectors::run_vectors;
