//! The statements of a deletion, in the order that foreign keys need. In each, `$1` is the user's id.
//! tests/account_erasure.rs fails when a table that refers to the user is missing here.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

const BEFORE_ANONYMISATION: &[&str] = &[
    "DELETE FROM one_time_codes USING users WHERE users.id = $1 AND identifier IN (phone, email)",
    "DELETE FROM availability WHERE user_id = $1",
    "DELETE FROM hire_requests WHERE $1 IN (sender_id, recipient_id)",
    // Reviews about the user belong to the profile. Those by the user remain.
    "DELETE FROM reviews WHERE subject_id = $1",
    "DELETE FROM listing_reviews WHERE seller_id = $1",
    // A booking's title, and the reminder that copies it, can be the hirer's or the client's name.
    "WITH renamed AS (
         UPDATE bookings SET title = event_name FROM users
         WHERE users.id = $1
           AND (owner_id = $1 AND title = users.name OR client_user_id = $1 AND title = contact_name)
         RETURNING event_id, event_name, owner_id, crew_id
     )
     UPDATE reminders SET subject = event_name FROM renamed
     WHERE reminders.owner_id = coalesce(crew_id, renamed.owner_id) AND kind = 'event' AND source_id = event_id",
    "UPDATE bookings SET contact_name = '', contact_phone = NULL, note = ''
     WHERE $1 IN (owner_id, client_user_id)",
];

const RECORDS: &[&str] = &[
    // Account
    "DELETE FROM sessions WHERE user_id = $1",
    "DELETE FROM notifications WHERE $1 IN (user_id, actor_id)",
    "DELETE FROM sync_operations WHERE user_id = $1",
    "DELETE FROM sync_states WHERE user_id = $1",
    "DELETE FROM blocks WHERE $1 IN (blocker_id, blocked_id)",
    "DELETE FROM saved_crew WHERE $1 IN (user_id, crew_id)",
    "DELETE FROM verifications WHERE user_id = $1",
    "DELETE FROM tickets WHERE user_id = $1",
    "DELETE FROM restore_files WHERE user_id = $1",
    // Public content
    "DELETE FROM packages WHERE user_id = $1",
    "DELETE FROM portfolio_items WHERE user_id = $1",
    "DELETE FROM jobs WHERE studio_id = $1",
    "DELETE FROM applications WHERE user_id = $1",
    "DELETE FROM listings WHERE seller_id = $1",
    "DELETE FROM posts WHERE author_id = $1",
    "DELETE FROM post_comments WHERE author_id = $1",
    "DELETE FROM post_likes WHERE user_id = $1",
    // Documents, except those that a client accepted or signed and can open
    "INSERT INTO revoked_links
     SELECT public_token FROM quotations WHERE owner_id = $1 AND status <> 'accepted' AND public_token IS NOT NULL
     UNION
     SELECT public_token FROM agreements WHERE owner_id = $1 AND status <> 'signed' AND public_token IS NOT NULL
     ON CONFLICT DO NOTHING",
    "DELETE FROM agreements WHERE owner_id = $1 AND (status <> 'signed' OR public_token IS NULL)",
    "DELETE FROM quotations WHERE owner_id = $1 AND (status <> 'accepted' OR public_token IS NULL)",
    "DELETE FROM agreement_templates WHERE owner_id = $1",
    "DELETE FROM quotation_counters WHERE owner_id = $1",
    // Business records
    "DELETE FROM booking_requests WHERE $1 IN (owner_id, client_user_id)",
    "DELETE FROM projects WHERE owner_id = $1",
    "DELETE FROM bookings WHERE owner_id = $1 AND crew_id IS NULL",
    "DELETE FROM checklist_templates WHERE owner_id = $1",
    "DELETE FROM reminders WHERE owner_id = $1",
    "DELETE FROM gear WHERE owner_id = $1",
    "DELETE FROM ledger_entries WHERE owner_id = $1",
    "DELETE FROM clients WHERE owner_id = $1
       AND NOT EXISTS (SELECT FROM quotations WHERE client_id = clients.id)
       AND NOT EXISTS (SELECT FROM agreements WHERE client_id = clients.id)",
    // A retained document shows only its client's name.
    "UPDATE clients SET phone = NULL, notes = '', linked_user_id = NULL WHERE owner_id = $1",
    // Other users' records
    "UPDATE clients SET linked_user_id = NULL WHERE linked_user_id = $1",
    "UPDATE bookings SET project_id = NULL WHERE owner_id = $1",
    "UPDATE bookings SET cancel_reason = '' WHERE cancelled_by_id = $1 AND $1 IN (owner_id, crew_id, client_user_id)",
    // Media. A trigger queues the files of each deleted row.
    "DELETE FROM media_readers WHERE user_id = $1",
    "DELETE FROM media WHERE owner_id = $1 AND NOT EXISTS (SELECT FROM agreements WHERE signature_id = media.id)",
];

const RETAINED_ROWS: &[&str] = &[
    "INSERT INTO revoked_links
     SELECT public_token FROM quotations WHERE owner_id = $1 AND public_token IS NOT NULL
     UNION
     SELECT public_token FROM agreements WHERE owner_id = $1 AND public_token IS NOT NULL
     ON CONFLICT DO NOTHING",
    "DELETE FROM agreements WHERE owner_id = $1",
    "DELETE FROM quotations WHERE owner_id = $1",
    "DELETE FROM media WHERE owner_id = $1",
    // Written again by the deletion's own commit, with ids only.
    "DELETE FROM sync_states WHERE user_id = $1",
];

/// Empties the `users` row. Its time zone stays, because retained documents show dates in it.
pub async fn anonymise_user(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    execute_statements(connection, BEFORE_ANONYMISATION, user_id).await?;
    sqlx::query!(
        "UPDATE users
         SET deleted_at = coalesce(deleted_at, $2), role = DEFAULT, name = DEFAULT, phone = NULL, email = NULL,
             logo_id = NULL, bio = DEFAULT, skills = DEFAULT, role_mask = DEFAULT, day_rate = NULL,
             city_id = NULL, country = DEFAULT, currency = DEFAULT, lat = DEFAULT, lng = DEFAULT,
             has_device_location = DEFAULT, id_status = DEFAULT, has_studio_badge = DEFAULT, language = DEFAULT,
             theme = DEFAULT, muted_notification_kinds = DEFAULT, upi_id = NULL, iban = NULL,
             wallet_number = NULL, account_title = NULL, tax_number = NULL
         WHERE id = $1",
        user_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn erase_records(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    execute_statements(connection, RECORDS, user_id).await
}

pub async fn erase_retained_rows(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    execute_statements(connection, RETAINED_ROWS, user_id).await?;
    // The documents' clients, and anything that a request in flight wrote during the deletion.
    erase_records(connection, user_id).await
}

async fn execute_statements(
    connection: &mut PgConnection,
    statements: &[&'static str],
    user_id: Uuid,
) -> sqlx::Result<()> {
    for &statement in statements {
        sqlx::query(statement)
            .bind(user_id)
            .execute(&mut *connection)
            .await?;
    }
    Ok(())
}
