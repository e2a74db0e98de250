use lamha_server::features::profiles::queries::find_visible_user;
use sqlx::PgPool;

use crate::harness::TestApp;

#[sqlx::test(migrations = false)]
async fn selects_a_user_summary(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let studio = app.create_studio().await;
    studio.upload_image("logo").await;

    let summary = find_visible_user(&app.pool, studio.id, studio.id)
        .await
        .unwrap()
        .unwrap();

    assert_eq!(summary.name, "Noor Films");
}
