//! What a client can do with an accepted request: cancel its booking, or review it once completed.

use askama::Template;
use axum::response::Response;
use garde::Validate;
use serde::Deserialize;
use serde_json::json;
use uuid::Uuid;

use super::site::ProfileSite;
use crate::{
    error::{ApiError, ApiResult},
    features::{
        bookings::{self, BookingStatus},
        client_bookings::{queries, types::BookingRequest},
        links::Issuer,
        reviews::{self, types::ReviewParties},
    },
    http::{
        Path,
        validation::{parse_json, validate_input},
    },
    limits::MAX_MESSAGE_LENGTH,
    pages::{Form, FormErrors, PageContext},
    write_transaction::WriteTransaction,
};

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "snake_case")]
enum BookingAction {
    #[default]
    Review,
    Cancel,
}

#[derive(Debug, Default, Deserialize, Validate)]
#[serde(default)]
#[garde(allow_unvalidated)]
pub struct BookingForm {
    csrf: String,
    action: BookingAction,
    stars: String,
    text: String,
    #[garde(length(chars, max = MAX_MESSAGE_LENGTH))]
    reason: String,
}

#[derive(Template)]
#[template(path = "client_bookings/booking.html")]
struct BookingPage<'a> {
    page: &'a PageContext,
    site: &'a ProfileSite,
    issuer: Issuer,
    csrf_token: String,
    request: &'a BookingRequest,
    form: &'a BookingForm,
    errors: FormErrors,
}

pub async fn show_booking_form(
    site: ProfileSite,
    Path((_, request_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Response> {
    let request = load_own_request(&site, request_id).await?;
    let action = match request.booking_status {
        Some(BookingStatus::Confirmed) => BookingAction::Cancel,
        Some(BookingStatus::Completed) if !request.is_reviewed => BookingAction::Review,
        _ => return Ok(site.redirect_to("/me")),
    };
    render_booking_form(
        &site,
        &request,
        &BookingForm {
            action,
            ..BookingForm::default()
        },
        Ok(()),
    )
}

pub async fn submit_booking_form(
    site: ProfileSite,
    Path((_, request_id)): Path<(Uuid, Uuid)>,
    Form(form): Form<BookingForm>,
) -> ApiResult<Response> {
    site.session.check_csrf_token(&form.csrf)?;
    let request = load_own_request(&site, request_id).await?;
    match apply_action(&site, &request, &form).await {
        Ok(()) => Ok(site.redirect_to("/me")),
        refusal => render_booking_form(&site, &request, &form, refusal),
    }
}

async fn load_own_request(site: &ProfileSite, request_id: Uuid) -> ApiResult<BookingRequest> {
    queries::find_request(&site.state.pool, site.owner_id, request_id)
        .await?
        .filter(|request| site.session.get_user_id() == Some(request.client_user_id))
        .ok_or(ApiError::NotFound)
}

async fn apply_action(site: &ProfileSite, request: &BookingRequest, form: &BookingForm) -> ApiResult<()> {
    validate_input(form)?;
    let booking_id = request.booking_id.ok_or(ApiError::NotFound)?;
    let mut transaction = WriteTransaction::begin(&site.state).await?;
    match form.action {
        BookingAction::Cancel => {
            bookings::service::cancel_booking(
                &mut transaction,
                request.client_user_id,
                booking_id,
                &form.reason,
            )
            .await?;
        }
        BookingAction::Review => {
            let stars = form.stars.parse::<i32>().ok();
            let input = parse_json(json!({ "id": Uuid::new_v4(), "stars": stars, "text": form.text }))?;
            let parties = ReviewParties {
                booking_id,
                author_id: request.client_user_id,
                subject_id: site.owner_id,
            };
            reviews::service::create_review(&mut transaction, parties, &input).await?;
        }
    }
    transaction.commit().await
}

fn render_booking_form(
    site: &ProfileSite,
    request: &BookingRequest,
    form: &BookingForm,
    outcome: ApiResult<()>,
) -> ApiResult<Response> {
    let template = BookingPage {
        page: &site.page,
        site,
        issuer: site.build_issuer(),
        csrf_token: site.session.build_csrf_token()?,
        request,
        form,
        errors: FormErrors::from_outcome(outcome, site.page.language)?,
    };
    Ok(site.add_cookies(template.errors.render_page(&template)?))
}
