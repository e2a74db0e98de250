//! Looks words up in the term tables.

use std::{collections::HashMap, sync::LazyLock};

use super::{
    concept::Concept,
    normalize::{BOUNDARY_WORD, STEM_MARK, split_words},
    terms::TABLES,
};

/// A smaller number is a count or a date more often than an amount.
const MIN_AMOUNT: u64 = 100;
/// A larger number is a phone or account number.
const MAX_AMOUNT: u64 = 9_999_999;

struct Term {
    words: Vec<String>,
    /// Whether the last word matches every word that begins with it.
    is_stem: bool,
    concept: Concept,
}

static TERMS_BY_FIRST_WORD: LazyLock<HashMap<String, Vec<Term>>> = LazyLock::new(|| {
    let mut index: HashMap<String, Vec<Term>> = HashMap::new();
    for &(concept, terms) in TABLES.into_iter().flatten() {
        for text in terms.split(',').map(str::trim) {
            let term = Term {
                words: split_words(text),
                is_stem: text.ends_with(STEM_MARK),
                concept,
            };
            index.entry(term.words[0].clone()).or_default().push(term);
        }
    }
    index
});

impl Term {
    fn matches(&self, words: &[String]) -> bool {
        let last_index = self.words.len() - 1;
        words.get(last_index).is_some_and(|word| {
            let last_word = &self.words[last_index];
            words[..last_index] == self.words[..last_index]
                && (word == last_word || (self.is_stem && word.starts_with(last_word)))
        })
    }
}

/// Replaces each term, and each word that starts no term, with its concept.
pub fn tag_words(mut words: &[String]) -> Vec<Concept> {
    let mut concepts = Vec::with_capacity(words.len());
    while !words.is_empty() {
        let (concept, word_count) = match find_longest_term(words) {
            Some(term) => (term.concept, term.words.len()),
            None => (tag_unlisted_word(&words[0], &words[1..]), 1),
        };
        append_concept(&mut concepts, concept);
        words = &words[word_count..];
    }
    concepts
}

fn append_concept(concepts: &mut Vec<Concept>, concept: Concept) {
    use Concept::*;
    match (concepts.last_mut(), concept) {
        // A count or a model is not an amount: "1200 photos", "Canon 1500".
        (Some(previous @ Quantity), NonMonetary) => *previous = NonMonetary,
        (Some(NonMonetary), Quantity) => {}
        // An auxiliary turns the verb before it into a report: "transfer kar diya".
        (Some(previous @ Send), Statement) => *previous = Statement,
        _ => concepts.push(concept),
    }
}

fn find_longest_term(words: &[String]) -> Option<&'static Term> {
    let first_word = words.first()?;
    first_word
        .char_indices()
        .filter_map(|(index, character)| TERMS_BY_FIRST_WORD.get(&first_word[..index + character.len_utf8()]))
        .flatten()
        .filter(|term| term.matches(words))
        .max_by_key(|term| (term.words.len(), !term.is_stem, term.words[0].len()))
}

fn tag_unlisted_word(word: &str, following_words: &[String]) -> Concept {
    if word == BOUNDARY_WORD {
        return Concept::Boundary;
    }
    let Ok(number) = word.parse::<u64>() else {
        return Concept::Other;
    };
    let is_thousands = following_words.first().is_some_and(|next| next == "k");
    match number {
        _ if is_thousands => Concept::Money,
        4..=8 => Concept::CodeLength,
        MIN_AMOUNT..=MAX_AMOUNT => Concept::Quantity,
        _ => Concept::Other,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn gives_each_term_one_concept() {
        let conflicts: Vec<_> = TERMS_BY_FIRST_WORD
            .values()
            .flat_map(|terms| {
                terms.iter().filter(|term| {
                    terms.iter().any(|other| {
                        (&other.words, other.is_stem) == (&term.words, term.is_stem)
                            && other.concept != term.concept
                    })
                })
            })
            .map(|term| (&term.words, term.concept))
            .collect();

        assert_eq!(conflicts, []);
    }

    #[test]
    fn prefers_a_phrase_to_its_words() {
        assert_eq!(tag_words(&split_words("thanks in advance")), [Concept::Other]);
    }

    #[test]
    fn does_not_read_a_count_of_photos_as_money() {
        assert!(!tag_words(&split_words("1200 photos")).contains(&Concept::Quantity));
    }
}
