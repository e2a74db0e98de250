//! The queue of reports. Staff see the copy that a report holds, never the thread around a message.

mod removal;

use askama::Template;
use axum::{
    extract::State,
    response::{Redirect, Response},
};
use chrono::{DateTime, Utc};
use garde::Validate;
use serde::Deserialize;
use sqlx::PgPool;
use uuid::Uuid;

use super::{
    audit::AuditEntry,
    console::{Console, List, ListRow, QueueKey, StatusFilter, format_code},
    sessions::{StaffForm, StaffUser},
    users::{UserRecord, get_user, update_suspension},
};
use crate::{
    error::{ApiError, ApiResult},
    features::{
        auth::sessions::{SessionScope, revoke_sessions},
        media::service::StoredImage,
        moderation::types::ReportTargetType,
    },
    http::{PageQuery, Path, Query},
    pages::{PageContext, render_page},
    state::AppState,
    write_transaction::WriteTransaction,
};

pub const QUEUE_PATH: &str = "/staff/reports";
const STATUSES: [(&str, &str); 3] = [
    ("open", "Open"),
    ("actioned", "Actioned"),
    ("dismissed", "Dismissed"),
];

struct Report {
    id: Uuid,
    reporter_id: Uuid,
    reporter_name: String,
    target_type: ReportTargetType,
    target_type_code: String,
    target_id: Uuid,
    target_author_id: Uuid,
    copied_author_name: String,
    copied_text: String,
    image_positions: Vec<i32>,
    reason: String,
    details: String,
    status: String,
    created_at: DateTime<Utc>,
}

#[derive(Template)]
#[template(path = "staff/report.html")]
struct ReportPage<'a> {
    console: &'a Console,
    page: &'a PageContext,
    report: Report,
    /// The author of the reported content.
    user: UserRecord,
}

#[derive(Deserialize, Validate, PartialEq)]
#[serde(tag = "decision", rename_all = "snake_case")]
pub enum DecisionForm {
    Dismiss,
    Remove,
    /// Also removes the content.
    Suspend,
}

pub async fn show_queue(
    State(state): State<AppState>,
    console: Console,
    Query(filter): Query<StatusFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Response> {
    let (after_time, after_id) = page.decode_cursor::<QueueKey>()?.unwrap_or_default();
    let rows = sqlx::query_as!(
        ListRow,
        r#"SELECT id, '/staff/reports/' || id AS "url!",
                  initcap(replace(target_type, '_', ' ')) || ' by ' || copied_author_name AS "title!",
                  left(copied_text, 140) AS "subtitle!", initcap(replace(reason, '_', ' ')) AS "label!", created_at AS time
           FROM reports WHERE status = $1 AND (created_at, id) > ($2, $3) ORDER BY created_at, id LIMIT $4"#,
        filter.get_status(),
        after_time,
        after_id,
        page.get_fetch_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let list = List::from_queue("Reports", "No reports have this status.", &page, rows);
    console.render_list(list.with_statuses(&STATUSES, filter.get_status()))
}

pub async fn show_report(
    State(state): State<AppState>,
    console: Console,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    let report = get_report(&state.pool, id).await?;
    let user = get_user(&state.pool, report.target_author_id).await?;
    AuditEntry::new("viewed_report", user.id, id)
        .insert(&state.pool, &console.staff, state.now())
        .await?;
    render_page(&ReportPage {
        console: &console,
        page: &console.page,
        report,
        user,
    })
}

pub async fn get_image(
    State(state): State<AppState>,
    _staff: StaffUser,
    Path((id, position)): Path<(Uuid, i32)>,
) -> ApiResult<StoredImage> {
    let jpeg = sqlx::query_scalar!(
        "SELECT jpeg FROM report_images WHERE report_id = $1 AND position = $2",
        id,
        position
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound)?;
    Ok(StoredImage {
        content_type: "image/jpeg".to_owned(),
        bytes: jpeg.into(),
    })
}

/// A dismissal closes this report. A removal closes every open report of the same content.
pub async fn decide_report(
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
    StaffForm(staff, form): StaffForm<DecisionForm>,
) -> ApiResult<Redirect> {
    let report = get_report(&state.pool, id).await?;
    let author = get_user(&state.pool, report.target_author_id).await?;
    let (status, action) = match form {
        DecisionForm::Dismiss => ("dismissed", "dismissed_report"),
        DecisionForm::Remove => ("actioned", "removed_content"),
        DecisionForm::Suspend => ("actioned", "suspended_user"),
    };

    let mut transaction = WriteTransaction::begin(&state).await?;
    let closed_ids = sqlx::query_scalar!(
        "UPDATE reports SET status = $2
         WHERE status = 'open' AND target_id = $3 AND target_type = $4 AND (id = $1 OR $2 = 'actioned') RETURNING id",
        id,
        status,
        report.target_id,
        report.target_type_code,
    )
    .fetch_all(&mut *transaction)
    .await?;
    if !closed_ids.contains(&id) {
        // Already decided. The report's page shows how.
        return Ok(Redirect::to(&format!("{QUEUE_PATH}/{id}")));
    }
    if form != DecisionForm::Dismiss {
        removal::remove_content(&mut transaction, report.target_type, report.target_id, &author).await?;
    }
    if form == DecisionForm::Suspend {
        update_suspension(&mut transaction, author.id, Some(state.now())).await?;
    }
    AuditEntry::new(action, author.id, id)
        .insert(&mut *transaction, &staff, state.now())
        .await?;
    transaction.commit().await?;

    if form == DecisionForm::Suspend {
        revoke_sessions(&state, author.id, SessionScope::All).await?;
    }
    Ok(Redirect::to(QUEUE_PATH))
}

async fn get_report(pool: &PgPool, id: Uuid) -> ApiResult<Report> {
    sqlx::query_as!(
        Report,
        r#"SELECT reports.id, reporter_id, reporter.name AS reporter_name, target_type AS "target_type: _",
                  target_type AS target_type_code, target_id, target_author_id, copied_author_name, copied_text,
                  ARRAY(SELECT position FROM report_images WHERE report_id = $1 ORDER BY position) AS "image_positions!",
                  reason, details, status, reports.created_at
           FROM reports JOIN users reporter ON reporter.id = reporter_id WHERE reports.id = $1"#,
        id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(ApiError::NotFound)
}
