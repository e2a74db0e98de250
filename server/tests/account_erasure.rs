//! Deletes a demo user, who has data in every feature, and searches every table and the media store.
//! The tables come from the catalogue, so a new one is covered. This is its own binary because the
//! demo seed needs the dev entry's module layout.

#[allow(dead_code, reason = "the dev entry uses the rest of this module")]
#[path = "../dev/seed/mod.rs"]
mod seed;
#[path = "../dev/support/mod.rs"]
mod support;

use std::{collections::BTreeSet, sync::Arc};

use chrono::TimeDelta;
use futures_util::TryStreamExt;
use lamha_server::{
    config::Settings,
    database::MIGRATOR,
    features::{self, deletion::service::delete_account},
    state::AppState,
};
use object_store::memory::InMemory;
use seed::{Demo, users};
use sqlx::{AssertSqlSafe, PgPool};
use support::fakes::Fakes;
use uuid::Uuid;

/// Tables that keep the id of the anonymised row.
const TABLES_WITH_ID: &[&str] = &[
    "bookings",
    "checklist_items",
    "listing_reviews",
    "messages",
    "notifications",
    "reports",
    "reviews",
    "staff_audit_log",
    "threads",
    "users",
];
/// Tables that keep the id for 90 days.
const RETENTION_TABLES: &[&str] = &[
    "agreements",
    "clients",
    "media",
    "quotations",
    "sync_changes",
    "sync_states",
];
/// Other users' Khata and documents, reports' copies, and the documents that clients accepted or signed.
const TABLES_WITH_NAME: &[&str] = &["agreements", "clients", "ledger_entries", "quotations", "reports"];

async fn seed_demo(pool: PgPool) -> Demo {
    MIGRATOR.run(&pool).await.unwrap();
    let fakes = Fakes::default();
    let settings = Settings {
        public_url: "https://lamha.test".parse().unwrap(),
        secret_key: "a key that only the account erasure tests use".to_owned(),
        trusted_proxy_count: 0,
        code_requests_per_address: 1_000,
    };
    let state = AppState::new(pool, settings, fakes.build_adapters(Arc::new(InMemory::new()))).unwrap();
    let demo = Demo::new(state, fakes);
    seed::seed_all_features(&demo).await;
    demo
}

async fn run_scheduled_tasks(state: &AppState) {
    for task in features::list_scheduled_tasks() {
        task.run(state.clone()).await.unwrap();
    }
}

/// Asserts that no row outside `allowed_tables` contains any of `values`.
async fn assert_absent(pool: &PgPool, values: &[String], allowed_tables: &[&str]) {
    let tables: Vec<String> =
        sqlx::query_scalar("SELECT tablename::text FROM pg_tables WHERE schemaname = 'public'")
            .fetch_all(pool)
            .await
            .unwrap();
    let mut matches: Vec<String> = Vec::new();
    for table in tables
        .iter()
        .filter(|table| !allowed_tables.contains(&table.as_str()))
    {
        let sql = format!(
            "SELECT '{table}: ' || to_json(record) FROM {table} record
             WHERE EXISTS (SELECT FROM unnest($1::text[]) needle WHERE strpos(to_json(record)::text, needle) > 0)"
        );
        let rows: Vec<String> = sqlx::query_scalar(AssertSqlSafe(sql))
            .bind(values)
            .fetch_all(pool)
            .await
            .unwrap();
        matches.extend(rows);
    }
    assert!(
        matches.is_empty(),
        "rows with any of {values:?}:\n{}",
        matches.join("\n")
    );
}

/// Omits values that several demo users share, such as a sample IBAN.
async fn list_personal_values(pool: &PgPool, user_id: Uuid) -> Vec<String> {
    let query = sqlx::query_scalar(
        "SELECT value FROM users,
                unnest(ARRAY[name, phone, email, bio, upi_id, iban, wallet_number, tax_number]) value
         WHERE id = $1 AND value <> ''
           AND NOT EXISTS (SELECT FROM users other WHERE other.id <> $1 AND strpos(to_json(other)::text, value) > 0)",
    );
    query.bind(user_id).fetch_all(pool).await.unwrap()
}

async fn list_media_ids(pool: &PgPool, user_id: Uuid) -> BTreeSet<String> {
    let query = sqlx::query_scalar::<_, String>("SELECT id::text FROM media WHERE owner_id = $1");
    query
        .bind(user_id)
        .fetch_all(pool)
        .await
        .unwrap()
        .into_iter()
        .collect()
}

async fn check_erasure(demo: &Demo, user_id: Uuid) {
    let state = &demo.state;
    let personal_values = list_personal_values(&state.pool, user_id).await;
    let media_ids = list_media_ids(&state.pool, user_id).await;
    let ids = [user_id.to_string()];

    delete_account(state, user_id).await.unwrap();

    assert_absent(&state.pool, &personal_values, TABLES_WITH_NAME).await;
    assert_absent(&state.pool, &ids, &[TABLES_WITH_ID, RETENTION_TABLES].concat()).await;

    demo.fakes.clock.set(state.now() + TimeDelta::days(90));
    // The second run removes the files that the first one queued.
    run_scheduled_tasks(state).await;
    run_scheduled_tasks(state).await;

    assert_absent(&state.pool, &ids, TABLES_WITH_ID).await;
    let files: Vec<_> = state.adapters.media_store.list(None).try_collect().await.unwrap();
    for file in files {
        assert!(
            !media_ids.contains(file.location.filename().unwrap()),
            "{} remains",
            file.location
        );
    }
}

#[sqlx::test(migrations = false)]
async fn erases_a_studio(pool: PgPool) {
    check_erasure(&seed_demo(pool).await, users::LAHORE_STUDIO.get_id()).await;
}

#[sqlx::test(migrations = false)]
async fn erases_a_freelancer(pool: PgPool) {
    check_erasure(&seed_demo(pool).await, users::LAHORE_FREELANCER.get_id()).await;
}

#[sqlx::test(migrations = false)]
async fn erases_a_client(pool: PgPool) {
    let demo = seed_demo(pool).await;
    let query = sqlx::query_scalar("SELECT client_user_id FROM bookings WHERE client_user_id IS NOT NULL");
    let client_id = query.fetch_one(&demo.state.pool).await.unwrap();

    check_erasure(&demo, client_id).await;
}
