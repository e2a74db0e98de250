//! Reading an HTML form, and showing its refusal beside its inputs.

use axum::{
    extract::{FromRequest, Request},
    http::StatusCode,
    response::{IntoResponse, Response},
};
use serde::de::DeserializeOwned;

use crate::{
    domain::Language,
    error::{ApiError, ApiResult, FieldError},
    text::clean_text,
};

/// A URL-encoded body whose values are trimmed, free of NUL, and have LF line breaks.
pub struct Form<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequest<S> for Form<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let axum::Form(pairs) = axum::Form::<Vec<(String, String)>>::from_request(request, state)
            .await
            .map_err(|_| ApiError::InvalidInput(vec![]))?;
        let fields = pairs
            .into_iter()
            .map(|(name, value)| (name, clean_text(&value.replace("\r\n", "\n"))));
        serde_json::from_value(fields.collect())
            .map(Self)
            .map_err(|_| ApiError::InvalidInput(vec![]))
    }
}

/// A refused submission's messages, from `forms.errors.<code>` in server/locales.
#[derive(Debug, Default)]
pub struct FormErrors {
    status: StatusCode,
    field_messages: Vec<(String, String)>,
    /// The message of a refusal that names no field.
    pub summary: Option<String>,
}

impl FormErrors {
    /// Passes on an error that the visitor cannot correct in the form.
    pub fn from_outcome(outcome: ApiResult<()>, language: Language) -> ApiResult<Self> {
        let Err(error) = outcome else {
            return Ok(Self::default());
        };
        if !matches!(
            error,
            ApiError::InvalidInput(_) | ApiError::Refused { .. } | ApiError::RateLimited { .. }
        ) {
            return Err(error);
        }
        let status = error.get_status();
        let body = error.into_body();
        let translate_field = |FieldError { field, code, limit }: FieldError| {
            let limit = limit.unwrap_or_default().to_string();
            (
                field,
                language.translate_with(&format!("forms.errors.{code}"), &[("limit", &limit)]),
            )
        };
        Ok(Self {
            status,
            summary: body
                .fields
                .is_empty()
                .then(|| language.translate(&format!("forms.errors.{}", body.code))),
            field_messages: body.fields.into_iter().map(translate_field).collect(),
        })
    }

    pub fn find_message(&self, field: &str) -> Option<&str> {
        let entry = self.field_messages.iter().find(|(name, _)| name == field);
        entry.map(|(_, message)| message.as_str())
    }

    /// Renders `template`, the form's page, with the refusal's status, or 200 without one.
    pub fn render_page(&self, template: &impl askama::Template) -> ApiResult<Response> {
        Ok((self.status, super::render_page(template)?).into_response())
    }
}
