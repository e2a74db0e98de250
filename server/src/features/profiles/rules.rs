use super::types::Coordinates;

const INVALID: &str = "invalid";

/// Rounds to 0.01 degrees, about a kilometre, so that no home address is ever stored.
pub fn round_location(Coordinates { lat, lng }: Coordinates) -> Coordinates {
    let round_degrees = |degrees: f64| (degrees * 100.0).round() / 100.0;
    Coordinates {
        lat: round_degrees(lat),
        lng: round_degrees(lng),
    }
}

/// Accepts an IBAN in upper case, without spaces, whose ISO 7064 check digits are correct.
pub fn validate_iban(iban: &str, _context: &()) -> garde::Result {
    let has_iban_form = (15..=34).contains(&iban.len())
        && iban
            .bytes()
            .all(|byte| byte.is_ascii_uppercase() || byte.is_ascii_digit());
    require_valid(has_iban_form && compute_iban_remainder(iban) == 1)
}

/// Accepts `name@bank`.
pub fn validate_upi_id(upi_id: &str, _context: &()) -> garde::Result {
    let is_valid_part = |part: &str| {
        part.len() >= 2
            && part
                .bytes()
                .all(|byte| byte.is_ascii_alphanumeric() || b"._-".contains(&byte))
    };
    require_valid(
        upi_id
            .split_once('@')
            .is_some_and(|(name, bank)| is_valid_part(name) && is_valid_part(bank)),
    )
}

/// Accepts 7 to 15 digits, with an optional leading plus sign.
pub fn validate_wallet_number(number: &str, _context: &()) -> garde::Result {
    let digits = number.strip_prefix('+').unwrap_or(number);
    require_valid((7..=15).contains(&digits.len()) && digits.bytes().all(|byte| byte.is_ascii_digit()))
}

fn compute_iban_remainder(iban: &str) -> u32 {
    let (prefix, account) = iban.split_at(4);
    let values = account
        .chars()
        .chain(prefix.chars())
        .filter_map(|character| character.to_digit(36));
    values.fold(0, |remainder, value| {
        (remainder * if value < 10 { 10 } else { 100 } + value) % 97
    })
}

fn require_valid(is_valid: bool) -> garde::Result {
    if is_valid {
        Ok(())
    } else {
        Err(garde::Error::new(INVALID))
    }
}
