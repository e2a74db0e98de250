//! What the two rules share.

mod advance;
mod code;

pub use advance::is_advance_request;
pub use code::is_code_request;

use super::concept::Concept;

/// A message this short is a request without a verb: "bhai code?", "sir advance?"
const MAX_TERSE_LENGTH: usize = 3;

fn split_clauses(message: &[Concept]) -> impl Iterator<Item = &[Concept]> {
    message.split(|concept| [Concept::Boundary, Concept::Remainder].contains(concept))
}

fn contains_any(concepts: &[Concept], candidates: &[Concept]) -> bool {
    concepts.iter().any(|concept| candidates.contains(concept))
}

fn contains_pair(concepts: &[Concept], first: Concept, second: Concept) -> bool {
    concepts.windows(2).any(|pair| pair == [first, second])
}

/// Whether one of `firsts` and one of `seconds` are adjacent, in either order, because word order
/// differs between the languages.
fn contains_neighbours(concepts: &[Concept], firsts: &[Concept], seconds: &[Concept]) -> bool {
    concepts
        .windows(2)
        .any(|pair| contains_any(pair, firsts) && contains_any(pair, seconds))
}
