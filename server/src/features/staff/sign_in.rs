use askama::Template;
use axum::{
    Form,
    extract::State,
    response::{IntoResponse, Redirect, Response},
};
use serde::Deserialize;

use super::{
    accounts::find_active_staff_id,
    console::EmptyForm,
    sessions::{self, SIGN_IN_PATH, StaffForm},
};
use crate::{
    domain::{Identifier, Language},
    error::{ApiError, ApiResult},
    features::auth::{codes, types::CodePurpose},
    http::ClientAddress,
    pages::{PageContext, render_page},
    state::AppState,
};

#[derive(Template)]
#[template(path = "staff/sign_in.html")]
struct SignInPage<'a> {
    page: PageContext,
    step: Step,
    email: &'a str,
    error: Option<&'a str>,
}

#[derive(PartialEq)]
enum Step {
    Email,
    Code,
}

#[derive(Deserialize)]
pub struct SignInForm {
    email: String,
    #[serde(default)]
    code: String,
}

pub async fn show_form(page: PageContext) -> ApiResult<Response> {
    render_step(page, Step::Email, "", None)
}

/// Answers an unknown address exactly as a staff member's.
pub async fn send_code(
    State(state): State<AppState>,
    page: PageContext,
    address: ClientAddress,
    Form(form): Form<SignInForm>,
) -> ApiResult<Response> {
    let Ok(email @ Identifier::Email(_)) = Identifier::parse(&form.email, None) else {
        return render_step(page, Step::Email, &form.email, Some("Enter an e-mail address."));
    };
    let purpose = CodePurpose::StaffSignIn;
    let result = match find_active_staff_id(&state.pool, email.as_str()).await? {
        Some(_) => codes::issue_code(&state, purpose, &email, Language::En, address)
            .await
            .map(drop),
        None => codes::check_request_limits(&state, purpose, &email, address).await,
    };
    if let Err(ApiError::RateLimited { .. }) = result {
        let error = "A code was requested a moment ago. Use that one, or wait and ask again.";
        return render_step(page, Step::Code, email.as_str(), Some(error));
    }
    result?;
    render_step(page, Step::Code, email.as_str(), None)
}

pub async fn check_code(
    State(state): State<AppState>,
    page: PageContext,
    Form(form): Form<SignInForm>,
) -> ApiResult<Response> {
    let email = Identifier::parse(&form.email, None)?;
    match codes::verify_code(&state, CodePurpose::StaffSignIn, &email, &form.code).await {
        Err(ApiError::Refused { .. }) => {
            return render_step(page, Step::Code, email.as_str(), Some("Wrong or expired code."));
        }
        result => result?,
    }
    let staff_id = find_active_staff_id(&state.pool, email.as_str())
        .await?
        .ok_or(ApiError::Forbidden)?;
    Ok((
        sessions::create_session(&state, staff_id).await?,
        Redirect::to("/staff"),
    )
        .into_response())
}

pub async fn sign_out(
    State(state): State<AppState>,
    StaffForm(staff, _): StaffForm<EmptyForm>,
) -> ApiResult<Redirect> {
    sessions::delete_session(&state, &staff).await?;
    Ok(Redirect::to(SIGN_IN_PATH))
}

fn render_step(page: PageContext, step: Step, email: &str, error: Option<&str>) -> ApiResult<Response> {
    let page = page.prefer_language(Language::En);
    render_page(&SignInPage {
        page,
        step,
        email,
        error,
    })
}
