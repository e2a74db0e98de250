use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum Language {
    #[default]
    En,
    Ur,
    Hi,
}

impl Language {
    pub const ALL: [Self; 3] = [Self::En, Self::Ur, Self::Hi];

    pub fn from_code(code: &str) -> Option<Self> {
        Self::ALL.into_iter().find(|language| language.as_str() == code)
    }

    pub const fn as_str(self) -> &'static str {
        match self {
            Self::En => "en",
            Self::Ur => "ur",
            Self::Hi => "hi",
        }
    }

    /// The language's name in its own script.
    pub const fn get_native_name(self) -> &'static str {
        match self {
            Self::En => "English",
            Self::Ur => "اردو",
            Self::Hi => "हिन्दी",
        }
    }

    /// Returns the text of `key` in server/locales.
    pub fn translate(self, key: &str) -> String {
        rust_i18n::t!(key, locale = self.as_str()).into_owned()
    }

    /// Returns the text of `key` with each `%{name}` replaced by its value in `arguments`.
    pub fn translate_with(self, key: &str, arguments: &[(&str, &str)]) -> String {
        let (names, values): (Vec<&str>, Vec<String>) = arguments
            .iter()
            .map(|&(name, value)| (name, value.to_owned()))
            .unzip();
        rust_i18n::replace_patterns(&self.translate(key), &names, &values)
    }
}

#[cfg(test)]
mod tests {
    use std::collections::{BTreeMap, BTreeSet};

    use super::*;

    fn list_placeholders_by_key(language: Language) -> BTreeMap<String, BTreeSet<String>> {
        let messages = crate::_rust_i18n_backend()
            .messages_for_locale(language.as_str())
            .unwrap();
        let entries = messages.into_iter().map(|(key, text)| {
            let placeholders = text.split("%{").skip(1).filter_map(|rest| rest.split('}').next());
            (key.into_owned(), placeholders.map(str::to_owned).collect())
        });
        entries.collect()
    }

    #[test]
    fn locales_have_equal_keys_and_placeholders() {
        let [english, urdu, hindi] = Language::ALL.map(list_placeholders_by_key);
        let differing_keys: BTreeSet<&String> = (english.keys().chain(urdu.keys()).chain(hindi.keys()))
            .filter(|&key| english.get(key) != urdu.get(key) || english.get(key) != hindi.get(key))
            .collect();
        assert!(
            differing_keys.is_empty(),
            "the locales differ in {differing_keys:?}"
        );
    }
}
