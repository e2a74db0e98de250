//! Each row lists the comma-separated terms of one concept. A term that ends with `*` matches every
//! word with that beginning, and the longest term wins. All tables apply to every message, because
//! people mix languages within a sentence.

mod english;
mod hindi;
mod romanised;
mod urdu;

use super::concept::Concept;

type Table = &'static [(Concept, &'static str)];

pub const TABLES: [Table; 4] = [english::TERMS, urdu::TERMS, hindi::TERMS, romanised::TERMS];
