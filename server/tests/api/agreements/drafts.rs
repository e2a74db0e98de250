use axum::http::StatusCode;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::fixture::Fixture;
use crate::harness::ResponseExt;

#[sqlx::test(migrations = false)]
async fn fills_the_placeholders(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    assert_eq!(fixture.load().await["body"], "The fee is 5,000.");
}

#[sqlx::test(migrations = false)]
async fn refuses_to_send_with_an_unfilled_placeholder(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.save_fee(" ").await.assert_status_ok();

    let response = fixture.studio.post(&format!("{}/link", fixture.path)).await;

    response.assert_error_code("unfilled_placeholders");
}

#[sqlx::test(migrations = false)]
async fn refuses_a_filled_body_over_the_limit(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    fixture
        .save_fee(&"9".repeat(50_000))
        .await
        .assert_error_code("agreement_too_long");
}

#[sqlx::test(migrations = false)]
async fn freezes_the_body_on_sending(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.send().await;

    fixture
        .save_fee("9,000")
        .await
        .assert_error_code("agreement_frozen");
}

#[sqlx::test(migrations = false)]
async fn keeps_the_link_on_a_second_send(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    assert_eq!(fixture.send().await, fixture.send().await);
}

#[sqlx::test(migrations = false)]
async fn allows_editing_after_revocation(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.send().await;
    fixture.revoke().await;

    fixture.save_fee("9,000").await.assert_status_ok();
}

#[sqlx::test(migrations = false)]
async fn revokes_the_link_of_a_deleted_agreement(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let link = fixture.send().await;

    fixture.studio.delete(&fixture.path).await.assert_status_success();

    fixture.open_page(&link).await.assert_status(StatusCode::GONE);
}

#[sqlx::test(migrations = false)]
async fn hides_an_agreement_from_other_users(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let stranger = fixture.app.create_studio().await;

    stranger.get(&fixture.path).await.assert_status_not_found();
    stranger
        .put(&fixture.path)
        .json(&fixture.build_input("1"))
        .await
        .assert_status_not_found();
}

#[sqlx::test(migrations = false)]
async fn refuses_the_client_of_another_user(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let stranger = fixture.app.create_studio().await;

    let response = stranger
        .put(&format!("/agreements/{}", Uuid::new_v4()))
        .json(&fixture.build_input("1"))
        .await;

    response.assert_field_error("clientId", "unknown_agreement_party");
}

#[sqlx::test(migrations = false)]
async fn gives_an_imported_copy_no_link(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    sqlx::query("UPDATE agreements SET is_imported = true")
        .execute(&fixture.app.pool)
        .await
        .unwrap();

    let response = fixture.studio.post(&format!("{}/link", fixture.path)).await;

    response.assert_error_code("agreement_imported");
}

#[sqlx::test(migrations = false)]
async fn filters_the_list_by_status(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    assert_eq!(
        fixture.studio.get_json("/agreements?status=draft").await["items"][0]["clientName"],
        "Neha"
    );
    assert_eq!(
        fixture.studio.get_json("/agreements?status=signed").await["items"],
        json!([])
    );
}

#[sqlx::test(migrations = false)]
async fn lists_a_template_only_for_its_owner(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let template = json!({ "language": "en", "title": "Pre-wedding", "body": "At {{venue}}." });

    let saved = fixture
        .studio
        .put_json(&format!("/agreement-templates/{}", Uuid::new_v4()), template)
        .await;

    assert_eq!(
        fixture.studio.get_json("/agreement-templates").await,
        json!([saved])
    );
    assert_eq!(
        fixture
            .app
            .create_studio()
            .await
            .get_json("/agreement-templates")
            .await,
        json!([])
    );
}
