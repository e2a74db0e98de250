use axum::{extract::State, response::Response};
use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::{
    console::{Console, List, ListRow, format_code},
    sessions::StaffUser,
};
use crate::{
    error::ApiResult,
    http::{PageQuery, Query},
    state::AppState,
};

/// What a staff member did or viewed, and whose data it concerned.
pub struct AuditEntry {
    pub action: &'static str,
    pub user_id: Uuid,
    pub record_id: Option<Uuid>,
}

impl AuditEntry {
    pub fn new(action: &'static str, user_id: Uuid, record_id: Uuid) -> Self {
        Self {
            action,
            user_id,
            record_id: Some(record_id),
        }
    }

    pub async fn insert(
        self,
        executor: impl PgExecutor<'_>,
        staff: &StaffUser,
        now: DateTime<Utc>,
    ) -> sqlx::Result<()> {
        sqlx::query!(
            "INSERT INTO staff_audit_log (staff_id, action, user_id, record_id, created_at) VALUES ($1, $2, $3, $4, $5)",
            staff.id,
            self.action,
            self.user_id,
            self.record_id,
            now,
        )
        .execute(executor)
        .await?;
        Ok(())
    }
}

pub async fn show_log(
    State(state): State<AppState>,
    console: Console,
    Query(page): Query<PageQuery>,
) -> ApiResult<Response> {
    let entries = sqlx::query!(
        r#"SELECT entry.id, action, user_id, entry.created_at, staff.name AS staff_name,
                  coalesce((SELECT nullif(name, '') FROM users WHERE id = user_id), user_id::text) AS "user_name!"
           FROM staff_audit_log entry JOIN staff ON staff.id = staff_id
           WHERE entry.id < $1 ORDER BY entry.id DESC LIMIT $2"#,
        page.decode_cursor()?.unwrap_or(i64::MAX),
        page.get_fetch_limit(),
    )
    .fetch_all(&state.pool)
    .await?;

    let rows = page.build_page(entries, |entry| entry.id).map(|entry| ListRow {
        id: entry.user_id,
        url: format!("/staff/users/{}", entry.user_id),
        title: format_code(entry.action.as_str()),
        subtitle: entry.user_name,
        label: entry.staff_name,
        time: entry.created_at,
    });
    console.render_list(List::new(
        "Audit log",
        "Staff have not viewed or changed anything yet.",
        rows,
    ))
}
