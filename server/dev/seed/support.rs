use chrono::TimeDelta;
use lamha_server::{
    features::support::{queries::find_ticket, service::add_message, types::TicketMessageInput},
    write_transaction::WriteTransaction,
};
use serde_json::json;
use uuid::Uuid;

use super::{Demo, staff::upsert_demo_staff, users};

pub async fn seed(demo: &Demo) {
    let tickets = [
        (
            users::LAHORE_STUDIO,
            "Using Lamha on two phones",
            "My partner and I both record payments. Can we use the same Khata on two phones?",
            Some(
                "Yes. Sign in with the same number on both phones. Entries made on one appear on the other as soon as both are online.",
            ),
        ),
        (
            users::JAIPUR_FREELANCER,
            "नंबर बदलना है",
            "मेरा पुराना सिम बंद हो रहा है। अकाउंट पर नया नंबर कैसे लगाऊँ?",
            None,
        ),
    ];
    for (user, subject, body, reply) in tickets {
        demo.rewind_clock(TimeDelta::hours(20));
        let id = Demo::build_id(subject);
        let input = json!({ "id": id, "subject": subject, "body": body });
        demo.sign_in(user).await.post_json("/tickets", input).await;

        if let Some(reply) = reply {
            demo.rewind_clock(TimeDelta::hours(17));
            answer_ticket(demo, id, reply).await;
        }
    }
}

async fn answer_ticket(demo: &Demo, id: Uuid, body: &str) {
    let staff_id = upsert_demo_staff(&demo.state).await.unwrap();
    let ticket = find_ticket(&demo.state.pool, id, None).await.unwrap().unwrap();
    let reply = TicketMessageInput {
        id: Uuid::new_v4(),
        body: body.to_owned(),
    };
    let mut transaction = WriteTransaction::begin(&demo.state).await.unwrap();
    add_message(&mut transaction, &ticket, Some(staff_id), &reply)
        .await
        .unwrap();
    transaction.commit().await.unwrap();
}
