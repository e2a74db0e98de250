use axum_extra::extract::CookieJar;
use lamha_server::{
    error::{ApiError, ApiResult},
    features::staff::{accounts::add_staff, sessions},
    state::AppState,
};
use uuid::Uuid;

use super::Demo;

pub async fn seed(demo: &Demo) {
    upsert_demo_staff(&demo.state).await.unwrap();
}

pub async fn upsert_demo_staff(state: &AppState) -> ApiResult<Uuid> {
    add_staff(&state.pool, "staff@example.com", "Demo Staff")
        .await
        .map_err(ApiError::internal)
}

pub async fn create_demo_staff_session(state: &AppState) -> ApiResult<CookieJar> {
    sessions::create_session(state, upsert_demo_staff(state).await?).await
}
