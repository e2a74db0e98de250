//! A client who booked on the public profile page has no app, so a cancellation reaches them by SMS or e-mail.

use chrono::{DateTime, NaiveDate, Utc};
use futures_util::future::join_all;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    domain::{Language, date_format::format_long_date},
    state::AppState,
};

pub struct ClientNotice {
    phone: Option<String>,
    email: Option<String>,
    language: Language,
    owner_name: String,
    event_date: NaiveDate,
}

pub async fn list_client_notices(
    connection: &mut PgConnection,
    owner_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<ClientNotice>> {
    sqlx::query_as!(
        ClientNotice,
        r#"SELECT client.phone, client.email, client.language AS "language: _", owner.name AS owner_name, event_date
           FROM bookings
           JOIN users client ON client.id = client_user_id
           JOIN users owner ON owner.id = owner_id
           WHERE owner_id = $1 AND status = 'confirmed' AND ends_at > $2"#,
        owner_id,
        now,
    )
    .fetch_all(connection)
    .await
}

/// Logs failures instead of returning them, because the deletion is already committed.
pub async fn send_client_notices(state: &AppState, notices: Vec<ClientNotice>) {
    join_all(notices.into_iter().map(|notice| send_notice(state, notice))).await;
}

async fn send_notice(state: &AppState, notice: ClientNotice) {
    let language = notice.language;
    let date = format_long_date(notice.event_date, language);
    let text = language.translate_with(
        "deletion.client_notice",
        &[("name", &notice.owner_name), ("date", &date)],
    );
    let result = match (&notice.phone, &state.adapters.sms_sender, &notice.email) {
        (Some(phone), Some(sms_sender), _) => sms_sender.send(phone, &text).await,
        (_, _, Some(email)) => {
            let subject = language.translate("bookings.cancelled.title");
            state.adapters.mailer.send(email, &subject, &text).await
        }
        _ => return,
    };
    if let Err(error) = result {
        tracing::error!(%error, "could not send a cancellation notice to a client");
    }
}
