//! Flags messages that ask for money before work or for a secret code.
//!
//! `normalize` splits a message into words, `lexicon` replaces the words with the concepts that the
//! tables in `terms` give them, and `rules` decides from the concepts alone, whatever the language.

mod concept;
mod lexicon;
mod normalize;
mod rules;
mod terms;

use super::types::FlagReason;

pub fn find_flag_reason(text: &str) -> Option<FlagReason> {
    let concepts = lexicon::tag_words(&normalize::split_words(text));
    if rules::is_code_request(&concepts) {
        Some(FlagReason::CodeRequest)
    } else if rules::is_advance_request(&concepts) {
        Some(FlagReason::AdvancePayment)
    } else {
        None
    }
}
