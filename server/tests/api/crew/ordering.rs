//! A seeded property test: paging through any search gives the brute-force great-circle order.

use lamha_server::domain::CrewRole;
use proptest::{
    collection, option, prelude::*, sample::select, strategy::ValueTree, test_runner::TestRunner,
};
use sqlx::PgPool;
use uuid::Uuid;

use crate::harness::{ApiClient, TestApp, get_id};

const CREW_COUNT: usize = 150;
const SEARCH_COUNT: usize = 40;
const EARTH_RADIUS_M: f64 = 6_371_008.8;
const FREE_DATE: &str = "2027-04-05";
const ROLES: [CrewRole; 2] = [CrewRole::Photographer, CrewRole::DroneOperator];

/// Latitude and longitude.
type Location = (f64, f64);

#[derive(Debug)]
struct Member {
    id: Uuid,
    location: Location,
    role: CrewRole,
    is_available: bool,
}

#[derive(Debug)]
struct Search {
    origin: Location,
    radius_km: Option<i64>,
    role: Option<CrewRole>,
    is_free_only: bool,
    page_size: usize,
}

/// Stored cells around Lahore. Most are close together, so that shared and mirrored cells tie.
fn generate_location() -> impl Strategy<Value = Location> {
    let offsets = prop_oneof![Just((0, 0)), (-2..=2, -2..=2), (-60..=60, -60..=60)];
    offsets.prop_map(|(north, east): (i32, i32)| {
        (f64::from(3156 + north) / 100.0, f64::from(7435 + east) / 100.0)
    })
}

fn generate_member() -> impl Strategy<Value = Member> {
    (
        any::<u128>(),
        generate_location(),
        select(&ROLES[..]),
        any::<bool>(),
    )
        .prop_map(|(id, location, role, is_available)| Member {
            id: Uuid::from_u128(id),
            location,
            role,
            is_available,
        })
}

fn generate_search() -> impl Strategy<Value = Search> {
    let radius_km = option::weighted(0.75, select(vec![5, 10, 25, 50]));
    (
        generate_location(),
        radius_km,
        option::of(select(&ROLES[..])),
        any::<bool>(),
        3..30_usize,
    )
        .prop_map(|(origin, radius_km, role, is_free_only, page_size)| Search {
            origin,
            radius_km,
            role,
            is_free_only,
            page_size,
        })
}

/// Uses the chord between unit vectors, not the haversine formula of the code under test.
fn compute_distance_m(start: Location, end: Location) -> i64 {
    let to_vector = |(lat, lng): Location| {
        let (lat, lng) = (lat.to_radians(), lng.to_radians());
        [lat.cos() * lng.cos(), lat.cos() * lng.sin(), lat.sin()]
    };
    let squares = to_vector(start)
        .into_iter()
        .zip(to_vector(end))
        .map(|(first, second)| (first - second).powi(2));
    (2.0 * EARTH_RADIUS_M * (squares.sum::<f64>().sqrt() / 2.0).asin()).round() as i64
}

fn list_expected_ids(crew: &[Member], search: &Search) -> Vec<Uuid> {
    let mut matches: Vec<(i64, Uuid)> = crew
        .iter()
        .filter(|member| search.role.is_none_or(|role| role == member.role))
        .filter(|member| member.is_available || !search.is_free_only)
        .map(|member| (compute_distance_m(search.origin, member.location), member.id))
        .filter(|&(distance_m, _)| {
            search
                .radius_km
                .is_none_or(|radius_km| distance_m <= radius_km * 1000)
        })
        .collect();
    matches.sort();
    matches.into_iter().map(|(_, id)| id).collect()
}

async fn list_paged_ids(searcher: &ApiClient, search: &Search) -> Vec<Uuid> {
    let (lat, lng) = search.origin;
    let mut path = format!(
        "/crew?cityId=pk-lahore&lat={lat}&lng={lng}&limit={}",
        search.page_size
    );
    path.extend(search.radius_km.map(|radius_km| format!("&radiusKm={radius_km}")));
    path.extend(search.role.map(|role| format!("&role={}", role.as_str())));
    path.extend(search.is_free_only.then(|| format!("&freeOn={FREE_DATE}")));

    let (mut ids, mut cursor) = (Vec::new(), Some(String::new()));
    while let Some(current_cursor) = cursor {
        let page = searcher
            .get_json(&format!("{path}&cursor={current_cursor}"))
            .await;
        ids.extend(
            page["items"]
                .as_array()
                .unwrap()
                .iter()
                .map(|item| get_id(&item["user"])),
        );
        assert!(ids.len() <= CREW_COUNT, "paging repeats rows for {search:?}");
        cursor = page["nextCursor"].as_str().map(str::to_owned);
    }
    ids
}

async fn insert_member(pool: &PgPool, member: &Member) {
    sqlx::query(
        "WITH member AS (
             INSERT INTO users (id, role, role_mask, city_id, lat, lng)
             VALUES ($1, 'freelancer', $2, 'pk-lahore', $3, $4) RETURNING *)
         INSERT INTO availability (user_id, day, is_available, role_mask, city_id, lat, lng)
         SELECT id, $5::date, $6, role_mask, city_id, lat, lng FROM member",
    )
    .bind(member.id)
    .bind(member.role.to_mask())
    .bind(member.location.0)
    .bind(member.location.1)
    .bind(FREE_DATE)
    .bind(member.is_available)
    .execute(pool)
    .await
    .unwrap();
}

#[sqlx::test(migrations = false)]
async fn pages_equal_brute_force_order(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let searcher = app.create_studio().await;
    let strategy = (
        collection::vec(generate_member(), CREW_COUNT),
        collection::vec(generate_search(), SEARCH_COUNT),
    );
    let (crew, searches) = strategy
        .new_tree(&mut TestRunner::deterministic())
        .unwrap()
        .current();
    for member in &crew {
        insert_member(&app.pool, member).await;
    }

    for search in &searches {
        assert_eq!(
            list_paged_ids(&searcher, search).await,
            list_expected_ids(&crew, search),
            "{search:?}"
        );
    }
}
