use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProjectRecord {
    pub id: Uuid,
}

pub async fn load_projects(
    _connection: &mut PgConnection,
    _user_id: Uuid,
    _ids: &[Uuid],
) -> sqlx::Result<Vec<ProjectRecord>> {
    Ok(Vec::new())
}

pub async fn list_project_ids(_connection: &mut PgConnection, _user_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    Ok(Vec::new())
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CallSheetRecord {
    pub id: Uuid,
}

pub async fn load_call_sheets(
    _connection: &mut PgConnection,
    _user_id: Uuid,
    _ids: &[Uuid],
) -> sqlx::Result<Vec<CallSheetRecord>> {
    Ok(Vec::new())
}

pub async fn list_call_sheet_ids(_connection: &mut PgConnection, _user_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    Ok(Vec::new())
}
