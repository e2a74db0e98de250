//! The one calendar table, which jobs, hire requests, projects and client requests all write to.

mod changes;
mod clashes;
pub mod errors;
mod event;
mod handlers;
pub mod queries;
mod reminder;
pub mod service;
pub mod sync;
pub mod types;

pub use event::{Event, LocalTime, MAX_VENUE_LENGTH, Period, validate_year};
pub use types::{Booking, BookingSource, BookingStatus, CalendarEvent, NewBooking};
use utoipa::OpenApi;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    background::{EVERY_TEN_MINUTES, ScheduledTask},
    state::AppState,
};

/// Declares the schema that only an error's `details` holds.
#[derive(OpenApi)]
#[openapi(components(schemas(types::ClashDetails)))]
struct ErrorSchemas;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(ErrorSchemas::openapi())
        .routes(routes!(handlers::save_booking))
        .routes(routes!(handlers::reschedule_booking))
        .routes(routes!(handlers::cancel_booking))
        .routes(routes!(handlers::complete_booking))
}

pub fn list_scheduled_tasks() -> Vec<ScheduledTask> {
    vec![ScheduledTask::new(
        "complete_ended_bookings",
        EVERY_TEN_MINUTES,
        service::complete_ended_bookings,
    )]
}
