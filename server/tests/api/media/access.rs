use chrono::TimeDelta;
use futures_util::StreamExt;
use lamha_server::features::media::{
    service::{attach_media, grant_read_access},
    types::MediaPurpose,
};
use sqlx::PgPool;

use crate::harness::{ResponseExt, TestApp};

#[sqlx::test(migrations = false)]
async fn anyone_reads_and_caches_a_public_image(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let media_id = app.create_studio().await.upload_image("portfolio").await;

    let response = app.server.get(&format!("/media/{media_id}")).await;

    response
        .assert_status_ok()
        .assert_header("cache-control", "public, max-age=31536000, immutable");
}

#[sqlx::test(migrations = false)]
async fn only_the_owner_reads_a_private_image(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (owner, stranger) = (app.create_studio().await, app.create_studio().await);
    let media_id = owner.upload_image("gear").await;

    for path in [
        format!("/media/{media_id}"),
        format!("/media/{media_id}/thumbnail"),
    ] {
        owner.get(&path).await.assert_status_ok();
        stranger.get(&path).await.assert_error_code("not_found");
        app.server.get(&path).await.assert_error_code("not_found");
    }
}

#[sqlx::test(migrations = false)]
async fn granted_reader_reads_a_private_image(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (owner, reader) = (app.create_studio().await, app.create_freelancer().await);
    let media_id = owner.upload_image("chat").await;

    grant_read_access(&app.pool, media_id, &[reader.id])
        .await
        .unwrap();

    reader.get(&format!("/media/{media_id}")).await.assert_status_ok();
}

#[sqlx::test(migrations = false)]
async fn no_user_reads_a_verification_document(pool: PgPool) {
    let owner = TestApp::new(pool).await.create_studio().await;
    let media_id = owner.upload_image("verification").await;

    owner
        .get(&format!("/media/{media_id}"))
        .await
        .assert_error_code("not_found");
}

#[sqlx::test(migrations = false)]
async fn scheduler_deletes_the_files_of_an_unused_upload(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_studio().await.upload_image("gear").await;
    app.advance_time(TimeDelta::days(8));

    app.run_scheduled_tasks().await;

    assert_eq!(app.state.adapters.media_store.list(None).count().await, 0);
}

#[sqlx::test(migrations = false)]
async fn scheduler_keeps_an_attached_upload(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let owner = app.create_studio().await;
    let media_id = owner.upload_image("gear").await;
    attach_media(&app.pool, owner.id, MediaPurpose::Gear, &[media_id], "photoId")
        .await
        .unwrap();
    app.advance_time(TimeDelta::days(8));

    app.run_scheduled_tasks().await;

    owner.get(&format!("/media/{media_id}")).await.assert_status_ok();
}
