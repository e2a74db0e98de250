use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::{
    chat::{Chat, send_message},
    harness::ResponseExt,
    jobs::PostedJob,
};

fn build_report(target_type: &str, target_id: Uuid) -> Value {
    json!({ "targetType": target_type, "targetId": target_id, "reason": "scam", "details": "" })
}

async fn list_copied_texts(chat: &Chat) -> Vec<String> {
    sqlx::query_scalar("SELECT copied_text FROM reports")
        .fetch_all(&chat.app.pool)
        .await
        .unwrap()
}

/// Returns a chat in which the studio has reported the freelancer, whose account was then deleted.
async fn report_deleted_author(pool: PgPool) -> Chat {
    let chat = Chat::new(pool).await;
    chat.studio
        .post_json("/reports", build_report("profile", chat.freelancer.id))
        .await;
    let query = sqlx::query("UPDATE users SET name = '', deleted_at = $2 WHERE id = $1");
    query
        .bind(chat.freelancer.id)
        .bind(chat.app.state.now())
        .execute(&chat.app.pool)
        .await
        .unwrap();
    chat
}

#[sqlx::test(migrations = false)]
async fn stores_one_copy_of_a_message_reported_twice(pool: PgPool) {
    let chat = Chat::new(pool).await;
    let report = build_report("message", chat.send_text(&chat.freelancer, "Send the OTP").await);

    chat.studio.post_json("/reports", report.clone()).await;
    chat.studio.post_json("/reports", report).await;

    assert_eq!(list_copied_texts(&chat).await, ["Send the OTP"]);
}

#[sqlx::test(migrations = false)]
async fn keeps_a_copy_of_a_deleted_photo(pool: PgPool) {
    let chat = Chat::new(pool).await;
    let photo_id = chat.freelancer.upload_image("chat").await;
    let message_id = send_message(&chat.app, &chat.freelancer, chat.thread_id, "", Some(photo_id)).await;
    chat.studio
        .post_json("/reports", build_report("message", message_id))
        .await;

    sqlx::query("DELETE FROM media")
        .execute(&chat.app.pool)
        .await
        .unwrap();

    let query = sqlx::query_scalar("SELECT jpeg FROM report_images");
    let jpeg: Vec<u8> = query.fetch_one(&chat.app.pool).await.unwrap();
    assert!(image::load_from_memory(&jpeg).is_ok());
}

#[sqlx::test(migrations = false)]
async fn refuses_a_message_of_another_users_thread(pool: PgPool) {
    let chat = Chat::new(pool).await;
    let report = build_report("message", chat.send_text(&chat.freelancer, "Salam").await);

    chat.app
        .create_studio()
        .await
        .post("/reports")
        .json(&report)
        .await
        .assert_error_code("not_found");
}

#[sqlx::test(migrations = false)]
async fn refuses_a_missing_target_of_every_type(pool: PgPool) {
    let chat = Chat::new(pool).await;

    for target_type in [
        "profile",
        "message",
        "job",
        "listing",
        "post",
        "comment",
        "review",
        "listing_review",
    ] {
        let report = build_report(target_type, Uuid::new_v4());
        chat.studio
            .post("/reports")
            .json(&report)
            .await
            .assert_error_code("not_found");
    }
}

#[sqlx::test(migrations = false)]
async fn refuses_the_reporters_own_content(pool: PgPool) {
    let chat = Chat::new(pool).await;

    let report = build_report("profile", chat.studio.id);

    chat.studio
        .post("/reports")
        .json(&report)
        .await
        .assert_error_code("own_content");
}

#[sqlx::test(migrations = false)]
async fn requires_details_for_the_reason_other(pool: PgPool) {
    let chat = Chat::new(pool).await;
    let mut report = build_report("profile", chat.freelancer.id);
    report["reason"] = json!("other");

    chat.studio
        .post("/reports")
        .json(&report)
        .await
        .assert_field_error("details", "required");
}

#[sqlx::test(migrations = false)]
async fn blocks_the_author_on_request(pool: PgPool) {
    let chat = Chat::new(pool).await;
    let mut report = build_report("profile", chat.freelancer.id);
    report["blocksAuthor"] = json!(true);

    chat.studio.post_json("/reports", report).await;

    assert_eq!(
        chat.studio.get_json("/me/blocks").await["items"][0]["user"]["id"],
        json!(chat.freelancer.id)
    );
}

#[sqlx::test(migrations = false)]
async fn keeps_the_copy_for_89_days_after_the_authors_deletion(pool: PgPool) {
    let chat = report_deleted_author(pool).await;

    chat.app.advance_time(TimeDelta::days(89));
    chat.app.run_scheduled_tasks().await;

    assert_eq!(list_copied_texts(&chat).await, ["Hamza Qureshi"]);
}

#[sqlx::test(migrations = false)]
async fn deletes_the_report_90_days_after_the_authors_deletion(pool: PgPool) {
    let chat = report_deleted_author(pool).await;

    chat.app.advance_time(TimeDelta::days(90));
    chat.app.run_scheduled_tasks().await;

    assert!(list_copied_texts(&chat).await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn copies_a_jobs_title_and_pay(pool: PgPool) {
    let chat = Chat::new(pool).await;
    let job_path = PostedJob::create(&chat.app).await.path;
    let job_id = job_path.trim_start_matches("/jobs/").parse().unwrap();

    chat.freelancer
        .post_json("/reports", build_report("job", job_id))
        .await;

    assert_eq!(list_copied_texts(&chat).await, ["Wedding in DHA\n18000 PKR"]);
}
