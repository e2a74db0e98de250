//! What the console's pages share: the navigation with its queue counts, and the list page.

use askama::Template;
use axum::{
    extract::FromRequestParts,
    http::request::Parts,
    response::{IntoResponse, Response},
};
use chrono::{DateTime, Utc};
use garde::Validate;
use serde::Deserialize;
use uuid::Uuid;

use super::sessions::StaffUser;
use crate::{
    domain::Language,
    error::{ApiError, ApiResult},
    http::{Page, PageQuery},
    pages::{PageContext, render_page},
    state::AppState,
};

/// The frame of a page for a signed-in staff member.
pub struct Console {
    pub staff: StaffUser,
    pub page: PageContext,
    pub links: Vec<Link>,
    now: DateTime<Utc>,
}

pub struct Link {
    pub label: &'static str,
    pub url: String,
    pub count: i64,
    pub is_current: bool,
}

#[derive(Deserialize, Validate)]
pub struct EmptyForm {}

/// A row of any of the console's lists.
pub struct ListRow {
    pub id: Uuid,
    pub url: String,
    pub title: String,
    pub subtitle: String,
    pub label: String,
    pub time: DateTime<Utc>,
}

/// The sort key of a queue.
pub type QueueKey = (DateTime<Utc>, Uuid);

pub struct List {
    pub title: &'static str,
    pub empty_text: &'static str,
    /// Links that switch between statuses.
    pub filters: Vec<Link>,
    /// Shows a search field with this text.
    pub search_text: Option<String>,
    pub rows: Page<ListRow>,
}

#[derive(Template)]
#[template(path = "staff/list.html")]
struct ListPage<'a> {
    console: &'a Console,
    page: &'a PageContext,
    list: List,
}

impl Console {
    pub fn render_list(&self, list: List) -> ApiResult<Response> {
        render_page(&ListPage {
            console: self,
            page: &self.page,
            list,
        })
    }

    pub fn format_age(&self, time: &DateTime<Utc>) -> String {
        let age = self.now - *time;
        match age.num_minutes() {
            ..1 => "just now".to_owned(),
            minutes @ ..60 => format!("{minutes} min ago"),
            _ if age.num_hours() < 48 => format!("{} h ago", age.num_hours()),
            _ => time.format("%-d %b %Y").to_string(),
        }
    }
}

impl List {
    pub fn new(title: &'static str, empty_text: &'static str, rows: Page<ListRow>) -> Self {
        Self {
            title,
            empty_text,
            filters: vec![],
            search_text: None,
            rows,
        }
    }

    /// Pages `rows`, which are sorted by time and id.
    pub fn from_queue(
        title: &'static str,
        empty_text: &'static str,
        page: &PageQuery,
        rows: Vec<ListRow>,
    ) -> Self {
        Self::new(title, empty_text, page.build_page(rows, |row| (row.time, row.id)))
    }

    /// Adds a link for each `(status, label)`.
    pub fn with_statuses(self, statuses: &[(&str, &'static str)], current_status: &str) -> Self {
        let build_link = |&(status, label): &(&str, &'static str)| Link {
            label,
            url: format!("?status={status}"),
            count: 0,
            is_current: status == current_status,
        };
        Self {
            filters: statuses.iter().map(build_link).collect(),
            ..self
        }
    }

    fn build_next_url(&self) -> Option<String> {
        let cursor = self.rows.next_cursor.as_ref()?;
        Some(match self.filters.iter().find(|filter| filter.is_current) {
            Some(filter) => format!("{}&cursor={cursor}", filter.url),
            None => format!("?cursor={cursor}"),
        })
    }
}

#[derive(Deserialize, Validate)]
pub struct StatusFilter {
    #[garde(skip)]
    status: Option<String>,
}

impl StatusFilter {
    pub fn get_status(&self) -> &str {
        self.status.as_deref().unwrap_or("open")
    }
}

/// Turns a stored code such as `stolen_work` into "Stolen work".
pub fn format_code(code: &str) -> String {
    let mut text = code.replace('_', " ");
    if let Some(first_letter) = text.get_mut(..1) {
        first_letter.make_ascii_uppercase();
    }
    text
}

impl FromRequestParts<AppState> for Console {
    type Rejection = Response;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, Response> {
        let staff = StaffUser::from_request_parts(parts, state).await?;
        let Ok(page) = PageContext::from_request_parts(parts, state).await;
        let counts = sqlx::query!(
            r#"SELECT (SELECT count(*) FROM verifications WHERE status = 'pending') AS "verifications!",
                      (SELECT count(*) FROM reports WHERE status = 'open') AS "reports!",
                      (SELECT count(*) FROM tickets WHERE status = 'open') AS "tickets!""#,
        )
        .fetch_one(&state.pool)
        .await
        .map_err(|error| ApiError::from(error).into_response())?;

        let links = [
            ("Verification", "/staff/verifications", counts.verifications),
            ("Reports", "/staff/reports", counts.reports),
            ("Tickets", "/staff/tickets", counts.tickets),
            ("Users", "/staff/users", 0),
            ("Audit log", "/staff/audit", 0),
        ]
        .map(|(label, url, count)| Link {
            label,
            url: url.to_owned(),
            count,
            is_current: parts.uri.path().starts_with(url),
        });
        Ok(Self {
            staff,
            page: page.prefer_language(Language::En),
            links: links.into(),
            now: state.now(),
        })
    }
}
