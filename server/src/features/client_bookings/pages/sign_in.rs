//! Confirming a client by a one-time code, alone or as the last step of a booking request.

use askama::Template;
use axum::response::Response;
use serde::Deserialize;

use super::site::ProfileSite;
use crate::{
    domain::Identifier,
    error::ApiResult,
    features::{
        auth::{codes, sessions::find_or_create_user, types::CodePurpose},
        links::Issuer,
    },
    http::ClientAddress,
    pages::{Form, FormErrors, PageContext},
};

/// The button that submitted the form.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum CodeAction {
    /// Back to the details. Also the state of a new form.
    #[default]
    Edit,
    Send,
    Resend,
    Confirm,
}

/// The fields of every form that can sign a client in.
#[derive(Debug, Default, Deserialize)]
#[serde(default)]
pub struct CodeForm {
    pub csrf: String,
    pub action: CodeAction,
    pub identifier: String,
    pub code: String,
}

impl CodeForm {
    /// Whether the page asks for the code after this submission, which `is_refused` or not.
    pub fn is_code_step(&self, is_refused: bool) -> bool {
        match self.action {
            CodeAction::Edit => false,
            CodeAction::Send => !is_refused,
            CodeAction::Resend | CodeAction::Confirm => true,
        }
    }
}

#[derive(Template)]
#[template(path = "client_bookings/sign_in.html")]
struct SignInPage<'a> {
    page: &'a PageContext,
    site: &'a ProfileSite,
    issuer: Issuer,
    csrf_token: String,
    contact: &'a CodeForm,
    is_code_step: bool,
    errors: FormErrors,
}

/// Sends a code, or checks one and signs the client in, as `form.action` says.
pub async fn advance_sign_in(
    site: &mut ProfileSite,
    form: &CodeForm,
    address: ClientAddress,
) -> ApiResult<()> {
    if form.action == CodeAction::Edit {
        return Ok(());
    }
    let identifier = Identifier::parse(&form.identifier, Some(site.city.country))?;
    if form.action == CodeAction::Confirm {
        codes::verify_code(&site.state, CodePurpose::ClientSignIn, &identifier, &form.code).await?;
        let user_id = find_or_create_user(&site.state, &identifier, None).await?;
        return site.session.sign_in(user_id).await;
    }
    codes::issue_code(
        &site.state,
        CodePurpose::ClientSignIn,
        &identifier,
        site.page.language,
        address,
    )
    .await?;
    Ok(())
}

pub async fn show_sign_in_form(site: ProfileSite) -> ApiResult<Response> {
    render_sign_in(&site, &CodeForm::default(), Ok(()))
}

pub async fn submit_sign_in(
    mut site: ProfileSite,
    address: ClientAddress,
    Form(form): Form<CodeForm>,
) -> ApiResult<Response> {
    site.session.check_csrf_token(&form.csrf)?;
    let outcome = advance_sign_in(&mut site, &form, address).await;
    render_sign_in(&site, &form, outcome)
}

pub async fn sign_out(mut site: ProfileSite, Form(form): Form<CodeForm>) -> ApiResult<Response> {
    site.session.check_csrf_token(&form.csrf)?;
    site.session.sign_out().await?;
    Ok(site.redirect_to(""))
}

fn render_sign_in(site: &ProfileSite, contact: &CodeForm, outcome: ApiResult<()>) -> ApiResult<Response> {
    if site.session.user.is_some() {
        return Ok(site.redirect_to("/me"));
    }
    let template = SignInPage {
        page: &site.page,
        site,
        issuer: site.build_issuer(),
        csrf_token: site.session.build_csrf_token()?,
        contact,
        is_code_step: contact.is_code_step(outcome.is_err()),
        errors: FormErrors::from_outcome(outcome, site.page.language)?,
    };
    Ok(site.add_cookies(template.errors.render_page(&template)?))
}
