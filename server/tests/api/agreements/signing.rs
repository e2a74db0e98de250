use axum::http::StatusCode;
use chrono::TimeDelta;
use serde_json::json;
use sha2::{Digest, Sha256};
use sqlx::PgPool;

use super::fixture::Fixture;
use crate::harness::{
    ResponseExt,
    support::signature::{FULL_STROKE, draw_signature},
};

async fn delete_owner(fixture: &Fixture) {
    let query = sqlx::query("UPDATE users SET deleted_at = now(), name = '' WHERE id = $1");
    query
        .bind(fixture.studio.id)
        .execute(&fixture.app.pool)
        .await
        .unwrap();
}

#[sqlx::test(migrations = false)]
async fn stores_the_name_image_and_hash_on_signing(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let link = fixture.send().await;

    fixture
        .sign_by_link(&link, "Neha Khandelwal")
        .await
        .assert_status_see_other();

    let agreement = fixture.load().await;
    assert_eq!(agreement["signerName"], "Neha Khandelwal");
    assert_eq!(
        agreement["bodySha256"],
        hex::encode(Sha256::digest("The fee is 5,000."))
    );
    assert!(
        agreement["signature"]
            .as_str()
            .unwrap()
            .starts_with("data:image/png;base64,")
    );
}

#[sqlx::test(migrations = false)]
async fn notifies_the_owner_of_a_signature(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.sign_by_link(&fixture.send().await, "Neha").await;

    let notifications = fixture.studio.get_json("/notifications").await;

    assert_eq!(notifications["items"][0]["title"], "Neha signed the agreement");
}

#[sqlx::test(migrations = false)]
async fn shows_the_signature_time_in_the_owner_zone_apart_from_the_view(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let link = fixture.send().await;
    fixture.app.set_time("2027-03-09T06:00:00Z");
    fixture.open_page(&link).await;
    fixture.app.set_time("2027-03-10T19:00:00Z");

    fixture.sign_by_link(&link, "Neha").await;

    let history = fixture.load().await["history"].take();
    assert_eq!(
        history[2],
        json!({ "kind": "opened", "date": "2027-03-09", "time": "11:30 IST" })
    );
    assert_eq!(
        history[3],
        json!({ "kind": "signed", "date": "2027-03-11", "time": "00:30 IST" })
    );
    fixture
        .open_page(&link)
        .await
        .assert_text_contains(r#"11 March 2027 · <bdi dir="ltr">00:30 IST"#);
}

#[sqlx::test(migrations = false)]
async fn does_not_count_a_link_preview_as_opened(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let link = fixture.send().await;

    fixture
        .app
        .server
        .get(&link)
        .add_header("user-agent", "WhatsApp/2.24")
        .await;

    assert_eq!(fixture.load().await["history"].as_array().unwrap().len(), 2);
}

#[sqlx::test(migrations = false)]
async fn refuses_an_empty_signature_with_a_message(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let link = fixture.send().await;

    for signature in [String::new(), draw_signature(0), draw_signature(1)] {
        let response = fixture.submit_form(&link, "Neha", &signature).await;

        response.assert_status_unprocessable_entity();
        response.assert_text_contains("Draw your signature in the box.");
    }
}

#[sqlx::test(migrations = false)]
async fn refuses_a_signature_that_is_no_image(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let link = fixture.send().await;

    let response = fixture
        .submit_form(&link, "Neha", "data:image/png;base64,AAAA")
        .await;

    response.assert_status_unprocessable_entity();
}

#[sqlx::test(migrations = false)]
async fn keeps_the_drawing_when_the_name_is_missing(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let link = fixture.send().await;

    let response = fixture.sign_by_link(&link, " ").await;

    response.assert_text_contains(draw_signature(FULL_STROKE));
}

#[sqlx::test(migrations = false)]
async fn stores_one_of_two_concurrent_signatures(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let link = fixture.send().await;

    tokio::join!(
        fixture.sign_by_link(&link, "Neha"),
        fixture.sign_by_link(&link, "Aditya")
    );

    assert_eq!(fixture.load().await["history"].as_array().unwrap().len(), 3);
}

#[sqlx::test(migrations = false)]
async fn refuses_a_signature_on_a_revoked_link(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let link = fixture.send().await;
    fixture.revoke().await;
    fixture.send().await;

    fixture
        .sign_by_link(&link, "Neha")
        .await
        .assert_status(StatusCode::GONE);
}

#[sqlx::test(migrations = false)]
async fn serves_the_signature_image_only_through_a_live_link(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let link = fixture.send().await;
    fixture.sign_by_link(&link, "Neha").await;
    let image_path = format!("{link}/signature");
    fixture
        .open_page(&image_path)
        .await
        .assert_header("content-type", "image/png");

    fixture.revoke().await;

    fixture.open_page(&image_path).await.assert_status_not_found();
}

#[sqlx::test(migrations = false)]
async fn keeps_markup_as_text(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.save_fee("<script>alert(1)</script>").await;
    let link = fixture.send().await;
    fixture.sign_by_link(&link, "<b>Neha</b>").await;

    let html = fixture.open_page(&link).await.text();

    assert!(html.contains("alert(1)") && !html.contains("<script>alert") && !html.contains("<b>"));
}

#[sqlx::test(migrations = false)]
async fn keeps_a_signed_agreement_from_deletion(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.sign_by_link(&fixture.send().await, "Neha").await;

    fixture
        .studio
        .delete(&fixture.path)
        .await
        .assert_error_code("agreement_signed");
}

#[sqlx::test(migrations = false)]
async fn shows_the_signed_copy_of_a_deleted_owner(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let owner = fixture.studio.get_json("/me").await;
    let link = fixture.send().await;
    fixture.sign_by_link(&link, "Neha").await;

    delete_owner(&fixture).await;

    fixture
        .open_page(&link)
        .await
        .assert_text_contains(owner["name"].as_str().unwrap());
}

#[sqlx::test(migrations = false)]
async fn hides_the_unsigned_agreement_of_a_deleted_owner(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let link = fixture.send().await;

    delete_owner(&fixture).await;

    fixture.open_page(&link).await.assert_status_not_found();
}

#[sqlx::test(migrations = false)]
async fn signs_a_draft_in_person(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    fixture
        .sign_in_person(&fixture.load().await, FULL_STROKE)
        .await
        .assert_status_ok();

    assert_eq!(fixture.load().await["history"][1]["kind"], "signed_in_person");
}

#[sqlx::test(migrations = false)]
async fn refuses_an_empty_signature_in_person(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    fixture
        .sign_in_person(&fixture.load().await, 0)
        .await
        .assert_field_error("signature", "empty_signature");
}

#[sqlx::test(migrations = false)]
async fn refuses_to_sign_a_text_that_changed_after_it_was_read(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let viewed = fixture.load().await;
    fixture.app.advance_time(TimeDelta::seconds(1));
    fixture.save_fee("9,000").await;

    fixture
        .sign_in_person(&viewed, FULL_STROKE)
        .await
        .assert_error_code("agreement_changed");
}
