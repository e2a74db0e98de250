use serde_json::json;
use sqlx::PgPool;

use crate::{chat::Chat, harness::ResponseExt};

#[sqlx::test(migrations = false)]
async fn lists_a_user_blocked_twice_once(pool: PgPool) {
    let Chat {
        studio, freelancer, ..
    } = Chat::new(pool).await;
    let path = format!("/me/blocks/{}", freelancer.id);

    studio.put(&path).await.assert_status_success();
    studio.put(&path).await.assert_status_success();

    let page = studio.get_json("/me/blocks").await;
    assert_eq!(page["items"].as_array().unwrap().len(), 1);
    assert_eq!(page["items"][0]["user"]["name"], "Hamza Qureshi");
}

#[sqlx::test(migrations = false)]
async fn unblocking_reopens_the_thread(pool: PgPool) {
    let Chat {
        app,
        studio,
        freelancer,
        thread_id,
    } = Chat::new(pool).await;
    app.block_user(studio.id, freelancer.id).await;

    studio
        .delete(&format!("/me/blocks/{}", freelancer.id))
        .await
        .assert_status_success();

    assert_eq!(
        freelancer.get_json(&format!("/threads/{thread_id}")).await["status"],
        "open"
    );
}

#[sqlx::test(migrations = false)]
async fn the_blocked_user_cannot_remove_the_block(pool: PgPool) {
    let Chat {
        app,
        studio,
        freelancer,
        thread_id,
    } = Chat::new(pool).await;
    app.block_user(studio.id, freelancer.id).await;

    freelancer
        .delete(&format!("/me/blocks/{}", studio.id))
        .await
        .assert_status_success();

    assert_eq!(
        freelancer.get_json(&format!("/threads/{thread_id}")).await["status"],
        "closed"
    );
}

#[sqlx::test(migrations = false)]
async fn does_not_list_the_users_who_blocked_the_caller(pool: PgPool) {
    let Chat {
        app,
        studio,
        freelancer,
        ..
    } = Chat::new(pool).await;
    app.block_user(studio.id, freelancer.id).await;

    assert_eq!(freelancer.get_json("/me/blocks").await["items"], json!([]));
}

#[sqlx::test(migrations = false)]
async fn refuses_to_block_oneself(pool: PgPool) {
    let Chat { studio, .. } = Chat::new(pool).await;

    studio
        .put(&format!("/me/blocks/{}", studio.id))
        .await
        .assert_error_code("not_found");
}
