//! The integration tests: one binary, through HTTP, each test on its own PostgreSQL database.

mod harness;

mod agreements;
mod auth;
mod availability;
mod backups;
mod bookings;
mod chat;
mod checklists;
mod client_bookings;
mod community;
mod crew;
mod deletion;
mod deliverables;
mod exports;
mod gear;
mod hire_requests;
mod jobs;
mod khata;
mod legal;
mod market;
mod media;
mod moderation;
mod notifications;
mod profiles;
mod projects;
mod quotations;
mod realtime;
mod reminders;
mod reviews;
mod staff;
mod support;
mod sync;
mod verification;
