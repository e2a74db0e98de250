//! The pages under `/p/{userId}`. None needs JavaScript.

mod account;
mod booking;
mod profile;
mod request;
mod session;
mod sign_in;
mod site;

use axum::{
    middleware,
    routing::{get, post},
};
use utoipa_axum::router::OpenApiRouter;

use crate::{pages::render_error_page, state::AppState};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .route("/p/{user_id}", get(profile::show_profile))
        .route(
            "/p/{user_id}/book",
            get(request::show_request_form).post(request::submit_request),
        )
        .route(
            "/p/{user_id}/sign-in",
            get(sign_in::show_sign_in_form).post(sign_in::submit_sign_in),
        )
        .route("/p/{user_id}/sign-out", post(sign_in::sign_out))
        .route("/p/{user_id}/me", get(account::show_account))
        .route(
            "/p/{user_id}/me/{request_id}",
            get(booking::show_booking_form).post(booking::submit_booking_form),
        )
        .layer(middleware::from_fn(render_error_page))
}
