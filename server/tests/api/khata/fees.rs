use lamha_server::{
    domain::{Currency, Money},
    features::khata::{
        service::{find_or_create_client, post_booking_fee},
        types::{BookingFee, ClientIdentity, ClientKind},
    },
    write_transaction::WriteTransaction,
};
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::{
    harness::{ApiClient, TestApp},
    sync::device::{Device, build_client_upsert, download_records},
};

async fn post_fee(app: &TestApp, booking_id: Uuid, hirer: &ApiClient, crew: &ApiClient) {
    let fee = BookingFee {
        booking_id,
        hirer_id: hirer.id,
        crew_id: crew.id,
        title: "Mehndi",
        fee: Money::new(18_000, Currency::Pkr),
        date: "2027-02-27".parse().unwrap(),
        project_id: None,
    };
    let mut transaction = WriteTransaction::begin(&app.state).await.unwrap();
    post_booking_fee(&mut transaction, fee).await.unwrap();
    transaction.commit().await.unwrap();
}

#[sqlx::test(migrations = false)]
async fn posts_under_a_crew_record_for_the_hirer_and_a_client_record_for_the_crew(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (studio, freelancer) = (app.create_studio().await, app.create_freelancer().await);

    post_fee(&app, Uuid::new_v4(), &studio, &freelancer).await;

    for (owner, expected_kind, other) in [(&studio, "crew", &freelancer), (&freelancer, "client", &studio)] {
        let records = Device::new(owner).pull().await["records"].take();
        assert_eq!(records["client"][0]["kind"], expected_kind);
        assert_eq!(records["client"][0]["linkedUserId"], json!(other.id));
        assert_eq!(records["ledgerEntry"][0]["amount"], 18_000);
    }
}

#[sqlx::test(migrations = false)]
async fn posts_a_bookings_fee_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (studio, freelancer, booking_id) = (
        app.create_studio().await,
        app.create_freelancer().await,
        Uuid::new_v4(),
    );
    post_fee(&app, booking_id, &studio, &freelancer).await;

    post_fee(&app, booking_id, &studio, &freelancer).await;

    assert_eq!(download_records(&studio, "ledgerEntry").await.len(), 1);
}

#[sqlx::test(migrations = false)]
async fn a_second_booking_reuses_the_crew_record(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (studio, freelancer) = (app.create_studio().await, app.create_freelancer().await);
    post_fee(&app, Uuid::new_v4(), &studio, &freelancer).await;

    post_fee(&app, Uuid::new_v4(), &studio, &freelancer).await;

    assert_eq!(download_records(&studio, "client").await.len(), 1);
}

#[sqlx::test(migrations = false)]
async fn finds_an_existing_client_by_phone(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (studio, client_id) = (app.create_studio().await, Uuid::new_v4());
    let mut operation = build_client_upsert(client_id, "Omar");
    operation["payload"]["phone"] = json!("+923012345678");
    Device::new(&studio).apply(operation).await;
    let identity = ClientIdentity {
        kind: ClientKind::Client,
        name: "Omar Siddiqui",
        phone: Some("+923012345678"),
        linked_user_id: None,
    };
    let mut transaction = WriteTransaction::begin(&app.state).await.unwrap();

    let found_id = find_or_create_client(&mut transaction, studio.id, identity)
        .await
        .unwrap();

    assert_eq!(found_id, client_id);
}
