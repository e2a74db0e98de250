use url::Url;

use super::{
    errors::PREVIEW_URL_NOT_HTTPS,
    types::{ListingCategory, ListingInput, ListingKind},
};
use crate::error::{ApiError, ApiResult};

/// Requires the fields that apply to the input's kind, and clears the others.
pub fn normalize_input(input: ListingInput) -> ApiResult<ListingInput> {
    if !is_category_of_kind(input.category, input.kind) {
        return Err(ApiError::invalid_field("category", "invalid"));
    }
    let is_digital = input.kind == ListingKind::Digital;
    let is_rental = input.kind == ListingKind::Rental;
    let preview_url = require_field_if(is_digital, input.preview_url, "previewUrl")?;
    Ok(ListingInput {
        condition: require_field_if(!is_digital, input.condition, "condition")?,
        rental_unit: require_field_if(is_rental, input.rental_unit, "rentalUnit")?,
        preview_url: preview_url
            .as_deref()
            .map(parse_preview_url)
            .transpose()?
            .map(String::from),
        ..input
    })
}

fn is_category_of_kind(category: ListingCategory, kind: ListingKind) -> bool {
    use ListingCategory::{Audio, Camera, Drone, Lens, Lighting, Lut, Other, Preset, Psd, Template};
    match category {
        Camera | Lens | Lighting | Audio | Drone => kind != ListingKind::Digital,
        Psd | Preset | Lut | Template => kind == ListingKind::Digital,
        Other => true,
    }
}

fn require_field_if<T>(is_required: bool, value: Option<T>, field: &str) -> ApiResult<Option<T>> {
    if is_required && value.is_none() {
        return Err(ApiError::invalid_field(field, "required"));
    }
    Ok(value.filter(|_| is_required))
}

/// Returns the host of a valid preview URL.
pub fn get_preview_host(text: &str) -> Option<String> {
    parse_preview_url(text).ok()?.host_str().map(str::to_owned)
}

/// Credentials are refused because `https://trusted.example@other.example` disguises its host.
fn parse_preview_url(text: &str) -> ApiResult<Url> {
    let url = Url::parse(text).map_err(|_| PREVIEW_URL_NOT_HTTPS)?;
    let has_domain = url.domain().is_some_and(|domain| domain.contains('.'));
    let has_credentials = !url.username().is_empty() || url.password().is_some();
    if url.scheme() != "https" || !has_domain || has_credentials {
        return Err(PREVIEW_URL_NOT_HTTPS.into());
    }
    Ok(url)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn stores_a_preview_host_in_ascii() {
        let url = parse_preview_url("HTTPS://Bücher.example/A").unwrap();
        assert_eq!(url.as_str(), "https://xn--bcher-kva.example/A");
    }
}
