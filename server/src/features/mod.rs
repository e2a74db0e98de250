//! One module per feature. Each exposes its routes and, if it has any, its scheduled tasks.

pub mod agreements;
pub mod auth;
pub mod availability;
pub mod backups;
pub mod bookings;
pub mod chat;
pub mod checklists;
pub mod client_bookings;
pub mod community;
pub mod crew;
pub mod deletion;
pub mod deliverables;
pub mod exports;
pub mod gear;
pub mod hire_requests;
pub mod jobs;
pub mod khata;
pub mod legal;
pub mod links;
pub mod market;
pub mod media;
pub mod moderation;
pub mod notifications;
pub mod profiles;
pub mod projects;
pub mod quotations;
pub mod reminders;
pub mod reviews;
pub mod staff;
pub mod support;
pub mod sync;
pub mod verification;

use utoipa_axum::router::OpenApiRouter;

use crate::{background::ScheduledTask, realtime, state::AppState};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(agreements::router())
        .merge(auth::router())
        .merge(availability::router())
        .merge(backups::router())
        .merge(bookings::router())
        .merge(chat::router())
        .merge(checklists::router())
        .merge(client_bookings::router())
        .merge(community::router())
        .merge(crew::router())
        .merge(deletion::router())
        .merge(deliverables::router())
        .merge(exports::router())
        .merge(gear::router())
        .merge(hire_requests::router())
        .merge(jobs::router())
        .merge(legal::router())
        .merge(market::router())
        .merge(media::router())
        .merge(moderation::router())
        .merge(notifications::router())
        .merge(profiles::router())
        .merge(projects::router())
        .merge(quotations::router())
        .merge(realtime::router())
        .merge(reminders::router())
        .merge(reviews::router())
        .merge(staff::router())
        .merge(support::router())
        .merge(sync::router())
        .merge(verification::router())
}

pub fn list_scheduled_tasks() -> Vec<ScheduledTask> {
    [
        auth::list_scheduled_tasks(),
        backups::list_scheduled_tasks(),
        bookings::list_scheduled_tasks(),
        deletion::list_scheduled_tasks(),
        hire_requests::list_scheduled_tasks(),
        jobs::list_scheduled_tasks(),
        media::list_scheduled_tasks(),
        moderation::list_scheduled_tasks(),
        notifications::list_scheduled_tasks(),
        quotations::list_scheduled_tasks(),
        reminders::list_scheduled_tasks(),
        verification::list_scheduled_tasks(),
    ]
    .concat()
}
