use std::convert::Infallible;

use axum::{
    extract::FromRequestParts,
    http::{header, request::Parts},
};
use url::form_urlencoded;

use super::static_files;
use crate::domain::Language;

const LANGUAGE_PARAMETER: &str = "lang";

/// The language and helpers of one page. The language is `?lang=`, else the browser's, else English.
#[derive(Clone, Debug)]
pub struct PageContext {
    pub language: Language,
    is_language_chosen: bool,
    other_parameters: Vec<(String, String)>,
}

impl PageContext {
    /// Uses `language`, such as a document's own, unless the visitor chose one with `?lang=`.
    pub fn prefer_language(self, language: Language) -> Self {
        if self.is_language_chosen {
            self
        } else {
            Self { language, ..self }
        }
    }

    pub fn translate(&self, key: &str) -> String {
        self.language.translate(key)
    }

    /// Translates `key`, replacing `%{name}` with `value`.
    pub fn translate_with(&self, key: &str, name: &str, value: impl ToString) -> String {
        self.language.translate_with(key, &[(name, &value.to_string())])
    }

    pub fn get_direction(&self) -> &'static str {
        if self.language == Language::Ur {
            "rtl"
        } else {
            "ltr"
        }
    }

    pub fn get_static_url(&self, file_name: &str) -> String {
        static_files::build_url(file_name)
    }

    /// Returns `path`, which has no query, with the page's language.
    pub fn localize_path(&self, path: &str) -> String {
        format!("{path}?{LANGUAGE_PARAMETER}={}", self.language.as_str())
    }

    /// Returns the relative URL of this page in `language`.
    pub fn build_language_url(&self, language: &Language) -> String {
        let query = form_urlencoded::Serializer::new(String::new())
            .extend_pairs(&self.other_parameters)
            .append_pair(LANGUAGE_PARAMETER, language.as_str())
            .finish();
        format!("?{query}")
    }
}

impl<S: Sync> FromRequestParts<S> for PageContext {
    type Rejection = Infallible;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> Result<Self, Infallible> {
        let query = parts.uri.query().unwrap_or_default();
        let (language_parameters, other_parameters): (Vec<_>, Vec<_>) =
            form_urlencoded::parse(query.as_bytes())
                .into_owned()
                .partition(|(name, _)| name == LANGUAGE_PARAMETER);
        let chosen_language = language_parameters
            .last()
            .and_then(|(_, code)| Language::from_code(code));
        Ok(Self {
            language: chosen_language
                .or_else(|| find_browser_language(parts))
                .unwrap_or_default(),
            is_language_chosen: chosen_language.is_some(),
            other_parameters,
        })
    }
}

/// Returns the first supported language of Accept-Language, which browsers sort by preference.
fn find_browser_language(parts: &Parts) -> Option<Language> {
    let accepted = parts.headers.get(header::ACCEPT_LANGUAGE)?.to_str().ok()?;
    accepted
        .split(',')
        .find_map(|entry| Language::from_code(entry.trim().split(['-', ';']).next()?))
}
