//! Translates the ids in a file to ids in the restoring account.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use uuid::Uuid;

use crate::features::media::types::MediaPurpose;

pub struct RestoreContext {
    pub user_id: Uuid,
    /// The account that the file's header names.
    pub source_account_id: Uuid,
    pub now: DateTime<Utc>,
    /// The purpose and media id of each image, by its id in the file.
    pub images: HashMap<Uuid, (MediaPurpose, Uuid)>,
}

impl RestoreContext {
    pub fn is_from_another_account(&self) -> bool {
        self.source_account_id != self.user_id
    }

    /// In another account, derives each new id from the old one, so that references need no lookup table.
    /// The first half stays, because lists are ordered by the time that it holds.
    pub fn map_ids<'a>(&self, ids: impl IntoIterator<Item = &'a mut Uuid>) {
        if !self.is_from_another_account() {
            return;
        }
        for id in ids {
            let (high_bits, _) = id.as_u64_pair();
            let (_, low_bits) = Uuid::new_v5(&self.user_id, id.as_bytes()).as_u64_pair();
            *id = Uuid::from_u64_pair(high_bits, low_bits);
        }
    }

    /// Resolves only images that the file itself holds.
    pub fn find_media_id(&self, image_id: Option<Uuid>, expected_purpose: MediaPurpose) -> Option<Uuid> {
        let &(purpose, media_id) = self.images.get(&image_id?)?;
        (purpose == expected_purpose).then_some(media_id)
    }

    /// A file cannot attribute an action to anyone but the restoring user.
    pub fn map_author(&self, author_id: Option<Uuid>) -> Option<Uuid> {
        (author_id == Some(self.source_account_id)).then_some(self.user_id)
    }
}
