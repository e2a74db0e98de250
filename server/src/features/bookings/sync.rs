use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BookingRecord {
    pub id: Uuid,
}

pub async fn load_bookings(
    _connection: &mut PgConnection,
    _user_id: Uuid,
    _ids: &[Uuid],
) -> sqlx::Result<Vec<BookingRecord>> {
    Ok(Vec::new())
}

pub async fn list_booking_ids(_connection: &mut PgConnection, _user_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    Ok(Vec::new())
}
