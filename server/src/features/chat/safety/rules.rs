use super::concept::Concept::{self, *};

/// How many concepts away a negation still applies to a term: "I don't need any advance".
const NEGATION_DISTANCE: usize = 4;
const MONEY_CONCEPTS: [Concept; 3] = [Money, Payment, Pay];

pub fn is_code_request(message: &[Concept]) -> bool {
    if message.contains(&OneTimeCode) {
        return true;
    }
    let is_request = contains_any(message, &[Send, Tell, Need]);
    is_request && split_clauses(message).any(|clause| names_secret(clause, message))
}

pub fn is_advance_request(message: &[Concept]) -> bool {
    contains_pair(message, Advance, Payment)
        || contains_pair(message, InAdvance, Payment)
        || split_clauses(message)
            .any(|clause| asks_for_advance(clause, message) || asks_for_money_before_work(clause, message))
}

fn names_secret(clause: &[Concept], message: &[Concept]) -> bool {
    if clause.contains(&Credential) {
        return true;
    }
    if clause.contains(&HarmlessQualifier) {
        return false;
    }
    clause.contains(&Code)
        || contains_pair(clause, CodeLength, Digits)
        || (clause.contains(&AmbiguousSecret) && contains_any(message, &[Account, Sms, Pay]))
        || (clause.contains(&Sms) && contains_any(clause, &[Arrived, Digits]))
}

/// "Send the advance", "50% advance", but not "advance received" or "no advance needed".
fn asks_for_advance(clause: &[Concept], message: &[Concept]) -> bool {
    let Some(index) = clause.iter().position(|&concept| concept == Advance) else {
        return false;
    };
    let names_money = contains_any(clause, &MONEY_CONCEPTS);
    let qualifies_another_noun = clause.get(index + 1) == Some(&NonMonetary) && !names_money;
    if qualifies_another_noun || is_negated(clause, index) {
        return false;
    }
    let is_implied_request =
        names_money || contains_any(clause, &[Need, Precondition, Negation]) || message.contains(&Pay);
    contains_any(clause, &[Send, Condition])
        || (is_implied_request && !contains_any(clause, &[Statement, Arrived]))
}

/// "Money first", "send 2000 to hold the date", "transfer it and I will courier the lens".
fn asks_for_money_before_work(clause: &[Concept], message: &[Concept]) -> bool {
    let Some(index) = clause.iter().position(|concept| MONEY_CONCEPTS.contains(concept)) else {
        return false;
    };
    let is_request = contains_any(clause, &[Pay, Send, Need])
        || MONEY_CONCEPTS.iter().any(|&money| {
            contains_pair(clause, money, Precondition) || contains_pair(clause, Precondition, money)
        });
    if !is_request || clause.contains(&Statement) || is_negated(clause, index) {
        return false;
    }
    // In "pehle photos bhejo", the precondition is about the photos.
    let is_before_work = clause.iter().enumerate().any(|(position, concept)| {
        [Precondition, InAdvance].contains(concept)
            && (position > index || clause.get(position + 1) != Some(&NonMonetary))
    });
    let defers_remainder =
        message.contains(&Remainder) && message.contains(&Afterwards) && !clause.contains(&Afterwards);
    is_before_work || defers_remainder || message.contains(&Shipping)
}

/// Two negations cancel each other: "no booking without an advance".
fn is_negated(clause: &[Concept], index: usize) -> bool {
    let mut negations = clause
        .iter()
        .enumerate()
        .filter(|&(_, &concept)| concept == Negation);
    match (negations.next(), negations.next()) {
        (Some((position, _)), None) => {
            position.abs_diff(index) <= NEGATION_DISTANCE && !clause.contains(&Condition)
        }
        _ => false,
    }
}

fn split_clauses(message: &[Concept]) -> impl Iterator<Item = &[Concept]> {
    message.split(|concept| [Boundary, Remainder].contains(concept))
}

fn contains_any(concepts: &[Concept], candidates: &[Concept]) -> bool {
    concepts.iter().any(|concept| candidates.contains(concept))
}

fn contains_pair(concepts: &[Concept], first: Concept, second: Concept) -> bool {
    concepts.windows(2).any(|pair| pair == [first, second])
}
