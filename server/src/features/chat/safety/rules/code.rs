use super::{
    Concept::{self, *},
    MAX_TERSE_LENGTH, contains_any, contains_pair, split_clauses,
};

pub fn is_code_request(message: &[Concept]) -> bool {
    if message.contains(&OneTimeCode) {
        return true;
    }
    let is_request = contains_any(message, &[Send, Tell, Need])
        || (message.len() <= MAX_TERSE_LENGTH && contains_any(message, &[Code, Credential]));
    is_request && split_clauses(message).any(|clause| names_secret(clause, message))
}

fn names_secret(clause: &[Concept], message: &[Concept]) -> bool {
    if clause.contains(&Credential) {
        return true;
    }
    if clause.contains(&HarmlessQualifier) {
        return false;
    }
    let is_account_secret = clause.contains(&AmbiguousSecret)
        && !clause.contains(&NonMonetary)
        && contains_any(message, &[Account, Sms, Message, Pay, Arrived]);
    clause.contains(&Code) || is_account_secret || describes_code(clause)
}

/// "The six digits", "the number in the bank's message", "the SMS you received".
fn describes_code(clause: &[Concept]) -> bool {
    let names_number_in_message = clause.contains(&NumberWord) && clause.contains(&Message);
    contains_pair(clause, CodeLength, Digits)
        || (clause.contains(&Digits) && contains_any(clause, &[Sms, Message, Account, Pay]))
        || (clause.contains(&Sms) && contains_any(clause, &[Arrived, Account, NumberWord, Pay]))
        || (names_number_in_message && contains_any(clause, &[Arrived, CodeLength]))
}
