use lamha_server::{
    domain::Identifier,
    error::ApiResult,
    features::{
        auth::{sessions, types::SignInResult},
        profiles::{service::save_profile, types::ProfileInput},
    },
    http::validation::parse_json,
    state::AppState,
};
use serde_json::{Value, json};
use uuid::Uuid;

/// Creates a signed-in user with a generated e-mail address. `profile` is a body for
/// `PUT /me/profile`, in which a freelancer's `roles` default to photographer.
pub async fn create_account(state: &AppState, mut profile: Value) -> ApiResult<SignInResult> {
    if profile["role"] == "freelancer" && profile["roles"].is_null() {
        profile["roles"] = json!(["photographer"]);
    }
    let input: ProfileInput = parse_json(profile)?;
    let email = Identifier::Email(format!("{}@example.com", Uuid::new_v4().simple()));
    let user_id = sessions::find_or_create_user(state, &email, None).await?;
    save_profile(state, user_id, &input).await?;
    sessions::create_session(state, user_id).await
}
