use std::{
    io::{BufRead, BufReader},
    process::{Command, Stdio},
    sync::Arc,
};

use axum::{Json, Router, routing::post};
use axum_test::TestServer;
use lamha_server::adapters::{HttpSmsSender, SmtpMailer};
use serde_json::{Value, json};
use sqlx::PgPool;
use tokio::sync::mpsc;

use super::{PHONE, request_code, verify_code};
use crate::harness::{ResponseExt, TestApp};

#[sqlx::test(migrations = false)]
async fn email_code_arrives_through_smtp(pool: PgPool) {
    let mut smtp_server = Command::new("node")
        .arg(concat!(
            env!("CARGO_MANIFEST_DIR"),
            "/tests/api/auth/smtp-server.mjs"
        ))
        .stdin(Stdio::piped())
        .stdout(Stdio::piped())
        .spawn()
        .unwrap();
    let mut output_lines = BufReader::new(smtp_server.stdout.take().unwrap())
        .lines()
        .map(Result::unwrap);
    let port = output_lines
        .next()
        .expect("smtp-server prints its port; run `npm ci` first");
    let mailer = SmtpMailer::new(
        &format!("smtp://127.0.0.1:{port}"),
        "codes@lamha.test".parse().unwrap(),
    );
    let app =
        TestApp::with_configuration(pool, |_, adapters| adapters.mailer = Arc::new(mailer.unwrap())).await;

    request_code(&app, "noor@example.com").await.assert_status_ok();

    let message_lines: Vec<String> = output_lines.collect();
    smtp_server.wait().unwrap();
    assert!(message_lines.iter().any(|line| line == "To: noor@example.com"));
    let code_line = message_lines
        .iter()
        .find(|line| line.contains("is your Lamha code"))
        .unwrap();
    verify_code(&app, "noor@example.com", &code_line[..6])
        .await
        .assert_status_ok();
}

#[sqlx::test(migrations = false)]
async fn sms_code_is_posted_to_the_gateway(pool: PgPool) {
    let (sender, mut receiver) = mpsc::unbounded_channel();
    let record_body = post(async move |Json(body): Json<Value>| sender.send(body).unwrap());
    let gateway = TestServer::builder()
        .http_transport()
        .build(Router::new().route("/", record_body));
    let sms_sender = Arc::new(HttpSmsSender::new(gateway.server_address().unwrap()).unwrap());
    let app = TestApp::with_configuration(pool, |_, adapters| adapters.sms_sender = Some(sms_sender)).await;

    request_code(&app, PHONE).await.assert_status_ok();

    let sms = receiver.recv().await.unwrap();
    assert_eq!(sms["to"], PHONE);
    verify_code(&app, PHONE, &sms["text"].as_str().unwrap()[..6])
        .await
        .assert_status_ok();
}

#[sqlx::test(migrations = false)]
async fn offers_no_phone_sign_in_without_a_gateway(pool: PgPool) {
    let app = TestApp::with_configuration(pool, |_, adapters| adapters.sms_sender = None).await;

    app.server
        .get("/auth/methods")
        .await
        .assert_json(&json!({ "isSmsAvailable": false }));
    request_code(&app, PHONE)
        .await
        .assert_error_code("sms_unavailable");
}

#[sqlx::test(migrations = false)]
async fn reports_a_failed_delivery(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.fakes.messages.set_failing(true);

    request_code(&app, PHONE).await.assert_error_code("code_not_sent");
}

#[sqlx::test(migrations = false)]
async fn writes_the_message_in_the_chosen_language(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.server
        .post("/auth/request")
        .json(&json!({ "identifier": PHONE, "language": "ur" }))
        .await;

    assert!(app.fakes.messages.list()[0].text.contains("لمحہ"));
}
