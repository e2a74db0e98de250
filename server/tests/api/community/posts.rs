use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::{count_items, create_post, set_like};
use crate::harness::{ResponseExt, TestApp};

#[sqlx::test(migrations = false)]
async fn pages_the_feed_newest_first(pool: PgPool) {
    let author = TestApp::new(pool).await.create_studio().await;
    create_post(&author, "Older").await;
    create_post(&author, "Newer").await;

    let first_page = author.get_json("/posts?limit=1").await;
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = author.get_json(&format!("/posts?limit=1&cursor={cursor}")).await;

    assert_eq!(first_page["items"][0]["text"], "Newer");
    assert_eq!(second_page["items"][0]["text"], "Older");
}

#[sqlx::test(migrations = false)]
async fn a_post_needs_text_or_a_photo(pool: PgPool) {
    let author = TestApp::new(pool).await.create_studio().await;

    let response = author
        .put(&format!("/posts/{}", Uuid::new_v4()))
        .json(&json!({ "text": " ", "photoIds": [] }))
        .await;

    response.assert_field_error("text", "post_empty");
}

#[sqlx::test(migrations = false)]
async fn only_changed_text_marks_a_post_as_edited(pool: PgPool) {
    let author = TestApp::new(pool).await.create_studio().await;
    let path = create_post(&author, "Mehndi").await;

    for (text, is_edited) in [("Mehndi", false), ("Walima", true)] {
        author
            .put_json(&path, json!({ "text": text, "photoIds": [] }))
            .await;
        assert_eq!(author.get_json(&path).await["editedAt"].is_string(), is_edited);
    }
}

#[sqlx::test(migrations = false)]
async fn only_the_author_changes_a_post(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let path = create_post(&app.create_studio().await, "Mehndi").await;
    let reader = app.create_freelancer().await;

    reader
        .put(&path)
        .json(&json!({ "text": "Mine", "photoIds": [] }))
        .await
        .assert_error_code("not_content_author");
    reader.delete(&path).await.assert_error_code("not_content_author");
}

#[sqlx::test(migrations = false)]
async fn deletes_the_photos_with_the_post(pool: PgPool) {
    let author = TestApp::new(pool).await.create_studio().await;
    let photo_id = author.upload_image("post").await;
    let path = format!("/posts/{}", Uuid::new_v4());
    author
        .put_json(&path, json!({ "text": "", "photoIds": [photo_id] }))
        .await;

    author.delete(&path).await;

    author
        .get(&format!("/media/{photo_id}"))
        .await
        .assert_status_not_found();
}

#[sqlx::test(migrations = false)]
async fn counts_one_like_per_user(pool: PgPool) {
    let user = TestApp::new(pool).await.create_studio().await;
    let path = create_post(&user, "Mehndi").await;

    for (is_liked, expected_count) in [(false, 0), (true, 1), (true, 1), (false, 0), (true, 1)] {
        set_like(&user, &path, is_liked).await;
        user.get(&path)
            .await
            .assert_json_contains(&json!({ "isLiked": is_liked, "likeCount": expected_count }));
    }
}

#[sqlx::test(migrations = false)]
async fn liking_again_sends_no_second_notification(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (author, reader) = (app.create_studio().await, app.create_freelancer().await);
    let path = create_post(&author, "Mehndi").await;

    for is_liked in [true, false, true] {
        set_like(&reader, &path, is_liked).await;
    }

    assert_eq!(count_items(&author, "/notifications").await, 1);
}

#[sqlx::test(migrations = false)]
async fn hides_posts_from_a_blocked_user(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (author, reader) = (app.create_studio().await, app.create_freelancer().await);
    let path = create_post(&author, "Mehndi").await;

    app.block_user(author.id, reader.id).await;

    assert_eq!(count_items(&reader, "/posts").await, 0);
    let comment = json!({ "id": Uuid::new_v4(), "text": "Lovely" });
    reader
        .post(&format!("{path}/comments"))
        .json(&comment)
        .await
        .assert_status_not_found();
}
