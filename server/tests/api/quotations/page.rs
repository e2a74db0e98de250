use serde_json::json;
use sqlx::PgPool;

use super::fixture::Fixture;

const MARKUP: &str = "\"><script>alert(1)</script>";
const IBAN: &str = "PK36SCBL0000001123456702";
const MAX_COMPRESSED_BYTES: usize = 30_000;

#[sqlx::test(migrations = false)]
async fn keeps_markup_in_every_field_as_text(pool: PgPool) {
    let offer = json!({
        "title": MARKUP, "terms": MARKUP, "taxLabel": MARKUP, "taxBasisPoints": 100,
        "items": [{ "description": MARKUP, "details": MARKUP, "qty": 1, "unitPrice": 500 }],
        "events": [{ "name": MARKUP, "date": "2027-04-01", "venue": MARKUP }],
    });
    let fixture = Fixture::with_sent(pool, offer).await;
    fixture
        .studio
        .put_json(
            "/me/profile",
            json!({ "role": "studio", "name": MARKUP, "cityId": "pk-karachi" }),
        )
        .await;
    fixture.answer("accept", 1, MARKUP).await;

    let page = fixture.open_page().await.text();

    assert!(
        page.contains("alert(1)") && !page.contains("<script>alert"),
        "{page}"
    );
}

#[sqlx::test(migrations = false)]
async fn keeps_the_price_out_of_the_link_preview(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;

    let page = fixture.open_page().await.text();

    let (head, _body) = page.split_once("</head>").unwrap();
    assert!(head.contains("og:title") && !head.contains("80,000"), "{head}");
}

#[sqlx::test(migrations = false)]
async fn is_neither_indexed_nor_leaked_as_a_referrer(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;

    let page = fixture.open_page().await;

    page.assert_header("referrer-policy", "no-referrer");
    page.assert_text_contains(r#"<meta name="robots" content="noindex">"#);
}

#[sqlx::test(migrations = false)]
async fn opens_in_the_quotations_language(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({ "language": "ur" })).await;

    fixture
        .open_page()
        .await
        .assert_text_contains(r#"<html lang="ur" dir="rtl">"#);
}

#[sqlx::test(migrations = false)]
async fn keeps_the_chosen_language_after_an_answer(pool: PgPool) {
    let mut fixture = Fixture::with_sent(pool, json!({ "language": "ur" })).await;
    fixture.path.push_str("?lang=hi");

    fixture.accept(1).await.assert_header("location", &fixture.path);
}

#[sqlx::test(migrations = false)]
async fn shows_payment_details_only_after_acceptance(pool: PgPool) {
    let fixture = Fixture::with_sent(pool, json!({})).await;
    fixture
        .studio
        .put_json("/me/payment-details", json!({ "iban": IBAN }))
        .await;
    assert!(!fixture.open_page().await.text().contains(IBAN));

    fixture.accept(1).await;

    fixture.open_page().await.assert_text_contains(IBAN);
}

#[sqlx::test(migrations = false)]
async fn weighs_at_most_30_kilobytes_with_its_styles_and_scripts(pool: PgPool) {
    let item = |index| json!({ "description": format!("Item {index}"), "details": "", "qty": 2, "unitPrice": index });
    let fixture = Fixture::with_sent(pool, json!({ "items": (1..=200).map(item).collect::<Vec<_>>() })).await;
    let page = fixture.open_page().await.text();
    let asset_paths = page.split('"').filter(|value| value.starts_with("/static/"));

    let mut byte_count = 0;
    for path in asset_paths.chain([fixture.path.as_str()]) {
        let response = fixture
            .app
            .server
            .get(path)
            .add_header("accept-encoding", "gzip")
            .await;
        response.assert_status_ok();
        byte_count += response.as_bytes().len();
    }

    assert!(byte_count <= MAX_COMPRESSED_BYTES, "{byte_count} bytes");
}
