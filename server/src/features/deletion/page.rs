//! Deletion without the app. No response reveals whether an account exists.

use askama::Template;
use axum::{Form, extract::State, response::Response};
use serde::Deserialize;

use super::{queries, service};
use crate::{
    domain::Identifier,
    error::{ApiError, ApiResult},
    features::auth::{codes, types::CodePurpose},
    http::ClientAddress,
    pages::{PageContext, render_page},
    state::AppState,
};

#[derive(Template)]
#[template(path = "deletion/page.html")]
struct DeletionPage<'a> {
    page: PageContext,
    step: Step,
    identifier: &'a str,
    error: Option<String>,
}

#[derive(PartialEq)]
enum Step {
    Identifier,
    Code,
    Deleted,
}

#[derive(Deserialize)]
pub struct DeletionForm {
    identifier: String,
    #[serde(default)]
    code: String,
}

pub async fn show_form(page: PageContext) -> ApiResult<Response> {
    render_step(page, Step::Identifier, "", None)
}

pub async fn send_code(
    State(state): State<AppState>,
    page: PageContext,
    address: ClientAddress,
    Form(form): Form<DeletionForm>,
) -> ApiResult<Response> {
    let Ok(identifier) = Identifier::parse(&form.identifier, None) else {
        return render_step(
            page,
            Step::Identifier,
            &form.identifier,
            Some("invalid_identifier"),
        );
    };
    if identifier.as_phone().is_some() && state.adapters.sms_sender.is_none() {
        return render_step(page, Step::Identifier, &form.identifier, Some("sms_unavailable"));
    }
    let purpose = CodePurpose::DeleteAccount;
    let result = match queries::find_user_id(&state.pool, &identifier).await? {
        Some(_) => codes::issue_code(&state, purpose, &identifier, page.language, address)
            .await
            .map(drop),
        None => codes::check_request_limits(&state, purpose, &identifier, address).await,
    };
    let error_code = match result {
        Ok(()) => None,
        Err(ApiError::RateLimited { .. }) => Some("rate_limited"),
        Err(error) => return Err(error),
    };
    render_step(page, Step::Code, identifier.as_str(), error_code)
}

pub async fn confirm_deletion(
    State(state): State<AppState>,
    page: PageContext,
    Form(form): Form<DeletionForm>,
) -> ApiResult<Response> {
    let identifier = Identifier::parse(&form.identifier, None)?;
    match codes::verify_code(&state, CodePurpose::DeleteAccount, &identifier, &form.code).await {
        Err(ApiError::Refused { .. }) => {
            return render_step(page, Step::Code, identifier.as_str(), Some("wrong_code"));
        }
        result => result?,
    }
    let user_id = queries::find_user_id(&state.pool, &identifier).await?;
    service::delete_account(&state, user_id.ok_or(ApiError::NotFound)?).await?;
    render_step(page, Step::Deleted, "", None)
}

fn render_step(
    page: PageContext,
    step: Step,
    identifier: &str,
    error_code: Option<&str>,
) -> ApiResult<Response> {
    let error = error_code.map(|code| page.translate(&format!("deletion.errors.{code}")));
    render_page(&DeletionPage {
        page,
        step,
        identifier,
        error,
    })
}
