/// The zero of the Arabic-Indic, Urdu and Devanagari digits.
const NON_ASCII_ZEROS: [char; 3] = ['\u{0660}', '\u{06F0}', '\u{0966}'];

pub fn convert_digits_to_ascii(text: &str) -> String {
    let convert_digit = |character: char| {
        NON_ASCII_ZEROS
            .iter()
            .find_map(|&zero| char::from_digit(u32::from(character).checked_sub(zero.into())?, 10))
    };
    text.chars()
        .map(|character| convert_digit(character).unwrap_or(character))
        .collect()
}

/// Trims `text` and removes NUL characters, which PostgreSQL cannot store.
pub fn clean_text(text: &str) -> String {
    text.replace('\0', "").trim().to_owned()
}

/// Removes whitespace and the invisible direction marks that text copied from a contact carries.
pub fn remove_spacing(text: &str) -> String {
    let is_direction_mark = |character: char| matches!(character, '\u{200B}'..='\u{200F}' | '\u{202A}'..='\u{202E}' | '\u{2066}'..='\u{2069}');
    text.replace(
        |character: char| character.is_whitespace() || is_direction_mark(character),
        "",
    )
}

/// Returns a LIKE pattern that matches values containing `search_text` literally.
pub fn build_contains_pattern(search_text: &str) -> String {
    let escaped = search_text
        .trim()
        .replace('\\', r"\\")
        .replace('%', r"\%")
        .replace('_', r"\_");
    format!("%{escaped}%")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn converts_digits_of_three_scripts() {
        assert_eq!(convert_digits_to_ascii("٠٩ ۰۹ ०९ a1"), "09 09 09 a1");
    }

    #[test]
    fn escapes_like_wildcards() {
        assert_eq!(build_contains_pattern(r" 50%_\ "), r"%50\%\_\\%");
    }
}
