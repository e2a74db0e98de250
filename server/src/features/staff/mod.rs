//! The staff web console. It has its own accounts and cookie sessions, and no query here reads a Khata
//! or a chat. Its text is in English only.

pub mod accounts;
mod audit;
mod console;
mod reports;
pub mod sessions;
mod sign_in;
mod tickets;
mod users;
mod verifications;

use axum::{
    middleware,
    response::Redirect,
    routing::{get, post},
};
use utoipa_axum::router::OpenApiRouter;

use crate::{pages::render_error_page, state::AppState};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .route("/staff", get(async || Redirect::to(verifications::QUEUE_PATH)))
        .route(
            sessions::SIGN_IN_PATH,
            get(sign_in::show_form).post(sign_in::send_code),
        )
        .route("/staff/sign-in/code", post(sign_in::check_code))
        .route("/staff/sign-out", post(sign_in::sign_out))
        .route(verifications::QUEUE_PATH, get(verifications::show_queue))
        .route(
            "/staff/verifications/{id}",
            get(verifications::show_request).post(verifications::decide_request),
        )
        .route(
            "/staff/verifications/{id}/documents/{media_id}",
            get(verifications::get_document),
        )
        .route(reports::QUEUE_PATH, get(reports::show_queue))
        .route(
            "/staff/reports/{id}",
            get(reports::show_report).post(reports::decide_report),
        )
        .route("/staff/reports/{id}/images/{position}", get(reports::get_image))
        .route(tickets::QUEUE_PATH, get(tickets::show_queue))
        .route(
            "/staff/tickets/{id}",
            get(tickets::show_ticket).post(tickets::answer_ticket),
        )
        .route("/staff/tickets/{id}/close", post(tickets::close_ticket))
        .route("/staff/users", get(users::search_users))
        .route(
            "/staff/users/{id}",
            get(users::show_user).post(users::change_user),
        )
        .route("/staff/audit", get(audit::show_log))
        .layer(middleware::from_fn(render_error_page))
}
