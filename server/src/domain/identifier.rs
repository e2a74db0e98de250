use phonenumber::{Mode, country};

use super::Country;
use crate::{
    error::{ApiError, ApiResult},
    text::{convert_digits_to_ascii, remove_spacing},
};

const MAX_IDENTIFIER_BYTES: usize = 254;

/// Where a one-time code is sent.
#[derive(Clone, Debug, PartialEq, Eq)]
pub enum Identifier {
    /// In E.164 form.
    Phone(String),
    /// In lower case.
    Email(String),
}

impl Identifier {
    /// Normalises `input`, or returns an error on the field `identifier`.
    /// `country` applies to a phone number without a country code.
    pub fn parse(input: &str, country: Option<Country>) -> ApiResult<Self> {
        let identifier = if input.contains('@') {
            normalize_email(input).map(Self::Email)
        } else {
            normalize_phone(input, country).map(Self::Phone)
        };
        identifier.ok_or_else(|| ApiError::invalid_field("identifier", "invalid"))
    }

    pub fn as_str(&self) -> &str {
        let (Self::Phone(text) | Self::Email(text)) = self;
        text
    }

    pub fn as_phone(&self) -> Option<&str> {
        matches!(self, Self::Phone(_)).then(|| self.as_str())
    }

    pub fn as_email(&self) -> Option<&str> {
        matches!(self, Self::Email(_)).then(|| self.as_str())
    }
}

/// Returns the E.164 form of a valid phone number typed in any supported script.
pub fn normalize_phone(input: &str, country: Option<Country>) -> Option<String> {
    let text = convert_digits_to_ascii(&remove_spacing(input));
    let is_phone_character = |byte: u8| byte.is_ascii_digit() || b"+-().".contains(&byte);
    if text.len() > MAX_IDENTIFIER_BYTES || !text.bytes().all(is_phone_character) {
        return None;
    }
    // With a default region, the parser would strip that region's prefixes from a foreign number.
    let region = country
        .filter(|_| !text.starts_with('+'))
        .map(|country| match country {
            Country::Pk => country::PK,
            Country::In => country::IN,
            Country::Ae => country::AE,
            Country::Gb => country::GB,
            Country::Us => country::US,
            Country::Ca => country::CA,
        });
    let number = phonenumber::parse(region, text).ok()?;
    number
        .is_valid()
        .then(|| number.format().mode(Mode::E164).to_string())
}

fn normalize_email(input: &str) -> Option<String> {
    let text = input.trim().to_lowercase();
    let address: lettre::Address = text.parse().ok()?;
    (text.len() <= MAX_IDENTIFIER_BYTES && address.domain().contains('.')).then_some(text)
}
