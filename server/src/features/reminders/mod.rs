pub mod sync;

use utoipa_axum::router::OpenApiRouter;

use crate::{background::ScheduledTask, state::AppState};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}

pub fn list_scheduled_tasks() -> Vec<ScheduledTask> {
    vec![]
}
