use axum_test::TestResponse;
use lamha_server::features::profiles::queries::find_visible_user;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::harness::{ApiClient, ResponseExt, TestApp};

/// Saves a valid freelancer profile with the fields of `overrides` replaced.
async fn save_profile(user: &ApiClient, overrides: Value) -> TestResponse {
    let mut profile =
        json!({ "role": "freelancer", "name": "Hamza", "cityId": "pk-lahore", "roles": ["photographer"] });
    profile
        .as_object_mut()
        .unwrap()
        .extend(overrides.as_object().unwrap().clone());
    user.put("/me/profile").json(&profile).await
}

#[sqlx::test(migrations = false)]
async fn saves_the_profile(pool: PgPool) {
    let user = TestApp::new(pool).await.create_freelancer().await;
    let profile = json!({
        "name": "حمزہ", "roles": ["videographer", "drone_operator"], "bio": "Since 2019",
        "skills": ["Gimbal"], "dayRate": 25_000,
    });

    save_profile(&user, profile.clone()).await.assert_status_ok();

    user.get("/me").await.assert_json_contains(&profile);
}

#[sqlx::test(migrations = false)]
async fn city_sets_country_time_zone_and_currency(pool: PgPool) {
    let user = TestApp::new(pool).await.create_freelancer().await;

    let response = save_profile(&user, json!({ "cityId": "in-jaipur" })).await;

    response.assert_json_contains(&json!({ "country": "IN", "timeZone": "Asia/Kolkata", "currency": "INR" }));
}

#[sqlx::test(migrations = false)]
async fn rounds_the_base_location(pool: PgPool) {
    let user = TestApp::new(pool).await.create_freelancer().await;

    let response = save_profile(&user, json!({ "location": { "lat": 31.52037, "lng": 74.35875 } })).await;

    response.assert_json_contains(&json!({ "location": { "lat": 31.52, "lng": 74.36 } }));
}

#[sqlx::test(migrations = false)]
async fn reports_invalid_input_on_its_field(pool: PgPool) {
    let user = TestApp::new(pool).await.create_freelancer().await;

    for (overrides, field, code) in [
        (json!({ "name": "  " }), "name", "required"),
        (json!({ "name": "ن".repeat(121) }), "name", "too_long"),
        (json!({ "cityId": "pk-atlantis" }), "cityId", "invalid"),
        (json!({ "roles": [] }), "roles", "required"),
        (json!({ "role": "client" }), "role", "invalid"),
        (json!({ "dayRate": -1 }), "dayRate", "too_small"),
        (json!({ "skills": ["Candid", ""] }), "skills.1", "required"),
        (
            json!({ "location": { "lat": 91, "lng": 0 } }),
            "location.lat",
            "too_large",
        ),
    ] {
        save_profile(&user, overrides)
            .await
            .assert_field_error(field, code);
    }
}

#[sqlx::test(migrations = false)]
async fn drops_nul_characters(pool: PgPool) {
    let user = TestApp::new(pool).await.create_freelancer().await;

    save_profile(&user, json!({ "name": "Ham\0za" }))
        .await
        .assert_json_contains(&json!({ "name": "Hamza" }));
}

#[sqlx::test(migrations = false)]
async fn refuses_a_body_over_one_mebibyte(pool: PgPool) {
    let user = TestApp::new(pool).await.create_freelancer().await;

    save_profile(&user, json!({ "bio": "a".repeat(1 << 20) }))
        .await
        .assert_error_code("payload_too_large");
}

#[sqlx::test(migrations = false)]
async fn refuses_malformed_json(pool: PgPool) {
    let user = TestApp::new(pool).await.create_freelancer().await;

    user.put("/me/profile")
        .text("{")
        .await
        .assert_error_code("invalid_input");
}

#[sqlx::test(migrations = false)]
async fn role_cannot_change(pool: PgPool) {
    let studio = TestApp::new(pool).await.create_studio().await;

    save_profile(&studio, json!({ "role": "freelancer" }))
        .await
        .assert_error_code("role_already_chosen");
}

#[sqlx::test(migrations = false)]
async fn logo_must_be_an_own_logo_upload(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (user, stranger) = (app.create_freelancer().await, app.create_studio().await);

    for logo_id in [
        stranger.upload_image("logo").await,
        user.upload_image("gear").await,
    ] {
        save_profile(&user, json!({ "logoId": logo_id }))
            .await
            .assert_field_error("logoId", "invalid");
    }
}

#[sqlx::test(migrations = false)]
async fn removing_the_logo_deletes_its_image(pool: PgPool) {
    let user = TestApp::new(pool).await.create_freelancer().await;
    let logo_id = user.upload_image("logo").await;
    save_profile(&user, json!({ "logoId": logo_id }))
        .await
        .assert_status_ok();

    save_profile(&user, json!({ "logoId": null }))
        .await
        .assert_status_ok();

    user.get(&format!("/media/{logo_id}"))
        .await
        .assert_error_code("not_found");
}

#[sqlx::test(migrations = false)]
async fn block_hides_both_users_from_each_other(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (blocker, blocked) = (app.create_studio().await, app.create_freelancer().await);
    assert!(
        find_visible_user(&app.pool, blocker.id, blocked.id)
            .await
            .unwrap()
            .is_some()
    );

    app.block_user(blocker.id, blocked.id).await;

    assert!(
        find_visible_user(&app.pool, blocker.id, blocked.id)
            .await
            .unwrap()
            .is_none()
    );
    assert!(
        find_visible_user(&app.pool, blocked.id, blocker.id)
            .await
            .unwrap()
            .is_none()
    );
}
