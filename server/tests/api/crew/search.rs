use serde_json::{Value, json};
use sqlx::PgPool;

use super::{NEARBY, build_profile, create_crew_at, search_names};
use crate::{
    bookings::list_values,
    harness::{ResponseExt, TestApp},
};

#[sqlx::test(migrations = false)]
async fn lists_whole_kilometres_within_the_radius(pool: PgPool) {
    let app = TestApp::new(pool).await;
    for lat in [31.60, 31.54, 31.62] {
        create_crew_at(&app, "Sana", lat).await;
    }

    let page = app
        .create_studio()
        .await
        .get_json(&format!("/crew?{NEARBY}&radiusKm=10"))
        .await;

    assert_eq!(list_values(&page, "/distanceKm"), [2, 9]);
}

#[sqlx::test(migrations = false)]
async fn rounds_the_searchers_position(pool: PgPool) {
    let app = TestApp::new(pool).await;
    create_crew_at(&app, "Sana", 31.52).await;

    let page = app
        .create_studio()
        .await
        .get_json("/crew?cityId=pk-lahore&lat=31.5249&lng=74.35&radiusKm=5")
        .await;

    assert_eq!(list_values(&page, "/distanceKm"), [0]);
}

#[sqlx::test(migrations = false)]
async fn matches_the_city_exactly_without_a_radius(pool: PgPool) {
    let app = TestApp::new(pool).await;
    create_crew_at(&app, "Far from home", 25.0).await;
    create_crew_at(&app, "At home", 31.52).await;
    let mut visitor = build_profile("Visitor", 31.52);
    visitor["cityId"] = json!("pk-karachi");
    app.create_user(visitor).await;

    let names = search_names(&app.create_studio().await, "cityId=pk-lahore").await;

    assert_eq!(names, ["At home", "Far from home"]);
}

#[sqlx::test(migrations = false)]
async fn stays_within_one_country(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut profile = build_profile("Across the border", 31.53);
    profile["cityId"] = json!("in-amritsar");
    app.create_user(profile).await;

    let names = search_names(&app.create_studio().await, &format!("{NEARBY}&radiusKm=50")).await;

    assert!(names.is_empty());
}

#[sqlx::test(migrations = false)]
async fn filters_by_role(pool: PgPool) {
    let app = TestApp::new(pool).await;
    create_crew_at(&app, "Sana", 31.52).await;
    let mut pilot = build_profile("Usman", 31.52);
    pilot["roles"] = json!(["videographer", "drone_operator"]);
    app.create_user(pilot).await;

    let names = search_names(&app.create_studio().await, "cityId=pk-lahore&role=drone_operator").await;

    assert_eq!(names, ["Usman"]);
}

#[sqlx::test(migrations = false)]
async fn filters_by_a_literal_part_of_the_name(pool: PgPool) {
    let app = TestApp::new(pool).await;
    create_crew_at(&app, "Sana_Shoots", 31.52).await;
    create_crew_at(&app, "Sana Shah", 31.52).await;

    let names = search_names(&app.create_studio().await, "cityId=pk-lahore&name=a_s").await;

    assert_eq!(names, ["Sana_Shoots"]);
}

#[sqlx::test(migrations = false)]
async fn filters_by_the_searchers_saved_crew(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let studio = app.create_studio().await;
    let saved = create_crew_at(&app, "Saved", 31.52).await;
    let removed = create_crew_at(&app, "Removed", 31.52).await;
    let removed_path = format!("/me/saved-crew/{}", removed.id);
    studio
        .put_json(&format!("/me/saved-crew/{}", saved.id), Value::Null)
        .await;
    studio.put_json(&removed_path, Value::Null).await;
    saved.put_json(&removed_path, Value::Null).await;
    studio.delete(&removed_path).await.assert_status_success();

    assert_eq!(
        search_names(&studio, "cityId=pk-lahore&isSaved=true").await,
        ["Saved"]
    );
}

#[sqlx::test(migrations = false)]
async fn omits_the_searcher_and_blocked_or_suspended_crew(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let searcher = app.create_freelancer().await;
    app.block_user(searcher.id, app.create_freelancer().await.id)
        .await;
    app.block_user(app.create_freelancer().await.id, searcher.id)
        .await;
    app.suspend_user(app.create_freelancer().await.id).await;
    create_crew_at(&app, "Visible", 31.60).await;

    assert_eq!(search_names(&searcher, "cityId=pk-lahore").await, ["Visible"]);
}

#[sqlx::test(migrations = false)]
async fn names_the_invalid_parameter(pool: PgPool) {
    let studio = TestApp::new(pool).await.create_studio().await;
    for (query, field, code) in [
        ("cityId=pk-lahore&radiusKm=7", "radiusKm", "invalid_radius"),
        ("cityId=pk-lahore&freeOn=2027-02-28", "freeOn", "past_date"),
        ("cityId=pk-lahore&lat=NaN&lng=74", "lat", "invalid"),
        ("cityId=pk-lahore&lat=31", "lng", "required"),
        ("cityId=atlantis", "cityId", "invalid"),
    ] {
        studio
            .get(&format!("/crew?{query}"))
            .await
            .assert_field_error(field, code);
    }
}
