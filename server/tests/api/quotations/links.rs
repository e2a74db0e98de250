use axum::http::StatusCode;
use serde_json::json;
use sqlx::PgPool;

use super::fixture::{BROWSER, Fixture};
use crate::harness::ResponseExt;

#[sqlx::test(migrations = false)]
async fn returns_the_same_link_when_sent_again(pool: PgPool) {
    let mut fixture = Fixture::with_sent(pool, json!({})).await;
    let first_path = fixture.path.clone();

    fixture.send().await;

    assert_eq!(fixture.path, first_path);
}

#[sqlx::test(migrations = false)]
async fn refuses_to_send_a_draft_whose_validity_has_passed(pool: PgPool) {
    let fixture = Fixture::with_draft(pool, json!({ "validUntil": "2027-02-28" })).await;

    let response = fixture.studio.post(&fixture.build_route("link")).await;

    response.assert_error_code("quotation_expired");
}

#[sqlx::test(migrations = false)]
async fn gives_an_imported_copy_no_link(pool: PgPool) {
    let fixture = Fixture::with_draft(pool, json!({})).await;
    fixture
        .execute_sql(
            "UPDATE quotations SET is_imported = true WHERE id = $1",
            fixture.id,
        )
        .await;

    let response = fixture.studio.post(&fixture.build_route("link")).await;

    response.assert_error_code("quotation_imported");
}

#[sqlx::test(migrations = false)]
async fn hides_the_link_from_another_user(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;

    let response = fixture
        .app
        .create_studio()
        .await
        .post(&fixture.build_route("link"))
        .await;

    response.assert_error_code("not_found");
}

#[sqlx::test(migrations = false)]
async fn says_that_a_revoked_link_was_withdrawn(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;

    fixture
        .studio
        .delete(&fixture.build_route("link"))
        .await
        .assert_status_success();

    let page = fixture.open_page().await;
    page.assert_status(StatusCode::GONE);
    page.assert_text_contains("This link was withdrawn");
}

#[sqlx::test(migrations = false)]
async fn refuses_an_answer_through_a_replaced_link(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;
    fixture.studio.delete(&fixture.build_route("link")).await;
    fixture
        .studio
        .post_json(&fixture.build_route("link"), json!({}))
        .await;

    fixture.accept(1).await.assert_status(StatusCode::GONE);
}

#[sqlx::test(migrations = false)]
async fn revokes_the_link_of_a_deleted_quotation(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;

    fixture.delete().await;

    fixture.open_page().await.assert_status(StatusCode::GONE);
}

#[sqlx::test(migrations = false)]
async fn answers_an_unknown_token_in_the_visitors_language(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    let page = fixture
        .app
        .server
        .get("/q/unknown")
        .add_header("accept-language", "hi-IN")
        .await;

    page.assert_status_not_found();
    page.assert_text_contains("यह लिंक नहीं मिला");
}

#[sqlx::test(migrations = false)]
async fn closes_the_links_of_a_suspended_owner(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;

    fixture.app.suspend_user(fixture.studio.id).await;

    fixture.open_page().await.assert_status_not_found();
}

#[sqlx::test(migrations = false)]
async fn keeps_an_accepted_quotation_readable_after_the_owners_deletion(pool: PgPool) {
    let fixture = Fixture::with_accepted(pool, json!({})).await;

    fixture
        .execute_sql(
            "UPDATE users SET name = '', deleted_at = now() WHERE id = $1",
            fixture.studio.id,
        )
        .await;

    fixture.open_page().await.assert_text_contains("Noor Films");
}

#[sqlx::test(migrations = false)]
async fn records_when_the_client_first_opens_the_link(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;

    fixture.open_page().await;
    fixture.app.set_time("2027-03-02T06:00:00Z");
    fixture.open_page().await;

    assert_eq!(fixture.get_record().await["openedAt"], "2027-03-01T06:00:00Z");
}

#[sqlx::test(migrations = false)]
async fn does_not_count_a_link_preview_as_opened(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;

    fixture
        .app
        .server
        .get(&fixture.path)
        .add_header("user-agent", "WhatsApp/2.24.20.89 A")
        .await
        .assert_status_ok();

    assert_eq!(fixture.get_record().await["openedAt"], json!(null));
}

#[sqlx::test(migrations = false)]
async fn does_not_count_the_owners_preview_as_opened(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;

    let request = fixture
        .app
        .server
        .get(&fixture.path)
        .add_query_param("preview", 1);
    request.add_header("user-agent", BROWSER).await.assert_status_ok();

    assert_eq!(fixture.get_record().await["openedAt"], json!(null));
}

#[sqlx::test(migrations = false)]
async fn sets_a_reminder_on_the_last_valid_day(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;

    let reminders = fixture.list_records("reminder").await;

    assert_eq!(
        (&reminders[0]["sourceDate"], &reminders[0]["text"]),
        (&json!("2027-03-10"), &json!("Q-0001 · Omar Siddiqui"))
    );
}

#[sqlx::test(migrations = false)]
async fn removes_the_reminder_after_an_answer(pool: PgPool) {
    let fixture = Fixture::with_accepted(pool, json!({})).await;

    assert!(fixture.list_records("reminder").await.is_empty());
}
