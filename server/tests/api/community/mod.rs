mod comments;
mod posts;

use serde_json::json;
use uuid::Uuid;

use crate::harness::ApiClient;

/// Returns the new post's path.
async fn create_post(author: &ApiClient, text: &str) -> String {
    let path = format!("/posts/{}", Uuid::now_v7());
    author
        .put_json(&path, json!({ "text": text, "photoIds": [] }))
        .await;
    path
}

async fn set_like(user: &ApiClient, post_path: &str, is_liked: bool) {
    user.put_json(&format!("{post_path}/like"), json!({ "isLiked": is_liked }))
        .await;
}

async fn count_items(user: &ApiClient, path: &str) -> usize {
    user.get_json(path).await["items"].as_array().unwrap().len()
}
