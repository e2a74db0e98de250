use super::{
    Concept::{self, *},
    MAX_TERSE_LENGTH, contains_any, contains_neighbours, contains_pair, split_clauses,
};

/// How many concepts away a negation still applies to a term: "I don't need any advance".
const NEGATION_DISTANCE: usize = 4;
const MONEY_CONCEPTS: [Concept; 4] = [Money, Quantity, Payment, Pay];
const EARLY_CONCEPTS: [Concept; 2] = [Precondition, InAdvance];

pub fn is_advance_request(message: &[Concept]) -> bool {
    contains_pair(message, Advance, Payment)
        || contains_pair(message, InAdvance, Payment)
        || split_clauses(message).any(|clause| {
            (clause.contains(&AdvanceRequest) && !clause.contains(&HarmlessQualifier))
                || asks_for_advance(clause, message)
                || withholds_work(clause)
                || (asks_for_money(clause) && is_before_work(clause, message))
        })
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
    let is_implied_request = names_money
        || contains_any(clause, &[Need, Tell, Precondition, Negation, Inducement])
        || message.len() <= MAX_TERSE_LENGTH
        || contains_any(message, &[Pay, Afterwards]);
    contains_any(clause, &[Send, Condition])
        || (is_implied_request && !contains_any(clause, &[Statement, Arrived, Debt]))
}

/// "Jab tak payment nahi aati, kaam shuru nahi hoga"
fn withholds_work(clause: &[Concept]) -> bool {
    contains_neighbours(clause, &[Condition], &[Money, Payment])
        && clause.contains(&Negation)
        && !clause.contains(&Debt)
}

fn asks_for_money(clause: &[Concept]) -> bool {
    let Some(index) = clause.iter().position(|concept| MONEY_CONCEPTS.contains(concept)) else {
        return false;
    };
    // A promise may follow a request without punctuation: "600 bhejo to drone bhejta hun".
    let is_statement = clause.contains(&Statement) && !contains_neighbours(clause, &[Send], &MONEY_CONCEPTS);
    if is_statement || is_negated(clause, index) {
        return false;
    }
    let is_implied_request = contains_neighbours(clause, &[Money, Payment], &EARLY_CONCEPTS)
        || (clause.contains(&Need) && contains_any(clause, &[Money, Payment]));
    contains_any(clause, &[Pay, Send]) || (is_implied_request && !contains_any(clause, &[Tell, Arrived]))
}

fn is_before_work(clause: &[Concept], message: &[Concept]) -> bool {
    if has_precondition(clause) {
        return true;
    }
    if message.contains(&Debt) {
        return false;
    }
    // "Half now, the rest after the wedding"
    let quantity_count = message.iter().filter(|&&concept| concept == Quantity).count();
    let defers_a_part = message.contains(&Afterwards)
        && (quantity_count > 1 || (message.contains(&Remainder) && !clause.contains(&Afterwards)));
    if contains_any(message, &[Remainder, Afterwards]) {
        return defers_a_part;
    }
    message.contains(&Shipping) || (message.contains(&Inducement) && demands_a_sum(clause))
}

/// In "pehle photos bhejo", the precondition is about the photos that follow it, not about money.
fn has_precondition(clause: &[Concept]) -> bool {
    clause.iter().enumerate().any(|(index, concept)| {
        let is_about_money =
            clause.get(index + 1) != Some(&NonMonetary) || contains_any(&clause[..index], &MONEY_CONCEPTS);
        EARLY_CONCEPTS.contains(concept) && is_about_money
    })
}

/// Stricter than `asks_for_money`: money is what the verb is about, as in "gpay 2000" or "paise bhejo".
fn demands_a_sum(clause: &[Concept]) -> bool {
    // "Share 300 selected photos"
    if clause.contains(&NonMonetary) && !contains_any(clause, &[Money, Payment, Pay]) {
        return false;
    }
    let known_concepts: Vec<Concept> = clause
        .iter()
        .copied()
        .filter(|concept| ![Other, Inducement].contains(concept))
        .collect();
    contains_neighbours(&known_concepts, &[Pay, Send], &[Money, Quantity, Payment])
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
