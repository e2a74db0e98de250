use serde_json::json;
use sqlx::PgPool;

use crate::{
    bookings::list_values,
    harness::{ApiClient, TestApp},
};

const PATH: &str = "/studios?cityId=pk-lahore";

async fn create_studio(app: &TestApp, name: &str) -> ApiClient {
    app.create_user(json!({ "role": "studio", "name": name, "cityId": "pk-lahore" }))
        .await
}

#[sqlx::test(migrations = false)]
async fn pages_verified_studios_first(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let viewer = app.create_freelancer().await;
    let verified = create_studio(&app, "Verified").await;
    create_studio(&app, "Unverified").await;
    let grant_badge = sqlx::query("UPDATE users SET has_studio_badge = true WHERE id = $1");
    grant_badge.bind(verified.id).execute(&app.pool).await.unwrap();

    let first_page = viewer.get_json(&format!("{PATH}&limit=1")).await;
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = viewer.get_json(&format!("{PATH}&cursor={cursor}")).await;

    assert_eq!(list_values(&first_page, "/user/name"), ["Verified"]);
    assert_eq!(list_values(&second_page, "/user/name"), ["Unverified"]);
}

#[sqlx::test(migrations = false)]
async fn searches_names_within_the_city(pool: PgPool) {
    let app = TestApp::new(pool).await;
    create_studio(&app, "Al Noor").await;
    create_studio(&app, "Shehnai").await;
    app.create_studio_in("pk-karachi").await;

    let page = app
        .create_freelancer()
        .await
        .get_json(&format!("{PATH}&name=noor"))
        .await;

    assert_eq!(list_values(&page, "/user/name"), ["Al Noor"]);
}

#[sqlx::test(migrations = false)]
async fn omits_blocked_and_suspended_studios(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let viewer = app.create_freelancer().await;
    app.block_user(app.create_studio().await.id, viewer.id).await;
    app.suspend_user(app.create_studio().await.id).await;

    assert_eq!(viewer.get_json(PATH).await["items"], json!([]));
}
