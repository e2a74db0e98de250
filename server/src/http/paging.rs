use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use garde::Validate;
use serde::{Deserialize, Serialize, de::DeserializeOwned};
use utoipa::{IntoParams, ToSchema};

use crate::{
    error::{ApiError, ApiResult},
    limits,
};

/// Keyset paging. The cursor encodes the sort key of the previous page's last row.
#[derive(Debug, Default, Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The previous page's `nextCursor`.
    #[garde(skip)]
    pub cursor: Option<String>,
    /// 20 by default, 100 at most.
    #[garde(range(min = 1, max = limits::MAX_PAGE_SIZE))]
    pub limit: Option<i64>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    /// Null on the last page.
    pub next_cursor: Option<String>,
}

impl PageQuery {
    /// Returns the sort key to continue after, or `None` for the first page.
    pub fn decode_cursor<Key: DeserializeOwned>(&self) -> ApiResult<Option<Key>> {
        let Some(cursor) = self.cursor.as_deref().filter(|cursor| !cursor.is_empty()) else {
            return Ok(None);
        };
        let json = BASE64_URL_SAFE_NO_PAD.decode(cursor).unwrap_or_default();
        serde_json::from_slice(&json).map_err(|_| ApiError::invalid_field("cursor", "invalid"))
    }

    /// The SQL LIMIT: one row more than the page, which shows whether another page exists.
    pub fn get_fetch_limit(&self) -> i64 {
        self.limit.unwrap_or(limits::DEFAULT_PAGE_SIZE) + 1
    }

    /// Builds the page from `rows`, fetched with `get_fetch_limit`.
    pub fn build_page<T, Key: Serialize>(
        &self,
        mut rows: Vec<T>,
        get_sort_key: impl FnOnce(&T) -> Key,
    ) -> Page<T> {
        let has_next_page = rows.len() as i64 >= self.get_fetch_limit();
        if has_next_page {
            rows.pop();
        }
        let next_cursor = rows
            .last()
            .filter(|_| has_next_page)
            .map(|row| BASE64_URL_SAFE_NO_PAD.encode(serde_json::json!(get_sort_key(row)).to_string()));
        Page {
            items: rows,
            next_cursor,
        }
    }
}

impl<T> Page<T> {
    pub fn map<U>(self, convert: impl FnMut(T) -> U) -> Page<U> {
        Page {
            items: self.items.into_iter().map(convert).collect(),
            next_cursor: self.next_cursor,
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const FIRST_PAGE: PageQuery = PageQuery {
        cursor: None,
        limit: Some(2),
    };

    #[test]
    fn next_cursor_holds_the_last_returned_key() {
        let page = FIRST_PAGE.build_page(vec![10, 20, 30], |&row| row);
        let next_query = PageQuery {
            cursor: page.next_cursor,
            limit: None,
        };
        assert_eq!(next_query.decode_cursor::<i32>().unwrap(), Some(20));
    }

    #[test]
    fn full_last_page_has_no_cursor() {
        assert_eq!(FIRST_PAGE.build_page(vec![10, 20], |&row| row).next_cursor, None);
    }

    #[test]
    fn rejects_a_malformed_cursor() {
        let query = PageQuery {
            cursor: Some("!".into()),
            limit: None,
        };
        assert!(query.decode_cursor::<i32>().is_err());
    }
}
