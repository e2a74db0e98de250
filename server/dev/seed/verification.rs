use chrono::TimeDelta;
use lamha_server::{
    features::{
        media::types::MediaPurpose,
        verification::{
            service::decide_verification,
            types::{Decision, RejectionReason, VerificationKind},
        },
    },
    write_transaction::WriteTransaction,
};
use serde_json::json;

use super::{Demo, users};

const APPROVED: Option<Decision> = Some(Decision::Approve);
const REJECTED: Option<Decision> = Some(Decision::Reject(RejectionReason::Unreadable));

pub async fn seed(demo: &Demo) {
    use VerificationKind::{Identity, Studio};
    let requests = [
        (users::LAHORE_STUDIO, Studio, APPROVED),
        (users::LAHORE_SECOND_STUDIO, Studio, APPROVED),
        (users::JAIPUR_SECOND_STUDIO, Studio, APPROVED),
        (users::LAHORE_FREELANCER, Identity, APPROVED),
        (users::LAHORE_PHOTOGRAPHER, Identity, APPROVED),
        (users::LAHORE_CINEMATOGRAPHER, Identity, APPROVED),
        (users::LAHORE_DRONE_OPERATOR, Identity, APPROVED),
        (users::JAIPUR_PHOTOGRAPHER, Identity, APPROVED),
        (users::JAIPUR_CINEMATOGRAPHER, Identity, APPROVED),
        (users::JAIPUR_STUDIO, Identity, REJECTED),
        (users::JAIPUR_STUDIO, Studio, None),
        (users::LAHORE_EDITOR, Identity, None),
        (users::JAIPUR_DRONE_OPERATOR, Identity, None),
    ];
    for (index, (user, kind, decision)) in requests.into_iter().enumerate() {
        demo.rewind_clock(TimeDelta::hours(9 * (requests.len() - index) as i64));
        let client = demo.sign_in(user).await;
        let document_id = demo
            .store_picture(client.id, MediaPurpose::Verification, "document")
            .await;
        let body = json!({ "kind": kind, "documentIds": [document_id] });
        client
            .post("/me/verifications")
            .json(&body)
            .await
            .assert_status_success();

        if let Some(decision) = decision {
            let mut transaction = WriteTransaction::begin(&demo.state).await.unwrap();
            decide_verification(&mut transaction, client.id, kind, decision)
                .await
                .unwrap();
            transaction.commit().await.unwrap();
        }
    }
}
