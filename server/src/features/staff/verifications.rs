use askama::Template;
use axum::{
    extract::State,
    response::{Redirect, Response},
};
use chrono::{DateTime, Utc};
use garde::Validate;
use serde::Deserialize;
use sqlx::PgExecutor;
use uuid::Uuid;

use super::{
    audit::AuditEntry,
    console::{Console, List, ListRow, QueueKey},
    sessions::{StaffForm, StaffUser},
    users::{UserRecord, get_user},
};
use crate::{
    error::{ApiError, ApiResult},
    features::{
        media::{self, service::StoredImage, types::ImageSize},
        profiles::queries::lock_profile,
        verification::{
            service::decide_verification,
            types::{Decision, RejectionReason, VerificationKind},
        },
    },
    http::{PageQuery, Path, Query},
    pages::{PageContext, render_page},
    state::AppState,
    write_transaction::WriteTransaction,
};

pub const QUEUE_PATH: &str = "/staff/verifications";

struct PendingRequest {
    id: Uuid,
    user_id: Uuid,
    kind: VerificationKind,
    previous_name: Option<String>,
    document_ids: Vec<Uuid>,
    submitted_at: DateTime<Utc>,
}

#[derive(Template)]
#[template(path = "staff/verification.html")]
struct RequestPage<'a> {
    console: &'a Console,
    page: &'a PageContext,
    request: PendingRequest,
    user: UserRecord,
}

#[derive(Deserialize, Validate)]
#[serde(tag = "decision", rename_all = "snake_case")]
#[garde(allow_unvalidated)]
pub enum DecisionForm {
    Approve,
    Reject { reason: RejectionReason },
}

pub async fn show_queue(
    State(state): State<AppState>,
    console: Console,
    Query(page): Query<PageQuery>,
) -> ApiResult<Response> {
    let (after_time, after_id) = page.decode_cursor::<QueueKey>()?.unwrap_or_default();
    let rows = sqlx::query_as!(
        ListRow,
        r#"SELECT request.id, '/staff/verifications/' || request.id AS "url!", users.name AS title,
                  coalesce('Renamed from ' || previous_name, initcap(users.role)) AS "subtitle!",
                  initcap(kind) AS "label!", submitted_at AS time
           FROM verifications request JOIN users ON users.id = user_id
           WHERE status = 'pending' AND (submitted_at, request.id) > ($1, $2)
           ORDER BY submitted_at, request.id LIMIT $3"#,
        after_time,
        after_id,
        page.get_fetch_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    console.render_list(List::from_queue(
        "Verification",
        "No documents are waiting for review.",
        &page,
        rows,
    ))
}

pub async fn show_request(
    State(state): State<AppState>,
    console: Console,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    let request = get_pending_request(&state.pool, id).await?;
    let user = get_user(&state.pool, request.user_id).await?;
    render_page(&RequestPage {
        console: &console,
        page: &console.page,
        request,
        user,
    })
}

/// The only route that serves a verification document. The view is logged before the image is read.
pub async fn get_document(
    State(state): State<AppState>,
    staff: StaffUser,
    Path((id, media_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<StoredImage> {
    let request = get_pending_request(&state.pool, id).await?;
    if !request.document_ids.contains(&media_id) {
        return Err(ApiError::NotFound);
    }
    AuditEntry::new("viewed_document", request.user_id, media_id)
        .insert(&state.pool, &staff, state.now())
        .await?;
    media::service::read_image(&state, media_id, ImageSize::Full).await
}

pub async fn decide_request(
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
    StaffForm(staff, form): StaffForm<DecisionForm>,
) -> ApiResult<Redirect> {
    let (decision, action) = match form {
        DecisionForm::Approve => (Decision::Approve, "approved_verification"),
        DecisionForm::Reject { reason } => (Decision::Reject(reason), "rejected_verification"),
    };
    let mut transaction = WriteTransaction::begin(&state).await?;
    let user_id = get_pending_request(&mut *transaction, id).await?.user_id;
    lock_profile(&mut *transaction, user_id).await?;
    // Read again under the lock: a rename, a new submission or another decision may have come first.
    let request = get_pending_request(&mut *transaction, id).await?;
    decide_verification(&mut transaction, user_id, request.kind, decision).await?;
    AuditEntry::new(action, user_id, id)
        .insert(&mut *transaction, &staff, state.now())
        .await?;
    transaction.commit().await?;
    Ok(Redirect::to(QUEUE_PATH))
}

async fn get_pending_request(executor: impl PgExecutor<'_>, id: Uuid) -> ApiResult<PendingRequest> {
    sqlx::query_as!(
        PendingRequest,
        r#"SELECT id, user_id, kind AS "kind: _", previous_name, document_ids, submitted_at
           FROM verifications WHERE id = $1 AND status = 'pending'"#,
        id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or(ApiError::NotFound)
}
