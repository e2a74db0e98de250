//! The link page. One URL serves every step, so the language switch works after a refused answer too.

mod form;
mod notice;
mod payment;
mod view;

use axum::{
    extract::{Form, State, rejection::FormRejection},
    http::StatusCode,
    middleware,
    response::{IntoResponse, Redirect, Response},
    routing::get,
};
use chrono::TimeDelta;
use utoipa_axum::router::OpenApiRouter;

use self::{
    form::{AnswerForm, FormState, StepQuery},
    view::QuotationPage,
};
use super::{
    answers::{AnswerOutcome, answer_by_link},
    queries::read::{self, LinkTarget},
    service,
    types::{QuotationRecord, QuotationStatus},
};
use crate::{
    error::{ApiError, ApiResult},
    features::links::{Visitor, render_unavailable_page},
    http::{Path, Query},
    pages::{PageContext, render_error_page, render_page},
    rate_limit::RateLimit,
    state::AppState,
};

/// Each request for a change notifies the owner.
const ANSWERS_PER_LINK: RateLimit = RateLimit {
    name: "quotation_answers",
    max_requests: 20,
    window: TimeDelta::hours(1),
};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .route("/q/{token}", get(show_quotation).post(submit_answer))
        .layer(middleware::from_fn(render_error_page))
}

pub fn build_link_path(token: &str) -> String {
    format!("/q/{token}")
}

async fn show_quotation(
    State(state): State<AppState>,
    page: PageContext,
    visitor: Visitor,
    Path(token): Path<String>,
    Query(StepQuery { step }): Query<StepQuery>,
) -> ApiResult<Response> {
    let Some((target, quotation)) = load_linked_quotation(&state, &token).await? else {
        return render_unavailable_page(&state, page, &token).await;
    };
    let is_first_view = quotation.opened_at.is_none() && quotation.status == QuotationStatus::Sent;
    if is_first_view && visitor == Visitor::Recipient {
        service::mark_opened(&state, target.owner.id, &quotation).await?;
    }
    let form = FormState::new(step, &target.client_name);
    render_page(&QuotationPage::new(&state, page, &target, &quotation, form)?)
}

async fn submit_answer(
    State(state): State<AppState>,
    page: PageContext,
    Path(token): Path<String>,
    Query(StepQuery { step }): Query<StepQuery>,
    body: Result<Form<AnswerForm>, FormRejection>,
) -> ApiResult<Response> {
    let Form(body) = body.map_err(|_| ApiError::InvalidInput(vec![]))?;
    let Some((target, quotation)) = load_linked_quotation(&state, &token).await? else {
        return render_unavailable_page(&state, page, &token).await;
    };
    let page = page.prefer_language(quotation.language);
    let mut form = FormState::from_submission(step, &body, page.language);
    if form.error.is_some() {
        let template = QuotationPage::new(&state, page, &target, &quotation, form)?;
        return Ok((StatusCode::UNPROCESSABLE_ENTITY, render_page(&template)?).into_response());
    }

    ANSWERS_PER_LINK.check(&state, &token).await?;
    match answer_by_link(&state, &token, &target, body.revision, form.to_answer()).await? {
        // The page says what became of the quotation, also when an earlier answer or the expiry won.
        AnswerOutcome::Stored | AnswerOutcome::Closed => {
            Ok(Redirect::to(&page.localize_path(&build_link_path(&token))).into_response())
        }
        AnswerOutcome::StaleRevision => {
            let (target, quotation) = load_linked_quotation(&state, &token)
                .await?
                .ok_or(ApiError::NotFound)?;
            form.is_stale = true;
            let template = QuotationPage::new(&state, page, &target, &quotation, form)?;
            Ok((StatusCode::CONFLICT, render_page(&template)?).into_response())
        }
    }
}

async fn load_linked_quotation(
    state: &AppState,
    token: &str,
) -> ApiResult<Option<(LinkTarget, QuotationRecord)>> {
    let mut connection = state.pool.acquire().await?;
    let Some(target) = read::find_link_target(&mut connection, token).await? else {
        return Ok(None);
    };
    let quotation = read::find_quotation(&mut connection, target.owner.id, target.quotation_id).await?;
    Ok(quotation.map(|quotation| (target, quotation)))
}
