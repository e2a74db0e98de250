//! The signed-in client's own page: their requests to this owner, and the documents that they were sent.

use askama::Template;
use axum::response::Response;

use super::site::ProfileSite;
use crate::{
    domain::Money,
    error::ApiResult,
    features::{
        agreements::rules::build_link_path,
        bookings::BookingStatus,
        client_bookings::{
            queries::{self, RequestSelection},
            types::{BookingRequest, BookingRequestStatus, ClientAgreement, ClientQuotation},
        },
        links::Issuer,
        quotations::{
            rules::{format_number, get_unanswered_status},
            types::QuotationStatus,
        },
    },
    limits::MAX_PAGE_SIZE,
    pages::{PageContext, render_page},
};

/// A status pill.
struct Badge {
    /// Names the text under `client_bookings.status`.
    key: &'static str,
    /// A class of static/base.css.
    tone: &'static str,
}

struct DocumentLink {
    path: String,
    title: String,
    caption: String,
    amount: Option<Money>,
    badge: Badge,
}

#[derive(Template)]
#[template(path = "client_bookings/account.html")]
struct AccountPage<'a> {
    page: &'a PageContext,
    site: &'a ProfileSite,
    issuer: Issuer,
    csrf_token: String,
    requests: Vec<BookingRequest>,
    documents: Vec<DocumentLink>,
}

impl AccountPage<'_> {
    fn get_request_badge(&self, request: &BookingRequest) -> Badge {
        let (key, tone) = match (request.status, request.booking_status) {
            (BookingRequestStatus::New, _) if request.event.date < self.site.get_today() => {
                ("unanswered", "")
            }
            (BookingRequestStatus::New, _) => ("waiting", "warning"),
            (BookingRequestStatus::Declined, _) => ("declined", "error"),
            (_, Some(BookingStatus::Confirmed)) => ("confirmed", "success"),
            (_, Some(BookingStatus::Completed)) => ("completed", "info"),
            (_, Some(BookingStatus::Cancelled) | None) => ("cancelled", "error"),
        };
        Badge { key, tone }
    }

    fn format_badge(&self, badge: &Badge) -> String {
        self.page
            .translate(&format!("client_bookings.status.{}", badge.key))
    }

    fn build_booking_path(&self, request: &BookingRequest) -> String {
        self.site.build_path(&format!("/me/{}", request.id))
    }
}

pub async fn show_account(site: ProfileSite) -> ApiResult<Response> {
    let Some(user_id) = site.session.get_user_id() else {
        return Ok(site.redirect_to("/sign-in"));
    };
    let mut connection = site.state.pool.acquire().await?;
    let selection = RequestSelection {
        client_user_id: Some(user_id),
        ..RequestSelection::default()
    };
    let requests = queries::list_requests(&mut *connection, site.owner_id, selection, MAX_PAGE_SIZE).await?;
    let client_ids = queries::list_client_ids(&mut *connection, site.owner_id, user_id).await?;
    let quotations = queries::list_client_quotations(&mut *connection, &client_ids).await?;
    let agreements = queries::list_client_agreements(&mut *connection, &client_ids).await?;

    let quotation_links = quotations
        .into_iter()
        .map(|quotation| build_quotation_link(&site, quotation));
    let agreement_links = agreements
        .into_iter()
        .map(|agreement| build_agreement_link(&site, agreement));
    let template = AccountPage {
        page: &site.page,
        site: &site,
        issuer: site.build_issuer(),
        csrf_token: site.session.build_csrf_token()?,
        requests,
        documents: quotation_links.chain(agreement_links).collect(),
    };
    Ok(site.add_cookies(render_page(&template)?))
}

fn build_quotation_link(site: &ProfileSite, quotation: ClientQuotation) -> DocumentLink {
    let status = match quotation.status {
        QuotationStatus::Sent => get_unanswered_status(quotation.valid_until, site.get_today()),
        status => status,
    };
    let (key, tone) = match status {
        QuotationStatus::Draft | QuotationStatus::Sent => ("to_answer", "warning"),
        QuotationStatus::Accepted => ("accepted", "success"),
        QuotationStatus::Declined => ("declined", "error"),
        QuotationStatus::Expired => ("expired", ""),
    };
    DocumentLink {
        path: site.page.localize_path(&format!("/q/{}", quotation.token)),
        title: quotation.title,
        caption: site.page.translate_with(
            "client_bookings.account.quotation",
            "number",
            format_number(quotation.number),
        ),
        amount: Some(Money::new(quotation.total, quotation.currency)),
        badge: Badge { key, tone },
    }
}

fn build_agreement_link(site: &ProfileSite, agreement: ClientAgreement) -> DocumentLink {
    let (key, tone) = if agreement.is_signed {
        ("signed", "success")
    } else {
        ("to_sign", "warning")
    };
    DocumentLink {
        path: site.page.localize_path(&build_link_path(&agreement.token)),
        title: agreement.title,
        caption: site.page.translate("agreements.page.title"),
        amount: None,
        badge: Badge { key, tone },
    }
}
