//! Splits titles and queries into comparable words. It runs in Rust, not SQL, so that the result does not
//! depend on the database's locale.

use unicode_normalization::{UnicodeNormalization, char::is_combining_mark};

use crate::text::convert_digits_to_ascii;

/// The longest prefix that the SQL function `build_search_keys` indexes.
const MAX_PREFIX_LENGTH: usize = 8;

#[derive(Clone, Copy, PartialEq)]
enum CharacterClass {
    Letter,
    Digit,
    /// Each symbol is a word by itself.
    Symbol,
    Separator,
}

/// Returns the value of `listings.search_text`.
pub fn build_search_text(title: &str) -> String {
    split_words(title).iter().flat_map(|word| [" ", word]).collect()
}

/// A word ends where letters meet digits, so `50mm` and `50 mm` have the same words.
pub fn split_words(text: &str) -> Vec<String> {
    let mut spaced_text = String::new();
    let mut previous_class = CharacterClass::Separator;
    let ascii_digit_text = convert_digits_to_ascii(text);
    let characters = ascii_digit_text.nfkd().flat_map(char::to_lowercase);
    for character in characters.filter_map(fold_character) {
        let class = classify_character(character);
        if class != previous_class || class == CharacterClass::Symbol {
            spaced_text.push(' ');
        }
        if class != CharacterClass::Separator {
            spaced_text.push(character);
        }
        previous_class = class;
    }
    spaced_text.split_whitespace().map(str::to_owned).collect()
}

/// Returns the key under which the search index holds the titles that may have a word beginning with `word`.
pub fn build_index_key(word: &str) -> String {
    word.chars().take(MAX_PREFIX_LENGTH).collect()
}

/// Maps spelling variants to one character, and drops the marks that writers use inconsistently.
fn fold_character(character: char) -> Option<char> {
    match character {
        // Latin accents, tatweel, Arabic vowel marks, the nukta, and zero-width characters.
        '\u{0300}'..='\u{036F}'
        | '\u{0640}'
        | '\u{064B}'..='\u{065F}'
        | '\u{0670}'
        | '\u{093C}'
        | '\u{200B}'..='\u{200F}' => None,
        // Yeh, kaf and heh from an Arabic keyboard become the Urdu letters.
        '\u{064A}' | '\u{0649}' => Some('\u{06CC}'),
        '\u{0643}' => Some('\u{06A9}'),
        '\u{0647}' => Some('\u{06C1}'),
        // Chandrabindu becomes anusvara.
        '\u{0901}' => Some('\u{0902}'),
        _ => Some(character),
    }
}

fn classify_character(character: char) -> CharacterClass {
    match character {
        '%' | '_' | '+' | '#' | '&' => CharacterClass::Symbol,
        _ if character.is_numeric() => CharacterClass::Digit,
        _ if character.is_alphabetic() || is_combining_mark(character) => CharacterClass::Letter,
        _ => CharacterClass::Separator,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn splits_at_punctuation_and_between_letters_and_digits() {
        assert_eq!(build_search_text("Sony 24-70mm f/2.8"), " sony 24 70 mm f 2 8");
    }

    #[test]
    fn keeps_a_devanagari_conjunct_in_one_word() {
        assert_eq!(split_words("हल्दी प्रीसेट"), ["हल्दी", "प्रीसेट"]);
    }

    #[test]
    fn ignores_the_nukta() {
        assert_eq!(split_words("ज़ूम"), split_words("जूम"));
    }

    #[test]
    fn reads_arabic_keyboard_letters_as_urdu() {
        assert_eq!(split_words("كيمره"), split_words("کیمرہ"));
    }

    #[test]
    fn reads_urdu_digits_as_ascii() {
        assert_eq!(split_words("۵۰"), ["50"]);
    }
}
