use askama::Template;
use axum::{
    extract::State,
    response::{Redirect, Response},
};
use chrono::{DateTime, Utc};
use garde::Validate;
use serde::Deserialize;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{
    audit::AuditEntry,
    console::{Console, List, ListRow},
    sessions::StaffForm,
};
use crate::{
    domain::{Language, cities},
    error::{ApiError, ApiResult},
    features::{
        auth::sessions::{SessionScope, revoke_sessions},
        verification::{
            service::decide_verification,
            types::{Decision, RejectionReason, VerificationKind},
        },
    },
    http::{Page, Path, Query},
    limits::{MAX_NAME_LENGTH, MAX_PAGE_SIZE},
    pages::{PageContext, render_page},
    state::AppState,
    text::{build_contains_pattern, convert_digits_to_ascii},
    write_transaction::WriteTransaction,
};

/// Fewer digits than this are not searched as the end of a phone number.
const MIN_PHONE_DIGITS: usize = 6;

/// What staff see of an account.
pub struct UserRecord {
    pub id: Uuid,
    pub name: String,
    pub role: String,
    pub city_id: Option<String>,
    pub logo_id: Option<Uuid>,
    pub bio: String,
    pub phone: Option<String>,
    pub email: Option<String>,
    pub language: Language,
    pub is_id_verified: bool,
    pub has_studio_badge: bool,
    pub is_suspended: bool,
    pub is_deleted: bool,
    pub report_count: i64,
    pub created_at: DateTime<Utc>,
}

impl UserRecord {
    pub fn get_city_name(&self) -> &str {
        let city = self.city_id.as_deref().and_then(cities::find_city);
        city.map_or("No city", |city| city.get_name(Language::En))
    }
}

#[derive(Template)]
#[template(path = "staff/user.html")]
struct UserPage<'a> {
    console: &'a Console,
    page: &'a PageContext,
    user: UserRecord,
}

#[derive(Deserialize, Validate)]
pub struct SearchQuery {
    #[serde(default)]
    #[garde(length(chars, max = MAX_NAME_LENGTH))]
    text: String,
}

#[derive(Deserialize, Validate)]
#[serde(tag = "action", rename_all = "snake_case")]
#[garde(allow_unvalidated)]
pub enum UserForm {
    GrantBadge { kind: VerificationKind },
    RevokeBadge { kind: VerificationKind },
    Suspend,
    Reinstate,
}

pub async fn search_users(
    State(state): State<AppState>,
    console: Console,
    Query(query): Query<SearchQuery>,
) -> ApiResult<Response> {
    let text = query.text.trim();
    let (items, empty_text) = if text.is_empty() {
        (vec![], "Search by name, phone number, e-mail address or id.")
    } else {
        (find_users(&state.pool, text).await?, "No user matches.")
    };
    let list = List::new(
        "Users",
        empty_text,
        Page {
            items,
            next_cursor: None,
        },
    );
    console.render_list(List {
        search_text: Some(text.to_owned()),
        ..list
    })
}

pub async fn show_user(
    State(state): State<AppState>,
    console: Console,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    let user = get_user(&state.pool, id).await?;
    let entry = AuditEntry {
        action: "viewed_user",
        user_id: id,
        record_id: None,
    };
    entry.insert(&state.pool, &console.staff, state.now()).await?;
    render_page(&UserPage {
        console: &console,
        page: &console.page,
        user,
    })
}

pub async fn change_user(
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
    StaffForm(staff, form): StaffForm<UserForm>,
) -> ApiResult<Redirect> {
    if get_user(&state.pool, id).await?.is_deleted {
        return Err(ApiError::NotFound);
    }
    let mut transaction = WriteTransaction::begin(&state).await?;
    let action = match form {
        UserForm::GrantBadge { kind } => {
            decide_verification(&mut transaction, id, kind, Decision::Approve).await?;
            "granted_badge"
        }
        UserForm::RevokeBadge { kind } => {
            decide_verification(
                &mut transaction,
                id,
                kind,
                Decision::Reject(RejectionReason::Revoked),
            )
            .await?;
            "revoked_badge"
        }
        UserForm::Suspend => {
            update_suspension(&mut transaction, id, Some(state.now())).await?;
            "suspended_user"
        }
        UserForm::Reinstate => {
            update_suspension(&mut transaction, id, None).await?;
            "reinstated_user"
        }
    };
    AuditEntry {
        action,
        user_id: id,
        record_id: None,
    }
    .insert(&mut *transaction, &staff, state.now())
    .await?;
    transaction.commit().await?;
    if matches!(form, UserForm::Suspend) {
        revoke_sessions(&state, id, SessionScope::All).await?;
    }
    Ok(Redirect::to(&format!("/staff/users/{id}")))
}

pub async fn get_user(pool: &PgPool, id: Uuid) -> ApiResult<UserRecord> {
    sqlx::query_as!(
        UserRecord,
        r#"SELECT id, name, role, city_id, logo_id, bio, phone, email, language AS "language: _",
                  id_status = 'verified' AS "is_id_verified!", has_studio_badge,
                  suspended_at IS NOT NULL AS "is_suspended!", deleted_at IS NOT NULL AS "is_deleted!",
                  (SELECT count(*) FROM reports WHERE target_author_id = users.id) AS "report_count!", created_at
           FROM users WHERE id = $1"#,
        id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(ApiError::NotFound)
}

pub async fn update_suspension(
    connection: &mut PgConnection,
    id: Uuid,
    suspended_at: Option<DateTime<Utc>>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET suspended_at = $2 WHERE id = $1",
        id,
        suspended_at
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn find_users(pool: &PgPool, text: &str) -> sqlx::Result<Vec<ListRow>> {
    let digits: String = convert_digits_to_ascii(text)
        .chars()
        .filter(char::is_ascii_digit)
        .collect();
    // Without its leading zero, a national number is the end of the stored E.164 one.
    let phone_pattern =
        (digits.len() >= MIN_PHONE_DIGITS).then(|| format!("%{}", digits.trim_start_matches('0')));
    sqlx::query_as!(
        ListRow,
        r#"SELECT id, '/staff/users/' || id AS "url!", coalesce(nullif(name, ''), 'No name') AS "title!",
                  concat_ws(' · ', phone, email) AS "subtitle!",
                  CASE WHEN suspended_at IS NULL THEN initcap(role) ELSE 'Suspended' END AS "label!", created_at AS time
           FROM users
           WHERE deleted_at IS NULL AND (name ILIKE $1 OR email ILIKE $1 OR phone LIKE $2 OR id = $3)
           ORDER BY name, id LIMIT $4"#,
        build_contains_pattern(text),
        phone_pattern,
        text.parse::<Uuid>().ok(),
        MAX_PAGE_SIZE,
    )
    .fetch_all(pool)
    .await
}
