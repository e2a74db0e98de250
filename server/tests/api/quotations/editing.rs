use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::fixture::{Fixture, build_items};
use crate::sync::device::{Device, build_client_upsert, create_client};

#[sqlx::test(migrations = false)]
async fn never_reuses_the_number_of_a_deleted_quotation(pool: PgPool) {
    let mut fixture = Fixture::with_draft(pool, json!({})).await;
    fixture.delete().await;
    fixture.id = Uuid::new_v4();

    fixture.save(json!({})).await;

    assert_eq!(fixture.get_record().await["number"], 2);
}

#[sqlx::test(migrations = false)]
async fn numbers_each_owners_quotations_separately(pool: PgPool) {
    let mut fixture = Fixture::with_draft(pool, json!({})).await;
    fixture.studio = fixture.app.create_freelancer().await;
    fixture.client_id = create_client(&fixture.studio, "Zara Sheikh").await;
    fixture.id = Uuid::new_v4();

    fixture.save(json!({})).await;

    assert_eq!(fixture.get_record().await["number"], 1);
}

#[sqlx::test(migrations = false)]
async fn keeps_a_later_edit_over_an_earlier_one(pool: PgPool) {
    let fixture = Fixture::with_draft(pool, json!({ "title": "Later" })).await;
    let mut earlier_edit = fixture.build_edit(json!({ "title": "Earlier" }));
    earlier_edit["updatedAt"] = json!("2027-02-28T06:00:00Z");

    fixture.push(earlier_edit).await;

    assert_eq!(fixture.get_record().await["title"], "Later");
}

#[sqlx::test(migrations = false)]
async fn does_not_let_a_clock_a_year_ahead_win(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let mut first_edit = fixture.build_edit(json!({ "title": "Phone A" }));
    first_edit["updatedAt"] = json!("2028-03-01T06:00:00Z");
    fixture.push(first_edit).await;
    fixture.app.advance_time(TimeDelta::minutes(1));
    let mut second_edit = fixture.build_edit(json!({ "title": "Phone B" }));
    second_edit["updatedAt"] = json!("2027-03-01T06:01:00Z");

    fixture.push(second_edit).await;

    assert_eq!(fixture.get_record().await["title"], "Phone B");
}

#[sqlx::test(migrations = false)]
async fn applies_the_operations_around_a_rejected_quotation(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let operations = [
        build_client_upsert(Uuid::new_v4(), "Before"),
        fixture.build_edit(json!({ "items": [] })),
        build_client_upsert(Uuid::new_v4(), "After"),
    ];

    let response = Device::new(&fixture.studio).push(&operations).await;

    let statuses = [0, 1, 2].map(|index| &response["results"][index]["outcome"]["status"]);
    assert_eq!(statuses, ["applied", "rejected", "applied"]);
}

#[sqlx::test(migrations = false)]
async fn rejects_another_owners_client(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let client_id = create_client(&fixture.app.create_studio().await, "Zara Sheikh").await;

    let outcome = fixture
        .push(fixture.build_edit(json!({ "clientId": client_id })))
        .await;

    assert_eq!(outcome["rejection"]["code"], "client_not_found");
}

#[sqlx::test(migrations = false)]
async fn rejects_an_edit_of_another_owners_quotation(pool: PgPool) {
    let fixture = Fixture::with_draft(pool, json!({})).await;
    let other_studio = fixture.app.create_studio().await;
    let edit = fixture.build_edit(json!({ "clientId": create_client(&other_studio, "Zara Sheikh").await }));

    let outcome = Device::new(&other_studio).push_one(edit).await;

    assert_eq!(outcome["rejection"]["code"], "not_found");
}

#[sqlx::test(migrations = false)]
async fn drops_a_project_that_no_longer_exists(pool: PgPool) {
    let fixture = Fixture::with_draft(pool, json!({ "projectId": Uuid::new_v4() })).await;

    assert_eq!(fixture.get_record().await["projectId"], json!(null));
}

#[sqlx::test(migrations = false)]
async fn shows_an_edit_as_a_new_revision_at_the_same_link(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;

    fixture.save(json!({ "items": build_items(90_000) })).await;

    let page = fixture.open_page().await;
    page.assert_text_contains("Revision 2");
    page.assert_text_contains("Rs 90,000");
}

#[sqlx::test(migrations = false)]
async fn keeps_the_revision_when_only_the_language_changes(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;

    fixture.save(json!({ "language": "ur" })).await;

    assert_eq!(fixture.get_record().await["revision"], 1);
}

#[sqlx::test(migrations = false)]
async fn offers_a_declined_quotation_again_after_an_edit(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;
    fixture.answer("decline", 1, "Too high").await;

    fixture.save(json!({ "discount": 5_000 })).await;

    let record = fixture.get_record().await;
    assert_eq!(
        (&record["status"], &record["clientMessage"]),
        (&json!("sent"), &json!(null))
    );
}

#[sqlx::test(migrations = false)]
async fn offers_a_declined_quotation_again_unchanged(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;
    fixture.answer("decline", 1, "").await;

    fixture.save(json!({})).await;

    assert_eq!(fixture.get_record().await["status"], "sent");
}

#[sqlx::test(migrations = false)]
async fn rejects_a_new_client_for_a_sent_quotation(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;
    let client_id = create_client(&fixture.studio, "Zara Sheikh").await;

    let outcome = fixture
        .push(fixture.build_edit(json!({ "clientId": client_id })))
        .await;

    assert_eq!(outcome["rejection"]["code"], "quotation_client_locked");
}

#[sqlx::test(migrations = false)]
async fn turns_an_edit_after_acceptance_into_a_draft_copy(pool: PgPool) {
    let fixture = Fixture::with_accepted(pool, json!({})).await;

    fixture
        .push(fixture.build_edit(json!({ "items": build_items(90_000) })))
        .await;

    let (original, copies) = (fixture.get_record().await, fixture.list_draft_copies().await);
    assert_eq!(
        (&original["status"], &original["total"]),
        (&json!("accepted"), &json!(80_000))
    );
    assert_eq!(
        (&copies[0]["status"], &copies[0]["total"]),
        (&json!("draft"), &json!(90_000))
    );
    assert_eq!(fixture.list_notification_kinds().await[0], "quotations.copied");
}

#[sqlx::test(migrations = false)]
async fn keeps_several_late_edits_in_one_draft_copy(pool: PgPool) {
    let fixture = Fixture::with_accepted(pool, json!({})).await;

    for unit_price in [90_000, 95_000] {
        fixture
            .push(fixture.build_edit(json!({ "items": build_items(unit_price) })))
            .await;
    }

    let copies = fixture.list_draft_copies().await;
    assert_eq!((copies.len(), &copies[0]["total"]), (1, &json!(95_000)));
}

#[sqlx::test(migrations = false)]
async fn does_not_delete_an_accepted_quotation(pool: PgPool) {
    let fixture = Fixture::with_accepted(pool, json!({})).await;

    fixture.delete().await;

    assert_eq!(fixture.get_record().await["status"], "accepted");
}

#[sqlx::test(migrations = false)]
async fn rejects_an_edit_of_an_imported_copy(pool: PgPool) {
    let fixture = Fixture::with_draft(pool, json!({})).await;
    fixture
        .execute_sql(
            "UPDATE quotations SET is_imported = true, status = 'sent' WHERE id = $1",
            fixture.id,
        )
        .await;

    let outcome = fixture
        .push(fixture.build_edit(json!({ "title": "Changed" })))
        .await;

    assert_eq!(outcome["rejection"]["code"], "quotation_imported");
}
