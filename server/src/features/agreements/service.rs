use base64::{Engine, prelude::BASE64_STANDARD};
use uuid::Uuid;

use super::{
    errors::{
        AGREEMENT_CHANGED, AGREEMENT_FROZEN, AGREEMENT_IMPORTED, AGREEMENT_SIGNED, AGREEMENT_TOO_LONG,
        UNFILLED_PLACEHOLDERS, UNKNOWN_PARTY,
    },
    queries::{self, StoredSignature},
    rules,
    signature::process_signature,
    types::{
        Agreement, AgreementEventKind, AgreementInput, AgreementRow, AgreementStatus, HistoryEntry,
        InPersonSignature,
    },
};
use crate::{
    domain::cities::parse_time_zone,
    error::{ApiError, ApiResult, ConstraintExt},
    features::{
        links::{generate_token, revoke_token},
        media::{
            self,
            processing::ProcessedImage,
            types::{ImageSize, MediaPurpose},
        },
        notifications::{NewNotification, NotificationCategory, NotificationTarget},
    },
    http::AuthenticatedUser,
    state::AppState,
    write_transaction::WriteTransaction,
};

pub async fn load_agreement(state: &AppState, owner_id: Uuid, id: Uuid) -> ApiResult<Agreement> {
    let row = queries::find_agreement(&state.pool, owner_id, id)
        .await?
        .ok_or(ApiError::NotFound)?;
    let signature = match row.signature_id {
        Some(media_id) => {
            let image = media::service::read_image(state, media_id, ImageSize::Full).await?;
            Some(format!(
                "data:{};base64,{}",
                image.content_type,
                BASE64_STANDARD.encode(image.bytes)
            ))
        }
        None => None,
    };
    Ok(Agreement {
        unfilled_placeholders: rules::list_unfilled_placeholders(&row.template_body, &row.field_values),
        link_url: row
            .public_token
            .map(|token| state.settings.build_url(&rules::build_link_path(&token))),
        history: rules::localize_history(&row.history, parse_time_zone(&row.time_zone)?),
        signature,
        id,
        client_id: row.client_id,
        client_name: row.client_name,
        quotation_id: row.quotation_id,
        language: row.language,
        title: row.title,
        template_body: row.template_body,
        field_values: row.field_values.0,
        body: row.body,
        status: row.status,
        signer_name: row.signer_name,
        body_sha256: row.body_sha256,
        is_imported: row.is_imported,
        updated_at: row.updated_at,
    })
}

pub async fn save_draft(
    state: &AppState,
    user: &AuthenticatedUser,
    id: Uuid,
    input: &AgreementInput,
) -> ApiResult<()> {
    let body =
        rules::fill_placeholders(&input.template_body, &input.field_values).ok_or(AGREEMENT_TOO_LONG)?;
    let created = HistoryEntry {
        kind: AgreementEventKind::Created,
        occurred_at: state.now(),
    };
    let is_saved = queries::upsert_draft(&state.pool, user, id, input, &body, created)
        .await
        .on_constraint("agreements_client_fkey", UNKNOWN_PARTY)?;
    if is_saved {
        return Ok(());
    }
    let existing = queries::find_agreement(&state.pool, user.id, id).await?;
    Err(existing.map_or(ApiError::NotFound, |_| AGREEMENT_FROZEN.into()))
}

/// Freezes a draft and gives it a link, or gives a signed agreement one. A repeat changes nothing.
pub async fn send_agreement(state: &AppState, owner_id: Uuid, id: Uuid) -> ApiResult<()> {
    let (mut transaction, agreement) = begin_change(state, owner_id, id).await?;
    if agreement.public_token.is_some() {
        return Ok(());
    }
    check_complete(&agreement)?;
    let status = match agreement.status {
        AgreementStatus::Signed => AgreementStatus::Signed,
        _ => AgreementStatus::Sent,
    };
    queries::update_link(&mut *transaction, id, status, Some(&generate_token())).await?;
    record_event(&mut transaction, id, AgreementEventKind::Sent).await?;
    transaction.commit().await
}

/// An unsigned agreement becomes a draft again, so one token never opens two different texts.
pub async fn revoke_link(state: &AppState, owner_id: Uuid, id: Uuid) -> ApiResult<()> {
    let (mut transaction, agreement) = begin_change(state, owner_id, id).await?;
    let Some(token) = &agreement.public_token else {
        return Ok(());
    };
    let status = match agreement.status {
        AgreementStatus::Signed => AgreementStatus::Signed,
        _ => AgreementStatus::Draft,
    };
    revoke_token(&mut *transaction, token).await?;
    queries::update_link(&mut *transaction, id, status, None).await?;
    record_event(&mut transaction, id, AgreementEventKind::Revoked).await?;
    transaction.commit().await
}

pub async fn delete_agreement(state: &AppState, owner_id: Uuid, id: Uuid) -> ApiResult<()> {
    let (mut transaction, agreement) = begin_change(state, owner_id, id).await?;
    if agreement.status == AgreementStatus::Signed && !agreement.is_imported {
        return Err(AGREEMENT_SIGNED.into());
    }
    if let Some(token) = &agreement.public_token {
        revoke_token(&mut *transaction, token).await?;
    }
    queries::delete_agreement(&mut *transaction, id).await?;
    media::service::delete_media(&mut *transaction, agreement.signature_id.as_slice()).await?;
    transaction.commit().await
}

/// Records the first view of a sent link.
pub async fn mark_opened(state: &AppState, viewed: &AgreementRow) -> ApiResult<()> {
    let (mut transaction, agreement) = begin_change(state, viewed.owner_id, viewed.id).await?;
    if !agreement.is_unopened() || agreement.public_token != viewed.public_token {
        return Ok(());
    }
    record_event(&mut transaction, agreement.id, AgreementEventKind::Opened).await?;
    let notification = build_notification("agreements.opened", &agreement, &agreement.client_name);
    transaction.notify(agreement.owner_id, notification.without_push());
    transaction.commit().await
}

/// Stores nothing if the agreement was signed, or its link revoked, after `viewed` was read.
pub async fn sign_by_link(
    state: &AppState,
    viewed: &AgreementRow,
    signer_name: &str,
    image: &ProcessedImage,
) -> ApiResult<()> {
    let (mut transaction, agreement) = begin_change(state, viewed.owner_id, viewed.id).await?;
    if agreement.status != AgreementStatus::Sent || agreement.public_token != viewed.public_token {
        return Ok(());
    }
    store_signature(state, &mut transaction, &agreement, signer_name, image).await?;
    record_event(&mut transaction, agreement.id, AgreementEventKind::Signed).await?;
    transaction.notify(
        agreement.owner_id,
        build_notification("agreements.signed", &agreement, signer_name),
    );
    transaction.commit().await
}

pub async fn sign_in_person(
    state: &AppState,
    owner_id: Uuid,
    id: Uuid,
    input: &InPersonSignature,
) -> ApiResult<()> {
    let image = process_signature(&input.signature).await?;
    let (mut transaction, agreement) = begin_change(state, owner_id, id).await?;
    check_complete(&agreement)?;
    if agreement.status == AgreementStatus::Signed {
        return Err(AGREEMENT_SIGNED.into());
    }
    if agreement.updated_at != input.updated_at {
        return Err(AGREEMENT_CHANGED.into());
    }
    store_signature(state, &mut transaction, &agreement, &input.signer_name, &image).await?;
    record_event(&mut transaction, id, AgreementEventKind::SignedInPerson).await?;
    transaction.commit().await
}

/// Opens a transaction that holds the agreement's row lock.
async fn begin_change(
    state: &AppState,
    owner_id: Uuid,
    id: Uuid,
) -> ApiResult<(WriteTransaction, AgreementRow)> {
    let mut transaction = WriteTransaction::begin(state).await?;
    let agreement = queries::lock_agreement(&mut transaction, owner_id, id).await?;
    Ok((transaction, agreement.ok_or(ApiError::NotFound)?))
}

/// Checks that the agreement can be put before a signer.
fn check_complete(agreement: &AgreementRow) -> ApiResult<()> {
    if agreement.is_imported {
        return Err(AGREEMENT_IMPORTED.into());
    }
    if !rules::list_unfilled_placeholders(&agreement.template_body, &agreement.field_values).is_empty() {
        return Err(UNFILLED_PLACEHOLDERS.into());
    }
    Ok(())
}

async fn store_signature(
    state: &AppState,
    transaction: &mut WriteTransaction,
    agreement: &AgreementRow,
    signer_name: &str,
    image: &ProcessedImage,
) -> ApiResult<()> {
    let purpose = MediaPurpose::Signature;
    let media_id =
        media::service::store_image(state, &mut **transaction, agreement.owner_id, purpose, image).await?;
    let signature = StoredSignature {
        signer_name,
        media_id,
        signed_at: transaction.now(),
        body_sha256: &rules::hash_body(&agreement.body),
    };
    Ok(queries::store_signature(&mut **transaction, agreement.id, signature).await?)
}

async fn record_event(
    transaction: &mut WriteTransaction,
    id: Uuid,
    kind: AgreementEventKind,
) -> ApiResult<()> {
    let entry = HistoryEntry {
        kind,
        occurred_at: transaction.now(),
    };
    Ok(queries::append_history(&mut **transaction, id, entry).await?)
}

fn build_notification(kind: &'static str, agreement: &AgreementRow, name: &str) -> NewNotification {
    let target = NotificationTarget::Agreement { id: agreement.id };
    NewNotification::new(NotificationCategory::Business, kind, target)
        .with_text("name", name)
        .with_text("title", &agreement.title)
}
