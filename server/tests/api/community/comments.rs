use lamha_server::features::community::service::delete_user_content;
use serde_json::json;
use sqlx::PgPool;

use super::{count_items, create_post, set_like};
use crate::harness::{ApiClient, ResponseExt, TestApp};

const COMMENT_ID: &str = "00000000-0000-0000-0000-000000000001";
const COMMENT_PATH: &str = "/comments/00000000-0000-0000-0000-000000000001";

async fn send_comment(user: &ApiClient, post_path: &str) {
    user.post_json(
        &format!("{post_path}/comments"),
        json!({ "id": COMMENT_ID, "text": "Lovely" }),
    )
    .await;
}

/// Returns the post's author, the commenter and the post's path.
async fn create_commented_post(app: &TestApp) -> (ApiClient, ApiClient, String) {
    let (author, commenter) = (app.create_studio().await, app.create_freelancer().await);
    let post_path = create_post(&author, "Mehndi").await;
    send_comment(&commenter, &post_path).await;
    (author, commenter, post_path)
}

#[sqlx::test(migrations = false)]
async fn a_resent_comment_counts_and_notifies_once(pool: PgPool) {
    let (author, commenter, post_path) = create_commented_post(&TestApp::new(pool).await).await;

    send_comment(&commenter, &post_path).await;

    assert_eq!(author.get_json(&post_path).await["commentCount"], 1);
    assert_eq!(count_items(&author, "/notifications").await, 1);
}

#[sqlx::test(migrations = false)]
async fn only_its_author_edits_a_comment(pool: PgPool) {
    let (author, commenter, post_path) = create_commented_post(&TestApp::new(pool).await).await;

    commenter
        .put_json(COMMENT_PATH, json!({ "text": "Lovely light" }))
        .await;
    author
        .put(COMMENT_PATH)
        .json(&json!({ "text": "Perfect" }))
        .await
        .assert_status_not_found();

    let comments = author.get_json(&format!("{post_path}/comments")).await;
    assert_eq!(comments["items"][0]["text"], "Lovely light");
}

#[sqlx::test(migrations = false)]
async fn the_posts_author_deletes_a_comment(pool: PgPool) {
    let (author, _, post_path) = create_commented_post(&TestApp::new(pool).await).await;

    author.delete(COMMENT_PATH).await.assert_status_success();

    assert_eq!(author.get_json(&post_path).await["commentCount"], 0);
}

#[sqlx::test(migrations = false)]
async fn a_third_user_cannot_delete_a_comment(pool: PgPool) {
    let app = TestApp::new(pool).await;
    create_commented_post(&app).await;

    let response = app.create_freelancer().await.delete(COMMENT_PATH).await;

    response.assert_error_code("not_content_author");
}

#[sqlx::test(migrations = false)]
async fn deleting_a_users_content_corrects_the_counts_of_other_posts(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (author, commenter, post_path) = create_commented_post(&app).await;
    set_like(&commenter, &post_path, true).await;

    delete_user_content(&mut app.pool.acquire().await.unwrap(), commenter.id)
        .await
        .unwrap();

    author
        .get(&post_path)
        .await
        .assert_json_contains(&json!({ "likeCount": 0, "commentCount": 0 }));
}
