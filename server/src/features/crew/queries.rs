use sqlx::PgExecutor;
use uuid::Uuid;

use super::types::{CrewMember, CrewSearch, DirectoryStudio, ProfileDetails, StudioFilter, StudioSortKey};
use crate::{
    domain::{CrewRole, UserSummary},
    text::build_contains_pattern,
};

pub(super) async fn search_crew(
    executor: impl PgExecutor<'_>,
    search: &CrewSearch<'_>,
    after_id: Option<Uuid>,
    limit: i64,
) -> sqlx::Result<Vec<CrewMember>> {
    let CrewSearch {
        filter, city, origin, ..
    } = search;
    sqlx::query_as!(
        CrewMember,
        r#"SELECT to_user_summary(users) AS "user!: UserSummary", role_mask AS roles, day_rate,
                  currency AS "currency: _", crew_rating_count AS rating_count,
                  crew_rating_sum::float8 / nullif(crew_rating_count, 0) AS rating_average,
                  find_cover_id(id) AS cover_id, (distance_m + 500) / 1000 AS "distance_km!"
           FROM search_crew(
               viewer_id => $1, origin_lat => $2, origin_lng => $3, search_country => $4,
               radius_m => $5, search_city_id => $6, role_bit => $7, name_pattern => $8,
               allowed_ids => CASE WHEN $9 THEN ARRAY(SELECT crew_id FROM saved_crew WHERE user_id = $1) END,
               free_day => $10, day_start => $10::date::timestamp AT TIME ZONE $11,
               day_end => ($10::date + 1)::timestamp AT TIME ZONE $11, after_id => $12, row_limit => $13
           ) page
           JOIN users ON users.id = page.user_id
           ORDER BY distance_m, id"#,
        search.viewer_id,
        origin.lat,
        origin.lng,
        city.country as _,
        filter.radius_km.map(|radius_km| radius_km * 1000),
        filter.radius_km.is_none().then_some(city.id.as_str()),
        filter.role.map(CrewRole::to_mask),
        filter.name.as_deref().map(build_contains_pattern),
        filter.is_saved,
        filter.free_on,
        city.time_zone.name(),
        after_id,
        limit,
    )
    .fetch_all(executor)
    .await
}

/// Lists Verified Studios first, then the most reviewed.
pub(super) async fn list_studios(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    filter: &StudioFilter,
    after: Option<StudioSortKey>,
    limit: i64,
) -> sqlx::Result<Vec<DirectoryStudio>> {
    let (has_badge, rating_count, id) = after.unwrap_or((true, i32::MAX, Uuid::max()));
    sqlx::query_as!(
        DirectoryStudio,
        r#"SELECT to_user_summary(users) AS "user!: UserSummary", skills, crew_rating_count AS rating_count,
                  crew_rating_sum::float8 / nullif(crew_rating_count, 0) AS rating_average,
                  find_cover_id(id) AS cover_id
           FROM users
           WHERE role = 'studio' AND city_id = $2 AND name ILIKE $3
             AND (has_studio_badge, crew_rating_count, id) < ($4, $5, $6)
             AND suspended_at IS NULL AND deleted_at IS NULL AND NOT is_blocked($1, id)
           ORDER BY has_studio_badge DESC, crew_rating_count DESC, id DESC
           LIMIT $7"#,
        viewer_id,
        filter.city_id,
        build_contains_pattern(filter.name.as_deref().unwrap_or_default()),
        has_badge,
        rating_count,
        id,
        limit,
    )
    .fetch_all(executor)
    .await
}

/// Returns `None` for a client, a suspended or deleted account, or a block in either direction.
pub async fn find_profile_details(
    executor: impl PgExecutor<'_>,
    viewer_id: Option<Uuid>,
    user_id: Uuid,
) -> sqlx::Result<Option<ProfileDetails>> {
    sqlx::query_as!(
        ProfileDetails,
        r#"SELECT to_user_summary(users) AS "user!: UserSummary", role_mask AS roles, bio, skills, day_rate,
                  currency AS "currency: _", crew_rating_count AS rating_count,
                  crew_rating_sum::float8 / nullif(crew_rating_count, 0) AS rating_average,
                  (SELECT count(DISTINCT event_id) FROM bookings
                   WHERE (owner_id = $2 OR crew_id = $2) AND status = 'completed' AND source <> 'manual')
                      AS "completed_job_count!",
                  EXISTS (SELECT FROM saved_crew WHERE user_id = $1 AND crew_id = $2) AS "is_saved!"
           FROM users
           WHERE id = $2 AND role <> 'client' AND suspended_at IS NULL AND deleted_at IS NULL
             AND NOT is_blocked($1, id)"#,
        viewer_id,
        user_id,
    )
    .fetch_optional(executor)
    .await
}

pub(super) async fn insert_saved_crew(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    crew_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO saved_crew (user_id, crew_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        user_id,
        crew_id
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub(super) async fn delete_saved_crew(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    crew_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM saved_crew WHERE user_id = $1 AND crew_id = $2",
        user_id,
        crew_id
    )
    .execute(executor)
    .await?;
    Ok(())
}
