use serde_json::{Value, json};
use sqlx::PgPool;

use super::{NEARBY, build_profile, create_crew_at, search_names};
use crate::{
    availability::mark_days,
    bookings::{add_booking, build_event},
    harness::{ApiClient, TestApp},
    hire_requests::{EVENT_DATE, Parties},
};

async fn search_free_names(app: &TestApp) -> Vec<Value> {
    search_names(
        &app.create_studio().await,
        &format!("{NEARBY}&radiusKm=10&freeOn={EVENT_DATE}"),
    )
    .await
}

async fn create_available_crew(app: &TestApp, name: &str) -> ApiClient {
    let crew = create_crew_at(app, name, 31.52).await;
    mark_days(&crew, &[EVENT_DATE], "available").await;
    crew
}

#[sqlx::test(migrations = false)]
async fn lists_only_crew_who_marked_the_day_available(pool: PgPool) {
    let app = TestApp::new(pool).await;
    create_available_crew(&app, "Available").await;
    mark_days(&create_crew_at(&app, "Busy", 31.52).await, &[EVENT_DATE], "busy").await;
    mark_days(
        &create_crew_at(&app, "Unmarked", 31.52).await,
        &["2027-04-06"],
        "available",
    )
    .await;

    assert_eq!(search_free_names(&app).await, ["Available"]);
}

#[sqlx::test(migrations = false)]
async fn omits_crew_who_accept_a_booking_that_day(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let parties = Parties {
        studio: app.create_studio().await,
        crew: create_available_crew(&app, "Sana").await,
    };

    parties.create_booking().await;

    assert!(search_free_names(&app).await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn lists_crew_again_after_a_cancellation(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let parties = Parties {
        studio: app.create_studio().await,
        crew: create_available_crew(&app, "Sana").await,
    };
    let booking_path = parties.create_booking().await;

    parties
        .studio
        .post_json(
            &format!("{booking_path}/cancel"),
            json!({ "reason": "Postponed" }),
        )
        .await;

    assert_eq!(search_free_names(&app).await, ["Sana"]);
}

#[sqlx::test(migrations = false)]
async fn compares_own_bookings_with_the_local_day(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let late = create_available_crew(&app, "Works past midnight").await;
    add_booking(&late, build_event("2027-04-04", "20:00", "00:30")).await;
    let adjacent = create_available_crew(&app, "Free between midnights").await;
    add_booking(&adjacent, build_event("2027-04-04", "20:00", "00:00")).await;
    add_booking(&adjacent, build_event("2027-04-06", "00:00", "02:00")).await;

    assert_eq!(search_free_names(&app).await, ["Free between midnights"]);
}

#[sqlx::test(migrations = false)]
async fn follows_a_base_location_that_changes_after_marking(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let crew = create_crew_at(&app, "Sana", 32.50).await;
    mark_days(&crew, &[EVENT_DATE], "available").await;

    crew.put_json("/me/profile", build_profile("Sana", 31.53)).await;

    assert_eq!(search_free_names(&app).await, ["Sana"]);
}
