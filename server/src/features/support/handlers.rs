use axum::{extract::State, http::StatusCode};
use chrono::TimeDelta;
use uuid::Uuid;

use super::{
    queries, service,
    types::{Ticket, TicketDetail, TicketInput, TicketMessageInput, TicketStatus},
};
use crate::{
    error::{ApiError, ApiResult},
    http::{AuthenticatedUser, Json, Page, PageQuery, Path, Query},
    rate_limit::RateLimit,
    state::AppState,
    write_transaction::WriteTransaction,
};

const MESSAGE_LIMIT: RateLimit = RateLimit {
    name: "ticket_message",
    max_requests: 30,
    window: TimeDelta::hours(1),
};

#[utoipa::path(get, path = "/tickets", params(PageQuery), responses((status = OK, body = Page<Ticket>)))]
pub async fn list_tickets(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Ticket>>> {
    let tickets = queries::list_tickets(
        &state.pool,
        user.id,
        page.decode_cursor()?,
        page.get_fetch_limit(),
    )
    .await?;
    Ok(Json(
        page.build_page(tickets, |ticket| (ticket.updated_at, ticket.id)),
    ))
}

#[utoipa::path(post, path = "/tickets", responses((status = OK, body = Ticket)))]
pub async fn create_ticket(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(input): Json<TicketInput>,
) -> ApiResult<Json<Ticket>> {
    MESSAGE_LIMIT.check(&state, user.id).await?;
    queries::insert_ticket(&state.pool, user.id, &input, state.now()).await?;
    Ok(Json(get_own_ticket(&state, &user, input.id).await?))
}

#[utoipa::path(get, path = "/tickets/{id}", responses((status = OK, body = TicketDetail)))]
pub async fn get_ticket(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<TicketDetail>> {
    let ticket = get_own_ticket(&state, &user, id).await?;
    let messages = queries::list_messages(&state.pool, id).await?;
    Ok(Json(TicketDetail { ticket, messages }))
}

/// Also reopens an answered or closed ticket.
#[utoipa::path(post, path = "/tickets/{id}/messages", responses((status = NO_CONTENT)))]
pub async fn add_ticket_message(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(input): Json<TicketMessageInput>,
) -> ApiResult<StatusCode> {
    MESSAGE_LIMIT.check(&state, user.id).await?;
    let ticket = get_own_ticket(&state, &user, id).await?;
    let mut transaction = WriteTransaction::begin(&state).await?;
    service::add_message(&mut transaction, &ticket, None, &input).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(post, path = "/tickets/{id}/close", responses((status = NO_CONTENT)))]
pub async fn close_ticket(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let ticket = get_own_ticket(&state, &user, id).await?;
    queries::update_status(&state.pool, ticket.id, TicketStatus::Closed, state.now()).await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn get_own_ticket(state: &AppState, user: &AuthenticatedUser, id: Uuid) -> ApiResult<Ticket> {
    queries::find_ticket(&state.pool, id, Some(user.id))
        .await?
        .ok_or(ApiError::NotFound)
}
