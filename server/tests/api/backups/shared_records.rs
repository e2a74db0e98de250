use serde_json::json;
use sqlx::PgPool;

use super::file::{Backup, VERSION_1, download_bytes, list_client_names, restore_backup};
use crate::{agreements, projects::wedding::Wedding, quotations, sync::device::download_records};

#[sqlx::test(migrations = false)]
async fn keeps_a_crew_booking_with_its_project_and_shot_list(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    let bytes = download_bytes(&wedding.studio).await;
    let crew = wedding.create_booked_crew().await;
    let expected = Backup::download(&wedding.studio).await.records;

    for bytes in [bytes, VERSION_1.into()] {
        restore_backup(&wedding.studio, bytes).await;

        let records = Backup::download(&wedding.studio).await.records;
        assert!(expected.iter().all(|record| records.contains(record)));
        assert_eq!(download_records(&crew, "callSheet").await.len(), 1);
    }
}

#[sqlx::test(migrations = false)]
async fn keeps_a_quotation_that_was_sent_after_the_backup(pool: PgPool) {
    let mut fixture = quotations::fixture::Fixture::with_draft(pool, json!({})).await;
    let bytes = download_bytes(&fixture.studio).await;
    fixture.send().await;
    let expected = download_records(&fixture.studio, "quotation").await;

    restore_backup(&fixture.studio, bytes).await;

    assert_eq!(download_records(&fixture.studio, "quotation").await, expected);
}

#[sqlx::test(migrations = false)]
async fn keeps_a_signed_agreement_and_its_client(pool: PgPool) {
    let fixture = agreements::fixture::Fixture::new(pool).await;
    fixture.sign_by_link(&fixture.send().await, "Neha").await;
    let expected = fixture.load().await;

    restore_backup(&fixture.studio, VERSION_1).await;

    assert_eq!(expected["status"], "signed");
    assert_eq!(fixture.load().await, expected);
    assert!(
        list_client_names(&fixture.studio)
            .await
            .contains(&"Neha".to_owned())
    );
}

#[sqlx::test(migrations = false)]
async fn leaves_link_tokens_out_of_the_file(pool: PgPool) {
    let fixture = agreements::fixture::Fixture::new(pool).await;
    let link = fixture.send().await;

    let text = String::from_utf8(Backup::download(&fixture.studio).await.to_bytes()).unwrap();

    assert!(!text.contains(link.trim_start_matches("/a/")));
}
