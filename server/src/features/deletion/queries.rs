use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::{domain::Identifier, features::sync::Entity};

pub struct SharedRecord {
    pub user_id: Uuid,
    pub entity: Entity,
    pub record_id: Uuid,
}

pub async fn find_user_id(pool: &PgPool, identifier: &Identifier) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM users WHERE $1 IN (phone, email)",
        identifier.as_str()
    )
    .fetch_optional(pool)
    .await
}

/// Returns the records in other users' device caches that show the user or disappear with them.
pub async fn list_shared_records(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Vec<SharedRecord>> {
    sqlx::query_as!(
        SharedRecord,
        r#"WITH event_ids AS (
               SELECT event_id FROM bookings WHERE $1 IN (owner_id, crew_id, client_user_id)
               UNION SELECT project_event_id FROM hire_requests WHERE recipient_id = $1
           ),
           peers AS (
               SELECT DISTINCT unnest(ARRAY[owner_id, crew_id]) AS id FROM bookings JOIN event_ids USING (event_id)
           )
           SELECT user_id AS "user_id!", entity AS "entity!: Entity", record_id AS "record_id!"
           FROM (
               SELECT shared.user_id, entity, record_id
               FROM sync_changes own JOIN sync_changes shared USING (entity, record_id)
               WHERE own.user_id = $1 AND shared.user_id IN (SELECT id FROM peers)
                 AND entity IN ('booking', 'callSheet', 'checklist', 'checklistItem')
               UNION
               SELECT owner_id, 'project', projects.id
               FROM projects JOIN project_events event ON event.project_id = projects.id
               WHERE event.id IN (SELECT event_id FROM event_ids)
               UNION
               SELECT owner_id, 'reminder', id FROM reminders
               WHERE owner_id IN (SELECT id FROM peers) AND source_id IN (SELECT event_id FROM event_ids)
               UNION
               SELECT owner_id, 'booking', id FROM bookings WHERE client_user_id = $1
               UNION
               SELECT owner_id, 'client', id FROM clients WHERE linked_user_id = $1
           ) record
           WHERE user_id <> $1"#,
        user_id,
    )
    .fetch_all(connection)
    .await
}

/// Every retained document has a client, and every retained image a document.
pub async fn list_users_with_retained_rows(
    pool: &PgPool,
    deleted_by: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM users
         WHERE deleted_at <= $1
           AND (EXISTS (SELECT FROM clients WHERE owner_id = users.id)
                OR EXISTS (SELECT FROM sync_states WHERE user_id = users.id))",
        deleted_by,
    )
    .fetch_all(pool)
    .await
}
