use uuid::Uuid;

use super::{
    errors::BOOKING_CLASH,
    queries,
    types::{CalendarEvent, Clash, ClashDetails},
};
use crate::{error::ApiResult, write_transaction::WriteTransaction};

/// Locks the calendars until the commit, then refuses with `booking_clash` if `events` would clash in
/// the calendar of `user_id`, or in that of `crew_id`, whose bookings are not described.
pub async fn check_clashes(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
    crew_id: Option<Uuid>,
    events: &[CalendarEvent<'_>],
    save_anyway: bool,
) -> ApiResult<()> {
    let user_ids: Vec<Uuid> = std::iter::once(user_id).chain(crew_id).collect();
    queries::lock_calendars(transaction, &user_ids).await?;
    if save_anyway {
        return Ok(());
    }

    let mut clashes = list_own_clashes(transaction, user_id, events).await?;
    if let Some(crew_id) = crew_id {
        clashes.extend(list_crew_clashes(transaction, crew_id, events).await?);
    }
    if clashes.is_empty() {
        Ok(())
    } else {
        Err(BOOKING_CLASH.with_details(ClashDetails { clashes }))
    }
}

async fn list_own_clashes(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
    events: &[CalendarEvent<'_>],
) -> ApiResult<Vec<Clash>> {
    let mut clashes = Vec::new();
    for target in events {
        for entry in list_other_entries(transaction, user_id, *target, events).await? {
            let clash = Clash::Own {
                title: entry.title,
                event: entry.event,
            };
            if !clashes.contains(&clash) {
                clashes.push(clash);
            }
        }
    }
    Ok(clashes)
}

async fn list_crew_clashes(
    transaction: &mut WriteTransaction,
    crew_id: Uuid,
    events: &[CalendarEvent<'_>],
) -> ApiResult<Vec<Clash>> {
    let mut clashes = Vec::new();
    for target in events {
        if !list_other_entries(transaction, crew_id, *target, events)
            .await?
            .is_empty()
        {
            let name = queries::get_user_name(transaction, crew_id).await?;
            clashes.push(Clash::Crew {
                name,
                date: target.event.date,
            });
        }
    }
    clashes.dedup();
    Ok(clashes)
}

/// Omits the stored periods of `events`, which the same request replaces.
async fn list_other_entries(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
    target: CalendarEvent<'_>,
    events: &[CalendarEvent<'_>],
) -> ApiResult<Vec<queries::OverlappingEntry>> {
    let period = target.event.get_period(target.time_zone);
    let mut entries = queries::list_overlapping_entries(transaction, user_id, target.id, period).await?;
    entries.retain(|entry| events.iter().all(|event| event.id != entry.event_id));
    Ok(entries)
}
