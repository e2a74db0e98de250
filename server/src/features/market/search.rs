//! Finds the ids of one page of the market. The SQL is built at run time, because the sort order and the
//! area decide which index serves it.
//!
//! A word or a category is first looked for in the next `SCAN_ROW_COUNT` listings in sort order, which fills
//! the page when it is common. Otherwise it is rare, and sorting all its matches from the GIN index is cheap.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, Postgres, QueryBuilder};
use uuid::Uuid;

use super::{
    search_text::{build_index_key, split_words},
    types::{ListingFilter, ListingSort},
};
use crate::domain::Country;

const SCAN_ROW_COUNT: i64 = 1_500;
const CANDIDATE_COLUMNS: &str = "id, seller_id, category, search_text, price, created_at";

/// The last listing's creation time, price and id.
pub type ListingCursor = (DateTime<Utc>, i64, Uuid);

type Sql = QueryBuilder<Postgres>;

pub struct ListingSearch<'a> {
    pub viewer_id: Uuid,
    pub filter: &'a ListingFilter,
    pub country: Country,
    pub cursor: Option<ListingCursor>,
    pub limit: i64,
}

impl ListingSearch<'_> {
    pub async fn find_ids(&self, connection: &mut PgConnection) -> sqlx::Result<Vec<Uuid>> {
        let text = self.filter.search.as_deref().unwrap_or_default().trim();
        let words = split_words(text);
        if words.is_empty() && !text.is_empty() {
            return Ok(vec![]);
        }
        if words.is_empty() && self.filter.category.is_none() {
            return self.fetch_page(connection, self.select_area(), &words).await;
        }
        let ids = self
            .fetch_page(connection, self.select_next_rows(), &words)
            .await?;
        if ids.len() as i64 == self.limit {
            return Ok(ids);
        }
        self.fetch_page(connection, self.select_index_matches(&words), &words)
            .await
    }

    /// Each `select_` method returns a statement whose WHERE clause `fetch_page` continues.
    fn select_area(&self) -> Sql {
        let mut sql = Sql::new("SELECT id FROM listings WHERE ");
        self.push_area(&mut sql);
        sql
    }

    fn select_next_rows(&self) -> Sql {
        let mut sql = Sql::new(format!(
            "SELECT id FROM (SELECT {CANDIDATE_COLUMNS} FROM listings WHERE "
        ));
        self.push_area(&mut sql);
        self.push_cursor(&mut sql);
        if self.get_sort() != ListingSort::Newest {
            self.push_price_range(&mut sql);
        }
        sql.push(self.get_order_clause());
        sql.push(format_args!(" LIMIT {SCAN_ROW_COUNT}) AS candidates WHERE true"));
        sql
    }

    /// OFFSET 0 keeps the other conditions outside the sort, so they run only until the page is full.
    fn select_index_matches(&self, words: &[String]) -> Sql {
        let mut keys: Vec<String> = words.iter().map(|word| build_index_key(word)).collect();
        if !self.is_country_wide() {
            keys.push(format!("city={}", self.filter.city_id));
        }
        let mut sql = Sql::new(format!(
            r#"SELECT id FROM (SELECT {CANDIDATE_COLUMNS} FROM listings WHERE status <> 'sold'
               AND build_search_keys(search_text, kind, category, city_id, country) COLLATE "C" @> ARRAY(SELECT "#
        ));
        sql.push_bind(self.filter.kind)
            .push(" || ")
            .push_bind(self.country);
        sql.push(" || ':' || unnest(").push_bind(keys);
        if let Some(category) = self.filter.category {
            sql.push(" || ('category=' || ").push_bind(category).push(")");
        }
        sql.push("))").push(self.get_order_clause());
        sql.push(" OFFSET 0) AS candidates WHERE true");
        sql
    }

    async fn fetch_page(
        &self,
        connection: &mut PgConnection,
        mut sql: Sql,
        words: &[String],
    ) -> sqlx::Result<Vec<Uuid>> {
        self.push_cursor(&mut sql);
        self.push_price_range(&mut sql);
        if let Some(category) = self.filter.category {
            sql.push(" AND category = ").push_bind(category);
        }
        for word in words {
            sql.push(" AND strpos(search_text, ")
                .push_bind(format!(" {word}"))
                .push(") > 0");
        }
        sql.push(" AND is_author_visible(seller_id, ")
            .push_bind(self.viewer_id)
            .push(")");
        sql.push(self.get_order_clause())
            .push(" LIMIT ")
            .push_bind(self.limit);
        // Not prepared: a generic plan cannot tell a narrow price range from a wide one.
        sql.build_query_scalar()
            .persistent(false)
            .fetch_all(connection)
            .await
    }

    fn push_area(&self, sql: &mut Sql) {
        sql.push("status <> 'sold' AND kind = ")
            .push_bind(self.filter.kind);
        if self.is_country_wide() {
            sql.push(" AND country = ").push_bind(self.country);
        } else {
            sql.push(" AND city_id = ").push_bind(&self.filter.city_id);
        }
    }

    fn push_price_range(&self, sql: &mut Sql) {
        if let Some(min_price) = self.filter.min_price {
            sql.push(" AND price >= ").push_bind(min_price);
        }
        if let Some(max_price) = self.filter.max_price {
            sql.push(" AND price <= ").push_bind(max_price);
        }
    }

    fn push_cursor(&self, sql: &mut Sql) {
        let Some((created_at, price, id)) = self.cursor else {
            return;
        };
        match self.get_sort() {
            ListingSort::Newest => sql.push(" AND (created_at, id) < (").push_bind(created_at),
            ListingSort::LowestPrice => sql.push(" AND (price, id) > (").push_bind(price),
            ListingSort::HighestPrice => sql.push(" AND (price, id) < (").push_bind(price),
        };
        sql.push(", ").push_bind(id).push(")");
    }

    fn get_order_clause(&self) -> &'static str {
        match self.get_sort() {
            ListingSort::Newest => " ORDER BY created_at DESC, id DESC",
            ListingSort::LowestPrice => " ORDER BY price, id",
            ListingSort::HighestPrice => " ORDER BY price DESC, id DESC",
        }
    }

    fn get_sort(&self) -> ListingSort {
        self.filter.sort.unwrap_or_default()
    }

    fn is_country_wide(&self) -> bool {
        self.filter.is_country_wide.unwrap_or_default()
    }
}
