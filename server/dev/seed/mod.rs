//! Demo data: a fictional wedding season in Lahore and Jaipur, dated relative to today.

mod demo;
pub mod users;

mod agreements;
mod availability;
mod bookings;
mod chat;
mod checklists;
mod client_bookings;
mod community;
mod crew;
mod deliverables;
mod gear;
mod hire_requests;
mod jobs;
mod khata;
mod market;
mod moderation;
mod profiles;
mod projects;
mod quotations;
mod reminders;
mod reviews;
pub mod staff;
mod support;
mod sync;
mod verification;

use std::panic::AssertUnwindSafe;

pub use demo::Demo;
use futures_util::FutureExt;

/// Seeds each feature in order, so a later one can read what an earlier one created.
pub async fn seed_all_features(demo: &Demo) {
    let steps = [
        ("profiles", profiles::seed(demo).boxed_local()),
        ("khata", khata::seed(demo).boxed_local()),
        ("bookings", bookings::seed(demo).boxed_local()),
        ("jobs", jobs::seed(demo).boxed_local()),
        ("availability", availability::seed(demo).boxed_local()),
        ("crew", crew::seed(demo).boxed_local()),
        ("hire_requests", hire_requests::seed(demo).boxed_local()),
        ("reviews", reviews::seed(demo).boxed_local()),
        ("reminders", reminders::seed(demo).boxed_local()),
        ("projects", projects::seed(demo).boxed_local()),
        ("checklists", checklists::seed(demo).boxed_local()),
        ("deliverables", deliverables::seed(demo).boxed_local()),
        ("quotations", quotations::seed(demo).boxed_local()),
        ("agreements", agreements::seed(demo).boxed_local()),
        ("client_bookings", client_bookings::seed(demo).boxed_local()),
        ("market", market::seed(demo).boxed_local()),
        ("gear", gear::seed(demo).boxed_local()),
        ("community", community::seed(demo).boxed_local()),
        ("chat", chat::seed(demo).boxed_local()),
        ("moderation", moderation::seed(demo).boxed_local()),
        ("verification", verification::seed(demo).boxed_local()),
        ("staff", staff::seed(demo).boxed_local()),
        ("support", support::seed(demo).boxed_local()),
        ("sync", sync::seed(demo).boxed_local()),
    ];
    for (feature, step) in steps {
        if AssertUnwindSafe(step).catch_unwind().await.is_err() {
            tracing::error!(
                feature,
                "seeding failed, so this feature's demo data is incomplete"
            );
        }
        demo.reset_clock();
    }
}
