use axum::{
    http::{StatusCode, header},
    response::{IntoResponse, Response},
};
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;
pub type BoxError = Box<dyn std::error::Error + Send + Sync>;

/// SQLSTATEs of input that PostgreSQL cannot represent: NUL in text or JSON, and a date out of range.
const UNREPRESENTABLE_INPUT_STATES: [&str; 3] = ["22021", "22P05", "22008"];

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("a valid bearer token is required")]
    Unauthenticated,
    #[error("the user's role does not allow this request")]
    Forbidden,
    /// Also the answer for a record that exists but is not the caller's to see.
    #[error("the resource does not exist")]
    NotFound,
    #[error("the request has invalid input")]
    InvalidInput(Vec<FieldError>),
    #[error("too many requests; retry after {retry_after_seconds} seconds")]
    RateLimited { retry_after_seconds: i64 },
    #[error("the request body exceeds {max_bytes} bytes")]
    PayloadTooLarge { max_bytes: usize },
    #[error("{}", refusal.message)]
    Refused {
        refusal: Refusal,
        details: Option<Value>,
    },
    #[error("database error: {0}")]
    Database(sqlx::Error),
    #[error("internal error: {0}")]
    Internal(BoxError),
}

/// A business rule's refusal. Each feature declares its own as constants in its `errors.rs`.
#[derive(Clone, Copy, Debug)]
pub struct Refusal {
    pub status: StatusCode,
    /// Stable and snake_case; the app translates it.
    pub code: &'static str,
    pub message: &'static str,
    pub field: Option<&'static str>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ErrorBody {
    pub code: &'static str,
    /// Technical English for logs; never shown to users.
    pub message: String,
    #[serde(skip_serializing_if = "Vec::is_empty")]
    #[schema(required = false)]
    pub fields: Vec<FieldError>,
    /// Depends on the code.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub details: Option<Value>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct FieldError {
    /// The path in the request, such as `events.0.date`.
    pub field: String,
    pub code: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub limit: Option<i64>,
}

impl FieldError {
    pub fn new(field: impl Into<String>, code: &str) -> Self {
        Self {
            field: field.into(),
            code: code.to_owned(),
            limit: None,
        }
    }

    pub fn with_limit(self, limit: i64) -> Self {
        Self {
            limit: Some(limit),
            ..self
        }
    }
}

impl Refusal {
    pub const fn new(status: StatusCode, code: &'static str, message: &'static str) -> Self {
        Self {
            status,
            code,
            message,
            field: None,
        }
    }

    /// 409: the current state of a record does not allow the request.
    pub const fn conflict(code: &'static str, message: &'static str) -> Self {
        Self::new(StatusCode::CONFLICT, code, message)
    }

    /// 403: this user may not do it.
    pub const fn forbidden(code: &'static str, message: &'static str) -> Self {
        Self::new(StatusCode::FORBIDDEN, code, message)
    }

    /// 422: the input breaks a rule.
    pub const fn invalid(code: &'static str, message: &'static str) -> Self {
        Self::new(StatusCode::UNPROCESSABLE_ENTITY, code, message)
    }

    /// Also reports the code under `field`, so that a form shows it beside that input.
    pub const fn on_field(self, field: &'static str) -> Self {
        Self {
            field: Some(field),
            ..self
        }
    }

    pub fn with_details(self, details: impl Serialize) -> ApiError {
        match serde_json::to_value(details) {
            Ok(details) => ApiError::Refused {
                refusal: self,
                details: Some(details),
            },
            Err(error) => ApiError::internal(error),
        }
    }
}

impl ApiError {
    pub fn invalid_field(field: impl Into<String>, code: &str) -> Self {
        FieldError::new(field, code).into()
    }

    pub fn internal(error: impl Into<BoxError>) -> Self {
        Self::Internal(error.into())
    }

    pub fn get_status(&self) -> StatusCode {
        match self {
            Self::Unauthenticated => StatusCode::UNAUTHORIZED,
            Self::Forbidden => StatusCode::FORBIDDEN,
            Self::NotFound => StatusCode::NOT_FOUND,
            Self::InvalidInput(_) => StatusCode::UNPROCESSABLE_ENTITY,
            Self::RateLimited { .. } => StatusCode::TOO_MANY_REQUESTS,
            Self::PayloadTooLarge { .. } => StatusCode::PAYLOAD_TOO_LARGE,
            Self::Refused { refusal, .. } => refusal.status,
            Self::Database(sqlx::Error::PoolTimedOut | sqlx::Error::Io(_)) => StatusCode::SERVICE_UNAVAILABLE,
            Self::Database(_) | Self::Internal(_) => StatusCode::INTERNAL_SERVER_ERROR,
        }
    }

    pub fn get_code(&self) -> &'static str {
        match self {
            Self::Unauthenticated => "unauthenticated",
            Self::Forbidden => "forbidden",
            Self::NotFound => "not_found",
            Self::InvalidInput(_) => "invalid_input",
            Self::RateLimited { .. } => "rate_limited",
            Self::PayloadTooLarge { .. } => "payload_too_large",
            Self::Refused { refusal, .. } => refusal.code,
            Self::Database(_) | Self::Internal(_) => "internal",
        }
    }

    /// Returns what the client may see. The cause of a failure goes to the log instead.
    pub fn into_body(self) -> ErrorBody {
        let code = self.get_code();
        let mut body = ErrorBody {
            code,
            message: self.to_string(),
            fields: vec![],
            details: None,
        };
        match self {
            Self::InvalidInput(fields) => body.fields = fields,
            Self::RateLimited { retry_after_seconds } => {
                body.details = Some(json!({ "retryAfterSeconds": retry_after_seconds }));
            }
            Self::PayloadTooLarge { max_bytes } => body.details = Some(json!({ "limit": max_bytes })),
            Self::Refused { refusal, details } => {
                body.fields
                    .extend(refusal.field.map(|field| FieldError::new(field, code)));
                body.details = details;
            }
            Self::Database(_) | Self::Internal(_) => {
                tracing::error!(error = body.message, "request failed");
                body.message = "the server could not complete the request".to_owned();
            }
            Self::Unauthenticated | Self::Forbidden | Self::NotFound => {}
        }
        body
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let retry_after = match self {
            Self::RateLimited { retry_after_seconds } => {
                Some([(header::RETRY_AFTER, retry_after_seconds.to_string())])
            }
            _ => None,
        };
        (self.get_status(), retry_after, axum::Json(self.into_body())).into_response()
    }
}

impl From<Refusal> for ApiError {
    fn from(refusal: Refusal) -> Self {
        Self::Refused {
            refusal,
            details: None,
        }
    }
}

impl From<FieldError> for ApiError {
    fn from(field_error: FieldError) -> Self {
        Self::InvalidInput(vec![field_error])
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        let sql_state = error.as_database_error().and_then(|error| error.code());
        if sql_state.is_some_and(|state| UNREPRESENTABLE_INPUT_STATES.contains(&&*state)) {
            return Self::InvalidInput(vec![]);
        }
        Self::Database(error)
    }
}

pub trait ConstraintExt<T> {
    /// Turns a violation of the database constraint `name` into `refusal`.
    fn on_constraint(self, name: &str, refusal: Refusal) -> ApiResult<T>;
}

impl<T, E: Into<ApiError>> ConstraintExt<T> for Result<T, E> {
    fn on_constraint(self, name: &str, refusal: Refusal) -> ApiResult<T> {
        self.map_err(|error| match error.into() {
            ApiError::Database(sqlx::Error::Database(error)) if error.constraint() == Some(name) => {
                refusal.into()
            }
            error => error,
        })
    }
}
