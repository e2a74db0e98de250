//! The link page: the text and the signing form, and afterwards the signed copy.

use askama::Template;
use axum::{
    extract::State,
    middleware,
    response::{IntoResponse, Redirect, Response},
    routing::get,
};
use chrono::TimeDelta;
use garde::Validate;
use serde::Deserialize;
use utoipa_axum::router::OpenApiRouter;

use super::{
    queries,
    rules::{self, Clause},
    service,
    signature::process_signature,
    types::{AgreementEvent, AgreementEventKind, AgreementRow, AgreementStatus},
};
use crate::{
    domain::{UserSummary, cities::parse_time_zone, date_format::format_long_date},
    error::{ApiError, ApiResult},
    features::{
        links::{Issuer, Visitor, isolate_text, render_unavailable_page},
        media::{self, service::StoredImage, types::ImageSize},
    },
    http::{Path, validation::validate_input},
    limits::MAX_NAME_LENGTH,
    pages::{Form, FormErrors, PageContext, render_error_page},
    rate_limit::RateLimit,
    state::AppState,
};

/// Each attempt decodes an image.
const ATTEMPTS_PER_LINK: RateLimit = RateLimit {
    name: "agreement_signatures",
    max_requests: 20,
    window: TimeDelta::hours(1),
};

#[derive(Deserialize, Validate)]
struct SignatureForm {
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    name: String,
    /// A PNG data URL, or empty.
    #[garde(skip)]
    signature: String,
}

struct LinkedAgreement {
    agreement: AgreementRow,
    issuer: UserSummary,
}

#[derive(Template)]
#[template(path = "agreements/agreement.html")]
struct AgreementPage<'a> {
    page: PageContext,
    issuer: Issuer,
    agreement: &'a AgreementRow,
    clauses: Vec<Clause<'a>>,
    history: Vec<AgreementEvent>,
    link_path: String,
    form: SignatureForm,
    errors: FormErrors,
}

impl AgreementPage<'_> {
    fn format_recipient(&self) -> String {
        self.page.translate_with(
            "agreements.page.recipient",
            "name",
            isolate_text(&self.agreement.client_name),
        )
    }

    fn format_event_kind(&self, event: &AgreementEvent) -> String {
        self.page.translate(match event.kind {
            AgreementEventKind::Created => "agreements.history.created",
            AgreementEventKind::Sent => "agreements.history.sent",
            AgreementEventKind::Opened => "agreements.history.opened",
            AgreementEventKind::Revoked => "agreements.history.revoked",
            AgreementEventKind::Signed => "agreements.history.signed",
            AgreementEventKind::SignedInPerson => "agreements.history.signed_in_person",
        })
    }

    fn format_event_date(&self, event: &AgreementEvent) -> String {
        format_long_date(event.date, self.page.language)
    }
}

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .route("/a/{token}", get(show_agreement).post(submit_signature))
        .route("/a/{token}/signature", get(get_signature_image))
        .layer(middleware::from_fn(render_error_page))
}

async fn show_agreement(
    State(state): State<AppState>,
    page: PageContext,
    visitor: Visitor,
    Path(token): Path<String>,
) -> ApiResult<Response> {
    let Some(linked) = load_linked_agreement(&state, &token).await? else {
        return render_unavailable_page(&state, page, &token).await;
    };
    if visitor == Visitor::Recipient && linked.agreement.is_unopened() {
        service::mark_opened(&state, &linked.agreement).await?;
    }
    let page = page.prefer_language(linked.agreement.language);
    let form = SignatureForm {
        name: linked.agreement.client_name.clone(),
        signature: String::new(),
    };
    render_agreement(&state, page, &token, &linked, form, FormErrors::default())
}

async fn submit_signature(
    State(state): State<AppState>,
    page: PageContext,
    Path(token): Path<String>,
    Form(form): Form<SignatureForm>,
) -> ApiResult<Response> {
    let Some(linked) = load_linked_agreement(&state, &token).await? else {
        return render_unavailable_page(&state, page, &token).await;
    };
    let page = page.prefer_language(linked.agreement.language);
    if linked.agreement.status == AgreementStatus::Sent
        && let Err(error) = sign_agreement(&state, &token, &linked.agreement, &form).await
    {
        let errors = FormErrors::from_outcome(Err(error), page.language)?;
        return render_agreement(&state, page, &token, &linked, form, errors);
    }
    // The page says what became of the agreement, also when an earlier signature or a revocation won.
    Ok(Redirect::to(&page.localize_path(&rules::build_link_path(&token))).into_response())
}

async fn get_signature_image(
    State(state): State<AppState>,
    Path(token): Path<String>,
) -> ApiResult<StoredImage> {
    let linked = load_linked_agreement(&state, &token).await?;
    let media_id = linked
        .and_then(|linked| linked.agreement.signature_id)
        .ok_or(ApiError::NotFound)?;
    media::service::read_image(&state, media_id, ImageSize::Full).await
}

async fn sign_agreement(
    state: &AppState,
    token: &str,
    agreement: &AgreementRow,
    form: &SignatureForm,
) -> ApiResult<()> {
    validate_input(form)?;
    ATTEMPTS_PER_LINK.check(state, token).await?;
    let image = process_signature(&form.signature).await?;
    service::sign_by_link(state, agreement, &form.name, &image).await
}

async fn load_linked_agreement(state: &AppState, token: &str) -> ApiResult<Option<LinkedAgreement>> {
    let mut connection = state.pool.acquire().await?;
    let Some(target) = queries::find_link_target(&mut *connection, token).await? else {
        return Ok(None);
    };
    let agreement = queries::find_agreement(&mut *connection, target.owner.id, target.agreement_id).await?;
    // The link can be revoked between the two queries.
    let agreement = agreement.filter(|agreement| agreement.public_token.as_deref() == Some(token));
    Ok(agreement.map(|agreement| LinkedAgreement {
        issuer: UserSummary {
            name: agreement.issuer_name.clone().unwrap_or(target.owner.name),
            ..target.owner
        },
        agreement,
    }))
}

fn render_agreement(
    state: &AppState,
    page: PageContext,
    token: &str,
    LinkedAgreement { agreement, issuer }: &LinkedAgreement,
    form: SignatureForm,
    errors: FormErrors,
) -> ApiResult<Response> {
    let template = AgreementPage {
        issuer: Issuer::new(&state.settings, issuer, page.language),
        clauses: rules::split_clauses(&agreement.body),
        history: rules::localize_history(&agreement.history, parse_time_zone(&agreement.time_zone)?),
        link_path: rules::build_link_path(token),
        page,
        agreement,
        form,
        errors,
    };
    template.errors.render_page(&template)
}
