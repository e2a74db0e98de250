//! Reduces the spellings of a word to one. Messages and term tables both pass through it.

use unicode_normalization::UnicodeNormalization;

use crate::text::convert_digits_to_ascii;

/// The word that stands for the punctuation between two clauses.
pub const BOUNDARY_WORD: &str = ".";
/// Ends a term that matches every word with that beginning.
pub const STEM_MARK: char = '*';

const CLAUSE_PUNCTUATION: [char; 10] = ['.', ',', '!', '?', ';', '\n', '۔', '،', '؟', '।'];
const SYMBOL_WORDS: [char; 5] = ['%', '₹', '$', '£', '#'];
const SPELLING_VARIANTS: [(&str, &str); 3] = [("ee", "i"), ("oo", "u"), ("न्", "ं")];

pub fn split_words(text: &str) -> Vec<String> {
    let mut words = Vec::new();
    for chunk in fold_spelling(text).split_inclusive(char::is_whitespace) {
        append_words(chunk, &mut words);
        // A full stop after a single letter belongs to an abbreviation: "o. t. p."
        let is_abbreviation = chunk.trim_end().chars().count() == 2 && chunk.trim_end().ends_with('.');
        if chunk.trim_end_matches(' ').ends_with(CLAUSE_PUNCTUATION) && !is_abbreviation {
            words.push(BOUNDARY_WORD.to_owned());
        }
    }
    words
}

/// Splits at punctuation and between letters and digits, and collapses repeated letters.
fn append_words(chunk: &str, words: &mut Vec<String>) {
    let mut previous = ' ';
    for character in chunk.chars() {
        let continues_number = character.is_ascii_digit() && previous.is_ascii_digit();
        let continues_word = is_letter(character) && is_letter(previous);
        let is_digit_separator = character == ',' && previous.is_ascii_digit();
        if is_digit_separator || (continues_word && character == previous) {
            continue;
        }
        match words.last_mut() {
            Some(word) if continues_number || continues_word => word.push(character),
            _ if is_letter(character) || character.is_ascii_digit() || SYMBOL_WORDS.contains(&character) => {
                words.push(character.to_string());
            }
            _ => {}
        }
        previous = character;
    }
}

fn is_letter(character: char) -> bool {
    const VIRAMA: char = '\u{094D}';
    character.is_alphabetic() || character == VIRAMA
}

fn fold_spelling(text: &str) -> String {
    let folded: String = convert_digits_to_ascii(text)
        .nfkd()
        .flat_map(char::to_lowercase)
        .filter_map(fold_character)
        .collect();
    SPELLING_VARIANTS
        .iter()
        .fold(folded, |text, (variant, replacement)| {
            text.replace(variant, replacement)
        })
}

fn fold_character(character: char) -> Option<char> {
    match character {
        // Apostrophes, Latin accents, Arabic vowel marks, tatweel, nukta and invisible characters.
        '\''
        | '’'
        | '\u{0300}'..='\u{036F}'
        | '\u{064B}'..='\u{0653}'
        | '\u{0670}'
        | '\u{0640}'
        | '\u{093C}' => None,
        '\u{00AD}' | '\u{200B}'..='\u{200F}' | '\u{202A}'..='\u{202E}' | '\u{2060}'..='\u{2069}' => None,
        // Letters that an Arabic keyboard types in place of the Urdu ones.
        'ي' | 'ى' => Some('ی'),
        'ك' => Some('ک'),
        'ه' | 'ة' => Some('ہ'),
        'ी' => Some('ि'),
        'ू' => Some('ु'),
        'ई' => Some('इ'),
        'ँ' => Some('ं'),
        'ॉ' => Some('ा'),
        'ऐ' => Some('ए'),
        'w' => Some('v'),
        'q' => Some('k'),
        _ => Some(character),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn unifies_romanised_spellings() {
        assert_eq!(
            split_words("Bayaana RAQAM tasdeeq"),
            split_words("bayana rakam tasdik")
        );
    }

    #[test]
    fn unifies_arabic_and_urdu_letters() {
        assert_eq!(split_words("ايڈوانس كي"), split_words("ایڈوانس کی"));
    }

    #[test]
    fn separates_an_amount_from_its_currency() {
        assert_eq!(split_words("Rs.10,000 ₹३००"), ["rs", "10000", "₹", "300"]);
    }

    #[test]
    fn marks_the_end_of_a_clause() {
        assert_eq!(split_words("ok, o.t.p"), ["ok", BOUNDARY_WORD, "o", "t", "p"]);
    }

    #[test]
    fn ignores_invisible_characters() {
        assert_eq!(split_words("o\u{200B}tp"), ["otp"]);
    }
}
