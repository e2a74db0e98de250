//! Replacements for axum's extractors that validate, and reject with `ApiError`. They keep axum's
//! names because utoipa infers request bodies and parameters from them.

use axum::{
    body::Bytes,
    extract::{FromRequest, FromRequestParts, Request},
    http::{StatusCode, request::Parts},
    response::{IntoResponse, Response},
};
use garde::Validate;
use serde::{Serialize, de::DeserializeOwned};
use serde_json::Value;

use super::validation::{convert_parse_error, parse_json, validate_input};
use crate::{
    error::{ApiError, ApiResult, Refusal},
    limits,
};

const MALFORMED_BODY: Refusal = Refusal::new(
    StatusCode::BAD_REQUEST,
    "invalid_input",
    "the request body is not valid JSON",
);

/// A JSON response, or a validated JSON request body whose strings are trimmed and free of NUL.
pub struct Json<T>(pub T);

/// A validated query string. A handler can take several, such as its filter and `PageQuery`.
pub struct Query<T>(pub T);

/// Path parameters. A malformed one answers 404.
pub struct Path<T>(pub T);

impl<T, S> FromRequest<S> for Json<T>
where
    T: DeserializeOwned + Validate<Context = ()>,
    S: Send + Sync,
{
    type Rejection = ApiError;

    async fn from_request(request: Request, _state: &S) -> ApiResult<Self> {
        parse_json(read_json_body(request).await?).map(Self)
    }
}

async fn read_json_body(request: Request) -> ApiResult<Value> {
    let bytes = Bytes::from_request(request, &())
        .await
        .map_err(|rejection| match rejection.status() {
            StatusCode::PAYLOAD_TOO_LARGE => ApiError::PayloadTooLarge {
                max_bytes: limits::MAX_JSON_BODY_BYTES,
            },
            _ => MALFORMED_BODY.into(),
        })?;
    serde_json::from_slice(&bytes).map_err(|_| MALFORMED_BODY.into())
}

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

impl<T, S> FromRequestParts<S> for Query<T>
where
    T: DeserializeOwned + Validate<Context = ()>,
    S: Send + Sync,
{
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> ApiResult<Self> {
        let query = parts.uri.query().unwrap_or_default().replace("%00", "");
        let pairs = url::form_urlencoded::parse(query.as_bytes());
        let input = serde_path_to_error::deserialize(serde_urlencoded::Deserializer::new(pairs))
            .map_err(|error| convert_parse_error(error.path(), &error.inner().to_string()))?;
        validate_input(&input)?;
        Ok(Self(input))
    }
}

impl<T, S> FromRequestParts<S> for Path<T>
where
    T: DeserializeOwned + Send,
    S: Send + Sync,
{
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        match axum::extract::Path::from_request_parts(parts, state).await {
            Ok(path) if !parts.uri.path().contains("%00") => Ok(Self(path.0)),
            _ => Err(ApiError::NotFound),
        }
    }
}
