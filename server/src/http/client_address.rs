use std::{
    convert::Infallible,
    net::{IpAddr, Ipv4Addr, Ipv6Addr, SocketAddr},
};

use axum::{
    extract::{ConnectInfo, FromRequestParts},
    http::{HeaderMap, request::Parts},
};

use crate::state::AppState;

/// The caller's IP address, for rate limits. An IPv6 address is reduced to its /64 network.
#[derive(Clone, Copy, Debug)]
pub struct ClientAddress(pub IpAddr);

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = Infallible;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, Infallible> {
        let peer = parts.extensions.get::<ConnectInfo<SocketAddr>>();
        let address = find_forwarded_address(&parts.headers, state.settings.trusted_proxy_count)
            .or(peer.map(|peer| peer.ip()))
            .unwrap_or(Ipv4Addr::UNSPECIFIED.into());
        Ok(Self(match address.to_canonical() {
            IpAddr::V6(address) => Ipv6Addr::from(address.to_bits() & (u128::MAX << 64)).into(),
            address => address,
        }))
    }
}

/// Reads the entry that the outermost trusted proxy appended. Earlier entries are the client's own text.
fn find_forwarded_address(headers: &HeaderMap, trusted_proxy_count: usize) -> Option<IpAddr> {
    let index_from_end = trusted_proxy_count.checked_sub(1)?;
    let entry = headers
        .get_all("x-forwarded-for")
        .iter()
        .flat_map(|value| value.as_bytes().split(|&byte| byte == b','))
        .rev()
        .nth(index_from_end)?;
    str::from_utf8(entry).ok()?.trim().parse().ok()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_headers() -> HeaderMap {
        let mut headers = HeaderMap::new();
        headers.insert("x-forwarded-for", "192.0.2.1, 192.0.2.2".parse().unwrap());
        headers
    }

    #[test]
    fn ignores_the_header_without_a_trusted_proxy() {
        assert_eq!(find_forwarded_address(&build_headers(), 0), None);
    }

    #[test]
    fn reads_the_entry_of_the_trusted_proxy() {
        assert_eq!(
            find_forwarded_address(&build_headers(), 1),
            "192.0.2.2".parse().ok()
        );
    }
}
