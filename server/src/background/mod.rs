//! Timed work. Every server process runs every task, so a task is idempotent and claims its rows
//! with `FOR UPDATE SKIP LOCKED`.

use std::sync::Arc;

use futures_util::{FutureExt, future::BoxFuture};
use tokio_cron_scheduler::{Job, JobScheduler, JobSchedulerError};

use crate::{error::ApiResult, features, state::AppState};

pub const EVERY_MINUTE: &str = "0 * * * * *";
pub const EVERY_TEN_MINUTES: &str = "20 */10 * * * *";
pub const EVERY_HOUR: &str = "40 0 * * * *";

type TaskFunction = dyn Fn(AppState) -> BoxFuture<'static, ApiResult<()>> + Send + Sync;

#[derive(Clone)]
pub struct ScheduledTask {
    pub name: &'static str,
    /// A cron expression with seconds, in UTC.
    schedule: &'static str,
    function: Arc<TaskFunction>,
}

impl ScheduledTask {
    /// `function` is an `async fn(AppState) -> ApiResult<()>`.
    pub fn new<F>(name: &'static str, schedule: &'static str, function: fn(AppState) -> F) -> Self
    where
        F: Future<Output = ApiResult<()>> + Send + 'static,
    {
        Self {
            name,
            schedule,
            function: Arc::new(move |state| function(state).boxed()),
        }
    }

    pub async fn run(&self, state: AppState) -> ApiResult<()> {
        (self.function)(state).await
    }
}

pub async fn start_scheduler(state: AppState) -> Result<JobScheduler, JobSchedulerError> {
    let scheduler = JobScheduler::new().await?;
    for task in features::list_scheduled_tasks() {
        let state = state.clone();
        let job = Job::new_async(task.schedule, move |_, _| {
            run_and_log_failure(task.clone(), state.clone()).boxed()
        })?;
        scheduler.add(job).await?;
    }
    scheduler.start().await?;
    Ok(scheduler)
}

async fn run_and_log_failure(task: ScheduledTask, state: AppState) {
    if let Err(error) = task.run(state).await {
        tracing::error!(task = task.name, %error, "scheduled task failed");
    }
}
