use std::{io::Cursor, sync::Arc};

use axum_test::TestServer;
use bytes::Bytes;
use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use image::{ImageFormat, ImageReader};
use lamha_server::{
    features::{
        auth::sessions,
        media::{processing::ProcessedImage, service::store_image, types::MediaPurpose},
    },
    router::build_router,
    state::AppState,
};
use uuid::Uuid;

use super::users::{DemoUser, LAHORE_STUDIO};
use crate::support::{client::ApiClient, fakes::Fakes, pictures::read_picture};

/// What a seed works with. Seeds call the API as demo users, so their data obeys the real rules.
pub struct Demo {
    pub state: AppState,
    pub fakes: Fakes,
    /// Sends requests without a token, as a visitor of a link page does.
    pub server: Arc<TestServer>,
    started_at: DateTime<Utc>,
}

impl Demo {
    pub fn new(state: AppState, fakes: Fakes) -> Self {
        let server = Arc::new(TestServer::new(build_router(state.clone())));
        Self {
            started_at: state.now(),
            state,
            fakes,
            server,
        }
    }

    /// Returns the id that a record named `key` has in every demo database.
    pub fn build_id(key: &str) -> Uuid {
        Uuid::new_v5(&Uuid::NAMESPACE_OID, key.as_bytes())
    }

    pub async fn is_seeded(&self) -> sqlx::Result<bool> {
        sqlx::query_scalar("SELECT EXISTS (SELECT FROM users WHERE id = $1)")
            .bind(LAHORE_STUDIO.get_id())
            .fetch_one(&self.state.pool)
            .await
    }

    pub async fn sign_in(&self, user: DemoUser) -> ApiClient {
        let session = sessions::create_session(&self.state, user.get_id())
            .await
            .unwrap();
        ApiClient::new(self.server.clone(), session)
    }

    /// Returns the real date in Pakistan plus `day_offset`, whatever the clock is set to.
    pub fn get_date(&self, day_offset: i64) -> NaiveDate {
        self.started_at
            .with_timezone(&chrono_tz::Asia::Karachi)
            .date_naive()
            + TimeDelta::days(day_offset)
    }

    /// Makes the following requests happen `duration` before the real time, until the feature's seed ends.
    pub fn rewind_clock(&self, duration: TimeDelta) {
        self.fakes.clock.set(self.started_at - duration);
    }

    pub fn reset_clock(&self) {
        self.fakes.clock.reset();
    }

    /// Stores server/dev/pictures/`name`.jpg and returns its media id.
    pub async fn store_picture(&self, owner_id: Uuid, purpose: MediaPurpose, name: &str) -> Uuid {
        // The pictures are small and have no metadata, and encoding them again would dominate the seed's time.
        let bytes = Bytes::from(read_picture(name));
        let reader = ImageReader::with_format(Cursor::new(&bytes), ImageFormat::Jpeg);
        let (width, height) = reader.into_dimensions().unwrap();
        let image = ProcessedImage {
            full: bytes.clone(),
            content_type: "image/jpeg",
            thumbnail: bytes,
            width,
            height,
        };
        store_image(&self.state, &self.state.pool, owner_id, purpose, &image)
            .await
            .unwrap()
    }
}
