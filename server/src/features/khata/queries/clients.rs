use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    domain::Language,
    features::khata::types::{ClientIdentity, ClientKind, ClientPayload, ClientRecord},
};

pub struct Account {
    pub name: String,
    pub phone: Option<String>,
    pub time_zone: String,
}

pub async fn load_clients(
    connection: &mut PgConnection,
    owner_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<ClientRecord>> {
    sqlx::query_as!(
        ClientRecord,
        r#"SELECT id, kind AS "kind: ClientKind", name, phone, notes, language AS "language: Language",
                  linked_user_id, is_archived, updated_at
           FROM clients WHERE owner_id = $1 AND id = ANY($2)"#,
        owner_id,
        ids,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_client_ids(connection: &mut PgConnection, owner_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!("SELECT id FROM clients WHERE owner_id = $1", owner_id)
        .fetch_all(connection)
        .await
}

/// Returns false if the client is another owner's or has a later edit.
pub async fn upsert_client(
    connection: &mut PgConnection,
    owner_id: Uuid,
    id: Uuid,
    client: &ClientPayload,
    updated_at: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO clients (id, owner_id, kind, name, phone, notes, language, is_archived, updated_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
         ON CONFLICT (id) DO UPDATE
         SET name = $4, phone = $5, notes = $6, language = $7, is_archived = $8, updated_at = $9
         WHERE clients.owner_id = $2 AND clients.updated_at <= $9",
        id,
        owner_id,
        client.kind as ClientKind,
        client.name,
        client.phone,
        client.notes,
        client.language as Option<Language>,
        client.is_archived,
        updated_at,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Returns false if the client does not exist or has a later edit.
pub async fn archive_client(
    connection: &mut PgConnection,
    owner_id: Uuid,
    id: Uuid,
    updated_at: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE clients SET is_archived = true, updated_at = $3
         WHERE owner_id = $1 AND id = $2 AND updated_at <= $3",
        owner_id,
        id,
        updated_at,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn delete_client(connection: &mut PgConnection, owner_id: Uuid, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM clients WHERE owner_id = $1 AND id = $2",
        owner_id,
        id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Finds the client by linked user, else by phone, else by name if neither is known. Links and
/// unarchives it.
pub async fn claim_matching_client(
    connection: &mut PgConnection,
    owner_id: Uuid,
    identity: ClientIdentity<'_>,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "UPDATE clients SET linked_user_id = coalesce(linked_user_id, $3), is_archived = false
         WHERE id = (
             SELECT id FROM clients
             WHERE owner_id = $1 AND kind = $2
               AND (linked_user_id = $3
                    OR (phone = $4 AND (linked_user_id IS NULL OR $3 IS NULL))
                    OR ($3 IS NULL AND $4 IS NULL AND lower(name) = lower($5)))
             ORDER BY linked_user_id IS NULL, updated_at DESC
             LIMIT 1
         )
         RETURNING id",
        owner_id,
        identity.kind as ClientKind,
        identity.linked_user_id,
        identity.phone,
        identity.name,
    )
    .fetch_optional(connection)
    .await
}

/// Returns the existing id if a concurrent transaction has linked the same user.
pub async fn insert_client(
    connection: &mut PgConnection,
    owner_id: Uuid,
    identity: ClientIdentity<'_>,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO clients (id, owner_id, kind, name, phone, linked_user_id, updated_at)
         VALUES (gen_random_uuid(), $1, $2, $3, $4, $5, $6)
         ON CONFLICT (linked_user_id, owner_id, kind) WHERE linked_user_id IS NOT NULL
         DO UPDATE SET is_archived = false
         RETURNING id",
        owner_id,
        identity.kind as ClientKind,
        identity.name,
        identity.phone,
        identity.linked_user_id,
        now,
    )
    .fetch_one(connection)
    .await
}

/// Returns `None` for a deleted account.
pub async fn find_account(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<Option<Account>> {
    sqlx::query_as!(
        Account,
        "SELECT name, phone, time_zone FROM users WHERE id = $1 AND deleted_at IS NULL",
        user_id
    )
    .fetch_optional(connection)
    .await
}
