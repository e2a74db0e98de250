use crate::{
    config::Settings,
    domain::{Language, UserSummary, cities::find_city},
};

/// The studio or freelancer who sent a document, as the header of its page shows them.
pub struct Issuer {
    pub name: String,
    pub initials: String,
    pub logo_path: Option<String>,
    /// Absolute, for link previews.
    pub logo_url: Option<String>,
    pub is_verified: bool,
    /// Such as "Verified Studio · Lahore".
    pub description: String,
}

impl Issuer {
    pub fn new(settings: &Settings, user: &UserSummary, language: Language) -> Self {
        let badge_key = match (user.has_studio_badge, user.is_id_verified) {
            (true, _) => Some("links.verified_studio"),
            (false, true) => Some("links.id_verified"),
            (false, false) => None,
        };
        let badge = badge_key.map(|key| language.translate(key));
        let city = user.city_id.as_deref().and_then(find_city);
        let parts = [badge.as_deref(), city.map(|city| city.get_name(language))];
        let logo_path = user.logo_id.map(|id| format!("/media/{id}/thumbnail"));
        Self {
            name: user.name.clone(),
            initials: get_initials(&user.name),
            logo_url: logo_path.as_deref().map(|path| settings.build_url(path)),
            logo_path,
            is_verified: badge.is_some(),
            description: parts.into_iter().flatten().collect::<Vec<_>>().join(" · "),
        }
    }
}

/// Two letters for a Latin name, and one for other scripts, whose letters would join into a word.
fn get_initials(name: &str) -> String {
    let letters = name
        .split_whitespace()
        .filter_map(|word| word.chars().find(|character| character.is_alphabetic()));
    let letter_count = if name.is_ascii() { 2 } else { 1 };
    letters.take(letter_count).flat_map(char::to_uppercase).collect()
}
