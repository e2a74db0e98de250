use chrono::{DateTime, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation, errors::Error};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

/// Signs and checks session tokens (JWT, HS256).
pub struct TokenKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

#[derive(Serialize, Deserialize)]
struct Claims {
    #[serde(rename = "sid")]
    session_id: Uuid,
    #[serde(rename = "exp")]
    expiry_timestamp: i64,
}

impl TokenKeys {
    pub fn new(secret_key: &str) -> Result<Self, Error> {
        let mut validation = Validation::new(Algorithm::HS256);
        // The library would compare with the system time; `decode_session_id` uses the injected clock.
        validation.validate_exp = false;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret_key.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret_key.as_bytes())?,
            validation,
        })
    }

    pub fn encode_token(&self, session_id: Uuid, expires_at: DateTime<Utc>) -> Result<String, Error> {
        let claims = Claims {
            session_id,
            expiry_timestamp: expires_at.timestamp(),
        };
        jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &self.encoding_key)
    }

    /// Returns `None` for a forged or expired token.
    pub fn decode_session_id(&self, token: &str, now: DateTime<Utc>) -> Option<Uuid> {
        let claims: Claims = jsonwebtoken::decode(token, &self.decoding_key, &self.validation)
            .ok()?
            .claims;
        (now.timestamp() < claims.expiry_timestamp).then_some(claims.session_id)
    }
}
