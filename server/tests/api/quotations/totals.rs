use lamha_server::features::quotations::{rules::compute_totals, types::QuotationItem};
use serde_json::json;
use sqlx::PgPool;

use super::fixture::{Fixture, build_items};
use crate::harness::run_vectors;

#[test]
fn matches_quotation_totals_vectors() {
    run_vectors("quotation-totals.json", |case| {
        let items: Vec<QuotationItem> = (case["items"].as_array().unwrap().iter())
            .map(|item| QuotationItem {
                description: String::new(),
                details: String::new(),
                qty: item["qty"].as_i64().unwrap(),
                unit_price: item["unitPrice"].as_i64().unwrap(),
            })
            .collect();
        let tax_basis_points = case["taxBasisPoints"].as_i64().unwrap().try_into().unwrap();
        let totals = compute_totals(&items, case["discount"].as_i64().unwrap(), tax_basis_points);
        json!(totals.ok().map(|totals| totals.total))
    });
}

#[sqlx::test(migrations = false)]
async fn rounds_half_up_in_the_record_and_on_the_link_page(pool: PgPool) {
    let pricing = json!({ "items": build_items(51_050), "discount": 1_000, "taxBasisPoints": 1_500 });

    let fixture = Fixture::with_sent(pool, pricing).await;

    assert_eq!(fixture.get_record().await["total"], 57_558);
    fixture.open_page().await.assert_text_contains("Rs 57,558");
}

#[sqlx::test(migrations = false)]
async fn ignores_a_total_and_status_from_the_device(pool: PgPool) {
    let fixture = Fixture::with_draft(pool, json!({ "total": 1, "status": "accepted" })).await;

    let record = fixture.get_record().await;

    assert_eq!(
        (&record["total"], &record["status"]),
        (&json!(80_000), &json!("draft"))
    );
}

#[sqlx::test(migrations = false)]
async fn rejects_a_discount_above_the_subtotal(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    let outcome = fixture
        .push(fixture.build_edit(json!({ "discount": 80_001 })))
        .await;

    assert_eq!(
        outcome["rejection"]["fields"],
        json!([{ "field": "discount", "code": "too_large", "limit": 80_000 }])
    );
}

#[sqlx::test(migrations = false)]
async fn rejects_instalments_that_differ_from_the_total(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let instalments = json!([{ "milestone": "booking", "amount": 79_999 }]);

    let outcome = fixture
        .push(fixture.build_edit(json!({ "instalments": instalments })))
        .await;

    assert_eq!(outcome["rejection"]["code"], "instalments_mismatch");
}
