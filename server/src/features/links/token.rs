use rand::{RngExt, distr::Alphanumeric};

/// 24 of 62 characters hold 142 random bits.
const TOKEN_LENGTH: usize = 24;

/// Letters and digits only, because chat apps treat `_` and `-` as formatting or as the end of a link.
pub fn generate_token() -> String {
    let characters = rand::rng().sample_iter(Alphanumeric).map(char::from);
    characters.take(TOKEN_LENGTH).collect()
}
