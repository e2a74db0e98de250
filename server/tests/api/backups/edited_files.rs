use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::file::{Backup, VERSION_1, restore_backup, upload_backup};
use crate::{
    harness::{ApiClient, ResponseExt, TestApp},
    sync::device::download_records,
};

/// Two studios with the records of the version 1 file, and their backups.
struct Fixture {
    studio: ApiClient,
    backup: Backup,
    other: ApiClient,
    other_backup: Backup,
}

impl Fixture {
    async fn new(pool: PgPool) -> Self {
        let app = TestApp::new(pool).await;
        let (studio, other) = (app.create_studio().await, app.create_studio().await);
        restore_backup(&studio, VERSION_1).await;
        restore_backup(&other, VERSION_1).await;
        Self {
            backup: Backup::download(&studio).await,
            other_backup: Backup::download(&other).await,
            studio,
            other,
        }
    }
}

#[sqlx::test(migrations = false)]
async fn cannot_set_a_badge_or_a_rating(pool: PgPool) {
    let Fixture {
        studio, mut backup, ..
    } = Fixture::new(pool).await;
    let expected = studio.get_json("/me").await;
    for (field, value) in [
        ("has_studio_badge", json!(true)),
        ("id_status", json!("verified")),
        ("crew_rating_count", json!(9)),
    ] {
        backup.header[field] = value.clone();
        backup.get_row("logo")[field] = value;
    }

    restore_backup(&studio, backup.to_bytes()).await;

    assert_eq!(studio.get_json("/me").await, expected);
}

#[sqlx::test(migrations = false)]
async fn cannot_take_over_another_users_ids(pool: PgPool) {
    let Fixture {
        studio,
        mut other_backup,
        ..
    } = Fixture::new(pool).await;
    other_backup.header["account_id"] = json!(studio.id);

    let response = upload_backup(&studio, other_backup.to_bytes()).await;

    response.assert_error_code("backup_inconsistent");
}

#[sqlx::test(migrations = false)]
async fn cannot_add_rows_to_another_users_records(pool: PgPool) {
    let mut fixture = Fixture::new(pool).await;

    for (record_type, field) in [
        ("ledger_entry", "client_id"),
        ("deliverable", "project_id"),
        ("named_crew", "event_id"),
        ("checklist_item", "checklist_id"),
    ] {
        let mut backup = fixture.backup.clone();
        backup.get_row(record_type)[field] = fixture.other_backup.get_row(record_type)[field].clone();
        upload_backup(&fixture.studio, backup.to_bytes())
            .await
            .assert_error_code("backup_inconsistent");
    }
}

#[sqlx::test(migrations = false)]
async fn drops_optional_references_to_another_users_records_and_media(pool: PgPool) {
    let Fixture {
        studio,
        mut backup,
        other,
        mut other_backup,
    } = Fixture::new(pool).await;
    other_backup.get_row("client")["linked_user_id"] = json!(other.id);
    let references = [
        ("gear", "photo_id"),
        ("agreement", "signature_id"),
        ("agreement", "quotation_id"),
        ("quotation", "project_id"),
        ("ledger_entry", "project_id"),
        ("checklist_item", "ticked_by"),
        ("client", "linked_user_id"),
    ];
    for (record_type, field) in references {
        backup.get_row(record_type)[field] = other_backup.get_row(record_type)[field].clone();
    }

    restore_backup(&studio, backup.to_bytes()).await;

    let mut restored = Backup::download(&studio).await;
    for (record_type, field) in references {
        assert_eq!(
            restored.get_row(record_type)[field],
            Value::Null,
            "{record_type}.{field}"
        );
    }
}

#[sqlx::test(migrations = false)]
async fn cannot_put_a_booking_in_another_users_calendar(pool: PgPool) {
    let Fixture {
        studio,
        mut backup,
        other,
        ..
    } = Fixture::new(pool).await;
    backup.get_row("booking")["crew_id"] = json!(other.id);
    backup.get_row("booking")["source"] = json!("hire");

    restore_backup(&studio, backup.to_bytes()).await;

    assert_eq!(download_records(&other, "booking").await.len(), 1);
}

#[sqlx::test(migrations = false)]
async fn cannot_choose_a_link_token(pool: PgPool) {
    let Fixture {
        studio, mut backup, ..
    } = Fixture::new(pool).await;
    backup.get_row("quotation")["public_token"] = json!(Uuid::new_v4());
    backup.get_row("quotation")["is_imported"] = json!(false);

    restore_backup(&studio, backup.to_bytes()).await;

    let quotation = download_records(&studio, "quotation").await.remove(0);
    assert_eq!(
        json!([quotation["isImported"], quotation["publicToken"]]),
        json!([true, null])
    );
}
