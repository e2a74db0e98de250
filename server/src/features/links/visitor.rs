use std::convert::Infallible;

use axum::{
    extract::FromRequestParts,
    http::{Method, header, request::Parts},
};

/// The app adds this query parameter when the owner opens their own link.
const OWNER_PREVIEW_PARAMETER: &str = "preview=1";

/// Lower-case parts of the User-Agent of link previewers and crawlers that also claim to be Mozilla.
const PREVIEWER_MARKS: [&str; 7] = [
    "compatible;",
    "bot/",
    "facebookexternalhit",
    "twitterbot",
    "preview",
    "snippet",
    "google-pagerenderer",
];

/// Who requested a link page. Only a `Recipient` marks the document as opened.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Visitor {
    Recipient,
    /// A chat app's link preview, a crawler, a prefetch, or the owner.
    Previewer,
}

impl<S: Sync> FromRequestParts<S> for Visitor {
    type Rejection = Infallible;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> Result<Self, Infallible> {
        let mut parameters = parts.uri.query().unwrap_or_default().split('&');
        let is_owner = parameters.any(|parameter| parameter == OWNER_PREVIEW_PARAMETER);
        let is_prefetch = parts.method == Method::HEAD || parts.headers.contains_key("sec-purpose");
        let user_agent = parts.headers.get(header::USER_AGENT);
        let has_browser = user_agent
            .and_then(|value| value.to_str().ok())
            .is_some_and(is_browser);
        Ok(if has_browser && !is_owner && !is_prefetch {
            Self::Recipient
        } else {
            Self::Previewer
        })
    }
}

fn is_browser(user_agent: &str) -> bool {
    let user_agent = user_agent.to_ascii_lowercase();
    (user_agent.starts_with("mozilla/") || user_agent.starts_with("opera/"))
        && !PREVIEWER_MARKS.iter().any(|mark| user_agent.contains(mark))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn recognizes_phone_browsers() {
        let user_agents = [
            "Mozilla/5.0 (Linux; Android 14; K) AppleWebKit/537.36 Chrome/130.0.0.0 Mobile Safari/537.36",
            "Mozilla/5.0 (Linux; Android 12; CUBOT P60) AppleWebKit/537.36 Chrome/120.0 Mobile Safari/537.36",
            "Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 Safari/604.1",
        ];
        for user_agent in user_agents {
            assert!(is_browser(user_agent), "{user_agent}");
        }
    }

    #[test]
    fn recognizes_link_previewers() {
        let user_agents = [
            "WhatsApp/2.24.20.89 A",
            "TelegramBot (like TwitterBot)",
            "Mozilla/5.0 (compatible; Discordbot/2.0)",
            "Mozilla/5.0 (Macintosh) Safari/601.2.4 facebookexternalhit/1.1 Facebot Twitterbot/1.0",
            "Mozilla/5.0 (Windows NT 6.1; WOW64) SkypeUriPreview Preview/0.5",
        ];
        for user_agent in user_agents {
            assert!(!is_browser(user_agent), "{user_agent}");
        }
    }
}
