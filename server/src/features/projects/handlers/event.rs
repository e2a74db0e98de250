use axum::{extract::State, http::StatusCode};
use serde_json::json;
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    features::{
        bookings,
        projects::{
            errors::TOO_MANY_NAMED_CREW,
            events::{self, record_event_change, to_calendar_event},
            queries::events as queries,
            service::lock_project,
            types::{CallSheetInput, MAX_CREW_PER_EVENT, NamedCrewInput, NewProjectEvent, ProjectEventInput},
        },
    },
    http::{AuthenticatedUser, Json, Path},
    state::AppState,
    write_transaction::WriteTransaction,
};

/// Adds an event, or edits it for everyone who is booked for it.
#[utoipa::path(put, path = "/projects/{id}/events/{eventId}", responses((status = NO_CONTENT)))]
pub async fn save_project_event(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path((id, event_id)): Path<(Uuid, Uuid)>,
    Json(input): Json<ProjectEventInput>,
) -> ApiResult<StatusCode> {
    let mut transaction = WriteTransaction::begin(&state).await?;
    let project = lock_project(&mut transaction, user.id, id).await?;
    // Every booking write locks the calendar before the bookings.
    bookings::queries::lock_calendars(&mut transaction, &[user.id]).await?;
    let event_ids = queries::list_event_ids(&mut transaction, id).await?;
    if event_ids.contains(&event_id) {
        events::reschedule_event(
            &mut transaction,
            &project,
            event_id,
            &input.event,
            input.save_anyway,
        )
        .await?;
        queries::update_needed_roles(&mut transaction, event_id, &input.needed_roles).await?;
    } else {
        let event = NewProjectEvent {
            needed_roles: input.needed_roles,
            ..NewProjectEvent::new(event_id, input.event)
        };
        let targets = [to_calendar_event(&user, &event)];
        bookings::service::check_clashes(&mut transaction, user.id, None, &targets, input.save_anyway)
            .await?;
        events::add_event(&mut transaction, &user, &project, &event).await?;
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Also deletes the event's checklists and cancels its future bookings.
#[utoipa::path(delete, path = "/projects/{id}/events/{eventId}", responses((status = NO_CONTENT)))]
pub async fn delete_project_event(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path((id, event_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<StatusCode> {
    let mut transaction = WriteTransaction::begin(&state).await?;
    let project = lock_project(&mut transaction, user.id, id).await?;
    let event_ids = queries::list_event_ids(&mut transaction, id).await?;
    if event_ids.contains(&event_id) {
        events::remove_event(&mut transaction, &project, event_id).await?;
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(put, path = "/call-sheets/{eventId}", responses((status = NO_CONTENT)))]
pub async fn update_call_sheet(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(event_id): Path<Uuid>,
    Json(input): Json<CallSheetInput>,
) -> ApiResult<StatusCode> {
    let mut transaction = begin_call_sheet_edit(&state, user.id, event_id).await?;
    queries::update_call_sheet(&mut transaction, event_id, &input).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Adds or edits a crew member who has no account. A linked user joins by accepting a hire request.
#[utoipa::path(put, path = "/call-sheets/{eventId}/crew/{id}", responses((status = NO_CONTENT)))]
pub async fn save_named_crew(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path((event_id, id)): Path<(Uuid, Uuid)>,
    Json(input): Json<NamedCrewInput>,
) -> ApiResult<StatusCode> {
    let mut transaction = begin_call_sheet_edit(&state, user.id, event_id).await?;
    if !queries::upsert_named_crew(&mut transaction, event_id, id, &input).await? {
        return Err(ApiError::NotFound);
    }
    if queries::count_named_crew(&mut transaction, event_id).await? > MAX_CREW_PER_EVENT as i64 {
        return Err(TOO_MANY_NAMED_CREW.with_details(json!({ "limit": MAX_CREW_PER_EVENT })));
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(delete, path = "/call-sheets/{eventId}/crew/{id}", responses((status = NO_CONTENT)))]
pub async fn delete_named_crew(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path((event_id, id)): Path<(Uuid, Uuid)>,
) -> ApiResult<StatusCode> {
    let mut transaction = begin_call_sheet_edit(&state, user.id, event_id).await?;
    queries::delete_named_crew(&mut transaction, event_id, id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Begins a transaction that locks an event of `owner_id`, and whose commit makes its readers pull it.
async fn begin_call_sheet_edit(
    state: &AppState,
    owner_id: Uuid,
    event_id: Uuid,
) -> ApiResult<WriteTransaction> {
    let mut transaction = WriteTransaction::begin(state).await?;
    let event = queries::lock_event(&mut transaction, event_id)
        .await?
        .filter(|event| event.owner_id == owner_id)
        .ok_or(ApiError::NotFound)?;
    record_event_change(&mut transaction, owner_id, event.project_id, event_id).await?;
    Ok(transaction)
}
