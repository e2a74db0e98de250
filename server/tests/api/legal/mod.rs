use sqlx::PgPool;

use crate::harness::TestApp;

#[sqlx::test(migrations = false)]
async fn translates_every_section(pool: PgPool) {
    let app = TestApp::new(pool).await;

    for path in ["/legal/terms", "/legal/privacy"] {
        let html = app.server.get(path).await.assert_status_ok().text();
        assert!(!html.contains(">legal."), "{path} shows a locale key");
    }
}

#[sqlx::test(migrations = false)]
async fn urdu_page_is_right_to_left(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.server
        .get("/legal/terms?lang=ur")
        .await
        .assert_text_contains(r#"<html lang="ur" dir="rtl">"#);
}

#[sqlx::test(migrations = false)]
async fn follows_the_language_of_the_browser(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app
        .server
        .get("/legal/terms")
        .add_header("accept-language", "pa, hi-IN;q=0.9, en;q=0.8")
        .await;

    response.assert_text_contains(r#"<html lang="hi""#);
}

#[sqlx::test(migrations = false)]
async fn serves_the_stylesheet_and_fonts(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.server
        .get("/static/base.css")
        .await
        .assert_header("content-type", "text/css; charset=utf-8");
    app.server
        .get("/static/nastaliq-400.woff2")
        .await
        .assert_header("content-type", "font/woff2");
}
