use sqlx::PgExecutor;
use uuid::Uuid;

use super::types::{
    Account, Coordinates, PaymentDetails, PreferencesInput, ProfileInput, ProfileRole, ThemePreference,
};
use crate::{
    domain::{City, Country, Currency, IdStatus, Language, UserRole, UserSummary},
    features::notifications::NotificationCategory,
};

pub struct LockedProfile {
    pub role: UserRole,
    pub name: String,
    pub logo_id: Option<Uuid>,
}

pub async fn get_account(executor: impl PgExecutor<'_>, user_id: Uuid) -> sqlx::Result<Account> {
    let row = sqlx::query!(
        r#"SELECT nullif(role, 'client') AS "role: ProfileRole", name, phone, email, city_id,
                  country AS "country: Country", time_zone, currency AS "currency: Currency",
                  lat, lng, has_device_location, logo_id, role_mask, bio, skills, day_rate,
                  crew_rating_sum::float8 / nullif(crew_rating_count, 0) AS rating_average, crew_rating_count,
                  id_status AS "id_status: IdStatus", has_studio_badge, language AS "language: Language",
                  theme AS "theme: ThemePreference",
                  muted_notification_kinds AS "muted_notification_kinds: Vec<NotificationCategory>",
                  upi_id, iban, wallet_number, account_title, tax_number
           FROM users WHERE id = $1"#,
        user_id,
    )
    .fetch_one(executor)
    .await?;

    Ok(Account {
        id: user_id,
        role: row.role,
        name: row.name,
        phone: row.phone,
        email: row.email,
        city_id: row.city_id,
        country: row.country,
        time_zone: row.time_zone,
        currency: row.currency,
        location: row.has_device_location.then_some(Coordinates {
            lat: row.lat,
            lng: row.lng,
        }),
        logo_id: row.logo_id,
        roles: row.role_mask.into(),
        bio: row.bio,
        skills: row.skills,
        day_rate: row.day_rate,
        rating_average: row.rating_average,
        rating_count: row.crew_rating_count,
        id_status: row.id_status,
        has_studio_badge: row.has_studio_badge,
        language: row.language,
        theme: row.theme,
        muted_notification_kinds: row.muted_notification_kinds,
        payment_details: PaymentDetails {
            upi_id: row.upi_id,
            iban: row.iban,
            wallet_number: row.wallet_number,
            account_title: row.account_title,
            tax_number: row.tax_number,
        },
    })
}

/// Returns the user unless the account is suspended or deleted, or either of the two has blocked the other.
pub async fn find_visible_user(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<Option<UserSummary>> {
    sqlx::query_scalar!(
        r#"SELECT to_user_summary(users) AS "user!: UserSummary" FROM users
           WHERE id = $2 AND suspended_at IS NULL AND deleted_at IS NULL AND NOT is_blocked($1, id)"#,
        viewer_id,
        user_id,
    )
    .fetch_optional(executor)
    .await
}

/// Serialises changes to one user's profile, packages and portfolio.
pub async fn lock_profile(executor: impl PgExecutor<'_>, user_id: Uuid) -> sqlx::Result<LockedProfile> {
    sqlx::query_as!(
        LockedProfile,
        r#"SELECT role AS "role: _", name, logo_id FROM users WHERE id = $1 FOR NO KEY UPDATE"#,
        user_id,
    )
    .fetch_one(executor)
    .await
}

pub(super) async fn update_profile(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    input: &ProfileInput,
    city: &City,
    location: Coordinates,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET
             role = $2, name = $3, role_mask = $4, bio = $5, skills = $6, day_rate = $7, logo_id = $8,
             city_id = $9, country = $10, time_zone = $11, currency = $12,
             lat = $13, lng = $14, has_device_location = $15
         WHERE id = $1",
        user_id,
        input.role as _,
        input.name,
        input.roles.to_mask(),
        input.bio,
        &input.skills,
        input.day_rate,
        input.logo_id,
        city.id,
        city.country as _,
        city.time_zone.name(),
        city.country.get_currency() as _,
        location.lat,
        location.lng,
        input.location.is_some(),
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub(super) async fn update_preferences(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    input: &PreferencesInput,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET
             language = coalesce($2, language),
             theme = coalesce($3, theme),
             muted_notification_kinds = coalesce($4, muted_notification_kinds)
         WHERE id = $1",
        user_id,
        input.language as _,
        input.theme as _,
        input.muted_notification_kinds as _,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub(super) async fn update_payment_details(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    details: &PaymentDetails,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET upi_id = $2, iban = $3, wallet_number = $4, account_title = $5, tax_number = $6
         WHERE id = $1",
        user_id,
        details.upi_id,
        details.iban,
        details.wallet_number,
        details.account_title,
        details.tax_number,
    )
    .execute(executor)
    .await?;
    Ok(())
}
