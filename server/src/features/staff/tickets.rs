use askama::Template;
use axum::{
    extract::State,
    response::{IntoResponse, Redirect, Response},
};
use garde::Validate;
use serde::Deserialize;
use uuid::Uuid;

use super::{
    audit::AuditEntry,
    console::{Console, EmptyForm, List, ListRow, QueueKey, StatusFilter},
    sessions::StaffForm,
    users::{UserRecord, get_user},
};
use crate::{
    error::{ApiError, ApiResult},
    features::support::{
        self,
        types::{Ticket, TicketMessage, TicketMessageInput, TicketStatus},
    },
    http::{PageQuery, Path, Query},
    pages::{PageContext, render_page},
    state::AppState,
    write_transaction::WriteTransaction,
};

pub const QUEUE_PATH: &str = "/staff/tickets";
const STATUSES: [(&str, &str); 3] = [("open", "Open"), ("answered", "Answered"), ("closed", "Closed")];

#[derive(Template)]
#[template(path = "staff/ticket.html")]
struct TicketPage<'a> {
    console: &'a Console,
    page: &'a PageContext,
    ticket: Ticket,
    messages: Vec<TicketMessage>,
    user: UserRecord,
    /// Sent with the form, so that submitting it twice adds one reply.
    reply_id: Uuid,
    refused_reply: Option<&'a str>,
}

/// The handler validates the reply, so that it can show a refused one again.
#[derive(Deserialize, Validate)]
#[garde(allow_unvalidated)]
pub struct ReplyForm {
    id: Uuid,
    body: String,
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
        r#"SELECT tickets.id, '/staff/tickets/' || tickets.id AS "url!", subject AS title, users.name AS subtitle,
                  upper(users.language) AS "label!", updated_at AS time
           FROM tickets JOIN users ON users.id = user_id
           WHERE status = $1 AND (updated_at, tickets.id) > ($2, $3)
           ORDER BY updated_at, tickets.id LIMIT $4"#,
        filter.get_status(),
        after_time,
        after_id,
        page.get_fetch_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let list = List::from_queue("Tickets", "No tickets have this status.", &page, rows);
    console.render_list(list.with_statuses(&STATUSES, filter.get_status()))
}

pub async fn show_ticket(
    State(state): State<AppState>,
    console: Console,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    render_ticket(&state, &console, get_ticket(&state, id).await?, None).await
}

pub async fn answer_ticket(
    State(state): State<AppState>,
    console: Console,
    Path(id): Path<Uuid>,
    StaffForm(staff, form): StaffForm<ReplyForm>,
) -> ApiResult<Response> {
    let ticket = get_ticket(&state, id).await?;
    let reply = TicketMessageInput {
        id: form.id,
        body: form.body.replace("\r\n", "\n"),
    };
    if reply.validate().is_err() {
        return render_ticket(&state, &console, ticket, Some(&reply.body)).await;
    }
    let mut transaction = WriteTransaction::begin(&state).await?;
    support::service::add_message(&mut transaction, &ticket, Some(staff.id), &reply).await?;
    AuditEntry::new("answered_ticket", ticket.user_id, id)
        .insert(&mut *transaction, &staff, state.now())
        .await?;
    transaction.commit().await?;
    Ok(Redirect::to(&format!("{QUEUE_PATH}/{id}")).into_response())
}

pub async fn close_ticket(
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
    StaffForm(staff, _): StaffForm<EmptyForm>,
) -> ApiResult<Redirect> {
    let ticket = get_ticket(&state, id).await?;
    let mut transaction = state.pool.begin().await?;
    support::queries::update_status(&mut *transaction, id, TicketStatus::Closed, state.now()).await?;
    AuditEntry::new("closed_ticket", ticket.user_id, id)
        .insert(&mut *transaction, &staff, state.now())
        .await?;
    transaction.commit().await?;
    Ok(Redirect::to(QUEUE_PATH))
}

async fn get_ticket(state: &AppState, id: Uuid) -> ApiResult<Ticket> {
    support::queries::find_ticket(&state.pool, id, None)
        .await?
        .ok_or(ApiError::NotFound)
}

async fn render_ticket(
    state: &AppState,
    console: &Console,
    ticket: Ticket,
    refused_reply: Option<&str>,
) -> ApiResult<Response> {
    let messages = support::queries::list_messages(&state.pool, ticket.id).await?;
    let user = get_user(&state.pool, ticket.user_id).await?;
    render_page(&TicketPage {
        console,
        page: &console.page,
        ticket,
        messages,
        user,
        reply_id: Uuid::new_v4(),
        refused_reply,
    })
}
