//! The effect of the outbox's operations.

use uuid::Uuid;

use super::{
    errors::{CLIENT_LOCKED, CLIENT_NOT_FOUND, IMPORTED},
    queries::{
        read, status,
        write::{self, Edit},
    },
    rules::{check_instalments, compute_totals, format_number, get_unanswered_status},
    service::{build_notification, cancel_expiry_reminder, publish_change},
    types::{QuotationPayload, QuotationRecord, QuotationStatus},
};
use crate::{
    error::{ApiError, ApiResult, ConstraintExt},
    features::{
        links,
        sync::{Effect, Entity, Operation},
    },
    http::AuthenticatedUser,
    write_transaction::WriteTransaction,
};

pub async fn save_quotation(
    transaction: &mut WriteTransaction,
    user: &AuthenticatedUser,
    operation: &Operation,
) -> ApiResult<Effect> {
    let edit = parse_edit(user.id, operation)?;
    match read::lock_quotation(transaction, user.id, operation.record_id).await? {
        None => {
            let number = write::allocate_number(transaction, user.id).await?;
            store_edit(transaction, operation.record_id, number, None, &edit).await?;
            Ok(Effect::Applied)
        }
        Some(stored) if stored.is_imported => Err(IMPORTED.into()),
        Some(stored) if stored.updated_at > edit.updated_at => Ok(Effect::Superseded),
        Some(stored) if stored.status == QuotationStatus::Accepted => {
            if !stored.has_same_offer(&edit.payload) {
                save_draft_copy(transaction, &stored, &edit).await?;
            }
            Ok(Effect::Superseded)
        }
        Some(stored) => {
            update_quotation(transaction, user, &stored, &edit).await?;
            Ok(Effect::Applied)
        }
    }
}

/// An accepted quotation stays, and so does one that was edited after the deletion.
pub async fn delete_quotation(
    transaction: &mut WriteTransaction,
    owner_id: Uuid,
    operation: &Operation,
) -> ApiResult<Effect> {
    let Some(stored) = read::lock_quotation(transaction, owner_id, operation.record_id).await? else {
        return Ok(Effect::Superseded);
    };
    let is_binding = stored.status == QuotationStatus::Accepted && !stored.is_imported;
    if is_binding || stored.updated_at > operation.updated_at {
        return Ok(Effect::Superseded);
    }
    if let Some(token) = &stored.public_token {
        links::revoke_token(&mut **transaction, token).await?;
    }
    write::delete_quotation(transaction, stored.id).await?;
    cancel_expiry_reminder(transaction, owner_id, stored.id).await?;
    transaction.record_change(owner_id, Entity::Quotation, stored.id);
    Ok(Effect::Applied)
}

fn parse_edit(owner_id: Uuid, operation: &Operation) -> ApiResult<Edit> {
    let payload: QuotationPayload = operation.parse_payload()?;
    let total = compute_totals(&payload.items, payload.discount, payload.tax_basis_points)?.total;
    check_instalments(&payload.instalments, total)?;
    Ok(Edit {
        owner_id,
        payload,
        total,
        updated_at: operation.updated_at,
    })
}

/// After sending, a changed offer awaits an answer again as a new revision at the same link. So does
/// an unchanged one that the owner saves after the client declined it.
async fn update_quotation(
    transaction: &mut WriteTransaction,
    user: &AuthenticatedUser,
    stored: &QuotationRecord,
    edit: &Edit,
) -> ApiResult<()> {
    let was_sent = stored.status != QuotationStatus::Draft;
    if was_sent && stored.client_id != edit.payload.client_id {
        return Err(CLIENT_LOCKED.into());
    }
    store_edit(transaction, stored.id, stored.number, None, edit).await?;
    let follows_decline = stored
        .answered_at
        .is_some_and(|declined_at| declined_at <= edit.updated_at);
    if was_sent && (follows_decline || !stored.has_same_offer(&edit.payload)) {
        let status = get_unanswered_status(edit.payload.valid_until, user.get_today(transaction.now()));
        status::start_revision(transaction, stored.id, status).await?;
        publish_change(transaction, user.id, stored.id).await?;
    }
    Ok(())
}

/// Keeps an edit that arrived after the acceptance. Further late edits go to the same draft.
async fn save_draft_copy(
    transaction: &mut WriteTransaction,
    accepted: &QuotationRecord,
    edit: &Edit,
) -> ApiResult<()> {
    let existing_copy = match read::find_draft_copy_id(transaction, accepted.id).await? {
        Some(copy_id) => read::find_quotation(transaction, edit.owner_id, copy_id).await?,
        None => None,
    };
    match existing_copy {
        Some(copy) if copy.updated_at > edit.updated_at => Ok(()),
        Some(copy) => store_edit(transaction, copy.id, copy.number, None, edit).await,
        None => {
            let copy_id = Uuid::now_v7();
            let number = write::allocate_number(transaction, edit.owner_id).await?;
            store_edit(transaction, copy_id, number, Some(accepted.id), edit).await?;
            let notification = build_notification("quotations.copied", copy_id, number)
                .with_text("original", format_number(accepted.number));
            transaction.notify(edit.owner_id, notification);
            Ok(())
        }
    }
}

async fn store_edit(
    transaction: &mut WriteTransaction,
    id: Uuid,
    number: i32,
    copied_from_id: Option<Uuid>,
    edit: &Edit,
) -> ApiResult<()> {
    let is_stored = write::upsert_quotation(transaction, id, number, copied_from_id, edit)
        .await
        .on_constraint("quotations_client_fkey", CLIENT_NOT_FOUND)?;
    if !is_stored {
        return Err(ApiError::NotFound);
    }
    transaction.record_change(edit.owner_id, Entity::Quotation, id);
    Ok(())
}
