//! `POST /sync`: pushes a device's outbox and pulls the user's changes. See docs/sync.md.

mod entities;
mod handlers;
mod operation;
mod pull;
mod push;
pub mod queries;
pub mod service;
mod types;

pub use entities::Entity;
pub use operation::{Effect, Operation, OperationKind};
pub use types::Change;
use utoipa::OpenApi;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

#[derive(OpenApi)]
#[openapi(components(schemas(entities::SyncPayloads)))]
struct PayloadSchemas;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(PayloadSchemas::openapi()).routes(routes!(handlers::sync_device))
}
