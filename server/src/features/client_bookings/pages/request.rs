//! The booking request form. Its values travel through the code step as hidden inputs, so the server
//! stores nothing until the client is confirmed.

use askama::Template;
use axum::response::Response;
use garde::Validate;
use serde::Deserialize;
use serde_json::json;
use uuid::Uuid;

use super::{
    sign_in::{CodeForm, advance_sign_in},
    site::ProfileSite,
};
use crate::{
    error::{ApiError, ApiResult},
    features::{
        client_bookings::{service, types::BookingRequestInput},
        links::Issuer,
        profiles::queries::get_account,
    },
    http::{ClientAddress, Query, validation::parse_json},
    pages::{Form, FormErrors, PageContext},
};

/// As typed. The names are the paths of `BookingRequestInput`, under which its errors are reported.
#[derive(Debug, Default, Deserialize)]
#[serde(default)]
pub struct RequestForm {
    id: Uuid,
    name: String,
    #[serde(rename = "event.name")]
    event_name: String,
    #[serde(rename = "event.date")]
    date: String,
    #[serde(rename = "event.startTime")]
    start_time: String,
    #[serde(rename = "event.endTime")]
    end_time: String,
    #[serde(rename = "event.venue")]
    venue: String,
    package: String,
    message: String,
    #[serde(flatten)]
    contact: CodeForm,
}

#[derive(Deserialize, Validate)]
#[garde(allow_unvalidated)]
pub struct PackageQuery {
    /// The package to preselect.
    package: Option<Uuid>,
}

#[derive(Template)]
#[template(path = "client_bookings/request.html")]
struct RequestPage<'a> {
    page: &'a PageContext,
    site: &'a ProfileSite,
    issuer: Issuer,
    csrf_token: String,
    form: &'a RequestForm,
    contact: &'a CodeForm,
    is_code_step: bool,
    errors: FormErrors,
}

pub async fn show_request_form(site: ProfileSite, Query(query): Query<PackageQuery>) -> ApiResult<Response> {
    let name = match site.session.get_user_id() {
        Some(user_id) => get_account(&site.state.pool, user_id).await?.name,
        None => String::new(),
    };
    let package = site
        .profile
        .packages
        .iter()
        .find(|package| Some(package.id) == query.package);
    let form = RequestForm {
        id: Uuid::new_v4(),
        name,
        package: package.map(|package| package.title.clone()).unwrap_or_default(),
        ..RequestForm::default()
    };
    render_request_form(&site, &form, false, Ok(()))
}

pub async fn submit_request(
    mut site: ProfileSite,
    address: ClientAddress,
    Form(form): Form<RequestForm>,
) -> ApiResult<Response> {
    site.session.check_csrf_token(&form.contact.csrf)?;
    let input = match parse_request(&site, &form) {
        Ok(input) => input,
        Err(error) => return render_request_form(&site, &form, false, Err(error)),
    };
    let sign_in_outcome = match site.session.user {
        Some(_) => Ok(()),
        None => advance_sign_in(&mut site, &form.contact, address).await,
    };
    let Some(user_id) = site.session.get_user_id() else {
        let is_code_step = form.contact.is_code_step(sign_in_outcome.is_err());
        return render_request_form(&site, &form, is_code_step, sign_in_outcome);
    };
    match service::send_request(&site.state, site.owner_id, user_id, &input).await {
        Ok(()) => Ok(site.redirect_to("/me")),
        refusal => render_request_form(&site, &form, false, refusal),
    }
}

fn parse_request(site: &ProfileSite, form: &RequestForm) -> ApiResult<BookingRequestInput> {
    let to_optional = |text: &str| (!text.is_empty()).then(|| text.to_owned());
    let input: BookingRequestInput = parse_json(json!({
        "id": form.id,
        "name": form.name,
        "language": site.page.language,
        "event": {
            "name": form.event_name,
            "date": to_optional(&form.date),
            "startTime": to_optional(&form.start_time),
            "endTime": to_optional(&form.end_time),
            "venue": form.venue,
        },
        "package": form.package,
        "message": form.message,
    }))?;
    if input.event.date < site.get_today() {
        return Err(ApiError::invalid_field("event.date", "date_in_past"));
    }
    Ok(input)
}

fn render_request_form(
    site: &ProfileSite,
    form: &RequestForm,
    is_code_step: bool,
    outcome: ApiResult<()>,
) -> ApiResult<Response> {
    let template = RequestPage {
        page: &site.page,
        site,
        issuer: site.build_issuer(),
        csrf_token: site.session.build_csrf_token()?,
        form,
        contact: &form.contact,
        is_code_step,
        errors: FormErrors::from_outcome(outcome, site.page.language)?,
    };
    Ok(site.add_cookies(template.errors.render_page(&template)?))
}
