use sqlx::PgPool;

use super::{NEARBY, create_crew_at};
use crate::{
    availability::mark_days,
    bookings::{add_booking, build_event},
    harness::{ApiClient, ResponseExt, TestApp},
    hire_requests::{EVENT_DATE, Parties},
};

fn build_profile_path(user: &ApiClient) -> String {
    format!("/users/{}/profile", user.id)
}

#[sqlx::test(migrations = false)]
async fn next_free_date_skips_past_busy_and_booked_days(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let parties = Parties::new(&app).await;
    mark_days(
        &parties.crew,
        &["2027-03-01", EVENT_DATE, "2027-04-09"],
        "available",
    )
    .await;
    mark_days(&parties.crew, &["2027-03-20"], "busy").await;
    parties.create_booking().await;
    app.set_time("2027-03-01T19:00:00Z");

    let profile = parties.studio.get_json(&build_profile_path(&parties.crew)).await;

    assert_eq!(profile["nextFreeDate"], "2027-04-09");
}

#[sqlx::test(migrations = false)]
async fn counts_only_shared_bookings_as_jobs_done(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let parties = Parties::new(&app).await;
    add_booking(&parties.crew, build_event("2027-03-10", "10:00", "12:00")).await;
    parties.complete_booking(&app).await;
    app.run_scheduled_tasks().await;

    let profile = parties.studio.get_json(&build_profile_path(&parties.crew)).await;

    assert_eq!(profile["completedJobCount"], 1);
}

#[sqlx::test(migrations = false)]
async fn hides_a_profile_from_a_blocked_user(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let Parties { studio, crew } = Parties::new(&app).await;
    app.block_user(crew.id, studio.id).await;

    studio
        .get(&build_profile_path(&crew))
        .await
        .assert_error_code("not_found");
}

#[sqlx::test(migrations = false)]
async fn reveals_no_coordinates_or_contact_details(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let parties = Parties {
        studio: app.create_studio().await,
        crew: create_crew_at(&app, "Sana", 31.53).await,
    };
    let booking_path = parties.complete_booking(&app).await;
    crate::reviews::post_review(&parties.crew, &booking_path, 5)
        .await
        .assert_status_success();

    for path in [
        format!("/crew?{NEARBY}&radiusKm=5"),
        "/studios?cityId=pk-lahore".to_owned(),
        "/hire-requests?direction=sent".to_owned(),
        build_profile_path(&parties.crew),
        format!("/users/{}/reviews", parties.studio.id),
        format!("{booking_path}/reviews"),
    ] {
        let body = parties.studio.get_json(&path).await.to_string();
        assert!(body.contains("\"name\""), "{path} names no user");
        for private_text in [
            "\"lat\"",
            "\"lng\"",
            "31.53",
            "74.35",
            "phone",
            "email",
            "@example.com",
        ] {
            assert!(!body.contains(private_text), "{path} contains {private_text}");
        }
    }
}
